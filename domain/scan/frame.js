// One text through the three stages: read, match, decide.
import { oncePer } from '../../utils/oncePer.js';
import { compact } from '../../utils/text.js';
import { SCORES } from './decide/candidates.js';
import { decide } from './decide/decide.js';
import { checkName } from './decide/nameCheck.js';
import { matchNames } from './match/matchNames.js';
import { textAt } from './page.js';
import { readLabel } from './read/readLabel.js';

/**
 * @typedef {object} Frame
 * @property {import('./read/readLabel.js').Label} label
 * @property {ReturnType<typeof matchNames>} names
 * @property {(entry: object) => import('./decide/nameCheck.js').NameCheck} checkName
 * @property {import('./decide/decide.js').Reading} reading Of this text alone.
 * @property {number} strength For choosing between readings: 0 for nothing, else the best score, 100 for any
 *   number that the catalog lacks, and 101 when confident.
 */

/** Both sides of a data sheet fit in this. */
export const MAX_SCAN_TEXT_LENGTH = 4000;

export const EMPTY_READING = {
  text: '',
  confident: false,
  matches: [],
  notices: [],
  facts: { identity: 'nameOnly', kind: 'other' },
  searchText: '',
};
const TOO_LONG_READING = { ...EMPTY_READING, notices: [{ code: 'tooLong', value: MAX_SCAN_TEXT_LENGTH }] };

function matchLabel(index, label) {
  const names = matchNames(index, label);
  return { label, names, checkName: oncePer((entry) => checkName(names, entry)) };
}

function strengthOf({ confident, matches, notices, facts }) {
  if (confident) return SCORES.numberExact.most + 1;
  if (matches[0]?.score >= SCORES.numberRepaired.least) return matches[0].score;
  return facts.plateNumber ? SCORES.numberExact.most : (matches[0]?.score ?? notices.length);
}

/** @returns {Frame} For the text of one camera frame, or one reading of a photo. */
export function matchFrame(index, text) {
  const isTooLong = text.length > MAX_SCAN_TEXT_LENGTH;
  const frame = matchLabel(index, readLabel(isTooLong ? '' : text.normalize()));
  const reading = isTooLong ? { ...TOO_LONG_READING, text } : decide(index, [frame]);
  return { ...frame, reading, strength: strengthOf(reading) };
}

/** Reads text typed by hand, or an edit of the `scanned` reading's text. */
export function readTypedText(index, text, scanned = null) {
  if (text.length > MAX_SCAN_TEXT_LENGTH) return { ...TOO_LONG_READING, text };
  const label = {
    ...readLabel(text.normalize()),
    isTyped: !scanned,
    isWorn: readLabel(scanned?.text ?? '').isWorn,
  };
  // A number that the camera read gets no surer by deleting what stood around it.
  const needsNoBacking = ({ entry, sightings }) =>
    !compact(scanned?.text ?? '').includes(compact(textAt(label.page.text, sightings[0]))) ||
    (scanned.confident && scanned.matches[0].vehicleId === entry.id);
  return decide(index, [matchLabel(index, label)], needsNoBacking);
}
