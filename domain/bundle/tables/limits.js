import * as v from 'valibot';

import { text } from '../fields.js';

export const limitSchema = v.object({ id: text });
