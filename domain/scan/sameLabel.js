import { withinOneEdit } from './editDistance.js';

const SERIAL = /\d{7,}/g;
const YEAR_AND_SPEED = /(?:20\d\d)?\d\dk/g;
/** Two readings of one serial number have this share of their runs of three digits in common. */
const SHARED_RUNS = 0.4;
const RUN = 3;

/** What tells this frame's label from another with the same captions. */
export function identityOf({ lines, numbers }, { named, bestName }) {
  const models = named
    .filter(({ model, reason }) => model.whole && reason === bestName.reason)
    .map(({ model }) => model.hits[0]);
  return {
    isNamed: Boolean(bestName),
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
  // A maker's serial numbers start alike, so a shared start is not enough.
  let shared = 0;
  for (let at = 0; at + RUN <= left.length; at += 1) {
    if (right.includes(left.slice(at, at + RUN))) shared += 1;
  }
  return shared > SHARED_RUNS * (Math.min(left.length, right.length) - RUN + 1);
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
  // Every number is one character from another, so a near number is no reason to carry a name over.
  const isNameless = [...earlier, identity].every(({ isNamed }) => !isNamed);
  let shared = false;
  for (const [field, same] of COMPARISONS) {
    const known = earlier.flatMap((other) => other[field]);
    if (known.length === 0 || identity[field].length === 0) continue;
    if (!identity[field].some((value) => known.some((other) => same(value, other)))) return false;
    shared ||= field !== 'numbers' || identity.numbers.some((number) => known.includes(number)) || isNameless;
  }
  return shared;
}
