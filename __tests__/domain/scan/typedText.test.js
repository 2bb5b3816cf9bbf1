import { MAX_SCAN_TEXT_LENGTH } from '../../../domain/scan/index.js';
import { scan, type } from './scanning.js';

const warningOf = (reading) => reading.matches[0].warning;

describe('typed by hand', () => {
  test.each(['A1055', ' a 1055 ', 'a-1055', 'certificado A1055'])('%j needs no backing', (text) => {
    expect(type(text)).toMatchObject({
      text,
      confident: true,
      matches: [{ vehicleId: 'a1055', score: 100 }],
    });
  });

  test('a number that disagrees with the typed name still warns', () => {
    expect(type('xiaomi A1055')).toMatchObject({ confident: false, notices: [{ code: 'numberDisagrees' }] });
  });

  test('text past the limit is refused, and kept for the user to shorten', () => {
    const text = 'A1055'.padEnd(MAX_SCAN_TEXT_LENGTH + 1);
    expect(type(text)).toMatchObject({ text, matches: [], notices: [{ code: 'tooLong' }] });
  });
});

describe('an edit of scanned text', () => {
  test.each(['A1055 x', 'A1055\n', 'a 1055', 'Cecotec Y45 A1055'])(
    '%j leaves a scanned number unconfirmed',
    (text) => {
      expect(warningOf(type(text, scan('A1055')))).toBe('numberUnconfirmed');
    },
  );

  test('deleting the name that disagreed keeps the warning', () => {
    const edited = type('A1055', scan('ZWHEEL ZRINO-03\nA1055'));
    expect(warningOf(edited)).toBe('numberDisagrees');
    expect(edited.notices).toEqual([{ code: 'numberDisagrees', value: 'A1055' }]);
  });

  test('cutting a serial number down to a certificate does not confirm it', () => {
    expect(warningOf(type('A1055', scan('XKJL6371A1055')))).toBe('numberUnconfirmed');
  });

  test('a corrected number counts as typed', () => {
    expect(type('ZWHEEL ZRINO-03\nA1070', scan('ZWHEEL ZRINO-03\nA1078')).confident).toBe(true);
    expect(type('A1055', scan('A1O55')).confident).toBe(true);
  });

  test('a confirmed number stays so, until another name is typed beside it', () => {
    const scanned = scan('A1055', 'A1055');
    expect(type('A1055 2025', scanned).confident).toBe(true);
    expect(warningOf(type('A1055 ZWHEEL', scanned))).toBe('numberDisagrees');
  });
});
