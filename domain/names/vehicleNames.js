import { oncePer } from '../../utils/oncePer.js';
import { compact } from '../../utils/text.js';
import { isFiller, nameWords, withoutMarketSuffix } from './words.js';

/**
 * @typedef {object} ModelName
 * @property {string} text For display, without the brand or market suffix: "Electric Scooter 5 Pro".
 * @property {string[]} words All its `nameWords`.
 * @property {string[]} telling The words that a mention must have: `5`, `pro`.
 * @property {string} key The telling words joined. Names of one family with equal keys are the same name.
 * @property {'model' | 'version' | 'code' | 'alias'} source
 * @property {boolean} confirmed False for an alias that is only reported.
 * @property {boolean} isFactoryCode "051501E", which nobody calls it.
 *
 * @typedef {object} BrandNames
 * @property {string} badge The brand on the scooter: Ducati, where the list says PLATUM.
 * @property {string} family Shared by badges that stand for each other, such as Segway and Ninebot.
 * @property {string[]} brands Every brand name that is right for it, the badge first.
 * @property {string[]} listed The brands that the list gives.
 * @property {string[]} optionalWords What this family's names may gain or lose: `bongo`.
 *
 * @typedef {BrandNames & object} VehicleNames
 * @property {ModelName[]} models Each names the vehicle by itself. The listed one is first.
 * @property {ModelName[]} versions Each may follow a model: "LIMITED", "21AH".
 */

const ALTERNATIVES = / \/ |, | y /;
const FACTORY_CODE =
  /^(?:\d{4,}[a-z]{0,2}|[a-z]{2,}-?\d*[a-z]*\d{2,}[a-z]*(?:-\w+)+|[a-z]{5}\d\d[a-z]{2,3}|[a-z]{3}0\d\d)$/i;
const MAX_BRAND_WORDS = 3;

const spellingsOf = (brand) => [brand.name, ...brand.spellings];

const unique = (items) => [...new Set(items)];

const brandsBySpelling = oncePer(
  (brands) => new Map(brands.flatMap((brand) => spellingsOf(brand).map((name) => [compact(name), brand]))),
);

/** The list has a lowercase L for 1 and for I: "Kl", "PRO-ll". */
const repaired = (name) =>
  name
    .replace(/^([A-Z])l\b/, (_, letter) => `${letter}1`)
    .replace(/-[lI]{1,3}\b/, (numeral) => numeral.replace(/l/g, 'I'));

/** The first words of a name, as one, two and three words run together. */
const startsOf = (name) =>
  name.split(' ', MAX_BRAND_WORDS).map((_, at, words) => compact(words.slice(0, at + 1).join('')));

function withoutBrand(name, brandKeys) {
  const count = startsOf(name).findLastIndex((start) => brandKeys.includes(start)) + 1;
  return name.split(' ').slice(count).join(' ');
}

const listedBrands = (cell, brands) =>
  cell
    .split(', ')
    .map(
      (name) =>
        brandsBySpelling(brands).get(compact(name)) ?? { name, spellings: [], badges: [], optionalWords: [] },
    );

function toBrandNames(badge, listed, brands) {
  const family = badge.family ? brands.filter((brand) => brand.family === badge.family) : [];
  const own = [badge, ...listed, ...family];
  return {
    badge: badge.name,
    family: badge.family ?? compact(badge.name),
    listed: listed.map(({ name }) => name),
    brands: unique(own.flatMap(spellingsOf)),
    optionalWords: unique(own.flatMap((brand) => brand.optionalWords.map(compact))),
  };
}

/** For a brand as the list spells it: its `own` names, and each badge's, with how that badge's models start. */
function namesByBadge(cell, brands) {
  const listed = listedBrands(cell, brands);
  const badges = listed[0].badges.flatMap((id) => brands.find((brand) => brand.id === id) ?? []);
  return {
    own: toBrandNames(listed[0], listed, brands),
    badges: badges.map((badge) => ({
      starts: [...spellingsOf(badge), ...badge.lines].map(compact),
      names: toBrandNames(badge, listed, brands),
    })),
  };
}

const knownCells = oncePer(() => new Map());

/** @returns {BrandNames} The same object for every vehicle of one listed brand and badge. */
export function brandNamesOf({ brand, model }, brands) {
  const cells = knownCells(brands);
  if (!cells.has(brand)) cells.set(brand, namesByBadge(brand, brands));
  const { own, badges } = cells.get(brand);
  return badges.find(({ starts }) => startsOf(model).some((start) => starts.includes(start)))?.names ?? own;
}

/**
 * Everything that a vehicle is called. `brands` is the content's table, which may be empty.
 * @returns {VehicleNames}
 */
export function namesOf(vehicle, brands) {
  const brandNames = brandNamesOf(vehicle, brands);
  const brandKeys = brandNames.brands.map(compact);
  const { optionalWords } = brandNames;

  function toName(printed, source, confirmed = true) {
    const text = withoutMarketSuffix(repaired(withoutBrand(printed, brandKeys)));
    const words = nameWords(text);
    // "ES-400D" starts with what is a market suffix anywhere else.
    const isTelling = (word, at) =>
      (at === 0 && word === 'es') ||
      !(isFiller(word) || optionalWords.includes(word) || brandKeys.includes(word));
    const telling = words.some(isTelling) ? words.filter(isTelling) : words;
    return {
      text,
      words,
      telling,
      key: telling.join(''),
      source,
      confirmed,
      isFactoryCode: source === 'code' || FACTORY_CODE.test(text),
    };
  }
  const namesIn = (texts, source) => texts.map((text) => toName(text, source)).filter(({ key }) => key);

  const listed = namesIn(vehicle.model.split(' / '), 'model');
  const versions = namesIn(vehicle.version?.split(ALTERNATIVES) ?? [], 'version').filter(
    ({ key }) => !listed.some((model) => model.key === key),
  );
  // "KQi 100P" is a fuller name for "KQi 100". Where the model is only a badge, the version is the name.
  const namesItAlone = ({ key }) => listed.every((model) => key.startsWith(model.key));
  const aliases = vehicle.aliases.map(({ name, confirmed }) => toName(name, 'alias', confirmed));
  return {
    ...brandNames,
    models: [
      ...listed,
      ...versions.filter(namesItAlone),
      ...namesIn(vehicle.factoryCodes ?? [], 'code'),
      ...aliases.filter(({ key }) => key),
    ],
    versions: versions.filter((version) => !namesItAlone(version)),
  };
}
