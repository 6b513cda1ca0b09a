import { runInThisContext } from 'node:vm';

/** Runs the synchronous `callback` with `timeZone` as the device's time zone. */
export function runInTimeZone<Result>(timeZone: string, callback: () => Result): Result {
  // Jest gives tests a copy of `process`; only the real one passes TZ on to `Date`.
  const { env } = runInThisContext('process') as NodeJS.Process;
  const previousTimeZone = env.TZ;
  env.TZ = timeZone;
  try {
    return callback();
  } finally {
    if (previousTimeZone === undefined) delete env.TZ;
    else env.TZ = previousTimeZone;
  }
}
