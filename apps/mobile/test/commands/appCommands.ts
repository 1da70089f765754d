import { BACKUP_COMMANDS } from './backupCommands';
import { CSV_COMMANDS } from './csvCommands';
import { EXERCISE_COMMANDS } from './exerciseCommands';
import { HISTORY_COMMANDS } from './historyCommands';
import { PROGRAM_COMMANDS } from './programCommands';
import { ALERT_COMMANDS, REST_COMMANDS } from './restCommands';
import { SESSION_COMMANDS } from './sessionCommands';
import { SWAP_COMMANDS, TODAY_ONLY_COMMANDS } from './sessionExerciseCommands';
import { SET_COMMANDS } from './setCommands';
import { SETTINGS_COMMANDS } from './settingsCommands';

/** A command for every operation in `src/application`. */
export const APP_COMMANDS = {
  ...SESSION_COMMANDS,
  ...TODAY_ONLY_COMMANDS,
  ...SWAP_COMMANDS,
  ...SET_COMMANDS,
  ...REST_COMMANDS,
  ...ALERT_COMMANDS,
  ...PROGRAM_COMMANDS,
  ...EXERCISE_COMMANDS,
  ...HISTORY_COMMANDS,
  ...SETTINGS_COMMANDS,
  ...BACKUP_COMMANDS,
  ...CSV_COMMANDS,
};
