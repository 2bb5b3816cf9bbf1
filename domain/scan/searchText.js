import { compact } from '../../utils/text.js';
import { BRAND_CAPTION, CAPTION_WORD, MODEL_CAPTION } from './vocabulary.js';

const MAX_WORDS = 5;
const MAX_LENGTH = 40;
const SEPARATORS = /[\s:;,]+/;
const LINK_WORD = /^(?:y|de|del|and|vmp)?$/;
const STARTS_LIKE_A_NAME = /^[a-z]{3}/;
const OWNER_CAPTION = /titular|propietari|apellido|owner|holder/;

const isNameCaption = (word) => BRAND_CAPTION.test(word) || MODEL_CAPTION.test(word);
const mayBeAName = ({ chars, words: [first = ''] }) =>
  chars.length > 3 && STARTS_LIKE_A_NAME.test(first) && !CAPTION_WORD.test(first);

function withoutCaptions(lines) {
  const words = lines
    .flatMap((line) => line.raw.split(SEPARATORS))
    .filter((word) => !LINK_WORD.test(compact(word)) && !isNameCaption(compact(word)));
  return [...words.slice(0, MAX_WORDS).join(' ')].slice(0, MAX_LENGTH).join('').trim();
}

/** The label's name as far as it can be told, or else its number, or else its first words. */
export function searchTextFor(allLines, first, notice) {
  if (first?.claim) return first.claim.sighting.number.toUpperCase();
  // Search keeps its recent queries, and a document's owner must not be among them.
  const lines = allLines.filter(({ chars }) => chars && !OWNER_CAPTION.test(chars));
  return (
    withoutCaptions(lines.filter((line) => line.words.some(isNameCaption))) ||
    withoutCaptions(lines.filter(mayBeAName).slice(0, 1)) ||
    notice?.value ||
    withoutCaptions(lines.slice(0, 1))
  );
}
