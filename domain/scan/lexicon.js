// Finds known terms (captions, brands, models) in text that is misread and has lost its spaces.
import { shapeOf } from './page.js';

/**
 * @typedef {import('./page.js').Place & object} Hit
 * @property {string} term As it was given to `buildLexicon`.
 * @property {number} edits Characters changed, lost or added. Look-alikes are free.
 * @property {number} fit How many characters it explains, less a cost for each edit.
 */

const EDIT_COST = 1.5;
/** A term may have one edit from each of these lengths on. */
const LENGTHS_FOR_AN_EDIT = [5, 9, 13];

/** A term with n edits still holds one of its n + 1 pieces whole, so each piece is filed under its start. */
export function buildLexicon(terms) {
  const lexicon = new Map();
  for (const term of new Set(terms)) {
    const shape = shapeOf(term);
    const maxEdits = LENGTHS_FOR_AN_EDIT.filter((length) => term.length >= length).length;
    const cut = (count) => Math.floor((count * shape.length) / (maxEdits + 1));
    for (let count = 0; count <= maxEdits; count += 1) {
      const piece = shape.slice(cut(count), cut(count + 1));
      const key = piece.slice(0, 2);
      if (!lexicon.has(key)) lexicon.set(key, []);
      lexicon.get(key).push({ term, shape, maxEdits, piece, offset: cut(count) });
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

function hitAround(page, position, { term, shape, maxEdits, offset }) {
  const right = align(shape, offset, page.shape, position, 1, maxEdits);
  const left = right && align(shape, offset - 1, page.shape, position - 1, -1, maxEdits - right.edits);
  // With no edit on its left, an earlier piece has found it.
  if (!left || (offset > 0 && left.edits === 0)) return null;

  const { offsets } = page;
  let first = left.reached + 1;
  let last = right.reached - 1;
  // A wrong character across a space belongs to the next word.
  if (page.shape[first] !== shape[0] && offsets[first + 1] > offsets[first] + 1) first += 1;
  if (page.shape[last] !== shape.at(-1) && offsets[last] > offsets[last - 1] + 1) last -= 1;
  const edits = left.edits + right.edits;
  return { term, edits, fit: term.length - EDIT_COST * edits, start: offsets[first], end: offsets[last] + 1 };
}

/** @returns {Hit[]} Best fit first. Hits may overlap, and may lie inside longer words. */
export function findTerms(lexicon, page) {
  const hits = [];
  const { shape } = page;
  for (let position = 0; position < shape.length; position += 1) {
    const tryPiece = (filed) => {
      const hit = shape.startsWith(filed.piece, position) && hitAround(page, position, filed);
      if (hit) hits.push(hit);
    };
    lexicon.get(shape[position])?.forEach(tryPiece);
    lexicon.get(shape[position] + shape[position + 1])?.forEach(tryPiece);
  }
  return hits.sort((left, right) => right.fit - left.fit);
}

/** Whether a word may be a worn part of one of these terms: it keeps this share of its pairs of letters. */
export function resembles(word, terms, share) {
  const shape = shapeOf(word);
  const pairs = [...shape.slice(1)].map((char, at) => shape[at] + char);
  return terms
    .map(shapeOf)
    .some((term) => pairs.filter((pair) => term.includes(pair)).length >= share * pairs.length);
}
