import atlas from 'es-atlas/es/municipalities.json';
import * as fc from 'fast-check';

import { closeDatabase } from '../../db/connection.js';
import { getMunicipality, matchMunicipality, searchMunicipalities } from '../../db/municipalities.js';
import { storeMunicipalities } from '../support/storedMunicipalities.js';

const LOCAL_RULES = {
  verified: true,
  verifiedAt: '2026-11-01',
  localRules: 'Made up for tests.',
  sourceRef: 'Test by-law',
  translations: { es: { localRules: 'Inventado para pruebas.' } },
};

const codesFor = async (...search) => (await searchMunicipalities(...search)).map((row) => row.ineCode);
const namesFor = async (...search) => (await searchMunicipalities(...search)).map((row) => row.name);

afterAll(closeDatabase);

describe('among a few awkward names', () => {
  beforeAll(() =>
    storeMunicipalities([
      ['28127', 'Las Rozas de Madrid', 'Madrid'],
      ['50275', 'Valmadrid', 'Zaragoza'],
      ['45087', 'Madridejos', 'Toledo'],
      ['28079', 'Madrid', 'Madrid'],
      ['28065', 'Getafe', 'Madrid'],
      ['15030', 'Coruña, A', 'Coruña, A'],
      ['09112', 'Coruña del Conde', 'Burgos'],
      ['08101', "L'Hospitalet de Llobregat", 'Barcelona'],
      ['08019', 'Barcelona', 'Barcelona', LOCAL_RULES],
      ['03065', 'Elx/Elche', 'Alacant/Alicante'],
      ['15075', 'Sada', 'Coruña, A'],
      ['31212', 'Sada', 'Navarra'],
    ]),
  );

  test('ranks the exact name, then a prefix, then a word, then the inside of a word', async () => {
    expect(await namesFor('madrid')).toEqual(['Madrid', 'Madridejos', 'Las Rozas de Madrid', 'Valmadrid']);
  });

  test.each([
    ['15030', ['CORUNA', 'a coruña', 'Coruña, A', ' corun\u0303a ', 'a cor']],
    ['28127', ['las rozas', 'rozas', 'Rozas de Madrid, Las', 'madrid rozas']],
    ['08101', ["l'hospitalet", 'l’hosp', 'lhospitalet', 'llobregat hospitalet']],
    ['03065', ['elx', 'elche', 'Elche/Elx', 'elche alicante', 'Elx (Alacant)']],
  ])('puts %s first for each of %j', async (ineCode, queries) => {
    for (const query of queries) expect(await codesFor(query, { limit: 1 })).toEqual([ineCode]);
  });

  test('a word of the province tells namesakes apart', async () => {
    expect(await codesFor('sada')).toEqual(['15075', '31212']);
    expect(await codesFor('sada nav')).toEqual(['31212']);
    expect(await codesFor('Sada, A Coruña')).toEqual(['15075']);
  });

  test.each(['%', '_', 'ma%d', 'm_drid', "' OR 1=1 --", 'Москва'])('%s is plain text', async (query) => {
    expect(await searchMunicipalities(query)).toEqual([]);
  });

  test('a pasted page finds nothing', async () => {
    expect(await searchMunicipalities('a '.repeat(50_000))).toEqual([]);
  });

  test('an empty query pages towns of no known size alphabetically', async () => {
    expect(await searchMunicipalities(' ', { limit: 2 })).toEqual([
      { ineCode: '15030', name: 'Coruña, A', province: 'Coruña, A', verified: false },
      { ineCode: '08019', name: 'Barcelona', province: 'Barcelona', verified: true },
    ]);
    expect(await namesFor('', { limit: 2, offset: 2 })).toEqual(['Coruña del Conde', 'Elx/Elche']);
  });

  test('gets a whole municipality by its code, or null', async () => {
    expect(await getMunicipality('08019')).toEqual({
      ineCode: '08019',
      name: 'Barcelona',
      province: 'Barcelona',
      population: null,
      councilUrl: null,
      ...LOCAL_RULES,
    });
    expect(await getMunicipality('28079')).toMatchObject({ verified: false, translations: null });
    expect(await getMunicipality('99999')).toBeNull();
    expect(await getMunicipality(null)).toBeNull();
  });

  test.each([
    ['by code before name', ['28079', 'Getafe', 'Madrid'], '28079'],
    ['by one half of a name', ['03999', 'ELCHE', 'Alicante'], '03065'],
    ["by name within the code's province", ['31999', 'Sada', 'Nafarroa'], '31212'],
    ['by name within the named province', ['99999', 'Sada', 'A Coruña'], '15075'],
    ['no namesake in another province', ['24999', 'Sada', 'León'], undefined],
    ['no longer name', ['45999', 'Madrid', 'Toledo'], undefined],
    ['nothing to a nameless new code', ['28999', '', ''], undefined],
  ])('matches %s', async (_how, [ineCode, name, province], matchedCode) => {
    expect((await matchMunicipality({ ineCode, name, province }))?.ineCode).toBe(matchedCode);
  });
});

