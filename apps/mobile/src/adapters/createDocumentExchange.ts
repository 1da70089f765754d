import type { DocumentExchange } from '@/services/DocumentExchange';

export function createDocumentExchange(): DocumentExchange {
  throw new Error('DocumentExchange has no adapter');
}
