import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import UPNG from 'upng-js';

import { deleteFrame } from './frameFiles';

const NEVER_TRANSPARENT = /\.(jpe?g|heic)$/i;
const THUMBNAIL_SIDE = 48;
// These pixels pass through JavaScript, which is slow on a phone.
const FLATTENED_SIDE = 1400;

/** Lends `work` the edited image, and then frees its native memory. */
async function withImage(source, edits, work) {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    for (const [name, argument] of edits) context[name](argument);
    image = await context.renderAsync();
    return await work(image);
  } finally {
    image?.release();
    context.release();
  }
}

/** Lends `work` the address of the edited image as a file, and then deletes it. */
export async function withImageFile(source, edits, format, work) {
  const { uri } = await withImage(source, edits, (image) => image.saveAsync({ format, compress: 0.92 }));
  try {
    return await work(uri);
  } finally {
    deleteFrame(uri);
  }
}

function withPixels(image, longestSide, work) {
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const size = { width: Math.ceil(image.width * scale), height: Math.ceil(image.height * scale) };
  return withImageFile(image, [['resize', size]], SaveFormat.PNG, async (uri) => {
    const [rgba] = UPNG.toRGBA8(UPNG.decode(await new File(uri).bytes()));
    return work({ uri, ...size, pixels: new Uint8Array(rgba) });
  });
}

const hasTransparency = ({ pixels }) => pixels.some((value, at) => at % 4 === 3 && value < 255);

function layOnWhite(pixels) {
  for (let alpha = 3; alpha < pixels.length; alpha += 4) {
    for (let at = alpha - 3; at < alpha; at += 1)
      pixels[at] = 255 - ((255 - pixels[at]) * pixels[alpha]) / 255;
    pixels[alpha] = 255;
  }
}

/**
 * Lends `work` the picture as if it lay on white. Android would turn a transparent ground black, and hide dark
 * text in it; expo-image-manipulator can set a ground only in a browser.
 */
export const withOpaqueImage = (source, work) =>
  withImage(source, [], async (image) => {
    const isOpaque =
      NEVER_TRANSPARENT.test(source) || !(await withPixels(image, THUMBNAIL_SIDE, hasTransparency));
    if (isOpaque) return work(image);
    return withPixels(image, FLATTENED_SIDE, ({ uri, width, height, pixels }) => {
      layOnWhite(pixels);
      new File(uri).write(new Uint8Array(UPNG.encode([pixels.buffer], width, height, 0)));
      return withImage(uri, [], work);
    });
  });
