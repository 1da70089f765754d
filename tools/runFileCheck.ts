import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { PickedDocument } from '@/services/DocumentExchange';

type FileCheck = {
  /** The npm script, for the usage line. */
  scriptName: string;
  /** The command's positional arguments. */
  positionals: string[];
  /** Resolves with the result to print as JSON. */
  checkDocument: (document: PickedDocument) => Promise<unknown>;
  /** Returns the message that the app shows for `error`, or undefined when it has none. */
  describeError: (error: unknown) => string | undefined;
};

async function openDocument(fileArgument: string): Promise<PickedDocument> {
  // npm runs scripts in the package root, and INIT_CWD is where the command was typed.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  const fileStatus = await stat(filePath);
  if (!fileStatus.isFile()) throw new Error(`"${filePath}" is not a regular file`);
  return {
    name: path.basename(filePath),
    byteCount: fileStatus.size,
    readText: () => readFile(filePath, 'utf8'),
  };
}

/**
 * Runs `checkDocument` on the command's FILE argument. Prints the result as JSON to stdout, or an
 * error message to stderr with exit code 1. A usage error has exit code 2.
 */
export async function runFileCheck({
  scriptName,
  positionals,
  checkDocument,
  describeError,
}: FileCheck): Promise<void> {
  const [fileArgument, ...extraArguments] = positionals;
  if (fileArgument === undefined || extraArguments.length > 0) {
    console.error(`Usage: npm run -s ${scriptName} -- FILE`);
    process.exitCode = 2;
    return;
  }
  try {
    const result = await checkDocument(await openDocument(fileArgument));
    console.log(JSON.stringify(result, null, 2));
  } catch (error) {
    console.error(describeError(error) ?? String(error));
    process.exitCode = 1;
  }
}
