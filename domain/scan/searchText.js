import { compact } from '../../utils/text.js';
import { CAPTION_WORD } from './vocabulary.js';

const MAX_WORDS = 4;
const MAX_LENGTH = 40;
const NAME_CAPTION = /marca|brand|model/;
const SEPARATORS = /[\s:;,]+/;
const LINK_WORD = /^(?:y|de|del|and|n|no|sn)?$/;
const LETTERS = /^[a-z]{3}/;

function wordsBesideCaptions(line) {
  return line.raw.split(SEPARATORS).filter((word) => {
    const chars = compact(word);
    return !LINK_WORD.test(chars) && !CAPTION_WORD.test(chars);
  });
}

/** The label's name as far as it can be told, or else its number, or else its first words. */
export function searchTextFor(lines, first, notice) {
  if (first?.claim) return first.claim.sighting.number.toUpperCase();
  let words = lines.filter((line) => NAME_CAPTION.test(line.chars)).flatMap(wordsBesideCaptions);
  if (words.length === 0) {
    const named = lines.find(
      ({ chars }) => chars.length > 3 && LETTERS.test(chars) && !CAPTION_WORD.test(chars),
    );
    if (!named && notice) return notice.value;
    const line = named ?? lines.find(({ chars }) => chars);
    words = line ? wordsBesideCaptions(line) : [];
  }
  return words.slice(0, MAX_WORDS).join(' ').slice(0, MAX_LENGTH).trim();
}
