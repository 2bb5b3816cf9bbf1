import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';

import { readUpTo } from '../files.js';
import { EditorError } from '../terminal.js';

/**
 * @typedef {object} CsvTable
 * @property {string} file
 * @property {string[]} headings
 * @property {{ place: string, cells: string[], overflows: boolean }[]} rows A `place` is `file:line`.
 */

const MAX_CSV_BYTES = 10_000_000;
const ENCODING_SAMPLE_BYTES = 300_000;
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 30;
// What Spanish letters become in the wrong encoding, and any other script.
const GARBLED = /[\u0080-\u009f\ufffd¡-¥ń]|[ÂÃ][^ -~]|â€|[^\p{Script=Latin}\p{Script=Common}]/u;

const CSV_OPTIONS = {
  info: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // Inch marks, as in 8,5".
  relax_quotes: true,
  ltrim: true,
  skip_records_with_empty_values: true,
};

export const TOO_MANY_CELLS = 'More cells than headings. A cell that holds the separator needs quotes.';

/** Without invisible characters, line breaks or spare spaces. */
export const tidy = (cell) =>
  cell
    .normalize()
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\0-\x1f]+/g, ' ')
    .trim();

export const garbledFault = (text) =>
  GARBLED.test(text) &&
  `"${text}" is garbled or not in Latin letters. Correct it, or save the file as CSV UTF-8.`;

/**
 * The rows under the first one that `isHeader(cells)` accepts. The right delimiter is the one that shows it.
 * @returns {CsvTable | null}
 */
export function readCsvTable(file, isHeader) {
  const bytes = readUpTo(file, MAX_CSV_BYTES);
  const text = iconv.decode(bytes, chardet.detect(bytes.subarray(0, ENCODING_SAMPLE_BYTES)));
  const heads = ({ record }) => isHeader(record);
  const opening = { ...CSV_OPTIONS, to: MAX_TITLE_ROWS + 1, skip_records_with_error: true };
  const delimiter = DELIMITERS.find((each) => parse(text, { ...opening, delimiter: each }).some(heads));
  if (!delimiter) return null;
  try {
    const records = parse(text, { ...CSV_OPTIONS, delimiter });
    const [{ record: headings }, ...below] = records.slice(records.findIndex(heads));
    const rows = below
      .filter((each) => !heads(each))
      .map(({ record, info }) => ({
        place: `${file}:${info.lines}`,
        cells: headings.map((_, index) => record[index] ?? ''),
        overflows: record.slice(headings.length).some((cell) => cell.trim()),
      }));
    return { file, headings, rows };
  } catch (error) {
    throw error instanceof CsvError ? new EditorError(`${file}: ${error.message}`) : error;
  }
}

/** Each heading's column, as `columnOf(heading)` names it, and the headings of filled columns that have none. */
export function nameColumns({ file, headings, rows }, columnOf) {
  const columns = headings.map(columnOf);
  const repeated = headings.find((_, index) => columns[index] && columns.indexOf(columns[index]) < index);
  if (repeated) throw new EditorError(`${file}: Two columns could be "${repeated}". Delete or rename one.`);
  const unknown = headings.filter(
    (_, index) => !columns[index] && rows.some(({ cells }) => tidy(cells[index])),
  );
  return { columns, unknown: unknown.map(tidy) };
}
