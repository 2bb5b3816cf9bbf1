import { compareKeys } from '../../utils/text.js';
import { withinOneEdit } from './editDistance.js';
import { readNames } from './names.js';

export const SCORES = {
  numberExact: { least: 100, most: 100 },
  numberRepaired: { least: 95, most: 99 },
  numberNear: { least: 91, most: 94 },
  brandAndModel: { least: 60, most: 90 },
  modelOnly: { least: 45, most: 59 },
  brandOnly: { least: 40, most: 44 },
};
/** Names whose fits are less than one character apart explain a label equally well. */
const FIT_MARGIN = 1;
/** A name too faint to be listed backs a number when it explains this many characters. */
const MIN_BACKING_FIT = 3;

function scoreOf(reason, strength) {
  const { least, most } = SCORES[reason];
  return Math.round(least + (most - least) * Math.min(1, strength));
}

/** One claim for each catalog number, with its best sighting and the number of frames that hold it. */
function claimsIn(frames) {
  const quality = (sighting) => 2 * Number(sighting.exact) + Number(sighting.firm);
  const claims = new Map();
  for (const frame of frames) {
    for (const sighting of frame.numbers.listed) {
      const claim = claims.get(sighting.number) ?? { sighting, firm: false, frames: new Set() };
      if (quality(sighting) >= quality(claim.sighting)) claim.sighting = sighting;
      claim.firm ||= sighting.firm;
      claim.frames.add(frame);
      claims.set(sighting.number, claim);
    }
  }
  return [...claims.values()];
}

/** "G2" holds part of "G2 Pro" and all of "G2": there, any lead decides. */
const isOutdone = (name, best) =>
  best.fit - name.fit >= FIT_MARGIN || (best.fit > name.fit && best.model.whole && !name.model.whole);

/** A document may print the listed factory code beside a retail name that other vehicles are listed under. */
function isPrintedBeside({ reason, model }, best) {
  const [hit] = model.hits;
  if (reason !== 'brandAndModel' || !model.whole || !model.confirmed) return false;
  if (hit.edits > 0 || hit.phrase.modelOf.length === 0) return false;
  return !best.model.hits.some(({ phrase }) => phrase.shape.includes(hit.phrase.shape));
}

/** Whether the label's name `agrees` with this vehicle, `disagrees` with it, or is `silent`. */
function stanceOf(name, best) {
  if (best && isOutdone(name, best) && !isPrintedBeside(name, best)) return 'disagrees';
  const isLegible = name.brandHits.length > 0 || (name.model.whole && name.model.hits[0].edits === 0);
  return name.reason || (name.fit >= MIN_BACKING_FIT && isLegible) ? 'agrees' : 'silent';
}

/** Another frame, or another repair of the same run, gave nearly this number, and the name agrees with that. */
function isMisreading({ claim, stance }, other) {
  if (stance === 'agrees' || other.stance !== 'agrees') return false;
  if (claim.sighting.chars === other.claim.sighting.chars) return true;
  const printedTogether = [...claim.frames].some((frame) => other.claim.frames.has(frame));
  return (
    !printedTogether &&
    claim.frames.size <= other.claim.frames.size &&
    withinOneEdit(claim.sighting.number, other.claim.sighting.number)
  );
}

function byNumber(index, claims, names, best) {
  const candidates = claims
    .flatMap((claim) =>
      index.byNumber.get(claim.sighting.number).map((entry) => {
        const name = names.get(entry);
        const stance = stanceOf(name, best);
        const reason = claim.sighting.exact ? 'numberExact' : 'numberRepaired';
        const score = scoreOf(reason, stance === 'agrees' ? (1 + name.model.share) / 2 : 0);
        return { name, reason, score, stance, claim, spans: [claim.sighting, ...name.hits] };
      }),
    )
    .filter(({ claim, stance }) => claim.firm || stance === 'agrees');
  return candidates.filter((candidate) => !candidates.some((other) => isMisreading(candidate, other)));
}

function byName(name, best, fragments) {
  const stance = stanceOf(name, best);
  const { number } = name.entry;
  // A brand has many numbers in a row, so one of them is near any other well-formed number.
  const isNear = (fragment) =>
    !(fragment.exact && name.reason === 'brandOnly') && withinOneEdit(fragment.number, number);
  const near = stance === 'agrees' && number && fragments.find(isNear);
  const reason = near ? 'numberNear' : name.reason;
  // Measured against the best name, so that "K2 Pro" ranks below "K2 Pro XL" where the label says the latter.
  const overlap = Math.min(name.model.share, (best.model.share || 1) * (name.fit / best.fit));
  const spans = near ? [near, ...name.hits] : name.hits;
  return { name, reason, score: scoreOf(reason, overlap), stance, claim: null, spans };
}

const brandsUnread = (name) => name.entry.brands.length - name.brandHits.length;
const bestNameFirst = (left, right) =>
  right.fit - left.fit ||
  brandsUnread(left) - brandsUnread(right) ||
  right.model.share - left.model.share ||
  compareKeys(left.entry.id, right.entry.id);

const bestFirst = (left, right) =>
  right.score - left.score ||
  Number(right.stance === 'agrees') - Number(left.stance === 'agrees') ||
  (right.claim?.frames.size ?? 0) - (left.claim?.frames.size ?? 0) ||
  bestNameFirst(left.name, right.name);

/** Every vehicle that frames of one label point to, best first. One found by its number has a `claim`. */
export function rankCandidates(index, frames) {
  const claims = claimsIn(frames);
  const names = readNames(
    frames,
    claims.flatMap((claim) => index.byNumber.get(claim.sighting.number)),
  );
  const named = [...names.values()].filter((name) => name.reason);
  const bestName = named.reduce((best, name) => (bestNameFirst(name, best) < 0 ? name : best), named[0]);

  const candidates = byNumber(index, claims, names, bestName);
  const numbered = new Set(candidates.map(({ name }) => name));
  const settled = candidates.filter(({ stance }) => stance === 'agrees').map(({ name }) => name.entry.number);
  const fragments = frames
    .flatMap((frame) => frame.numbers.fragments)
    .filter(({ number }) => !settled.includes(number));
  for (const name of named) if (!numbered.has(name)) candidates.push(byName(name, bestName, fragments));
  return { candidates: candidates.sort(bestFirst), named, bestName };
}
