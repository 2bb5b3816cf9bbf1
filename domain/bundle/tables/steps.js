import * as v from 'valibot';

import { text } from '../fields.js';

export const stepSchema = v.object({ id: text });
