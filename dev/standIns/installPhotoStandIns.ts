import { get, set } from 'idb-keyval';
import { MAX_PHOTO_SIZE_PX, PHOTO_JPEG_QUALITY } from '@/services/PhotoPicker';
import type { FakeServices } from '../conditions/Conditions';
import { pickBrowserFile } from './pickBrowserFile';

const STORAGE_KEY = 'trisplit.photos';

async function encodeResizedJpeg(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIZE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY).replace('data:image/jpeg;base64,', '');
}

/** Picks photos with the browser's file chooser, and keeps the stored ones in IndexedDB. */
export async function installPhotoStandIns({
  photoPicker,
  photoStore,
}: FakeServices): Promise<void> {
  photoPicker.pickPhoto = async () => {
    const file = await pickBrowserFile('image/*');
    return file
      ? { status: 'picked', base64: await encodeResizedJpeg(file) }
      : { status: 'cancelled' };
  };

  const { base64ByFileName, writeBase64, removeFile } = photoStore;
  const savedPhotos = await get<Map<string, string>>(STORAGE_KEY);
  savedPhotos?.forEach((base64, fileName) => base64ByFileName.set(fileName, base64));

  const savePhotos = () => set(STORAGE_KEY, base64ByFileName);
  photoStore.writeBase64 = (fileName, base64) => writeBase64(fileName, base64).then(savePhotos);
  photoStore.removeFile = (fileName) => removeFile(fileName).then(savePhotos);
}
