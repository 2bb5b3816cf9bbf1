import { VEHICLE_FIELDS } from '../../domain/vehicleFields.js';
import { compact } from '../../utils/text.js';
import { sha256 } from '../release.js';
import {
  aliasesCell,
  certificateCell,
  dayCell,
  figureSourcesCell,
  flagCell,
  listCell,
  numberCell,
  textCell,
  wordCell,
} from './cellTypes.js';

const figureCell = (field) => ({ flag: flagCell, text: textCell })[field.type] ?? numberCell(field);

/** The spreadsheet's columns, each headed by its field of vehicles.yaml. The import sets `updatedAt` itself. */
export const SHEET_FIELDS = {
  id: textCell,
  brand: textCell,
  model: textCell,
  version: textCell,
  aliases: aliasesCell,
  factoryCodes: listCell(),
  certificateNo: certificateCell,
  certificateStatus: wordCell,
  use: wordCell,
  selfBalancing: flagCell,
  ...Object.fromEntries(VEHICLE_FIELDS.map((field) => [field.name, figureCell(field)])),
  sourceRef: textCell,
  verifiedAt: dayCell,
  figuresSourceRef: textCell,
  figuresTrust: wordCell,
  figureSources: figureSourcesCell,
};

/** The last column tells the import whether a row has changed in the catalog since it was exported. */
export const SHEET_COLUMNS = [...Object.keys(SHEET_FIELDS), 'exportStamp'];

const COLUMN_BY_HEADING = new Map(SHEET_COLUMNS.map((column) => [compact(column), column]));

export const sheetColumnOf = (heading) => COLUMN_BY_HEADING.get(compact(heading));

export function cellOf(row, field, decimalMark = ',') {
  const value = row[field] ?? null;
  return value === null ? '' : SHEET_FIELDS[field].write(value, { decimalMark });
}

export const cellsOf = (row, decimalMark) =>
  Object.keys(SHEET_FIELDS).map((field) => cellOf(row, field, decimalMark));

// The letter keeps a spreadsheet from taking it for a number.
export const stampOf = (row) => `x${sha256(JSON.stringify(cellsOf(row))).slice(0, 8)}`;
