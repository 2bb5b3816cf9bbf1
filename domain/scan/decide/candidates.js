import { distance } from 'fastest-levenshtein';

import { compareKeys } from '../../../utils/text.js';
import { shapeOf } from '../page.js';

import { stanceOfFrames } from './stance.js';

/**
 * @typedef {object} Candidate A vehicle that the frames of one label point to.
 * @property {import('../match/matchNames.js').Name} name From the frame that holds most of it.
 * @property {keyof SCORES} reason
 * @property {number} score
 * @property {import('../read/numbers.js').Sighting[]} sightings Of its number, at most one from each frame.
 * @property {import('./stance.js').Stance} [stance] Only where its number was sighted.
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

function scoreOf(reason, strength) {
  const { least, most } = SCORES[reason];
  return Math.round(least + (most - least) * strength);
}

export const isNamed = ({ stance }) => stance === 'agrees' || stance === 'backs';

const listedBrandsUnread = ({ entry, brands }) =>
  entry.listedBrands.filter((listed) => !brands.some(({ term }) => term === listed)).length;

const bestNameFirst = (left, right) =>
  right.fit - left.fit ||
  listedBrandsUnread(left) - listedBrandsUnread(right) ||
  right.hits.length - left.hits.length ||
  compareKeys(left.entry.id, right.entry.id);

const namesIn = (frames, entry) => frames.map(({ names }) => names.nameOf(entry)).sort(bestNameFirst);

/** Other frames gave nearly this number at least as often, and the name agrees with theirs. */
const isMisreadingOf = (candidate, other) =>
  !isNamed(candidate) &&
  isNamed(other) &&
  candidate.sightings.length <= other.sightings.length &&
  distance(candidate.name.entry.number, other.name.entry.number) === 1;

function byNumber(index, frames) {
  const numbers = new Set(frames.flatMap(({ label }) => label.numbers.flatMap(({ repairs }) => repairs)));
  const candidates = [...numbers]
    .flatMap((number) => index.byNumber.get(number) ?? [])
    .map((entry) => {
      const sightings = frames.flatMap(
        ({ label }) => label.numbers.find(({ repairs }) => repairs.includes(entry.number)) ?? [],
      );
      const [name] = namesIn(frames, entry);
      const stance = stanceOfFrames(frames, entry);
      const reason = sightings.some(({ exact, number }) => exact && number === entry.number)
        ? 'numberExact'
        : 'numberRepaired';
      const score = scoreOf(reason, isNamed({ stance }) ? (1 + name.model.share) / 2 : 0);
      const isFirm = sightings.some(({ firm, number }) => firm && number === entry.number);
      return { name, reason, score, sightings, stance, isFirm };
    })
    .filter((candidate) => candidate.isFirm || isNamed(candidate));
  return candidates.filter((candidate) => !candidates.some((other) => isMisreadingOf(candidate, other)));
}

/** Whether a word or number of the label is this vehicle's number with one character changed, lost or added. */
function isNearlyRead({ entry, model }, frames, numbered) {
  const settled = numbered.filter(isNamed).flatMap(({ sightings }) => sightings);
  // A brand has many numbers in a row, so one of them is near any other well-formed number.
  const mayBeMisread = (sighting) =>
    sighting.kind === 'model' && !settled.includes(sighting) && (model.whole || !sighting.exact);
  return frames
    .flatMap(({ label }) => [
      ...label.numbers.filter(mayBeMisread).map(({ number }) => number),
      ...(label.rest.match(NUMBER_PIECE) ?? []),
    ])
    .some((piece) => distance(shapeOf(piece.toLowerCase()), shapeOf(entry.number.toLowerCase())) === 1);
}

function byName(frames, numbered) {
  const entries = new Set(frames.flatMap(({ names }) => names.named.map(({ entry }) => entry)));
  const names = [...entries]
    .map((entry) => namesIn(frames, entry).find(({ reason }) => reason))
    .sort(bestNameFirst);
  const [best] = names;
  const bestWholeFit = names.find(({ model }) => model.whole?.edits === 0)?.fit ?? 0;
  return names
    .filter(({ entry }) => !numbered.some((other) => other.name.entry === entry))
    .map((name) => {
      const isNear = name.entry.number && name.fit >= bestWholeFit && isNearlyRead(name, frames, numbered);
      const hasBrand = namesIn(frames, name.entry).some(({ reason }) => reason?.startsWith('brand'));
      const reason =
        (isNear && 'numberNear') || (hasBrand && name.model.fit > 0 ? 'brandAndModel' : name.reason);
      // Measured against the best name, so that "K2 Pro" ranks below "K2 Pro XL" where the label says the latter.
      const share = Math.min(name.model.share, (best.model.share * name.fit) / (best.fit || 1));
      return { name, reason, score: scoreOf(reason, share), sightings: [] };
    });
}

/** @returns {Candidate[]} Best first. */
export function rankCandidates(index, frames) {
  const numbered = byNumber(index, frames);
  return [...numbered, ...byName(frames, numbered)].sort(
    (left, right) =>
      right.score - left.score ||
      right.sightings.length - left.sightings.length ||
      bestNameFirst(left.name, right.name),
  );
}
