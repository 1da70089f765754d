import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/**
 * Returns a version 7 UUID, whose time order keeps bulk inserts at the end of each index.
 * Hermes has no global `crypto`, so the random bytes are passed in.
 */
export function createId(): string {
  return v7({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
