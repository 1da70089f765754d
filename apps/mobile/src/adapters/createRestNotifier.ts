import type { RestNotifier } from '@/services/RestNotifier';

export function createRestNotifier(): RestNotifier {
  throw new Error('RestNotifier has no adapter');
}
