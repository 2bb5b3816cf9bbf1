// Finds known terms (captions, brands, models) in text that is misread and has lost its spaces.
import { mergeLookAlikes } from './page.js';

/**
 * @typedef {import('./page.js').Place & object} Hit
 * @property {string} term As it was given to `buildLexicon`.
 * @property {number} edits Characters changed, lost or added. Look-alikes are free.
 * @property {number} fit How many characters it explains, less a cost for each edit.
 */

const EDIT_COST = 1.5;
/** A term may have one edit from each of these lengths on. */
const LENGTHS_FOR_AN_EDIT = [5, 9, 13];
/** Wear may have taken this many letters out of a word. */
const LOST_LETTERS = 3;

/** A term with n edits still holds one of its n + 1 pieces whole, so each piece is filed under its start. */
export function buildLexicon(terms) {
  const lexicon = new Map();
  for (const term of new Set(terms)) {
    const merged = mergeLookAlikes(term);
    const maxEdits = LENGTHS_FOR_AN_EDIT.filter((length) => term.length >= length).length;
    const cut = (count) => Math.floor((count * merged.length) / (maxEdits + 1));
    for (let count = 0; count <= maxEdits; count += 1) {
      const piece = merged.slice(cut(count), cut(count + 1));
      const key = piece.slice(0, 2);
      if (!lexicon.has(key)) lexicon.set(key, []);
      lexicon.get(key).push({ term, merged, maxEdits, piece, offset: cut(count) });
    }
  }
  return lexicon;
}

/**
 * Follows `wanted` from index `at` to its end (`step` 1) or its start (`step` -1) along one line of `text`
 * from `position`. Gives the fewest edits within `budget` and the first position not used, or null.
 */
function align(wanted, at, text, position, step, budget) {
  let next = at;
  let reached = position;
  const stop = step > 0 ? wanted.length : -1;
  while (next !== stop && wanted[next] === text[reached]) {
    next += step;
    reached += step;
  }
  if (next === stop) return { edits: 0, reached };
  if (budget === 0) return null;

  let best = align(wanted, next + step, text, reached, step, budget - 1);
  if ((text[reached] ?? '\n') !== '\n') {
    best = align(wanted, next, text, reached + step, step, best?.edits ?? budget - 1) ?? best;
    best = align(wanted, next + step, text, reached + step, step, best?.edits ?? budget - 1) ?? best;
  }
  return best && { edits: best.edits + 1, reached: best.reached };
}

function hitAround(page, position, { term, merged, maxEdits, offset }) {
  const right = align(merged, offset, page.packed, position, 1, maxEdits);
  const left = right && align(merged, offset - 1, page.packed, position - 1, -1, maxEdits - right.edits);
  // With no edit on its left, an earlier piece has found it.
  if (!left || (offset > 0 && left.edits === 0)) return null;

  const { offsets } = page;
  let first = left.reached + 1;
  let last = right.reached - 1;
  // A wrong character across a space belongs to the next word.
  if (page.packed[first] !== merged[0] && offsets[first + 1] > offsets[first] + 1) first += 1;
  if (page.packed[last] !== merged.at(-1) && offsets[last] > offsets[last - 1] + 1) last -= 1;
  const edits = left.edits + right.edits;
  return { term, edits, fit: term.length - EDIT_COST * edits, start: offsets[first], end: offsets[last] + 1 };
}

/** @returns {Hit[]} Best fit first. Hits may overlap, and may lie inside longer words. */
export function findTerms(lexicon, page) {
  const hits = [];
  const { packed } = page;
  for (let position = 0; position < packed.length; position += 1) {
    const tryPiece = (filed) => {
      // Only for speed: most pieces fail here, and need no aligning.
      const hit = packed.startsWith(filed.piece, position) && hitAround(page, position, filed);
      if (hit) hits.push(hit);
    };
    lexicon.get(packed[position])?.forEach(tryPiece);
    lexicon.get(packed[position] + packed[position + 1])?.forEach(tryPiece);
  }
  return hits.sort((left, right) => right.fit - left.fit);
}

/** Whether a word may be a worn part of a term: some stretch of one has this share of its pairs of letters. */
export function resembles(word, terms, share) {
  const merged = mergeLookAlikes(word);
  const pairs = [...merged.slice(1)].map((char, at) => merged[at] + char);
  const hasEnough = (text) =>
    pairs.filter((pair) => text.includes(pair)).length >= Math.max(2, share * pairs.length);
  const stretchesOf = (term) => [...term].map((_, at) => term.slice(at, at + word.length + LOST_LETTERS));
  return terms.map(mergeLookAlikes).filter(hasEnough).flatMap(stretchesOf).some(hasEnough);
}
