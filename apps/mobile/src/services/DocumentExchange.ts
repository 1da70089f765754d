export type PickedDocument = { name: string; byteCount: number; readText: () => Promise<string> };

export type SharedDocument = {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
};

/** Text files that enter and leave the app through the system's picker and share sheet. */
export type DocumentExchange = {
  /** Resolves with null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
  /** Resolves when the share sheet closes, which does not prove that the file was saved. */
  shareDocument: (document: SharedDocument) => Promise<void>;
};
