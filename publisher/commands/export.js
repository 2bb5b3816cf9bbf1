import { stringify } from 'csv-stringify/sync';
import { existsSync } from 'node:fs';

import { cellsOf, SHEET_COLUMNS, stampOf } from '../catalog/sheetColumns.js';
import { compileContent } from '../compile.js';
import { writeWhole } from '../files.js';
import { confirm, counted, EditorError } from '../terminal.js';

export async function exportCatalog(file, options) {
  if (!/\.csv$/i.test(file))
    throw new EditorError(`${file}: The export is a CSV file, so end its name with .csv.`);
  const { rows } = compileContent(options.content).files.vehicles;
  if (existsSync(file) && !(await confirm(`${file} exists, and may hold edits. Replace it?`, options))) {
    throw new EditorError('Nothing was written.');
  }
  const [delimiter, decimalMark] = options.decimalPoint ? [',', '.'] : [';', ','];
  const records = rows.map((row) => [...cellsOf(row, decimalMark), stampOf(row)]);
  writeWhole(
    file,
    // Excel needs the byte-order mark to read UTF-8, and LibreOffice splits at either separator outside quotes.
    stringify([SHEET_COLUMNS, ...records], {
      bom: true,
      delimiter,
      record_delimiter: 'windows',
      quoted_match: /[,;]/,
    }),
  );
  return `Wrote ${counted(rows.length, 'vehicle')} to ${file}.`;
}
