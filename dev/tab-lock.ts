import { UserFacingError } from '../src/lib/errors';

const LOCK_NAME = 'hourmend-database';

/** Long enough for the previous page to release the lock during a reload. */
const LOCK_TIMEOUT_MS = 2000;

let isLockHeld = false;

/**
 * Takes a lock that lasts until the page closes. Only one tab can open SQLite's files, and
 * expo-sqlite cannot recover from a failed attempt, so the conflict has to be detected first.
 */
export function acquireTabLock(): Promise<void> {
  if (isLockHeld) return Promise.resolve();
  return new Promise((resolve, reject) => {
    function holdLock(): Promise<never> {
      isLockHeld = true;
      resolve();
      return new Promise(() => undefined);
    }
    function handleTimeout(): void {
      reject(
        new UserFacingError('Hourmend is open in another tab. Close that tab, then try again.'),
      );
    }
    const options = { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) };
    navigator.locks.request(LOCK_NAME, options, holdLock).catch(handleTimeout);
  });
}
