import type { FakeDriveFile } from '@test/fakes/createFakeBackupStore';
import { createStore, del, set, values } from 'idb-keyval';
import type { FakeServices } from '../conditions/Conditions';

/** Keeps the fake Drive in an IndexedDB database of its own, which no scenario resets. */
export async function installBackupStandIns({ cloudDrive }: FakeServices): Promise<void> {
  const storage = createStore('trisplit-drive', 'files');
  const { backupStore } = cloudDrive;
  const { put, remove } = backupStore;

  for (const file of await values<FakeDriveFile>(storage))
    backupStore.filesById.set(file.metadata.id, file);

  backupStore.put = async (name, text, onProgress) => {
    const metadata = await put(name, text, onProgress);
    await set(metadata.id, { metadata, text } satisfies FakeDriveFile, storage);
    return metadata;
  };
  backupStore.remove = async (id) => {
    await remove(id);
    await del(id, storage);
  };
}
