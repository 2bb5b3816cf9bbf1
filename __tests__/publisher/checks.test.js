import * as v from 'valibot';

import { listOf, orNull, text, translationsOf } from '../../domain/bundle/fields.js';
import { validateBundle } from '../../domain/bundle/validate.js';
import { firstReleaseFaults } from '../../publisher/checks/firstRelease.js';
import { compileContent } from '../../publisher/compile.js';
import { packRelease, unpackBundle } from '../../publisher/release.js';
import { translatableFields, withoutDefaults } from '../../publisher/rowSchemas.js';
import { inSpanishToo, openDesk, writtenNews, writtenRule, writtenVehicle } from '../support/editorDesk.js';
import { madeUpBundle, madeUpInfraction, madeUpRule, madeUpVehicle } from '../support/madeUpContent.js';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

const compile = (desk) => compileContent(desk.pathTo('content')).content;
const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const vehicle = (changes) => ({ vehicles: [writtenVehicle(1, changes)] });
const rule = (changes) => ({ rules: [writtenRule(changes)] });
const news = (changes) => ({ news: [writtenNews(changes)] });
const brand = (changes) => ({ brands: [{ id: 'zorzal', name: 'Zorzal', ...changes }] });
const fine = (changes) => ({
  infractions: [inSpanishToo(madeUpInfraction(changes), 'title', 'description', 'fineRangeText', 'legalRef')],
});

function town(changes) {
  const verified = { verified: true, verifiedAt: '2026-09-22', sourceRef: 'Made up', localRules: 'Made up' };
  return {
    municipalities: [
      inSpanishToo({ ineCode: '17079', name: 'Girona', ...verified, ...changes }, 'localRules'),
    ],
  };
}

it.each([
  [
    /vehicles.yaml:\d+, row 1 \(q9001\), verifiedAt: 2262-09-22 is in the future/,
    vehicle({ verifiedAt: '2262-09-22' }),
  ],
  [
    'news.yaml:4, row 1 (hello), publishedAt: 2262-01-01 is in the future',
    news({ publishedAt: '2262-01-01' }),
  ],
  ['(17079), verifiedAt: 2262-01-01 is in the future', town({ verifiedAt: '2262-01-01' })],
  [/municipalities.yaml:1.*Agullana.*Girona is 17079/, town({ ineCode: '17001' })],
  [/Girona is 17079/, town({ ineCode: '17999' })],
  ['verifiedAt: 1026-09-22 is before 1990', vehicle({ verifiedAt: '1026-09-22' })],
  [/Agullana.*Girona is 17079/, { municipalities: [{ ineCode: '17001', name: 'Girona' }] }],
  ['otherNames.0: It has 201 characters', town({ otherNames: ['x'.repeat(201)] })],
  ['spellings.0: It has 201 characters', brand({ spellings: ['x'.repeat(201)] })],
  ['badges: No brand has the id "ducatti"', brand({ badges: ['ducatti'] })],
  ['amount: Expected euros with no thousands separator', fine({ amount: 1.5 })],
  ['reducedAmount: It is above amount', fine({ amount: 200, reducedAmount: 1000 })],
  ['(17079), name: ', town({ name: undefined })],
  [
    'aliases: It has 5000 items, and the limit is 100',
    vehicle({ aliases: times(5000, (n) => ({ name: `K${n}`, confirmed: true })) }),
  ],
  ['model: It has 201 characters, and the limit is 200', vehicle({ model: 'x'.repeat(201) })],
  [
    'body: It has 10001 characters, and the limit is 10000',
    news({ body: `${'*'.repeat(5000)}x${'*'.repeat(5000)}` }),
  ],
  ['nested past the limit of 16', news({ body: `${'*'.repeat(2500)}x${'*'.repeat(2500)}` })],
  ['nested past the limit of 16', news({ body: `${'* '.repeat(4000)}x` })],
  ['nested past the limit of 16', news({ body: `${'>'.repeat(5000)} x` })],
  [
    'There are 1001 rules, and the limit is 1000',
    { rules: times(1001, (n) => writtenRule(n ? { id: `r${n}` } : {})) },
  ],
  ['withheldMassKg: It follows from massKg', vehicle({ withheldMassKg: 60 })],
  ['kind: Invalid type', rule({ kind: 'advice' })],
  ['appliesTo.ineCodes: There is no such field', rule({ appliesTo: { ineCodes: ['08019'] } })],
  ['appliesTo.categories: Invalid type', rule({ appliesTo: { categories: 5 } })],
  ['would apply to no vehicle', rule({ appliesTo: { categories: [] } })],
  ['does not fit the values of hasBell', rule({ field: 'hasBell' })],
  ['topic: Expected certificate, ', rule({ topic: 'certificat' })],
  ['translations.sp: There is no such language', { news: [{ ...writtenNews(), translations: { sp: {} } }] }],
  ['translations.es.gist: The Spanish text is missing', rule({ gist: 'Slowly' })],
  ['certificateNo: Expected a certificate number', vehicle({ certificateNo: 'Q901' })],
  [
    'no figure "mass"',
    vehicle({ figureSources: [{ fields: ['mass'], sourceRef: 'A', trust: 'manufacturer' }] }),
  ],
  [
    'least trusted source',
    vehicle({ figureSources: [{ fields: ['massKg'], sourceRef: 'A', trust: 'press' }] }),
  ],
])('refuses content with: %s', (words, tables) => {
  expect(() => compile(openDesk(tables))).toThrow(words);
});

