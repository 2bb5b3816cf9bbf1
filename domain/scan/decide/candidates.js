// The vehicles that a label points to, by its number or by its name, with their scores.
import { distance } from 'fastest-levenshtein';

import { compareKeys } from '../../../utils/text.js';
import { mergeLookAlikes } from '../page.js';
import { checkNameInFrames, namesOnlyIt } from './nameCheck.js';

/**
 * @typedef {object} Candidate
 * @property {import('../match/scanIndex.js').Entry} entry
 * @property {import('../match/matchNames.js').Name} name From the frame that holds most of it.
 * @property {keyof SCORES} reason
 * @property {number} score
 * @property {import('../read/numbers.js').Sighting[]} sightings Of its number, at most one from each frame.
 * @property {import('./nameCheck.js').NameCheck} [nameCheck] Only where its number was sighted.
 * @property {boolean} [nameAgrees] Likewise: the label names this vehicle and no other.
 */

export const SCORES = {
  numberExact: { least: 100, most: 100 },
  numberRepaired: { least: 95, most: 99 },
  numberNear: { least: 91, most: 94 },
  brandAndModel: { least: 60, most: 90 },
  modelOnly: { least: 45, most: 59 },
  brandOnly: { least: 40, most: 44 },
};

const NUMBER_PIECE = /\b(?=\w*\d\w*\d)\w{4,6}\b/g;

function scoreOf(reason, share) {
  const { least, most } = SCORES[reason];
  return Math.round(least + (most - least) * share);
}

const listedBrandsUnread = ({ entry, brands }) =>
  entry.listedBrands.filter((listed) => !brands.some(({ term }) => term === listed)).length;

const bestNameFirst = (left, right) =>
  right.fit - left.fit ||
  listedBrandsUnread(left) - listedBrandsUnread(right) ||
  right.hits.length - left.hits.length ||
  compareKeys(left.entry.id, right.entry.id);

const namesIn = (frames, entry) => frames.map(({ names }) => names.nameOf(entry)).sort(bestNameFirst);

/** Some frame's likeliest reading of what can only be a certificate number is this vehicle's. */
export const isPlainlyRead = ({ entry, sightings }) =>
  sightings.some(({ ambiguous, number }) => !ambiguous && number === entry.number);

function candidateByNumber(frames, entry) {
  const sightings = frames.flatMap(
    ({ label }) => label.numbers.find(({ repairs }) => repairs.includes(entry.number)) ?? [],
  );
  const isExact = sightings.some(({ exact, number }) => exact && number === entry.number);
  const reason = isExact ? 'numberExact' : 'numberRepaired';
  const [name] = namesIn(frames, entry);
  const nameCheck = checkNameInFrames(frames, entry);
  const nameAgrees = namesOnlyIt(nameCheck);
  const score = scoreOf(reason, nameAgrees ? (1 + name.model.share) / 2 : 0);
  return { entry, name, reason, score, sightings, nameCheck, nameAgrees };
}

/** Of two numbers one character apart, the one that fits the name wins unless fewer frames read it. */
const outvotes = (winner, loser) =>
  winner.nameAgrees &&
  !loser.nameAgrees &&
  winner.sightings.length >= loser.sightings.length &&
  distance(winner.entry.number, loser.entry.number) === 1;

function candidatesByNumber(index, frames) {
  const numbers = new Set(frames.flatMap(({ label }) => label.numbers.flatMap(({ repairs }) => repairs)));
  const candidates = [...numbers]
    .flatMap((number) => index.byNumber.get(number) ?? [])
    .map((entry) => candidateByNumber(frames, entry))
    .filter((candidate) => isPlainlyRead(candidate) || candidate.nameAgrees);
  return candidates.filter((candidate) => !candidates.some((other) => outvotes(other, candidate)));
}

/** Whether the label has this vehicle's number with one character changed, lost or added. */
function hasNearlyItsNumber(frames, { entry, model }, settled) {
  // A brand has many numbers in a row, so one of them is near any well-formed number: that takes a whole model.
  const isOpen = (sighting) => model.whole && sighting.kind === 'model' && !settled.includes(sighting);
  const pieces = frames.flatMap(({ label }) => [
    ...label.numbers.filter(isOpen).map(({ number }) => number.toLowerCase()),
    ...(label.rest.match(NUMBER_PIECE) ?? []),
  ]);
  const wanted = mergeLookAlikes(entry.number.toLowerCase());
  return pieces.some((piece) => distance(mergeLookAlikes(piece), wanted) === 1);
}

function candidatesByName(frames, numbered) {
  const entries = new Set(frames.flatMap(({ names }) => names.named.map(({ entry }) => entry)));
  const names = [...entries]
    .map((entry) => namesIn(frames, entry).find(({ foundBy }) => foundBy))
    .sort(bestNameFirst);
  const [best] = names;
  const bestExactFit = names.find(({ model }) => model.whole?.edits === 0)?.fit ?? 0;
  const settled = numbered.filter(({ nameAgrees }) => nameAgrees).flatMap(({ sightings }) => sightings);

  function reasonFor(name) {
    const { entry, fit, model } = name;
    if (entry.number && fit >= bestExactFit && hasNearlyItsNumber(frames, name, settled)) return 'numberNear';
    // One frame may have read the brand, and another the model.
    if (!namesIn(frames, entry).some(({ foundBy }) => foundBy === 'brand')) return 'modelOnly';
    return model.fit > 0 ? 'brandAndModel' : 'brandOnly';
  }

  return names
    .filter((name) => !numbered.some(({ entry }) => entry === name.entry))
    .map((name) => {
      const reason = reasonFor(name);
      // Measured against the best name, so that "K2 Pro" ranks below "K2 Pro XL" where the label says the latter.
      const share = Math.min(name.model.share, (best.model.share * name.fit) / (best.fit || 1));
      return { entry: name.entry, name, reason, score: scoreOf(reason, share), sightings: [] };
    });
}

/** @returns {Candidate[]} Best first. */
export function rankCandidates(index, frames) {
  const numbered = candidatesByNumber(index, frames);
  return [...numbered, ...candidatesByName(frames, numbered)].sort(
    (left, right) => right.score - left.score || right.sightings.length - left.sightings.length,
  );
}
