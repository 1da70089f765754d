import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Returns a version 4 UUID. Hermes has no global `crypto`, so the random bytes are passed in. */
export function createId(): string {
  return v4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
