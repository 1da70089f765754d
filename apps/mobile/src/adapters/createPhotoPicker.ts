import type { PhotoPicker } from '@/services/PhotoPicker';

export function createPhotoPicker(): PhotoPicker {
  throw new Error('PhotoPicker has no adapter');
}
