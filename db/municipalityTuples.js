import { municipalitySearchKey } from '../domain/municipalityNames.js';

const SEARCH_COLUMNS = ['ineCode', 'name', 'province', 'searchKey', 'population'];
const RULE_COLUMNS = ['verified', 'verifiedAt', 'localRules', 'sourceRef', 'translations', 'councilUrl'];

/** The table's columns, and its rows as groups of equally long tuples. Columns left out take their default. */
export function municipalityTuples(rows) {
  // Nearly all have no rules or link, and SQLite's time goes on the values that it extracts.
  const plain = [];
  const withRules = [];
  for (const row of rows) {
    const { ineCode, name, otherNames, province, population } = row;
    const searched = [ineCode, name, province, municipalitySearchKey(name, otherNames), population];
    if (row.verified || row.councilUrl)
      withRules.push([...searched, ...RULE_COLUMNS.map((column) => row[column])]);
    else plain.push(searched);
  }
  return { columns: [...SEARCH_COLUMNS, ...RULE_COLUMNS], groups: [plain, withRules] };
}
