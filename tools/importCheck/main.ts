import { parseArgs } from 'node:util';
import { describeCsvError } from '@/i18n/describeCsvFaults';
import { parseEnum, parseUnit } from '@/domain/csv/cellValues';
import { DATE_ORDERS } from '@/domain/csv/parseDates';
import { exitWithUsage, runFileCheck } from '../runFileCheck';
import { BlockedImportError, checkImport, type Answers } from './checkImport';

const USAGE = `npm run -s import:check -- FILE [--unit kg|lb] [--date-order ${DATE_ORDERS.join('|')}]`;

/** Returns undefined when the command line does not follow `USAGE`. */
function parseCommandLine(): { fileArgument: string; answers: Answers } | undefined {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        unit: { type: 'string', default: 'kg' },
        'date-order': { type: 'string', default: '' },
      },
    });
    const [fileArgument] = positionals;
    const unit = parseUnit(values.unit);
    const dateOrder = parseEnum(values['date-order'], DATE_ORDERS);
    const isDateOrderValid = values['date-order'] === '' || dateOrder !== undefined;
    if (!fileArgument || positionals.length > 1 || !unit || !isDateOrderValid) return undefined;
    return { fileArgument, answers: { unit, dateOrder } };
  } catch {
    return undefined;
  }
}

const { fileArgument, answers } = parseCommandLine() ?? exitWithUsage(USAGE);
void runFileCheck({
  fileArgument,
  checkDocument: (document) => checkImport(document, answers, console.warn),
  describeError: (error) =>
    error instanceof BlockedImportError ? error.message : describeCsvError(error),
});
