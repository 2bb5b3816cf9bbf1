const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^a-z0-9]+/g;

/** Lower case without accents. `normalize` crosses into Java on Android, so plain ASCII skips it. */
export function fold(text) {
  const lower = text.toLowerCase();
  return NON_ASCII.test(lower) ? lower.normalize('NFD').replace(COMBINING_MARKS, '') : lower;
}

/** Folded letters and digits only: `A-1055` and `a 1055` both give `a1055`. */
export const compact = (text) => fold(text).replace(SEPARATORS, '');

export const foldedWords = (text) => fold(text).split(SEPARATORS).filter(Boolean);

/** Orders keys that are already folded. */
export const compareKeys = (left, right) => (left < right ? -1 : Number(left > right));
