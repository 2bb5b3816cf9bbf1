// Stage 3: the ranked vehicles, and whether the first is certain.
import { distance } from 'fastest-levenshtein';

import { MAX_CERTIFIED_KMH } from '../../catalog.js';
import { isNamed, rankCandidates } from './candidates.js';
import { figuresOf, joinPlaces, mostRead, nameAsRead } from './facts.js';

/**
 * @typedef {object} Match
 * @property {string} vehicleId
 * @property {number} score
 * @property {keyof import('./candidates.js').SCORES} reason
 * @property {import('../page.js').Place[]} highlights
 * @property {import('./facts.js').LabelFacts} label
 *
 * @typedef {object} Reading What the review shows.
 * @property {string} text May hold a person's name: never store it, share it or put it in a route.
 * @property {boolean} confident The first match is identified by its certificate.
 * @property {Match[]} matches
 * @property {{ code: (typeof NOTICE_CODES)[number], value?: string | number }[]} notices
 * @property {import('./facts.js').LabelFacts} facts For when no catalog vehicle is chosen.
 * @property {string} [registerNumber]
 * @property {string} searchText
 */

export const NOTICE_CODES = [
  'tooFast',
  'refused',
  'numberDisagrees',
  'uncertifiedLabel',
  'singleUnitCertificate',
  'unlistedNumber',
  'registerLabelOnly',
  'tooLong',
];

const MAX_MATCHES = 10;

const UNLISTED_NOTICES = {
  uncertified: 'uncertifiedLabel',
  singleUnit: 'singleUnitCertificate',
  model: 'unlistedNumber',
};

/** Z codes, single units' numbers, and well-formed numbers that the catalog lacks. */
function unlistedNumbers(index, { numbers, page }) {
  return numbers.filter(({ number, kind, firm, exact, expected }) => {
    if (!firm || index.byNumber.has(number)) return false;
    if (index.laboratories.has(number[0])) return exact || kind === 'singleUnit';
    // Any other letter may start a model's name, as in ENGWE Y1000.
    return kind === 'uncertified'
      ? exact || expected
      : exact && (expected || page.shape.length === number.length);
  });
}

function isBacked(candidate, kind, isVouchedFor) {
  const { stance, isFirm, sightings, reason } = candidate;
  const isReadTwice = sightings.length > 1;
  // Only a register label is printed with no name. On any other, a lost name and a repaired number are two faults.
  const mayBeNameless = kind === 'registerLabel' || reason === 'numberExact';
  if (stance === 'silent') return (isReadTwice && mayBeNameless) || isVouchedFor(candidate);
  return stance === 'agrees' || (stance === 'backs' && (isFirm || isReadTwice));
}

/** Whether the label holds another number with as good a title to be its certificate. */
function isContested([first, ...others], unlisted) {
  const { sightings, stance, reason, name } = first;
  const isRival = (other) =>
    other.sightings.length >= Math.max(1, sightings.length - Number(stance === 'silent')) &&
    (isNamed(other) === isNamed(first) || other.sightings.some(({ expected }) => expected)) &&
    (other.reason === 'numberExact' || reason !== 'numberExact');
  const isUnlistedRival = ({ kind, expected, number }) =>
    kind === 'singleUnit' || stance === 'silent' || (expected && distance(number, name.entry.number) > 1);
  return (
    others.some(isRival) ||
    unlisted.some(({ kind }) => kind === 'uncertified') ||
    unlisted.filter((other) => !sightings.includes(other) && isUnlistedRival(other)).length >=
      sightings.length
  );
}

/** The frame to show: the latest of those with a number and the fullest name. */
function clearestFrame(frames) {
  const worth = ({ label, names }) =>
    100 * Number(label.numbers.some((sighting) => sighting.firm)) +
    Math.max(0, ...names.named.map(({ fit, brands }) => fit + brands.length));
  return frames.reduce((best, next) => (worth(next) >= worth(best) ? next : best));
}

