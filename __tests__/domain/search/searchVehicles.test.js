import * as fc from 'fast-check';

import { isCertified } from '../../../domain/catalog.js';
import { knownName } from '../../../domain/search/knownName.js';
import { catalogIndex } from '../../../domain/search/catalogIndex.js';
import { prepareSearch } from '../../../domain/search/prepareSearch.js';
import { shelfOf } from '../../../domain/search/shelves.js';
import { isSharedName, searchVehicles } from '../../../domain/search/searchVehicles.js';
import { content } from './realCatalog.js';

const SEEDED = { seed: 1055, numRuns: 400 };
const M365 = 'xiaomi-mi-scooter-m365';
const FIRST_4_PRO = 'xiaomi-electric-scooter-4-pro';

const search = (query) => searchVehicles(content, query);
const idsOf = (vehicles) => vehicles.map(({ id }) => id);
const allOf = ({ matches, listed, similar }) => [...matches, ...listed, ...similar];
const titleOf = (vehicle) => knownName(vehicle, content.brands).title.split(' / ')[0];

test.each([
  ['a number', ' a-1055 ', 'a1055'],
  ['a number with its caption', 'Nº B1030', 'b1030'],
  ['a number in a sentence', 'mi placa dice B 1041', 'b1041'],
  ['a model shaped like a number', 'y1000', 'b1151'],
  ['the name on the box', 'Ninebot KickScooter MAX G2 E', 'b1007'],
  ['a sister brand', 'segway f2 plus', 'b1003'],
  ['the badge and not the certificate holder', 'ducati pro-i max', 'b1102'],
  ['a range in place of the brand', 'bongo v70', 'a1127'],
  ['a code without its range', 'ninebot g30', 'ninebot-max-g30'],
  ['a name without its market letter', 'ninebot d38', 'ninebot-kickscooter-d38e'],
  ['a factory code', 'ddhbc05neb', 'xiaomi-mi-electric-scooter-1s'],
  ['a reference with its zero', 'cecotec 07304', 'a1002'],
  ['a retail name given as a version', 'acer series 3 advance', 'a1173'],
  ['a version that ends the name', 'dualtron victor luxury', 'b1066'],
  ['a slip in the brand', 'xiomi m365', M365],
  ['swapped letters', 'xioami 5 plsu', 'b1117'],
  ['a slip in the model', 'smartgyro rider', 'a1105'],
  ['words apart', 'smart gyro rock way gts', 'a1189'],
  ['words run together', 'cecotecy45', 'a1055'],
  ['words in any order', 'PRO 4 XIAOMI', FIRST_4_PRO],
  ['a generation in Spanish', 'Xiaomi 4 Pro, 2ª generación', 'b1030'],
  ['a generation as a digit', 'dualtron thunder 3', 'b1101'],
  ['a plus sign', 'pure advance +', 'a1078'],
  ['a battery that picks the certificate', 'Dualtron Togo Limited 60V 15Ah', 'b1062'],
  ['a "máx." that is no Max', 'Patinete Xiaomi Electric Scooter 5, carga máx. 120 kg, 25 km/h', 'b1079'],
  ['a "max" before a measure', 'KuKirin G2 | Max 55 km', 'c1011'],
  ['a "max" after a measure', 'Xiaomi Electric Scooter 5 700W max, negro', 'b1079'],
  ["a brand's former name", 'Kugoo Kirin G2 Max', 'kukirin-g2-max'],
  ['a name said twice', 'NIU KQi 300P patinete KQi 300P', 'b1053'],
  ["the list's code and its retail name", 'NAVEE NDF N65i-E', 'b1020'],
  ["the list's L for an I", 'PLATUM DUCATI PRO-l Max', 'b1102'],
  ['an abbreviated variant', 'Dualtron Victor Ltd', 'b1059'],
  ['a first generation', 'xiaomi 4 pro 1ª generación', FIRST_4_PRO],
  ['an alias under another brand', 'Teverun Blade GT II+', 'a1087'],
  ['a legal speed beside an unlocked one', 'Joyor Y10 25 km/h (40 km/h deslimitado)', 'a1114'],
  ['a fast model that has no certificate', 'KuKirin G2 Max 1000W 55 km/h', 'kukirin-g2-max'],
  ['a name that goes on after an aside', 'Hikerboy Curtis homologado DGT Dual', 'c1015'],
  ['two motors, said in words', 'Nuxco Emanba con doble motor', 'a1122'],
  [
    'a name late in a title',
    'Cecotec Patinete para Adultos con Ruedas de 8,5" Bongo D20E Connected',
    'a1169',
  ],
  ['a measure that is part of the name', 'smartGyro Ryder 17,5 Ah', 'a1118'],
  ['a brand after the name', 'Patinete eléctrico - T-Pro JOYOR, 500 W, Multicolor', 'a1219'],
  ["part of a brand's name", 'xtreme t4', 'a1125'],
  ['a gift', 'Navee GT3 Pro + casco de regalo', 'c1002'],
  ['a stock number', 'Xiaomi Electric Scooter Elite BHR0000GL', 'b1092'],
  ['an address', 'https://tienda.example/niu-kqi2-pro-10-300w-gris.html', 'b1041'],
])('%s is a match: %j', (_kind, query, id) => {
  expect(search(query).matches[0]?.id).toBe(id);
});

