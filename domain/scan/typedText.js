import { rankCandidates } from './candidates.js';
import { numberWarning } from './confidence.js';
import { readFrame } from './frame.js';
import { toLines } from './lines.js';
import { labelNotices, MAX_SCAN_TEXT_LENGTH, TOO_LONG_READING, toReading } from './reading.js';

function warningFor(candidates, frames, scanned) {
  const { claim, name } = candidates[0];
  const wasScanned =
    scanned && toLines(scanned.text).some((line) => line.chars.includes(claim.sighting.chars));
  const warning = numberWarning(candidates, frames, true);
  if (!wasScanned || warning === 'numberDisagrees') return warning;

  // The camera read this number, so no edit around it makes it surer than it was.
  const before = scanned.matches.find((match) => match.vehicleId === name.entry.id)?.warning;
  if (before === null) return warning;
  return before === 'numberDisagrees' ? before : 'numberUnconfirmed';
}

/** Reads text typed by hand, or an edit of the `scanned` reading's text. */
export function readTypedText(index, text, scanned = null) {
  if (text.length > MAX_SCAN_TEXT_LENGTH) return { ...TOO_LONG_READING, text };
  const frames = [readFrame(index, text)];
  const { candidates } = rankCandidates(index, frames);
  const warning = candidates[0]?.claim ? warningFor(candidates, frames, scanned) : null;
  return toReading(frames[0].lines, candidates, warning, labelNotices(frames, candidates));
}
