import { splitsDigits } from './lines.js';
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
const DIGITS = 4;

/** A certificate-shaped run as a number, or null where its place or spacing rules that out. */
function toSighting(index, line, from, chars, register) {
  const to = from + chars.length;
  const exact = WELL_FORMED.test(chars);
  const captioned = followsCertificateCaption(line, from);
  const expected = captioned || Boolean(register);
  const isModelName = index.phrases.has(chars) && !expected;
  const digitGaps = line.gaps.slice(to - DIGITS + 1, to).join('');
  const isPiecedTogether = exact ? digitGaps.trim() : digitGaps;
  if (isModelName || (isPiecedTogether && !captioned)) return null;

  const number = likeliestNumber(chars);
  const trust = trustInContext(line, from, to, index.byNumber.get(number)?.flatMap(phrasesOf));
  if (trust === REFUSED) return null;
  // Five digits may be a postcode, and mostly letters may be a word.
  const looksRight = exact || expected || (LETTER.test(chars[0]) && MOSTLY_DIGITS.test(chars));
  const isSingleUnit = chars.length > 1 + DIGITS;
  return { line, from, to, chars, number, isSingleUnit, exact, expected, firm: trust === FIRM && looksRight };
}

function sightingsIn(index, line, register) {
  const sightings = [];
  NUMBER_SHAPE.lastIndex = 0;
  for (let run = NUMBER_SHAPE.exec(line.chars); run; run = NUMBER_SHAPE.exec(line.chars)) {
    const { 0: chars, index: from } = run;
    // Runs overlap: "AñoA1055" holds "oA105" too.
    NUMBER_SHAPE.lastIndex = from + 1;
    const isRegisterNumber = register?.line === line && register.from === from + 1;
    if (!isRegisterNumber && !splitsDigits(line, from))
      sightings.push(toSighting(index, line, from, chars, register));
  }
  return sightings.filter(Boolean);
}

/** Only the likeliest repair can be firm; the others wait for the name. */
function listedReadings(index, sighting) {
  const { exact, isSingleUnit, chars, firm } = sighting;
  return (exact || isSingleUnit ? [sighting.number] : possibleNumbers(chars))
    .filter((number) => index.byNumber.has(number))
    .map((number) => ({ ...sighting, number, firm: firm && number === sighting.number }));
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
    for (const sighting of sightingsIn(index, line, register)) {
      found.listed.push(...listedReadings(index, sighting));
      if (!sighting.isSingleUnit) found.fragments.push(sighting);
      const isKnown = index.byNumber.has(sighting.number) || sighting.number === uncertified?.number;
      if (!isKnown && sighting.firm && isUnlistedCertificate(index, sighting)) found.unlisted.push(sighting);
    }
  }
  return found;
}
