import {
  keyFragment,
  municipalitySearchKey,
  nameSpellings,
  queryWords,
} from '../domain/municipalityNames.js';
import { withDatabase } from './connection.js';

const LONGEST_QUERY = 120;
const NO_LIMIT = -1;
const SELECT_LISTED = 'SELECT ineCode, name, province, verified FROM municipalities';
const KEY_HAS = 'instr(searchKey, ?)';

const toListed = (row) => ({ ...row, verified: Boolean(row.verified) });

const joinSql = (parts, separator) => ({
  sql: parts.map((part) => part.sql).join(separator),
  values: parts.flatMap((part) => part.values),
});

const inNameOrProvince = ({ word, provinces }) => ({
  sql: `(${KEY_HAS} OR province IN (${provinces.map(() => '?')}))`,
  values: [word, ...provinces],
});

function closenessTo(words) {
  const phrase = words.join(' ');
  const startsWords = words.map(() => KEY_HAS).join(' AND ');
  return {
    sql: `CASE WHEN ${KEY_HAS} THEN 0 WHEN ${KEY_HAS} THEN 1 WHEN ${startsWords} THEN 2 ELSE 3 END`,
    values: [
      keyFragment.wholeName(phrase),
      keyFragment.nameStart(phrase),
      ...words.map(keyFragment.wordStart),
    ],
  };
}

/** Pairs each word with the provinces it may name. A lone word is always part of the municipality's name. */
async function toTerms(database, words) {
  const rows =
    words.length > 1 ? await database.getAllAsync('SELECT DISTINCT province FROM municipalities') : [];
  const keyed = rows.map(({ province }) => ({ province, key: municipalitySearchKey(province) }));
  return words.map((word) => ({
    word,
    provinces: keyed
      .filter(({ key }) => key.includes(keyFragment.wordStart(word)))
      .map((row) => row.province),
  }));
}

function matchingBestFirst(terms) {
  if (terms.length === 0) return { sql: 'ORDER BY searchKey, ineCode', values: [] };
  const words = terms.map((term) => term.word);
  const nameWords = terms.filter((term) => term.provinces.length === 0).map((term) => term.word);
  const mayNameProvince = nameWords.length > 0 && nameWords.length < words.length;
  const filter = joinSql(terms.map(inNameOrProvince), ' AND ');
  const order = joinSql((mayNameProvince ? [words, nameWords] : [words]).map(closenessTo), ', ');
  return {
    sql: `WHERE ${filter.sql} ORDER BY ${order.sql}, searchKey, ineCode`,
    values: [...filter.values, ...order.values],
  };
}

/** Exact names first, then names that start with the query, then its words in any order, then the rest. */
export async function searchMunicipalities(query, { limit = NO_LIMIT, offset = 0 } = {}) {
  if (query.length > LONGEST_QUERY) return [];
  const rows = await withDatabase(async (database) => {
    const { sql, values } = matchingBestFirst(await toTerms(database, queryWords(query)));
    return database.getAllAsync(`${SELECT_LISTED} ${sql} LIMIT ? OFFSET ?`, [...values, limit, offset]);
  });
  return rows.map(toListed);
}

export async function getMunicipality(ineCode) {
  const row = await withDatabase((database) =>
    database.getFirstAsync('SELECT * FROM municipalities WHERE ineCode = ?', [ineCode]),
  );
  if (!row) return null;
  const { searchKey, translations, ...municipality } = toListed(row);
  return { ...municipality, translations: JSON.parse(translations) };
}

const shareSpelling = (left, right) => nameSpellings(left).some((one) => nameSpellings(right).includes(one));

// The first two digits of a code are its province, however that is spelt.
const inSameProvince = (left, right) =>
  left.ineCode.startsWith(right.ineCode.slice(0, 2)) || shareSpelling(left.province, right.province);

/** The stored municipality with a place's code, or else the only one with its name in its province, or null. */
export const matchMunicipality = (place) =>
  withDatabase(async (database) => {
    const sameCode = await database.getFirstAsync(`${SELECT_LISTED} WHERE ineCode = ?`, [place.ineCode]);
    if (sameCode) return toListed(sameCode);
    const names = nameSpellings(place.name).map(keyFragment.wholeName);
    const namesakes = await database.getAllAsync(
      `${SELECT_LISTED} WHERE ${names.map(() => KEY_HAS).join(' OR ')}`,
      names,
    );
    const matches = namesakes.filter((row) => inSameProvince(row, place));
    return matches.length === 1 ? toListed(matches[0]) : null;
  });
