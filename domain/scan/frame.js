import { toLines } from './lines.js';
import { findNumbers } from './numbers.js';
import { countVotes } from './shortlist.js';
import { SCOOTER_CUE } from './vocabulary.js';

/** Everything about one text that does not depend on other frames. */
export function readFrame(index, text) {
  const lines = toLines(text);
  return {
    lines,
    length: lines.reduce((sum, line) => sum + line.chars.length, 0),
    hasScooterCue: lines.some((line) => SCOOTER_CUE.test(line.chars)),
    ...countVotes(index.trigrams, lines),
    numbers: findNumbers(index, lines),
  };
}
