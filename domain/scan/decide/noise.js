// Tells the words that dirt and wear make from words that are printed.
import { distance } from 'fastest-levenshtein';

import { isVariant, tellsSistersApart } from '../../names/index.js';
import { resembles } from '../lexicon.js';
import { isCode } from '../match/nameHits.js';
import { lineAround, mergeLookAlikes, textAt, touchesAny } from '../page.js';
import { USUAL_CAPTIONS } from '../read/captions.js';

// Scratches are read as short words, mostly in lower case, and a rivet as a zero. A misread caption or name
// keeps this share of its pairs of letters.
const CLEAN = { scratch: /^(?:\w?[a-z]|0)$/, captionShare: 0.8, nameShare: 0.7 };
const WORN = { scratch: /^(?:..?|.[^A-Z\d].|[^A-Z\d].{2,3})$/, captionShare: 0.55, nameShare: 0.4 };
const LOOKS_LIKE_A_NAME = /^[A-Z][a-z]{3,}$|[A-Z]{4}|^[A-Z]{3}$|^[A-Y]{1,3}\d{1,2}$/;

/** A shorter word resembles too much by chance. */
export const LONG_WORD = 6;

export const isDocument = ({ kind }) => kind === 'dataSheet' || kind === 'certificate';

export const isCaptioned = ({ brand, model }, word) => touchesAny(word, [brand, model]);

/** Wear is patchy: a capitalised word on a line with no flaw is print, however worn the rest of the label is. */
export function isAmidWear({ isWorn, flaws, page }, word) {
  const isCrisp =
    /^[A-Z\d]./.test(textAt(page.text, word)) && !touchesAny(lineAround(page.text, word.start), flaws);
  return isWorn && !isCrisp;
}

function isPartOfAnotherField(label, word) {
  const { value, start, end } = word;
  const { captionShare } = label.isWorn && value.length >= LONG_WORD ? WORN : CLEAN;
  const hasAColon = /^\.?:/.test(label.rest.slice(end, end + 2));
  if (hasAColon || (value.length > 3 && resembles(value, USUAL_CAPTIONS, captionShare))) return true;
  if (touchesAny(word, label.nameRows)) return false;
  const sharesALine = touchesAny(lineAround(label.rest, start), label.otherFields);
  // A document has one field to a row, most of them figures, but a plate's name may share a line with one.
  if (isDocument(label)) return sharesALine || /^\d{4}$/.test(value);
  if (!sharesALine) return false;
  const isItsBrokenValue = (caption) =>
    ['serial', 'certificate'].includes(caption.field) &&
    /^[^\w§\n]*[a-z]*\d\w*$/.test(label.rest.slice(caption.end, end));
  if (label.otherFields.some(isItsBrokenValue)) return true;
  return isAmidWear(label, word) && !LOOKS_LIKE_A_NAME.test(textAt(label.page.text, word));
}

/** A scratch, or what is left of a caption or of its value. */
export function isNoise(label, word) {
  const { value, start } = word;
  if (isCaptioned(label, word)) {
    const opensItsField = !/\w/.test(label.rest.slice(lineAround(label.rest, start).start, start));
    if (opensItsField && value.length > 1) return false;
  } else if (isPartOfAnotherField(label, word)) return true;
  const { scratch } = isAmidWear(label, word) ? WORN : CLEAN;
  return !isCode(value) && scratch.test(textAt(label.page.text, word));
}

/** Whether the word is a misreading of one of these terms: "MIU" for NIU, but never "XL2" for XL3. */
export function isWornFormOf(label, { value }, terms) {
  const mayBeAnotherModel = label.isWorn && value.length > 3 ? isVariant : tellsSistersApart;
  if (value.length < 3 || mayBeAnotherModel(value)) return false;
  const isOneEditAway = terms.some((term) => distance(mergeLookAlikes(term), mergeLookAlikes(value)) <= 1);
  return isOneEditAway || resembles(value, terms, (label.isWorn ? WORN : CLEAN).nameShare);
}
