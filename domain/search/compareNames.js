import { isCertified } from '../catalog.js';
import { isVariant } from '../names/index.js';
import { termUsesOf } from './termUses.js';
import { namesModel } from './readQuery.js';
import { isShopWord } from './shopWords.js';
import { hasDigit, isDistinctive } from './terms.js';

/**
 * @typedef {object} Comparison How one name of a vehicle answers a query.
 * @property {object} vehicle
 * @property {number} cost The lower, the closer.
 * @property {'exact' | 'namesake' | 'begun' | 'similar'} fit A namesake is exact but for its generation or its
 *   range: "4 Pro (2nd Gen)" for "4 Pro". A name is begun while the query stops inside one of its words.
 */

const COSTS = {
  // Only breaks a tie: leading with the certified model would suggest that the user's scooter is certified.
  certified: 0.01,
  spareTermUsed: 1,
  usualTermMissing: 3,
  lesserKnownName: 4,
  neededTermMissing: 10,
  contradiction: 25,
};

const isLongNumber = (term) => /^\d\d/.test(term);

/** What it costs a name to lack a term of the query. "KQi3 Max" is closer to "KQi3 Pro" than "KQi2 Pro" is. */
function costOfLacking(term) {
  if (isVariant(term)) return 30;
  return isDistinctive(term) || isLongNumber(term) ? 60 : 45;
}

const bitsOf = (terms, holds) => terms.reduce((bits, term, at) => (holds(term) ? bits | (1 << at) : bits), 0);

const countBits = (bits) => (bits === 0 ? 0 : 1 + countBits(bits & (bits - 1)));

/**
 * Tests the terms that a name shares with the query, given as bits. Within a brand, one will do. Across brands,
 * a "Pro" or a "2" in common means nothing.
 */
function likenessTest(asked) {
  const { terms, namesBrand, hasStrangeWord } = asked;
  const needed = bitsOf(terms, ({ isNeeded }) => isNeeded);
  const counted = namesModel(asked) ? needed : bitsOf(terms, ({ text }) => namesBrand || !isShopWord(text));
  const enough = namesBrand ? counted : bitsOf(terms, ({ text }) => isDistinctive(text));
  const numbers = bitsOf(terms, ({ text }) => hasDigit(text));
  const halfTheTerms = countBits(counted) / 2;
  return (shared) => {
    const bits = shared & counted;
    if (bits === 0) return false;
    if (bits & enough || (bits === counted && !hasStrangeWord)) return true;
    const sharesCode = (bits & numbers) !== 0 && (bits & ~numbers) !== 0;
    return sharesCode && countBits(bits) >= halfTheTerms;
  };
}

function positionsWorthComparing(shelf, uses, isAlike) {
  const shared = new Int32Array(shelf.vehicles.length);
  const positions = [];
  for (const [term, ways] of uses) {
    const bits = ways.reduce((all, way) => all | way.bits, 0);
    for (const position of shelf.terms.get(term)) {
      if (shared[position] === 0) positions.push(position);
      shared[position] |= bits;
    }
  }
  return Int32Array.from(positions.filter((position) => isAlike(shared[position]))).sort();
}

function isNamesake({ needed, endsInGeneration }, missingTerm) {
  const lacksGeneration = endsInGeneration && missingTerm === needed[needed.length - 1];
  return lacksGeneration || (missingTerm === needed[0] && needed.slice(0, 2).every(isDistinctive));
}

/** The fit of a name that has every term of the query. */
function fitOf(phrase, missing, ways) {
  if (ways.includes('longerCode')) return 'similar';
  const isBegun = ways.includes('begun');
  if (missing.length === 0) return isBegun ? 'begun' : 'exact';
  if (missing.length === 1 && !isBegun && isNamesake(phrase, missing[0])) return 'namesake';
  return isBegun || ways.includes('abbreviated') ? 'begun' : 'similar';
}

/**
 * @param {import('./readQuery.js').Asked} asked
 * @returns {Comparison[]} One for each name on the shelf that is at all like the query, in the shelf's order.
 */
export function compareNames(asked, shelf) {
  const uses = termUsesOf(asked, shelf.terms);
  // Of two like terms, the later matters less: "Z Power Mountain" is a Z Power before it is a Z Mountain.
  const lackingCosts = asked.terms.map(({ text }, at) => costOfLacking(text) - at / asked.terms.length);
  const needed = bitsOf(asked.terms, ({ isNeeded }) => isNeeded);
  // A word that no name has, like the AS of "Pro-I Evo AS", does not speak for the shorter "Pro-I".
  const telling = bitsOf(
    asked.terms,
    ({ text }) => shelf.terms.has(text) || text.length === 1 || hasDigit(text),
  );
  const isAlike = likenessTest(asked);

  function compare(vehicle, phrase) {
    let used = 0;
    let cost = phrase.isBestKnown ? 0 : COSTS.lesserKnownName;
    if (isCertified(vehicle)) cost += COSTS.certified;
    const ways = [];
    function take(term) {
      const termUse = uses.get(term)?.find(({ bits }) => (bits & used) === 0);
      if (!termUse) return false;
      used |= termUse.bits;
      cost += termUse.cost;
      ways.push(termUse.how);
      return true;
    }

    const missing = phrase.needed.filter((term) => !take(term));
    cost += missing.length * COSTS.neededTermMissing;
    for (const term of phrase.usual) if (!take(term)) cost += COSTS.usualTermMissing;
    for (const term of phrase.spare) if (take(term)) cost += COSTS.spareTermUsed;
    if (!isAlike(used)) return null;

    const lacking = needed & ~used;
    for (let at = 0; lacking >> at; at += 1) if ((lacking >> at) & 1) cost += lackingCosts[at];
    if (lacking & telling && missing.length > 0) cost += COSTS.contradiction;
    // "Zwheel Mascooter S4" is still the S4, but only a brand and a number together outweigh an unknown word.
    const isStrange = asked.hasStrangeWord && !(asked.namesBrand && phrase.needed.some(hasDigit));
    return { vehicle, cost, fit: lacking || isStrange ? 'similar' : fitOf(phrase, missing, ways) };
  }

  const comparisons = [];
  positionsWorthComparing(shelf, uses, isAlike).forEach((position) => {
    shelf.phrasesAt(position).forEach((phrase) => {
      const comparison = compare(shelf.vehicles[position], phrase);
      if (comparison) comparisons.push(comparison);
    });
  });
  return comparisons;
}
