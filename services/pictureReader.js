import TextRecognition from '@react-native-ml-kit/text-recognition';
import { SaveFormat } from 'expo-image-manipulator';
import { NativeModules } from 'react-native';

import { boxSeenIn, partOf } from '../domain/picture/boxes.js';
import { editsFor } from '../domain/picture/edits.js';
import { withImageFile, withOpaqueImage } from './nativeImages.js';

/** ML Kit is quick on large views, but on iOS it misses text that is not upright. */
export const EYESIGHT = { glancePixels: 2_000_000, mostPixels: 5_000_000, turns: [90, 270, 180] };

/** False in Expo Go, which does not link ML Kit. */
export const isReaderAvailable = () => Boolean(NativeModules.TextRecognition);

function placeLines(view, lines) {
  if (lines.every(({ cornerPoints }) => cornerPoints)) {
    return lines.map(({ text, cornerPoints }) => ({ ...boxSeenIn(view, cornerPoints), text }));
  }
  // Corners are optional. Without them, the lines fill the view in the order given.
  const row = { originX: 0, width: view.width, height: view.height / lines.length };
  return lines.map(({ text }, at) => ({ ...partOf(view, { ...row, originY: at * row.height }, 1), text }));
}

async function readView(image, view) {
  const { edits, shown } = editsFor(image, view);
  const { blocks } = await withImageFile(image, edits, SaveFormat.JPEG, (uri) =>
    TextRecognition.recognize(uri),
  );
  const lines = blocks.flatMap((block) => block.lines);
  return placeLines(shown, lines);
}

/** Lends `work` the picture's `width` and `height`, and `read(view)`, which gives the lines in a view of it. */
const withPicture = ({ uri }, work) =>
  withOpaqueImage(uri, (image) =>
    work({ width: image.width, height: image.height, read: (view) => readView(image, view) }),
  );

/** ML Kit's model is built into the app, so there is nothing to load. */
export const loadReader = async () => withPicture;
