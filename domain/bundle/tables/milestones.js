import * as v from 'valibot';

import { day, orNull, text, translationsOf } from '../fields.js';

export const milestoneSchema = v.object({
  id: text,
  day,
  text,
  ruleId: orNull(text),
  translations: translationsOf('text'),
});
