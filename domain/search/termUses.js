import { isVariant } from '../names/index.js';
import { hasDigit } from './terms.js';
import { meantBy } from './typos.js';

/**
 * @typedef {object} TermUse One way in which a query may mean a term of the shelf.
 * @property {number} bits The query's terms that it uses up, a bit for each.
 * @property {'typed' | 'aside' | 'abbreviated' | 'begun' | 'mended' | 'longerCode'} how
 * @property {number} cost
 */

// In the order in which they are tried. An aside that a name happens to have, such as its battery, is in its favour.
const COSTS = { typed: 0, aside: -2, abbreviated: 5, begun: 5, mended: 6, longerCode: 20 };
const ORDER = Object.keys(COSTS);
const SHORTEST_ABBREVIATION = 3;

/** "Ult" can only be "Ultra", but G3 is not G30, and GT is not GTS. */
function howItStarts(term, typed) {
  if (term.length < SHORTEST_ABBREVIATION || !/^.+[aeiouy]|^[aeiou]\D{3}/.test(term)) return 'longerCode';
  return typed.length < SHORTEST_ABBREVIATION ? 'begun' : 'abbreviated';
}

/**
 * @param {import('./readQuery.js').Asked} asked
 * @returns {Map<string, TermUse[]>} By the shelf's term.
 */
export function termUsesOf({ terms, namesBrand }, known) {
  const uses = new Map();
  const add = (term, bits, how) =>
    uses.set(term, [...(uses.get(term) ?? []), { bits, how, cost: COSTS[how] }]);
  const last = terms.findLastIndex(({ isNeeded }) => isNeeded);
  const isLoneCharacter =
    !namesBrand && terms.findIndex(({ isNeeded }) => isNeeded) === last && terms[last]?.text.length === 1;

  terms.forEach(({ text, isNeeded }, at) => {
    const bit = 1 << at;
    const withNext = text + (terms[at + 1]?.text ?? ' ');
    if (known.has(text)) add(text, bit, isNeeded ? 'typed' : 'aside');
    if (known.has(withNext) && !hasDigit(withNext)) add(withNext, bit | (bit << 1), 'typed');
    if (!isNeeded || isLoneCharacter) return;
    if (at === last || (text.length >= SHORTEST_ABBREVIATION && !hasDigit(text))) {
      for (const term of known.atPrefix(text).keys())
        if (term !== text) add(term, bit, howItStarts(term, text));
    }
    if (known.has(text) || isVariant(text)) return;
    for (const term of meantBy(text, known)) add(term, bit, 'mended');
  });
  for (const ways of uses.values())
    ways.sort((left, right) => ORDER.indexOf(left.how) - ORDER.indexOf(right.how));
  return uses;
}
