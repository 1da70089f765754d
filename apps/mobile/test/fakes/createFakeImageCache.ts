export function createFakeImageCache() {
  return {};
}
