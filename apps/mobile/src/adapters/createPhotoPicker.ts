import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { MAX_PHOTO_SIZE_PX, PHOTO_JPEG_QUALITY, type PhotoPicker } from '@/services/PhotoPicker';
import { logError } from './logError';

/** A failure is only logged, because the system also clears the cache directory. */
function deleteCacheFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch (error) {
    logError(error);
  }
}

async function encodeResizedJpeg(sourceUri: string): Promise<string> {
  // These bounds apply while decoding, so a full-size camera bitmap never has to fit in memory.
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_SIZE_PX,
    maxHeight: MAX_PHOTO_SIZE_PX,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })
    .finally(() => image.release());
  return new File(uri).base64().finally(() => deleteCacheFile(uri));
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(source) {
      // The system's library picker needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
        return { status: 'permissionDenied' };

      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const { assets } = await launchPicker({ mediaTypes: ['images'] });
      const uri = assets?.[0]?.uri;
      if (uri === undefined) return { status: 'cancelled' };

      const base64 = await encodeResizedJpeg(uri).finally(() => deleteCacheFile(uri));
      return { status: 'picked', base64 };
    },
    openPermissionSettings: () => Linking.openSettings(),
  };
}
