import * as fc from 'fast-check';

import { readCases } from '../../../dev/bench/scanCases.js';
import { buildScanIndex } from '../../../domain/scan/index.js';
import { evidenceOf, fixture, idsOf, officialPlate, scan, type, vehicles } from './scanning.js';

const RUNS = { seed: 20270122, numRuns: 500 };
const SCORE_RANGES = {
  numberExact: [100, 100],
  numberRepaired: [91, 99],
  numberNear: [91, 99],
  brandAndModel: [60, 90],
  modelOnly: [40, 59],
  brandOnly: [40, 59],
};

const oneOf = (values) => fc.nat(values.length - 1).map((at) => values[at]);
const readFrames = readCases(fixture('cases.jsonl')).flatMap((label) => label.frames);
const anyString = fc.string({ unit: 'binary', maxLength: 8 });
const piece = fc.oneof(
  anyString,
  fc.string({ maxLength: 8 }),
  oneOf(
    vehicles.flatMap(({ brand, model, certificateNo }) => [
      brand,
      `${brand} ${model}`,
      certificateNo ?? model,
    ]),
  ),
  oneOf(readFrames.flatMap((frame) => frame.split('\n'))),
  oneOf(['\n', '\r\n', ' ', '\u0301', 'İ', 'ß', '€', '+', '🛴', 'M 1055 BCD', 'Z000', 'AU1055']),
);
const anyText = fc.oneof(
  oneOf(readFrames),
  fc
    .tuple(fc.array(piece, { maxLength: 10 }), oneOf(['', ' ', '\n']))
    .map(([pieces, gap]) => pieces.join(gap)),
);

function expectValid(reading) {
  const { text, confident, matches, searchText } = reading;
  expect(matches.length).toBeLessThanOrEqual(10);
  expect(new Set(idsOf(reading)).size).toBe(matches.length);
  expect(searchText).not.toMatch(/\n/);
  matches.forEach(({ score, reason, label, highlights }, rank) => {
    const [least, most] = SCORE_RANGES[reason];
    expect(score).toBeGreaterThanOrEqual(least);
    expect(score).toBeLessThanOrEqual(Math.min(most, matches[rank - 1]?.score ?? most));
    expect(label.identity === 'confirmed').toBe(confident && rank === 0);
    highlights.forEach(({ start, end }, at) => {
      expect(start).toBeGreaterThanOrEqual(highlights[at - 1]?.end ?? 0);
      expect(end).toBeLessThanOrEqual(text.length);
      expect(text.slice(start, end)).toMatch(/^\S(?:[^\n]*\S)?$/);
    });
  });
}

const holds = (...args) => fc.assert(fc.property(...args), RUNS);

test('any frames give in-range scores, ten matches at most and valid highlights', () => {
  holds(fc.array(anyText, { maxLength: 4 }), (frames) => expectValid(scan(...frames)));
});

test('any typed text does too, and comes back unchanged', () => {
  holds(anyText, fc.option(anyText), (text, frame) => {
    const reading = type(text, frame === null ? null : scan(frame));
    expect(reading.text).toBe(text.normalize());
    expectValid(reading);
  });
});

test('any names in a catalog can be indexed and scanned', () => {
  holds(piece, piece, piece, (brand, model, version) => {
    const own = buildScanIndex([{ id: 'v', brand, model, version, aliases: [], certificateNo: 'D2001' }], []);
    expectValid(evidenceOf([`${brand} ${model} ${version}\nD2001`], own).reading);
  });
});

test('a plate is identified in whatever order its boxes are read', () => {
  const shuffledPlate = oneOf(vehicles.filter(({ certificateNo }) => certificateNo)).chain((vehicle) => {
    const lines = officialPlate(`${vehicle.brand}\n${vehicle.model}`, `\n${vehicle.certificateNo}\n`).split(
      '\n',
    );
    return fc.tuple(fc.constant(vehicle.id), fc.shuffledSubarray(lines, { minLength: lines.length }));
  });
  holds(shuffledPlate, ([vehicleId, lines]) => {
    expect(scan(lines.join('\n')).matches[0]).toMatchObject({ vehicleId, label: { identity: 'confirmed' } });
  });
});

test('typing words after scanned text never makes it confident', () => {
  holds(oneOf(readFrames), fc.stringMatching(/^[a-z ]{0,12}$/), (frame, words) => {
    const scanned = scan(frame);
    fc.pre(!scanned.confident);
    expect(type(`${scanned.text}\n${words}`, scanned).confident).toBe(false);
  });
});
