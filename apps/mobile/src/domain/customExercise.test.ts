import { setEquipment } from './customExercise';

it.each([
  [null, 'external', 'bodyweight', 'bodyweight'],
  ['bodyweight', 'bodyweight', 'cable', 'external'],
  ['machine', 'assisted', 'bodyweight', 'assisted'],
  [null, 'bodyweight', 'other', 'bodyweight'],
])(
  'changes equipment %s with load type %s to %s with load type %s',
  (equipment, loadType, newEquipment, expectedLoadType) => {
    expect(setEquipment({ equipment, loadType }, newEquipment)).toEqual({
      equipment: newEquipment,
      loadType: expectedLoadType,
    });
  },
);
