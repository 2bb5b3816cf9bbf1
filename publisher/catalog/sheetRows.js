import { vehicleName } from '../../domain/catalog.js';
import { foldedWords } from '../../utils/text.js';
import { EditorError, indented, progress, shortened } from '../terminal.js';
import { unguarded } from './cellGuard.js';
import { dateOrdersOf } from './cellTypes.js';
import { nameColumns, tidy, TOO_MANY_CELLS } from './csvTable.js';
import { cellOf, SHEET_COLUMNS, SHEET_FIELDS, sheetColumnOf, stampOf } from './sheetColumns.js';

/**
 * @typedef {object} SheetRow A line of the spreadsheet, set against the catalog. It is also a `CatalogEdit`.
 * @property {string} place
 * @property {number} [index] With `row`, its vehicle in the catalog. Both are absent for a new one.
 * @property {object} [row]
 * @property {object} changes
 * @property {boolean} isOutdated It changes a row that is no longer the one that was exported.
 */

const IDENTITY_FIELDS = ['brand', 'model', 'version', 'certificateNo'];

function readColumns(table) {
  const { columns, unknown } = nameColumns(table, sheetColumnOf);
  const stray = unknown.find((heading) => !heading.startsWith('#'));
  // Beside a missing column, it may be that one misspelt.
  if (stray !== undefined && !SHEET_COLUMNS.every((column) => columns.includes(column))) {
    throw new EditorError(
      `${table.file}: The catalog has no column "${stray}". Correct the heading, or start it with # to have it ignored.`,
    );
  }
  if (!columns.includes('id')) {
    throw new EditorError(
      `${table.file}: The id column is missing. Start from the file that "export" writes.`,
    );
  }
  if (stray !== undefined)
    progress(`warning: Not read, as the catalog has no such column: ${unknown.join(', ')}.`);
  return columns;
}

/** In a list's cell, people also put each item on a line of its own. */
const tidyCell = (column, cell) =>
  tidy(SHEET_FIELDS[column]?.isList ? cell.trim().replace(/[\r\n]+/g, ' | ') : cell);

/** The fields whose cells say something other than the row does, however they spell it. */
function changesTo(row, cells, { dateOrders, warn }, fields = Object.keys(SHEET_FIELDS)) {
  const changes = {};
  for (const field of fields.filter((each) => each in cells)) {
    const cell = cells[field];
    const exported = cellOf(row, field);
    if (unguarded(cell) === unguarded(exported)) continue;
    const context = { current: row[field], dateOrders, warn: (message) => warn?.(`${field}: ${message}`) };
    try {
      changes[field] = unguarded(cell) ? SHEET_FIELDS[field].read(cell, context) : null;
    } catch (error) {
      error.message = `${field}: ${error.message}`;
      throw error;
    }
    if (cellOf(changes, field) === exported) delete changes[field];
  }
  return changes;
}

/** The same for the same line each time, so that importing a file twice adds nothing twice. */
function idFor({ brand = '', model = '', version = '', certificateNo }) {
  const name = certificateNo ?? `${vehicleName({ brand, model })} ${version}`;
  return foldedWords(name.replaceAll('+', ' plus ')).join('-');
}

function readRow(cells, catalog, { place, dateOrders }) {
  const id = unguarded(cells.id) || idFor(changesTo({}, cells, { dateOrders }, IDENTITY_FIELDS));
  const { row, index } = catalog.get(id) ?? {};
  const typed = { ...cells, id: cells.id || cellOf({ id }, 'id') };
  if (!(row && cells.id) && !cells.certificateNo) typed.certificateStatus ||= 'unknown';
  const warn = (message) => progress(`warning: ${place}, ${message}`);
  const changes = changesTo(row ?? {}, typed, { dateOrders, warn });
  const isChanged = row && Object.keys(changes).length > 0;
  // A new line whose name gives the id of an existing vehicle would overwrite that one too.
  const isOutdated = Boolean(
    isChanged && (cells.exportStamp || !cells.id) && cells.exportStamp !== stampOf(row),
  );
  return { id, place, index, row, changes, isOutdated };
}

/**
 * Stops, naming every line that cannot be read.
 * @param {import('./csvTable.js').CsvTable} table
 * @returns {SheetRow[]}
 */
export function readSheetRows(table, catalogRows) {
  const columns = readColumns(table);
  const catalog = new Map(catalogRows.map((row, index) => [row.id, { row, index }]));
  const lines = table.rows.map((line) => ({
    ...line,
    cells: Object.fromEntries(
      columns.flatMap((column, at) => (column ? [[column, tidyCell(column, line.cells[at])]] : [])),
    ),
  }));
  const dateOrders = dateOrdersOf(lines.map(({ cells }) => cells.verifiedAt ?? ''));

  const read = new Map();
  const faults = [];
  for (const { place, cells, overflows } of lines.filter((line) => Object.values(line.cells).some(Boolean))) {
    try {
      if (overflows) throw new EditorError(TOO_MANY_CELLS);
      const { id, ...sheetRow } = readRow(cells, catalog, { place, dateOrders });
      if (read.has(id))
        throw new EditorError(`"${id}" is also at ${read.get(id).place}. Give each vehicle its own id.`);
      read.set(id, sheetRow);
    } catch (error) {
      if (!(error instanceof EditorError)) throw error;
      faults.push(`${place}: ${error.message}`);
    }
  }
  if (faults.length > 0)
    throw new EditorError(`The spreadsheet cannot be read:\n${indented(shortened(faults))}`);
  if (read.size === 0) throw new EditorError(`${table.file}: The spreadsheet has no vehicles.`);
  return [...read.values()];
}
