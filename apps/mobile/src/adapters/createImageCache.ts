import type { ImageCache } from '@/services/ImageCache';

export function createImageCache(): ImageCache {
  throw new Error('ImageCache has no adapter');
}
