import type { PhotoStore } from '@/services/PhotoStore';

export function createFakePhotoStore() {
  const base64ByFileName = new Map<string, string>();

  const photoStore: PhotoStore = {
    getUri: (fileName) => `data:image/jpeg;base64,${base64ByFileName.get(fileName) ?? ''}`,
    listFileNames: () => Promise.resolve([...base64ByFileName.keys()]),
    readBase64(fileName) {
      const base64 = base64ByFileName.get(fileName);
      if (base64 === undefined)
        return Promise.reject(new Error(`No photo has fileName "${fileName}"`));
      return Promise.resolve(base64);
    },
    writeBase64(fileName, base64) {
      base64ByFileName.set(fileName, base64);
      return Promise.resolve();
    },
    removeFile(fileName) {
      base64ByFileName.delete(fileName);
      return Promise.resolve();
    },
  };
  return { ...photoStore, base64ByFileName };
}
