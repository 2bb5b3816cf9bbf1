import { isCertified, MAX_CERTIFIED_KMH } from '../catalog.js';
import { compareNames } from './compareNames.js';
import { namesModel, readQuery } from './readQuery.js';

const SPEED = /\b(\d{2,3})(?:[.,]\d+)?[ -]?kms?[/ -]?h\b/gi;
const SAID_UNCERTIFIED = /\b(?:(?:no|sin|not) (?:homolog|certifi)|uncertified)/i;

const byCost = (left, right) => left.cost - right.cost;
const vehiclesIn = (comparisons) => comparisons.map(({ vehicle }) => vehicle);

/** Faster versions are sold under certified names: "KuKirin G2, 45 km/h". A title may also give both speeds. */
function rulesOutCertificate(text) {
  const speeds = [...text.matchAll(SPEED)].map(([, speed]) => Number(speed));
  return SAID_UNCERTIFIED.test(text) || (speeds.length > 0 && Math.min(...speeds) > MAX_CERTIFIED_KMH);
}

/** A namesake is a match too when one of the two is certified and the other is not. */
function matchesAmong(comparisons) {
  const matches = vehiclesIn(comparisons.filter(({ fit }) => fit === 'exact'));
  if (matches.length === 0) return matches;
  const differs = ({ fit, vehicle }) =>
    fit === 'namesake' && isCertified(vehicle) !== isCertified(matches[0]);
  return [...matches, ...vehiclesIn(comparisons.filter(differs))];
}

/**
 * Compares a query with the names on some shelves. Each list is closest first, and may repeat a vehicle.
 * @param {import('./readQuery.js').Query} query
 * @returns {{ asksForModel: boolean, matches: object[], begun: object[], near: object[] }}
 */
export function searchNames(query, shelves) {
  const askedOfShelves = shelves.map((shelf) => readQuery(query, shelf));
  const comparisons = []
    .concat(...askedOfShelves.map((asked, at) => compareNames(asked, shelves[at])))
    .sort(byCost);
  const asksForModel = askedOfShelves.some(namesModel);
  const eligible = rulesOutCertificate(query.text)
    ? comparisons.filter(({ vehicle }) => !isCertified(vehicle))
    : comparisons;
  const matches = asksForModel ? matchesAmong(eligible) : [];
  const near = vehiclesIn(comparisons);
  // "Bongo S" is no half-typed "Sport" when a model called S is closer.
  const isHalfTyped = matches.length === 0 && comparisons[0]?.fit === 'begun';
  const begun = isHalfTyped ? vehiclesIn(comparisons.filter(({ fit }) => fit === 'begun')) : [];
  return { asksForModel, matches, begun, near };
}
