import {runInThisContext} from 'node:vm';

/** Applies to the whole Jest worker, so restore `Asia/Tokyo` after the test. */
export function setTimeZone(timeZone) {
  // A test sees a copy of `process.env`, and Node reads TZ from the original.
  runInThisContext('process').env.TZ = timeZone;
}
