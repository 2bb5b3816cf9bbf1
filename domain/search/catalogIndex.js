// The catalog by brand. Most queries name one, so a brand's names are read only when it is first asked for.
import SearchableMap from 'minisearch/SearchableMap';

import { oncePer } from '../../utils/oncePer.js';
import { compact, compareKeys, fold } from '../../utils/text.js';
import { brandNamesOf, namesOf } from '../names/index.js';
import { bestKnownText, hasOnlyCodes } from './knownName.js';
import { isRange, phrasesOf } from './phrases.js';

/**
 * @typedef {object} Badge The vehicles that carry one brand's name.
 * @property {string} key
 * @property {string} name
 * @property {object[]} vehicles
 * @property {object[]} brands The content's table.
 *
 * @typedef {object} Shelf The models of some badges, ready to search.
 * @property {{ vehicle: object, phrase: import('./phrases.js').Phrase }[]} entries In the order of their titles.
 * @property {SearchableMap<number[]>} terms From a term to the positions of the entries that have it.
 * @property {string[]} brandNames
 * @property {string[]} optionalWords
 */

const MAIN_BRAND_COUNT = 10;

const byKey = (left, right) => compareKeys(left.key, right.key);
export const largestFirst = (left, right) => right.vehicles.length - left.vehicles.length;

/**
 * `byBrandName` gives a family of badges, the name's own first. `brandOfRange` gives `cecotec` for `bongo`.
 * @returns {{ badges: Badge[], byBrandName: SearchableMap<Badge[]>, brandOfRange: Map<string, string> }}
 */
export const catalogIndex = oncePer(({ vehicles, brands }) => {
  const byName = new Map();
  for (const vehicle of vehicles) {
    const names = brandNamesOf(vehicle, brands);
    if (!byName.has(names)) byName.set(names, []);
    byName.get(names).push(vehicle);
  }
  const badges = new Map();
  const byBrandName = new SearchableMap();
  const brandOfRange = new Map();
  for (const [names, own] of byName) {
    const key = compact(names.badge);
    if (!badges.has(key)) badges.set(key, { key, name: names.badge, vehicles: [], brands });
    const badge = badges.get(key);
    badge.vehicles = badge.vehicles.concat(own);
    for (const range of names.optionalWords.filter(isRange)) brandOfRange.set(range, key);
    for (const name of names.brands.map(compact)) {
      const named = byBrandName.fetch(name, () => []);
      if (!named.includes(badge)) named.splice(name.startsWith(key) ? 0 : named.length, 0, badge);
    }
  }
  return { badges: [...badges.values()].sort(byKey), byBrandName, brandOfRange };
});

/** The brands that the content features, in its order, or else those with the most models. */
export function mainBrands(content) {
  const featured = content.brands.filter((brand) => brand.featured);
  const brands =
    featured.length > 0
      ? featured.sort((left, right) => left.featured - right.featured)
      : [...catalogIndex(content).badges].sort(largestFirst).slice(0, MAIN_BRAND_COUNT);
  return brands.map(({ name }) => name);
}

/** A badge's vehicles by title, and last those that have only a factory code. */
const namedVehicles = oncePer(({ vehicles, brands }) =>
  vehicles
    .map((vehicle) => {
      const names = namesOf(vehicle, brands);
      return { vehicle, names, key: `${Number(hasOnlyCodes(names))}${fold(bestKnownText(names))}` };
    })
    .sort(byKey),
);

const sortedVehicles = oncePer((badge) => namedVehicles(badge).map(({ vehicle }) => vehicle));

export const vehiclesOf = (badges) => [].concat(...badges.map(sortedVehicles));

const entriesOf = oncePer((badge) =>
  namedVehicles(badge).flatMap(({ vehicle, names }) =>
    phrasesOf(names).map((phrase) => ({ vehicle, phrase })),
  ),
);

/** @returns {Shelf} */
export const shelfOf = oncePer((badges) => {
  const entries = [].concat(...badges.map(entriesOf));
  const positions = new Map();
  entries.forEach(({ phrase: { needed, usual, spare } }, position) => {
    for (const term of needed.concat(usual, spare)) {
      if (positions.has(term)) positions.get(term).push(position);
      else positions.set(term, [position]);
    }
  });
  const brands = badges.map((badge) => namedVehicles(badge)[0].names);
  return {
    entries,
    terms: SearchableMap.from(positions),
    brandNames: brands.flatMap((brand) => brand.brands.map(compact)),
    optionalWords: [...new Set(brands.flatMap((brand) => brand.optionalWords))],
  };
});
