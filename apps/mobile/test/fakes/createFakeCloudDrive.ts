export function createFakeCloudDrive() {
  return {};
}
