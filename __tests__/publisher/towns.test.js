import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { allMunicipalities, misnamedTownFaults } from '../../publisher/municipalityRows.js';

const faultsOf = (row) => [...misnamedTownFaults({ verified: true, ...row })].map(([, detail]) => detail);

test.each([
  ["a postcode that is another town's code", { ineCode: '17001', name: 'Girona' }, /Agullana.*17079/],
  ['a postcode that is no code', { ineCode: '08940', name: 'Cornellà de Llobregat' }, /no INE code.*08073/],
  ['no name', { ineCode: '17001' }, /Name the town.*Agullana/],
  ['a name that no town has', { ineCode: '17001', name: 'Gerona' }, /17001 is the INE code of Agullana/],
])('rules under %s are refused', (_kind, row, reason) => {
  expect(faultsOf(row)).toEqual([expect.stringMatching(reason)]);
});

test.each([
  ['one half of its name', { ineCode: '03014', name: 'Alicante' }],
  ['a new name beside its former one', { ineCode: '17001', name: 'Nueva', otherNames: ['Agullana'] }],
  ['a new code and name', { ineCode: '48916', name: 'Usansolo' }],
])('a town may be given by %s', (_kind, row) => {
  expect(faultsOf(row)).toEqual([]);
});

test('a renamed town keeps its former name, and its population', () => {
  const [town] = allMunicipalities([{ ineCode: '03014', name: 'Alicante' }]);
  expect(town).toMatchObject({ name: 'Alicante', otherNames: ['Alacant/Alicante'] });
  expect(town.population).toBeGreaterThan(300_000);
});

test("in the real content, each town's other names stand under its own code", () => {
  const rows = allMunicipalities(parse(readFileSync('content/municipalities.yaml', 'utf8')));
  const atlas = new Map(allMunicipalities([]).map(({ ineCode, name }) => [ineCode, name]));
  const renamed = rows.filter(
    ({ ineCode, name, otherNames }) => otherNames?.length > 1 && name !== atlas.get(ineCode),
  );
  expect(renamed.map(({ name }) => name)).toEqual(["Castell d'Aro, Platja d'Aro i s'Agaró"]);
});
