// The catalog by brand. Most queries name one, so a brand's names are read only when it is first asked for.
import SearchableMap from 'minisearch/SearchableMap';

import { oncePer } from '../../utils/oncePer.js';
import { compact, compareKeys, fold } from '../../utils/text.js';
import { brandNamesOf, namesOf } from '../names/index.js';
import { bestKnownText, hasOnlyCodes } from './knownName.js';
import { isRange } from './phrases.js';

/**
 * @typedef {object} Badge The vehicles that carry one brand's name.
 * @property {string} key
 * @property {string} name
 * @property {object[]} vehicles
 * @property {import('../names/vehicleNames.js').BrandNames} brandNames
 * @property {(vehicle: object) => import('../names/vehicleNames.js').VehicleNames} namesOf
 */

const MAIN_BRAND_COUNT = 10;

export const byKey = (left, right) => compareKeys(left.key, right.key);
export const largestFirst = (left, right) => right.vehicles.length - left.vehicles.length;

/** @returns {Map<import('../names/vehicleNames.js').BrandNames, object[]>} */
export const vehiclesByBrand = oncePer(({ vehicles, brands }) => {
  const groups = new Map();
  for (const vehicle of vehicles) {
    const names = brandNamesOf(vehicle, brands);
    if (!groups.has(names)) groups.set(names, []);
    groups.get(names).push(vehicle);
  }
  return groups;
});

/** An alias may start with another brand, which then finds the vehicle too: Masscity's "Teverun Blade GT II+". */
function addToAliasBrands(badge, byBrandName) {
  for (const vehicle of badge.vehicles.filter(({ aliases }) => aliases.length > 0)) {
    for (const { name } of vehicle.aliases) {
      const family = byBrandName.get(compact(name.split(' ')[0]));
      if (family && !family.includes(badge)) family.push({ ...badge, vehicles: [vehicle] });
    }
  }
}

/**
 * `byBrandName` gives a family of badges, the name's own first. `brandOfRange` gives `cecotec` for `bongo`.
 * @returns {{ badges: Badge[], byBrandName: SearchableMap<Badge[]>, brandOfRange: Map<string, string> }}
 */
export const catalogIndex = oncePer((content) => {
  const namesOnce = oncePer((vehicle) => namesOf(vehicle, content.brands));
  const badges = new Map();
  const byBrandName = new SearchableMap();
  const brandOfRange = new Map();
  for (const [names, own] of vehiclesByBrand(content)) {
    const key = compact(names.badge);
    if (!badges.has(key))
      badges.set(key, { key, name: names.badge, vehicles: [], brandNames: names, namesOf: namesOnce });
    const badge = badges.get(key);
    badge.vehicles = badge.vehicles.concat(own);
    for (const range of names.optionalWords.filter(isRange)) brandOfRange.set(range, key);
    for (const name of names.brands.map(compact)) {
      const named = byBrandName.fetch(name, () => []);
      if (!named.includes(badge)) named.splice(name.startsWith(key) ? 0 : named.length, 0, badge);
    }
  }
  for (const badge of badges.values()) addToAliasBrands(badge, byBrandName);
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
const byTitle = oncePer((badge) =>
  badge.vehicles
    .map((vehicle) => {
      const names = badge.namesOf(vehicle);
      return { vehicle, key: `${Number(hasOnlyCodes(names))}${fold(bestKnownText(names))}` };
    })
    .sort(byKey)
    .map(({ vehicle }) => vehicle),
);

export const vehiclesOf = (badges) => [].concat(...badges.map(byTitle));
