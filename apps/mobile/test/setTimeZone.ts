import { runInThisContext } from 'node:vm';

/** Changes the time zone of `Date` and `Intl`. Restore it in `afterEach`: it outlives the test file. */
export function setTimeZone(timeZone: string) {
  // Jest gives each test file a copy of `process.env`, and Node.js observes only the original.
  runInThisContext('process').env.TZ = timeZone;
}
