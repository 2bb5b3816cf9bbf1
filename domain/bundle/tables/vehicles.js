import * as v from 'valibot';

import { FIGURE_TRUSTS } from '../../catalog.js';
import { VEHICLE_FIELDS } from '../../vehicleFields.js';
import { amount, category, count, day, listOf, moment, orNull, text } from '../fields.js';

/**
 * @typedef {object} Vehicle A row of the catalog: a model, never a unit. What no source states is null.
 * @property {string} id
 * @property {string} brand As in DGT's list, like `model` and `version`. `domain/names` gives the names people use.
 * @property {string} model
 * @property {string | null} version
 * @property {{ name: string, confirmed: boolean }[]} aliases Retail names.
 * @property {string | null} certificateNo
 * @property {'valid' | 'expired' | 'none' | 'unknown'} certificateStatus `unknown` is only "not found in the list".
 * @property {'A' | 'B' | 'other' | null} category Personal transport, goods and services, or not a VMP.
 * @property {number | null} maxSpeedKmh One of the figures that `VEHICLE_FIELDS` lists.
 */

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
  withheldMassKg: orNull(amount),
  photoUrl: orNull(text),
  sourceRef: text,
  verifiedAt: orNull(day),
  figuresSourceRef: orNull(text),
  figuresTrust: orNull(trust),
  figureSources: listOf(v.object({ fields: v.array(text), sourceRef: text, trust })),
  updatedAt: moment,
});
