import path from 'node:path';
import * as v from 'valibot';

import { vehicleSchema } from '../../domain/bundle/tables/vehicles.js';
import { isCertified, vehicleName } from '../../domain/catalog.js';
import { legalDay } from '../../domain/check/legalDay.js';
import { compact } from '../../utils/text.js';
import { compileContent } from '../compile.js';
import { confirm, counted, EditorError } from '../terminal.js';
import { listedName, prepareEdits, section } from './edits.js';
import { NAME_FIELDS, readListedVehicles, sameName } from './listedVehicles.js';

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
  const withChanges = ({ row, changes }) =>
    [
      listedName(row),
      ...Object.entries(changes).map(([field, value]) => `${field} → ${value ?? 'none'}`),
    ].join('; ');
  return [
    section('New', added.map(listedName)),
    section('Changed', changed.map(withChanges)),
    section(
      'No longer listed',
      unlisted.map(({ row }) => listedName(row)),
    ),
    ...(namesakes.length > 0
      ? [section('To review, as a new model has the same name', namesakes.map(listedName))]
      : []),
  ].join('\n');
}

/** Merges a copy of DGT's list of certified models into the catalog. */
export async function importList(table, options) {
  const listed = readListedVehicles(table);
  if (options.json) return JSON.stringify(listed, null, 2);

  const { files } = compileContent(options.content);
  const catalog = files.vehicles;
  const date = dateOfList(table.file, options, catalog.rows);
  const comparison = compare(catalog.rows, listed, date);
  console.log(`The list of ${date} has ${counted(listed.length, 'certificate')}.\n${describe(comparison)}`);
  if (options.dryRun) return 'Dry run: nothing was written.';

  const { added, changed, redated, unlisted } = comparison;
  const newRows = added.map((vehicle) => ({
    changes: { id: numberOf(vehicle), ...vehicle, certificateStatus: 'valid' },
  }));
  const edits = [...changed, ...redated, ...newRows];
  if (unlisted.length > 0) {
    const question = `Mark the ${counted(unlisted.length, 'vehicle')} no longer listed as "unknown"?`;
    if (await confirm(question, options)) edits.push(...unlisted);
    else console.log('Those no longer listed stay "valid", with their earlier date.');
  }
  if (edits.length === 0) return 'Nothing changed.';
  const sourced = ({ index, changes }) => ({
    index,
    place: table.file,
    changes: { ...changes, sourceRef: options.source, verifiedAt: date },
  });
  const save = prepareEdits(options.content, files, edits.map(sourced));
  save();
  return `Wrote ${catalog.file}: ${counted(edits.length, 'vehicle')} now dated ${date}.`;
}
