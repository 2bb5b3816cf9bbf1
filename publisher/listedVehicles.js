import { fold } from '../utils/text.js';
import { nameWithVersion } from './difference.js';
import { readListTable } from './listTable.js';
import { EditorError, indented, progress, shortened } from './terminal.js';

export const NAME_FIELDS = ['brand', 'model', 'version'];

const VERSION_IN_MODEL = /^(.+?)(?: ?[-–—] ?| )versi[oó]n(?:es)?(?: ?: ?| )(.+)$/i;
// A laboratory's letter, U for a single unit, and four digits. Z marks a vehicle registered without one.
const CERTIFICATE = /\b([A-Y]U?)[ -]?(\d{4})\b/gi;
const ONLY_SEPARATORS = /^[ ,;/y–-]*$/i;
// What Spanish letters become in the wrong encoding, and any other script.
const GARBLED = /[\u0080-\u009f\ufffd¡-¥ń]|[ÂÃ][^ -~]|â€|[^\p{Script=Latin}\p{Script=Common}]/u;
const SWALLOWED_ROW = /[,;\t|]"?[A-Z]\d{4}.*[\r\n]/i;

const tidy = (cell) =>
  cell
    .normalize()
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\0-\x1f]+/g, ' ')
    .trim();

/** Letter case and accents are no change, and nor is the `5` that a spreadsheet makes of the model `5.0`. */
export function sameName(left, right) {
  const key = (name) => Number(name) || fold(name ?? '');
  return key(left) === key(right);
}

function faultIn(row, { brand, model, certificates }) {
  if (row.overflows) return 'More cells than headings. A cell that holds the separator needs quotes.';
  if (SWALLOWED_ROW.test(row.brand + row.model)) return 'A quote opened on an earlier line is not closed.';
  if (!brand) return 'The brand is empty.';
  if (!model) return 'The model is empty.';
  if (!certificates.match(CERTIFICATE) || !ONLY_SEPARATORS.test(certificates.replace(CERTIFICATE, ''))) {
    return `Expected certificate numbers such as A1055, but found "${certificates}".`;
  }
  const garbled = NAME_FIELDS.map((field) => tidy(row[field])).find((name) => GARBLED.test(name));
  return (
    garbled && `"${garbled}" is garbled or not in Latin letters. Correct it, or save the file as CSV UTF-8.`
  );
}

function vehiclesIn({ brand, model: modelCell, version: versionCell, certificates }) {
  const [, model = modelCell, version = versionCell || null] = VERSION_IN_MODEL.exec(modelCell) ?? [];
  return [...certificates.matchAll(CERTIFICATE)].map(([, letters, digits]) => ({
    brand,
    model,
    version,
    certificateNo: letters.toUpperCase() + digits,
  }));
}

/** One vehicle for each number in the list. A row that cannot be read stops it, or it would look withdrawn. */
export async function readListedVehicles(file) {
  const listed = new Map();
  const faults = [];
  for (const row of await readListTable(file)) {
    const cells = Object.fromEntries([...NAME_FIELDS, 'certificates'].map((name) => [name, tidy(row[name])]));
    const place = `${file}:${row.line}`;
    if (!cells.model && !`${cells.brand} ${cells.certificates}`.match(CERTIFICATE)) {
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
  if (listed.size === 0) throw new EditorError(`${file}: The list has no vehicles.`);
  return [...listed.values()];
}
