import { useState } from 'react';
import { Image, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { ImageViewerProps } from '@/services/ImageViewer';

const styles = StyleSheet.create({
  screen: { margin: 'auto' },
  image: { width: '100%', height: '100%' },
});

/** Replaces react-native-image-viewing, which does not bundle for a browser. A click shows the next image. */
export function BrowserImageViewer({
  sources,
  backgroundColor,
  renderHeader,
  onClose,
}: ImageViewerProps) {
  const { width, height } = useSafeAreaFrame();
  const [imageIndex, setImageIndex] = useState(0);
  return (
    <Modal transparent onRequestClose={onClose}>
      <View style={[styles.screen, { width, height, backgroundColor }]}>
        <Pressable
          role="button"
          aria-label="Next image"
          style={StyleSheet.absoluteFill}
          onPress={() => setImageIndex((imageIndex + 1) % sources.length)}
        >
          <Image source={sources[imageIndex]} resizeMode="contain" style={styles.image} />
        </Pressable>
        {/* A modal is outside its parent's DOM subtree, so it does not inherit the scoped theme. */}
        <div className="dark">{renderHeader(imageIndex)}</div>
      </View>
    </Modal>
  );
}
