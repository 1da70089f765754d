export type ImageCache = object;
