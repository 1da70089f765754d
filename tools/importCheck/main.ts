import { parseArgs } from 'node:util';
import { describeCsvError } from '@/i18n/describeCsvFaults';
import { parseEnum, parseUnit } from '@/domain/csv/cellValues';
import { DATE_ORDERS } from '@/domain/csv/parseDates';
import { runFileCheck } from '../runFileCheck';
import { BlockedImportError, checkImport, type Answers } from './checkImport';

const USAGE =
  'Usage: npm run -s import:check -- FILE [--unit kg|lb] [--date-order dayFirst|monthFirst]';

/** Returns undefined when the command line does not follow `USAGE`. */
function parseCommandLine(): { filePath: string; answers: Answers } | undefined {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        unit: { type: 'string', default: 'kg' },
        'date-order': { type: 'string', default: '' },
      },
    });
    const [filePath] = positionals;
    const unit = parseUnit(values.unit);
    const dateOrder = parseEnum(values['date-order'], DATE_ORDERS);
    const isDateOrderValid = values['date-order'] === '' || dateOrder !== undefined;
    if (!filePath || positionals.length > 1 || !unit || !isDateOrderValid) return undefined;
    return { filePath, answers: { unit, dateOrder } };
  } catch {
    return undefined;
  }
}

const commandLine = parseCommandLine();
if (commandLine) {
  void runFileCheck({
    scriptName: 'import:check',
    positionals: [commandLine.filePath],
    checkDocument: (document) => checkImport(document, commandLine.answers, console.warn),
    describeError: (error) =>
      error instanceof BlockedImportError ? error.message : describeCsvError(error),
  });
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
