export type PickedDocument = { name: string; byteCount: number; readText: () => Promise<string> };

export type SharedDocument = {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  /** The text in parts, so that a large file is never copied as a whole. */
  chunks: string[];
};

/** Text files that enter and leave the app through the system's picker and share sheet. */
export type DocumentExchange = {
  /** Resolves with null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
  /** Resolves when the share sheet closes, which does not prove that the file was saved. */
  shareDocument: (document: SharedDocument) => Promise<void>;
};
