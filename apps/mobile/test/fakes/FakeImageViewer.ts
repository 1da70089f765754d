export function FakeImageViewer() {
  return null;
}
