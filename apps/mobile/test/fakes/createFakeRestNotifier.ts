export function createFakeRestNotifier() {
  return {};
}
