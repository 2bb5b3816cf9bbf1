import { findCertificateNumbers, parseCertificateNumber } from '../../domain/certificateNumber.js';

test.each([
  ['B1041', 'B1041', 'model'],
  [' Nº b-1041 ', 'B1041', 'model'],
  ['N.º de certificado: A 1.055', 'A1055', 'model'],
  ['Certificate no. c–1002', 'C1002', 'model'],
  ['N1234', 'N1234', 'model'],
  ['bu 1078', 'BU1078', 'singleUnit'],
  ['NU1078', 'NU1078', 'singleUnit'],
  ['Z000', 'Z000', 'uncertified'],
  ['z 0000', 'Z0000', 'uncertified'],
])('%j is the number %s', (text, number, kind) => {
  expect(parseCertificateNumber(text)).toEqual({ number, kind });
});

test.each(['', '1041', 'B104', 'B10411', 'AB1041', 'ZU1234', 'M 1234 BCD', 'NIU B1041', 'B1041 B1042'])(
  '%j is no number',
  (text) => expect(parseCertificateNumber(text)).toBeNull(),
);

test('finds the numbers that stand as words, with their places', () => {
  expect(findCertificateNumbers('B1028,b-1051 y SN4A1055 NKT2214')).toEqual([
    { number: 'B1028', kind: 'model', start: 0, end: 5 },
    { number: 'B1051', kind: 'model', start: 6, end: 12 },
  ]);
});