test.each([
  ['the start of a range', 'niu kqi3', 'niu-kqi3-max'],
  ['the start of a certified name', 'dualtron mini', 'a1145'],
  ['a number that starts a longer one', 'ninebot max g3', 'ninebot-max-g30'],
  ['letters that start a longer code', 'e-twow gt', 'a1210'],
  ['a variant that is not listed', 'Hiley Tiger Evo GTR', 'b1142'],
  ['a variant after an aside', 'Rovoron R7 60V Lite', 'b1137'],
  ['one more letter', 'Joyor Y10-S', 'a1114'],
  ['an unknown word after the name', 'smartGyro K1 Titan', 'a1209'],
  ['an unknown word in place of the name', 'SkateFlash Echo, patinete urban', 'a1092'],
  ['a range of which only some versions are certified', 'Bongo Serie Z Red', 'a1023'],
  ['a range that is also a brand', 'smartGyro Xtreme K1', 'a1209'],
  ["another maker's model", 'Ecoxtrem Vortex', 'a1109'],
  ['a name behind a variant word', 'RCB Patinete ultra ligero, muy resistente, R16', 'c1013'],
  ['a later generation', 'inmotion climber ii', 'a1108'],
  ['a certified name at a speed that no certificate covers', 'KuKirin G2 800W 45 km/h', 'c1011'],
  ['that speed in an address', 'kukirin-g2-pro-600w-45km-h-negro', 'a1156'],
  ['a certified name said to have no certificate', 'Kaabo Mantis King GT 60V, no homologado', 'a1098'],
  ['a generation that looks like part of another code', 'Ninebot Max G30 II', 'ninebot-max-g30'],
  ['a longer name cut short by an unknown word', 'Ducati Pro-I Evo AS', 'b1040'],
  ['a range of a certified and of an uncertified model', 'ninebot max', 'ninebot-max-g30'],
  ['a range that is also a brand, alone', 'Xtreme SpeedWay', 'smartgyro-xtreme-speedway'],
  ['an unknown brand', 'Zorzal EV10S Max', 'c1012'],
  ["another brand's number", 'cecotec B1030', 'b1030'],
])('%s is only similar: %j', (_kind, query, id) => {
  const { matches, listed, similar } = search(query);
  expect([...matches, ...listed]).toEqual([]);
  expect(similar[0].id).toBe(id);
});

test.each([
  ['xiaomi 4 pro', [FIRST_4_PRO, 'b1030']],
  ['gt2', ['segway-gt2', 'b1096']],
  ['smartgyro speedway', ['a1059', 'smartgyro-xtreme-speedway']],
])('%j is the name of a certified and of an uncertified model', (query, ids) => {
  expect(idsOf(search(query).matches)).toEqual(ids);
  expect(isSharedName(search(query))).toBe(true);
});

test('a name with its generation, or with two certificates, is not shared', () => {
  expect(idsOf(search('xiaomi 4 pro 2nd gen').matches)).toEqual(['b1030']);
  expect(idsOf(search('xiaomi 4 lite').matches)).toEqual(['b1009', 'b1032']);
  expect(isSharedName(search('xiaomi 4 lite'))).toBe(false);
});

