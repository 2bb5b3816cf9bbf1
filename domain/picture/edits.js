import { boxAround, offsetFrom, partOf, wholeOf } from './boxes.js';

// Phones round the size of a rotated image each in their own way, and a crop past its edge throws.
const ROUNDING_SLACK = 2;

/** The whole pixels of `outer`, shown at `scale`, that `inner` covers. Both are at the same angle. */
function pixelsCovered(outer, inner, scale, slack = 0) {
  const centre = offsetFrom(outer, inner);
  const span = (axis, side) => {
    const limit = Math.max(1, Math.floor(outer[side] * scale) - slack);
    const edge = (sign) => Math.round((outer[side] / 2 + centre[axis] + (sign * inner[side]) / 2) * scale);
    const start = Math.min(Math.max(edge(-1), 0), limit - 1);
    return [start, Math.max(1, Math.min(edge(1), limit) - start)];
  };
  const [[originX, width], [originY, height]] = [span('x', 'width'), span('y', 'height')];
  return { originX, originY, width, height };
}

/**
 * How to get a view from a picture with only upright crops, resizing and rotation: `edits` are `[name, argument]`
 * pairs for expo-image-manipulator. `shown` is the view that they give, which is smaller near the picture's edge.
 */
export function editsFor(picture, view) {
  const { scale, degrees } = view;
  const crop = pixelsCovered(wholeOf(picture), boxAround([view], 0), 1);
  const cropped = partOf(wholeOf(picture), crop, 1);
  const scaled = (side) => Math.max(1, Math.round(crop[side] * scale));
  const edits = [
    ['crop', crop],
    ['resize', { width: scaled('width'), height: scaled('height') }],
  ];
  if (degrees === 0) return { edits, shown: { ...cropped, scale } };

  const rotated = boxAround([cropped], degrees);
  const trim = pixelsCovered(rotated, view, scale, ROUNDING_SLACK);
  return {
    edits: [...edits, ['rotate', -degrees], ['crop', trim]],
    shown: { ...partOf(rotated, trim, scale), scale },
  };
}
