import { hasDigit } from './terms.js';

const SHORTEST_WORD = 4;
// By the number of slips. In a shorter name, one letter makes another model.
const SHORTEST_KEY = { 1: 5, 2: 8 };

export const startsAKey = (text, map) => !map.atPrefix(text).keys().next().done;

const withLettersSwapped = (word) =>
  [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));

/** The keys of a MiniSearch map that a word may be a slip for, likeliest first. */
export function meantBy(word, map, maxSlips = 1) {
  if (word.length < SHORTEST_WORD || hasDigit(word)) return [];
  const near = [...map.fuzzyGet(word, maxSlips)]
    .map(([key, [, slips]]) => ({ key, slips }))
    .filter(({ key, slips }) => key.length >= SHORTEST_KEY[slips])
    .sort((left, right) => left.slips - right.slips);
  return [...withLettersSwapped(word).filter((swapped) => map.has(swapped)), ...near.map(({ key }) => key)];
}
