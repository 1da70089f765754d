import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from '@/services/PhotoStore';

const getDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (fileName: string) => new File(getDirectory(), fileName);

export function createPhotoStore(): PhotoStore {
  return {
    getUri: (fileName) => getFile(fileName).uri,
    listFileNames() {
      const directory = getDirectory();
      return Promise.resolve(directory.exists ? directory.list().map((file) => file.name) : []);
    },
    readBase64: (fileName) => getFile(fileName).base64(),
    async writeBase64(fileName, base64) {
      getDirectory().create({ idempotent: true });
      await getFile(fileName).write(base64, { encoding: 'base64' });
    },
    removeFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
      return Promise.resolve();
    },
  };
}
