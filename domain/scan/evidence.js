import { rankCandidates, SCORES } from './candidates.js';
import { numberWarning } from './confidence.js';
import { readFrame } from './frame.js';
import { EMPTY_READING, labelNotices, MAX_SCAN_TEXT_LENGTH, TOO_LONG_READING, toReading } from './reading.js';
import { continuesLabel, identityOf } from './sameLabel.js';

const MAX_FRAMES = 5;
/** This many frames in a row may show little or nothing, as in a blur, before the label counts as left. */
const MAX_STRAY_FRAMES = 2;

export const NO_EVIDENCE = { frames: [], identities: [], strayFrames: 0, reading: EMPTY_READING };

/** The frame that holds most of what the result rests on, plus the lines of it that only others read. */
function linesToShow(frames, candidates, notices) {
  const leading = candidates.slice(0, candidates[0]?.stance === 'disagrees' ? 2 : 1);
  const grounds = [...leading.flatMap((candidate) => candidate.spans), ...notices];
  const needed = [...new Map(grounds.map(({ line }) => [line.raw, line])).values()];
  let best = null;
  for (const { lines } of frames) {
    const missing = needed.filter(({ raw }) => !lines.some((line) => line.raw === raw));
    if (!best || missing.length <= best.missing.length) best = { lines, missing };
  }
  const shown = [...best.lines.filter((line) => line.chars), ...best.missing];
  // The text must stay short enough to be edited.
  let room = MAX_SCAN_TEXT_LENGTH + 1;
  return shown.filter((line) => (room -= line.raw.length + 1) >= 0);
}

function readingOf(frames, candidates) {
  const warning = candidates[0]?.claim ? numberWarning(candidates, frames, false) : null;
  const notices = labelNotices(frames, candidates);
  return toReading(linesToShow(frames, candidates, notices), candidates, warning, notices);
}

/** How much a reading says, on the scale of scores. A register number alone is barely more than nothing. */
function strengthOf({ matches, notices }) {
  if (notices.some(({ code }) => code !== 'registerLabelOnly' && code !== 'tooLong'))
    return SCORES.numberExact.least;
  return matches[0]?.score ?? Number(notices[0]?.code === 'registerLabelOnly');
}

/** Adds the text of one camera frame or photo. Returns new evidence, whose `reading` is the result so far. */
export function addFrame(index, evidence, frameText) {
  if (frameText.length > MAX_SCAN_TEXT_LENGTH) return { ...NO_EVIDENCE, reading: TOO_LONG_READING };
  const frame = readFrame(index, frameText);
  if (frame.length === 0) return evidence;
  const alone = rankCandidates(index, [frame]);
  const identity = identityOf(frame, alone);
  const reading = readingOf([frame], alone.candidates);

  if (continuesLabel(evidence.identities, identity)) {
    const frames = [...evidence.frames, frame].slice(-MAX_FRAMES);
    const identities = [...evidence.identities, identity].slice(-MAX_FRAMES);
    const together = readingOf(frames, rankCandidates(index, frames).candidates);
    // Earlier frames never overrule a disagreement that is in view.
    const overrules = together.confident && reading.matches[0]?.warning === 'numberDisagrees';
    return { frames, identities, strayFrames: 0, reading: overrules ? reading : together };
  }

  const isStray = strengthOf(reading) < Math.min(SCORES.brandAndModel.least, strengthOf(evidence.reading));
  if (isStray && evidence.strayFrames < MAX_STRAY_FRAMES) {
    return { ...evidence, strayFrames: evidence.strayFrames + 1 };
  }
  return { frames: [frame], identities: [identity], strayFrames: 0, reading };
}
