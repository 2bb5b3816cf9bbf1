import * as v from 'valibot';

import { amount, day, listOf, orNull, text, translationsOf } from '../fields.js';

export const SEVERITIES = ['minor', 'serious', 'very_serious'];
export const IMMOBILISATIONS = ['yes', 'possible', 'no'];

export const infractionSchema = v.object({
  id: text,
  title: text,
  description: text,
  severity: orNull(v.picklist(SEVERITIES)),
  fineRangeText: text,
  amount: orNull(amount),
  maxAmount: orNull(amount),
  reducedAmount: orNull(amount),
  maxReducedAmount: orNull(amount),
  amountReported: orNull(v.boolean()),
  dgtCodes: orNull(v.array(text)),
  // Any text, so that a value added by a later release does not make this one refuse the bundle.
  immobilisation: orNull(text),
  legalRef: text,
  effectiveFrom: orNull(day),
  relatedRuleIds: listOf(text),
  topic: orNull(text),
  gist: orNull(text),
  keywords: orNull(text),
  translations: translationsOf('title', 'gist', 'keywords', 'description', 'fineRangeText', 'legalRef'),
});
