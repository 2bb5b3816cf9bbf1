import * as v from 'valibot';

import { text } from '../fields.js';

export const guideSchema = v.object({ id: text });
