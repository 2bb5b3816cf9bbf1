import { oncePer } from '../../../utils/oncePer.js';
import { compact, foldedWords } from '../../../utils/text.js';
import { isVariant, namesOf, printedForms } from '../../names/index.js';
import { buildLexicon } from '../lexicon.js';

/**
 * @typedef {object} Entry A vehicle's names as terms: folded, and with no spaces.
 * @property {string} id
 * @property {string | null} number
 * @property {Entry[]} family The entries of its brand family, itself among them.
 * @property {string[]} brands
 * @property {string[]} listedBrands
 * @property {(import('../../names/vehicleNames.js').ModelName & { spellings: string[] })[]} models
 * @property {string[]} versions
 * @property {{ vehicle: object, names: import('../../names/vehicleNames.js').VehicleNames }} source For `termsOf`.
 */

/** Models are named after these, and so are all sorts of goods. */
const EVERYDAY_WORDS = new Set(
  'eco one urban city smart special advance advanced safety connected suspension model light fresh popular space compact'.split(
    ' ',
  ),
);

const MAX_SPELLINGS = 16;

function spellingsOf({ words, telling }) {
  const spell = ([first, ...others]) =>
    others.reduce(
      (starts, word) =>
        starts.flatMap((start) => printedForms(word).map((form) => start + form)).slice(0, MAX_SPELLINGS),
      [first],
    );
  // Shops put a zero before Cecotec's four-digit references.
  return [...spell(telling), ...(/^\d{4}$/.test(words.join('')) ? [`0${words[0]}`] : [])];
}

/** "KQi2" and "V70 Connected" are, but not "V70" or "Urban Pro". */
function isDistinctive(words) {
  const own = words.filter((word) => !isVariant(word) && !EVERYDAY_WORDS.has(word) && /[a-z]/.test(word));
  return own.join('').length >= 3 && words.join('').length >= 4;
}

/** The terms that point to a vehicle even where its brand is not read. */
const distinctiveTerms = oncePer(({ models }) =>
  models.flatMap(({ telling, spellings }) => [
    ...(isDistinctive(telling) ? spellings : []),
    ...telling.filter((word) => isDistinctive([word])),
  ]),
);

function toEntry(vehicle, names, family) {
  // A long factory code is easier to find with its market suffix, as it may then have one more edit.
  const listed = compact(vehicle.model);
  const asListed = ({ isFactoryCode, key }) => (isFactoryCode && listed.slice(0, -2) === key ? [listed] : []);
  const models = names.models.map((model) => ({
    ...model,
    spellings: [...spellingsOf(model), ...asListed(model)],
  }));

  return {
    id: vehicle.id,
    number: vehicle.certificateNo && compact(vehicle.certificateNo).toUpperCase(),
    family,
    brands: names.brands.map(compact).filter(Boolean),
    listedBrands: vehicle.brand.split(', ').map(compact),
    models,
    versions: names.versions.flatMap(spellingsOf),
    source: { vehicle, names },
  };
}

/** All that a vehicle's own label may print, whole or word by word. */
export const termsOf = oncePer(
  ({ models, versions, source: { vehicle, names } }) =>
    new Set([
      ...models.flatMap(({ spellings }) => spellings),
      ...versions,
      ...[...names.models, ...names.versions].flatMap(({ words }) => words.flatMap(printedForms)),
      ...foldedWords(vehicle.model),
      ...[vehicle.model, vehicle.version ?? ''].map(compact).filter(Boolean),
      ...names.optionalWords,
    ]),
);

/** Built when a label first shows the family, since a user scans few of them. */
export const lexiconOf = oncePer((family) => buildLexicon(family.flatMap((entry) => [...termsOf(entry)])));

function fileUnder(entries, keysOf) {
  const filed = new Map();
  for (const entry of entries) {
    for (const key of new Set(keysOf(entry))) {
      if (!filed.has(key)) filed.set(key, []);
      filed.get(key).push(entry);
    }
  }
  return filed;
}

/** Prepares a catalog for matching. Build it once for each bundle version. */
export function buildScanIndex(vehicles, brands) {
  const families = new Map();
  const entries = vehicles.map((vehicle) => {
    const names = namesOf(vehicle, brands);
    if (!families.has(names.family)) families.set(names.family, []);
    const entry = toEntry(vehicle, names, families.get(names.family));
    entry.family.push(entry);
    return entry;
  });

  const byNumber = fileUnder(entries, ({ number }) => (number ? [number] : []));
  const byBrand = fileUnder(entries, (entry) => entry.brands);
  const distinctive = new Set(entries.flatMap(distinctiveTerms));
  const byModel = fileUnder(entries, (entry) => [
    ...distinctiveTerms(entry),
    ...entry.models.map(({ key }) => key).filter((key) => key.length > 2),
  ]);
  return {
    byNumber,
    byBrand,
    byModel,
    distinctive,
    brandLexicon: buildLexicon(byBrand.keys()),
    modelLexicon: buildLexicon(byModel.keys()),
    laboratories: new Set([...byNumber.keys()].map((number) => number[0])),
  };
}
