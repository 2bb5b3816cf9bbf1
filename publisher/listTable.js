import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { readFile, stat } from 'node:fs/promises';

import { compact } from '../utils/text.js';
import { EditorError } from './terminal.js';

const MAX_LIST_BYTES = 5_000_000;
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 30;
const REQUIRED_COLUMNS = ['brand', 'model', 'certificates'];
const HEADINGS = {
  brand: /^(marca|brand)$/,
  model: /^modelo?(y?version(es)?)?$/,
  version: /^version(es)?$/,
  certificates: /^(n|no|num|numero)?(del?)?certifica(dos?|cion|te)(no|number)?(vmp)?$/,
};

const CSV_OPTIONS = {
  info: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // Inch marks, as in 8,5".
  relax_quotes: true,
  ltrim: true,
  skip_records_with_empty_values: true,
};

const columnOf = (heading) => Object.keys(HEADINGS).find((name) => HEADINGS[name].test(compact(heading)));
const isHeader = ({ record }) =>
  REQUIRED_COLUMNS.every((name) => record.some((cell) => columnOf(cell) === name));

/** The file's records from its header on. The right delimiter is the one that shows the header. */
function recordsFromHeader(file, text) {
  const opening = { ...CSV_OPTIONS, to: MAX_TITLE_ROWS + 1, skip_records_with_error: true };
  const delimiter = DELIMITERS.find((each) => parse(text, { ...opening, delimiter: each }).some(isHeader));
  if (!delimiter) {
    throw new EditorError(
      `${file}: No header row with Marca, Modelo and Certificado VMP. Save the list as CSV, with its headings.`,
    );
  }
  try {
    const records = parse(text, { ...CSV_OPTIONS, delimiter });
    return records.slice(records.findIndex(isHeader));
  } catch (error) {
    throw error instanceof CsvError ? new EditorError(`${file}: ${error.message}`) : error;
  }
}

/** The rows of a CSV copy of DGT's list, as `{ line, brand, model, version, certificates, overflows }`. */
export async function readListTable(file) {
  if ((await stat(file)).size > MAX_LIST_BYTES) {
    throw new EditorError(`${file}: A list may take up to ${MAX_LIST_BYTES / 1e6} MB.`);
  }
  const bytes = await readFile(file);
  const text = iconv.decode(bytes, chardet.detect(bytes));
  const [header, ...records] = recordsFromHeader(file, text);
  const columns = header.record.map(columnOf);
  const repeated = header.record.find(
    (_, index) => columns[index] && columns.indexOf(columns[index]) < index,
  );
  if (repeated) throw new EditorError(`${file}: Two columns could be "${repeated}". Delete or rename one.`);

  return records
    .filter((record) => !isHeader(record))
    .map(({ record, info }) => ({
      ...Object.fromEntries(Object.keys(HEADINGS).map((name) => [name, record[columns.indexOf(name)] ?? ''])),
      line: info.lines,
      overflows: record.slice(columns.length).some((cell) => cell.trim()),
    }));
}
