import * as v from 'valibot';

import { amount, day, orNull, text } from '../fields.js';

export const limitSchema = v.object({ id: text, day: orNull(day), value: orNull(amount) });
