import * as v from 'valibot';

import { count, day, orNull, spelledLike, text, translationsOf } from '../fields.js';

export const municipalitySchema = v.object({
  ineCode: v.pipe(v.string(), spelledLike(/^\d{5}$/, '08019')),
  name: text,
  province: text,
  otherNames: orNull(v.array(text)),
  population: orNull(count),
  councilUrl: orNull(v.pipe(v.string(), spelledLike(/^https:\/\/\S+$/, 'https://www.example.org/by-law'))),
  verified: v.nullish(v.boolean(), false),
  verifiedAt: orNull(day),
  localRules: orNull(text),
  sourceRef: orNull(text),
  translations: translationsOf('localRules'),
});
