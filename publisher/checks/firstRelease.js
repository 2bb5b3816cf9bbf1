// Release 1.0.0 is on phones and installs every bundle of schema 1. This is what it can take, so it must not
// follow the app's schemas as they grow. One value outside it makes that release refuse the whole bundle.
import * as v from 'valibot';

import { amount, count, day, moment, text } from '../../domain/bundle/fields.js';

const required = (schema, ...fields) => v.entriesFromList(fields, schema);
const optional = (schema, ...fields) => v.entriesFromList(fields, v.nullish(schema));
const spanish = (...fields) => v.nullish(v.object(optional(v.object(optional(text, ...fields)), 'es')));

const category = v.picklist(['A', 'B', 'other']);
const TESTABLE_FIELDS = {
  ...optional(amount, 'maxSpeedKmh', 'powerW', 'massKg', 'wheelInch'),
  ...optional(count, 'brakes'),
  ...optional(v.boolean(), 'selfBalancing', 'hasLights', 'hasBell', 'hasReflectors'),
  certificateStatus: v.picklist(['valid', 'expired', 'none', 'unknown']),
};

const ROWS = {
  vehicles: v.object({
    ...required(text, 'id', 'brand', 'model', 'sourceRef'),
    ...optional(text, 'version', 'certificateNo', 'battery', 'photoUrl', 'figuresSourceRef'),
    ...TESTABLE_FIELDS,
    aliases: v.nullish(v.array(v.object({ name: text, confirmed: v.boolean() }))),
    category: v.nullish(category),
    figuresTrust: v.nullish(v.picklist(['manufacturer', 'press', 'comparator'])),
    verifiedAt: v.nullish(day),
    updatedAt: moment,
  }),
  // Strict, because 1.0.0 drops a condition that it does not know and applies the rule to everyone.
  rules: v.objectWithRest(
    {
      ...required(text, 'id', 'title', 'body', 'legalRef'),
      kind: v.picklist(['requirement', 'permitted', 'prohibited', 'restriction']),
      field: v.nullish(v.picklist(Object.keys(TESTABLE_FIELDS))),
      operator: v.nullish(v.picklist(['lte', 'lt', 'gte', 'eq', 'true'])),
      value: v.nullish(v.union([v.number(), v.boolean()])),
      appliesTo: v.nullish(
        v.objectWithRest(
          { categories: v.nullish(v.array(category)), selfBalancing: v.nullish(v.boolean()) },
          v.null('It would ignore this condition'),
        ),
      ),
      effectiveFrom: day,
      effectiveUntil: v.nullish(day),
      translations: spanish('title', 'body', 'legalRef'),
      // Later fields that change no verdict.
      ...optional(v.unknown(), 'topic', 'gist', 'keywords'),
    },
    v.null('It would ignore this field'),
  ),
  infractions: v.object({
    ...required(text, 'id', 'title', 'description', 'fineRangeText', 'legalRef'),
    severity: v.nullish(v.picklist(['minor', 'serious', 'very_serious'])),
    effectiveFrom: v.nullish(day),
    relatedRuleIds: v.nullish(v.array(text)),
    translations: spanish('title', 'description', 'fineRangeText', 'legalRef'),
  }),
  municipalities: v.object({
    ineCode: v.pipe(v.string(), v.regex(/^\d{5}$/)),
    ...required(text, 'name', 'province'),
    ...optional(text, 'localRules', 'sourceRef'),
    verified: v.nullish(v.boolean()),
    verifiedAt: v.nullish(day),
    translations: spanish('localRules'),
  }),
  news: v.object({
    ...required(text, 'id', 'title', 'body'),
    publishedAt: moment,
    translations: spanish('title', 'body'),
  }),
};

export function* firstReleaseFaults({ table, row }) {
  if (!ROWS[table]) return;
  for (const issue of v.safeParse(ROWS[table], row, { abortPipeEarly: true }).issues ?? []) {
    yield [v.getDotPath(issue), `Release 1.0.0 of the app would refuse or misapply this. ${issue.message}`];
  }
}
