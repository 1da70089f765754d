import type { DocumentExchange } from '@/services/DocumentExchange';
import { pickBrowserFile } from './pickBrowserFile';

/** Picks with the browser's file chooser, and shares by downloading. */
export const browserDocumentExchange: DocumentExchange = {
  async pickDocument() {
    const file = await pickBrowserFile('*/*');
    return file && { name: file.name, byteCount: file.size, readText: () => file.text() };
  },
  shareDocument({ name, mimeType, chunks }) {
    const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },
};
