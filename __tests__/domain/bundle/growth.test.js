import * as fc from 'fast-check';
import * as v from 'valibot';

import { listOf, orNull, text, translationsOf } from '../../../domain/bundle/fields.js';
import { describeFields } from '../../../domain/bundle/knownFields.js';
import { validateBundle } from '../../../domain/bundle/validate.js';
import { translatedText } from '../../../domain/translations.js';
import { madeUpBundle, madeUpRule } from '../../support/madeUpContent.js';

const validateRule = (changes, options) =>
  validateBundle(madeUpBundle({ rules: [madeUpRule(changes)] }), options);
const readRule = (changes) => validateRule(changes).bundle.rules[0];
const NO_CONDITION = { categories: null, selfBalancing: null };

test.each([
  [{ kind: 'advice' }, { kind: 'unknown' }],
  [
    { operator: 'between', value: [6, 25] },
    { kind: 'requirement', field: 'maxSpeedKmh' },
  ],
  [{ operator: 'ratio', field: ['powerW', 'massKg'] }, { field: null }],
  [{ operator: 'eq', field: 'battery', value: 'LFP' }, { field: 'battery' }],
  [{ appliesTo: { municipalities: ['08019'] } }, { appliesTo: NO_CONDITION }],
  [{ appliesTo: { hasSeat: false } }, { appliesTo: NO_CONDITION }],
  [{ appliesTo: { categories: ['B', 'C'] } }, { appliesTo: NO_CONDITION }],
  [{ appliesTo: { selfBalancing: 'partly' } }, { appliesTo: NO_CONDITION }],
  [{ appliesTo: { categories: ['B'], roads: 'urban' } }, { appliesTo: { categories: ['B'] } }],
  [{ appliesTo: [{ categories: ['A'] }, { selfBalancing: true }] }, { appliesTo: NO_CONDITION }],
  [{ appliesTo: 'rented' }, { appliesTo: null }],
])('a rule with %j is kept as unsupported, with nothing to test it by', (changes, kept) => {
  expect(readRule(changes)).toMatchObject({
    title: 'Top speed',
    unsupported: true,
    operator: null,
    value: null,
    ...kept,
  });
});

test.each([
  {},
  { appliesTo: {} },
  { appliesTo: { categories: ['A'], municipalities: null } },
  { colour: 'red' },
])('a rule with %j is applied as usual', (changes) => {
  expect(readRule(changes)).toMatchObject({ operator: 'lte', value: 25 });
  expect(readRule(changes)).not.toHaveProperty('unsupported');
});

test('no condition refuses the bundle, and none is dropped without marking the rule', () => {
  const name = fc.oneof(
    fc.constantFrom('categories', 'selfBalancing', 'constructor', 'prototype'),
    fc.string(),
  );
  const value = fc.oneof(fc.jsonValue(), fc.subarray(['A', 'B', 'C']), fc.boolean());
  const property = fc.property(fc.dictionary(name, value, { maxKeys: 2 }), (appliesTo) => {
    const rule = readRule({ appliesTo });
    const stated = (conditions) =>
      Object.fromEntries(Object.entries(conditions).filter(([, each]) => each !== null));
    if (!rule.unsupported) expect(stated(rule.appliesTo)).toEqual(stated(appliesTo));
  });
  fc.assert(property, { seed: 10, numRuns: 1000 });
});

test.each([
  [{ kind: 'advice' }, 'kind'],
  [{ operator: 'gt' }, 'operator'],
  [{ appliesTo: { categories: ['C'] } }, 'appliesTo.categories.0'],
])('strict validation refuses %j', (changes, field) => {
  expect(validateRule(changes, { strict: true }).problems).toMatchObject([{ code: 'invalid', field }]);
});

test('translations keep every language, and a missing one falls back to English', () => {
  const rule = readRule({ translations: { es: { title: 'Velocidad' }, 'ca-ES': { title: 'Velocitat' } } });
  const titles = ['es', 'ca-ES', 'eu'].map((language) => translatedText(rule, 'title', language));
  expect(titles).toEqual(['Velocidad', 'Velocitat', 'Top speed']);
});

test('the description of known fields tells apart every way in which a schema grows', () => {
  const fields = [
    text,
    v.picklist(['a']),
    v.picklist(['a', 'b']),
    orNull(v.object({ name: text })),
    orNull(v.object({ name: text, since: text })),
    listOf(v.pipe(v.object({ code: text }), v.readonly())),
    listOf(v.pipe(v.object({ code: text, note: orNull(text) }), v.readonly())),
    v.union([text, v.object({ from: text })]),
    translationsOf('title'),
    translationsOf('title', 'gist'),
  ];
  expect(new Set(fields.map((field) => describeFields({ field }))).size).toBe(fields.length);
});
