// A borrowed number usually sits beside a name that the catalog lacks. All that shows of such a name is words
// that nothing explains, so they must be told from the words that dirt and wear make.
import { distance } from 'fastest-levenshtein';

import { isFiller, isVariant, tellsSistersApart } from '../../names/index.js';
import { resembles } from '../lexicon.js';
import { isCode } from '../match/nameHits.js';
import { termsOf } from '../match/scanIndex.js';
import { lineAround, mergeLookAlikes, overlap, strikeOut, textAt, textBetween, touchesAny } from '../page.js';
import { USUAL_CAPTIONS } from '../read/captions.js';
import { wordsOf } from '../read/readLabel.js';

// Scratches are read as short words, mostly in lower case, and a rivet as a zero. A misread caption or name
// keeps this share of its pairs of letters.
const CLEAN = { scratch: /^(?:\w?[a-z]|0)$/, captionShare: 0.8, nameShare: 0.7 };
const WORN = { scratch: /^(?:..?|.[^A-Z\d].|[^A-Z\d].{2,3})$/, captionShare: 0.55, nameShare: 0.4 };
const LOOKS_LIKE_A_NAME = /^[A-Z][a-z]{3,}$|[A-Z]{4}|^[A-Z]{3}$|^[A-Y]{1,3}\d{1,2}$/;
const TYPED_AROUND_A_NUMBER = /^(?:el|una?|con|que|pone|dice|tiene|lleva|my|the|is|says|plate)$/;

/** A shorter word resembles too much by chance. */
const LONG_WORD = 6;
const NO_NAME = { brands: [], hits: [], model: { hits: [] }, entry: { brands: [], models: [] } };

const isDocument = ({ kind }) => kind === 'dataSheet' || kind === 'certificate';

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
  if (
    /^\.?:/.test(label.rest.slice(end, end + 2)) ||
    (value.length > 3 && resembles(value, USUAL_CAPTIONS, captionShare))
  )
    return true;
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

function isNoise(label, word) {
  const { value, start } = word;
  if (isCaptioned(label, word)) {
    const opensItsField = !/\w/.test(label.rest.slice(lineAround(label.rest, start).start, start));
    if (opensItsField && value.length > 1) return false;
  } else if (isPartOfAnotherField(label, word)) return true;
  const { scratch } = isAmidWear(label, word) ? WORN : CLEAN;
  return !isCode(value) && scratch.test(textAt(label.page.text, word));
}

/** The words that this vehicle's name and number do not explain. */
function strangeWords(label, { entry, hits }) {
  const ownNumbers = label.numbers.filter(({ repairs }) => repairs.includes(entry.number));
  const meansNothing = (word) =>
    label.isTyped ? TYPED_AROUND_A_NUMBER.test(word.value) : isNoise(label, word);
  return wordsOf(strikeOut(label.rest, [...hits, ...ownNumbers])).filter(
    (word) => !isFiller(word.value) && !meansNothing(word),
  );
}

function isWornFormOf(label, { value }, terms) {
  const mayBeAnotherModel = label.isWorn && value.length > 3 ? isVariant : tellsSistersApart;
  if (value.length < 3 || mayBeAnotherModel(value)) return false;
  const isOneEditAway = terms.some((term) => distance(mergeLookAlikes(term), mergeLookAlikes(value)) <= 1);
  return isOneEditAway || resembles(value, terms, (label.isWorn ? WORN : CLEAN).nameShare);
}

/** Strange words that touch the model's name: "G2 Master". A variant word may have wrapped to the next line. */
export function wordsBeside(label, name = NO_NAME) {
  const { entry, hits, brands, model } = name;
  if (!model.whole) return [];
  const ofModel = hits.filter((hit) => !brands.includes(hit));
  const text = strikeOut(label.page.folded, ofModel);

  function touchesTheModel(word) {
    const gap = textBetween(text, model.whole, word).replace(/[ §()-]/g, '');
    if (word.start > model.whole.start) return !gap || (gap === '\n' && isVariant(word.value));
    const isItsCaption = isDocument(label) && lineAround(text, word.start).start === word.start;
    return !gap && !isItsCaption && (word.value.length > 2 || isCode(word.value));
  }
  const suffixes = [...termsOf(entry)].filter((term) => term.length === 2 && isFiller(term));
  const isHalfASuffix = ({ value }) => suffixes.some((suffix) => suffix.includes(value));
  return strangeWords(label, name).filter(
    (word) =>
      touchesTheModel(word) &&
      !isHalfASuffix(word) &&
      !isWornFormOf(label, word, [...entry.brands, ...entry.versions]),
  );
}

const knownParts = ({ brands, model }) => [...brands, ...model.hits.filter(({ term }) => term.length > 1)];

const isNextTo = (text, word, places) => places.some((place) => /^\W+$/.test(textBetween(text, place, word)));

/** A bare figure, or a letter or two, is a name only where a name is due: "NIU 300", "Modelo: 5", or a box of its own. */
function canBeAName(label, name, text, word) {
  const { brands, entry } = name;
  const { value, start } = word;
  const isModelCutShort = /^[a-z]$/.test(value) && entry.models.some(({ key }) => key.startsWith(value));
  if (isModelCutShort) return false;
  const brandsBefore = brands.filter(({ end }) => end < start);
  const fillsABox = value.length > 1 && textAt(text, lineAround(text, start)) === value;
  const known = knownParts(name);
  const isStrayPair = /^[a-z]{2}$/.test(value) && known.length > 0 && !isNextTo(text, word, known);
  const isWord = /[a-z]\w|\w[a-z]/.test(value) && !isStrayPair;
  return isWord || isCaptioned(label, word) || isNextTo(text, word, brandsBefore) || fillsABox;
}

/** Strange words where a missing brand or model would be: after its caption or, with no caption, anywhere. */
export function wordsInstead(label, name = NO_NAME) {
  if (label.kind === 'registerLabel' && !label.isTyped) return [];
  const { brands, hits, model, entry } = name;
  const hasBrand = brands.some((brand) => !label.brand || label.isWorn || overlap(brand, label.brand));
  const hasModel = model.whole && !brands.some((brand) => overlap(brand, model.whole) > 1);
  const text = strikeOut(label.rest, hits);
  const known = knownParts(name);
  const isPartlyKnown = known.length > 0;

  // After "Marca y modelo: NIU" the model may have wrapped, so a field with only the other part runs on.
  const placeOf = (field) =>
    field && !/\w/.test(textAt(text, field)) ? lineAround(text, field.end + 1) : field;
  const places = [...(hasBrand ? [] : [label.brand]), ...(hasModel ? [] : [placeOf(label.model)])];
  // Wear leaves odd words all over a label, so amid it only those next to the rest of the name count.
  const isWithinReach = (word) => !isAmidWear(label, word) || !isPartlyKnown || isNextTo(text, word, known);
  const ownTerms = [...entry.brands, ...(isPartlyKnown && !hasModel ? termsOf(entry) : [])];
  const isItsOwnNameWorn = (word) =>
    (isPartlyKnown || word.value.length >= LONG_WORD) && isWornFormOf(label, word, ownTerms);

  const words = strangeWords(label, name).filter(
    (word) =>
      places.some((place) => (place ? overlap(place, word) : isWithinReach(word))) && !isItsOwnNameWorn(word),
  );
  return words.some((word) => canBeAName(label, name, text, word)) ? words : [];
}
