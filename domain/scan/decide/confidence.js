// The rule for confidence: the number is backed, and nothing on the label contradicts it.
import { distance } from 'fastest-levenshtein';

import { MAX_CERTIFIED_KMH } from '../../catalog.js';
import { isPlainlyRead } from './candidates.js';

/**
 * @typedef {object} Findings What the frames of one label hold between them.
 * @property {import('./candidates.js').Candidate[]} candidates
 * @property {import('../read/numbers.js').Sighting[]} unlisted Z codes, and numbers that the catalog lacks.
 * @property {ReturnType<typeof import('./facts.js').figuresOf>} figures
 * @property {string[]} results Each reading of a certificate's result.
 */

export const isTooFast = ({ maxSpeedKmh }) => maxSpeedKmh > MAX_CERTIFIED_KMH;

function isBacked(candidate, labelKind, needsNoBacking) {
  const { nameCheck, sightings, reason } = candidate;
  const isReadTwice = sightings.length > 1;
  if (nameCheck.hasModel) return true;
  // A brand has many numbers, and a postcode can be repaired into one of them.
  if (nameCheck.hasBrand) return isPlainlyRead(candidate) || isReadTwice;
  // Only a register label is printed with no name. On any other, a lost name and a repaired number are two faults.
  const mayLackAName = labelKind === 'registerLabel' || reason === 'numberExact';
  return (isReadTwice && mayLackAName) || needsNoBacking(candidate);
}

/** Another listed number has as good a claim. With no name to go by, the first must lead by two frames. */
function hasListedRival([first, ...others]) {
  const enoughSightings = Math.max(1, first.sightings.length - (first.nameAgrees ? 0 : 1));
  return others.some(
    ({ sightings, nameAgrees, reason }) =>
      sightings.length >= enoughSightings &&
      (nameAgrees === first.nameAgrees || sightings.some(({ announced }) => announced)) &&
      (reason === 'numberExact' || first.reason !== 'numberExact'),
  );
}

/** Numbers that we lack were read as often. Beside the right name, only one that is no slip of a digit counts. */
function hasUnlistedRival({ entry, sightings, nameAgrees }, unlisted) {
  const isRival = ({ kind, announced, number }) =>
    kind === 'singleUnit' || !nameAgrees || (announced && distance(number, entry.number) > 1);
  return unlisted.filter(isRival).length >= sightings.length;
}

/** A result that cannot be read may be NEGATIVO, until another frame reads it. */
const mayBeRefused = (results) =>
  results.some((result) => (result === 'unread' ? !results.includes('granted') : result !== 'granted'));

function isContradicted({ candidates, unlisted, figures, results }) {
  const [first] = candidates;
  return (
    Boolean(first.nameCheck.otherName) ||
    isTooFast(figures) ||
    mayBeRefused(results) ||
    unlisted.some(({ kind }) => kind === 'uncertified') ||
    hasListedRival(candidates) ||
    hasUnlistedRival(first, unlisted)
  );
}

/** @param {Findings} findings Its first candidate is one whose number was sighted. */
export const isConfident = (findings, needsNoBacking) =>
  isBacked(findings.candidates[0], findings.figures.kind, needsNoBacking) && !isContradicted(findings);
