import { parseCertificateNumber } from '../../certificateNumber.js';
import { placeOf, textAt } from '../page.js';
import { mentions } from './captions.js';

/**
 * @typedef {import('../page.js').Place & import('../../certificateNumber.js').CertificateNumber & object} Sighting
 * @property {string[]} repairs Every number that it may be, with `number`, the likeliest, first.
 * @property {boolean} exact No look-alike was repaired.
 * @property {boolean} announced It follows a certificate's caption, or is on a register label.
 * @property {boolean} ambiguous It may be a postcode, a model or a measurement, so it counts only where the name agrees.
 */

// What a misread character may have been, likeliest first.
// prettier-ignore
const DIGITS_LIKE = {
  o: '0', q: '0', d: '0', u: '0', c: '06', i: '1', l: '1', j: '1', r: '17', t: '17',
  z: '27', a: '4', s: '53689', g: '690', b: '86',
};
const LETTERS_LIKE = {
  4: 'a',
  8: 'b',
  3: 'b',
  6: 'cb',
  0: 'cd',
  e: 'eb',
  s: 'sb',
  r: 'rb',
  g: 'gc',
  o: 'oc',
};
const DIGIT = `[0-9${Object.keys(DIGITS_LIKE).join('')}]`;

// Finds runs for `parseCertificateNumber` to judge. A year or a word may be run into either end.
const NUMBER_LIKE = new RegExp(
  `\\b(20\\d\\d|[a-z]*?|[a-z]{5,}\\d{1,2})([a-z](?: ?u)?[ .-]{0,3}\\d[ .]?\\d ?\\d ?\\d|(?:[a-z][ -]|[a-z0-9]u?)(?=[a-z]{0,3}\\d)${DIGIT}{4}|z[ -]?(?=o*\\d)[\\do]{3}|zo{4})(20\\d\\d|[a-z]*|[a-z]{5,}\\d{1,2})\\b`,
  'g',
);
const CODE_BEFORE = /\d[a-z]*[-/_.]$/;
const CODE_AFTER = /^[-/_.](?!20\d\d\b)[a-z]*\d/;
const UNIT_AFTER = /^ ?(?:k?wh?|mah|[cm]m|k?g|ml|rpm|hz|lm|eur|euros|metros)\b/;
const YEAR_OR_SPEED_AFTER = /^ (?:20\d\d\b|\d\d ?k[^g])/;
const NO_WORD_BETWEEN = /^[^a-z0-9§\n]*(?:n[or]?\b)?[^a-z0-9§\n]*(\n)?[^a-z0-9§\n]*$/;
const OTHER_CODES = ['serial', 'otherCode', 'model'];

const REGISTER_LETTERS = '[b-df-hj-npr-tv-z]{3}';
const REGISTER_IN_ORDER = new RegExp(`\\bm[\\s§-]*(${DIGIT}{4})[\\s-]*(${REGISTER_LETTERS})\\b`);
const MARKED_REGISTER_DIGITS = new RegExp(`\\bm[\\s§]*(?=.?.?\\d)(${DIGIT}{4})[a-z]{0,3}\\b`);
const LONE_REGISTER_DIGITS = new RegExp(`(?<!\\S)(?=.?\\d)(${DIGIT}{4})(?![\\w/-])`);
const LONE_REGISTER_LETTERS = new RegExp(`\\b${REGISTER_LETTERS}\\b`);

export const asDigits = (chars) => chars.replace(/[a-z]/g, (char) => DIGITS_LIKE[char][0]);

/** Repairs by position: a letter first, the U of a single unit if any, then digits. */
function repairsOf(chars) {
  const prefixLength = chars.length > 5 ? 2 : 1;
  let numbers = [...(LETTERS_LIKE[chars[0]] ?? chars[0])].map(
    (letter) => letter + chars.slice(1, prefixLength),
  );
  for (const char of chars.slice(prefixLength)) {
    numbers = numbers.flatMap((start) => [...(DIGITS_LIKE[char] ?? char)].map((digit) => start + digit));
  }
  return numbers.map((number) => number.toUpperCase());
}

/** `M 1234 BCD`. On the sticker itself its three parts may be read in any order, or the letters lost. */
export function findRegisterNumber(rest, captions, hasSpeed) {
  const toField = (digits, letters, matches) => ({
    value: `M ${asDigits(digits)} ${letters.toUpperCase()}`.trim(),
    places: matches.filter(Boolean).map(placeOf),
  });
  const whole = REGISTER_IN_ORDER.exec(rest);
  if (whole) return toField(whole[1], whole[2], [whole]);

  if (hasSpeed || mentions(captions, 'certificate', 'serial', 'model')) return undefined;
  const letters = LONE_REGISTER_LETTERS.exec(rest);
  const hasMark = /\bm\b/.test(rest) || (letters && mentions(captions, 'scooter'));
  const digits = MARKED_REGISTER_DIGITS.exec(rest) ?? (hasMark && LONE_REGISTER_DIGITS.exec(rest));
  return digits ? toField(digits[1], letters?.[0] ?? '', [digits, letters]) : undefined;
}

/** @returns {Sighting[]} What may be a certificate number in `rest`, the text that is not yet explained. */
export function findCertificateSightings({ folded }, rest, captions, isRegisterLabel) {
  return [...rest.matchAll(NUMBER_LIKE)].flatMap((match) => {
    const [, lead, run, tail] = match;
    const start = match.index + lead.length;
    const end = start + run.length;
    const chars = run.replace(/\W/g, '');
    const repairs = repairsOf(chars);
    const parsed = parseCertificateNumber(repairs[0]);
    if (!parsed || CODE_BEFORE.test(rest.slice(0, start)) || CODE_AFTER.test(rest.slice(end))) return [];

    const caption = captions.findLast((other) => other.end <= start);
    const gap = caption && NO_WORD_BETWEEN.exec(textAt(rest, { start: caption.end, end: match.index }));
    const isOtherCode = gap && OTHER_CODES.includes(caption.field);
    const isSpaced = chars !== run;
    // "Altura 1076" ends in a letter and four digits.
    if ((isOtherCode && !gap[1]) || (isSpaced && /[a-z]/.test(lead))) return [];

    const exact = repairs[0] === chars.toUpperCase();
    const announced = isRegisterLabel || (Boolean(gap) && caption.field === 'certificate');
    // With a year run into it and no speed after that, it looks like a company's tax number.
    const standsAlone = !/[a-z]/.test(lead + tail) && (!tail || /^ ?§/.test(rest.slice(end + tail.length)));
    const after = folded.slice(end);
    const looksRight = /^[a-z].*\d.*\d/.test(chars)
      ? !UNIT_AFTER.test(after)
      : YEAR_OR_SPEED_AFTER.test(after);
    const ambiguous = !announced && (!standsAlone || !looksRight || Boolean(isOtherCode));
    return { ...parsed, start, end, repairs, exact, announced, ambiguous };
  });
}
