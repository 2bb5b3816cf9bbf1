import { withinOneEdit } from './editDistance.js';
import { wordEnd, wordStart } from './lines.js';
import {
  CAPTION_WORD,
  CERTIFICATE_CAPTION,
  OTHER_CODE_CAPTION,
  OTHER_CODES,
  SERIAL_CAPTION,
  UNIT_WORD,
} from './vocabulary.js';

// How far the text around a certificate-shaped run lets it be a certificate number.
export const REFUSED = 0;
/** It counts only when the name on the label agrees. */
const DOUBTFUL = 1;
export const FIRM = 2;

const CAPTION_REACH = 18;
const CAPTION_WORDS = 3;
const WHOLE_SERIAL_LENGTH = 10;
const CERTIFICATE_OF_MODEL = /(?:cado|cion)del?modelo$/;
const CODE_JOINER = /^[-/_.]$/;
const DIGIT = /\d/;
const ENDS_IN_YEAR_OR_SPEED = /(?:^|a.?o|year)20\d\d$|km.?h$/;
const NUMBER_CAPTION_END = /^(?:n|no)$|(?:num|numero|number|vmp|dgt|cert|cado|cate|cion)$/;
const STARTS_WITH_SPEED = /^(?:20\d\d)?\d\dk/;
const YEAR = /^20\d\d(?:2\d)?$/;
const LETTERS = /^[a-z]+$/;
const GARBLED_CAPTION = /^[a-z]{4,}$/;
const AMPERES = /^\d{1,3}$/;

const captionBefore = (line, from) => line.chars.slice(Math.max(0, from - CAPTION_REACH), from);

export const followsCertificateCaption = (line, from) => CERTIFICATE_CAPTION.test(captionBefore(line, from));

/** The word, or the part of one, that ends at this position. */
const textBefore = (line, from) => (from > 0 ? line.chars.slice(wordStart(line, from - 1), from) : '');
const textAfter = (line, to) => (to < line.chars.length ? line.chars.slice(to, wordEnd(line, to + 1)) : '');

function followsOtherCaption(line, from) {
  if (CERTIFICATE_OF_MODEL.test(captionBefore(line, from))) return false;
  for (let start = from, words = 0; start > 0 && words < CAPTION_WORDS; words += 1) {
    start = wordStart(line, start - 1);
    const caption = line.chars.slice(start, from);
    if (OTHER_CODE_CAPTION.test(caption)) return true;
    if (words === 0 && OTHER_CODES.some((other) => withinOneEdit(caption, other))) return true;
  }
  return false;
}

function trustOnTheLeft(line, from) {
  if (from === 0) return FIRM;
  const gap = line.gaps[from];
  const before = textBefore(line, from);
  const followsField = ENDS_IN_YEAR_OR_SPEED.test(before) || line.chars.endsWith('kmh', from);
  const continuesCode = (!gap || CODE_JOINER.test(gap)) && DIGIT.test(before);
  if ((continuesCode && !followsField) || followsOtherCaption(line, from)) return REFUSED;
  const endsAWord = !gap && !followsField && !NUMBER_CAPTION_END.test(before);
  // "Altura 1076" and "Año 2025" end in a letter and four digits.
  if (endsAWord && (line.gaps[from + 1] || line.chars.startsWith('20', from + 1))) return REFUSED;
  if (followsCertificateCaption(line, from)) return FIRM;
  if (endsAWord) return GARBLED_CAPTION.test(before) ? DOUBTFUL : REFUSED;
  if (!SERIAL_CAPTION.test(line.chars.slice(0, from))) return FIRM;
  if (continuesCode) return REFUSED;
  // It may be the tail of a serial number that the reader split in two.
  return followsField || before.length >= WHOLE_SERIAL_LENGTH ? FIRM : DOUBTFUL;
}

function trustOnTheRight(line, from, to) {
  const gap = line.gaps[to];
  const after = textAfter(line, to);
  if (!after || STARTS_WITH_SPEED.test(line.chars.slice(to))) return FIRM;
  const captioned = followsCertificateCaption(line, from);
  if (UNIT_WORD.test(after) && !captioned) return DOUBTFUL;
  if (gap && !(CODE_JOINER.test(gap) && DIGIT.test(after))) return FIRM;
  if (!DIGIT.test(after[0]) && (captioned || CAPTION_WORD.test(after))) return FIRM;
  // With a year and no more, it has the shape of a company's tax number.
  if (YEAR.test(after) || LETTERS.test(after)) return captioned ? FIRM : DOUBTFUL;
  return REFUSED;
}

/** A lone A may be amperes ("4,5 A 1050") or the Spanish "to" ("sube a 1050 metros"). */
function mayBeAWord(line, from, to) {
  if (from === 0 || line.chars[from] !== 'a' || !line.gaps[from + 1]) return false;
  if (followsCertificateCaption(line, from)) return false;
  return AMPERES.test(textBefore(line, from)) || (to < line.chars.length && line.raw.includes(' a '));
}

/** Whether names, and nothing else, lead from the start of a word up to this position. */
const followsName = (line, from, names) =>
  names.some(
    ({ shape, length }) =>
      length > 1 &&
      line.shape.endsWith(shape, from) &&
      (line.gaps[from - length] || followsName(line, from - length, names)) &&
      !SERIAL_CAPTION.test(line.chars.slice(0, from)),
  );

/** A number may run into `ownNames`, the phrases of the vehicle that it belongs to. */
export function trustInContext(line, from, to, ownNames = []) {
  const left = followsName(line, from, ownNames) ? FIRM : trustOnTheLeft(line, from);
  if (left === REFUSED) return REFUSED;
  const meetsOwnName = ownNames.some(
    ({ shape, brandOf }) => brandOf.length > 0 && line.shape.startsWith(shape, to),
  );
  const right = meetsOwnName ? FIRM : trustOnTheRight(line, from, to);
  return Math.min(left, right, mayBeAWord(line, from, to) ? DOUBTFUL : FIRM);
}
