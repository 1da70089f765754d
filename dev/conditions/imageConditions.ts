import type { Conditions } from './Conditions';

export const IMAGE_CONDITIONS: Conditions = {
  'images-offline'({ imageCache }) {
    imageCache.isOffline = true;
  },
  'images-pending'({ imageCache }) {
    imageCache.loadImage = () => new Promise(() => undefined);
  },
};
