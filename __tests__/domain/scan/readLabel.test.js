import { readLabel, wordsOf } from '../../../domain/scan/read/readLabel.js';
import { officialPlate } from './scanning.js';

const DATA_SHEET = `FICHA DE CARACTERÍSTICAS TÉCNICAS VMP
Fabricante Ruedas del Sur SL
Marca Zorzal
Modelo Brisa Serie 2
Masa en orden de marcha del vehículo 16,2 kg
M.M.T.A 120 kg
Masa de la batería 7,5 kg
Velocidad máxima (km/h) 25
Potencia nominal 350 W
Autoequilibrado NO`;

const valueOf = (field) => (text) => readLabel(text)[field]?.value;
const unexplained = (text) => wordsOf(readLabel(text).rest).map(({ value }) => value);

test('the official plate leaves only its brand and model unexplained', () => {
  const text = officialPlate('SXT 300', 'B1041');
  const label = readLabel(text);
  expect(label).toMatchObject({
    kind: 'plate',
    numbers: [{ number: 'B1041', start: text.indexOf('B1041'), exact: true, ambiguous: false }],
    serials: [{ value: '42066/33797573' }],
    maxSpeedKmh: { value: 25 },
    year: { value: 2025 },
    isWorn: false,
  });
  expect(unexplained(text)).toEqual(['sxt', '300']);
});

test('a data sheet gives each field with its place', () => {
  const label = readLabel(DATA_SHEET);
  expect(label).toMatchObject({
    kind: 'dataSheet',
    massKg: { value: 16.2 },
    maxSpeedKmh: { value: 25 },
    powerW: { value: 350 },
    selfBalancing: { value: false },
  });
  const printed = [label.brand, label.model].map(({ start, end }) => DATA_SHEET.slice(start, end).trim());
  expect(printed).toEqual(['Zorzal', 'Brisa Serie 2']);
});

test.each([
  ['Resultado: POSITIVO', 'certificate'],
  ['Certificado de inscripción\nTitular: Ana Ejemplo\nM 1234 BCD', 'certificate'],
  ['M 1234 BCD\nB1041', 'registerLabel'],
  ['B1041 25 km/h', 'plate'],
  ['Certificado B1041', 'plate'],
  ['Zorzal Brisa 25 km/h', 'other'],
  ['B1041', 'other'],
  ['Patinete 1000', 'other'],
  ['M 1234 BCD Certificado B1041', 'registerLabel'],
])('%j is a %s', (text, kind) => expect(readLabel(text).kind).toBe(kind));

test.each([
  'Velccidad maxima:25 kmin Afo:2023',
  'Ndeserie EG26654322487',
  'Marca y mouelo:',
  'Max load 100 kg IPX5 36V',
  'VEHICULO DE MOVILIDAD PERSONAL Vmax',
  'Vmax:',
  'Made in China',
  'Made inChina',
  'Vel. máx.',
  'Certificado B1O99',
  'Batería Samsung',
  'Motor\nMarca Bafang',
])('%j is all captions and figures', (text) => expect(unexplained(text)).toEqual([]));

test.each([
  ['MARCA:ROVORON', ['rovoron']],
  ['Fabricad Rovoron\nSnake Lotus', ['snake', 'lotus']],
  ['Certificad Tramun', ['tramun']],
  ['MARCADORADO', ['dorado']],
  ['Marca DX 300', ['dx', '300']],
  ['Wispeed', ['wispeed']],
  ['GT S N', ['gt', 's']],
])('no caption takes part of the name in %j', (text, words) => expect(unexplained(text)).toEqual(words));

