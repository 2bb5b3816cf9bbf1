import { rawRange } from './lines.js';
import { searchTextFor } from './searchText.js';

/** Both sides of a data sheet fit in this. */
export const MAX_SCAN_TEXT_LENGTH = 4000;
const MAX_MATCHES = 10;

export const EMPTY_READING = { text: '', confident: false, matches: [], notices: [], searchText: '' };
export const TOO_LONG_READING = { ...EMPTY_READING, notices: [{ code: 'tooLong', value: null }] };

/** Gives a function from spans to sorted, merged ranges of the shown text. Spans on other lines are left out. */
function highlighter(lines) {
  const lineStarts = new Map();
  let offset = 0;
  for (const { raw } of lines) {
    if (!lineStarts.has(raw)) lineStarts.set(raw, offset);
    offset += raw.length + 1;
  }
  const ranges = new Map();
  const rangeOf = (span) => {
    if (!ranges.has(span)) ranges.set(span, rawRange(span));
    const { start, end } = ranges.get(span);
    const lineStart = lineStarts.get(span.line.raw);
    return { start: lineStart + start, end: lineStart + end };
  };

  return (spans) => {
    const merged = [];
    const shown = spans.filter((span) => lineStarts.has(span.line.raw)).map(rangeOf);
    for (const range of shown.sort((left, right) => left.start - right.start)) {
      const last = merged[merged.length - 1];
      if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
      else merged.push(range);
    }
    return merged;
  };
}

function warningBeside({ claim, reason, stance }, firstWarning) {
  if (claim ? stance === 'disagrees' : stance === 'agrees' && firstWarning === 'numberDisagrees') {
    return 'numberDisagrees';
  }
  return claim || reason === 'numberNear' ? 'numberUnconfirmed' : 'nameOnly';
}

function mostRead(sightings) {
  const count = ({ number }) => sightings.filter((other) => other.number === number).length;
  return sightings.reduce((best, next) => (count(next) > count(best) ? next : best), sightings[0]);
}

/** What the label's numbers mean when none of them settles the vehicle, each with the line that says so. */
export function labelNotices(frames, [first]) {
  const found = (kind) => frames.flatMap(({ numbers }) => numbers[kind] ?? []);
  const notice = (code, { line }, value) => [{ code, value: value.toUpperCase(), line }];

  const uncertified = mostRead(found('uncertified'));
  if (uncertified) return notice('uncertifiedLabel', uncertified, uncertified.number);
  const unlisted = mostRead(found('unlisted'));
  if (unlisted) {
    return notice(
      unlisted.isSingleUnit ? 'singleUnitCertificate' : 'unlistedNumber',
      unlisted,
      unlisted.number,
    );
  }
  const register = found('register').find(({ letters }) => letters) ?? found('register')[0];
  if (!register || first) return [];
  return notice('registerLabelOnly', register, `m ${register.digits} ${register.letters}`.trim());
}

/**
 * What the review screen shows for these `lines`. `warning` is that of the first candidate, and is used
 * only when it was found by its number.
 */
export function toReading(lines, candidates, warning, notices) {
  const highlightsOf = highlighter(lines);
  const matches = candidates.slice(0, MAX_MATCHES).map((candidate, rank) => ({
    vehicleId: candidate.name.entry.id,
    score: candidate.score,
    reason: candidate.reason,
    warning: rank === 0 && candidate.claim ? warning : warningBeside(candidate, warning),
    highlights: highlightsOf(candidate.spans),
  }));
  const confident = matches[0]?.warning === null;
  const shownNotices = confident ? [] : notices.map(({ code, value }) => ({ code, value }));
  if (warning === 'numberDisagrees') {
    shownNotices.unshift({ code: warning, value: candidates[0].name.entry.number.toUpperCase() });
  }
  return {
    text: lines.map((line) => line.raw).join('\n'),
    confident,
    matches,
    notices: shownNotices,
    searchText: searchTextFor(lines, candidates[0], shownNotices[0]),
  };
}
