import { msUntilCheck } from '../../domain/updateSchedule.js';

const HOUR = 3_600_000;
const lastTryAt = Date.parse('2027-01-07T10:00:00Z');
const succeeded = { lastTryAt, failure: null, failedTries: 0, hasCatalog: true };

test.each([
  ['right after a check', 0, 6 * HOUR],
  ['just short of six hours', 6 * HOUR - 1, 1],
  ['at six hours', 6 * HOUR, 0],
  ['days later', 99 * HOUR, 0],
  ['with the clock set back', -1, 0],
])('the wait %s', (_moment, elapsed, wait) => {
  expect(msUntilCheck(succeeded, lastTryAt + elapsed)).toBe(wait);
});

test('a launch does not wait', () => {
  expect(msUntilCheck({ ...succeeded, lastTryAt: null }, 0)).toBe(0);
});

test.each([
  [true, [0, 10, 20, 40, 80, 1800, 1800]],
  [false, [0, 10, 20, 40, 60, 60, 60]],
])('failures back off up to a limit (catalog: %p)', (hasCatalog, seconds) => {
  const waitAfter = (failedTries) =>
    msUntilCheck({ lastTryAt, failure: { code: 'server' }, failedTries, hasCatalog }, lastTryAt) / 1000;
  expect([0, 1, 2, 3, 4, 9, 5000].map(waitAfter)).toEqual(seconds);
});