function highlightsIn({ label, names }, { name, sightings }) {
  const { brands, model, hits } = names.nameOf(name.entry);
  const numbers = label.numbers.filter((sighting) => sightings.includes(sighting));
  const versions = hits.filter(({ term }) => name.entry.versions.includes(term));
  return joinPlaces(label.page.text, [...numbers, ...brands, ...model.hits, ...versions], /^$/);
}

const withoutUnread = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/**
 * A reading is confident when its number is backed and nothing on the label contradicts it.
 * `isVouchedFor(candidate)` says that its number needs no backing.
 * @returns {Reading}
 */
export function decide(index, frames, isVouchedFor = () => false) {
  const labels = frames.map(({ label }) => label);
  const candidates = rankCandidates(index, frames);
  const numbered = candidates[0]?.stance ? candidates[0] : null;
  const unlisted = labels.flatMap((label) => unlistedNumbers(index, label));
  const figures = figuresOf(labels);

  const disagrees = numbered?.stance === 'disagrees';
  const isTooFast = figures.maxSpeedKmh > MAX_CERTIFIED_KMH;
  const mayBeRefused = labels.some(({ result }) => result && result.value !== 'granted');
  const confident =
    Boolean(numbered) &&
    isBacked(numbered, figures.kind, isVouchedFor) &&
    !isContested(candidates, unlisted) &&
    !isTooFast &&
    !mayBeRefused;

  const [mostReadUnlisted] = mostRead(unlisted.map(({ number }) => number));
  const stray = confident
    ? undefined
    : (unlisted.find(({ kind }) => kind === 'uncertified') ??
      unlisted.find(({ number }) => number === mostReadUnlisted));
  const plateNumber = stray?.number ?? numbered?.name.entry.number;
  const [registerNumber] = mostRead(labels.flatMap((label) => label.registerNumber?.value ?? []));
  const notices = [
    isTooFast && { code: 'tooFast', value: figures.maxSpeedKmh },
    figures.refused && { code: 'refused' },
    disagrees && { code: 'numberDisagrees', value: numbered.name.entry.number },
    stray && { code: UNLISTED_NOTICES[stray.kind], value: stray.number },
    registerNumber && !plateNumber && { code: 'registerLabelOnly', value: registerNumber },
  ].filter(Boolean);

  const shown = clearestFrame(frames);
  const printed = candidates.slice(disagrees ? 1 : 0).find(({ name }) => name.reason)?.name;
  const name = nameAsRead(printed?.label ?? shown.label, printed);

  function identityOf(candidate) {
    if (disagrees || (confident && candidate && candidate !== numbered)) return 'mismatch';
    if (confident) return 'confirmed';
    // A data sheet's figures must not be taken for a sister model's.
    if (figures.kind === 'dataSheet' && candidate && shown.stanceOf(candidate.name.entry) === 'disagrees')
      return 'mismatch';
    return candidate?.reason.startsWith('number') ? 'numberUnconfirmed' : 'nameOnly';
  }
  const facts = withoutUnread({ ...figures, plateNumber, name });
  return {
    text: shown.label.page.text,
    confident,
    matches: candidates.slice(0, MAX_MATCHES).map((candidate) => ({
      vehicleId: candidate.name.entry.id,
      score: candidate.score,
      reason: candidate.reason,
      highlights: highlightsIn(shown, candidate),
      label: { identity: identityOf(candidate), ...facts },
    })),
    notices,
    facts: { identity: identityOf(null), ...facts },
    registerNumber,
    searchText: (confident ? plateNumber : (name ?? plateNumber)) ?? '',
  };
}

/** @returns {import('./facts.js').LabelFacts} What the label says of this vehicle, or of an unlisted one (null). */
export function labelFor({ matches, facts }, vehicleId) {
  const match = matches.find((other) => other.vehicleId === vehicleId);
  if (match) return match.label;
  return vehicleId && facts.name ? { ...facts, identity: 'mismatch' } : facts;
}
