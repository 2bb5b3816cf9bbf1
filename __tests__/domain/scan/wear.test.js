import { identityOf, officialPlate, scan, worn } from './scanning.js';

const wornPlates = (...names) => scan(...names.map((name) => worn(officialPlate(name, 'B1041'))));

describe('on a worn plate', () => {
  test.each([
    ['a short brand before the right model', 'HX KQi2 Pro\nB1041'],
    ['a short name', 'HX 300\nB1041'],
    ['a figure for a model, beside a field', 'NIU 300 Certificado B1041'],
    ['a model, lines away from the right brand', 'Tornado\nB1041 25 km/h 12\nNIU'],
    ['another word for Plus', 'BIRD SMART Neo\nA1103'],
    ['another word for Pro', 'SMARTGYRO ROCKWAY Neo EVO\nA1162'],
    ['a brand with one pair of letters of the right one', 'Marca: TAB\nModelo: Mantis King\nA1098'],
    ['another word for Plus among specks', 'BIRD SMART Neo »\nA1103'],
    ['a name in lower case among specks', 'tramuna »\nB1041'],
    ['a code among specks', 'NIU X8 »\nB1041'],
    ['a short code one digit away', 'YOUIN XL2\nA1082'],
    ['a name among specks', 'VELOTRA » Max speed 25 km/h\nB1041'],
    ['a word among specks, next to the right brand', 'NIU TRAMUN »\nB1041'],
    ['a captioned pair of letters among specks', 'Marca: HX »\nModelo: KQi2 Pro\nB1041'],
  ])('%s is not taken for dirt', (_, text) => {
    expect(scan(worn(text), worn(text))).toMatchObject({ confident: false, matches: { 0: { score: 100 } } });
  });

  test.each([
    ['a word in lower case on a line with no speck', 'tramun\nB1041 25 km/h 12\nNIU'],
    ['a brand that has strayed from its caption', 'MARCA 4NO e\nJOYOR T6D A1227'],
    ['a short code after a speck', 'a V7\nA1107'],
    ['a broken serial number', 'SERIE; (GE2\nCertificado A1082\nXL3'],
    ['a misread caption before a stop and a colon', 'Fisay.: 25 km/h\nA1096\nVANKUS'],
    ['a misread brand before a model in figures', 'BMOY 6.0\nA1112'],
    ['a factory code with three slips', 'RED BULL RACING\nRSATEENS-7SES\nRaeRns\nA1024'],
    ['a factory code in pieces', 'RED BULL RACING\nRTEE16-75ESR\nA1036'],
    ['a long variant word misread twice', 'MINIMOTORS MINI 50FCIAL\nA1149'],
  ])('%s is no other name', (_, text) => expect(identityOf(scan(worn(text)))).toBe('confirmed'));
});

describe('an odd word in one worn frame', () => {
  test.each([
    ['OUNAE » KQi2 Pro', ''],
    ['NIU OUNAE »', ''],
    ['NIU SA', ''],
    ['JET', 'TAS'],
  ])('%j is dirt once another frame reads %j', (first, second) => {
    expect([wornPlates(first).confident, wornPlates(first, second).confident]).toEqual([false, true]);
  });

  test('is dirt too where the other frame has the name and no number', () => {
    const frames = [officialPlate('KQi2 Pro', ''), officialPlate('NJ KQi2 Pro', 'B1041')];
    expect(scan(...frames.map(worn)).confident).toBe(true);
    expect(scan(...[officialPlate('', ''), frames[1]].map(worn)).confident).toBe(false);
  });

  test.each([
    ['SXT', 'SXI'],
    ['NIU Tornado', 'NIU'],
    ['X8', ''],
    ['TRAMUN »', ''],
    ['TRAMUN KQi2 Pro', 'KQi2 Pro'],
    ['Tramuna » KQi2 Pro', 'Sharon » KQi2 Pro'],
  ])('%j is still a name when another frame reads %j', (first, second) => {
    expect(wornPlates(first, second).confident).toBe(false);
  });

  test('is a name if that frame was read cleanly', () => {
    expect(scan(...['TRAMUN', 'NIU'].map((name) => officialPlate(name, 'B1041'))).confident).toBe(false);
    const frames = ['SEGWAY ZT', ''].map((name) => officialPlate(name, 'B1078'));
    expect(scan(...frames).confident).toBe(false);
  });
});

describe('a number that has its brand but has lost its model', () => {
  const NUMBERED = worn('Certificación: AL100\nCecotec Borgo 000 M1');
  const NAMED = 'Certificación\nMarca: Cecotec\nModelo: Bongo D30 XL Connected';

  test('is backed by a frame of a label with the whole name', () => {
    expect([scan(NUMBERED).confident, scan(NUMBERED, NAMED).confident]).toEqual([false, true]);
  });

  test.each([
    ['a bare name', NUMBERED, 'Cecotec Bongo D30 XL Connected'],
    ['a name, when its own model was cleanly read', 'Cecotec Falcon\nA1018', 'Certificado\nCecotec 7109'],
    ['a name, when its brand was not read', worn('TRAMUN\nA1100'), NAMED],
  ])('is not backed by %s', (_, numbered, named) => expect(scan(named, numbered).confident).toBe(false));

  test('is not backed where a listed sister was read in its place', () => {
    expect(scan(worn('KuKirin G2\nA1156'), 'Certificado\nKuKirin G2 Pro').confident).toBe(false);
  });

  test.each(['NAVEE S60-E', 'NAVEE W9'])('is not cleared just after %j', (sister) => {
    const numbered = 'NAVEE\nB1048 25 km/h';
    expect([scan(numbered).confident, scan(sister, numbered).confident]).toEqual([true, false]);
  });

  test.each([
    ['NIU KQi2 Pro', 'NAVEE\nB1048'],
    ['TRAMUN', 'NAVEE\nB1048'],
    ['Certificado NAVEE', 'NAVEE\nB1048'],
    ['NAVEE B1046', 'NAVEE\nB1048'],
    ['NAVEE W9 4171494477092', 'NAVEE\nB1048 81450/90218846'],
    ['NAVEE W9', 'NAVEE NDF\nB1048'],
  ])('after %j, %j starts afresh', (earlier, numbered) => {
    expect(scan(`${earlier} 45 km/h`, numbered)).toEqual(scan(numbered));
  });
});

test.each([
  ['a figure after the model, in the worn frame', worn('DOBLE Z 75 023\nA1052'), 'Cecotec DOBLE Z 75\nA1052'],
  ["a register label's M, which is also a word of the name", 'B1014\nM', 'B1014'],
  ["a register label's letters, in a frame that lost the rest", 'M 1016\nB1075', 'B1075\nLWH'],
  ['its brand, too misread to back it', 'KAMIKASS\nA1207', 'A1207'],
])('%s does not hold back a number read twice', (_, first, second) => {
  expect(scan(first, second).confident).toBe(true);
});

test('a result that cannot be read holds the number back until a frame reads it', () => {
  const [unread, granted] = ['NECATVO', 'POSITIVO'].map(
    (result) => `Resultado: ${result}\nNIU KQi2 Pro\nB1041`,
  );
  expect(scan(unread)).toMatchObject({ confident: false, notices: [] });
  expect(scan(unread, granted).confident).toBe(true);
});
