import { createBarbell } from '../equipment/freeWeights';
import { STANDING } from '../figure/posing';
import { findDefects } from './findDefects';

function buildDemo(overrides = {}, equipment = []) {
  return {
    getPose: () => ({ ...STANDING, grip: [26, 85, 8], elbowPole: [0, 0, -1], ...overrides }),
    createEquipment: () => equipment,
  };
}

it('accepts a standing figure', () => {
  expect(findDefects(buildDemo())).toEqual([]);
});

it.each([
  ['hand misses its target', buildDemo({ grip: [26, 70, 8] })],
  ['foot misses its target', buildDemo({ right: { ankle: [14, 9, 40] } })],
  ['toe penetrates the floor', buildDemo({ footPitch: 20 })],
  ['equipment penetrates the floor', buildDemo({}, createBarbell([0, 15, 40]))],
  ['chest penetrates a Cylinder', buildDemo({}, createBarbell([0, 130, 8]))],
])('reports "%s"', (description, demo) => {
  expect(findDefects(demo)).toContainEqual(expect.stringContaining(description));
});

it('reports an elbow that flips between phases', () => {
  const getPose = (phase) => ({
    ...STANDING,
    grip: [20, 142, 45],
    elbowPole: [0, phase - 0.45, 0],
  });

  expect(findDefects({ ...buildDemo(), getPose })).toEqual([
    expect.stringContaining('forearm jumps'),
  ]);
});
