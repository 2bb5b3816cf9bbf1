import { boxAround, leanOf } from './boxes.js';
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
// In line heights. Text that was barely seen is often only a part of its label.
const MARGIN = 1.5;
const MARGIN_WHEN_SMALL = 5;
const TILE_SHARE = 0.56;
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

export const isSmallOrTilted = (view, block) =>
  isSmallIn(view, block) || leansIn(view, { degrees: directionOf(block) });

export const glanceAt = (box, { glancePixels }) => ({
  ...box,
  scale: Math.min(1, scaleToFit(box, glancePixels)),
});

/** The block alone, straightened, and as large as its letters need. */
export function closeUpOf(view, block, { glancePixels, mostPixels }) {
  const lineHeight = usualHeight(block);
  const margins = 2 * lineHeight * (isSmallIn(view, block) ? MARGIN_WHEN_SMALL : MARGIN);
  const tight = boxAround(block, directionOf(block));
  const box = { ...tight, width: tight.width + 2 * margins, height: tight.height + margins };
  const wanted = Math.max(BEST_LINE_HEIGHT / lineHeight, scaleToFit(box, glancePixels));
  return { ...box, scale: Math.min(wanted, scaleToFit(box, mostPixels), MAX_ENLARGEMENT) };
}

/** The middle and the four corners of an upright box, overlapping; none when a glance already shows its detail. */
export function tilesOf(box, eyesight) {
  if (glanceAt(box, eyesight).scale > TILE_SHARE) return [];
  const [width, height] = [box.width * TILE_SHARE, box.height * TILE_SHARE];
  return TILE_PLACES.map(([right, down]) => {
    const [x, y] = [box.x + (right * (box.width - width)) / 2, box.y + (down * (box.height - height)) / 2];
    return glanceAt({ x, y, width, height, degrees: 0 }, eyesight);
  });
}
