import { dayInForce } from '../../domain/check/legalDay.js';
import { dataAgeWarning } from '../../domain/dataAge.js';

const BUNDLE = { publishedAt: '2027-01-07T09:00:00Z', downloadedAt: '2027-01-10T09:00:00Z' };
const oldData = (days) => ({ code: 'oldData', days });

test.each([
  ['2020-01-01', '2027-01-07T09:00:00Z', '2027-01-07'],
  ['2027-01-21', '2027-01-21T23:30:00Z', '2027-01-22'],
  ['2027-01-23', '2027-01-07T09:00:00Z', '2027-01-23'],
])('on %s by the device, content of %s is read as on %s', (deviceDay, publishedAt, day) => {
  expect(dayInForce(deviceDay, publishedAt)).toBe(day);
});

test.each([
  ['the clock says 2020', null, '2020-01-01', { code: 'wrongClock' }],
  [
    'the clock says 2020, and a check has just succeeded',
    '2020-01-01T10:00:00Z',
    '2020-01-01',
    { code: 'wrongClock' },
  ],
  ['the clock is a day behind the publication', null, '2027-01-06', { code: 'wrongClock' }],
  ['it is the day of publication', null, '2027-01-07', null],
  ['the download was 29 days ago', null, '2027-02-08', null],
  ['the download was 30 days ago', null, '2027-02-09', oldData(30)],
  ['old content was found to be the newest yesterday', '2028-01-09T10:00:00Z', '2028-01-10', null],
  ['the last check was a year ago', '2027-02-01T10:00:00Z', '2028-02-01', oldData(365)],
  ['the last check was timed by a clock far ahead', '2062-01-01T10:00:00Z', '2028-01-10', oldData(365)],
])('%s', (_situation, lastCheckAt, deviceDay, warning) => {
  expect(dataAgeWarning(BUNDLE, lastCheckAt, deviceDay)).toEqual(warning);
});

test('a download timed by a clock that has since been corrected does not make the data old', () => {
  expect(dataAgeWarning({ ...BUNDLE, downloadedAt: '2020-01-01T09:00:00Z' }, null, '2027-01-10')).toBeNull();
});

test('a publication just after midnight does not accuse a clock that is minutes behind', () => {
  expect(dataAgeWarning({ ...BUNDLE, publishedAt: '2027-01-07T23:02:00Z' }, null, '2027-01-07')).toBeNull();
});
