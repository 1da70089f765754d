export function NativeImageViewer() {
  return null;
}
