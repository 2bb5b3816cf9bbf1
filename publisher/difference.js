import { diffContent } from '../domain/bundle/diff.js';
import { CONTENT_TABLES, idField } from '../domain/bundle/format.js';
import { vehicleName } from '../domain/catalog.js';
import { indented, shortened } from './terminal.js';

// Enough for a figure, a status or a day.
const MAX_SHOWN_LENGTH = 12;

export const nameWithVersion = (vehicle) =>
  vehicleName(vehicle) + (vehicle.version ? ` (${vehicle.version})` : '');

export const rowName = (row) =>
  row.brand && row.model ? nameWithVersion(row) : (row.title ?? row.name ?? '');

export const rowsById = (bundle, table) => new Map(bundle[table].map((row) => [row[idField(table)], row]));

/** A heading over the `[id, row, remark]` entries, in a list that is empty when they are. */
export function describeGroup(table, change, rows) {
  const names = rows.map(([id, row, remark = '']) => `${id}  ${rowName(row)}`.trimEnd() + remark);
  return rows.length > 0 ? [`${table}: ${rows.length} ${change}\n${indented(shortened(names))}`] : [];
}

const isShort = (value) =>
  value === null || (typeof value !== 'object' && String(value).length <= MAX_SHOWN_LENGTH);

const describeValues = (field, values) =>
  values.every(isShort) ? `; ${field} ${values.map((value) => value ?? 'none').join(' → ')}` : '';

function describeTable(table, { added, changed, removed }, live, content) {
  const [before, after] = [live, content].map((bundle) => rowsById(bundle, table));
  const withRow = (id) => [id, after.get(id) ?? before.get(id)];

  // Grouped by field, so that a changed status is not lost among hundreds of new dates.
  const groups = { added: added.map(withRow), removed: removed.map(withRow) };
  for (const id of changed) {
    const [old, row] = [before.get(id), after.get(id)];
    const fields = Object.keys(row).filter(
      (field) => JSON.stringify(old[field]) !== JSON.stringify(row[field]),
    );
    const values = fields.map((field) => describeValues(field, [old[field], row[field]])).join('');
    (groups[`changed in ${fields.join(', ')}`] ??= []).push([id, row, values]);
  }
  return Object.entries(groups).flatMap(([change, rows]) => describeGroup(table, change, rows));
}

/** What `content` adds, removes and changes, in words. */
export function describeDifference(live, content) {
  const difference = diffContent(live, content);
  return CONTENT_TABLES.flatMap((table) => describeTable(table, difference[table], live, content)).join('\n');
}
