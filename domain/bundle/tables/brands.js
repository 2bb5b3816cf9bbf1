import * as v from 'valibot';

import { text } from '../fields.js';

export const brandSchema = v.object({ id: text });
