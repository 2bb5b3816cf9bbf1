import { MAX_SCAN_TEXT_LENGTH } from '../../../domain/scan/index.js';
import { identityOf, scan, type } from './scanning.js';

describe('typed by hand', () => {
  test.each(['A1055', ' a 1055 ', 'a-1055', 'certificado A1055', 'Nº A1055', 'mi patinete pone A1055'])(
    '%j needs no backing',
    (text) => {
      expect(type(text)).toMatchObject({
        text,
        confident: true,
        matches: [{ vehicleId: 'a1055', score: 100 }],
      });
    },
  );

  test.each(['xiaomi A1055', 'NIU A1055', 'vmax a1055', 'hx mv a1055', 'sxt a1055 M 1234 BCD'])(
    '%j is a mismatch',
    (text) => {
      expect(type(text)).toMatchObject({ confident: false, notices: [{ code: 'numberDisagrees' }] });
    },
  );

  test('an unknown name is searched for as typed', () => {
    expect(type('lumbre viento').searchText).toBe('lumbre viento');
  });

  test('text past the limit is refused, and kept for the user to shorten', () => {
    const text = 'A1055'.padEnd(MAX_SCAN_TEXT_LENGTH + 1);
    expect(type(text)).toMatchObject({ text, matches: [], notices: [{ code: 'tooLong' }] });
  });
});

describe('an edit of scanned text', () => {
  test.each([
    ['A1055', 'A1055\n'],
    ['A1055', 'a 1055'],
    ['ZWHEEL ZRINO-03\nA1055', 'A1055'],
    ['XKJL6371A1055', 'A1055'],
    ['NIU B1041\nXKJL6371A1055', 'A1055'],
  ])('from %j to %j does not confirm the number', (scanned, edited) => {
    expect(identityOf(type(edited, scan(scanned)))).toBe('numberUnconfirmed');
  });

  test.each([
    ['MIU KQi1 Pro B1041', 'NIU KQi2 Pro B1041'],
    ['ZWHEEL ZRINO-03\nA1078', 'ZWHEEL ZRINO-03\nA1070'],
    ['A1O55', 'A1055'],
  ])('from %j to %j does', (scanned, edited) => {
    expect(scan(scanned).confident).toBe(false);
    expect(type(edited, scan(scanned))).toMatchObject({ confident: true, notices: [] });
  });

  test('a confirmed number stays so, until another name is typed beside it', () => {
    const scanned = scan('A1055', 'A1055');
    expect(type('A1055 2025', scanned).confident).toBe(true);
    expect(identityOf(type('A1055 ZWHEEL', scanned))).toBe('mismatch');
  });
});
