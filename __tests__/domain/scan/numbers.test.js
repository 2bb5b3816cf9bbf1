import { idsOf, scan, type } from './scanning.js';

describe('a number backed by its name', () => {
  test.each([
    'A1055',
    'a 1055',
    'A-1055',
    'A 10 55',
    'N°CERTIFICADO:A1055ANO:2023',
    'NdecertiticadoA1055',
    'Certificado del modelo: A1055',
    'A1055202525km/h',
    'A10552025',
    '25km/hA1055',
    '2025A1055',
    'SERIE:\nA1055',
    'A1055 V. máx 25 km/h',
    'S/N 4171494477092 A1055',
  ])('%j scores 100 on the first frame', (line) => {
    const reading = scan(`Cecotec Y45\n${line}`);
    expect(reading).toMatchObject({ confident: true, notices: [] });
    expect(reading.matches[0]).toMatchObject({
      vehicleId: 'a1055',
      score: 100,
      reason: 'numberExact',
      label: { identity: 'confirmed' },
    });
  });

  test.each(['CecotecY45A1055', 'A1055CecotecY45', 'Cecotec\nA1055', 'Modelo: Y45\nA1055'])(
    '%j is confident',
    (text) => expect(scan(text).confident).toBe(true),
  );

  test.each(['A1O55', 'AI055', 'Al0S5', '41055', 'AT055'])('%j is repaired, below 100', (misread) => {
    const { confident, matches } = scan(`Cecotec Y45\n${misread} 2025`);
    expect(confident).toBe(true);
    expect(matches[0]).toMatchObject({ vehicleId: 'a1055', reason: 'numberRepaired', score: 99 });
  });

  test.each(['NIU B1941', 'MINIMOTORS MINI SPECIAL A1145'])(
    '%j makes no other number of the brand near',
    (text) => {
      expect(scan(text).matches.map(({ reason }) => reason)).not.toContain('numberNear');
    },
  );

  test('what may be a postcode needs the model, a second frame, or a year or speed after it', () => {
    const readings = [
      scan('Cecotec\n41055 Sevilla'),
      scan('Cecotec Y45\n41055'),
      scan('Cecotec\n41055', 'Cecotec\n41055'),
      scan('Cecotec\n41055 25 km/h'),
    ];
    expect(readings.map(({ confident }) => confident)).toEqual([false, true, true, true]);
  });

  test('after its caption, a repaired number needs only the brand', () => {
    expect(scan('Ninebot\nCERTIFICADO: 81052').confident).toBe(true);
  });

  test('a letter of no known laboratory is repaired where the name agrees', () => {
    expect(scan('NIU KQi2 Pro\nCertificado E1041')).toMatchObject({
      confident: true,
      matches: expect.arrayContaining([expect.objectContaining({ reason: 'numberRepaired' })]),
      facts: { plateNumber: 'B1041' },
    });
    expect(scan('Certificado E1041').matches).toEqual([]);
  });

  test('a look-alike that fits two vehicles of one name settles neither', () => {
    const reading = scan('MINIMOTORS MINI SPECIAL\nA114S');
    expect(reading.confident).toBe(false);
    expect(idsOf(reading).slice(0, 2)).toEqual(['a1145', 'a1146']);
  });

  test.each(['B129', '1129', 'B11229', 'B1I89', 'B1729'])(
    '%j is near, and picks among equal names',
    (misread) => {
      const { confident, matches } = scan(`NIU KQi 300P\n${misread}`);
      expect(confident).toBe(false);
      expect(matches[0]).toMatchObject({
        vehicleId: 'b1129',
        reason: 'numberNear',
        score: 94,
        label: { identity: 'numberUnconfirmed' },
      });
    },
  );
});

describe('certificate-shaped text that is no certificate', () => {
  test.each([
    'XKJL6371A1055',
    'A1055123456789',
    '2291-A1055',
    'A1055-77310',
    '41055/21232489',
    'Nº de serie: A1055',
    'CIF A10552025',
    'NIF: A-10551234',
    'Modei A1055',
    'M 1055 BCD',
  ])('%j is not read as one, even beside its name', (line) => {
    expect(scan(line, line).matches).toEqual([]);
    expect(scan(`Cecotec Y45\n${line}`).matches[0]).toMatchObject({
      reason: 'brandAndModel',
      label: { identity: 'nameOnly' },
    });
  });

  test.each([
    '230 V 4,5 A 1050 W',
    '230V45A1050W',
    'Altura 1076',
    '41010 Sevilla',
    'sube a 1100 metros',
    'B10552025',
    'Tipo K4410',
    'AB1999',
    'Certificado K44IO',
    'AB1041',
    'Modelo:\nA1055',
  ])('%j matches nothing', (text) => expect(scan(text, text)).toMatchObject({ matches: [], notices: [] }));

  test('a model called Y1000 is a model', () => {
    const { matches, notices } = scan('ENGWE\nY1000');
    expect(notices).toEqual([]);
    expect(matches[0]).toMatchObject({ vehicleId: 'b1151', reason: 'brandAndModel' });
  });
});

describe('notices', () => {
  test.each([
    ['Nº de certificado: B1237', 'unlistedNumber', 'B1237'],
    ['Certificado D1002', 'unlistedNumber', 'D1002'],
    ['AU1234', 'singleUnitCertificate', 'AU1234'],
    ['BU1O782024 25km/h', 'singleUnitCertificate', 'BU1078'],
    ['M 1055 BCD', 'registerLabelOnly', 'M 1055 BCD'],
    ['BCD\nM1055', 'registerLabelOnly', 'M 1055 BCD'],
    ['M\n1055\nBCD', 'registerLabelOnly', 'M 1055 BCD'],
    ['M1038\nLGB\nZO000', 'uncertifiedLabel', 'Z0000'],
    ['z000', 'uncertifiedLabel', 'Z000'],
    ['1055\nBCD\nM', 'registerLabelOnly', 'M 1055 BCD'],
    ['DGT\n1055\nBCD', 'registerLabelOnly', 'M 1055 BCD'],
    ['D1002', 'unlistedNumber', 'D1002'],
  ])('%j gives %s', (text, code, value) => {
    const expected = { confident: false, matches: [], notices: [{ code, value }] };
    expect(scan(text, text)).toMatchObject(expected);
    expect(type(text)).toMatchObject(expected);
  });

  test("a single unit's certificate is not taken for its model's", () => {
    const { matches, notices } = scan('Cecotec Y45\nAU1055');
    expect(notices).toEqual([{ code: 'singleUnitCertificate', value: 'AU1055' }]);
    expect(matches[0]).toMatchObject({ reason: 'brandAndModel', label: { identity: 'nameOnly' } });
  });
});
