import * as v from 'valibot';

import { category, day, orNull, text, translationsOf } from '../fields.js';

const KINDS = ['requirement', 'permitted', 'prohibited', 'restriction'];
const OPERATORS = ['lte', 'lt', 'gte', 'eq', 'true'];
const CONDITIONS = { categories: orNull(v.array(category)), selfBalancing: orNull(v.boolean()) };

export const ruleSchema = v.object({
  id: text,
  kind: v.picklist(KINDS),
  title: text,
  body: text,
  field: orNull(text),
  operator: orNull(v.picklist(OPERATORS)),
  value: orNull(v.union([v.pipe(v.number(), v.finite()), v.boolean()])),
  appliesTo: orNull(v.object(CONDITIONS)),
  legalRef: text,
  effectiveFrom: day,
  effectiveUntil: orNull(day),
  topic: orNull(text),
  gist: orNull(text),
  keywords: orNull(text),
  translations: translationsOf('title', 'gist', 'keywords', 'body', 'legalRef'),
});

const isNewWord = (word, known) => v.is(text, word) && !known.includes(word);

const areKnownConditions = (appliesTo) =>
  v.is(ruleSchema.entries.appliesTo, appliesTo) &&
  Object.entries(appliesTo ?? {}).every(([name, value]) => value === null || Object.hasOwn(CONDITIONS, name));

/** Whether a published rule has a kind, a comparison or a condition that this version does not know. */
export const isUnsupported = (rule) =>
  Boolean(rule) &&
  (rule.unsupported === true ||
    isNewWord(rule.kind, KINDS) ||
    isNewWord(rule.operator, OPERATORS) ||
    (rule.operator === 'eq' && !v.is(ruleSchema.entries.value, rule.value)) ||
    !areKnownConditions(rule.appliesTo));

const ifUnderstood = (schema) => v.fallback(schema, null);
const understoodConditions = Object.entries(CONDITIONS).map(([name, schema]) => [name, ifUnderstood(schema)]);

/**
 * Keeps such a rule's text, its dates and the conditions that this version understands, which can still rule
 * it out. It loses its comparison, so that nothing can test it by mistake.
 */
export const unsupportedRuleSchema = v.pipe(
  v.object({
    ...v.omit(ruleSchema, ['operator', 'value']).entries,
    kind: v.fallback(ruleSchema.entries.kind, 'unknown'),
    field: ifUnderstood(ruleSchema.entries.field),
    appliesTo: ifUnderstood(orNull(v.object(Object.fromEntries(understoodConditions)))),
  }),
  v.transform((rule) => ({ ...rule, operator: null, value: null, unsupported: true })),
);
