import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { deleteFrame } from './frameFiles';

// ML Kit on iOS misses text that is not upright.
const ROTATIONS = [0, 90, 270, 180];
const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.92 };

/** Lends `work` the edited image, and then frees its native memory. */
async function withEditedImage(source, edit, work) {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    edit(context);
    image = await context.renderAsync();
    return await work(image);
  } finally {
    // Only a browser's rendered image has an address of its own.
    if (image?.uri) deleteFrame(image.uri);
    image?.release();
    context.release();
  }
}

function readTurned(image, degrees, { recognize, longestSide }) {
  const shrinkAndTurn = (context) => {
    const scale = longestSide / Math.max(image.width, image.height);
    if (scale < 1) context.resize({ width: Math.ceil(image.width * scale) });
    if (degrees > 0) context.rotate(degrees);
  };
  return withEditedImage(image, shrinkAndTurn, async (turned) => {
    const { uri } = await turned.saveAsync(SAVE_OPTIONS);
    try {
      return await recognize(uri);
    } finally {
      deleteFrame(uri);
    }
  });
}

/**
 * Reads a photo, or its `crop`, turning it until the text `isUseful`; failing that, gives the upright text.
 * The photo and every copy of it are deleted, whatever happens, but never while the reader has them open.
 */
export async function readAndDeletePhoto(uri, { crop, isUseful, isCancelled, ...readOptions }) {
  const readAnyWayUp = async (image) => {
    let uprightText;
    for (const degrees of ROTATIONS) {
      if (isCancelled()) break;
      const text = await readTurned(image, degrees, readOptions);
      if (isUseful(text)) return text;
      uprightText ??= text;
    }
    return uprightText ?? '';
  };
  try {
    return await withEditedImage(uri, (context) => crop && context.crop(crop), readAnyWayUp);
  } finally {
    deleteFrame(uri);
  }
}
