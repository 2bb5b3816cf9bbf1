// Signs that a label was badly read. Near them, an odd word may be a misreading too.
import { placeOf, textAt } from '../page.js';

const SPECK = /(?<!\S)(?:[a-z0O]|[A-Za-z][a-z]|[^\w\s:/|+€·-]+)(?!\S)|[[\]{}<>=_$«»¿]|^\||\|$/gm;
const SHORT_WORD = /^(?:de|la|el|en|un|of|in|by|no|y|mi|go|kg)$/i;
// "Nº" and "V." are parts of captions.
const LETTER_BESIDE_A_FIELD = /^[^\Wnv] +§|§ +\w$/gm;
const MISREAD_SPEED = /[a-z]km\/|km[il]h/g;

/** @returns {import('../page.js').Place[]} */
export function findFlaws({ text, folded }, rest, captions) {
  const specks = [...text.matchAll(SPECK)].filter(([speck]) => !SHORT_WORD.test(speck));
  const marks = [...specks, ...rest.matchAll(LETTER_BESIDE_A_FIELD), ...folded.matchAll(MISREAD_SPEED)];
  const misreadCaptions = captions
    .flatMap(({ words }) => words)
    .filter((word) => word.edits > 0 || /\d/.test(textAt(folded, word)));
  const garbledStarts = captions.filter(({ start }) =>
    /[a-z]{4}/.test(rest.slice(Math.max(0, start - 4), start)),
  );
  return [...marks.map(placeOf), ...misreadCaptions, ...garbledStarts];
}
