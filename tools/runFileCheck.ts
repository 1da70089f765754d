import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { PickedDocument } from '@/services/DocumentExchange';

type FileCheck = {
  fileArgument: string;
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

export function exitWithUsage(usage: string): never {
  console.error(`Usage: ${usage}`);
  process.exit(2);
}

/**
 * Runs `checkDocument` on the file at `fileArgument`. Prints the result as JSON to stdout, or an
 * error message to stderr with exit code 1.
 */
export async function runFileCheck({
  fileArgument,
  checkDocument,
  describeError,
}: FileCheck): Promise<void> {
  try {
    const result = await checkDocument(await openDocument(fileArgument));
    console.log(JSON.stringify(result, null, 2));
  } catch (error) {
    console.error(describeError(error) ?? String(error));
    process.exitCode = 1;
  }
}
