/** The JPEG photos of custom exercises, by `Exercise.photoFileName`, which is `<uuid>.jpg`. */
export type PhotoStore = {
  /** Returns the photo's current URI. Do not store it: the directory moves on iOS updates. */
  getUri: (fileName: string) => string;
  listFileNames: () => Promise<string[]>;
  readBase64: (fileName: string) => Promise<string>;
  writeBase64: (fileName: string, base64: string) => Promise<void>;
  removeFile: (fileName: string) => Promise<void>;
};
