import * as v from 'valibot';

import { text } from '../fields.js';

export const milestoneSchema = v.object({ id: text });
