import * as v from 'valibot';

import { day, orNull, spelledLike, text, translationsOf } from '../fields.js';

export const municipalitySchema = v.object({
  ineCode: v.pipe(v.string(), spelledLike(/^\d{5}$/, '08019')),
  name: text,
  province: text,
  verified: v.nullish(v.boolean(), false),
  verifiedAt: orNull(day),
  localRules: orNull(text),
  sourceRef: orNull(text),
  translations: translationsOf('localRules'),
});
