import fc from 'fast-check';
import { changeSettings } from '@/application/changeSettings';
import { REST_SEC_RANGE } from '@/domain/limits';
import { COLOR_SCHEMES, SCHEDULES, UNITS } from '@/domain/model';
import { createFieldArbitrary, incrementKgArbitrary } from './arbitraries';

const platesArbitrary = fc.subarray([45, 25, 20, 10, 2.5, 1.25], { minLength: 1 });
const timeArbitrary = fc.date({ noInvalidDate: true });

export const SETTINGS_COMMANDS = {
  changeSettings: {
    frequency: 3,
    input: createFieldArbitrary({
      unit: fc.constantFrom(...UNITS),
      schedule: fc.constantFrom(...SCHEDULES),
      restHypertrophySec: fc.integer(REST_SEC_RANGE),
      restPowerSec: fc.integer(REST_SEC_RANGE),
      vibrate: fc.boolean(),
      light: fc.boolean(),
      defaultIncrementKg: incrementKgArbitrary,
      colorScheme: fc.constantFrom(...COLOR_SCHEMES),
      barWeightKg: fc.nat(50),
      barWeightLb: fc.nat(100),
      platesKg: platesArbitrary,
      platesLb: platesArbitrary,
      isSetupDismissed: fc.constant(true),
      lastBackupAt: timeArbitrary,
      backupReminderDismissedAt: timeArbitrary,
    }),
    run: (context, { input }) => changeSettings(context, input),
  },
};
