// Tells a name that is printed from the same letters turning up by chance.
import { findTerms } from '../lexicon.js';
import { overlap, textAt, touchesAny } from '../page.js';

/**
 * @typedef {import('../lexicon.js').Hit & object} NameHit
 * @property {string} read Its letters and digits as they were read.
 * @property {boolean} opens No unexplained character touches its start.
 * @property {boolean} closes Nor its end.
 */

/** Shorter names turn up by chance, inside other words and in dirt. */
const SAFE_LENGTH = 5;
/** Longer names are no everyday words, so they need no sign that the text is about a scooter. */
const UNMISTAKABLE_LENGTH = 7;

/** No label has more, and comparing hits with each other takes long in a text that is all names. */
const MAX_HITS = 150;

export const isCode = (word) => /[a-z]\d|\d[a-z]/.test(word);

/** A name may hold a whole caption ("Pure Electric"), but not part of one ("G2 Max" in "G2 Max load"). */
function cutsInto(hit, { start, end, edits = 0 }) {
  const shared = overlap(hit, { start, end });
  const holdsIt = shared === end - start && hit.end - hit.start - hit.edits > shared - edits;
  return !holdsIt && shared >= Math.min(2, hit.term.length);
}

/** @returns {NameHit[]} Best fit first. */
export function findNameHits(lexicon, { page, explained, asides, rest }) {
  const isEdge = (offset, inside) =>
    !/\w/.test(page.folded.charAt(offset)) || (rest[offset] === '§' && rest[inside] !== '§');
  return findTerms(lexicon, page)
    .filter((hit) => !explained.some((place) => cutsInto(hit, place)) && !touchesAny(hit, asides))
    .map((hit) => ({
      ...hit,
      read: textAt(page.folded, hit).replace(/[^a-z0-9+]/g, ''),
      opens: isEdge(hit.start - 1, hit.start),
      closes: isEdge(hit.end, hit.end - 1),
    }))
    .filter(({ term, opens, closes }) => term.length > 2 || opens || closes)
    .slice(0, MAX_HITS);
}

/** Whether it is a word of its own, or is parted from the text around it by these neighbours. */
export const standsApart = (hit, neighbours) =>
  (hit.opens || neighbours.some(({ end }) => end === hit.start)) &&
  (hit.closes || neighbours.some(({ start }) => start === hit.end));

/** A long name may have lost the spaces around it. It does not end just inside the next word, as "4 Pro 2|1AH". */
export const mayRunOn = ({ page }, hit) =>
  hit.fit >= SAFE_LENGTH &&
  /[a-z]/.test(hit.read) &&
  (hit.closes || !/ \w{1,4}$/.test(textAt(page.folded, hit)));

/** Whether a brand or a model is surely printed, with nothing else to back it. */
export function isClear(label, { term, read, edits, fit, opens, closes }) {
  const isLongAndExact = edits === 0 && term.length > SAFE_LENGTH;
  const isLegible = read === term || fit > SAFE_LENGTH - 1;
  if (!isLongAndExact && !(opens && closes && isLegible)) return false;
  // Many names are everyday words too (Ice, Lime, Seat, Raptor).
  const isMostOfTheText = 2 * term.length >= label.page.packed.length;
  return label.isAboutScooters || isMostOfTheText || fit >= UNMISTAKABLE_LENGTH;
}
