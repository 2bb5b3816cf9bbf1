import { fold } from '../utils/text.js';
import { ARTICLES, inReadingOrder, keyFragment, spellingsInKey } from './municipalityNames.js';
import { countSlips, resembles, slipsForgiven } from './slips.js';

const NAME_PUNCTUATION = /[\s,.'’`´·/()-]+/;
const OPTIONAL_WORD = new RegExp(
  `^(${ARTICLES}|d|de|del|dels|des|do|da|i|y|ayuntamiento|capital|ciudad|provincia|espana|spain)$`,
);
const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'sant',
    sta: 'santa',
    sto: 'santo',
    pto: 'puerto',
    vva: 'villanueva',
    ftra: 'frontera',
  }),
);
const SLIP_IN_PART = 3;

/** Splits only at the punctuation that names have, so any other character must be found as typed. */
export const queryWords = (query) =>
  fold(inReadingOrder(query.trim()))
    .split(NAME_PUNCTUATION)
    .filter(Boolean)
    .map((word) => ABBREVIATIONS.get(word) ?? word);

/** The words that a name must have. People add, drop and translate the others: "El Ferrol", "Madrid capital". */
export function keyWords(words) {
  const kept = words.filter((word) => !OPTIONAL_WORD.test(word));
  return kept.length > 0 ? kept : words;
}

/** The start and end of the longest word, one of which a slip leaves whole. Null if no slip is forgiven in it. */
export function slipProofEnds(words) {
  const word = keyWords(words).reduce((longest, next) => (next.length > longest.length ? next : longest), '');
  if (slipsForgiven(word) === 0 || /[^a-z]/.test(word)) return null;
  const length = slipsForgiven(word) + 1;
  return { start: word.slice(0, length), end: word.slice(-length) };
}

/** 0 to 2 for a slip in the whole name, `SLIP_IN_PART` for one in a part of it, and Infinity for another name. */
function slipRank(typed, spelling) {
  const words = spelling.split(' ');
  const [name, shortName] = [words.join(''), keyWords(words).join('')];
  if (resembles(typed.shortName, shortName)) return countSlips(typed.shortName, shortName);
  if (resembles(typed.name, name)) return countSlips(typed.name, name);
  const hasWord = (key) => words.some((word) => word.startsWith(key) || resembles(key, word));
  return typed.keys.every(hasWord) ? SLIP_IN_PART : Infinity;
}

/** The rows whose name the words may be a slip of, closest first. Equals keep their order. */
function namedWithSlip(rows, words, worstRank) {
  const keys = keyWords(words);
  const typed = { keys, name: words.join(''), shortName: keys.join('') };
  return rows
    .map((row) => ({
      row,
      rank: Math.min(...spellingsInKey(row.searchKey).map((spelling) => slipRank(typed, spelling))),
    }))
    .filter(({ rank }) => rank <= worstRank)
    .sort((left, right) => left.rank - right.rank)
    .map(({ row }) => row);
}

export const startsAWord = (words, { searchKey }) =>
  keyWords(words).some((word) => searchKey.includes(keyFragment.wordStart(word)));

/**
 * The rows that match as typed, and those candidates that the words may be a slip of. A slip comes before a match
 * in the middle of a word: "Lleda" is Lleida before it is Silleda.
 */
export function withSlips(asTyped, candidates, words) {
  if (asTyped.length === 0) return namedWithSlip(candidates, words, SLIP_IN_PART);
  const slips = namedWithSlip(candidates, words, 1);
  const rows = startsAWord(words, asTyped[0]) ? [...asTyped, ...slips] : [...slips, ...asTyped];
  return [...new Map(rows.map((row) => [row.ineCode, row])).values()];
}
