// What a misread character of a number may have been, likeliest first.
// prettier-ignore
const DIGITS_LIKE = {
  o: '0', q: '0', d: '0', u: '0', c: '06', i: '1', l: '1', j: '1', r: '17', t: '17',
  z: '27', a: '4', s: '53689', g: '690', b: '86',
};
const LETTERS_LIKE = { 4: 'a', 8: 'b', 3: 'b', 6: 'cb', 0: 'cd' };
const SINGLE_UNIT = /^.u....$/;
const LETTERS = /[a-z]/g;

/** A character class for patterns. */
export const DIGIT_LIKE = `[0-9${Object.keys(DIGITS_LIKE).join('')}]`;

export const asDigits = (chars) => chars.replace(LETTERS, (char) => DIGITS_LIKE[char]?.[0] ?? char);

/** Repairs by position: a letter first, the U of a single-unit certificate if any, then digits. */
export function likeliestNumber(chars) {
  const digitsFrom = SINGLE_UNIT.test(chars) ? 2 : 1;
  const letter = LETTERS_LIKE[chars[0]]?.[0] ?? chars[0];
  return letter + chars.slice(1, digitsFrom) + asDigits(chars.slice(digitsFrom));
}

export function possibleNumbers(chars) {
  let numbers = [...(LETTERS_LIKE[chars[0]] ?? chars[0])];
  for (const char of chars.slice(1)) {
    numbers = numbers.flatMap((start) => [...(DIGITS_LIKE[char] ?? char)].map((digit) => start + digit));
  }
  return numbers;
}
