import { createSqlJsConnection } from '@test/fakes/createSqlJsConnection';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

const STORAGE_KEY = 'trisplit.db';
/** A save copies the whole file, so the delay that batches saves grows with the file's size. */
const BYTES_PER_DELAY_MS = 50_000;

/** Opens the database that IndexedDB holds, or an empty one when `isReset` is true. */
export async function openPersistentDatabase(isReset: boolean) {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const storedBytes = isReset ? undefined : await get<Uint8Array>(STORAGE_KEY);
  const connection = createSqlJsConnection(new sqlJs.Database(storedBytes));
  let byteCount = storedBytes?.length ?? 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function saveDatabase(): Promise<void> {
    const bytes = connection.exportBytes();
    byteCount = bytes.length;
    return set(STORAGE_KEY, bytes);
  }

  function scheduleSave(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => void saveDatabase(), byteCount / BYTES_PER_DELAY_MS);
  }

  return { connection, saveDatabase, scheduleSave };
}
