import { findCertificateNumbers } from '../../domain/certificateNumber.js';
import { compact, fold } from '../../utils/text.js';
import { nameWithVersion } from '../difference.js';
import { EditorError, indented, progress, shortened } from '../terminal.js';
import { looksRewritten, rewrittenFault, unguarded } from './cellGuard.js';
import { garbledFault, nameColumns, tidy, TOO_MANY_CELLS } from './csvTable.js';

export const NAME_FIELDS = ['brand', 'model', 'version'];

const REQUIRED_COLUMNS = ['brand', 'model', 'certificates'];
const HEADINGS = {
  brand: /^(marca|brand)$/,
  model: /^modelo?(y?version(es)?)?$/,
  version: /^version(es)?$/,
  certificates: /^(n|no|num|numero)?(del?)?certifica(dos?|cion|te)(no|number)?(vmp)?$/,
};
const VERSION_IN_MODEL = /^(.+?)(?: ?[-–—] ?| )versi[oó]n(?:es)?(?: ?: ?| )(.+)$/i;
const ONLY_SEPARATORS = /^[ ,;/y–-]*$/i;
const SWALLOWED_ROW = /[,;\t|]"?[A-Z]\d{4}.*[\r\n]/i;

export function listColumnOf(heading) {
  const key = compact(heading);
  return Object.keys(HEADINGS).find((name) => HEADINGS[name].test(key));
}

export function isListHeader(cells) {
  const columns = cells.map(listColumnOf);
  return REQUIRED_COLUMNS.every((name) => columns.includes(name));
}

const certificatesIn = (cell) => findCertificateNumbers(cell).filter(({ kind }) => kind !== 'uncertified');

function holdsOnlyCertificates(cell) {
  const found = certificatesIn(cell);
  const rest = found.reduceRight((text, { start, end }) => text.slice(0, start) + text.slice(end), cell);
  return found.length > 0 && ONLY_SEPARATORS.test(rest);
}

/** Letter case and accents are no change, and nor is the `5` that a spreadsheet makes of the model `5.0`. */
export function sameName(left, right) {
  const key = (name) => Number(name) || fold(name ?? '');
  return key(left) === key(right);
}

function faultIn(row, { brand, model, certificates }) {
  if (row.overflows) return TOO_MANY_CELLS;
  if (SWALLOWED_ROW.test(row.brand + row.model)) return 'A quote opened on an earlier line is not closed.';
  if (!brand) return 'The brand is empty.';
  if (!model) return 'The model is empty.';
  if (!holdsOnlyCertificates(certificates)) {
    return `Expected certificate numbers such as A1055, but found "${certificates}".`;
  }
  const names = NAME_FIELDS.map((field) => tidy(row[field]));
  return names
    .map((name) => (looksRewritten(name) ? rewrittenFault(name) : garbledFault(name)))
    .find(Boolean);
}

function vehiclesIn({ brand, model: modelCell, version: versionCell, certificates }) {
  const [, model = modelCell, version = versionCell || null] = VERSION_IN_MODEL.exec(modelCell) ?? [];
  return certificatesIn(certificates).map(({ number }) => ({ brand, model, version, certificateNo: number }));
}

function namedRows(table) {
  const { columns, unknown } = nameColumns(table, listColumnOf);
  if (unknown.length > 0) {
    progress(
      `warning: Not read from DGT's list: ${unknown.join(', ')}. To edit figures, start from "export".`,
    );
  }
  return table.rows.map(({ cells, ...row }) => ({
    ...row,
    ...Object.fromEntries(Object.keys(HEADINGS).map((name) => [name, cells[columns.indexOf(name)] ?? ''])),
  }));
}

/** One vehicle for each number in the list. A row that cannot be read stops it, or it would look withdrawn. */
export function readListedVehicles(table) {
  const listed = new Map();
  const faults = [];
  for (const row of namedRows(table)) {
    const cells = Object.fromEntries(
      [...NAME_FIELDS, 'certificates'].map((name) => [name, unguarded(tidy(row[name]))]),
    );
    const { place } = row;
    if (!cells.model && certificatesIn(`${cells.brand} ${cells.certificates}`).length === 0) {
      progress(`${place}: Skipped "${cells.brand}", which has no model or certificate number.`);
      continue;
    }
    const fault = faultIn(row, cells);
    if (fault) faults.push(`${place}: ${fault}`);
    for (const vehicle of fault ? [] : vehiclesIn(cells)) {
      const earlier = listed.get(vehicle.certificateNo);
      if (!earlier) listed.set(vehicle.certificateNo, vehicle);
      else if (!NAME_FIELDS.every((field) => sameName(earlier[field], vehicle[field]))) {
        faults.push(`${place}: ${vehicle.certificateNo} is already listed for ${nameWithVersion(earlier)}.`);
      }
    }
  }
  if (faults.length > 0) throw new EditorError(`The list cannot be read:\n${indented(shortened(faults))}`);
  if (listed.size === 0) throw new EditorError(`${table.file}: The list has no vehicles.`);
  return [...listed.values()];
}
