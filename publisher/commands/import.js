import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { vehicleSchema } from '../../domain/bundle/tables/vehicles.js';
import { isCertified, vehicleName } from '../../domain/catalog.js';
import { legalDay } from '../../domain/check/legalDay.js';
import { compact } from '../../utils/text.js';
import { compileContent } from '../compile.js';
import { nameWithVersion } from '../difference.js';
import { NAME_FIELDS, readListedVehicles, sameName } from '../listedVehicles.js';
import { confirm, counted, EditorError, indented, progress } from '../terminal.js';

const numberOf = (row) => compact(row.certificateNo ?? '');
const nameKey = (row) => compact(vehicleName(row));

function dateOfList(file, options, rows) {
  const date = options.date ?? /\d{4}-\d\d-\d\d/.exec(path.basename(file))?.[0];
  if (!date || !v.is(vehicleSchema.entries.verifiedAt, date)) {
    throw new EditorError(
      "Give the list's date as year-month-day, with --date 2026-09-22 or in the file's name.",
    );
  }
  if (date > legalDay(new Date())) throw new EditorError(`The list's date, ${date}, is in the future.`);
  const newer = rows.find((row) => isCertified(row) && row.verifiedAt > date);
  if (newer)
    throw new EditorError(`This list, of ${date}, is older than the catalog's, of ${newer.verifiedAt}.`);
  return date;
}

/** The fields in which the list corrects a row. */
function correctionsTo(row, vehicle) {
  const renamed = NAME_FIELDS.filter((field) => !sameName(row[field], vehicle[field]));
  return {
    ...Object.fromEntries(renamed.map((field) => [field, vehicle[field]])),
    ...(!isCertified(row) && { certificateStatus: 'valid' }),
  };
}

/** Sets the list against the catalog, by certificate number. */
function compare(rows, listed, date) {
  const unmatched = new Map(listed.map((vehicle) => [numberOf(vehicle), vehicle]));
  const changed = [];
  const redated = [];
  const unlisted = [];
  for (const [index, row] of rows.entries()) {
    const vehicle = unmatched.get(numberOf(row));
    if (unmatched.delete(numberOf(row))) {
      const changes = correctionsTo(row, vehicle);
      if (Object.keys(changes).length > 0) changed.push({ index, row, changes });
      else if (row.verifiedAt !== date) redated.push({ index, row, changes });
    } else if (isCertified(row)) {
      unlisted.push({ index, row, changes: { certificateStatus: 'unknown' } });
    }
  }
  const added = [...unmatched.values()];
  const addedNames = new Set(added.map(nameKey));
  const namesakes = rows.filter((row) => !row.certificateNo && addedNames.has(nameKey(row)));
  return { added, changed, redated, unlisted, namesakes };
}

function describe({ added, changed, unlisted, namesakes }) {
  const named = (row) => `${row.certificateNo ?? row.id}  ${nameWithVersion(row)}`;
  const withChanges = ({ row, changes }) =>
    [named(row), ...Object.entries(changes).map(([field, value]) => `${field} → ${value ?? 'none'}`)].join(
      '; ',
    );
  const section = (title, lines) => `${title}: ${lines.length}\n${indented(lines)}`.trimEnd();
  return [
    section('New', added.map(named)),
    section('Changed', changed.map(withChanges)),
    section(
      'No longer listed',
      unlisted.map(({ row }) => named(row)),
    ),
    ...(namesakes.length > 0
      ? [section('To review, as a new model has the same name', namesakes.map(named))]
      : []),
  ].join('\n');
}

/** Edits the document, not the rows, which keeps the comments, the order and every other field. */
function save({ file, document }, { edits, added }, stamp) {
  const write = (node, fields) => {
    for (const [field, value] of Object.entries({ ...fields, ...stamp })) {
      if (value === null) node.delete(field);
      else node.set(field, value);
    }
  };
  for (const { index, changes } of edits) write(document.get(index), changes);
  for (const vehicle of added) {
    const node = Object.assign(document.createNode({ id: numberOf(vehicle) }), { spaceBefore: true });
    write(node, { ...vehicle, certificateStatus: 'valid' });
    document.add(node);
  }
  // Renamed into place, so that an interruption cannot leave half a catalog.
  writeFileSync(`${file}.new`, document.toString({ lineWidth: 0 }));
  renameSync(`${file}.new`, file);
}

export async function importList(file, options) {
  progress(`Reading ${file}…`);
  const listed = await readListedVehicles(file);
  if (options.json) return JSON.stringify(listed, null, 2);

  const catalog = compileContent(options.content).files.vehicles;
  const date = dateOfList(file, options, catalog.rows);
  const comparison = compare(catalog.rows, listed, date);
  console.log(`The list of ${date} has ${counted(listed.length, 'certificate')}.\n${describe(comparison)}`);
  if (options.dryRun) return 'Dry run: nothing was written.';

  const { added, changed, redated, unlisted } = comparison;
  const edits = [...changed, ...redated];
  if (unlisted.length > 0) {
    const question = `Mark the ${counted(unlisted.length, 'vehicle')} no longer listed as "unknown"?`;
    if (await confirm(question, options)) edits.push(...unlisted);
    else console.log('Those no longer listed stay "valid", with their earlier date.');
  }
  if (edits.length + added.length === 0) return 'Nothing changed.';
  save(catalog, { edits, added }, { sourceRef: options.source, verifiedAt: date });
  return `Wrote ${catalog.file}: ${counted(edits.length + added.length, 'vehicle')} now dated ${date}.`;
}
