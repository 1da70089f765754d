import type { Conditions } from './Conditions';

export const PHOTO_CONDITIONS: Conditions = {
  /** The camera permission is denied until its settings are opened. */
  'camera-denied'({ photoPicker }) {
    const { pickPhoto } = photoPicker;
    photoPicker.pickPhoto = (source) =>
      source === 'camera' && photoPicker.settingsOpenCount === 0
        ? Promise.resolve({ status: 'permissionDenied' })
        : pickPhoto(source);
  },
};
