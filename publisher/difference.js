import { CONTENT_TABLES, idField } from '../domain/bundle/format.js';
import { indented, shortened } from './terminal.js';

const MARKS = { added: '+', changed: '~', removed: '-' };

export const vehicleName = ({ brand, model, version }) =>
  `${brand} ${model}${version ? ` (${version})` : ''}`;

function describeTable(table, changes, rows) {
  const names = new Map(rows.map((row) => [row[idField(table)], row.title ?? row.name ?? vehicleName(row)]));
  const kinds = Object.keys(MARKS);
  const lines = kinds.flatMap((kind) =>
    shortened(changes[kind].map((id) => `${MARKS[kind]} ${id}  ${names.get(id)}`)),
  );
  const totals = kinds.map((kind) => `${changes[kind].length} ${kind}`).join(', ');
  return lines.length > 0 && `${table}: ${totals}\n${indented(lines)}`;
}

/** The result of `diffContent(live, content)` in words. */
export function describeDifference(difference, live, content) {
  const tables = CONTENT_TABLES.map((table) =>
    describeTable(table, difference[table], [...live[table], ...content[table]]),
  );
  return tables.filter(Boolean).join('\n') || 'Only the order of the rows differs.';
}
