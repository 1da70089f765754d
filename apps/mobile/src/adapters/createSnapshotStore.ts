import { File, Paths } from 'expo-file-system';
import type { SnapshotStore } from '@/services/SnapshotStore';

const getSnapshotFile = () => new File(Paths.document, 'restore-snapshot.json');
const getDraftFile = () => new File(Paths.document, 'restore-snapshot.draft');

export function createSnapshotStore(): SnapshotStore {
  return {
    hasSnapshot: () => getSnapshotFile().exists,
    readSnapshot: () => getSnapshotFile().text(),
    appendToDraft: (text) => getDraftFile().write(text, { append: true }),
    commitDraft: () => getDraftFile().move(getSnapshotFile(), { overwrite: true }),
    discardDraft() {
      const draftFile = getDraftFile();
      if (draftFile.exists) draftFile.delete();
    },
  };
}
