import { fold } from '../../utils/text.js';

/**
 * @typedef {{ start: number, end: number }} Place Offsets in the text.
 *
 * @typedef {object} Page One text in the forms that the scanner compares.
 * @property {string} text
 * @property {string} folded Lower-case ASCII, with every character at its offset in `text`.
 * @property {string} packed Only its letters, digits and line breaks, with look-alikes merged. Readers lose and add
 *   spaces freely, so words are looked for here. A colon counts as a line break.
 * @property {number[]} offsets Where each character of `packed` stands in `text`.
 */

const TO_REPLACE = /[^\n -~]|_/g;
const REPLACEMENTS = { _: ' ', '¡': 'i', '€': 'e', º: ' ', '°': ' ', ª: ' ', '：': ':', '–': '-' };
const SHAPES = { 0: 'o', q: 'o', 1: 'i', l: 'i', 2: 'z', 5: 's', 6: 'g', 8: 'b' };
const EXPLAINED = '§';

const toAscii = (char) => REPLACEMENTS[char] ?? fold(char).match(/[a-z]/)?.[0] ?? (char.trim() ? '?' : ' ');

/** Gives characters that readers mix up one spelling, so `k1`, `ki` and `kl` compare equal. */
export const mergeLookAlikes = (chars) => chars.replace(/[012568lq]/g, (char) => SHAPES[char]);

/** @returns {Page} */
export function toPage(text) {
  const folded = text.replace(TO_REPLACE, toAscii).toLowerCase();
  const offsets = [];
  let chars = '';
  for (const { 0: run, index } of folded.matchAll(/[a-z0-9+:\n]+/g)) {
    chars += run;
    for (let at = 0; at < run.length; at += 1) offsets.push(index + at);
  }
  return { text, folded, packed: mergeLookAlikes(chars).replace(/:/g, '\n'), offsets };
}

export const placeOf = (match) => ({ start: match.index, end: match.index + match[0].length });

export const textAt = (text, { start, end }) => text.slice(start, end);

/** How many characters two places share. */
export const overlap = (left, right) =>
  Math.max(0, Math.min(left.end, right.end) - Math.max(left.start, right.start));

export const touchesAny = (place, others) => others.some((other) => other && overlap(place, other));

export const textBetween = (text, left, right) =>
  text.slice(Math.min(left.end, right.end), Math.max(left.start, right.start));

/** Strikes out what has been explained, keeping every offset, so that later steps see only the rest. */
export const strikeOut = (text, places) =>
  places
    .filter(Boolean)
    .reduce(
      (rest, { start, end }) => rest.slice(0, start) + EXPLAINED.repeat(end - start) + rest.slice(end),
      text,
    );

export function lineAround(text, offset) {
  const end = text.indexOf('\n', offset);
  return { start: text.slice(0, offset).lastIndexOf('\n') + 1, end: end < 0 ? text.length : end };
}
