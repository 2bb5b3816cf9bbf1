import { labelFor, matchFrame, NOTICE_CODES } from '../../../domain/scan/index.js';
import { SCORES } from '../../../domain/scan/decide/candidates.js';
import { LABEL_KINDS } from '../../../domain/scan/read/readLabel.js';
import words from '../../../i18n/en/review.json';
import { index, officialPlate, scan, type } from './scanning.js';

test('the facts hold what was read, and nothing else', () => {
  expect(labelFor(scan(officialPlate('NIU KQi2 Pro', 'B1041')), 'b1041')).toStrictEqual({
    identity: 'confirmed',
    kind: 'plate',
    plateNumber: 'B1041',
    name: 'NIU KQi2 Pro',
    maxSpeedKmh: 25,
    year: 2025,
  });
});

test('a confirmed plate is so whether or not its vehicle is asked for', () => {
  expect(labelFor(scan('NIU KQi2 Pro B1041'), null).identity).toBe('confirmed');
});

test.each(['B1999', 'Z0000', 'BU1041'])('the number %s goes with a match by name', (plateNumber) => {
  const reading = type(`NIU KQi2 Pro ${plateNumber}`);
  expect(labelFor(reading, 'b1041')).toMatchObject({ identity: 'nameOnly', plateNumber });
  expect(labelFor(reading, null)).toMatchObject({ identity: 'nameOnly', plateNumber });
});

test.each([
  ['a confirmed plate', 'NIU KQi2 Pro B1041'],
  ['a data sheet', 'Ficha técnica\nMarca NIU\nModelo KQi2 Pro'],
])("%s is no sister's, nor another brand's", (_, text) => {
  const identities = ['b1041', 'b1034', 'a1055'].map(
    (id) => labelFor(scan(text), id).identity === 'mismatch',
  );
  expect(identities).toEqual([false, true, true]);
});

test.each([
  ['Velocidad máxima: 25 km/h\nMarca y modelo: VELOTRA Urbi 300', 'VELOTRA Urbi 300'],
  ['MARCA:TRAMUN\nMODELO:Tour Max\nNº SERIE: 4637787577009', 'TRAMUN Tour Max'],
  [officialPlate('LUMBRE Viento', 'B1222'), 'LUMBRE Viento'],
  ['Como nuevo\nORBITEC OB500', 'ORBITEC OB500'],
  ['SMARTGYRO RYDER\nA1061', 'SMARTGYRO RYDER'],
  [officialPlate('Lumbre Viento', 'B1222'), 'Lumbre Viento'],
  [officialPlate('Lumbre\nViento', 'B1222'), 'Lumbre Viento'],
  ['Nombre del modelo: Lumbre Viento', 'Lumbre Viento'],
  ['VELOTRA', 'VELOTRA'],
  ['KuKirin G2 Max\nA1156', 'KuKirin G2 Max'],
  ['Nombre comercial: Lumbre Viento', 'Lumbre Viento'],
  ['XIAOMI Xiaomi Mi Pro 2', 'Xiaomi Mi Pro 2'],
  ['SXT 300\nB1041', 'SXT 300'],
  ['Certificado: B1222', 'B1222'],
  ['350 €\nXiaomi Electric Scooter 5 Max\nComo nuevo', 'Xiaomi Electric Scooter 5 Max'],
  ['Xiaomi Electric Scooter 4 Pro (2nd Gen)', 'Xiaomi Electric Scooter 4 Pro (2nd Gen)'],
  ['KuKirin G2 Master', 'KuKirin G2 Master'],
  ['NIU KQi2 Pro B1041', 'B1041'],
  ['NURIA QUESADA\nINFLATE TO 50 PSI', 'INFLATE TO 50 PSI'],
  ['Cargador de Nuria Quesada, salida de 42 V', ''],
  ['cargador de 42 V, llamar al 600 123 456', ''],
  ['TITULAR: NURIA QUESADA 70 KG', ''],
])('%j is searched for as %j', (text, searchText) => expect(scan(text).searchText).toBe(searchText));

test.each([
  'Titular:\nNuria Quesada',
  'Titular: Nuria Quesada\nCertificado: B1222',
  'Nuria Quesada\nTitular:\nCertificado: B1222',
  'Titular:\nMarca: Nuria Quesada\nModelo: NIU',
  'Nombre: Nuria Quesada\nCertificado: B1222',
  'Nuria Quesada\nCalle Mayor 3',
  'Nuria Quesada 12345678Z',
  'Tomador: Nuria Quesada\nMarca: SXT',
  'Marca: SXT Fdo.: Nuria Quesada',
  'Conductora: Nuria Quesada X8',
  'Max y Nuria Quesada',
  'María Nuria Quesada',
  'Marco, Nuria Quesada',
  'Nuria Quesada 3B',
  'Nuria 612 345 678',
  'Factura a: Nuria Quesada\nCertificado B1222\nAño 2025',
  officialPlate('SXT 300\nNuria Quesada', 'B1222'),
  officialPlate('NIU\nNuria Quesada', 'B1222'),
  'Nuria Quesada\nCertificado B1222 2025',
  'Nuria Quesada\nCertificado B1222 25 km/h',
  'Nuria Quesada\n2025 25 km/h',
  'Gracias por todo Nuria Quesada vuelva muy pronto\nCertificado B1222 2025 25 km/h',
  'Nuria',
  'Nuria Quesada\n2025',
  'Gracias por su compra, Nuria Quesada, vuelva pronto\nCertificado B1222 2025',
  'Factura\nNuria Quesada\nPatinete Velotra X2 25 km/h\nCertificado: B1222',
  'NIU KQi2 Pro Nuria Quesada',
  'CERTIFICADO DE INSCRIPCIÓN\nNuria Quesada\nB1222',
  'Propietario:\nNuria Quesada Olsson\nPatinete',
])("the person in %j is in nothing but the reading's text", (scanned) => {
  const reading = scan(scanned);
  for (const { text, ...rest } of [reading, type(`${scanned} `, reading)]) {
    expect(text).toContain('Nuria');
    expect(JSON.stringify(rest)).not.toMatch(/nuria|quesada|olsson/i);
  }
});

test("a certificate number on the line of a person's name is read", () => {
  expect(scan('Titular: Ana Ejemplo Certificado: B1041 NIU').confident).toBe(true);
});

test('a label with no number is at odds with no match, and one with no name with no vehicle', () => {
  expect(labelFor(scan('NIU KQi2 Pro'), 'b1034').identity).toBe('nameOnly');
  expect(labelFor(scan('Ficha técnica\nMasa 18 kg'), 'b1034').identity).toBe('nameOnly');
});

test('a reading is the stronger the more it settles', () => {
  const texts = ['Hola', 'M 1234 BCD', 'Cecotec', 'Cecotec Y45', 'A1O55', 'B1999', 'Cecotec Y45 A1055'];
  expect(texts.map((text) => matchFrame(index, text).strength)).toEqual([0, 1, 40, 90, 95, 100, 101]);
});

test('every code has its words', () => {
  const { notices, reasons, kinds } = words.review;
  expect(Object.keys(notices).sort()).toEqual([...NOTICE_CODES].sort());
  expect(Object.keys(reasons)).toEqual(Object.keys(SCORES));
  expect(Object.keys(kinds)).toEqual(LABEL_KINDS);
});
