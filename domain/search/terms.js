// Names and queries are compared in terms: runs of letters or of digits, so that "KQi3" is "KQi 3".
import { fold } from '../../utils/text.js';
import { isVariant, nameWords } from '../names/index.js';

const NUMBER = '\\d+(?:[.,]\\d+)?';
const UNIT = `(?:(?:m?ah|k?wh?|kgs?|kms?(?:[/ ]?h)?|mph|v|vatios|voltios|euros?)\\b|€|v(?=${NUMBER}ah))`;
const MEASURE = `(?:\\b|(?<=\\dv))(?:\\d[x×*])?${NUMBER} ?${UNIT}`;
// A listing's address has lost the inch mark, so a wheel size is also known by the measure that follows it.
const WHEEL_SIZE = `(?<![\\w.,-])(?:${NUMBER} ?(?:["”″]|''|pulgadas\\b|inch(?:es)?\\b)|(?:(?:8|9|10)[ .,]?5|8|9|1[012])(?= ${MEASURE}))`;
const ASIDE =
  '\\btipo \\d\\b|\\b\\d (?:modos|velocidades|anos)\\b|\\b(?:de )?segunda mano\\b|\\b(?:doble|triple)(?= (?:motor|fren|suspension))';
const PAUSE = '[,;:|–—?()[\\]]|\\.(?= (?!\\d\\b)|$)| [-/] ';
// In "Advance + casco", the sign may end the name or bring a gift.
const LOOSE_PLUS = ' \\+ (?=[a-z]{4})';
const NOT_WORDS = new RegExp(`(${MEASURE})|(${WHEEL_SIZE})|(${LOOSE_PLUS})|${ASIDE}|${PAUSE}`, 'g');

/** A listing's address is its title, with hyphens for spaces. */
const withoutAddress = (text) =>
  text.replace(/https?:\/\/[^/\s]*([^?#\s]*)\S*|^\w+(?:-\w+){4,}$/g, (address, path) =>
    (path ?? address).replace(/[-_]/g, ' ').replace(/[/.]/g, ', '),
  );

/** "8.5" must not offer its 5 to a model called 5. */
const withoutDecimalMark = (text) =>
  text.replace(/(\d)[.,](\d+)/g, (_, units, decimals) => (decimals === '0' ? units : units + decimals));

/**
 * @typedef {{ kind: 'word' | 'measure' | 'pause', text: string, brand?: string }} Part
 * @returns {Part[]} The words of a text, among its measures ("15,6 Ah" is `156ah`) and its punctuation.
 */
export function partsOf(text) {
  const folded = withoutDecimalMark(withoutAddress(fold(text)));
  const parts = [];
  let read = 0;
  const addWordsUpTo = (end) => {
    if (end === read) return;
    for (const word of nameWords(folded.slice(read, end))) parts.push({ kind: 'word', text: word });
  };
  for (const { 0: found, 1: measure, 2: wheelSize, 3: plus, index } of folded.matchAll(NOT_WORDS)) {
    addWordsUpTo(index);
    read = index + found.length;
    if (measure) parts.push({ kind: 'measure', text: measure.replace(' ', '') });
    else if (wheelSize) parts.push({ kind: 'measure', text: wheelSize.replace(/\D/g, '') });
    else parts.push({ kind: 'pause', text: plus ? 'plus' : '' });
  }
  addWordsUpTo(folded.length);
  return parts;
}

const MAY_HOLD_MEASURE = new RegExp(`\\d[.,]\\d|\\d ?(?:${UNIT}|["”″])`, 'i');

/** As `partsOf`, for a name of the catalog. Few have a measure, and the others' words are already there. */
export const partsOfName = ({ text, words }) =>
  MAY_HOLD_MEASURE.test(text)
    ? partsOf(text).filter(({ kind }) => kind !== 'pause')
    : words.map((word) => ({ kind: 'word', text: word }));

/** Shops write Cecotec's 7105 as 07105. */
export const termsOf = (words) => words.match(/[a-z]+|(?!\b0\d{3})\d+/g) ?? [];

export const termsOfName = (name) =>
  MAY_HOLD_MEASURE.test(name.text)
    ? partsOfName(name).flatMap(({ kind, text }) => (kind === 'word' ? termsOf(text) : text))
    : termsOf(name.words.join(' '));

export const hasDigit = (text) => /\d/.test(text);

/** "Victor" says which scooter is meant, as "Pro", "G" and "2" do not. */
export const isDistinctive = (term) => term.length > 2 && !hasDigit(term) && !isVariant(term);
