// A borrowed number usually sits beside a name that the catalog lacks. All that shows of such a name is words
// that nothing explains, so they must be told from the words that dirt and wear make.
import { distance } from 'fastest-levenshtein';

import { isFiller, isVariant, tellsSistersApart } from '../../names/index.js';
import { resembles } from '../lexicon.js';
import { isCode } from '../match/nameHits.js';
import { lineAround, overlap, shapeOf, strikeOut, textAt, textBetween, touchesAny } from '../page.js';
import { USUAL_CAPTIONS } from '../read/captions.js';
import { wordsOf } from '../read/readLabel.js';

// Scratches are read as short words, mostly in lower case, and a rivet as a zero. A misread caption or name
// keeps this share of its pairs of letters.
const CLEAN = { scratch: /^(?:\w?[a-z]|0)$/, captionShare: 0.8, nameShare: 0.7 };
const WORN = { scratch: /^(?:..?|.[^A-Z\d].|[^A-Z\d].{2,3})$/, captionShare: 0.55, nameShare: 0.4 };
const LOOKS_LIKE_A_NAME = /^[A-Z][a-z]{3,}$|[A-Z]{4}|^[A-Z]{3}$|^[A-Y]{1,3}\d{1,2}$/;
const DOCUMENTS = ['dataSheet', 'certificate'];
/** A shorter word resembles too much by chance. */
const LONG_WORD = 6;

export const isCaptioned = ({ brand, model }, word) => touchesAny(word, [brand, model]);

function isNoise(label, word) {
  const { value } = word;
  const printed = textAt(label.page.text, word);
  const line = lineAround(label.rest, word.start);
  if (isCaptioned(label, word)) {
    if (value.length > 1 && !/\w/.test(label.rest.slice(line.start, word.start))) return false;
  } else {
    const isBesideAField = touchesAny(line, label.otherFields);
    const { captionShare } = label.isWorn && value.length >= LONG_WORD ? WORN : CLEAN;
    const isACaption =
      label.rest[word.end] === ':' || (value.length > 3 && resembles(value, USUAL_CAPTIONS, captionShare));
    const mayShareALine =
      !DOCUMENTS.includes(label.kind) && (!label.isWorn || LOOKS_LIKE_A_NAME.test(printed));
    if (isACaption || (isBesideAField && !mayShareALine)) return true;
  }
  return !isCode(value) && (label.isWorn ? WORN : CLEAN).scratch.test(printed);
}

/** The words that this vehicle's name, if any, does not explain. */
function strangeWords(label, name) {
  const ownNumbers = label.numbers.filter(({ repairs }) => repairs.includes(name?.entry.number));
  const words = wordsOf(strikeOut(label.rest, [...(name?.hits ?? []), ...ownNumbers]));
  return words.filter((word) => !isFiller(word.value) && (label.isTyped || !isNoise(label, word)));
}

function isWornFormOf(label, { value }, terms) {
  const mayBeAnotherModel = label.isWorn && value.length > 3 ? isVariant : tellsSistersApart;
  if (value.length < 3 || mayBeAnotherModel(value)) return false;
  const isOneEditAway = terms.some((term) => distance(shapeOf(term), shapeOf(value)) <= 1);
  return isOneEditAway || resembles(value, terms, (label.isWorn ? WORN : CLEAN).nameShare);
}

/** Strange words that touch the model's name: "G2 Master". A variant word may have wrapped to the next line. */
export function wordsBeside(label, name) {
  if (!name?.model.whole) return [];
  const { entry, hits, brands, model } = name;
  const ofModel = hits.filter((hit) => !brands.includes(hit));
  const text = strikeOut(label.page.folded, ofModel);
  return strangeWords(label, name).filter((word) => {
    const gap = textBetween(text, model.whole, word).replace(/[ §()-]/g, '');
    const touches =
      word.start > model.whole.start
        ? !gap || (gap === '\n' && isVariant(word.value))
        : !gap && (word.value.length > 2 || isCode(word.value));
    const isPartOfASuffix = [...entry.terms].some(
      (term) => term.length === 2 && isFiller(term) && term.includes(word.value),
    );
    return touches && !isPartOfASuffix && !isWornFormOf(label, word, [...entry.brands, ...entry.versions]);
  });
}

/** Strange words where a missing brand or model would be: after its caption or, with no caption, anywhere. */
export function wordsInstead(label, name) {
  const { brands = [], hits = [], model = { hits: [] }, entry = { brands: [] } } = name ?? {};
  const hasBrand = brands.some((brand) => !label.brand || label.isWorn || overlap(brand, label.brand));
  const hasModel = model.whole && !brands.some((brand) => overlap(brand, model.whole) > 1);
  const places = [...(hasBrand ? [] : [label.brand]), ...(hasModel ? [] : [label.model])];
  if (label.kind === 'registerLabel' && !label.isTyped) return [];

  const known = [...brands, ...model.hits.filter(({ term }) => term.length > 1)];
  const isPartlyKnown = known.length > 0;
  const terms = [...entry.brands, ...(isPartlyKnown && !hasModel ? entry.terms : [])];
  const text = strikeOut(label.rest, hits);
  const isNextTo = (others, word) => others.some((hit) => /^\W+$/.test(textBetween(text, hit, word)));
  // Wear leaves odd words all over a label, so there only those next to the rest of the name count.
  const mayBeAnywhere = !label.isWorn || !isPartlyKnown;
  const words = strangeWords(label, name)
    .filter((word) =>
      places.some((place) => (place ? overlap(place, word) : mayBeAnywhere || isNextTo(known, word))),
    )
    .filter(
      (word) => !((isPartlyKnown || word.value.length >= LONG_WORD) && isWornFormOf(label, word, terms)),
    );

  // A bare figure, or a letter or two, is a name only where a name is due: "NIU 300", "Modelo: 5", or a box of its own.
  function isAName(word) {
    const fillsABox =
      /\w\D|.../.test(word.value) && textAt(text, lineAround(text, word.start)) === word.value;
    const followsTheBrand = isNextTo(
      brands.filter(({ end }) => end < word.start),
      word,
    );
    const isWord =
      /[a-z]\w|\w[a-z]/.test(word.value) &&
      (!/^[a-z]{2}$/.test(word.value) || !isPartlyKnown || isNextTo(known, word));
    return isWord || isCaptioned(label, word) || followsTheBrand || fillsABox;
  }
  return words.some(isAName) ? words : [];
}
