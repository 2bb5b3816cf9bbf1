import { compact } from '../../utils/text.js';
import { shapeOf, splitWords } from './lines.js';
import { buildTrigramTable } from './shortlist.js';
import { COMMON_WORDS, FILLER_WORDS } from './vocabulary.js';

/** A phrase may be misread in one character for each of these lengths that it reaches. */
const EDIT_LENGTHS = [4, 7, 11];
const MIN_DISTINCTIVE_LENGTH = 4;
const MIN_VERSION_LENGTH = 3;
const FILLERS = new RegExp(
  [...FILLER_WORDS].filter((word) => word.length >= MIN_DISTINCTIVE_LENGTH).join('|'),
  'g',
);
// A comma before a digit is a decimal one ("10,4AH").
const ALTERNATIVES = /,(?!\d)|\/| y |[()]/;

/** A name or one of its words. `brandOf` and `modelOf` are the entries that it is enough to suggest. */
function newPhrase(order, chars, words) {
  const shape = shapeOf(chars);
  // "iScooter" is one edit from any "scooter", so fillers earn no edits.
  const ownLength = chars.replace(FILLERS, '').length;
  const maxEdits = EDIT_LENGTHS.filter((length) => ownLength >= length).length;
  const pieces = [];
  for (let piece = 0, at = 0; piece <= maxEdits; piece += 1) {
    const end = Math.round(((piece + 1) * shape.length) / (maxEdits + 1));
    pieces.push({ at, shape: shape.slice(at, end) });
    at = end;
  }
  return {
    order,
    chars,
    shape,
    length: chars.length,
    ownLength,
    uncommonLength: words.filter((word) => !COMMON_WORDS.has(word) && !FILLER_WORDS.has(word)).join('')
      .length,
    endsOnLoneCharacter: words[words.length - 1].length === 1,
    maxEdits,
    pieces,
    brandOf: [],
    modelOf: [],
  };
}

/** Vehicles share phrases, so that a frame is searched for each only once. */
function phraseOf(phrases, words) {
  const chars = words.join('');
  if (!phrases.has(chars)) phrases.set(chars, newPhrase(phrases.size, chars, words));
  return phrases.get(chars);
}

function without(words, isDropped) {
  const kept = words.filter((word) => !isDropped(word));
  return kept.length > 0 ? kept : words;
}

const wordLists = (names) => names.map((name) => splitWords(name).words).filter((words) => words.length > 0);

/** A cell may name several brands ("EVERCROSS, RCB"). Each is a list of spellings, fullest first. */
function brandsIn(cell, phrases) {
  return wordLists(cell.split(',')).map((words) => {
    const short = without(words, (word) => FILLER_WORDS.has(word));
    return [...new Set([phraseOf(phrases, words), phraseOf(phrases, short)])];
  });
}

function namesOf(vehicle, ownBrands, brandsByName, phrases) {
  const brands = [...ownBrands];
  const withoutBrand = (words) => {
    // An importer lists "Dualtron Victor" under its own name: the badge is a brand of that vehicle too.
    const badge = words.length > 1 && brandsByName.get(words[0]);
    if (badge && !brands.some(([name]) => name === badge[0])) brands.push(badge);
    const own = without(words, (word) => brands.some(([name]) => name.chars === word));
    return own.slice(
      Math.max(
        0,
        own.findIndex((word) => !FILLER_WORDS.has(word)),
      ),
    );
  };
  const toModel = (words, confirmed) => ({
    whole: phraseOf(phrases, words),
    words: words.length > 1 ? words.map((word) => phraseOf(phrases, [word])) : [],
    confirmed,
  });
  const modelsIn = (name, confirmed) =>
    wordLists(name.split(' / ')).map((words) => toModel(withoutBrand(words), confirmed));

  const models = modelsIn(vehicle.model, true);
  for (const alias of vehicle.aliases) models.push(...modelsIn(alias.name, alias.confirmed));
  const versions = [];
  const versionNames = wordLists(vehicle.version?.split(ALTERNATIVES) ?? []);
  for (const words of versionNames) {
    const version = toModel(withoutBrand(words), true);
    const { chars } = version.whole;
    if (models.some(({ whole }) => whole.chars.includes(chars))) continue;
    // "KQi 100P" is a fuller name for "KQi 100", not something printed after it.
    if (models.some(({ whole }) => chars.includes(whole.chars))) models.push(version);
    else if (chars.length >= MIN_VERSION_LENGTH) versions.push(version.whole);
  }
  return { brands, models, versions, versionStarts: versionNames.map(([word]) => word) };
}

export const phrasesOf = ({ brands, models, versions }) => [
  ...brands.flat(),
  ...models.map((model) => model.whole),
  ...versions,
];

/** Prepares a catalog for matching. Build it once for each bundle version. */
export function buildScanIndex(vehicles) {
  const phrases = new Map();
  const brandsByCell = new Map();
  for (const { brand } of vehicles) {
    if (!brandsByCell.has(brand)) brandsByCell.set(brand, brandsIn(brand, phrases));
  }
  const brandsByName = new Map([...brandsByCell.values()].flat().map((brand) => [brand[0].chars, brand]));

  const byNumber = new Map();
  vehicles.forEach((vehicle, order) => {
    const number = vehicle.certificateNo ? compact(vehicle.certificateNo) : null;
    const names = namesOf(vehicle, brandsByCell.get(vehicle.brand), brandsByName, phrases);
    const entry = { id: vehicle.id, order, number, ...names };
    if (number) byNumber.set(number, [...(byNumber.get(number) ?? []), entry]);
    for (const spelling of entry.brands.flat()) spelling.brandOf.push(entry);
    for (const phrase of new Set(entry.models.flatMap((model) => [model.whole, ...model.words]))) {
      if (phrase.uncommonLength >= MIN_DISTINCTIVE_LENGTH) phrase.modelOf.push(entry);
    }
  });
  const laboratories = new Set([...byNumber.keys()].map((number) => number[0]));
  return { phrases, trigrams: buildTrigramTable([...phrases.values()]), byNumber, laboratories };
}
