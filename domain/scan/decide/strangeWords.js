// A borrowed number usually sits beside a name that the catalog lacks. All that shows of such a name is words
// that nothing explains, so they must be told from the words that dirt and wear make.
import { distance } from 'fastest-levenshtein';

import { isFiller, isVariant, tellsSistersApart } from '../../names/index.js';
import { resembles } from '../lexicon.js';
import { isCode } from '../match/nameHits.js';
import { lineAround, overlap, shapeOf, strikeOut, textAt } from '../page.js';
import { isWornCaption } from '../read/captions.js';
import { wordsOf } from '../read/readLabel.js';

const DOCUMENTS = ['dataSheet', 'certificate'];

// Scratches are read as short words, mostly in lower case, and a rivet as a zero.
const SCRATCH = /^(?:\w?[a-z]|0)$/;
const SCRATCH_ON_A_WORN_LABEL = /^(?:..?|.[^A-Z\d].|[^A-Z\d].{2,3})$/;

const LOOKS_LIKE_A_NAME = /^[A-Z][a-z]{3,}$|[A-Z]{4}|^[A-Z]{3}$|^[A-Y]{1,3}\d{1,2}$/;

const textBetween = (text, left, right) =>
  text.slice(Math.min(left.end, right.end), Math.max(left.start, right.start));

export const isSisterWord = ({ value }) => value === '+' || tellsSistersApart(value);

export const isCaptioned = ({ brand, model }, word) =>
  [brand, model].some((place) => place && overlap(place, word));

const sharesALineWithAnotherField = (label, word) =>
  !isCaptioned(label, word) &&
  label.otherFields.some((place) => overlap(place, lineAround(label.rest, word.start)));

function isNoise(label, word) {
  if (label.isTyped) return false;
  const { text } = label.page;
  const { value } = word;

  if (
    !isCaptioned(label, word) &&
    (text[word.end] === ':' ||
      isWornCaption(
        value,
        (label.isWorn || sharesALineWithAnotherField(label, word)) && value.length > 5 ? 0.55 : 0.8,
      ))
  )
    return true;

  if (sharesALineWithAnotherField(label, word)) {
    if (DOCUMENTS.includes(label.kind) || (label.isWorn && !LOOKS_LIKE_A_NAME.test(textAt(text, word))))
      return true;
  }
  const opensAField =
    isCaptioned(label, word) &&
    /^\W*$/.test(label.rest.slice(lineAround(text, word.start).start, word.start)) &&
    value.length > 1;
  if (opensAField || value === '+' || isVariant(value) || isCode(value)) return false;

  return (label.isWorn ? SCRATCH_ON_A_WORN_LABEL : SCRATCH).test(textAt(text, word));
}

/** The words that this vehicle's name, if any, does not explain. */
function strangeWords(label, name) {
  const ownNumbers = label.numbers.filter(({ repairs }) => repairs.includes(name?.entry.number));
  return wordsOf(strikeOut(label.rest, [...(name?.hits ?? []), ...ownNumbers])).filter(
    (word) => !isFiller(word.value) && !isNoise(label, word),
  );
}

function isWornFormOf(label, word, terms) {
  if (
    word.value.length < 3 ||
    (label.isWorn && word.value.length > 3 ? isVariant(word.value) : isSisterWord(word))
  )
    return false;
  const shapes = terms.map(shapeOf);
  return (
    shapes.some((shape) => distance(shape, shapeOf(word.value)) <= 1) ||
    resembles(word.value, shapes, label.isWorn ? 0.4 : 0.7)
  );
}

/** Strange words that touch the model's name: "G2 Master". A variant word may have wrapped to the next line. */
export function wordsBeside(label, name) {
  const { whole } = name?.model ?? {};
  if (!whole) return [];
  const { entry, hits, brands } = name;
  const text = strikeOut(
    label.page.folded,
    hits.filter((hit) => !brands.includes(hit)),
  );
  return strangeWords(label, name).filter((word) => {
    const follows = word.start > whole.start;
    if (
      (!follows && word.value.length < 3) ||
      isWornFormOf(label, word, [...entry.brands, ...entry.versions])
    )
      return false;
    return (follows && isVariant(word.value) ? /^[\s§()-]*$/ : /^[ §()-]*$/).test(
      textBetween(text, whole, word),
    );
  });
}

/** Strange words where a missing brand or model would be: after its caption or, with no caption, anywhere. */
export function wordsInstead(label, name) {
  const { brands = [], model = { hits: [] }, entry } = name ?? {};
  const hasModel = model.whole && !brands.some((brand) => overlap(brand, model.whole) > 1);
  const hasBrand = brands.some((brand) => !label.brand || label.isWorn || overlap(brand, label.brand));
  const places = [...(hasBrand ? [] : [label.brand]), ...(hasModel ? [] : [label.model])];
  if (places.length === 0 || (label.kind === 'registerLabel' && !label.isTyped)) return [];

  const known = [...brands, ...model.hits.filter(({ term }) => term.length > 1)];
  const text = strikeOut(label.rest, name?.hits ?? []);
  const isNextTo = (hits, word) => hits.some((hit) => /^\W+$/.test(textBetween(text, hit, word)));
  const missingTerms = entry ? [...entry.brands, ...(hasModel || known.length === 0 ? [] : entry.terms)] : [];
  const words = strangeWords(label, name).filter((word) => {
    if ((known.length > 0 || word.value.length > 5) && isWornFormOf(label, word, missingTerms)) return false;
    // Wear leaves odd words all over a label, so there only those next to the rest of the name count.
    const mayBeAnywhere = !label.isWorn || known.length === 0;
    return places.some((place) => (place ? overlap(place, word) : mayBeAnywhere || isNextTo(known, word)));
  });
  // A bare figure or a letter or two is a name only where a name is due: "NIU 300", "Marca: HX".
  const fillsABox = (word) =>
    label.year &&
    !label.isWorn &&
    word.value.length > 1 &&
    textAt(label.rest, lineAround(label.rest, word.start)) === word.value;
  const isDue = (word) =>
    isCaptioned(label, word) ||
    fillsABox(word) ||
    isNextTo(/[a-z]{2}/.test(word.value) ? known : brands.filter(({ end }) => end < word.start), word);
  const isAName = ({ value }) =>
    isCode(value) || (/[a-z]/.test(value) && value.length > (known.length > 0 ? 2 : 1));
  return words.some((word) => isAName(word) || isDue(word)) ? words : [];
}
