import * as v from 'valibot';

import { listOf, orNull, text, translationsOf } from '../fields.js';

export const answerSchema = v.object({
  id: text,
  headline: text,
  text,
  ruleIds: listOf(text),
  infractionId: orNull(text),
  translations: translationsOf('headline', 'text'),
});
