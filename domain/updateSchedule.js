const SECOND = 1000;
const MINUTE = 60 * SECOND;

const CHECK_INTERVAL = 6 * 60 * MINUTE;
const FIRST_RETRY = 10 * SECOND;
const LONGEST_RETRY = 30 * MINUTE;
const LONGEST_RETRY_WITHOUT_CATALOG = MINUTE;

function retryDelay(failedTries, hasCatalog) {
  if (failedTries === 0) return 0;
  const longest = hasCatalog ? LONGEST_RETRY : LONGEST_RETRY_WITHOUT_CATALOG;
  return Math.min(FIRST_RETRY * 2 ** (failedTries - 1), longest);
}

/**
 * Milliseconds until the next automatic check; 0 means now. `lastTryAt` is null until a try has ended since
 * launch, and `failedTries` counts the failures since the back-off last started over.
 */
export function msUntilCheck({ lastTryAt, failure, failedTries, hasCatalog }, now) {
  const clockWasSetBack = now < lastTryAt;
  if (lastTryAt === null || clockWasSetBack) return 0;
  const pause = failure ? retryDelay(failedTries, hasCatalog) : CHECK_INTERVAL;
  return Math.max(0, lastTryAt + pause - now);
}
