import { boxAround, leanOf, offsetFrom } from './boxes.js';
import { directionOf } from './lines.js';

/**
 * @typedef {object} Eyesight What a text reader needs from its views.
 * @property {number} glancePixels The size of a first look.
 * @property {number} mostPixels The size of the closest one.
 * @property {number[]} turns The turns to try, for a reader that misses text that is not upright.
 */

// ML Kit asks for letters of 16 pixels, and gains little past 24.
const LEAST_LINE_HEIGHT = 18;
const BEST_LINE_HEIGHT = 28;
const MAX_LEAN = 12;
const MAX_ENLARGEMENT = 2;
// In line heights, and twice as much along the text. What was poorly seen is often only a part of its label.
const MARGIN = 1.5;
const MARGIN_WHEN_POOR = 6;
const TILE_SHARE = 0.56;
// Readers are worst at noticing small text that runs diagonally.
const TILE_TURNS = [0, 45];
const TILE_PLACES = [
  [0, 0],
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1],
];

const scaleToFit = ({ width, height }, pixels) => Math.sqrt(pixels / (width * height));

function usualHeight(lines) {
  const heights = lines.map((line) => line.height).sort((low, high) => low - high);
  return heights[Math.floor((heights.length - 1) / 2)];
}

export const leansIn = (view, line) => Math.abs(leanOf(line, view.degrees)) > MAX_LEAN;

const isSmallIn = (view, block) => usualHeight(block) * view.scale < LEAST_LINE_HEIGHT;

/** A close-up that cuts a label may leave out just what contradicts its number, such as the speed. */
function isCutOffIn(view, block) {
  const box = boxAround(block, view.degrees);
  const { x, y } = offsetFrom(view, box);
  const room = Math.min(
    (view.width - box.width) / 2 - Math.abs(x),
    view.height - box.height - 2 * Math.abs(y),
  );
  return view.isCloseUp && room < MARGIN * usualHeight(block);
}

/** Whether the block is small, tilted or cut off in this view. */
export const isPoorlySeen = (view, block) =>
  isSmallIn(view, block) || leansIn(view, { degrees: directionOf(block) }) || isCutOffIn(view, block);

export const glanceAt = (box, { glancePixels }) => ({
  ...box,
  scale: Math.min(1, scaleToFit(box, glancePixels)),
});

/** The block alone, straightened, and as large as its letters need. */
export function closeUpOf(view, block, { glancePixels, mostPixels }) {
  const lineHeight = usualHeight(block);
  // A far label can be seen as one fat line, whose height is no measure of its text.
  const wideMargin = MARGIN_WHEN_POOR * Math.min(lineHeight, (2 * BEST_LINE_HEIGHT) / view.scale);
  const margins = 2 * Math.max(MARGIN * lineHeight, isPoorlySeen(view, block) ? wideMargin : 0);
  const tight = boxAround(block, directionOf(block));
  const box = { ...tight, width: tight.width + 2 * margins, height: tight.height + margins };
  const wanted = Math.max(BEST_LINE_HEIGHT / lineHeight, scaleToFit(box, glancePixels));
  return { ...box, isCloseUp: true, scale: Math.min(wanted, scaleToFit(box, mostPixels), MAX_ENLARGEMENT) };
}

/** The page around a close-up of a few of its lines. */
export function pageAround({ x, y, width, height, degrees, scale }, { mostPixels }) {
  const page = { x, y, width: 1.5 * width, height: 3 * height, degrees };
  return { ...page, scale: Math.min(scale, scaleToFit(page, mostPixels)) };
}

/** The middle and the four corners of an upright box, overlapping; none when a glance already shows its detail. */
export function tilesOf(box, eyesight) {
  if (glanceAt(box, eyesight).scale > TILE_SHARE) return [];
  const [width, height] = [box.width * TILE_SHARE, box.height * TILE_SHARE];
  const centres = TILE_PLACES.map(([right, down]) => ({
    x: box.x + (right * (box.width - width)) / 2,
    y: box.y + (down * (box.height - height)) / 2,
  }));
  const tiles = TILE_TURNS.flatMap((degrees) =>
    centres.map((centre) => ({ ...centre, width, height, degrees })),
  );
  return tiles.map((tile) => glanceAt(tile, { glancePixels: 2 * eyesight.glancePixels }));
}
