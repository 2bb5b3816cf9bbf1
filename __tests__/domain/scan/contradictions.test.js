import { labelFor } from '../../../domain/scan/index.js';
import { identityOf, officialPlate, scan, type, worn } from './scanning.js';

const thrice = (text) => scan(text, text, text);

test('a number that disagrees with the name keeps its 100, with the named vehicle beside it', () => {
  const reading = scan('ZWHEEL ZRINO-03\nB1129');
  expect(reading).toMatchObject({ confident: false, notices: [{ code: 'numberDisagrees', value: 'B1129' }] });
  const label = { identity: 'mismatch', plateNumber: 'B1129', name: 'ZWHEEL ZRINO-03' };
  expect(reading.matches.slice(0, 2)).toMatchObject([
    { vehicleId: 'b1129', score: 100, label },
    { vehicleId: 'a1070', score: 90, label },
  ]);
});

test.each([
  ['a short brand that we do not list', officialPlate('SXT 300', 'B1041')],
  ['a brand of two letters', officialPlate('HX', 'B1041')],
  ['a short brand that looks like the model', officialPlate('SXT XT5 Pro', 'C1009')],
  ['a brand that looks like a caption', officialPlate('Yume 300', 'B1041')],
  ['another brand before the right model', officialPlate('HX Bongo D30 XL Connected', 'A1100')],
  ['another brand, lines away from the right model', `HX\n${officialPlate('KQi2 Pro', 'B1041')}`],
  ['a listed brand beside the right name', `NAVEE\n${officialPlate('NIU KQi2 Pro', 'B1041')}`],
  ['a captioned brand', 'Marca: Zumbido\nModelo: Urban\nA1092'],
  ['a captioned brand, with the right one in the model', 'Marca: TAB\nModelo: TIER 6\nA1007'],
  ['a captioned model', 'Marca: DUALTRON\nModelo: Spike\nB1057'],
  ['a captioned figure', 'Modelo: 300\nB1041\nMarca: NIU'],
  ['a figure in a box of its own', `300\n${officialPlate('NIU', 'B1041')}`],
  ['an unknown brand for a factory code', officialPlate('SXT 300', 'B1078')],
  ['a longer factory code', 'Ninebot 051201EE\nB1002'],
  ['a second, fuller model', 'KuKirin G2\nKuKirin G4 Max\nC1011'],
  ['a brand after an empty owner field', 'Titular:\nMarca: SXT\nB1041'],
  ['a name shaped like a register number', officialPlate('SXT\n1000', 'B1041')],
  ['a listed brand one letter from the model', 'TIER\nB1142'],
  ['a code before the model', 'SABWAY X8 Pro\nA1123'],
  ['a misread listed brand on a worn plate', worn('XIAOMT\nB1041')],
  ['a brand that starts like a caption', officialPlate('BUSEROK', 'B1041')],
  ['a brand that shares letters with a caption', officialPlate('Persolax', 'B1041')],
  ['a name in lower case beside the number', 'tramun Certificado B1041'],
  ["a document's uncaptioned name", 'Ficha técnica\nTRAMUN\nB1041'],
  ['a brand that is part of the model', officialPlate('CURT\nCURTIS DUAL', 'C1015')],
  ['a longer code', 'NAVEE GT33\nC1001'],
  ['a name like a register number beside a speed', 'SXT M 1000\nB1041 25 km/h'],
  ['a name like a register number beside a caption', 'SXT M 1000\nCertificado B1041'],
  ['a figure for a model', 'NIU 300\nB1041'],
  ['a model, lines away from the right brand', 'T77\nB1041 25 km/h\n4171494477092 12\nNIU'],
  ['a model that the brand name holds', officialPlate('NUWA AVATAR EXCELLENCE\nT77', 'A1168')],
  ["a model after a brand's long caption", 'Marca comercial Youin\nDenominación comercial XL2\nA1082'],
  ['a model that has wrapped', 'Marca y modelo: Youin\nXL2\nA1082'],
  ['a brand one row off its caption', 'Ficha técnica\nMarca\nBastidor TRAMUN\nModelo KQi2 Pro\nB1041'],
  ['a brand with scattered letters of a caption', officialPlate('Tecoric', 'B1041')],
  ['a code as long as a serial number', officialPlate('SMARTGYRO SG31999-77', 'A1061')],
  ['a short brand that is part of a caption', officialPlate('ONA', 'B1041')],
  ['a code after a caption for the version', 'NIU Versión X8\nB1041'],
  ['a two-letter model one letter away', 'D-FLY DX\nB1116'],
  ['a model of one letter', 'NIU X\nB1041'],
  ['a model of two words, far from the right brand', 'Super Tornado\nB1041 25 km/h 12\nNIU'],
  ["a word of a sister's name", 'KuKirin Max\nC1011'],
  ['three consonants over four digits', 'SXT\n1000\nB1041'],
  ["a name below a part's heading", 'Batería\nCertificado B1041 SXT 300'],
  ['a model that looks like a certificate number', officialPlate('NIU X1000', 'B1041')],
  ['a brand captioned as the maker too', 'Marca/Fabricante: Tramun\nCertificado B1041'],
  ['a listed sister', officialPlate('Xiaomi Electric Scooter 5 Max', 'B1008')],
  ['a longer sister', 'KuKirin G2 Max\nC1011'],
  ['a shorter sister', 'KuKirin G2\nA1156'],
  ['an unlisted sister', 'KuKirin G2 Master\nC1011'],
  ['an unlisted sister, over two lines', 'KuKirin G2\nMaster\nC1011'],
  ['an unlisted sister with a plus', 'KuKirin G2+\nC1011'],
  ['a code where a market suffix may be', 'NAVEE XT5 Ultra R9\nC1010'],
  ['another version', 'MINIMOTORS MINI SPECIAL 21AH\nA1145'],
  ['a name on the line of the number', 'SXT 300 Certificado B1041'],
])('%s is a mismatch, however often it is read', (_, text) => {
  expect(thrice(text).matches[0]).toMatchObject({ score: 100, label: { identity: 'mismatch' } });
});

