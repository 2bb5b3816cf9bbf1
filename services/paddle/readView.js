import { boxSeenIn, leanOf, turned } from '../../domain/picture/boxes.js';
import { leansIn } from '../../domain/picture/views.js';

const MODEL_LINE_HEIGHT = 48;
// Under this, the detector's box is a blot over several lines.
const LEAST_HEIGHT_IN_VIEW = 10;
// Reading takes time by a line's length in its own heights. A plate has about 60; a page of prose has thousands.
const MOST_LENGTH_READ = 500;
const LINES_TO_TELL_WAY_UP = 4;
const LEAST_CONFIDENCE = 0.7;
const CONFIDENCE_WHEN_UPRIGHT = 0.88;
// The model also knows Chinese, and sees it in dirt.
const NOT_LATIN = /[^\u0020-\u024f€]/g;

/** The detector's boxes have no direction: this runs each along its long side, and the view's way up. */
function lineBox(view, corners) {
  const found = boxSeenIn(view, corners);
  const box = found.height > 1.5 * found.width ? turned(found, 90) : found;
  return { ...box, degrees: view.degrees + leanOf(box, view.degrees) };
}

async function recognizeAll({ detector, recognizers }, boxes) {
  const strips = await detector(
    'cut',
    boxes.map((box) => ({ ...box, scale: MODEL_LINE_HEIGHT / box.height })),
  );
  const waiting = strips.entries();
  const lines = [];
  async function takeLines(run) {
    for (const [at, strip] of waiting) {
      const { text, confidence } = await run('recognize', strip);
      const latin = text.normalize('NFKC').replace(NOT_LATIN, ' ').trim();
      lines[at] = { ...boxes[at], text: confidence < LEAST_CONFIDENCE ? '' : latin, confidence };
    }
  }
  await Promise.all(recognizers.map(takeLines));
  return lines;
}

function confidenceOf(lines) {
  const total = (measure) => lines.reduce((sum, line) => sum + measure(line), 0);
  return total((line) => line.confidence * line.width) / total((line) => line.width);
}

async function recognizeEitherWayUp(workers, boxes) {
  const read = (some, degrees) =>
    recognizeAll(
      workers,
      some.map((box) => turned(box, degrees)),
    );
  const [sample, rest] = [boxes.slice(0, LINES_TO_TELL_WAY_UP), boxes.slice(LINES_TO_TELL_WAY_UP)];
  const asFound = await read(sample, 0);
  if (confidenceOf(asFound) < CONFIDENCE_WHEN_UPRIGHT) {
    const upsideDown = await read(sample, 180);
    if (confidenceOf(upsideDown) > confidenceOf(asFound)) return [...upsideDown, ...(await read(rest, 180))];
  }
  return [...asFound, ...(await read(rest, 0))];
}

/** Leaves out the longest lines of a crowded page, which are prose. Gives the others, widest first. */
function affordable(boxes) {
  const lengthOf = ({ width, height }) => width / height;
  let left = MOST_LENGTH_READ;
  return boxes
    .sort((first, second) => lengthOf(first) - lengthOf(second))
    .filter((box) => (left -= lengthOf(box)) >= 0)
    .sort((first, second) => second.width - first.width);
}

/** Finds lines in the view and reads each from the full picture. Tiny or leaning ones are left for a closer view. */
export async function readView(workers, view) {
  const boxes = (await workers.detector('detect', view)).map(({ points }) => lineBox(view, points));
  const isLegible = (box) => box.height * view.scale >= LEAST_HEIGHT_IN_VIEW && !leansIn(view, box);
  const chosen = affordable(boxes.filter(isLegible));
  const unread = boxes.filter((box) => !chosen.includes(box)).map((box) => ({ ...box, text: '' }));
  return chosen.length === 0 ? unread : [...(await recognizeEitherWayUp(workers, chosen)), ...unread];
}
