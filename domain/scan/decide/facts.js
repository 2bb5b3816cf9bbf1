import { foldedWords } from '../../../utils/text.js';
import { isVariant } from '../../names/index.js';
import { textAt } from '../page.js';
import { MAX_NAME_WORDS } from './nameCheck.js';
import { isCaptioned } from './noise.js';
import { wordsBeside, wordsInstead } from './strangeWords.js';

/**
 * @typedef {object} LabelFacts What a label said of the unit, as plain JSON. A field that was not read is absent.
 *   It never holds a person's name or the label's text, so it may be stored and shared.
 * @property {'confirmed' | 'numberUnconfirmed' | 'nameUnconfirmed' | 'nameOnly' | 'mismatch'} identity How it bears
 *   on one vehicle. `nameUnconfirmed` is its number beside a name that may be a misreading, or another model's.
 * @property {import('../read/readLabel.js').Label['kind']} kind
 * @property {string} [plateNumber] Listed or not: `B1041`, `B1999`, `Z0000`.
 * @property {string} [name] Brand and model, as read.
 * @property {true} [refused]
 * @property {number} [maxSpeedKmh]
 * @property {number} [massKg]
 * @property {number} [powerW]
 * @property {number} [year]
 * @property {boolean} [selfBalancing]
 */

const MAX_NAME_LENGTH = 60;
const MODEL_CODE = /^(?:[a-z]+\d\w*|\d{3,4}[a-z]?)$/;
const PHONE_NUMBER = /\d{3}\W\d{3}/;
const PERSONAL_NAME = /^(?:[A-ZÀ-Ü][a-zà-ü]+[ -]?){2,}$/;
const NAME_AND_SURNAME = /[A-ZÀ-Ü][a-zà-ü]+ [A-ZÀ-Ü][a-zà-ü]+/;
const MEASURE = /\d ?(?:kg|km|wh?|v|m?ah?|hz|[cm]m|psi|kpa|bar|lbs?)\b/i;

/** The values that most frames read: more than one where they tie. */
export function mostRead(values) {
  const count = (value) => values.filter((other) => other === value).length;
  const most = Math.max(...values.map(count));
  return [...new Set(values)].filter((value) => count(value) === most);
}

/** Sorts places, and joins those that have nothing between them but what `bridge` matches. */
export function joinPlaces(text, places, bridge) {
  const joined = [];
  for (const { start, end } of [...places].sort((left, right) => left.start - right.start)) {
    const last = joined.at(-1);
    if (last && bridge.test(text.slice(last.end, start))) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

/** "ORBITEC OB500", "Lumbre Pro": at most one plain word, and then only what models are called. */
function readsAsAProduct(phrase) {
  const words = foldedWords(phrase);
  const isModelWord = (word) => isVariant(word) || MODEL_CODE.test(word);
  return words.slice(words.length > 1 ? 1 : 0).every(isModelWord) && !PHONE_NUMBER.test(phrase);
}

/** Unknown words may be a person's name, so they are kept only where the label shows them to be a product's. */
function unknownNameWords(label, name) {
  if (label.namesAPerson) return [];
  const { text } = label.page;
  const words = [...wordsInstead(label, name), ...wordsBeside(label, name)];
  const isLogo = /^[A-Z]+$/.test(text.trim());
  if (isLogo || label.isTyped) return words;

  const phrases = joinPlaces(text, words, /^[ .-]*$/);
  const isWholePlate =
    label.kind === 'plate' && label.year && label.maxSpeedKmh && words.length <= MAX_NAME_WORDS;
  // A plate prints one name, so where there are two, one may be on an owner's sticker beside it.
  const hasOneName = !name && phrases.length === 1;
  return phrases.filter((phrase) => {
    const printed = textAt(text, phrase);
    const isOnThePlate = isWholePlate && (hasOneName || !PERSONAL_NAME.test(printed));
    return isOnThePlate || isCaptioned(label, phrase) || readsAsAProduct(printed);
  });
}

/** The brand and model as printed. `name` is the catalog's name that fits the label best, if any does. */
export function nameAsRead(label, name) {
  const { text } = label.page;
  const known = name
    ? [...name.brands, ...name.model.hits, ...name.hits.filter(({ term }) => term.length > 2)]
    : [];
  const places = joinPlaces(
    text,
    [...known, ...unknownNameWords(label, name)],
    /^[ .,()-]*(?:(?:electric|\w*scooter|serie|by|mi) ?)*$/i,
  );
  const words = places.flatMap((place) =>
    textAt(text, place)
      .replace(/\([^)]*$/, '$&)')
      .split(' '),
  );
  // Makers repeat the brand in the model.
  return (
    [...new Map(words.map((word) => [word.toLowerCase(), word])).values()]
      .join(' ')
      .slice(0, MAX_NAME_LENGTH)
      .trim() || undefined
  );
}

/** For a label with no name in it: the lines that state a measure, which a line about a person does not. */
export function linesWithMeasures({ page, namesAPerson }) {
  const lines = namesAPerson ? [] : page.text.split('\n');
  return lines
    .filter((line) => MEASURE.test(line) && !PHONE_NUMBER.test(line) && !NAME_AND_SURNAME.test(line))
    .join(' ')
    .slice(0, MAX_NAME_LENGTH)
    .trim();
}

/** The kind and the figures that the frames of one label agree on. */
export function figuresOf(labels) {
  const read = (field) => mostRead(labels.flatMap((label) => label[field]?.value ?? []));
  const agreed = (field) => (read(field).length === 1 ? read(field)[0] : undefined);
  return {
    kind: mostRead(labels.map(({ kind }) => kind).filter((kind) => kind !== 'other'))[0] ?? 'other',
    refused: labels.some(({ result }) => result?.value === 'refused') || undefined,
    // A tie must not clear a scooter that may be too fast.
    maxSpeedKmh: read('maxSpeedKmh').sort((left, right) => right - left)[0],
    massKg: agreed('massKg'),
    powerW: agreed('powerW'),
    year: agreed('year'),
    selfBalancing: agreed('selfBalancing'),
  };
}
