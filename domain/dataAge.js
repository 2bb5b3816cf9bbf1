import { legalDay } from './check/legalDay.js';

const DAY_MS = 86_400_000;
const DAYS_UNTIL_OLD = 30;
// Around midnight, two clocks that are nearly right can still differ by a day.
const CLOCK_SLACK_MS = 3_600_000;

/**
 * Why an answer from this bundle may be out of date, or null.
 * @returns {{ code: 'wrongClock' } | { code: 'oldData', days: number } | null}
 */
export function dataAgeWarning({ publishedAt, downloadedAt }, lastCheckAt, deviceDay) {
  if (deviceDay < legalDay(Date.parse(publishedAt) - CLOCK_SLACK_MS)) return { code: 'wrongClock' };

  // The bundle was the newest at each of these moments. One in the future came from a wrong clock.
  const daysAgo = (moment) => (Date.parse(deviceDay) - Date.parse(legalDay(Date.parse(moment)))) / DAY_MS;
  const checks = [downloadedAt, lastCheckAt].filter(Boolean).map(daysAgo);
  const days = Math.min(daysAgo(publishedAt), ...checks.filter((age) => age >= 0));
  return days >= DAYS_UNTIL_OLD ? { code: 'oldData', days } : null;
}
