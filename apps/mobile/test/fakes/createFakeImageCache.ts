export function createFakeImageCache() {
  const imageCache = {
    isOffline: false,
    /** The URI that every loaded image has. */
    imageUri: 'file:///cache/image.png',
    cachedUrls: new Set<string>(),
    loadImage(url: string): Promise<string> {
      if (imageCache.isOffline && !imageCache.cachedUrls.has(url)) {
        return Promise.reject(new Error(`Cannot download ${url}: the network is unavailable`));
      }
      imageCache.cachedUrls.add(url);
      return Promise.resolve(imageCache.imageUri);
    },
  };
  return imageCache;
}
