// A borrowed number usually sits beside a name that the catalog lacks. All that shows of such a name is words
// that nothing explains, beside the right name or instead of it.
import { isFiller, isVariant } from '../../names/index.js';
import { isCode } from '../match/nameHits.js';
import { termsOf } from '../match/scanIndex.js';
import { lineAround, overlap, strikeOut, textAt, textBetween } from '../page.js';
import { wordsOf } from '../read/readLabel.js';
import { isAmidWear, isCaptioned, isDocument, isNoise, isWornFormOf, LONG_WORD } from './noise.js';

const TYPED_AROUND_A_NUMBER = /^(?:el|una?|con|que|pone|dice|tiene|lleva|my|the|is|says|plate)$/;
const NO_NAME = { brands: [], hits: [], model: { hits: [] }, entry: { brands: [], models: [] } };

/** The words that this vehicle's name and number do not explain. */
function strangeWords(label, { entry, hits }) {
  const ownNumbers = label.numbers.filter(({ repairs }) => repairs.includes(entry.number));
  const meansNothing = (word) =>
    label.isTyped ? TYPED_AROUND_A_NUMBER.test(word.value) : isNoise(label, word);
  return wordsOf(strikeOut(label.rest, [...hits, ...ownNumbers])).filter(
    (word) => !isFiller(word.value) && !meansNothing(word),
  );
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
