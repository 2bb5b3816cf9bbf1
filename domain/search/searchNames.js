import { isCertified } from '../catalog.js';
import { compareNames } from './compareNames.js';
import { namesModel, readQuery } from './readQuery.js';

const byCost = (left, right) => left.cost - right.cost;
const vehiclesIn = (comparisons) => comparisons.map(({ vehicle }) => vehicle);

/** A namesake is a match too when one of the two is certified and the other is not. */
function matchesAmong(comparisons) {
  const exact = comparisons.filter(({ fit }) => fit === 'exact');
  // Of two equal names, leading with the certified one would suggest that the user's scooter is certified.
  exact.sort((left, right) => byCost(left, right) || isCertified(left.vehicle) - isCertified(right.vehicle));
  const matches = vehiclesIn(exact);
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
  const readings = shelves.map((shelf) => readQuery(query, shelf));
  const comparisons = []
    .concat(...readings.map((asked, at) => compareNames(asked, shelves[at])))
    .sort(byCost);
  const asksForModel = readings.some(namesModel);
  const matches = asksForModel ? matchesAmong(comparisons) : [];
  const near = vehiclesIn(comparisons);
  // "Bongo S" is no half-typed "Sport" when a model called S is closer.
  const isHalfTyped = matches.length === 0 && comparisons[0]?.fit === 'begun';
  const begun = isHalfTyped ? vehiclesIn(comparisons.filter(({ fit }) => fit === 'begun')) : [];
  return { asksForModel, matches, begun, near };
}
