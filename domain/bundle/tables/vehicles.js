import * as v from 'valibot';

import { VEHICLE_FIELDS } from '../../vehicleFields.js';
import { amount, category, count, day, listOf, moment, orNull, text } from '../fields.js';

const FIELD_TYPES = { amount, count, flag: v.boolean(), text };

export const vehicleSchema = v.object({
  id: text,
  brand: text,
  model: text,
  version: orNull(text),
  aliases: listOf(v.object({ name: text, confirmed: v.boolean() })),
  certificateNo: orNull(text),
  certificateStatus: v.picklist(['valid', 'expired', 'none', 'unknown']),
  category: orNull(category),
  selfBalancing: orNull(v.boolean()),
  ...Object.fromEntries(VEHICLE_FIELDS.map(({ name, type }) => [name, orNull(FIELD_TYPES[type])])),
  photoUrl: orNull(text),
  sourceRef: text,
  verifiedAt: orNull(day),
  figuresSourceRef: orNull(text),
  figuresTrust: orNull(v.picklist(['manufacturer', 'press', 'comparator'])),
  updatedAt: moment,
});
