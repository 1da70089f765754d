import type { PhotoStore } from '@/services/PhotoStore';

export function createPhotoStore(): PhotoStore {
  throw new Error('PhotoStore has no adapter');
}
