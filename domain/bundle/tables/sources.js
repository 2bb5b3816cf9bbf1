import * as v from 'valibot';

import { text, translationsOf } from '../fields.js';

export const sourceSchema = v.object({
  id: text,
  address: text,
  name: text,
  translations: translationsOf('name'),
});
