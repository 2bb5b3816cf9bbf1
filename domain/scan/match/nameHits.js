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
export const SAFE_LENGTH = 5;
/** A name stands without other evidence when it has this many characters for each edit. */
const CLEAR_LENGTH_PER_EDIT = 6;
/** Longer names are no everyday words, so they need no sign that the text is about a scooter. */
const UNMISTAKABLE_LENGTH = 10;
const WORD_CHARACTER = /[a-z0-9]/;

export const isCode = (word) => /[a-z]\d|\d[a-z]/.test(word);

/** A name may hold a whole caption ("Pure Electric"), but not part of one ("G2 Max" in "G2 Max load"). */
function cutsInto(hit, place) {
  const holdsIt =
    hit.start <= place.start &&
    hit.end >= place.end &&
    hit.end - hit.start - hit.edits > place.end - place.start - (place.edits ?? 0);
  return !holdsIt && overlap(hit, place) >= Math.min(2, hit.term.length);
}

/** @returns {NameHit[]} Best fit first. */
export function findNameHits(lexicon, { page, explained, asides, numbers }) {
  const isEdge = (offset) =>
    !WORD_CHARACTER.test(page.folded.charAt(offset)) ||
    [...explained, ...numbers].some(({ start, end }) => offset === start || offset === end - 1);
  // A model may have a number's shape (ENGWE Y1000), so a name may be all of one.
  const fields = [
    ...explained,
    ...numbers.filter(({ exact, firm }) => exact && firm).map((place) => ({ ...place, edits: 1 })),
  ];
  return findTerms(lexicon, page)
    .filter((hit) => !fields.some((place) => cutsInto(hit, place)) && !touchesAny(hit, asides))
    .map((hit) => ({
      ...hit,
      read: textAt(page.folded, hit).replace(/[^a-z0-9+]/g, ''),
      opens: isEdge(hit.start - 1),
      closes: isEdge(hit.end),
    }));
}

/** Whether it is a word of its own, or is parted from the text around it by these neighbours. */
export const standsApart = (hit, neighbours) =>
  (hit.opens || neighbours.some(({ end }) => end === hit.start)) &&
  (hit.closes || neighbours.some(({ start }) => start === hit.end));

/** A long name may have lost the spaces around it. It does not end just inside the next word, as "4 Pro 2|1AH". */
export const mayRunOn = ({ page }, hit) =>
  hit.fit >= SAFE_LENGTH &&
  /[a-z]/.test(hit.read) &&
  (hit.closes || !/ \w\w?$/.test(textAt(page.folded, hit)));

/** Whether a brand or a model is surely printed, with nothing else to back it. */
export function isClear(label, hit) {
  const { term, read, edits, opens, closes } = hit;
  const isLong = term.length > SAFE_LENGTH;
  if (!(isLong && edits === 0 ? opens || closes : opens && closes)) return false;
  if (edits * CLEAR_LENGTH_PER_EDIT > term.length || (term.length < SAFE_LENGTH && read !== term))
    return false;
  if (!/[a-z]/.test(read) && edits > 0) return false;
  // Many names are everyday words too (Ice, Lime, Seat, Raptor).
  const isMostOfTheText = 2 * term.length >= label.page.shape.length;
  return (
    label.isAboutScooters ||
    isMostOfTheText ||
    term.length >= UNMISTAKABLE_LENGTH ||
    (isLong && edits === 0 && isCode(term))
  );
}
