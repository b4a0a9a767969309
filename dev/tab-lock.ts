import { UserFacingError } from '../src/lib/errors';
import { memoizeUntilRejected } from '../src/utils/memoize';

const LOCK_NAME = 'hourmend-database';

// During a reload, the previous page can hold the lock for a moment longer.
const MAX_ATTEMPT_COUNT = 20;
const RETRY_DELAY_MS = 100;

/** Resolves to true if the lock was free. It is then held until the page closes. */
function tryAcquireLock(): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return new Promise(() => undefined);
    });
  });
}

/**
 * Rejects if another tab has the database. Only one tab can open SQLite's files, and expo-sqlite
 * cannot recover from a failed attempt, so the conflict has to be detected first.
 */
export const acquireTabLock = memoizeUntilRejected(async () => {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    if (await tryAcquireLock()) return;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
  throw new UserFacingError('Hourmend is open in another tab. Close that tab, then try again.');
});
