/** The disk cache of remote PNG instruction images. The content at a URL never changes. */
export type ImageCache = {
  /**
   * Resolves to the local URI of the image at `url`, which it downloads unless it is cached.
   * Rejects, and caches nothing, when the download fails or is not a complete image.
   */
  loadImage: (url: string) => Promise<string>;
};
