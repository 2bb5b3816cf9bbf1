import { BRAND_CAPTION, CAPTION_WORD } from './vocabulary.js';

const POSSIBLE_NAME = /^[a-z]{4,}$/;

const holdsPossibleName = (line) =>
  line.words.some((word) => POSSIBLE_NAME.test(word) && !CAPTION_WORD.test(word));
const hasBrandCaption = (line) => line.words.some((word) => BRAND_CAPTION.test(word));
const someLine = (frames, holds) => frames.some((frame) => frame.lines.some(holds));

/** A brand that the catalog lacks is a name too, and rereading a borrowed number makes it no truer. */
const hasNoName = (frames) =>
  frames.some((frame) => frame.numbers.register) ||
  !someLine(frames, (line) => holdsPossibleName(line) || hasBrandCaption(line));

function isBacked({ name, stance, claim }, frames) {
  const readTwice = claim.frames.size > 1;
  if (stance === 'silent') return readTwice && hasNoName(frames);
  // An unconfirmed alias only suggests a vehicle.
  if (name.brandHits.length === 0 && !name.model.confirmed) return false;
  return claim.firm || name.model.whole || readTwice;
}

/** Whether the label holds another number with as good a title to be its certificate. */
function isContested([first, ...others], frames) {
  const { claim, stance } = first;
  const isRival = (other) =>
    other.claim &&
    other.stance === stance &&
    other.claim.frames.size >= claim.frames.size &&
    (other.claim.sighting.exact || !claim.sighting.exact);
  if (others.some(isRival) || frames.some(({ numbers }) => numbers.uncertified)) return true;
  const isUnlistedRival = ({ isSingleUnit, expected }) => isSingleUnit || expected || stance === 'silent';
  return frames.filter(({ numbers }) => numbers.unlisted.some(isUnlistedRival)).length >= claim.frames.size;
}

/**
 * The warning on the first candidate, which was found by its number; null means confident.
 * `vouchedFor` says that the number needs no backing from these frames.
 */
export function numberWarning(candidates, frames, vouchedFor) {
  const [first] = candidates;
  const namesUnknownBrand = (line) => hasBrandCaption(line) && holdsPossibleName(line);
  if (first.stance === 'disagrees' || (first.stance === 'silent' && someLine(frames, namesUnknownBrand))) {
    return 'numberDisagrees';
  }
  return (vouchedFor || isBacked(first, frames)) && !isContested(candidates, frames)
    ? null
    : 'numberUnconfirmed';
}
