import type { DocumentExchange, PickedDocument, SharedDocument } from '@/services/DocumentExchange';

export function createFakeDocumentExchange() {
  const queuedDocuments: PickedDocument[] = [];
  const sharedDocuments: (Omit<SharedDocument, 'chunks'> & { text: string })[] = [];

  const documentExchange: DocumentExchange = {
    pickDocument: () => Promise.resolve(queuedDocuments.shift() ?? null),
    shareDocument({ chunks, ...document }) {
      sharedDocuments.push({ ...document, text: chunks.join('') });
      return Promise.resolve();
    },
  };

  /** Sets the result of the next `pickDocument`. With nothing queued, the picker is cancelled. */
  function queueDocument(
    name: string,
    text: string,
    byteCount = new TextEncoder().encode(text).length,
  ) {
    queuedDocuments.push({ name, byteCount, readText: () => Promise.resolve(text) });
  }

  return { ...documentExchange, queueDocument, sharedDocuments };
}
