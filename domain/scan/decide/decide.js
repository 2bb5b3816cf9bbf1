// Stage 3: the ranked vehicles, and whether the first is certain.
import { rankCandidates } from './candidates.js';
import { isConfident, isTooFast } from './confidence.js';
import { figuresOf, joinPlaces, linesWithMeasures, mostRead, nameAsRead } from './facts.js';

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
  return numbers.filter(({ number, kind, ambiguous, exact, announced }) => {
    if (ambiguous || index.byNumber.has(number)) return false;
    if (index.laboratories.has(number[0])) return exact || kind === 'singleUnit';
    if (kind === 'uncertified') return exact || announced;
    // Any other letter may start a model's name, as in ENGWE Y1000.
    const isTheWholeText = page.packed.length === number.length;
    return exact && (announced || isTheWholeText);
  });
}

/** @returns {import('./confidence.js').Findings} */
function findingsOf(index, frames) {
  const labels = frames.map(({ label }) => label);
  return {
    candidates: rankCandidates(index, frames),
    unlisted: labels.flatMap((label) => unlistedNumbers(index, label)),
    figures: figuresOf(labels),
    results: labels.flatMap(({ result }) => result?.value ?? []),
  };
}

/** The unlisted number to tell the user of: a Z code, or else the one that most frames read. */
function chiefUnlisted(unlisted) {
  const [commonest] = mostRead(unlisted.map(({ number }) => number));
  return (
    unlisted.find(({ kind }) => kind === 'uncertified') ?? unlisted.find(({ number }) => number === commonest)
  );
}

/** The frame to show: the latest of those with a number and the fullest name. */
function clearestFrame(frames) {
  const worth = ({ label, names }) =>
    100 * Number(label.numbers.some(({ ambiguous }) => !ambiguous)) +
    Math.max(0, ...names.named.map(({ fit, brands }) => fit + brands.length));
  return frames.reduce((best, next) => (worth(next) >= worth(best) ? next : best));
}

function highlightsIn({ label, names }, { entry, sightings }) {
  const { brands, model, hits } = names.nameOf(entry);
  const numbers = label.numbers.filter((sighting) => sightings.includes(sighting));
  const versions = hits.filter(({ term }) => entry.versions.includes(term));
  return joinPlaces(label.page.text, [...numbers, ...brands, ...model.hits, ...versions], /^$/);
}

const withoutUnread = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/**
 * @param {(candidate: import('./candidates.js').Candidate) => boolean} [needsNoBacking] True of a typed number.
 * @returns {Reading}
 */
export function decide(index, frames, needsNoBacking = () => false) {
  const findings = findingsOf(index, frames);
  const { candidates, figures } = findings;
  const numbered = candidates[0]?.nameCheck ? candidates[0] : null;
  const confident = Boolean(numbered) && isConfident(findings, needsNoBacking);
  const disagrees = numbered?.nameCheck.otherName === 'certain';

  const unlisted = confident ? undefined : chiefUnlisted(findings.unlisted);
  const plateNumber = unlisted?.number ?? numbered?.entry.number;
  const [registerNumber] = mostRead(frames.flatMap(({ label }) => label.registerNumber?.value ?? []));
  const notices = [
    isTooFast(figures) && { code: 'tooFast', value: figures.maxSpeedKmh },
    figures.refused && { code: 'refused' },
    disagrees && { code: 'numberDisagrees', value: numbered.entry.number },
    unlisted && { code: UNLISTED_NOTICES[unlisted.kind], value: unlisted.number },
    registerNumber && !plateNumber && { code: 'registerLabelOnly', value: registerNumber },
  ].filter(Boolean);

  const shown = clearestFrame(frames);
  // Where number and name disagree, the printed name is not the first match's.
  const printed = candidates.slice(disagrees ? 1 : 0).find(({ name }) => name.foundBy)?.name;
  const name = nameAsRead(printed?.label ?? shown.label, printed);
  const facts = withoutUnread({ ...figures, plateNumber, name });

  function identityOf(candidate) {
    if (disagrees) return 'mismatch';
    if (confident) return candidate === numbered ? 'confirmed' : 'mismatch';
    if (!candidate) return 'nameOnly';
    // A data sheet's figures must not be taken for a sister model's.
    if (figures.kind === 'dataSheet' && shown.checkName(candidate.entry).otherName === 'certain')
      return 'mismatch';
    if (candidate.nameCheck?.otherName) return 'nameUnconfirmed';
    return candidate.reason.startsWith('number') ? 'numberUnconfirmed' : 'nameOnly';
  }

  return {
    text: shown.label.page.text,
    confident,
    matches: candidates.slice(0, MAX_MATCHES).map((candidate) => ({
      vehicleId: candidate.entry.id,
      score: candidate.score,
      reason: candidate.reason,
      highlights: highlightsIn(shown, candidate),
      label: { identity: identityOf(candidate), ...facts },
    })),
    notices,
    facts: { identity: identityOf(confident ? numbered : null), ...facts },
    registerNumber,
    searchText: (confident ? plateNumber : (name ?? plateNumber)) ?? linesWithMeasures(shown.label),
  };
}

/** @returns {import('./facts.js').LabelFacts} What the label says of this vehicle, or of an unlisted one (null). */
export function labelFor({ matches, facts }, vehicleId) {
  const match = matches.find((other) => other.vehicleId === vehicleId);
  if (match) return match.label;
  return vehicleId && facts.name ? { ...facts, identity: 'mismatch' } : facts;
}
