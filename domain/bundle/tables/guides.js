import * as v from 'valibot';

import { day, listOf, orNull, text, translationsOf } from '../fields.js';

/** What a rider needs to know but is no national rule, such as a transport network's terms. Checks leave it out. */
export const guideSchema = v.object({
  id: text,
  title: text,
  body: text,
  sourceText: text,
  sourceDate: orNull(day),
  effectiveFrom: orNull(day),
  relatedRuleIds: listOf(text),
  topic: orNull(text),
  gist: orNull(text),
  keywords: orNull(text),
  translations: translationsOf('title', 'gist', 'keywords', 'body', 'sourceText'),
});
