import { CONTENT_TABLES, idField } from './format.js';

// Validated rows list their fields in the schema's order, so equal rows have equal JSON.
const textById = (bundle, table) =>
  new Map(bundle?.[table].map((row) => [row[idField(table)], JSON.stringify(row)]));

function diffTable(before, after) {
  return {
    added: [...after.keys()].filter((id) => !before.has(id)),
    changed: [...after.keys()].filter((id) => before.has(id) && before.get(id) !== after.get(id)),
    removed: [...before.keys()].filter((id) => !after.has(id)),
  };
}

/** The ids added, changed and removed in each table, between validated bundles. `before` may be null. */
export const diffContent = (before, after) =>
  Object.fromEntries(
    CONTENT_TABLES.map((table) => [table, diffTable(textById(before, table), textById(after, table))]),
  );
