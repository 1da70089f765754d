export type SnapshotStore = object;
