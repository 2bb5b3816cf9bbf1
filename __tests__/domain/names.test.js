import { readBrands } from '../../dev/bench/scanCases.js';
import { namesOf, nameWords, tellsSistersApart } from '../../domain/names/index.js';

const brands = readBrands();
const named = (brand, model, more, table = brands) =>
  namesOf({ brand, model, version: null, aliases: [], ...more }, table);
const keys = (names) => names.map(({ key }) => key);

test.each([
  '4 Pro (2nd Gen)',
  '4Pro 2ª generación',
  '4 PRO (2.ª gen)',
  '4 pro segunda generacion',
  '4 Pro Gen 2',
  '4 Pro Gen2',
  '4 pro 2 gen',
  '4 Pro II',
])('%j is the second 4 Pro', (text) => expect(nameWords(text)).toEqual(['4', 'pro', '2']));

test.each([
  ['Scooter 4 Gen 2', ['scooter', '4', '2']],
  ['4 Pro 1ª generación', ['4', 'pro']],
  ['PRO-ll Ltd', ['pro', '2', 'limited']],
  ['Advance+', ['advance', 'plus']],
  ['i9MAX', ['i9', 'max']],
  ['Pro-I Evo', ['pro', '1', 'evo']],
])('%j has the words %j', (text, words) => expect(nameWords(text)).toEqual(words));

test('digits and variant words tell sisters apart', () => {
  expect(['kqi3', '5', 'max', 'bongo'].map(tellsSistersApart)).toEqual([true, true, true, false]);
});

test.each([
  ['XIAOMI', 'Xiaomi Electric Scooter 5 Pro DE', 'Xiaomi', '5pro'],
  ['NAVEE', 'V50i Pro II-E', 'Navee', 'v50ipro2'],
  ['BIRD', 'ES-400D', 'Bird', 'es400d'],
  ['Cecotec', 'Bongo Y45 Connected', 'Cecotec', 'y45connected'],
  ['KAMIKAZE', 'Kl LITE', 'Kamikaze', 'k1lite'],
  ['VANKUS', 'DUALTRON ACHILLEUS', 'Dualtron', 'achilleus'],
  ['MINIMOTORS', 'DT TOGO 12', 'Dualtron', 'togo12'],
  ['Velotra', 'Zero One', 'Velotra', 'zeroone'],
])('%s %s is the %s called %s', (brand, model, badge, key) => {
  expect(named(brand, model)).toMatchObject({ badge, models: [{ key }] });
});

test('where the model is only a badge, the version is the name', () => {
  expect(named('PLATUM', 'DUCATI', { version: 'PRO-lI Evo' })).toMatchObject({
    brands: ['Ducati', 'Platum'],
    models: [{ text: 'PRO-II Evo', key: 'pro2evo' }],
    versions: [],
  });
});

test('a version is a fuller name, or something that follows the name', () => {
  expect(keys(named('NIU', 'KQi 100', { version: 'KQi 100P' }).models)).toEqual(['kqi100', 'kqi100p']);
  expect(keys(named('KUICKWHEEL', 'S9', { version: '10,4AH, 16AH' }).versions)).toEqual(['104ah', '16ah']);
});

test('a family shares its brand names', () => {
  const names = named('Ninebot', '051201E', { aliases: [{ name: 'Ninebot F2 E', confirmed: false }] });
  expect(names.brands).toContain('Segway');
  expect(names.family).toBe(named('SEGWAY', 'S100').family);
  expect(names.models).toMatchObject([
    { text: '051201E', isFactoryCode: true },
    { text: 'F2 E', key: 'f2', confirmed: false, isFactoryCode: false },
  ]);
});

test('with no table of brands, a vehicle goes by its listed names', () => {
  expect(named('EVERCROSS, RCB', 'EV85F', {}, [])).toMatchObject({
    badge: 'EVERCROSS',
    brands: ['EVERCROSS', 'RCB'],
  });
});

test('every badge in the content is a brand there', () => {
  const ids = brands.map(({ id }) => id);
  expect(ids).toEqual(expect.arrayContaining(brands.flatMap(({ badges }) => badges)));
});
