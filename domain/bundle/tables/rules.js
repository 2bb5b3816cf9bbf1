import * as v from 'valibot';

import { category, day, orNull, text, translationsOf } from '../fields.js';

export const ruleSchema = v.object({
  id: text,
  kind: v.picklist(['requirement', 'permitted', 'prohibited', 'restriction']),
  title: text,
  body: text,
  field: orNull(text),
  operator: orNull(v.picklist(['lte', 'lt', 'gte', 'eq', 'true'])),
  value: orNull(v.union([v.pipe(v.number(), v.finite()), v.boolean()])),
  appliesTo: orNull(v.object({ categories: orNull(v.array(category)), selfBalancing: orNull(v.boolean()) })),
  legalRef: text,
  effectiveFrom: day,
  effectiveUntil: orNull(day),
  topic: orNull(text),
  gist: orNull(text),
  keywords: orNull(text),
  translations: translationsOf('title', 'gist', 'keywords', 'body', 'legalRef'),
});
