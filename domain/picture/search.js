import { addFrame, isSameLabel, matchFrame, NO_EVIDENCE } from '../scan/index.js';
import { turned } from './boxes.js';
import { blocksOf, textOf } from './lines.js';
import { closeUpOf, glanceAt, isPoorlySeen, pageAround, tilesOf } from './views.js';

/** The least strength of a frame that shows a certificate number, and of one that names a model. */
export const STRENGTH = { number: 91, model: 60 };

const MAX_BLOCKS = 3;
const MAX_STEPS_CLOSER = 4;
const MAX_VIEWS = 18;

// Text that matches nothing is still more to show than none.
const worthOf = ({ strength, reading }) => strength + (reading.text === '' ? 0 : 0.5);

// Every plate prints its speed. Without one this may be a document, with a refusal far from its number.
const mayBePartOfAPage = ({ confident, facts }) =>
  confident && facts.kind !== 'registerLabel' && !facts.maxSpeedKmh;

/**
 * Looks for a label in an area of a picture: at a glance, then closer, then turned, then piece by piece.
 * `read(view)` gives the lines in a view. Gives the `best` frame, and the `evidence` of all that show its label.
 *
 * A camera will soon give another picture, so only `isOnlyPicture` earns clear text a second reading.
 */
export async function searchPicture(area, { read, eyesight, index, isOnlyPicture }) {
  let best = null;
  let evidence = NO_EVIDENCE;
  let viewsLeft = MAX_VIEWS;

  /** Gives whether this view, or a closer one, shows a certificate number. */
  async function examine(view, stepsCloser = 0) {
    // A label that has been found is never left half read.
    if (viewsLeft-- <= 0 && best.strength < STRENGTH.number) return false;
    const lines = await read(view);
    const frame = matchFrame(index, textOf(lines));
    const hasNumber = frame.strength >= STRENGTH.number;
    const isAdvance = !best || worthOf(frame) > worthOf(best);
    // A number read from closer is the truer, even where the rougher view was sure.
    if (isAdvance || hasNumber) best = frame;
    if (best === frame || isSameLabel(evidence, frame)) evidence = addFrame(index, evidence, frame);

    const needsSecondReading = isOnlyPicture && isAdvance && !evidence.reading.confident;
    const blocks = stepsCloser < MAX_STEPS_CLOSER ? blocksOf(lines) : [];
    for (const block of blocks.slice(0, hasNumber || stepsCloser > 0 ? 1 : MAX_BLOCKS)) {
      if (!needsSecondReading && !isPoorlySeen(view, block)) continue;
      if (await examine(closeUpOf(view, block, eyesight), stepsCloser + 1)) return true;
    }
    if (view.isCloseUp && mayBePartOfAPage(evidence.reading)) {
      const page = matchFrame(index, textOf(await read(pageAround(view, eyesight))));
      if (isSameLabel(evidence, page)) [best, evidence] = [page, addFrame(index, evidence, page)];
    }
    return hasNumber;
  }

  // A name alone does not end the search: the label may lie sideways under an advert's upright title.
  for (const degrees of [0, ...eyesight.turns]) {
    if (await examine(glanceAt(turned(area, degrees), eyesight))) return { best, evidence };
  }
  for (const tile of isOnlyPicture && best.strength < STRENGTH.model ? tilesOf(area, eyesight) : []) {
    if (await examine(tile)) break;
  }
  return { best, evidence };
}
