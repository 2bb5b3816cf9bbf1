import { distance } from 'fastest-levenshtein';

import { compareKeys } from '../../../utils/text.js';
import { overlap, shapeOf } from '../page.js';
import { wordsOf } from '../read/readLabel.js';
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

function scoreOf(reason, strength) {
  const { least, most } = SCORES[reason];
  return Math.round(least + (most - least) * strength);
}

export const isNamed = ({ stance }) => stance === 'agrees' || stance === 'backs';

const listedBrandsUnread = ({ entry, brands }) =>
  entry.listedBrands.filter((listed) => !brands.some(({ term }) => term === listed)).length;

const bestNameFirst = (left, right) =>
  right.fit - left.fit ||
  right.model.share - left.model.share ||
  listedBrandsUnread(left) - listedBrandsUnread(right) ||
  right.hits.length - left.hits.length ||
  Number(right.model.name?.confirmed ?? 0) - Number(left.model.name?.confirmed ?? 0) ||
  compareKeys(left.entry.id, right.entry.id);

const namesIn = (frames, entry) => frames.map(({ names }) => names.nameOf(entry)).sort(bestNameFirst);

/** Another frame, or another repair of the same run, gave nearly this number, and the name agrees with that. */
function isMisreadingOf(candidate, other, frames) {
  if (isNamed(candidate) || !isNamed(other)) return false;
  if (candidate.sightings.every((sighting) => other.sightings.includes(sighting))) return true;
  const holds = ({ label }, { sightings }) => sightings.some((sighting) => label.numbers.includes(sighting));
  return (
    !frames.some((frame) => holds(frame, candidate) && holds(frame, other)) &&
    candidate.sightings.length <= other.sightings.length &&
    distance(candidate.name.entry.number, other.name.entry.number) === 1
  );
}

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
  return candidates.filter(
    (candidate) => !candidates.some((other) => isMisreadingOf(candidate, other, frames)),
  );
}

/** Words and numbers that may be a certificate number with one character changed, lost or added. */
function nearMisses(frames, settled) {
  return frames.flatMap(({ label, names }) => {
    const numbers = label.numbers.filter(
      (sighting) => sighting.kind === 'model' && sighting.firm && !settled.includes(sighting),
    );
    return [...numbers, ...wordsOf(label.rest).filter(({ value }) => /\d.*\d/.test(value))]
      .filter((place) => !names.named.some(({ model }) => model.whole && overlap(model.whole, place)))
      .map(({ number, value, exact }) => ({ shape: shapeOf(value ?? number.toLowerCase()), exact }));
  });
}

function byName(frames, numbered) {
  const entries = new Set(frames.flatMap(({ names }) => names.named.map(({ entry }) => entry)));
  const found = [...entries].map((entry) => {
    const names = namesIn(frames, entry);
    const hasBrand = names.some(({ reason }) => reason && reason !== 'modelOnly');
    const withBrand = names[0].fit > 0 ? 'brandAndModel' : 'brandOnly';
    return { name: names[0], reason: hasBrand ? withBrand : 'modelOnly' };
  });
  const bestFit = Math.max(...found.map(({ name }) => name.fit));
  const bestShare = Math.max(...found.map(({ name }) => (name.fit === bestFit ? name.model.share : 0)));
  const bestWholeFit = Math.max(...found.map(({ name }) => (name.model.whole ? name.fit : 0)));
  const misses = nearMisses(
    frames,
    numbered.filter(isNamed).flatMap(({ sightings }) => sightings),
  );

  return found
    .filter(({ name }) => !numbered.some((other) => other.name.entry === name.entry))
    .map(({ name, reason }) => {
      const { number } = name.entry;
      // A brand has many numbers in a row, so one of them is near any other well-formed number.
      const isNear = ({ shape, exact }) =>
        name.fit >= bestWholeFit
          ? !(exact && reason === 'brandOnly') && distance(shape, shapeOf(number.toLowerCase())) === 1
          : name.fit > 0 && shape === shapeOf(number.slice(1));
      const finalReason = number && misses.some(isNear) ? 'numberNear' : reason;
      // Measured against the best name, so that "K2 Pro" ranks below "K2 Pro XL" where the label says the latter.
      const share = Math.min(name.model.share, (bestShare * name.fit) / (bestFit || 1));
      return { name, reason: finalReason, score: scoreOf(finalReason, share), sightings: [] };
    });
}

/** @returns {Candidate[]} Best first. */
export function rankCandidates(index, frames) {
  const numbered = byNumber(index, frames);
  return [...numbered, ...byName(frames, numbered)].sort(
    (left, right) =>
      right.score - left.score ||
      Number(isNamed(right)) - Number(isNamed(left)) ||
      right.sightings.length - left.sightings.length ||
      bestNameFirst(left.name, right.name),
  );
}
