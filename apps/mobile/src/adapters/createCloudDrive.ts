import type { CloudDrive } from '@/services/CloudDrive';

export function createCloudDrive(): CloudDrive {
  throw new Error('CloudDrive has no adapter');
}
