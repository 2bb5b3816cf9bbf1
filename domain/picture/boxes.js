/**
 * @typedef {object} Box A rectangle on a picture, in its pixels.
 * @property {number} x Of its centre.
 * @property {number} y
 * @property {number} width Along its text.
 * @property {number} height
 * @property {number} degrees How far its text is turned clockwise.
 */
/** @typedef {Box & { scale: number, isCloseUp?: boolean }} View A part of a picture, shown upright and resized. */

function rotate({ x, y }, degrees) {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function fromCentreOf(box, offset) {
  const { x, y } = rotate(offset, box.degrees);
  return { x: box.x + x, y: box.y + y };
}

/** Where the point is from the box's centre, along its text (`x`) and across it (`y`). */
export const offsetFrom = (box, { x, y }) => rotate({ x: x - box.x, y: y - box.y }, -box.degrees);

export const wholeOf = ({ width, height }) => ({ x: width / 2, y: height / 2, width, height, degrees: 0 });

/** The same rectangle, read after a quarter or a half turn. */
export function turned(box, degrees) {
  const sides = degrees % 180 === 0 ? {} : { width: box.height, height: box.width };
  return { ...box, ...sides, degrees: box.degrees + degrees };
}

/** How far the box leans from a direction, from -90 to 90: text upside down does not lean. */
export const leanOf = (box, degrees) =>
  box.degrees - degrees - 180 * Math.round((box.degrees - degrees) / 180);

const CORNERS = [
  [-0.5, -0.5],
  [0.5, -0.5],
  [0.5, 0.5],
  [-0.5, 0.5],
];

/** Clockwise, from the top left of its text. */
const cornersOf = (box) =>
  CORNERS.map(([along, across]) => fromCentreOf(box, { x: along * box.width, y: across * box.height }));

/** The smallest box at this angle that holds them all. */
export function boxAround(boxes, degrees) {
  const points = boxes.flatMap(cornersOf).map((corner) => rotate(corner, -degrees));
  const [[left, right], [top, bottom]] = ['x', 'y'].map((axis) =>
    [Math.min, Math.max].map((extreme) => extreme(...points.map((point) => point[axis]))),
  );
  const centre = rotate({ x: (left + right) / 2, y: (top + bottom) / 2 }, degrees);
  return { ...centre, width: right - left, height: bottom - top, degrees };
}

/** The box that is left when this one, shown upright at `scale`, is cropped. */
export function partOf(box, { originX, originY, width, height }, scale) {
  const x = (originX + width / 2) / scale - box.width / 2;
  const y = (originY + height / 2) / scale - box.height / 2;
  return {
    ...fromCentreOf(box, { x, y }),
    width: width / scale,
    height: height / scale,
    degrees: box.degrees,
  };
}

/** The box on the picture for corners that a reader found in a view of it. */
export function boxSeenIn(view, corners) {
  const [first, second, third] = corners.map(({ x, y }) =>
    fromCentreOf(view, { x: x / view.scale - view.width / 2, y: y / view.scale - view.height / 2 }),
  );
  return {
    x: (first.x + third.x) / 2,
    y: (first.y + third.y) / 2,
    width: Math.hypot(second.x - first.x, second.y - first.y),
    height: Math.hypot(third.x - second.x, third.y - second.y),
    degrees: (Math.atan2(second.y - first.y, second.x - first.x) * 180) / Math.PI,
  };
}
