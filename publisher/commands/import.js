import { readCsvTable } from '../catalog/csvTable.js';
import { importList } from '../catalog/importList.js';
import { importSheet } from '../catalog/importSheet.js';
import { isListHeader, listColumnOf } from '../catalog/listedVehicles.js';
import { sheetColumnOf } from '../catalog/sheetColumns.js';
import { EditorError, progress } from '../terminal.js';

/** Both kinds of file may name a brand, a model, a number and an id. Any other column of ours marks our own. */
function isSheetHeader(cells) {
  const ours = cells.filter(sheetColumnOf);
  const isOursOnly = (cell) => !listColumnOf(cell) && sheetColumnOf(cell) !== 'id';
  // A figureSources cell names columns too, but never these.
  const namesVehicles = ours.some((cell) => ['id', 'model', 'certificateNo'].includes(sheetColumnOf(cell)));
  return namesVehicles && ours.length > 1 && (!isListHeader(cells) || ours.some(isOursOnly));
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
