import type { SnapshotStore } from '@/services/SnapshotStore';

export function createFakeSnapshotStore(): SnapshotStore {
  let snapshot: string | null = null;
  let draft = '';

  return {
    hasSnapshot: () => snapshot !== null,
    readSnapshot: () =>
      snapshot === null
        ? Promise.reject(new Error('No snapshot exists'))
        : Promise.resolve(snapshot),
    appendToDraft(text) {
      draft += text;
      return Promise.resolve();
    },
    commitDraft() {
      snapshot = draft;
      draft = '';
      return Promise.resolve();
    },
    discardDraft() {
      draft = '';
    },
  };
}
