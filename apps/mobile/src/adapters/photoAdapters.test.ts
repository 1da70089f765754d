import { moveAppContainer, resetFileSystem } from '@test/mocks/expoFileSystem';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createPhotoPicker } from './createPhotoPicker';
import { createPhotoStore } from './createPhotoStore';

jest.mock('expo-file-system', () => require('@test/mocks/expoFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

const PHOTO_BASE64 = '/9j/4AAQ';

beforeEach(resetFileSystem);

describe('photo store', () => {
  it('resolves a photo after the document directory moves', async () => {
    await createPhotoStore().writeBase64('a.jpg', PHOTO_BASE64);

    moveAppContainer();

    expect(await new File(createPhotoStore().getUri('a.jpg')).base64()).toBe(PHOTO_BASE64);
  });

  it('lists no file before the first write', async () => {
    expect(await createPhotoStore().listFileNames()).toEqual([]);
  });

  it('lists the files that remain after a removal', async () => {
    const photoStore = createPhotoStore();
    await photoStore.writeBase64('a.jpg', PHOTO_BASE64);
    await photoStore.writeBase64('b.jpg', PHOTO_BASE64);

    await photoStore.removeFile('a.jpg');

    expect(await photoStore.listFileNames()).toEqual(['b.jpg']);
  });
});

describe('photo picker', () => {
  async function saveResizedFile() {
    const file = new File(Paths.cache, 'resized.jpg');
    await file.write(PHOTO_BASE64, { encoding: 'base64' });
    return { uri: file.uri };
  }

  async function pickLibraryPhoto(
    renderAsync = async () => ({ saveAsync: saveResizedFile, release: jest.fn() }),
  ) {
    const file = new File(Paths.cache, 'original.heic');
    await file.write('original');
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
    ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: jest.fn() });
    return createPhotoPicker().pickPhoto('library');
  }

  it('returns the photo resized to at most 1,024 px', async () => {
    expect(await pickLibraryPhoto()).toEqual({ status: 'picked', base64: PHOTO_BASE64 });
    expect(ImageManipulator.manipulate.mock.lastCall[1]).toEqual({
      maxWidth: 1024,
      maxHeight: 1024,
    });
  });

  it('leaves no file in the cache', async () => {
    await pickLibraryPhoto();

    expect(Paths.cache.list()).toEqual([]);
  });

  it('rejects an unreadable photo and deletes its cached copy', async () => {
    await expect(
      pickLibraryPhoto(() => Promise.reject(new Error('Cannot decode'))),
    ).rejects.toThrow('Cannot decode');
    expect(Paths.cache.list()).toEqual([]);
  });

  it('reports a cancelled picker', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createPhotoPicker().pickPhoto('library')).toEqual({ status: 'cancelled' });
  });

  it('reports a denied camera permission', async () => {
    expect(await createPhotoPicker().pickPhoto('camera')).toEqual({ status: 'permissionDenied' });
  });
});
