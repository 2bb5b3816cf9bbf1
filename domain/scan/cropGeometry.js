const WIDTH_SHARE = 0.88;
const MAX_WIDTH = 520;
const ROOM_FOR_CONTROLS = 64;
// People hold a label a little outside the marks, and previews differ slightly from photos.
const CROP_MARGIN = 1.16;

/** `longestSide` leaves letters well over the 16 px that the reader needs. */
export const LABEL_SHAPES = {
  plate: { heightPerWidth: 0.42, longestSide: 1280 },
  document: { heightPerWidth: 1.3, longestSide: 2400 },
};

/** The viewfinder is centred in the preview, so it covers the same pixels however the photo is turned. */
export function viewfinderSize(preview, shape) {
  const width = Math.min(preview.width * WIDTH_SHARE, MAX_WIDTH);
  const tallest = Math.max(preview.height - 2 * ROOM_FOR_CONTROLS, preview.height / 2);
  return { width, height: Math.min(width * LABEL_SHAPES[shape].heightPerWidth, tallest) };
}

const isLandscape = ({ width, height }) => width > height;
const turn = ({ width, height }) => ({ width: height, height: width });

/**
 * The part of a photo that the viewfinder showed, in whole pixels inside the photo.
 *
 * With `fit: 'cover'` (phones) the picture fills the preview: iOS trims the photo to the preview's shape, Android
 * keeps the hidden edges, and a tilted Android phone gives a landscape photo of a portrait preview. With
 * `fit: 'contain'` (browsers) the preview shows the whole picture.
 */
export function cropToViewfinder(photo, { preview, shape, fit }) {
  const viewfinder = viewfinderSize(preview, shape);
  const isTurned = fit === 'cover' && isLandscape(photo) && !isLandscape(preview);
  const [shown, wanted] = isTurned ? [turn(preview), turn(viewfinder)] : [preview, viewfinder];
  const pickScale = fit === 'cover' ? Math.min : Math.max;
  const pixelsPerPoint = pickScale(photo.width / shown.width, photo.height / shown.height);
  const span = (side) =>
    Math.max(1, Math.min(photo[side], Math.round(wanted[side] * CROP_MARGIN * pixelsPerPoint)));
  const [width, height] = [span('width'), span('height')];
  return {
    originX: Math.floor((photo.width - width) / 2),
    originY: Math.floor((photo.height - height) / 2),
    width,
    height,
  };
}
