import {
  keyFragment,
  municipalitySearchKey,
  nameSpellings,
  provinceCode,
  shareSpelling,
} from '../domain/municipalityNames.js';
import { keyWords, queryWords, slipProofEnds, startsAWord, withSlips } from '../domain/municipalityQuery.js';
import { withDatabase } from './connection.js';

const LONGEST_QUERY = 120;
const FEW_MATCHES = 5;
const ALL_ROWS = Number.MAX_SAFE_INTEGER;
const SELECT_LISTED = 'SELECT ineCode, name, province, verified, searchKey FROM municipalities';
const LARGEST_FIRST = 'population DESC, searchKey, ineCode';
const KEY_HAS = 'instr(searchKey, ?)';

const toListed = ({ searchKey, ...row }) => ({ ...row, verified: Boolean(row.verified) });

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

async function matchingBestFirst(database, words) {
  if (words.length === 0) return { sql: `ORDER BY ${LARGEST_FIRST}`, values: [] };
  const terms = await toTerms(database, keyWords(words));
  const nameWords = terms.filter((term) => term.provinces.length === 0).map((term) => term.word);
  const hasOtherWords = nameWords.length > 0 && nameWords.length < words.length;
  const filter = joinSql(terms.map(inNameOrProvince), ' AND ');
  const order = joinSql((hasOtherWords ? [words, nameWords] : [words]).map(closenessTo), ', ');
  return {
    sql: `WHERE ${filter.sql} ORDER BY ${order.sql}, ${LARGEST_FIRST}`,
    values: [...filter.values, ...order.values],
  };
}

/** SQLite narrows the names first, since comparing all 8,000 in JavaScript would stall a phone. */
function slipCandidates(database, words, { skipsVillages }) {
  const ends = slipProofEnds(words);
  if (!ends) return [];
  const size = skipsVillages ? 'population > 0 AND' : '';
  return database.getAllAsync(
    `${SELECT_LISTED} WHERE ${size} (${KEY_HAS} OR ${KEY_HAS}) ORDER BY ${LARGEST_FIRST}`,
    [keyFragment.wordStart(ends.start), keyFragment.wordEnd(ends.end)],
  );
}

/**
 * Exact names first, then names that start with the query, then its words in any order, then the rest; the
 * larger town first in each. Slips are added when few names match as typed, but those of villages only when no
 * name has a word that starts as typed.
 */
export async function searchMunicipalities(query, { limit = ALL_ROWS, offset = 0 } = {}) {
  if (query.length > LONGEST_QUERY) return [];
  const words = queryWords(query);
  const rows = await withDatabase(async (database) => {
    const { sql, values } = await matchingBestFirst(database, words);
    const readPage = (...page) =>
      database.getAllAsync(`${SELECT_LISTED} ${sql} LIMIT ? OFFSET ?`, [...values, ...page]);
    const page = await readPage(limit, offset);
    const asTyped = offset === 0 && limit > FEW_MATCHES ? page : await readPage(FEW_MATCHES + 1, 0);
    if (asTyped.length > FEW_MATCHES) return page;
    const skipsVillages = asTyped.some((row) => startsAWord(words, row));
    const candidates = await slipCandidates(database, words, { skipsVillages });
    return withSlips(asTyped, candidates, words).slice(offset, offset + limit);
  });
  return rows.map(toListed);
}

export async function getMunicipality(ineCode) {
  const row = await withDatabase((database) =>
    database.getFirstAsync('SELECT * FROM municipalities WHERE ineCode = ?', [ineCode]),
  );
  if (!row) return null;
  const { translations, ...municipality } = toListed(row);
  return { ...municipality, translations: JSON.parse(translations) };
}

const inSameProvince = (left, right) =>
  provinceCode(left.ineCode) === provinceCode(right.ineCode) || shareSpelling(left.province, right.province);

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
