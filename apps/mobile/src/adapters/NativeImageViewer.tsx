import ImageViewing from 'react-native-image-viewing';
import type { ImageViewerProps } from '@/services/ImageViewer';

export function NativeImageViewer({
  sources,
  backgroundColor,
  renderHeader,
  onClose,
}: ImageViewerProps) {
  return (
    <ImageViewing
      visible
      images={sources}
      imageIndex={0}
      keyExtractor={(_, index) => String(index)}
      backgroundColor={backgroundColor}
      HeaderComponent={({ imageIndex }) => renderHeader(imageIndex)}
      onRequestClose={onClose}
    />
  );
}
