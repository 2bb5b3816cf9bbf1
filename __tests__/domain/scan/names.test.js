import { buildScanIndex } from '../../../domain/scan/index.js';
import { brands, evidenceOf, highlighted, idsOf, scan, type, vehicles } from './scanning.js';

describe('a name alone', () => {
  test.each([
    ['as listed', 'SMARTGYRO K2-PRO', 'a1061'],
    ['with a longer sister', 'SMARTGYRO K2-PRO XL', 'a1090'],
    ['without spaces', 'Marcaymodelo:ZWHEELZCOUGAR-01', 'a1039'],
    ['with added spaces', 'ZWH EEL ZCOU GAR 01', 'a1039'],
    ['with look-alikes', 'XlA0Ml\nDDH8C35LQ', 'b1157'],
    ['with worn letters', 'HIKERB0V\nCURTS DUAL PRC', 'c1016'],
    ['under garbled captions', 'Mcdeio:XL3\nNARCA:YOUIN', 'a1082'],
    ['by its version', 'NIU KQi 200F', 'b1111'],
    ['by its factory code', 'Ninebot 051501E', 'b1007'],
    ['by a shop reference', 'Cecotec 07304', 'a1002'],
    ['by an alias', 'Ninebot MAX G2 E', 'b1007'],
    ["by the badge of an importer's model", 'Kaabo Wolf Warrior X', 'b1150'],
    ['where the list spells 1 as l', 'Kamikaze K1', 'a1202'],
    ['in an advert', '350 €\nXiaomi Electric Scooter 5 Max\nComo nuevo', 'b1080'],
    ['under the brand that it is listed with', 'EVERCROSS EV85F', 'b1115'],
    ['run into other letters at both ends', 'KUKIRING2PROxx', 'a1156'],
    ['run into its brand', 'G2KuKirin', 'c1011'],
    ['run into a word before it', 'NIU xxKQi2 Pro', 'b1041'],
    ['where the model holds a caption', 'Cecotec Z POWER', 'a1050'],
    ["with the model's first letter misread", 'KuKirin04 Max', 'kukirin-g4-max'],
    ['by a digit after a caption and its brand', '> e\nMarca Xiaomi 6', 'b1133'],
    ['under its importer and its badge', 'MINIMOTORS\nDualtron Victor Luxury Plus', 'a1197'],
    ['with a plus sign', 'Pure Electric Air 3 Pro+', 'a1075'],
    ['before a caption that starts with Max', 'KuKirin G2 Max load 120 kg', 'c1011'],
    ['of an uncertified model', 'Xiaomi Electric Scooter 4 Pro', 'xiaomi-electric-scooter-4-pro'],
  ])('is found %s, and is never confident', (_, text, vehicleId) => {
    const { confident, matches } = scan(text, text);
    expect(confident).toBe(false);
    expect(matches[0]).toMatchObject({ vehicleId, reason: 'brandAndModel', label: { identity: 'nameOnly' } });
  });

  test('scores by how much of it was read', () => {
    const [whole, part, model, brand] = [
      'Cecotec Bongo V70 Connected',
      'Cecotec V70',
      'Bongo V70 Connected',
      'Cecotec',
    ].map((text) => scan(text).matches[0]);
    expect(whole.score).toBe(90);
    expect(part).toMatchObject({ vehicleId: whole.vehicleId, reason: 'brandAndModel' });
    expect(part.score).toBeLessThan(75);
    expect(model).toMatchObject({ vehicleId: whole.vehicleId, reason: 'modelOnly', score: 59 });
    expect(brand).toMatchObject({ reason: 'brandOnly', score: 40 });
  });

  test("lists ten at most, whatever the catalog's order", () => {
    const reversed = buildScanIndex([...vehicles].reverse(), brands);
    expect(idsOf(scan('ZWHEEL'))).toHaveLength(10);
    expect(idsOf(evidenceOf(['ZWHEEL'], reversed).reading)).toEqual(idsOf(scan('ZWHEEL')));
  });

  test.each([
    'Max',
    'Pro',
    'Electric scooter',
    'Patinete eléctrico Pro Max\nMax load 100 kg',
    'Vmax 25 km/h',
    'Patinete\nResolution: 800',
    'Patinete VO1',
    'Patinete Boltonia',
    'Cable Lime de un metro K4410X',
    'Cable Lime de un metro K44IO',
    'Patinete\nModelo: Suspension',
    'CASCO URBAN PRO\nTalla M 54-58 cm',
    'ICE TEA LIME\nZero sugar 330 ml',
    'Leche fresh entera, conservar en frío',
  ])('%j matches nothing', (text) => expect(scan(text).matches).toEqual([]));
});

