import { CONTENT_TABLES, idField } from '../domain/bundle/format.js';
import { vehicleName } from '../domain/catalog.js';
import { indented, shortened } from './terminal.js';

export const nameWithVersion = (vehicle) =>
  vehicleName(vehicle) + (vehicle.version ? ` (${vehicle.version})` : '');

function describeTable(table, { added, changed, removed }, live, content) {
  const [before, after] = [live, content].map(
    (bundle) => new Map(bundle[table].map((row) => [row[idField(table)], row])),
  );
  const named = (id) => {
    const row = after.get(id) ?? before.get(id);
    return `${id}  ${row.title ?? row.name ?? (table === 'vehicles' ? nameWithVersion(row) : '')}`;
  };

  // Grouped by field, so that a changed status is not lost among hundreds of new dates.
  const groups = { added, removed };
  for (const id of changed) {
    const differs = (field) => JSON.stringify(before.get(id)[field]) !== JSON.stringify(after.get(id)[field]);
    (groups[`changed in ${Object.keys(after.get(id)).filter(differs).join(', ')}`] ??= []).push(id);
  }
  return Object.entries(groups)
    .filter(([, ids]) => ids.length > 0)
    .map(([change, ids]) => `${table}: ${ids.length} ${change}\n${indented(shortened(ids.map(named)))}`);
}

/** The result of `diffContent(live, content)` in words. */
export const describeDifference = (difference, live, content) =>
  CONTENT_TABLES.flatMap((table) => describeTable(table, difference[table], live, content)).join('\n') ||
  'Only the order of the rows differs.';
