import * as v from 'valibot';

import { count, listOf, orNull, text } from '../fields.js';

export const brandSchema = v.object({
  id: text,
  name: text,
  spellings: listOf(text),
  family: orNull(text),
  badges: listOf(text),
  lines: listOf(text),
  optionalWords: listOf(text),
  featured: orNull(count),
});
