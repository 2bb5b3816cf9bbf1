import * as v from 'valibot';

import { listOf, orNull, text, translationsOf } from '../fields.js';

// `answers` and `insurance` are free text, so that a value from a later version hides the step and no more.
export const stepSchema = v.object({
  id: text,
  answers: listOf(text),
  insurance: orNull(text),
  optional: v.nullish(v.boolean(), false),
  title: text,
  summary: text,
  where: orNull(text),
  papers: orNull(text),
  cost: orNull(text),
  note: orNull(text),
  nearLimitNote: orNull(text),
  url: orNull(text),
  ruleIds: listOf(text),
  infractionIds: listOf(text),
  translations: translationsOf('title', 'summary', 'where', 'papers', 'cost', 'note', 'nearLimitNote'),
});
