import { wholeOf } from './boxes.js';

const WIDTH_SHARE = 0.88;
const MAX_WIDTH = 520;
const ROOM_FOR_CONTROLS = 64;
// People hold a label a little outside the marks, and previews differ slightly from photos.
const CROP_MARGIN = 1.16;

const SHAPES = {
  plate: { heightPerWidth: 0.42 },
  // A page may fill a short preview sideways, but the register label is always upright.
  registerLabel: { heightPerWidth: 1.25, keepsProportions: true, widthShare: 0.66 },
  document: { heightPerWidth: 1.41 },
};

export const LABEL_SHAPES = Object.keys(SHAPES);

/** The viewfinder is centred in the preview, so it covers the same pixels however the photo is turned. */
export function viewfinderSize(preview, shape) {
  const { heightPerWidth, keepsProportions, widthShare = WIDTH_SHARE } = SHAPES[shape];
  const widest = Math.min(preview.width * widthShare, MAX_WIDTH);
  const tallest = Math.max(preview.height - 2 * ROOM_FOR_CONTROLS, preview.height / 2);
  const height = Math.min(widest * heightPerWidth, tallest);
  return { width: keepsProportions ? height / heightPerWidth : widest, height };
}

const isLandscape = ({ width, height }) => width > height;
const turn = ({ width, height }) => ({ width: height, height: width });

/** Phones turn a photo as they are tilted. It then lies across what it would otherwise be shaped like. */
function isTurned(photo, { fit, preview, screen }) {
  if (fit === 'contain') return false;
  return isLandscape(photo) !== isLandscape(fit === 'trimmed' ? preview : screen);
}

/** The box of a photo that the viewfinder showed. `fit` is how photos relate to the preview: see lens.js. */
export function viewfinderArea(photo, framing) {
  const { preview, shape, fit } = framing;
  const viewfinder = viewfinderSize(preview, shape);
  const [shown, wanted] = isTurned(photo, framing)
    ? [turn(preview), turn(viewfinder)]
    : [preview, viewfinder];
  const pickScale = fit === 'contain' ? Math.max : Math.min;
  const pixelsPerPoint = pickScale(photo.width / shown.width, photo.height / shown.height);
  const span = (side) =>
    Math.max(1, Math.min(photo[side], Math.round(wanted[side] * CROP_MARGIN * pixelsPerPoint)));
  return { ...wholeOf(photo), width: span('width'), height: span('height') };
}
