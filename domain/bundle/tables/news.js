import * as v from 'valibot';

import { moment, text, translationsOf } from '../fields.js';

export const newsItemSchema = v.object({
  id: text,
  title: text,
  body: text,
  publishedAt: moment,
  translations: translationsOf('title', 'body'),
});
