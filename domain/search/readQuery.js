// Finds the model's name in a query, which may be a shop's whole title:
// "Patinete eléctrico Ecoxtrem [Deimos] homologado DGT [Dual] Motor, carga máx. 120 kg".
import { isFiller, isVariant } from '../names/index.js';
import { hasOptionalEnding, isOptional } from './phrases.js';
import { isFeature, isSaidInPassing, isShopWord, startsShopWord } from './shopWords.js';
import { hasDigit, isDistinctive, termsOf } from './terms.js';
import { meantBy, startsAKey } from './typos.js';

/**
 * @typedef {{ text: string, parts: import('./terms.js').Part[], brandNames: string[] }} Query
 *
 * @typedef {object} Asked What a query asks for, in the terms of one shelf.
 * @property {{ text: string, isNeeded: boolean }[]} terms A model that lacks a needed term is not the one.
 * @property {boolean} hasStrangeWord An unknown word leads the name: another brand, or a range that we lack.
 * @property {boolean} namesBrand
 */

// Terms are counted in the bits of one integer.
const MAX_TERMS = 30;
const SHORTEST_WORD = 4;
const SHORTEST_UNFINISHED_ASIDE = 3;
const YEAR = /^20[12]\d$/;
const STOCK_NUMBER = /^(?=.{6})[a-z]*\d{4}/;
// The units of measures that also name a model: "Ryder 17,5 Ah", "F-Wasp 350 W".
const NAMING_UNIT = /(?<=^\d{3})(?:ah|w)$/;
// Measures that a "máx." may follow, unlike a battery's: "700 W máx.".
const PERFORMANCE = /^\d.*(?:w|kg|km)/;
// Spanish words after "patinete" or "plegable", but the letters of a model after "Serie".
const ONE_LETTER_WORDS = ['a', 'y', 'e', 'o'];
const TWO_MOTORS = /\b(?:(?:doble|dual|dos) motor|motor (?:doble|dual)|2 motores)/i;
const GENERATION = /gen|\biii?\b/i;

/** Two known terms that were typed as one: "dualmax", the "mim" of "MiM365". */
function splitInTwo(term, known) {
  if (hasDigit(term) || startsAKey(term, known)) return [term];
  const isWord = (half) => half.length >= SHORTEST_WORD || isVariant(half) || half === 'mi';
  for (let length = term.length - 1; length > 0; length -= 1) {
    const halves = [term.slice(0, length), term.slice(length)];
    if (halves.every((half) => known.has(half)) && halves.some(isWord)) return halves;
  }
  return [term];
}

const mayStartAName = (word, known) =>
  word.length < SHORTEST_WORD ||
  hasDigit(word) ||
  isVariant(word) ||
  startsAKey(word, known) ||
  splitInTwo(word, known).length > 1 ||
  meantBy(word, known).length > 0;

/** The last word, on its way to one that changes nothing: "xiaomi elec", "cecotec bon". */
function isUnfinishedAside(word, { terms: known, optionalWords }) {
  if (isVariant(word)) return false;
  const completions = [...known.atPrefix(word).keys()];
  if (completions.length === 0) return startsShopWord(word);
  return completions.every((term) => isShopWord(term) || isOptional(term, optionalWords));
}

const isKnownCode = (word, known) => /^[a-z]+\d/.test(word) && termsOf(word).every((term) => known.has(term));

/** Titles repeat the name. A digit said twice is a generation: "Pro 2 Gen 2". */
const isRepeated = (word, { words }) => words.includes(word) && !/^\d$/.test(word);

function isAside({ kind, text }, next, { hasName, isInterrupted }, known) {
  if (kind !== 'word' || isFiller(text) || isSaidInPassing(text) || YEAR.test(text)) return true;
  if (ONE_LETTER_WORDS.includes(text)) return isInterrupted || (text === 'e' && next?.text === 'scooter');
  return hasName && STOCK_NUMBER.test(text) && !termsOf(text).every((term) => known.has(term));
}

/** Whether a word still belongs to the name after an aside: "Victor 60V Luxury", but not "G2, max 45 km/h". */
function resumesName({ parts, text: wholeText }, at, known) {
  const [previous, { text }, next] = [parts[at - 1], parts[at], parts[at + 1]];
  if (/^[2-4]$/.test(text) && GENERATION.test(wholeText)) return true;
  // "Mò eKickScooter 65"
  if (hasDigit(text)) return isFiller(previous.text) && known.has(previous.text) && known.has(text);
  if (!isVariant(text)) return text.length >= SHORTEST_WORD && !isFeature(text) && known.has(text);
  if (text === 'max' && (next?.kind === 'measure' || PERFORMANCE.test(previous.text))) return false;
  return !next || !isFeature(next.text) || next.text === 'motor';
}

