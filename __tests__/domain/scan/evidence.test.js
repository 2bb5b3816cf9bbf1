import {
  addFrame,
  isSameLabel,
  matchFrame,
  MAX_SCAN_TEXT_LENGTH,
  NO_EVIDENCE,
} from '../../../domain/scan/index.js';
import { evidenceOf, identityOf, idsOf, index, officialPlate, scan, worn } from './scanning.js';

const REGISTER_LABEL = 'M 9147\nCJM\nA1070';
const NAME_SIDE = 'ZWHEEL ZRINO-03\n42066/33797573';

test('no evidence reads as nothing', () => {
  expect(NO_EVIDENCE.reading).toEqual({
    text: '',
    confident: false,
    matches: [],
    notices: [],
    facts: { identity: 'nameOnly', kind: 'other' },
    searchText: '',
  });
});

describe('frames of one label', () => {
  test('a number with no name needs a second frame', () => {
    expect(scan(REGISTER_LABEL).matches).toMatchObject([
      { score: 100, label: { identity: 'numberUnconfirmed' } },
    ]);
    expect(scan(REGISTER_LABEL, '', 'M9147\nA1O70').confident).toBe(true);
  });

  test('two readings of its number that differ need two more', () => {
    const misread = 'M 9147\nCJM\nA1078';
    expect(scan(misread, REGISTER_LABEL, REGISTER_LABEL).confident).toBe(false);
    expect(scan(misread, REGISTER_LABEL, REGISTER_LABEL, REGISTER_LABEL).matches[0]).toMatchObject({
      vehicleId: 'a1070',
      label: { identity: 'confirmed' },
    });
  });

  test('a name in one frame backs the number in another', () => {
    expect(scan(NAME_SIDE, '42066/33797578\nA1070 2026')).toMatchObject({
      confident: true,
      text: '42066/33797578\nA1070 2026',
      facts: { name: 'ZWHEEL ZRINO-03' },
    });
  });

  test('a number with no name must be read exactly once, but on a register label', () => {
    expect(scan('M 9147 CJM\nA1O70', 'M 9147 CJM\nA1O70').confident).toBe(true);
    expect(scan('Certificado A1O70', 'Certificado A1O70').confident).toBe(false);
  });

  test("a register label's odd words are no name", () => {
    expect(scan('147 CJM\nA1070', `CUEVA\n${REGISTER_LABEL}`).confident).toBe(true);
  });

  test.each([
    ['the end of a listed name', 'KuKirin G2 Max', 'KuKirin G2'],
    ['the end of an unlisted name', 'KuKirin G2 Titan', 'KuKirin G2'],
    ['a variant word on a worn plate', worn('KuKirin G2 Master'), 'KuKirin G2'],
    ['the model', 'KuKirin Tornado', 'KuKirin'],
    ['another brand', 'KuKirin G2\nNAVEE', 'KuKirin G2'],
  ])('glare that hides %s clears nothing', (_, whole, part) => {
    expect(scan(...[whole, part, part].map((name) => officialPlate(name, 'C1011'))).confident).toBe(false);
  });

  test.each([
    ['SMARTGYRO K2-PRO', 'SMARTGYRO K2-PRO XL'],
    ['SMARTGYRO K2-PRO XL E', 'SMARTGYRO K2-PRO XL'],
    ['ZNAHTCV', 'K2-PRO XL'],
    [worn('ZNAHTCV'), 'SMARTGYRO'],
  ])('%j gives way to the better reading %j', (...names) => {
    const frames = names.map((name) => officialPlate(name, 'A1090'));
    expect([scan(frames[0]).confident, scan(...frames).confident]).toEqual([false, true]);
  });

  test('a speed over the limit stands until more frames read another', () => {
    const read = (...speeds) => scan(...speeds.map((speed) => officialPlate('KuKirin G2', 'C1011', speed)));
    expect([read(45, ''), read(25, 45), read(45, 25, 25)].map(identityOf)).toEqual([
      'numberUnconfirmed',
      'numberUnconfirmed',
      'confirmed',
    ]);
  });

  test('a mass that frames disagree on is not read', () => {
    expect(scan('A1070\nPeso 18 kg', 'A1070\nPeso 28 kg').facts).not.toHaveProperty('massKg');
  });

  test('a misread digit gives way to the reading that agrees with the name', () => {
    const reading = scan(`${NAME_SIDE}\nA1078`, `${NAME_SIDE}\nA1O70`);
    expect(reading.matches[0]).toMatchObject({ vehicleId: 'a1070', label: { identity: 'confirmed' } });
    expect(idsOf(reading)).not.toContain('a1078');
  });

  test('beside the right name, a lead of one frame settles between two numbers', () => {
    const frames = ['A1146', 'A1145', 'A1145'].map((number) =>
      officialPlate('MINIMOTORS MINI SPECIAL', number),
    );
    expect(scan(...frames)).toMatchObject({ confident: true, facts: { plateNumber: 'A1145' } });
  });

  test("a disagreement keeps an earlier frame's warning", () => {
    const { notices } = scan(officialPlate('SXT', 'B1041', 45), officialPlate('SXT', 'B1041', ''));
    expect(notices.map(({ code }) => code)).toEqual(['tooFast', 'numberDisagrees']);
  });

  test('a number that more frames read does not', () => {
    expect(scan(...['A1078', 'A1078', 'A1070'].map((number) => `${NAME_SIDE}\n${number}`)).confident).toBe(
      false,
    );
  });

  test('a brand in one frame and a model in another make one name', () => {
    expect(scan(officialPlate('ZWHEEL', ''), officialPlate('ZRINO-03', '')).matches[0].score).toBe(90);
  });

  test('a listed name counts beside a register label', () => {
    expect(scan('NIU KQi Air\nA1070', REGISTER_LABEL).confident).toBe(false);
  });

  test.each(['NIU', 'ZWHEEL ZRINO'])('a glimpse of %j does not replace the label', (text) => {
    expect(scan(NAME_SIDE, text)).toEqual(scan(NAME_SIDE));
  });

  test('a lost U does not turn a single-unit certificate into a listed one', () => {
    expect(scan(`${NAME_SIDE}\nAU1070`, `${NAME_SIDE}\nA1070`).confident).toBe(false);
  });

  test('a blur or an empty frame loses nothing', () => {
    expect(scan(NAME_SIDE, 'e a\n> pS', '')).toEqual(scan(NAME_SIDE));
  });

  test('evidence is never changed, and stops growing', () => {
    const before = evidenceOf([REGISTER_LABEL]);
    addFrame(index, before, matchFrame(index, REGISTER_LABEL));
    expect(before.reading).toEqual(scan(REGISTER_LABEL));
    expect(addFrame(index, before, matchFrame(index, 'M 9147\nCJM')).reading.confident).toBe(false);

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
    ['a plate of the same model', 'KuKirin G2 Pro', 'SXT G2 Pro\nA1156'],
    ['a worn plate of the same model', 'NIU KQi2 Pro', worn('TRAMUN KQi2 Pro\nB1041')],
    ['a weaker name', 'NIU KQi Air', 'Cecotec V70'],
    ['a name after a Z code', 'NIU KQi Air\nZ0000', 'Cecotec Y45'],
    ['another brand', 'NIU KQi Air\nA1070', NAME_SIDE],
    ['another register label with that number', 'M 2205\nBBD\nA1070', REGISTER_LABEL],
  ])('%s starts afresh', (_, previous, next) => {
    expect(scan(previous, next)).toEqual(scan(next));
    expect(scan(next).confident).toBe(false);
  });

  test('a disagreement in view is not overruled by an earlier frame', () => {
    expect(identityOf(scan('SMARTGYRO K2-PRO XL', 'SMARTGYRO K2-PRO\nA1090'))).toBe('mismatch');
    expect(identityOf(scan(NAME_SIDE, 'Marca: VELOTRA\n42066/33797573\nA1070'))).toBe('mismatch');
  });

  test.each(['AC/DC ADAPTER\nMade in China', ''])(
    'the result is dropped once the camera stays on %j',
    (other) => {
      expect(evidenceOf([NAME_SIDE, other]).strayFrames).toBe(1);
      expect(scan(NAME_SIDE, other, other, other)).toEqual(scan(other));
    },
  );

  test.each([
    ['NIU KQi Air', true],
    ['NIU KQi Air X', true],
    ['NIU', false],
    ['NIU KQi2 Pro', false],
  ])('%j may be the label "NIU KQi Air": %s', (text, isSame) => {
    expect(isSameLabel(evidenceOf(['NIU KQi Air']), matchFrame(index, text))).toBe(isSame);
  });
});

test('a frame past the limit is refused', () => {
  const atLimit = 'Cecotec Y45 A1055'.padEnd(MAX_SCAN_TEXT_LENGTH);
  expect(scan(atLimit).confident).toBe(true);
  expect(matchFrame(index, `${atLimit} `).label.numbers).toEqual([]);
  expect(scan(`${atLimit} `)).toMatchObject({ matches: [], notices: [{ code: 'tooLong' }] });
});
