import * as v from 'valibot';

import { day, listOf, orNull, text, translationsOf } from '../fields.js';

export const infractionSchema = v.object({
  id: text,
  title: text,
  description: text,
  severity: orNull(v.picklist(['minor', 'serious', 'very_serious'])),
  fineRangeText: text,
  legalRef: text,
  effectiveFrom: orNull(day),
  relatedRuleIds: listOf(text),
  topic: orNull(text),
  gist: orNull(text),
  keywords: orNull(text),
  translations: translationsOf('title', 'gist', 'keywords', 'description', 'fineRangeText', 'legalRef'),
});