test.each([
  ['patinete xiaomi', M365],
  ['xia', M365],
  ['xiaomi elec', M365],
  ['patinete el', M365],
  ['xiaomi 5 m', 'b1080'],
  ['cecotec bon', 'a1127'],
  ['red b', 'a1024'],
  ['urban', 'a1110'],
  ['b103', 'b1030'],
  ['1055', 'a1055'],
])('%j names no model yet, and lists %s', (query, id) => {
  expect(search(query).matches).toEqual([]);
  expect(idsOf(search(query).listed)).toContain(id);
});

test.each(['%', '.*', '🛴', 'zzzz', 'B1999', 'constructor', 'Zorzal Brisa Pro'])(
  '%j finds nothing',
  (query) => {
    expect(allOf(search(query))).toEqual([]);
  },
);

test('a power is not read as a certificate number', () => {
  expect(idsOf(allOf(search('Bongo Serie A 1000 W')))).not.toContain('a1000');
});

test('no query lists every vehicle', () => {
  expect(search('  ').listed).toHaveLength(content.vehicles.length);
});

test("a bundle with no brands table is searched by the list's own spellings", () => {
  const { matches } = searchVehicles({ ...content, brands: [] }, 'xiaomi 5 max');
  expect(idsOf(matches)).toEqual(['b1080']);
});

test('every vehicle is the answer to its title and to its number', () => {
  const queriesFor = (vehicle) => [titleOf(vehicle), vehicle.certificateNo ?? []].flat();
  const answersTo = ({ matches, listed }) => (listed.length === 1 ? listed : matches);
  const missed = content.vehicles.flatMap((vehicle) =>
    queriesFor(vehicle).filter((query) => !answersTo(search(query)).includes(vehicle)),
  );
  expect(missed).toEqual([]);
});

test("every vehicle, or one of the same title, comes first for the list's own words", () => {
  const missed = content.vehicles.filter((vehicle) => {
    const result = search(`${vehicle.brand} ${vehicle.model} ${vehicle.version ?? ''}`);
    return !result.matches.includes(vehicle) && titleOf(allOf(result)[0]) !== titleOf(vehicle);
  });
  expect(idsOf(missed)).toEqual([]);
});

test('every vehicle is indexed under each term of its names', () => {
  const { vehicles, terms, phrasesAt } = shelfOf(catalogIndex(content).badges);
  const missed = vehicles.flatMap((vehicle, position) =>
    phrasesAt(position)
      .flatMap(({ needed, usual, spare }) => [...needed, ...usual, ...spare])
      .filter((term) => !terms.get(term)?.includes(position))
      .map((term) => `${vehicle.id}: ${term}`),
  );
  expect(missed).toEqual([]);
});

test('a search gives the same during and after its preparation', async () => {
  const copy = { ...content };
  const prepared = prepareSearch(copy, () => Promise.resolve());
  expect(searchVehicles(copy, 'g2 pro')).toEqual(search('g2 pro'));
  await prepared;
  expect(searchVehicles(copy, 'm365')).toEqual(search('m365'));
});

test('a vehicle stays among the results at every letter of its title', () => {
  // Hopp is a brand of its own, on the way to Hoppy.
  const brands = content.brands.map(({ name }) => name);
  const lost = content.vehicles.flatMap((vehicle) => {
    const title = titleOf(vehicle);
    const starts = [...title].map((_letter, typed) => title.slice(0, typed + 1));
    return starts.filter((query) => !brands.includes(query) && !allOf(search(query)).includes(vehicle));
  });
  expect(lost).toEqual([]);
});

test('no certified model is a match for its name with a variant added', () => {
  const certified = fc.constantFrom(...content.vehicles.filter(isCertified));
  const variant = fc.constantFrom('Turbo', 'Master', 'GTR', 'SE', 'XXL', 'Essential');
  fc.assert(
    fc.property(
      certified,
      variant,
      (vehicle, word) => !search(`${titleOf(vehicle)} ${word}`).matches.includes(vehicle),
    ),
    SEEDED,
  );
});

test('any text lists each vehicle at most once', () => {
  const words = fc.constantFrom(...content.vehicles.flatMap((vehicle) => titleOf(vehicle).split(' ')));
  const jumble = fc.array(words, { maxLength: 80, size: 'max' }).map((chosen) => chosen.join(' '));
  const listsOnce = (query) => new Set(allOf(search(query))).size === allOf(search(query)).length;
  fc.assert(fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' }), jumble), listsOnce), SEEDED);
});
