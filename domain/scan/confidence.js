import { withinOneEdit } from './editDistance.js';
import { captionsAnotherName, mayBeAnotherModel } from './unknownNames.js';
import { BRAND_CAPTION, CAPTION_WORD, MODEL_CAPTION } from './vocabulary.js';

const POSSIBLE_NAME = /^[a-z]{4,}$/;

const hintsAtName = (word) =>
  BRAND_CAPTION.test(word) ||
  MODEL_CAPTION.test(word) ||
  (POSSIBLE_NAME.test(word) && !CAPTION_WORD.test(word));

/** A brand that the catalog lacks is a name too, and rereading a borrowed number makes it no truer. */
const hasNoName = (frames) =>
  frames.some((frame) => frame.numbers.register) ||
  !frames.some(({ lines }) => lines.some((line) => line.words.some(hintsAtName)));

function isBacked({ name, stance, claim }, frames) {
  const readTwice = claim.frames.size > 1;
  if (stance === 'silent') return readTwice && hasNoName(frames);
  // An unconfirmed alias only suggests a vehicle.
  if (name.brandHits.length === 0 && !name.model.confirmed) return false;
  return claim.firm || name.model.whole || readTwice;
}

/** Whether the label holds another number with as good a title to be its certificate. */
function isContested([first, ...others], frames) {
  const { claim, stance, name } = first;
  const isRival = (other) =>
    other.claim &&
    other.stance === stance &&
    other.claim.frames.size >= claim.frames.size &&
    (other.claim.sighting.exact || !claim.sighting.exact);
  if (others.some(isRival) || frames.some(({ numbers }) => numbers.uncertified)) return true;
  const isMisreading = (number) => name.model.whole && withinOneEdit(number, claim.sighting.number);
  const isUnlistedRival = ({ isSingleUnit, expected, number }) =>
    isSingleUnit || stance === 'silent' || (expected && !isMisreading(number));
  return frames.filter(({ numbers }) => numbers.unlisted.some(isUnlistedRival)).length >= claim.frames.size;
}

/**
 * The warning on the first candidate, which was found by its number; null means confident.
 * `vouchedFor` says that the number needs no backing from these frames.
 */
export function numberWarning(candidates, frames, vouchedFor) {
  const [first] = candidates;
  if (first.stance === 'disagrees' || captionsAnotherName(first.name, frames)) return 'numberDisagrees';
  if (mayBeAnotherModel(first.name)) return 'numberUnconfirmed';
  return (vouchedFor || isBacked(first, frames)) && !isContested(candidates, frames)
    ? null
    : 'numberUnconfirmed';
}
