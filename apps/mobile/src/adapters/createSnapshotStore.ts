import type { SnapshotStore } from '@/services/SnapshotStore';

export function createSnapshotStore(): SnapshotStore {
  throw new Error('SnapshotStore has no adapter');
}
