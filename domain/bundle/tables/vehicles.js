import * as v from 'valibot';

import { FIGURE_TRUSTS } from '../../catalog.js';
import { VEHICLE_FIELDS } from '../../vehicleFields.js';
import { amount, category, count, day, listOf, moment, orNull, text } from '../fields.js';

const FIELD_TYPES = { amount, count, flag: v.boolean(), text };

const trust = v.picklist(FIGURE_TRUSTS);

export const vehicleSchema = v.object({
  id: text,
  brand: text,
  model: text,
  version: orNull(text),
  aliases: listOf(v.object({ name: text, confirmed: v.boolean() })),
  factoryCodes: listOf(text),
  certificateNo: orNull(text),
  certificateStatus: v.picklist(['valid', 'expired', 'none', 'unknown']),
  category: orNull(category),
  selfBalancing: orNull(v.boolean()),
  ...Object.fromEntries(VEHICLE_FIELDS.map(({ name, type }) => [name, orNull(FIELD_TYPES[type])])),
  photoUrl: orNull(text),
  sourceRef: text,
  verifiedAt: orNull(day),
  figuresSourceRef: orNull(text),
  figuresTrust: orNull(trust),
  figureSources: listOf(v.object({ fields: v.array(text), sourceRef: text, trust })),
  updatedAt: moment,
});
