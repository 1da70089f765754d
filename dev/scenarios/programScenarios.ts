import { buildSets } from '@test/builders';
import {
  addCustomExercise,
  clearDay,
  completePushSession,
  EDGE_CASE_NAMES,
} from '@test/programBuilders';
import { addSlot } from '@/application/program/dayOperations';
import type { Scenarios } from './Scenario';

export const PROGRAM_SCENARIOS: Scenarios = {
  'empty-days'(context) {
    clearDay(context, 'push');
    clearDay(context, 'legs');
  },
  async 'custom-names'(context) {
    clearDay(context, 'push');
    for (const name of EDGE_CASE_NAMES) {
      const { id } = await addCustomExercise(context, {
        name,
        category: 'push',
        muscles: ['chest', 'triceps'],
        equipment: 'cable',
      });
      addSlot(context, 'push', id);
      completePushSession(context, id, buildSets(30, [10, 9, 8]));
    }
  },
};
