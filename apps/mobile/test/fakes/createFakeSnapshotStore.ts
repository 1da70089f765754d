export function createFakeSnapshotStore() {
  return {};
}
