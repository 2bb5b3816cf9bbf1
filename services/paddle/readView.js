import { boxSeenIn, leanOf, turned } from '../../domain/picture/boxes.js';
import { leansIn } from '../../domain/picture/views.js';

const MODEL_LINE_HEIGHT = 48;
// Under this, the detector's box is a blot over several lines.
const LEAST_HEIGHT_IN_VIEW = 10;
const MAX_LINES = 120;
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
  const asFound = await recognizeAll(workers, boxes);
  if (boxes.length === 0 || confidenceOf(asFound) >= CONFIDENCE_WHEN_UPRIGHT) return asFound;
  const upsideDown = await recognizeAll(
    workers,
    boxes.map((box) => turned(box, 180)),
  );
  return confidenceOf(upsideDown) > confidenceOf(asFound) ? upsideDown : asFound;
}

/** Finds lines in the view and reads each from the full picture. Tiny or leaning ones are left for a closer view. */
export async function readView(workers, view) {
  const boxes = (await workers.detector('detect', view))
    .map(({ points }) => lineBox(view, points))
    .sort((first, second) => second.width - first.width)
    .slice(0, MAX_LINES);
  const isLegible = (box) => box.height * view.scale >= LEAST_HEIGHT_IN_VIEW && !leansIn(view, box);
  const unread = boxes.filter((box) => !isLegible(box)).map((box) => ({ ...box, text: '' }));
  return [...(await recognizeEitherWayUp(workers, boxes.filter(isLegible))), ...unread];
}