test.each([
  ['45km/h', 45],
  ['Vmax: 45', 45],
  ['45 Km./h', 45],
  ['45 kmin', 45],
  ['Vmax 45 km', 45],
  ['Velocidad 45 km', 45],
  ['202525kmih', 25],
  ['2S km/h', 25],
  ['25,5 km/h', 25.5],
  ['100 km/h', 100],
  ['6 km/h a 45 km/h', 45],
  ['15.5 mph', 24],
  ['28 mph', 44],
  ['Velocidad máxima (km/h)\n45', 45],
  ['45\nVelocidad máxima (km/h)', 45],
  ['Velocidad máxima 25 km/h\n45', 25],
  ['45\nVelocidad máxima 25 km/h', 25],
  ['Vmax:\n45\nkm/h', 45],
  ['Vmax : km/h\n45', 45],
  ['Vmax (km/h) 45', 45],
  ['45  km/h', 45],
  ['Velocidad máxima (km/h) 100', 100],
  ['Velocidad máxima (km/h) 27,5', 27.5],
  ['Velocidad máxima por construcción: 45', 45],
  ['Vmax: km/h\nDOBLE Z 75', undefined],
  ['Velocidad máxima (km/h) 45 e', 45],
  ['Autonomía 45 km', undefined],
  ['Velocidad limitada, hasta 45 km', undefined],
  ['45 km\nVelocidad limitada', undefined],
  ['Velocidad máxima: 25 km/h\n45', 25],
])('the speed of %j is %s', (text, speed) => expect(valueOf('maxSpeedKmh')(text)).toBe(speed));

test.each([
  ['Peso neto: 18.5 kg', 18.5],
  ['Masa en orden de marcha (kg) 19', 19],
  ['Peso 19 kg Carga máxima 60 kg', 19],
  ['Peso máximo 60 kg', undefined],
  ['Max weight 60 kg', undefined],
  ['Peso del usuario 60 kg', undefined],
  ['Peso 120 kg', undefined],
  ['Peso 5 kg', undefined],
  ['Weight 40 lb', undefined],
  ['Peso 50 g', undefined],
  ['Masa de la batería 8 kg', undefined],
  ['Batería\nMasa 8 kg', undefined],
  ['Batería de litio\nMasa 18 kg', 18],
  ['Peso 18 kg\nWeight 22 kg', undefined],
])('the mass of %j is %s', (text, mass) => expect(valueOf('massKg')(text)).toBe(mass));

test.each([
  ['Rated power: 350W', 350],
  ['Potencia nominal 0,350 kW', 350],
  ['Potencia nominal 1.000 W', 1000],
  ['Motor\nPotencia nominal 500 W', 500],
  ['Potencia nominal 350 W\nPotencia máxima 700 W', 350],
  ['Potencia 700 W', undefined],
  ['Peak power 700 W', undefined],
  ['Potencia nominal 2 x 500 W', undefined],
  ['Rated output 168 W', undefined],
  ['Charger\nRated power 168 W', undefined],
  ['Li-ion battery charger\nRated power 168 W', undefined],
  ['Capacidad nominal 7800', undefined],
])('the power of %j is %s', (text, power) => expect(valueOf('powerW')(text)).toBe(power));

test.each([
  ['Autoequilibrado: Sí', true],
  ['Self-balancing: no', false],
  ['Autoequilibrado SI / NO', undefined],
])('the self-balancing of %j is %s', (text, value) => expect(valueOf('selfBalancing')(text)).toBe(value));

test.each([
  ['Resultado de la certificación: NEGATIV0', 'refused'],
  ['NEGATIVO', 'refused'],
  ['Resultado: no favorable', 'refused'],
  ['Resultado: NEGATIVO\nBatería de litio', 'refused'],
  ['Certificado revocado', 'refused'],
  ['CERTIFICACIÓN ANULADA', 'refused'],
  ['Result: FAILED', 'refused'],
  ['Resultado: pendiente', 'unread'],
  ['Daño provocado por el agua', undefined],
  ['Agarre granulado', undefined],
  ['Result: positive', 'granted'],
  ['Resultado POSITIVO / NEGATIVO', 'unclear'],
  ['Batería: polo negativo', undefined],
])('the result of %j is %s', (text, result) => expect(valueOf('result')(text)).toBe(result));

test.each([
  ['Certificado A10552024', 2024],
  ['2O25', 2025],
  ['Fecha: 12/03/2025', undefined],
  ['Fecha: 12.03.2025', undefined],
  ['Comprado en 2025', undefined],
])('the year of %j is %s', (text, year) => expect(valueOf('year')(text)).toBe(year));

test.each([
  ['Skm/h CERTIFICAD0', true],
  ['FIOADECARACTERISTICAS TECNIDAS', true],
  ['> NIU e', true],
  ['Mcdelo KQi2 Certiticado', true],
  ['Nº de serie y marca de la placa', false],
])('%j is worn: %s', (text, isWorn) => expect(readLabel(text).isWorn).toBe(isWorn));
