import { Directory, File, Paths } from 'expo-file-system';
import { v5 } from 'uuid';
import type { ImageCache } from '@/services/ImageCache';

const DIRECTORY_NAME = 'instruction-images';
const DOWNLOAD_TIMEOUT_MS = 15_000;

/** The type and checksum of the IEND chunk, which ends every PNG file. */
const PNG_TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

function isCompletePng(bytes: Uint8Array): boolean {
  const trailer = bytes.subarray(-PNG_TRAILER.length);
  return PNG_TRAILER.every((byte, index) => trailer[index] === byte);
}

async function downloadPng(url: string, destination: File): Promise<void> {
  // A failed download on Android leaves a partial file, so it is moved only after validation.
  const temporaryFile = new File(`${destination.uri}.download`);
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    await File.downloadFileAsync(url, temporaryFile, {
      idempotent: true,
      signal: controller.signal,
    });
    if (!isCompletePng(await temporaryFile.bytes())) {
      throw new Error(`The response from ${url} is not a complete PNG image`);
    }
    await temporaryFile.move(destination);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  } finally {
    clearTimeout(timeoutId);
  }
}

async function ensureImageFile(url: string): Promise<string> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  const file = new File(directory, `${v5(url, v5.URL)}.png`);
  if (!file.exists) {
    // The system may clear the cache directory at any time.
    directory.create({ idempotent: true });
    await downloadPng(url, file);
  }
  return file.uri;
}

export function createImageCache(): ImageCache {
  const pendingLoadsByUrl = new Map<string, Promise<string>>();
  return {
    loadImage(url) {
      const pendingLoad =
        pendingLoadsByUrl.get(url) ??
        ensureImageFile(url).finally(() => pendingLoadsByUrl.delete(url));
      pendingLoadsByUrl.set(url, pendingLoad);
      return pendingLoad;
    },
  };
}
