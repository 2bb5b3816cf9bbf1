import * as fc from 'fast-check';

import { readCatalog } from '../../../dev/bench/scanCases.js';
import { searchVehicles } from '../../../domain/search/searchVehicles.js';

const vehicles = readCatalog('dev/fixtures/scan/catalog.json');
const search = (query) => searchVehicles(vehicles, query).map((vehicle) => vehicle.id);
const SEEDED = { seed: 1055, numRuns: 400 };

test.each([
  ['a1055', 'a1055'],
  ['a-1055', 'a1055'],
  [' A 1055 ', 'a1055'],
  ['1055', 'a1055'],
  ['y45', 'a1055'],
  ['cecotecy45', 'a1055'],
  ['Y 45 cécotec', 'a1055'],
  ['advance +', 'a1078'],
  ['seat mo', 'seat-mo-ekickscooter-65'],
  ['bongo serie d20', 'a1014'],
  ['series 5 acer', 'a1158'],
  ['smart gyro k1', 'a1209'],
  ['urbanglide 85', 'a1222'],
  ['ducati pro-ii plus', 'b1027'],
  ['kamikaze k1 max', 'a1207'],
])('%j puts %s first', (query, id) => {
  expect(search(query)[0]).toBe(id);
});

test('spacing and word order do not change what is found', () => {
  const expected = search('xiaomi 4 pro').sort();
  expect(expected).toEqual(['b1022', 'b1025', 'b1030', 'xiaomi-electric-scooter-4-pro']);
  for (const query of ['4pro xiaomi', 'PRO 4 XIAOMI', 'xiaomi4pro'])
    expect(search(query).sort()).toEqual(expected);
});

test.each(['%', '_', 'a_055', 'xia%mi', '.*', '🛴'])('%j is plain text, which no vehicle holds', (query) => {
  expect(search(query)).toEqual([]);
});

test('no query lists every vehicle', () => {
  expect(search('  ')).toHaveLength(vehicles.length);
});

test('any vehicle is found by the words of its name, in any order', () => {
  const namedVehicle = fc.constantFrom(...vehicles).chain(({ id, brand, model }) => {
    const words = `${brand} ${model}`.split(' ');
    return fc.tuple(fc.constant(id), fc.shuffledSubarray(words, { minLength: words.length }));
  });
  fc.assert(
    fc.property(namedVehicle, ([id, words]) => search(words.join(' ').toUpperCase()).includes(id)),
    SEEDED,
  );
});

test('any text lists each vehicle at most once', () => {
  const listsOnce = (query) => new Set(search(query)).size === search(query).length;
  fc.assert(fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), listsOnce), SEEDED);
});
