/** The longest side of a stored photo. */
export const MAX_PHOTO_SIZE_PX = 1024;
export const PHOTO_JPEG_QUALITY = 0.8;

export type PhotoSource = 'library' | 'camera';

export type PhotoPickerResult =
  { status: 'picked'; base64: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

export type PhotoPicker = {
  /** Returns a JPEG within `MAX_PHOTO_SIZE_PX`. Rejects when the photo cannot be taken or decoded. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickerResult>;
  /** Opens the system settings in which the camera permission is granted. */
  openPermissionSettings: () => Promise<void>;
};
