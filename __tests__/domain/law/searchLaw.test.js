import * as fc from 'fast-check';

import { percentRightFirst } from '../../../dev/bench/lawQueries.js';
import { lawEntries } from '../../../domain/law/entries.js';
import { stemOf } from '../../../domain/law/words.js';
import { lacksSubject, searchLaw } from '../../../domain/law/searchLaw.js';
import { translatedText } from '../../../domain/translations.js';
import { madeUpBundle, madeUpRule } from '../../support/madeUpContent.js';
import { realLaw } from './realLaw.js';

const found = (text, language = 'es', content = realLaw) =>
  searchLaw(content, text, language).map(({ id }) => id);

const FIRST_RESULTS = {
  'a word from any of the three segments': {
    frenos: 'brakes',
    casco: 'helmet',
    semáforo: 'ignoring-priority',
    Renfe: 'transport-renfe',
  },
  'the subject before a passing mention': {
    edad: 'minimum-age',
    potencia: 'power',
    velocidad: 'top-speed',
    seguro: 'insurance',
  },
  'a title before part of a keyword': { moratoria: 'no-certificate-allowance' },
  'everyday words': {
    teléfono: 'phone',
    'dos personas': 'passengers',
    matrícula: 'registration',
    pegatina: 'label',
  },
  'plurals and other forms': {
    pasajeros: 'passengers',
    seguros: 'insurance',
    borracha: 'alcohol',
    homologarlo: 'certificate',
  },
  'a plural with its own meaning': { cascos: 'earphones' },
  'a whole question': {
    '¿Puedo ir con el patinete eléctrico por la acera?': 'pavements',
    'es obligatorio llevar casco': 'helmet',
  },
  'the fine, for what is missing or fined': {
    'sin seguro': 'no-insurance',
    'carecer de seguro': 'no-insurance',
    'no llevar casco': 'no-helmet',
    'multa acera': 'riding-on-pavement',
  },
  slips: { csaco: 'helmet', alcolemia: 'alcohol', sertificado: 'certificate', MOVL: 'phone' },
  'a word being typed': { auric: 'earphones', homologaci: 'certificate' },
  'an article, however it is written': {
    'art. 76.x': 'banned-road',
    '76x': 'banned-road',
    'artículo 76 letra m)': 'careless-riding',
    '77.l': 'not-a-vmp',
    'RGC 155.4': 'arm-signals',
    'anexo XXI 2.8': 'wheel-size',
  },
  'the text that an article is of': { 'RGC 14.1': 'loads', 'LSV art. 14.1': 'alcohol' },
  'a DGT code, however it is written': {
    'cir118.3.5d': 'no-helmet',
    'CIR.018.2.5C': 'wearing-earphones',
    'veh 22b2 5c': 'no-label',
    'SDA 5O': 'no-insurance-heavy',
  },
  'a figure and its unit': { '1000W': 'power', '1.500 w': 'power-cargo', '60v': 'voltage' },
  'a network before transport in general': {
    metro: 'public-transport',
    'metro de Madrid': 'transport-madrid',
  },
};

describe.each(Object.entries(FIRST_RESULTS))('%s', (_kind, firstResults) => {
  test.each(Object.entries(firstResults))('"%s" finds %s first', (text, id) =>
    expect(found(text)[0]).toBe(id),
  );
});

test.each([
  ['can I ride on the sidewalk?', 'en', 'pavements'],
  ['without insurance', 'en', 'no-insurance'],
  ['derestricting', 'en', 'tampering'],
  ['casco', 'en', 'helmet'],
  ['multa sin luces', 'en', 'lights-off'],
  ['helmet', 'es', 'helmet'],
])('"%s" with the app in %s finds %s first', (text, language, id) =>
  expect(found(text, language)[0]).toBe(id),
);

test.each([
  'auricular auriculares',
  'autobus autobuses',
  'homologar homologados homologacion',
  'passenger passengers',
  'battery batteries',
  'register registering registered',
  'insure insured insurance',
])('"%s" are forms of one word', (forms) => expect(new Set(forms.split(' ').map(stemOf)).size).toBe(1));

test("a rule's keyword also finds its fine", () => {
  expect(found('whatsapp')).toEqual(['phone', 'phone-in-hand']);
});

test.each(['avión', 'perro', 'zzzz', '987654'])('"%s", which no entry is about, finds nothing', (text) => {
  expect(found(text)).toEqual([]);
});

test.each(['puedo ir', 'patine', 'sin'])('"%s" has yet to name a subject', (text) => {
  expect(found(text)).toEqual([]);
  expect(lacksSubject(text)).toBe(true);
  expect(lacksSubject(`${text} zzzz`)).toBe(false);
});

test('nine in ten of the sample queries find a right entry first', () => {
  expect(percentRightFirst((text, language) => searchLaw(realLaw, text, language))).toBeGreaterThanOrEqual(
    90,
  );
});

test('every DGT code finds its own fine first', () => {
  const codes = realLaw.infractions.flatMap(({ id, dgtCodes }) => (dgtCodes ?? []).map((code) => [code, id]));
  expect(codes.length).toBeGreaterThan(15);
  expect(codes.map(([code]) => [code, found(code)[0]])).toEqual(codes);
});

test.each(['en', 'es'])('every title and keyword in %s finds its entry among the first', (language) => {
  const lost = lawEntries(realLaw).flatMap(({ id, row }) =>
    [
      translatedText(row, 'title', language),
      ...(translatedText(row, 'keywords', language)?.split(',') ?? []),
    ].filter((text) => !found(text, language).slice(0, 4).includes(id)),
  );
  expect(lost).toEqual([]);
});

test('content with no keywords, gists or translations is searched by title, then by text', () => {
  const rules = [
    madeUpRule({
      id: 'mention',
      title: 'Mudguards',
      body: 'A flag is no mudguard. No flag is. Not one flag.',
    }),
    madeUpRule({ id: 'subject', title: 'Fly two flags', body: 'Always.' }),
  ];
  expect(found('flag', 'es', madeUpBundle({ rules, guides: [] }))).toEqual(['subject', 'mention']);
});

test('any text gives distinct entries, whatever its case', () => {
  const word = fc.oneof(
    fc.string(),
    fc.constantFrom('constructor', '__proto__', 'casco', 'sin', '76.h', '🛴', 'ñ'),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const ids = found(words.join(' '));
      expect(new Set(ids).size).toBe(ids.length);
      expect(found(words.join(' ').toUpperCase())).toEqual(ids);
    }),
    { seed: 2027, numRuns: 300 },
  );
});
