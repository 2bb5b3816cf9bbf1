import { withinOneEdit } from './editDistance.js';

const SERIAL = /\d{7,}/g;
const YEAR_AND_SPEED = /(?:20\d\d)?\d\dk/g;
/** Two readings of one serial number share a run this long; two serial numbers seldom do. */
const SHARED_DIGITS = 4;

/** What tells this frame's label from another with the same captions. */
export function identityOf({ lines, numbers }, { named, bestName }) {
  const models = named.filter(({ model }) => model.whole).map(({ model }) => model.hits[0]);
  return {
    brands: bestName?.brandHits.map((hit) => hit.phrase.shape) ?? [],
    models: models.filter((hit) => hit.edits === 0 && hit.phrase.length > 1).map((hit) => hit.phrase.shape),
    numbers: [...numbers.listed, ...numbers.unlisted].filter(({ firm }) => firm).map(({ number }) => number),
    registers: numbers.register ? [numbers.register.digits] : [],
    serials: lines.flatMap((line) => line.chars.replace(YEAR_AND_SPEED, ' ').match(SERIAL) ?? []),
  };
}

// Glare can hide the end of a name.
const sameName = (left, right) => left.includes(right) || right.includes(left) || withinOneEdit(left, right);

function sameSerial(left, right) {
  for (let at = 0; at + SHARED_DIGITS <= left.length; at += 1) {
    if (right.includes(left.slice(at, at + SHARED_DIGITS))) return true;
  }
  return false;
}

const COMPARISONS = Object.entries({
  brands: sameName,
  models: sameName,
  numbers: withinOneEdit,
  registers: withinOneEdit,
  serials: sameSerial,
});

/** A frame continues a label when they have some field in common and differ in none. */
export function continuesLabel(earlier, identity) {
  let shared = false;
  for (const [field, same] of COMPARISONS) {
    const known = earlier.flatMap((other) => other[field]);
    if (known.length === 0 || identity[field].length === 0) continue;
    if (!identity[field].some((value) => known.some((other) => same(value, other)))) return false;
    shared = true;
  }
  return shared;
}
