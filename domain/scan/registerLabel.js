// The sticker at the rear: a register number, `M 1234 BCD`, above a certificate field.
import { asDigits, DIGIT_LIKE, likeliestNumber } from './lookAlikes.js';
import { followsCertificateCaption } from './numberContext.js';

const LETTERS = /^[b-df-hj-npr-tv-z]{3}$/;
const NUMBER = new RegExp(`(?:^| )(m ?)?(?=\\S?\\S?\\d)(${DIGIT_LIKE}{4}) ?([a-z]{3})?(?= |$)`, 'g');
const MAY_HOLD_NUMBER = /m.?.?\d|^.{4,8}$/;
const UNCERTIFIED_FIELD = /^z[0-9oqd]{3,4}$/;
/** Dirt adds a character or two to a line. */
const DIRT = 2;

const standsAlone = (line, word) => line.chars.length <= word.length + DIRT;

function loneLetters(lines) {
  const lone = lines.flatMap((line) => line.words.filter((word) => standsAlone(line, word)));
  return lone.filter((word) => LETTERS.test(word) && word !== 'kmh').sort()[0];
}

/** The three parts of a register number may come on separate lines, in any order. */
export function findRegister(index, lines) {
  for (const line of lines) {
    if (!MAY_HOLD_NUMBER.test(line.chars)) continue;
    for (const [, m, digits, beside = ''] of line.words.join(' ').matchAll(NUMBER)) {
      if (!m && !lines.some((other) => standsAlone(other, 'm') && other.words.includes('m'))) continue;
      const isAlone = standsAlone(line, `m${digits}`);
      const letters = LETTERS.test(beside) ? beside : isAlone && loneLetters(lines);
      if (!letters && !(m && isAlone && !index.laboratories.has('m'))) continue;
      const from = m ? line.chars.indexOf(`m${digits}`) + 1 : line.chars.indexOf(digits);
      return { line, from, digits: asDigits(digits), letters: letters || '' };
    }
  }
  return null;
}

/** The certificate field of an uncertified vehicle: Z and three or four digits. */
export function findUncertified(index, lines, register) {
  for (const line of lines) {
    if (!line.chars.includes('z')) continue;
    const fields = line.words.map((word, at) => (word === 'z' ? word + line.words[at + 1] : word));
    const field = fields.find((word) => UNCERTIFIED_FIELD.test(word) && !index.phrases.has(word));
    if (!field || (line === register?.line && field.endsWith(register.digits))) continue;
    const isAllThereIs = lines.every(({ chars }) => chars === field || !chars);
    if (register || isAllThereIs || followsCertificateCaption(line, line.chars.indexOf(field))) {
      return { line, number: likeliestNumber(field) };
    }
  }
  return null;
}
