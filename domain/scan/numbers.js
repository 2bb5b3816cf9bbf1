import { DIGIT_LIKE, likeliestNumber, possibleNumbers } from './lookAlikes.js';
import { FIRM, followsCertificateCaption, REFUSED, trustInContext } from './numberContext.js';
import { findRegister, findUncertified } from './registerLabel.js';
import { phrasesOf } from './scanIndex.js';

const NUMBER_SHAPE = new RegExp(`[a-z0-9](?=.{0,3}\\d)u?${DIGIT_LIKE}{4}`, 'g');
const WELL_FORMED = /^[a-z]u?\d{4}$/;
const MOSTLY_DIGITS = /\d.*\d/;
const DIGIT = /\d/;
const LETTER = /[a-z]/;
const FRAGMENT = /^(?![a-z]u\d{4})(?=.*\d.*\d)[a-z0-9]{4,6}$/;
const CAPTIONED_FIGURE = /[a-z]{4}\d{4}$/;
const NUMBER_LENGTH = 5;

function certificateShapedRuns(index, line, register) {
  const runs = [];
  NUMBER_SHAPE.lastIndex = 0;
  for (let run = NUMBER_SHAPE.exec(line.chars); run; run = NUMBER_SHAPE.exec(line.chars)) {
    const { 0: chars, index: from } = run;
    const to = from + chars.length;
    NUMBER_SHAPE.lastIndex = from + 1;
    if (!line.gaps[from] && chars[0] <= '9' && line.chars[from - 1] <= '9') continue;
    if (register?.line === line && register.from === from + 1) continue;

    const exact = WELL_FORMED.test(chars);
    const spacing = line.gaps.slice(to - 3, to).join('');
    if (spacing && (!exact || spacing.trim()) && !followsCertificateCaption(line, from)) continue;
    const number = likeliestNumber(chars);
    const trust = trustInContext(line, from, to, index.byNumber.get(number)?.flatMap(phrasesOf));
    if (trust === REFUSED) continue;
    const expected = Boolean(register) || followsCertificateCaption(line, from);
    if (index.phrases.has(chars) && !expected) continue;
    // Five digits may be a postcode, and mostly letters may be a word.
    const looksRight = exact || expected || (LETTER.test(chars[0]) && MOSTLY_DIGITS.test(chars));
    const firm = trust === FIRM && looksRight;
    const isSingleUnit = chars.length > NUMBER_LENGTH;
    runs.push({ line, from, to, chars, number, isSingleUnit, exact, expected, firm });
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
      fragments.push({ line, from, to, number: likeliestNumber(word) });
  }
  return fragments;
}

function isUnlistedCertificate(index, { line, chars, exact, expected, isSingleUnit, number }) {
  const fromKnownLaboratory = index.laboratories.has(number[0]);
  if (!exact) return isSingleUnit && fromKnownLaboratory;
  return fromKnownLaboratory || (line.words.includes(chars) && (expected || line.chars === chars));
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
    if (!DIGIT.test(line.chars)) continue;
    if (line !== register?.line) found.fragments.push(...fragmentsIn(index, line));
    for (const run of certificateShapedRuns(index, line, register)) {
      for (const number of run.exact || run.isSingleUnit ? [run.number] : possibleNumbers(run.chars)) {
        if (index.byNumber.has(number))
          found.listed.push({ ...run, number, firm: run.firm && number === run.number });
      }
      if (!run.isSingleUnit) found.fragments.push(run);
      const isKnown = index.byNumber.has(run.number) || run.number === uncertified?.number;
      if (!isKnown && run.firm && isUnlistedCertificate(index, run)) found.unlisted.push(run);
    }
  }
  return found;
}
