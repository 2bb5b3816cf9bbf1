import { foldedWords } from '../utils/text.js';

const TRAILING_ARTICLE = /^(.+), (.+)$/;

/** Every spelling of an official name, between bars: `Coruña, A` gives `|coruna a|a coruna|`. */
export function municipalitySearchKey(name) {
  const spellings = name
    .split('/')
    .flatMap((half) => (half.includes(', ') ? [half, half.replace(TRAILING_ARTICLE, '$2 $1')] : half));
  return `|${spellings.map((spelling) => foldedWords(spelling).join(' ')).join('|')}|`;
}
