import type { ImageViewerProps } from '@/services/ImageViewer';

/** Renders only the first image's header, so that the fakes load without React Native. */
export function FakeImageViewer({ renderHeader }: ImageViewerProps) {
  return renderHeader(0);
}
