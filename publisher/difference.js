import { diffContent } from '../domain/bundle/diff.js';
import { CONTENT_TABLES, idField } from '../domain/bundle/format.js';
import { vehicleName } from '../domain/catalog.js';
import { indented, shortened } from './terminal.js';

export const nameWithVersion = (vehicle) =>
  vehicleName(vehicle) + (vehicle.version ? ` (${vehicle.version})` : '');

export const rowName = (row) =>
  row.brand && row.model ? nameWithVersion(row) : (row.title ?? row.name ?? '');

export const rowsById = (bundle, table) => new Map(bundle[table].map((row) => [row[idField(table)], row]));

/** A heading over the `[id, row]` pairs, in a list that is empty when they are. */
export function describeGroup(table, change, rows) {
  const names = rows.map(([id, row]) => `${id}  ${rowName(row)}`.trimEnd());
  return rows.length > 0 ? [`${table}: ${rows.length} ${change}\n${indented(shortened(names))}`] : [];
}

function describeTable(table, { added, changed, removed }, live, content) {
  const [before, after] = [live, content].map((bundle) => rowsById(bundle, table));
  const withRow = (id) => [id, after.get(id) ?? before.get(id)];

  // Grouped by field, so that a changed status is not lost among hundreds of new dates.
  const groups = { added, removed };
  for (const id of changed) {
    const differs = (field) => JSON.stringify(before.get(id)[field]) !== JSON.stringify(after.get(id)[field]);
    (groups[`changed in ${Object.keys(after.get(id)).filter(differs).join(', ')}`] ??= []).push(id);
  }
  return Object.entries(groups).flatMap(([change, ids]) => describeGroup(table, change, ids.map(withRow)));
}

/** What `content` adds, removes and changes, in words. */
export function describeDifference(live, content) {
  const difference = diffContent(live, content);
  return CONTENT_TABLES.flatMap((table) => describeTable(table, difference[table], live, content)).join('\n');
}
