// Tells a name that is printed from the same letters turning up by chance.
import { followsLeadIn } from './phraseSearch.js';

/** Shorter names turn up by chance, inside other words and in dirt. */
const SAFE_LENGTH = 5;
/** A name stands without other evidence when it has this many characters for each edit. */
const CLEAR_LENGTH_PER_EDIT = 6;
/** Longer models are no everyday words, so they need no sign that the text is about a scooter. */
const UNMISTAKABLE_LENGTH = 10;
const FACTORY_CODE = /[a-z].*\d|\d.*[a-z]/;

const isClear = (hit) =>
  hit.opens &&
  (hit.closes || (hit.phrase.ownLength > SAFE_LENGTH && hit.edits === 0)) &&
  !hit.insideNumber &&
  (hit.edits + hit.lookAlikes / 2) * CLEAR_LENGTH_PER_EDIT <= hit.phrase.length;

export const isPossibleBrand = (hit) =>
  hit.phrase.ownLength > SAFE_LENGTH ||
  (hit.opens && (hit.edits === 0 || hit.closes || hit.phrase.length >= SAFE_LENGTH));

/** The text has a scooter's vocabulary, or is little more than this name. */
const speaksOfScooters = (page, { phrase }) =>
  page.hasScooterCue || phrase.length * (phrase.length < SAFE_LENGTH ? 2 : 3) >= page.length;

/** Short brands are everyday words (Ice, Lime, Seat), so they need a scooter's label around them. */
export const brandStandsAlone = (page, hit) =>
  isClear(hit) &&
  ((hit.phrase.length >= SAFE_LENGTH && hit.edits === 0) ||
    (hit.lookAlikes === 0 && speaksOfScooters(page, hit)));

export function modelStandsAlone(page, hit) {
  const { modelOf, uncommonLength, chars } = hit.phrase;
  if (modelOf.length === 0 || !isClear(hit)) return false;
  const isCode = uncommonLength >= SAFE_LENGTH && hit.edits === 0 && hit.closes && FACTORY_CODE.test(chars);
  return isCode || uncommonLength >= UNMISTAKABLE_LENGTH || speaksOfScooters(page, hit);
}

/** Where even a lone letter or a common word is a name: after a caption, or as the whole line. */
export const fillsAField = ({ phrase, line, from }) =>
  followsLeadIn(line, from) || line.chars === phrase.chars;

/** A short model must be a word of its own, though it may run into its brand or version. */
export function isPossibleModel(page, entry, brandHits, hit) {
  const { phrase, line, from, to } = hit;
  if (phrase.length - hit.edits >= SAFE_LENGTH && !hit.insideNumber) return true;
  const followsBrand = brandHits.some((brand) =>
    page.find(brand.phrase).some((other) => other.line === line && other.to === from),
  );
  const opens =
    followsBrand || (phrase.length > 1 && phrase.uncommonLength > 0 ? hit.opens : fillsAField(hit));
  const meetsVersion = (start) => line.chars.startsWith(start, to);
  return opens && (hit.closes || phrase.length > SAFE_LENGTH || entry.versionStarts.some(meetsVersion));
}

export const isWholeWord = (hit) =>
  hit.phrase.length >= SAFE_LENGTH || (hit.edits === 0 && hit.opens && hit.closes);

/** Dirt makes many two-character words, so those count only as a code read as printed ("G2"). */
export const isTellingWord = (hit) =>
  isWholeWord(hit) &&
  !hit.insideNumber &&
  (hit.phrase.length > 2 || (hit.lookAlikes === 0 && FACTORY_CODE.test(hit.phrase.chars)));
