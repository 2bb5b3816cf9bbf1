import { legalDay } from '../../domain/check/legalDay.js';
import { compileContent } from '../compile.js';
import { confirm, counted, EditorError, progress, shortened } from '../terminal.js';
import { unguarded } from './cellGuard.js';
import { listedName, prepareEdits, section } from './edits.js';
import { cellOf, SHEET_FIELDS } from './sheetColumns.js';
import { doubtsAbout, sourceWarnings } from './sheetDoubts.js';
import { readSheetRows } from './sheetRows.js';

function describeChange({ row, changes, isOutdated }) {
  const shown = (source, field) => unguarded(cellOf(source, field)) || 'none';
  const fields = Object.keys(changes).map(
    (field) => `${field} ${shown(row, field)} → ${shown(changes, field)}`,
  );
  return [
    listedName(row),
    ...fields,
    ...(isOutdated ? ['changed in the catalog since the export'] : []),
  ].join('; ');
}

function vehicleAsRead({ row, changes }) {
  const merged = { ...row, ...changes };
  return Object.fromEntries(Object.keys(SHEET_FIELDS).map((field) => [field, merged[field] ?? undefined]));
}

/** Takes back a spreadsheet that `export` wrote. Rows and columns that it lacks stay as they are. */
export async function importSheet(table, options) {
  const { files } = compileContent(options.content);
  const { file, rows } = files.vehicles;
  const sheetRows = readSheetRows(table, rows);

  const added = sheetRows.filter(({ row }) => !row);
  const changed = sheetRows.filter(({ row, changes }) => row && Object.keys(changes).length > 0);
  const present = new Set(sheetRows.map(({ row }) => row));
  const absent = rows.flatMap((row, index) => (present.has(row) ? [] : { index, row, changes: null }));
  const removed = options.removeAbsent ? absent : [];
  const updatedAt = legalDay(new Date());
  const edits = [...changed, ...added].map((edit) => ({ ...edit, changes: { ...edit.changes, updatedAt } }));
  const save =
    edits.length + removed.length > 0 && prepareEdits(options.content, files, [...edits, ...removed]);
  if (options.json) return JSON.stringify(sheetRows.map(vehicleAsRead), null, 2);

  console.log(
    [
      `The spreadsheet has ${counted(sheetRows.length, 'vehicle')}.`,
      section(
        'New',
        added.map(({ changes }) => listedName(changes)),
      ),
      section('Changed', changed.map(describeChange)),
      options.removeAbsent
        ? section(
            'Removed',
            removed.map(({ row }) => listedName(row)),
          )
        : `Not in the file, and kept: ${absent.length}`,
    ].join('\n'),
  );
  if (!save) return 'Nothing changed.';
  const doubts = doubtsAbout(changed);
  const warnings = [...shortened([...sourceWarnings(changed)]), ...(options.dryRun ? doubts : [])];
  for (const warning of warnings) progress(`warning: ${warning}`);
  if (options.dryRun) return 'Dry run: nothing was written.';
  if (doubts.length > 0 && !(await confirm(`${doubts.join(' ')} Import?`, options))) {
    throw new EditorError('Nothing was written.');
  }
  save();
  return `Wrote ${file}.`;
}
