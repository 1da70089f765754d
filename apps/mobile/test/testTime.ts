/** Friday 22 January 2027, 18:00 local time. Every test starts with fake timers at this time. */
export const TEST_START_TIME = new Date(2027, 0, 22, 18);

/** Moves the clock without running timers, as happens to a suspended or killed app. */
export function moveClock(deltaSec: number) {
  jest.setSystemTime(Date.now() + deltaSec * 1000);
}
