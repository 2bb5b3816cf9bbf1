// The checks that are particular to one content file.
import * as v from 'valibot';

import { IMMOBILISATIONS } from '../../domain/bundle/tables/infractions.js';
import { vehicleSchema } from '../../domain/bundle/tables/vehicles.js';
import { findById } from '../../domain/catalog.js';
import { CERTIFICATE_FIELD } from '../../domain/check/chooseRules.js';
import { TOPICS } from '../../domain/law/topics.js';
import { needed, oneOf } from './faults.js';
import { vehicleFaults } from './vehicles.js';

const LAW_TABLES = ['rules', 'infractions', 'guides'];
const FINE_AMOUNTS = ['amount', 'maxAmount', 'reducedAmount', 'maxReducedAmount'];
const RISING_AMOUNTS = [
  ['reducedAmount', 'amount'],
  ['amount', 'maxAmount'],
  ['maxReducedAmount', 'maxAmount'],
];
// YAML reads a Spanish 1.000 as one.
const LEAST_FINE = 10;

const TABLE_FAULTS = {
  vehicles: vehicleFaults,
  *rules({ row: rule }) {
    const { field, operator, value, appliesTo } = rule;
    if (appliesTo?.categories?.length === 0)
      yield ['appliesTo.categories', 'The rule would apply to no vehicle'];
    if (!field || field === CERTIFICATE_FIELD) return;
    if (!Object.hasOwn(vehicleSchema.entries, field)) return yield ['field', `Vehicles have no "${field}"`];
    yield* needed(rule, ['operator'], 'A rule that tests a field needs it');
    if (operator && !v.is(vehicleSchema.entries[field], operator === 'true' || value)) {
      yield ['operator', `This test does not fit the values of ${field}`];
    }
  },
  *infractions({ row }) {
    yield* oneOf(row, 'immobilisation', IMMOBILISATIONS);
    for (const field of FINE_AMOUNTS) {
      if (row[field] !== null && row[field] < LEAST_FINE) {
        yield [field, `Expected euros with no thousands separator, but received ${row[field]}`];
      }
    }
    for (const [lower, higher] of RISING_AMOUNTS) {
      if (row[lower] > (row[higher] ?? Infinity)) yield [lower, `It is above ${higher}`];
    }
  },
  *brands({ row, bundle }) {
    for (const id of row.badges) {
      if (!findById(bundle.brands, id)) yield ['badges', `No brand has the id "${id}"`];
    }
  },
  *municipalities({ row }) {
    if (!row.verified) return;
    yield* needed(row, ['localRules', 'verifiedAt', 'sourceRef'], 'A verified municipality needs it');
  },
};

export function* tableFaults(checked) {
  const { table, row, bundle } = checked;
  if (row.id && !/^[a-z0-9-]+$/.test(row.id)) yield ['id', 'Use lower-case letters, digits and hyphens'];
  if (LAW_TABLES.includes(table)) yield* oneOf(row, 'topic', TOPICS);
  for (const id of row.relatedRuleIds ?? []) {
    if (!findById(bundle.rules, id)) yield ['relatedRuleIds', `No rule has the id "${id}"`];
  }
  yield* TABLE_FAULTS[table]?.(checked) ?? [];
}