describe('a YAML file', () => {
  function newsAfter(rewrite) {
    const desk = openDesk(news({ body: '# Heading\n\nRule #1 is here.' }));
    desk.write('content/news.yaml', rewrite(desk.read('content/news.yaml')));
    return compile(desk).news;
  }

  it.each(['\r', '\r\n'])('is read whole with the line end %j', (lineEnd) => {
    const rows = newsAfter((yaml) => `# A comment\n${yaml}`.replaceAll('\n', lineEnd));
    expect(rows).toMatchObject([{ title: 'Test news', body: '# Heading\n\nRule #1 is here.' }]);
  });

  it.each([
    ['"Rule #1 is" # A comment', 'Rule #1 is'],
    ['C# and https://example.com/#top', 'C# and https://example.com/#top'],
    ['Rule\n  # A comment', 'Rule'],
  ])('keeps the title %j', (typed, title) => {
    expect(newsAfter((yaml) => yaml.replace('Test news', typed))).toMatchObject([{ title }]);
  });

  it.each([
    ['Rule #1 is…', '"#1 is…" would be left out'],
    ['#1 rule', '"#1 rule" would be left out'],
    ['Rule\n    #1 is…', '"#1 is…" would be left out'],
    ['"Rule" #1 is…', '"#1 is…" would be left out'],
    ['> #1 rule\n    of the road', '"#1 rule" would be left out'],
    ['Rule\u2028one', 'Unreadable character'],
    ['CirculaciÃ³n', 'Unreadable character'],
    ['&more news', 'A text that starts with & needs quotes'],
    ['!Ojo con esto', 'A text that starts with ! needs quotes'],
  ])('is refused where it would cut the title %j', (typed, words) => {
    expect(() => newsAfter((yaml) => yaml.replace('Test news', typed))).toThrow(`news.yaml:2: ${words}`);
  });
});

// These hold however the app's own schemas grow.
it.each([
  ['rules', 'kind', madeUpRule({ kind: 'advice' })],
  ['rules', 'operator', madeUpRule({ operator: 'gt' })],
  ['rules', 'field', madeUpRule({ field: 'seat' })],
  ['rules', 'appliesTo.ineCodes', madeUpRule({ appliesTo: { ineCodes: ['08019'] } })],
  ['rules', 'onlyAtNight', madeUpRule({ onlyAtNight: true })],
  ['vehicles', 'certificateStatus', madeUpVehicle({ certificateStatus: 'revoked' })],
  ['infractions', 'fineRangeText', madeUpInfraction({ fineRangeText: null })],
])('protects release 1.0.0 from a new %s %s', (table, field, row) => {
  expect([...firstReleaseFaults({ table, row })]).toEqual([
    [field, expect.stringContaining('Release 1.0.0')],
  ]);
});

it('refuses a built bundle whose rule would lose a condition if it were published again', () => {
  const bundle = madeUpBundle({ rules: [madeUpRule({ appliesTo: { ineCodes: ['08019'] } })] });
  expect(() => unpackBundle('b.json', Buffer.from(JSON.stringify(bundle)))).toThrow('appliesTo.ineCodes');
});

it('leaves out of the real bundle only what the app puts back', () => {
  const { content } = compileContent('content');
  const unpacked = validateBundle(JSON.parse(packRelease(content).body)).bundle;
  expect(JSON.stringify(unpacked) === JSON.stringify(content)).toBe(true);
});

it('follows a schema that it has never seen', () => {
  const part = v.object({
    label: text,
    shown: v.nullish(v.boolean(), true),
    translations: translationsOf('label'),
  });
  const schema = v.object({ note: orNull(text), tags: listOf(text), parts: listOf(part) });
  const written = { parts: [{ label: 'A' }, { label: 'B', shown: false, translations: { es: {} } }] };
  expect(withoutDefaults(schema, v.parse(schema, written))).toStrictEqual(written);
  expect(translatableFields(part)).toEqual(['label']);
});
