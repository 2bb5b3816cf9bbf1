import { compareKeys } from '../../utils/text.js';
import { align } from './editDistance.js';
import { isDigit, splitsDigits } from './lines.js';
import { NAME_LEAD_IN } from './vocabulary.js';

// A hit's `fit` is the number of characters that it explains, less these costs.
const EDIT_COST = 2;
const LOOK_ALIKE_COST = 0.125;
export const RUN_ON_COST = 0.5;
const STRAY_LETTER_COST = 1.25;
const LONGEST_LEAD_IN = 7;

export const followsLeadIn = (line, from) =>
  NAME_LEAD_IN.test(line.chars.slice(Math.max(0, from - LONGEST_LEAD_IN), from));

function countLookAlikes(phrase, line, from) {
  if (line.chars.startsWith(phrase.chars, from)) return 0;
  let count = 0;
  for (let at = 0; at < phrase.length; at += 1) if (phrase.chars[at] !== line.chars[from + at]) count += 1;
  return count;
}

function toHit(phrase, line, from, to, edits) {
  // A numeric model is also printed as a shop reference, with a leading zero.
  const start =
    !line.gaps[from] && line.chars[from - 1] === '0' && isDigit(phrase.chars[0]) ? from - 1 : from;
  const opens = Boolean(line.gaps[start]) || followsLeadIn(line, from);
  const closes = Boolean(line.gaps[to]);
  const lookAlikes = edits === 0 ? countLookAlikes(phrase, line, from) : 0;
  // Dirt is often read as a lone letter, which must not turn "GT" into "GTS".
  const endsOnStrayLetter = Boolean(line.gaps[to - 1]) && !phrase.endsOnLoneCharacter;
  const fit =
    phrase.length -
    EDIT_COST * edits -
    LOOK_ALIKE_COST * lookAlikes -
    RUN_ON_COST * (1 + edits) * (Number(!opens) + Number(!closes)) -
    STRAY_LETTER_COST * Number(endsOnStrayLetter && edits === 0);
  const insideNumber = splitsDigits(line, start) || splitsDigits(line, to);
  return { phrase, line, from, to, edits, lookAlikes, opens, closes, insideNumber, fit };
}

function hitAround(phrase, piece, line, position) {
  const { shape, maxEdits } = phrase;
  const left = align(shape, piece.at - 1, line.shape, position - 1, -1, maxEdits);
  if (!left) return null;
  const { length } = piece.shape;
  const right = align(shape, piece.at + length, line.shape, position + length, 1, maxEdits - left.edits);
  if (!right) return null;

  // A lost first or last letter is not to be made up from the neighbouring word.
  let from = left.reached + 1;
  let to = right.reached;
  if (line.shape[from] !== shape[0] && line.gaps[from + 1]) from += 1;
  if (line.shape[to - 1] !== shape[shape.length - 1] && line.gaps[to - 1] && to - 1 > from) to -= 1;
  return toHit(phrase, line, from, to, left.edits + right.edits);
}

const bestFirst = (left, right) => right.fit - left.fit || compareKeys(left.line.raw, right.line.raw);

/**
 * Gives a function that lists where a phrase stands in these lines, best fit first. A phrase with n
 * edits still holds one of n + 1 pieces whole, so only the places that `indexOf` finds are aligned.
 */
export function phraseSearch(lines) {
  const page = lines.map((line) => line.shape).join('\n');
  const found = new Map();

  function search(phrase) {
    const hits = [];
    for (let next = 0; next < phrase.pieces.length; next += 1) {
      const piece = phrase.pieces[next];
      let row = 0;
      let rowStart = 0;
      for (let at = page.indexOf(piece.shape); at >= 0; at = page.indexOf(piece.shape, at + 1)) {
        while (at > rowStart + lines[row].shape.length) rowStart += lines[row++].shape.length + 1;
        const line = lines[row];
        const start = at - rowStart - piece.at;
        const foundByFirstPiece = piece.at > 0 && start >= 0 && line.shape.startsWith(phrase.shape, start);
        const hit = !foundByFirstPiece && hitAround(phrase, piece, line, at - rowStart);
        if (hit) hits.push(hit);
      }
    }
    if (hits.length > 1) hits.sort(bestFirst);
    found.set(phrase, hits);
    return hits;
  }

  return (phrase) => found.get(phrase) ?? search(phrase);
}
