import * as v from 'valibot';

import { text } from '../fields.js';

export const sourceSchema = v.object({ id: text });
