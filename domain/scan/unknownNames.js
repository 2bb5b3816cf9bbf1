// A borrowed number usually sits beside a name that the catalog lacks, so no other vehicle contradicts it.
import { shapeOf, wordEnd } from './lines.js';
import { phrasesOf } from './scanIndex.js';
import { BRAND_CAPTION, CAPTION_WORD, MODEL_CAPTION, VARIANT_WORDS } from './vocabulary.js';

const BRAND_WORD = /^[a-z]{4,}$/;
const MODEL_WORD = /^(?:[a-z]{4,}|[a-z]{1,3}\d{1,3}[a-z]*|[a-z]{2,3}\d{4}|[3-9]\d{3})$/;
const LINK_WORD = /^(?:y|and|del|vmp|y?m.?[cd].{2,4})$/;
const DIGIT = /\d/;
const SPEED_OR_LOAD = /^[a-z]{0,6}\d+k/;

/** A worn word keeps about half of its pairs of letters. */
function resembles(entry, word) {
  const known = phrasesOf(entry);
  const shape = shapeOf(word);
  let kept = 0;
  for (let at = 0; at < shape.length - 1; at += 1) {
    if (known.some((phrase) => phrase.shape.includes(shape.slice(at, at + 2)))) kept += 1;
  }
  return 2 * kept >= shape.length - 2 && kept > 0;
}

const isForeign = (entry, word = '', pattern) =>
  pattern.test(word) && !CAPTION_WORD.test(word) && !resembles(entry, word);

/** Whether this caption has a value in some frame, and never one like the vehicle's name. */
function captionsOnlyForeign(entry, frames, caption, pattern) {
  const values = frames
    .flatMap((frame) => frame.lines)
    .map(({ words }) => {
      const at = words.findIndex((word) => caption.test(word));
      return at >= 0 && words.slice(at + 1).find((word) => !LINK_WORD.test(word));
    })
    .filter((value) => value && pattern.test(value));
  return values.length > 0 && values.every((value) => isForeign(entry, value, pattern));
}

/** "Marca: …" or "Modelo: …" is followed by something else than this vehicle's brand or model. */
export const captionsAnotherName = ({ entry, brandHits, model }, frames) =>
  (brandHits.length === 0 && captionsOnlyForeign(entry, frames, BRAND_CAPTION, BRAND_WORD)) ||
  (model.hits.length === 0 && captionsOnlyForeign(entry, frames, MODEL_CAPTION, MODEL_WORD));

/** The word after a hit, unless it is a caption such as "Max load" or "Max 25 km/h". */
function wordAfter({ line, to }) {
  if (to === line.chars.length || line.shape[to] === '#') return undefined;
  const end = wordEnd(line, to + 1);
  return line.chars.startsWith('max', to) && SPEED_OR_LOAD.test(line.chars.slice(end))
    ? undefined
    : line.chars.slice(to, end);
}

const swapsADigit = ({ phrase, line, from, to, edits }) =>
  edits === 1 &&
  to - from === phrase.length &&
  [...phrase.chars].some((char, at) => {
    const read = line.chars[from + at];
    return read !== char && DIGIT.test(char) && DIGIT.test(read);
  });

/** The brand is right, but the label may name a sister model: "G3 Pro" or "G2 Master" for a "G2". */
export function mayBeAnotherModel({ entry, brandHits, model }) {
  if (model.hits.length === 0) return brandHits.some((hit) => isForeign(entry, wordAfter(hit), MODEL_WORD));
  if (!model.whole) return false;
  const [hit] = model.hits;
  const next = wordAfter(hit);
  return swapsADigit(hit) || (VARIANT_WORDS.has(next) && !resembles(entry, next));
}
