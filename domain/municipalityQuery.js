import { distance } from 'fastest-levenshtein';

import { fold } from '../utils/text.js';
import { ARTICLES, inReadingOrder, spellingsInKey } from './municipalityNames.js';

const NAME_PUNCTUATION = /[\s,.'’`´·/()-]+/;
const OPTIONAL_WORD = new RegExp(`^(${ARTICLES}|d|de|del|dels|des|do|da|i|y|ayuntamiento|capital|ciudad)$`);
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
const SHORTEST_WITH_SLIP = 4;
const SHORTEST_WITH_TWO_SLIPS = 8;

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
  if (word.length < SHORTEST_WITH_SLIP || /[^a-z]/.test(word)) return null;
  const length = word.length < SHORTEST_WITH_TWO_SLIPS ? 2 : 3;
  return { start: word.slice(0, length), end: word.slice(-length) };
}

const sortedLetters = (word) => [...word].sort().join('');

/** Edit distance, with two swapped letters as one slip. */
function countSlips(typed, word) {
  const edits = distance(typed, word);
  return edits === 2 && sortedLetters(typed) === sortedLetters(word) ? 1 : edits;
}

function resembles(typed, word) {
  const forgiven =
    Number(typed.length >= SHORTEST_WITH_SLIP) + Number(typed.length >= SHORTEST_WITH_TWO_SLIPS);
  return Math.abs(typed.length - word.length) <= forgiven && countSlips(typed, word) <= forgiven;
}

/** 0 to 2 for a slip in the whole name, 3 for one in a part of it, and Infinity for another name. */
function slipRank(typedWords, spelling) {
  const words = spelling.split(' ');
  const [typedName, name] = [typedWords.join(''), keyWords(words).join('')];
  if (resembles(typedName, name)) return countSlips(typedName, name);
  const hasWord = (typed) => words.some((word) => word.startsWith(typed) || resembles(typed, word));
  return typedWords.every(hasWord) ? 3 : Infinity;
}

/** The rows whose name the words may be a slip of, closest first. Equals keep their order. */
export function namedWithSlip(rows, words) {
  const typedWords = keyWords(words);
  return rows
    .map((row) => ({
      row,
      rank: Math.min(...spellingsInKey(row.searchKey).map((spelling) => slipRank(typedWords, spelling))),
    }))
    .filter(({ rank }) => rank < Infinity)
    .sort((left, right) => left.rank - right.rank)
    .map(({ row }) => row);
}
