import * as v from 'valibot';

import { ROW_SCHEMAS, schemaOf } from './tables/index.js';

// The properties under which Valibot's schemas hold other schemas, or a list of choices.
const INNER_PARTS = ['wrapped', 'item', 'items', 'value', 'rest', 'options'];

/** The names and choices that some schemas accept, at any depth, as one text. */
export const describeFields = (entries) =>
  Object.entries(entries)
    .map(([name, schema]) => `${name}(${describe(schema)})`)
    .join('');

function describe(schema) {
  if (typeof schema !== 'object') return schema;
  const inner = INNER_PARTS.flatMap((part) => schema[part] ?? []);
  return describeFields(schema.entries ?? {}) + inner.map(describe).join();
}

/** Changes whenever the app learns a table, a field or a choice. */
export const KNOWN_FIELDS = describeFields(ROW_SCHEMAS);

/** A row that another version of the app stored, with the default of each field that it did not know. */
export function withKnownFields(table, row) {
  const { success, output } = v.safeParse(schemaOf(table, row), row);
  return success ? output : row;
}