/**
 * `progress` says what has been read: the name's `words`, whether they single out a model (`isSpecific`), and whether
 * something else has come since (`isInterrupted`). A `name` word is needed; an `aside`, `optional` or `unfinished`
 * one counts only for a name that has it; a `strange` one is unknown and leads the name; `description` ends the name.
 * @returns {'aside' | 'optional' | 'unfinished' | 'name' | 'strange' | 'ignored' | 'description'}
 */
function roleOf(query, at, progress, shelf) {
  const { terms: known, brandNames, optionalWords } = shelf;
  const { hasName, isSpecific, isInterrupted } = progress;
  const [previous, part, next] = [query.parts[at - 1], query.parts[at], query.parts[at + 1]];
  const { text, brand } = part;

  if (isAside(part, next, progress, known)) return 'aside';
  // Another brand's name may be a range of this one: "smartGyro Xtreme".
  if (brand && (brandNames.includes(brand) || !known.has(text))) return 'optional';
  if (isOptional(text, optionalWords) || isRepeated(text, progress)) return 'optional';
  const leavesName = isInterrupted ? !resumesName(query, at, known) : isFeature(text) && !known.has(text);
  if (hasName && leavesName) {
    if (isSpecific) return 'description';
    // All that was read may be the "ultra" of "ultra ligero", with the name still to come.
    return isKnownCode(text, known) ? 'name' : 'ignored';
  }
  if (!hasName && (isFeature(text) || (text === 'max' && previous && isFeature(previous.text))))
    return 'aside';
  const mayBeUnfinished = !next && (!hasName || text.length >= SHORTEST_UNFINISHED_ASIDE);
  if (mayBeUnfinished && isUnfinishedAside(text, shelf)) return 'unfinished';
  return hasName || mayStartAName(text, known) ? 'name' : 'strange';
}

function readFrom(start, query, shelf) {
  const known = shelf.terms;
  const terms = [];
  const add = (texts, isNeeded) => terms.push(...texts.map((text) => ({ text, isNeeded })));
  const offer = (texts) =>
    add(
      texts.filter((text) => known.has(text)),
      false,
    );
  const progress = { words: [], hasName: false, isSpecific: false, isInterrupted: false };
  let hasStrangeWord = false;

  for (let at = start; at < query.parts.length; at += 1) {
    const { text } = query.parts[at];
    const role = roleOf(query, at, progress, shelf);
    if (role === 'description') break;
    if (role === 'strange') hasStrangeWord = true;
    else if (role === 'unfinished') offer([...known.atPrefix(text).keys()]);
    else if (role === 'aside' || role === 'optional')
      offer([known.has(text) ? text : text.replace(NAMING_UNIT, '')]);
    else if (role === 'name') {
      const named = termsOf(text).flatMap((term) => splitInTwo(term, known));
      const ending = hasOptionalEnding(named, shelf.optionalWords) ? [named.pop()] : [];
      progress.words.push(text);
      add(named, true);
      offer(ending);
      progress.isSpecific ||= named.some(
        (term) => hasDigit(term) || (isDistinctive(term) && known.has(term)),
      );
    }
    progress.hasName ||= role === 'name';
    progress.isInterrupted = role !== 'name' && role !== 'optional';
  }
  if (TWO_MOTORS.test(query.text)) offer(['dual', 'duo']);
  return { terms: terms.slice(0, MAX_TERMS), hasStrangeWord, namesBrand: query.brandNames.length > 0 };
}

export const namesModel = ({ terms, hasStrangeWord }) =>
  hasStrangeWord || terms.some(({ isNeeded }) => isNeeded);

/** A name is beside the brand, and what comes long before it is the shop's own talk. */
function startOfName(parts, known) {
  let start = parts.findIndex(({ brand }) => brand);
  const followsName = parts[start + 1]?.kind !== 'word';
  const mayBeInName = ({ kind, text }) =>
    kind === 'word' &&
    (followsName || isVariant(text) || hasDigit(text) || (text.length > 1 && known.has(text)));
  if (start > 0 && isShopWord(parts[start - 1].text)) return start;
  while (start > 0 && mayBeInName(parts[start - 1])) start -= 1;
  return Math.max(start, 0);
}

/**
 * @param {Query} query
 * @returns {Asked}
 */
export function readQuery(query, shelf) {
  const start = startOfName(query.parts, shelf.terms);
  const asked = readFrom(start, query, shelf);
  return start === 0 || namesModel(asked) ? asked : readFrom(0, query, shelf);
}
