import type { PhotoPicker, PhotoPickerResult } from '@/services/PhotoPicker';

type FakePhotoPicker = PhotoPicker & {
  /** What `pickPhoto` resolves with or, for an `Error`, rejects with. */
  result: PhotoPickerResult | Error;
  settingsOpenCount: number;
};

export function createFakePhotoPicker() {
  const photoPicker: FakePhotoPicker = {
    result: { status: 'cancelled' },
    settingsOpenCount: 0,
    pickPhoto() {
      const { result } = photoPicker;
      return result instanceof Error ? Promise.reject(result) : Promise.resolve(result);
    },
    openPermissionSettings() {
      photoPicker.settingsOpenCount += 1;
      return Promise.resolve();
    },
  };
  return photoPicker;
}
