import { readCsvTable } from '../catalog/csvTable.js';
import { importList } from '../catalog/importList.js';
import { importSheet } from '../catalog/importSheet.js';
import { isListHeader, listColumnOf } from '../catalog/listedVehicles.js';
import { sheetColumnOf } from '../catalog/sheetColumns.js';
import { EditorError, progress } from '../terminal.js';

/** Both kinds of file may name a brand, a model and a number. Any other column of ours marks our own. */
function isSheetHeader(cells) {
  const columns = cells.map(sheetColumnOf).filter(Boolean);
  // A figureSources cell names columns too, but never these.
  const namesVehicles = columns.some((column) => ['id', 'model', 'certificateNo'].includes(column));
  // A copy of DGT's list may number its rows under "ID", but its own headings are not ours.
  const isOursOnly = (cell) =>
    sheetColumnOf(cell) === 'id'
      ? columns.includes('certificateNo')
      : sheetColumnOf(cell) && !listColumnOf(cell);
  return namesVehicles && columns.length > 1 && (!isListHeader(cells) || cells.some(isOursOnly));
}

export function importCsv(file, options) {
  progress(`Reading ${file}…`);
  const table = readCsvTable(file, (cells) => isListHeader(cells) || isSheetHeader(cells));
  if (!table) {
    throw new EditorError(
      `${file}: No header row, either of DGT's list (Marca, Modelo, Certificado VMP) or of an exported catalog ` +
        '(id, brand, model…). Save the file as CSV, with its headings.',
    );
  }
  return (isSheetHeader(table.headings) ? importSheet : importList)(table, options);
}
