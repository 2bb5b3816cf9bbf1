import * as v from 'valibot';

import { text } from '../fields.js';

export const answerSchema = v.object({ id: text });
