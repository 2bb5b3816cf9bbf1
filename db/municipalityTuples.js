import { municipalitySearchKey } from '../domain/municipalityNames.js';

const NAME_COLUMNS = ['ineCode', 'name', 'province', 'searchKey'];
const VERIFIED_COLUMNS = ['verified', 'verifiedAt', 'localRules', 'sourceRef', 'translations'];

/** The table's columns, and its rows as groups of equally long tuples. Columns left out take their default. */
export function municipalityTuples(rows) {
  // Nearly all are unverified, and SQLite's time goes on the values that it extracts.
  const unverified = [];
  const verified = [];
  for (const row of rows) {
    const names = [row.ineCode, row.name, row.province, municipalitySearchKey(row.name)];
    if (row.verified) verified.push([...names, ...VERIFIED_COLUMNS.map((column) => row[column])]);
    else unverified.push(names);
  }
  return { columns: [...NAME_COLUMNS, ...VERIFIED_COLUMNS], groups: [unverified, verified] };
}
