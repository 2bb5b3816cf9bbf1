// How far an ordinary word may be mistyped: one slip from four letters, and two from eight.
import { distance } from 'fastest-levenshtein';

const SHORTEST_WITH_SLIP = 4;
const SHORTEST_WITH_TWO_SLIPS = 8;

export const slipsForgiven = ({ length }) =>
  Number(length >= SHORTEST_WITH_SLIP) + Number(length >= SHORTEST_WITH_TWO_SLIPS);

const sortedLetters = (word) => [...word].sort().join('');

/** Edit distance, with two swapped letters as one slip. */
export function countSlips(typed, word) {
  const edits = distance(typed, word);
  return edits === 2 && sortedLetters(typed) === sortedLetters(word) ? 1 : edits;
}

export function resembles(typed, word) {
  const forgiven = slipsForgiven(typed);
  return Math.abs(typed.length - word.length) <= forgiven && countSlips(typed, word) <= forgiven;
}