test.each([
  ['a model one digit away', 'KuKirin G3 Pro\nA1156'],
  ['a worn model one digit away', worn('KuKirin G3 Pro\nA1156')],
  ['a code one letter away', 'NAVEE LT5 Ultra\nC1010'],
  ['a code on a worn plate', worn('NIU X8\nB1041')],
  ['a model one letter away', 'SMARTGYRO ROCKWAY GL\nA1190'],
  ['another variant word in a long name', 'HIKERBOY CURTIS DUO PRO\nC1016'],
  ['a model without its variant word', 'NIU KQi2\nB1041'],
  ['an unknown word after the model', 'HILEY TIGER EVO Titan\nB1142'],
  ['an unknown word before the model', 'HILEY Super TIGER EVO\nB1142'],
  ['a retail name that we lack, for a factory code', 'SEGWAY ZT3\nB1078'],
  ['an unknown name on a worn plate', worn('VELOTRA\nB1041')],
  ['an unknown name beside another field of a worn plate', worn('VELOTRA Max speed 25 km/h\nB1041')],
  ['an unknown model on a worn plate', worn('NIU TRAMUN\nB1041')],
  ['a variant word on a worn plate', worn('KuKirin G2 Master\nC1011')],
  ['a number among other text', 'Vendo barato casi nuevo poco uso entrega rápida\nB1041'],
  ['a letter of its own name after the model', 'KuKirin G2 G\nC1011'],
  ['a short name like a caption on a worn plate', worn('Velox\nB1041')],
  ['an unknown word that starts the line of the model', 'HILEY\nSuper TIGER EVO\nB1142'],
  ["an unknown word before a document's model", 'Ficha técnica\nMarca HILEY\nModelo Super TIGER EVO\nB1142'],
  ['a letter of "Scooter" after the model', 'Xiaomi Electric Scooter 5 T\nB1079'],
  ['a maker and no name', 'Fabricante: Tramun\nCertificado B1041'],
])('%s leaves the name unconfirmed', (_, text) => {
  expect(thrice(text).matches[0]).toMatchObject({ score: 100, label: { identity: 'nameUnconfirmed' } });
});

