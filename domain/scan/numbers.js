import { FIRM, followsCertificateCaption, REFUSED, trustInContext } from './numberContext.js';

// What a misread character may have been, likeliest first.
// prettier-ignore
const DIGITS_LIKE = {
  o: '0', q: '0', d: '0', u: '0', i: '1', l: '1', j: '1', t: '17', z: '27', a: '4', s: '53689', g: '69', b: '86',
};
const LETTERS_LIKE = { 4: 'a', 8: 'b', 3: 'b', 6: 'cb', 0: 'cd', 2: 'z', 7: 'z' };

const DIGIT_LIKE = `[0-9${Object.keys(DIGITS_LIKE).join('')}]`;
const NUMBER_SHAPE = new RegExp(`[a-z0-9](?=.{0,3}\\d)u?${DIGIT_LIKE}{4}`, 'g');
const WELL_FORMED = /^[a-z]u?\d{4}$/;
const MOSTLY_DIGITS = /\d.*\d/;
const LETTER = /[a-z]/;
const REGISTER_LETTERS = /^[b-df-hj-npr-tv-z]{3}$/;
const REGISTER_NUMBER = new RegExp(`(?:^| )m ?(${DIGIT_LIKE}{4}) ?([a-z]{3})?(?: |$)`);
const UNCERTIFIED_FIELD = /^z[0-9o]{3,4}$/;
const FRAGMENT = /^(?=.*\d.*\d)[a-z0-9]{4,6}$/;
const CAPTIONED_FIGURE = /[a-z]{4}\d{4}$/;
const NUMBER_LENGTH = 5;

const asDigits = (chars) => chars.replace(/[a-z]/g, (char) => DIGITS_LIKE[char]?.[0] ?? char);
const likeliest = (chars) => (LETTERS_LIKE[chars[0]]?.[0] ?? chars[0]) + asDigits(chars.slice(1));

function possibleNumbers(chars) {
  let numbers = [...(LETTERS_LIKE[chars[0]] ?? chars[0])];
  for (const char of chars.slice(1)) {
    numbers = numbers.flatMap((start) => [...(DIGITS_LIKE[char] ?? char)].map((digit) => start + digit));
  }
  return numbers;
}

/** The register number, `M 1234 BCD`. Its letters often come on a line of their own, in any order. */
function findRegister(index, lines) {
  for (const line of lines) {
    const [, digits, lettersBeside] = REGISTER_NUMBER.exec(line.words.join(' ')) ?? [];
    if (!digits || !MOSTLY_DIGITS.test(digits)) continue;
    const letters = [lettersBeside ?? '', ...lines.map(({ chars }) => chars)].find((chars) =>
      REGISTER_LETTERS.test(chars),
    );
    const standsAlone = line.chars.length === NUMBER_LENGTH && !index.laboratories.has('m');
    if (!letters && !standsAlone) continue;
    const from = line.chars.indexOf(`m${digits}`);
    return { line, from, digits: asDigits(digits), letters };
  }
  return null;
}

/** The certificate field of an uncertified vehicle's register label: Z and three or four digits. */
function findUncertified(index, lines, register) {
  for (const line of lines) {
    if (!line.chars.includes('z')) continue;
    const pairs = line.words.map((word, at) => (word === 'z' ? word + line.words[at + 1] : word));
    const field = pairs.find((word) => UNCERTIFIED_FIELD.test(word) && !index.phrases.has(word));
    if (!field) continue;
    const isAllThereIs = lines.every(({ chars }) => chars === field || !chars);
    if (register || isAllThereIs || followsCertificateCaption(line, line.chars.indexOf(field))) {
      return { line, number: likeliest(field) };
    }
  }
  return null;
}

function certificateShapedRuns(index, line, register) {
  const runs = [];
  NUMBER_SHAPE.lastIndex = 0;
  for (let run = NUMBER_SHAPE.exec(line.chars); run; run = NUMBER_SHAPE.exec(line.chars)) {
    const { 0: chars, index: from } = run;
    const to = from + chars.length;
    NUMBER_SHAPE.lastIndex = from + 1;
    if (!line.gaps[from] && chars[0] <= '9' && line.chars[from - 1] <= '9') continue;
    if (register?.line === line && register.from === from) continue;

    const exact = WELL_FORMED.test(chars);
    const spacing = line.gaps.slice(to - 3, to).join('');
    if (spacing && (!exact || spacing.trim()) && !followsCertificateCaption(line, from)) continue;
    const trust = trustInContext(line, from, to);
    if (trust === REFUSED) continue;
    const expected = Boolean(register) || followsCertificateCaption(line, from);
    if (index.phrases.has(chars) && !expected) continue;
    // Five digits may be a postcode, and mostly letters may be a word.
    const looksRight = exact || expected || (LETTER.test(chars[0]) && MOSTLY_DIGITS.test(chars));
    runs.push({ line, from, to, chars, exact, expected, firm: trust === FIRM && looksRight });
  }
  return runs;
}

/** Words that may be a number with one character changed, lost or added. */
function fragmentsIn(index, line) {
  const fragments = [];
  let to = 0;
  for (const word of line.words) {
    const from = to;
    to += word.length;
    if (!FRAGMENT.test(word) || index.phrases.has(word)) continue;
    const isMeasurement = CAPTIONED_FIGURE.test(line.chars.slice(0, to)) && !LETTER.test(word);
    if (isMeasurement && !followsCertificateCaption(line, from)) continue;
    if (trustInContext(line, from, to) !== REFUSED)
      fragments.push({ line, from, to, number: likeliest(word) });
  }
  return fragments;
}

/**
 * The numbers in one frame. `listed` are catalog numbers, read exactly or repaired; one that is not
 * `firm` counts only when the name agrees. `unlisted` are well formed but not in the catalog.
 */
export function findNumbers(index, lines) {
  const register = findRegister(index, lines);
  const uncertified = findUncertified(index, lines, register);
  const found = { listed: [], unlisted: [], fragments: [], register, uncertified };
  for (const line of lines) {
    if (!/\d/.test(line.chars)) continue;
    if (line !== register?.line) found.fragments.push(...fragmentsIn(index, line));
    for (const run of certificateShapedRuns(index, line, register)) {
      const isSingleUnit = run.chars.length > NUMBER_LENGTH;
      const number = isSingleUnit
        ? `${likeliest(run.chars[0])}u${asDigits(run.chars.slice(2))}`
        : likeliest(run.chars);
      const readings = run.exact || isSingleUnit ? [number] : possibleNumbers(run.chars);
      for (const reading of readings.filter((other) => index.byNumber.has(other))) {
        found.listed.push({ ...run, number: reading, firm: run.firm && reading === number });
      }
      if (!isSingleUnit) found.fragments.push({ ...run, number });

      if (index.byNumber.has(number) || number === uncertified?.number || !run.firm) continue;
      const fromKnownLaboratory = index.laboratories.has(number[0]);
      const isCertificate = run.exact
        ? fromKnownLaboratory || run.expected || line.chars === run.chars
        : isSingleUnit && fromKnownLaboratory;
      if (isCertificate) found.unlisted.push({ ...run, number, isSingleUnit });
    }
  }
  return found;
}