test('a retail name beside the listed factory code is no disagreement', () => {
  const sheet =
    'Marca XIAOMI\nModelo DDHBC35LQ\nNombre comercial Electric Scooter 4 Lite (2nd Gen) ES\nB1157';
  expect(scan(sheet).confident).toBe(true);
});

test.each([true, false])('an alias backs a number only when it is confirmed (%s)', (confirmed) => {
  const aliases = [{ name: 'Tramontana', confirmed }];
  const own = buildScanIndex(
    [{ id: 'v', brand: 'Velotra', model: '9001', version: null, aliases, certificateNo: 'D2001' }],
    [],
  );
  const { reading } = evidenceOf(['Tramontana\nD2001 25 km/h'], own);
  expect(reading).toMatchObject({ confident: confirmed, matches: [{ vehicleId: 'v', score: 100 }] });
});

test.each([
  ['SMARTGYRD\nPatinete', 'brandOnly'],
  ['Vendo un NIU que va a 25 km/h', 'brandOnly'],
  ['Cecotec\n4480730499331', 'brandOnly'],
  ['vendoCECOTEC', 'brandOnly'],
  ['Patinete Xiaomi con 5 meses', 'brandOnly'],
  ['> e\nXiaomi\n5', 'brandOnly'],
  ['KuKirin con GZ', 'brandOnly'],
  ['Xiaomi\n5', 'brandAndModel'],
])('%j is matched by %s', (text, reason) => expect(scan(text).matches[0].reason).toBe(reason));

test('a brand is not taken for a model that is spelt like it', () => {
  const own = buildScanIndex(
    ['85 EVO', 'UrbanRide 85'].map((model) => ({ id: model, brand: 'Urban Glide', model, aliases: [] })),
    [],
  );
  expect(idsOf(evidenceOf(['Urban Glide UrbanRide'], own).reading)[0]).toBe('UrbanRide 85');
  expect(idsOf(evidenceOf(['UrbanGlide 85 EVO'], own).reading)[0]).toBe('85 EVO');
});

test('part of a common name backs no number', () => {
  expect(scan('Modelo: Dual\nA1122').confident).toBe(false);
  expect(scan('Modelo: Fresh\nA1117').confident).toBe(false);
});

test("a badge picks among its importer's vehicles", () => {
  expect(idsOf(scan('PLATUMPatinete\nModelo: JEEP'))[0]).toBe('b1028');
});

test('an empty catalog matches nothing', () => {
  expect(evidenceOf(['Cecotec Y45\nA1055'], buildScanIndex([], [])).reading.matches).toEqual([]);
});

describe('highlights', () => {
  test.each(['NFC', 'NFD'])('cover what was matched, with %s accents and line breaks', (form) => {
    const text = '🛴 Año: 2025\r\n\r\nMarca: Cecóteć\r\nVersión única, módelo: Y-45\r\nNº: a 1055'.normalize(
      form,
    );
    const expected = ['Cecóteć', 'Y-45', 'a 1055'];
    expect(highlighted(scan(text))).toEqual(expected);
    expect(highlighted(type(text))).toEqual(expected);
  });

  test('leave out the caption and year that a number runs into', () => {
    expect(highlighted(scan('CERTIFICADOA1O55202525km/h'))).toEqual(['A1O55']);
  });
});