test.each([
  ['two numbers of one name', 'NIU KQi 300P\nB1053 B1129'],
  ['a second captioned number', 'NIU KQi2 Pro B1041\nCertificado A1055'],
  ['a second captioned number that we lack', 'NIU KQi2 Pro B1041\nCertificado B1999'],
  ['an unlisted number beside a nameless one', 'B1041\nB1999'],
  ['a Z code', 'NIU KQi2 Pro\nB1041\nZ0000'],
  ['a form that prints both results', 'Resultado: POSITIVO / NEGATIVO\nNIU KQi2 Pro\nB1041'],
])('%s leaves the number unconfirmed', (_, text) => {
  expect(thrice(text).matches[0]).toMatchObject({ score: 100, label: { identity: 'numberUnconfirmed' } });
});

test.each([
  ['a missing market suffix', officialPlate('Xiaomi 5 Pro', 'B1081')],
  ['another market suffix', officialPlate('Xiaomi Electric Scooter 5 Pro ES', 'B1081')],
  ['a market suffix before the year', 'NAVEE XT5 Pro EU 2023\nC1009'],
  ['a generation in Spanish', officialPlate('Xiaomi 4 Pro 2ª generación', 'B1030')],
  ['a missing revision', officialPlate('ZWHEEL ZRINO', 'A1070')],
  ["the family's other brand", 'SEGWAY F2 B1002'],
  ['the badge for the listed brand', 'Ducati PRO-I Max B1102'],
  ['a brand that is also a caption', officialPlate('VMAX VX4 ST', 'A1177')],
  ['a misread short brand', 'MIU KQi2 Pro B1041'],
  ['a misread long word', 'SMARTGYRO ROCKWAY PRC EVO\nA1162'],
  ['a model without a plain word', 'Cecotec Bongo V70\nA1127'],
  ['words in another order', 'Ecoxtrem Tank M41\nA1143'],
  ["a sister's reference inside the serial number", 'Cecotec 7104\n4480710599331\nA1014'],
  ['half a market suffix', 'NAVEE XT5MaxU\nC1008'],
  ['a version that repeats the brand', 'Adasmart ADASMARTVAD MARTVE\nB1153'],
  ['a numeral in a name cut short', 'Ducati PRO-I Evo\nB1040'],
  [
    'a numeral that only the version has whole',
    'Marca: URBAN GLIDE\nModelo: 100 PRO1\nVersión: PRO II\nA1136',
  ],
  ["a model's first letter", 'Marca y modelo: RCB D\nC1022'],
  ['a misread caption before the model', 'Ficha técnica\nNAVEE\nVemon UT5 Max\nB1139'],
  ["a document's figures on rows of their own", 'Ficha técnica\nNIU\nB1041\n1187\nLongitud total'],
  ['a heading that starts like "Marca"', 'Marcado de fábrica\nB1041\nNIU KQi2 Pro'],
  ['a given name like "Marca"', 'Marta Vidal\nB1041\nNIU KQi2 Pro'],
  ['the version for a factory code', 'Red Bull Race Teen 10\nA1036'],
  ['a letter on a line of its own', 'E\nNIU\nB1041'],
  ["a certificate's other rows", 'Resultado: POSITIVO\nMarca NIU\nInforme Anual\nB1041'],
  ['a speck inside the field of the model', 'MODELO: 4 Lite Ey\nB1009'],
  ['a speck for a captioned brand', 'Marca v\nST5 Max\nB1122'],
  ['two letters far from the model', 'DF CADO A1132\nTOGO 12'],
  ['a word after the captioned brand', 'Marca Cecotec Innovaciones\nDOBLE Z 85\nA1053'],
  ['an address, where the model is only the badge', '41010 Sevilla\nModelo DUCATI\nB1050'],

  ['a suffix run into the model', 'GT5 MaxEU\nB1141'],
  ['a short brand run into a letter', 'Modelo: RCBD\nC1022'],
  ['a version that is part of the model', 'VX2 PROST\nA1178'],
  ["a version that is part of a sister's model", 'VICTOR LUXURY\nB1066'],
  ['a year run into the name', 'Certificado B1105\nPLATUM JEEP2025'],
  ['a granted certificate', 'Resultado: POSITIVO\nNIU KQi2 Pro\nB1041'],
  ['a worn short word', worn('SMARTGYRO CROSSOVER-LA\nA1058')],
  ['a word on the next line', 'NIU KQi2 Pro\nNegro\nB1041'],
  ['an uncaptioned number that we lack', 'NIU KQi2 Pro\nB1041\nB1999'],
  ['a long word misread twice', 'Cecotec Bongo V70 Cnnectad\nA1127'],
  ['part of a distinctive model', 'Ultrawide G40XXL\nA1137'],
  ['a model cut short', 'Ecoxtrem XANZ\nA1221'],
  ['a badly worn model', worn('Ecoxtrem XANRAB\nA1221')],
  ['a digit before the year', 'EmTransit SO-03 2022\nA1010'],
  ['a digit before a measurement', 'EmTransit SO-03 21Ah\nA1010'],
  ['a speck after the model', 'NIU KQi2 Pro e\nB1041'],
  ['a rivet after the model', 'NIU KQi2 Pro 0\nB1041'],
  ['a letter before the model', 'NIU\nE KQi2 Pro\nB1041'],
  ['dirt after the model', worn('NIU KQi2 Pro AE pale »\nB1041')],
  ['an odd word among specks, far from the brand', worn('TRAMUN o\nB1041 25 km/h 12\nNIU')],
  ['a stray figure', 'Certificado B1041 024\nNIU'],
  ['an unknown caption', 'NIU\nExpediente: B1041'],
  ['part of a caption', 'NIU\nTIFICA B1041'],
  ["a document's other rows", 'Ficha técnica\nMarca NIU\nTipología Personal P Urbana\nB1041'],
  ["a maker that is another's brand", 'Xiaomi 5 Pro\nFabricante: Ninebot\nB1081'],
  ["a battery's brand", 'Marca NIU\nB1041\nBatería\nMarca Yadea'],
  [
    'a retail name beside the factory code',
    'Marca XIAOMI\nModelo DDHBC35LQ\nNombre comercial Electric Scooter 4 Lite (2nd Gen) ES\nB1157',
  ],
])('%s is no contradiction', (_, text) => expect(identityOf(scan(text))).toBe('confirmed'));

test('"Marcado único" is no brand', () => {
  const text = 'Marcado único\nCertificado A1055';
  expect(scan(text).notices).toEqual([]);
  expect([scan(text, text), type(text)].map(identityOf)).toEqual(['confirmed', 'confirmed']);
});

test.each([
  [officialPlate('NIU KQi2 Pro', 'B1041', 45), { code: 'tooFast', value: 45 }, { maxSpeedKmh: 45 }],
  ['Resultado: NEGATIVO\nCertificación B1041\nNIU KQi2 Pro', { code: 'refused' }, { refused: true }],
])('%j warns, and says why', (text, notice, facts) => {
  const reading = thrice(text);
  expect(reading).toMatchObject({ confident: false, notices: [notice] });
  expect(labelFor(reading, 'b1041')).toMatchObject({ identity: 'numberUnconfirmed', ...facts });
});
