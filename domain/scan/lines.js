import { fold } from '../../utils/text.js';
import { NAME_LIKE_CAPTIONS } from './vocabulary.js';

// A plus sign is kept, as a word of its own: "Advance" and "Advance +" are different models.
const SEPARATOR = /([^a-z0-9+]+)/;
const KEPT = /[a-z0-9+]/;
const MAYBE_KEPT = /[A-Za-z0-9+$]+|[^ -~]/g;
const COMBINING_MARK = /[\u0300-\u036f]/;
const SYMBOLS = /[+$€¡]/g;
const SYMBOL_READINGS = { '+': ' + ', $: 's', '€': 'e', '¡': 'i' };
const LOOK_ALIKES = /[012568l]/g;
const SHAPES = { 0: 'o', 1: 'i', l: 'i', 2: 'z', 5: 's', 6: 'g', 8: 'b' };

const foldSymbols = (text) => fold(text).replace(SYMBOLS, (symbol) => SYMBOL_READINGS[symbol]);

/** Gives characters that readers mix up one spelling, so `K1`, `KI` and `Kl` compare equal. */
export const shapeOf = (chars) => chars.replace(LOOK_ALIKES, (char) => SHAPES[char]);

/**
 * Readers lose and add spaces freely, so text is compared without them. `chars` is what is left, and
 * `gaps[position]` is the separator that stood before that character (undefined inside a word).
 */
export function splitWords(text) {
  const parts = foldSymbols(text).split(SEPARATOR);
  const words = [];
  const gaps = [];
  let length = 0;
  for (let part = 0; part < parts.length; part += 2) {
    if (!parts[part]) continue;
    gaps[length] = length === 0 ? ' ' : parts[part - 1];
    words.push(parts[part]);
    length += parts[part].length;
  }
  gaps[length] = ' ';
  return { chars: words.join(''), words, gaps };
}

/** Every line of the text, blank ones too: joining their `raw` with line breaks gives the text back. */
export function toLines(text) {
  return text.split('\n').map((raw) => {
    const { chars, words, gaps } = splitWords(raw);
    const shape = shapeOf(chars.replace(NAME_LIKE_CAPTIONS, (caption) => '#'.repeat(caption.length)));
    return { raw, chars, words, gaps, shape };
  });
}

export const isDigit = (char) => char >= '0' && char <= '9';
export const splitsDigits = ({ chars, gaps }, at) =>
  !gaps[at] && isDigit(chars[at - 1]) && isDigit(chars[at]);

export function wordStart(line, position) {
  let start = position;
  while (!line.gaps[start]) start -= 1;
  return start;
}

export function wordEnd(line, position) {
  let end = position;
  while (!line.gaps[end]) end += 1;
  return end;
}

function rawOffset(raw, position) {
  let passed = 0;
  MAYBE_KEPT.lastIndex = 0;
  for (;;) {
    const { 0: run, index } = MAYBE_KEPT.exec(raw);
    if (run.length === 1 && !KEPT.test(foldSymbols(run))) continue;
    if (position < passed + run.length) return index + position - passed;
    passed += run.length;
  }
}

/** Where a stretch of a line's `chars` lies in its raw text, with the accents of its last letter. */
export function rawRange({ line: { raw }, from, to }) {
  let end = rawOffset(raw, to - 1) + 1;
  while (COMBINING_MARK.test(raw.charAt(end))) end += 1;
  return { start: rawOffset(raw, from), end };
}
