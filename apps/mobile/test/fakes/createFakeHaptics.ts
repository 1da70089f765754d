export function createFakeHaptics() {
  const haptics = {
    impactCount: 0,
    restAlertCount: 0,
    playImpact() {
      haptics.impactCount += 1;
    },
    playRestAlert() {
      haptics.restAlertCount += 1;
    },
  };
  return haptics;
}
