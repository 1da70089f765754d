/**
 * Keeps the data that the last restore replaced, as the text of a backup. A new snapshot is written
 * as a draft, so that a failed restore leaves the previous snapshot.
 */
export type SnapshotStore = {
  hasSnapshot: () => boolean;
  readSnapshot: () => Promise<string>;
  appendToDraft: (text: string) => Promise<void>;
  /** Replaces the snapshot with the draft. */
  commitDraft: () => Promise<void>;
  /** Does nothing when there is no draft. */
  discardDraft: () => void;
};
