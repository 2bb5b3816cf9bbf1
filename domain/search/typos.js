const SHORTEST_MENDED = 5;
const SHORTEST_WITH_TWO_SLIPS = 8;

const sortedLetters = (word) => [...word].sort().join('');

export const startsAKey = (text, map) => !map.atPrefix(text).keys().next().done;

/**
 * The keys of a MiniSearch map that a word may be a slip for. Short keys are left alone, since one letter makes
 * another model of them, unless two letters have only changed places.
 */
export function meantBy(word, map) {
  if (word.length < SHORTEST_MENDED - 1 || /\d/.test(word)) return [];
  const isSlip = (key, distance) =>
    key.length >= (distance === 1 ? SHORTEST_MENDED : SHORTEST_WITH_TWO_SLIPS) ||
    sortedLetters(key) === sortedLetters(word);
  return [...map.fuzzyGet(word, 2)]
    .filter(([key, [, distance]]) => isSlip(key, distance))
    .sort(([, [, left]], [, [, right]]) => left - right)
    .map(([key]) => key);
}
