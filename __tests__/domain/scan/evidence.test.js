import { addFrame, MAX_SCAN_TEXT_LENGTH, NO_EVIDENCE } from '../../../domain/scan/index.js';
import { evidenceOf, highlighted, idsOf, index, scan } from './scanning.js';

const REGISTER_LABEL = 'M 9147\nCJM\nA1070';
const NAME_SIDE = 'ZWHEEL ZRINO-03\n42066/33797573';

test('no evidence reads as nothing', () => {
  expect(NO_EVIDENCE.reading).toEqual({
    text: '',
    confident: false,
    matches: [],
    notices: [],
    searchText: '',
  });
});

describe('frames of one label', () => {
  test('a number with no name needs a second frame', () => {
    expect(scan(REGISTER_LABEL).matches).toMatchObject([{ score: 100, warning: 'numberUnconfirmed' }]);
    expect(scan(REGISTER_LABEL, '', 'M9147\nA1O70').confident).toBe(true);
  });

  test('two readings of its number that differ need a third', () => {
    const misread = 'M 9147\nCJM\nA1078';
    expect(scan(misread, REGISTER_LABEL).confident).toBe(false);
    expect(scan(misread, REGISTER_LABEL, REGISTER_LABEL).matches[0]).toMatchObject({
      vehicleId: 'a1070',
      warning: null,
    });
  });

  test('a name in one frame backs the number in another, and the text holds both', () => {
    const reading = scan(NAME_SIDE, '42066/33797578\nA1070 2026');
    expect(reading.confident).toBe(true);
    expect(reading.text.split('\n')).toHaveLength(3);
    expect(highlighted(reading)).toEqual(['A1070', 'ZWHEEL', 'ZRINO-03']);
  });

  test('a misread digit gives way to the reading that agrees with the name', () => {
    const reading = scan(`${NAME_SIDE}\nA1078`, `${NAME_SIDE}\nA1O70`);
    expect(reading.matches[0]).toMatchObject({ vehicleId: 'a1070', warning: null });
    expect(idsOf(reading)).not.toContain('a1078');
  });

  test('a lost U does not turn a single-unit certificate into a listed one', () => {
    expect(scan(`${NAME_SIDE}\nAU1070`, `${NAME_SIDE}\nA1070`).confident).toBe(false);
  });

  test('a blur or an empty frame loses nothing', () => {
    expect(scan(NAME_SIDE, 'e a\n> pS', '')).toEqual(scan(NAME_SIDE));
  });

  test('evidence is never changed, and stops growing', () => {
    const before = evidenceOf([REGISTER_LABEL]);
    addFrame(index, before, REGISTER_LABEL);
    expect(before.reading).toEqual(scan(REGISTER_LABEL));
    expect(addFrame(index, before, 'M 9147\nCJM').reading.confident).toBe(false);

    const [some, many] = [10, 100].map((count) => evidenceOf(Array(count).fill(NAME_SIDE)));
    expect(many.frames).toHaveLength(some.frames.length);
    expect(many.reading.text).toBe(NAME_SIDE);
  });
});

describe('when the camera moves to another label', () => {
  test.each([
    ['a bare number', NAME_SIDE, 'A1070'],
    ['a register label', NAME_SIDE, REGISTER_LABEL],
    ['a plate with another serial number', NAME_SIDE, '81450/90218846\nA1070'],
    ['a plate whose serial number only starts alike', NAME_SIDE, '42066/90218846\nA1070'],
    [
      'a plate with the same captions',
      'Marca y modelo: ZWHEEL ZRINO-03\nAño 2025',
      'Marca y modelo: VELOTRA\nAño 2025 A1070',
    ],
    ['another model of the brand', 'ZWHEEL ZRINO-03', 'ZWHEEL ZFOX-01\nA1070'],
    ['a plate with a neighbouring number', 'ZWHEEL ZRINO-03\nA1078', 'VELOTRA Urbi 300\nA1070'],
    ['another brand', 'NIU KQi Air\nA1070', NAME_SIDE],
    ['another register label with that number', 'M 2205\nBBD\nA1070', REGISTER_LABEL],
  ])('%s starts afresh', (_, previous, next) => {
    expect(scan(previous, next)).toEqual(scan(next));
    expect(scan(next).confident).toBe(false);
  });

  test('a disagreement in view is not overruled by an earlier frame', () => {
    expect(scan('SMARTGYRO K2-PRO XL', 'SMARTGYRO K2-PRO\nA1090').matches[0].warning).toBe('numberDisagrees');
    expect(scan(NAME_SIDE, 'Marca: VELOTRA\n42066/33797573\nA1070').matches[0].warning).toBe(
      'numberDisagrees',
    );
  });

  test('the result is dropped once the camera stays on other text', () => {
    const other = 'AC/DC ADAPTER\nMade in China';
    expect(scan(NAME_SIDE, other, other, other)).toEqual(scan(other));
  });
});

test('a frame past the limit is refused', () => {
  const atLimit = 'Cecotec Y45 A1055'.padEnd(MAX_SCAN_TEXT_LENGTH);
  expect(scan(atLimit).confident).toBe(true);
  expect(scan(`${atLimit} `)).toMatchObject({ text: '', matches: [], notices: [{ code: 'tooLong' }] });
});
