// The one grammar of certificate numbers (RGV annex XXI §3).
import { fold } from '../utils/text.js';

/**
 * @typedef {object} CertificateNumber
 * @property {string} number Upper case, with no separators: `B1041`.
 * @property {'model' | 'singleUnit' | 'uncertified'} kind
 */

// A laboratory's letter, U for a single unit, and four digits. Z marks a vehicle registered without a certificate.
const NUMBER = '(?:[a-y](?:[ -]?u)?[ .-]?\\d{4}|z[ .-]?\\d{3,4})';
const CAPTION = '(?:n[oº°]?|num|numero|number|de|cert|certificado|certificacion|certificate|dgt|vmp)';
const WHOLE_FIELD = new RegExp(`^${CAPTION}{0,5}?(${NUMBER})$`);
const AS_A_WORD = new RegExp(`\\b${NUMBER}\\b`, 'gi');
const SEPARATORS = /[\s.:#\u200b-\u2015-]/g;
const MAX_FIELD_LENGTH = 60;

function kindOf(number) {
  if (number[0] === 'Z') return 'uncertified';
  return number[1] === 'U' ? 'singleUnit' : 'model';
}

/**
 * Reads a field that holds one number, in any case and spacing, with or without its caption.
 * @returns {CertificateNumber | null}
 */
export function parseCertificateNumber(text) {
  if (text.length > MAX_FIELD_LENGTH) return null;
  const number = WHOLE_FIELD.exec(fold(text).replace(SEPARATORS, ''))?.[1].toUpperCase();
  return number ? { number, kind: kindOf(number) } : null;
}

/**
 * Every number that stands as a word in a longer text. Some models have this shape too (ENGWE Y1000).
 * @returns {(CertificateNumber & { start: number, end: number })[]}
 */
export const findCertificateNumbers = (text) =>
  [...text.matchAll(AS_A_WORD)].map(({ 0: word, index }) => ({
    ...parseCertificateNumber(word),
    start: index,
    end: index + word.length,
  }));
