// Gathers the frames of one label, and starts afresh when the camera moves to another.
import { distance } from 'fastest-levenshtein';

import { SCORES } from './decide/candidates.js';
import { decide } from './decide/decide.js';
import { EMPTY_READING } from './frame.js';

/**
 * @typedef {object} Evidence
 * @property {import('./frame.js').Frame[]} frames
 * @property {import('./decide/decide.js').Reading} reading Of all those frames together.
 * @property {number} strayFrames How many frames have come since the last one that showed this label.
 */

const MAX_FRAMES = 5;
/** This many frames in a row may show little or nothing, as in a blur, before the label counts as left. */
const MAX_STRAY_FRAMES = 2;
/** Two readings of one serial number differ in less than this share of its characters. */
const SERIAL_WEAR = 0.3;

/** @type {Evidence} */
export const NO_EVIDENCE = { frames: [], strayFrames: 0, reading: EMPTY_READING };

const withinOneEdit = (left, right) => distance(left, right) <= 1;
// Glare can hide the end of a name.
const isSameName = (left, right) => left.startsWith(right) || right.startsWith(left);
const isSameSerial = (left, right) =>
  distance(left, right) - Math.abs(left.length - right.length) <
  SERIAL_WEAR * Math.min(left.length, right.length);

function bestNames({ names: { named } }) {
  const bestFit = Math.max(...named.map(({ fit }) => fit));
  return named.filter(({ fit }) => fit === bestFit);
}

/** What tells one label from another with the same captions. Only a mark that `links` shows two to be one. */
const MARKS = [
  { of: ({ label }) => label.serials.map(({ value }) => value), same: isSameSerial, links: isSameSerial },
  {
    of: ({ label }) => label.registerNumber?.value.slice(0, 6) ?? [],
    same: withinOneEdit,
    links: withinOneEdit,
  },
  // Every number is one character from another, so a near number is no reason to carry a name over.
  { of: ({ reading }) => reading.facts.plateNumber ?? [], same: withinOneEdit, links: Object.is },
  { of: (frame) => bestNames(frame).map(({ entry }) => entry.family), same: Object.is, links: () => false },
  {
    of: (frame) => bestNames(frame).flatMap(({ model }) => (model.whole ? model.name.key : [])),
    same: isSameName,
    // Two scooters of one model are two labels, so a name alone never vouches for a number.
    links: (_left, _right, hasNumber) => !hasNumber,
  },
];

/** `same` when some mark links the frame to the evidence, `other` when any tells them apart, else `unknown`. */
function compareLabels({ frames }, frame) {
  const hasNumber = [...frames, frame].some(({ reading }) => reading.facts.plateNumber);
  let outcome = 'unknown';
  for (const { of, same, links } of MARKS) {
    const [known, seen] = [frames, [frame]].map((some) => [...new Set(some.flatMap(of))]);
    const holdsForAPair = (test) => seen.some((mark) => known.some((other) => test(mark, other, hasNumber)));
    if (known.length > 0 && seen.length > 0 && !holdsForAPair(same)) return 'other';
    if (holdsForAPair(links)) outcome = 'same';
  }
  return outcome;
}

export const isSameLabel = (evidence, frame) => compareLabels(evidence, frame) === 'same';

/**
 * One side has a number with its brand but has lost the model, and the other has that brand with a model but has lost
 * the number. A bare name may be another scooter's, so it is joined only where it can raise a doubt.
 */
function completesTheName(index, evidence, frame) {
  const sides = [evidence, { frames: [frame], reading: frame.reading }];
  const numbered = sides.find(({ reading }) => index.byNumber.has(reading.facts.plateNumber));
  const named = sides.find(({ reading }) => !reading.facts.plateNumber);
  if (!numbered || !named) return false;

  const [entry] = index.byNumber.get(numbered.reading.facts.plateNumber);
  const checksOf = ({ frames }) => frames.map(({ label, checkName }) => ({ label, ...checkName(entry) }));
  const lostTheModel = ({ label, hasBrand, hasModel, otherName }) =>
    hasBrand && !hasModel && (!otherName || (otherName === 'possible' && label.isWorn));
  const hasAModel = ({ label, hasBrand, hasModel, otherName }) =>
    hasBrand && (otherName || (hasModel && label.kind !== 'other'));
  return checksOf(numbered).some(lostTheModel) && checksOf(named).some(hasAModel);
}

/** @returns {Evidence} New evidence, with one more frame from `matchFrame`. */
export function addFrame(index, evidence, frame) {
  const outcome = compareLabels(evidence, frame);
  if (outcome === 'same' || (outcome === 'unknown' && completesTheName(index, evidence, frame))) {
    const frames = [...evidence.frames, frame].slice(-MAX_FRAMES);
    const together = decide(index, frames);
    // A name read earlier never overrules a disagreement that is in view.
    const overrules =
      together.confident &&
      together.facts.kind !== 'registerLabel' &&
      frame.reading.facts.identity === 'mismatch';
    return { frames, strayFrames: 0, reading: overrules ? frame.reading : together };
  }
  const showsAnother = outcome === 'other' && frame.strength >= SCORES.brandAndModel.least;
  const isStray = !showsAnother && evidence.frames.some(({ strength }) => strength > frame.strength);
  if (isStray && evidence.strayFrames < MAX_STRAY_FRAMES)
    return { ...evidence, strayFrames: evidence.strayFrames + 1 };
  return { frames: [frame], strayFrames: 0, reading: frame.reading };
}