describe('by the names that people use', () => {
  beforeAll(() =>
    storeMunicipalities([
      ['28078', 'Madarcos', 'Madrid'],
      ['28079', 'Madrid', 'Madrid', { population: 3_000_000 }],
      ['17079', 'Girona', 'Girona', { otherNames: ['Gerona'], councilUrl: 'https://example.org/by-law' }],
      ['15030', 'A Coruña', 'A Coruña', { population: 200_000 }],
      ['09112', 'Coruña del Conde', 'Burgos'],
      ['15036', 'Ferrol', 'A Coruña'],
      ['07040', 'Palma', 'Illes Balears', { otherNames: ['Palma de Mallorca'], population: 400_000 }],
      ['21054', 'La Palma del Condado', 'Huelva'],
      ['38038', 'Santa Cruz de Tenerife', 'Santa Cruz de Tenerife'],
      ['13034', 'Ciudad Real', 'Ciudad Real'],
      ['46212', 'Real', 'València/Valencia'],
      ['41034', 'Coria del Río', 'Sevilla', { population: 30_000 }],
      ['10067', 'Coria', 'Cáceres'],
      ['30037', 'Torre-Pacheco', 'Murcia'],
      ['25120', 'Lleida', 'Lleida', { population: 140_000 }],
      ['45176', 'Ugena', 'Toledo'],
      ['11037', 'Trebujena', 'Cádiz'],
      ['21041', 'Huelva', 'Huelva', { population: 140_000 }],
      ['07058', 'Selva', 'Illes Balears'],
      ['36052', 'Silleda', 'Pontevedra'],
      ['18140', 'Motril', 'Granada', { population: 60_000 }],
      ['16134', 'Motilla del Palancar', 'Cuenca'],
    ]),
  );

  test.each([
    ['another name', 'gerona', 'Girona'],
    ['a longer name', 'Palma de Mallorca', 'Palma'],
    ['a translated article', 'La Coruña', 'A Coruña'],
    ['an added article', 'El Ferrol', 'Ferrol'],
    ['an article that tells two apart', 'la palma', 'La Palma del Condado'],
    ['an abbreviation', 'Sta. Cruz', 'Santa Cruz de Tenerife'],
    ['the larger town', 'mad', 'Madrid'],
    ['the exact name before a larger town', 'coria', 'Coria'],
    ['a word for the town', 'Madrid capital', 'Madrid'],
    ['that word in a name', 'ciudad real', 'Ciudad Real'],
    ['a wrong letter', 'madriz', 'Madrid'],
    ['a wrong first letter', 'jirona', 'Girona'],
    ['swapped letters', 'mardid', 'Madrid'],
    ['a missing letter in one word', 'santa cruz tenerfe', 'Santa Cruz de Tenerife'],
    ['a slip in a linking word', 'coria dle rio', 'Coria del Río'],
    ['a slip before the inside of a word', 'lleda', 'Lleida'],
    ["a slip in a village's name before the inside of a word", 'ujena', 'Ugena'],
    ['a missing first letter', 'uelva', 'Huelva'],
    ['the country', 'Girona, España', 'Girona'],
    ['a missing space', 'torrepacheco', 'Torre-Pacheco'],
  ])('%s: "%s" finds %s first', async (_kind, query, name) => {
    expect(await namesFor(query, { limit: 1 })).toEqual([name]);
  });

  test("a slip that starts another town's name offers both, page by page", async () => {
    expect(await namesFor('motil')).toEqual(['Motilla del Palancar', 'Motril']);
    expect(await namesFor('motil', { limit: 1, offset: 1 })).toEqual(['Motril']);
  });

  test('what matched as typed is not offered again as a slip', async () => {
    expect(await namesFor('coria', { limit: 2, offset: 2 })).toEqual([]);
  });

  test("an unverified town keeps its council's link", async () => {
    expect(await getMunicipality('17079')).toMatchObject({
      verified: false,
      councilUrl: 'https://example.org/by-law',
    });
  });
});

describe('among all the names of Spain', () => {
  const rows = atlas.objects.municipalities.geometries.map(({ id, properties }) => [
    id,
    properties.name,
    id.slice(0, 2),
  ]);
  beforeAll(() => storeMunicipalities(rows));

  test.each(['', 'san'])('the pages of "%s" neither skip nor repeat a row', async (query) => {
    const whole = await codesFor(query);
    const paged = [];
    for (let offset = 0; offset < whole.length; offset += 500) {
      paged.push(...(await codesFor(query, { limit: 500, offset })));
    }
    expect(whole.length).toBeGreaterThan(500);
    expect(paged).toEqual(whole);
  });

  test('each half of a name finds it among the first three', () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(...rows), async ([ineCode, name]) => {
        for (const half of name.split('/')) {
          expect(await codesFor(half.toUpperCase(), { limit: 3 })).toContain(ineCode);
        }
      }),
      { seed: 1, numRuns: 300 },
    ));

  test('any text gets a page', () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({ size: 'large' }), fc.string({ unit: 'binary' })),
        async (query) => {
          expect((await codesFor(query, { limit: 5 })).length).toBeLessThanOrEqual(5);
        },
      ),
      { seed: 1 },
    ));
});
