import { launchImageLibraryAsync } from 'expo-image-picker';
import { Dimensions, Platform } from 'react-native';

import { wholeOf } from '../domain/picture/boxes.js';
import { LENSES } from '../domain/picture/lens.js';
import { searchPicture } from '../domain/picture/search.js';
import { viewfinderArea } from '../domain/picture/viewfinder.js';
import { createSerialQueue } from '../utils/serialQueue.js';
import { withDeadline } from './deadline.js';
import { deleteFrame } from './frameFiles';
import { EYESIGHT, loadReader } from './pictureReader';

const CAPTURE_DEADLINE_MS = 8000;
const PATIENCE_WITH_CAMERA_MS = 20_000;
const PICTURE_DEADLINE_MS = 90_000;
const PAUSE_BETWEEN_FRAMES_MS = 150;

// Shared by all scans: one that was just cancelled may still have a native call under way.
const oneAtATime = createSerialQueue();

const pause = () => new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_FRAMES_MS));

/** An error that names the stop, of those in scanState.js, that it leads to. */
const stoppedBy = (stop, cause) => Object.assign(new Error(stop, { cause }), { stop });

async function preparePictureSearch({ index, signal, onDownload }) {
  const withPicture = await loadReader(onDownload).catch((cause) => {
    throw stoppedBy('readerNotLoaded', cause);
  });
  return (photo, { areaOf, isOnlyPicture }) =>
    withDeadline(PICTURE_DEADLINE_MS, (deadline) =>
      withPicture(photo, (picture) => {
        const read = (view) => (signal.aborted || deadline.aborted ? [] : picture.read(view));
        return searchPicture(areaOf(picture), { read, eyesight: EYESIGHT, index, isOnlyPicture });
      }),
    );
}

/** A camera refuses while it starts or is busy, and sometimes never answers. It is asked again for a while. */
async function capture(camera, signal) {
  const started = performance.now();
  while (!signal.aborted) {
    const photo = await withDeadline(CAPTURE_DEADLINE_MS, async (deadline) => {
      // Neither `exif` nor `skipProcessing`: on Android they give unrotated pixels.
      const taken = await camera.takePictureAsync({ shutterSound: false, quality: 0.8 });
      if (taken && deadline.aborted) deleteFrame(taken.uri);
      return taken;
    }).catch(() => null);
    if (photo) return photo;
    if (performance.now() - started > PATIENCE_WITH_CAMERA_MS) throw stoppedBy('noCamera');
    await pause();
  }
  return null;
}

/** Calls `onFrame` with each matched frame, until the `signal` aborts. */
export async function readCameraFrames({ camera, preview, shape, onFrame, ...scan }) {
  const search = await preparePictureSearch(scan);
  const framing = { preview, shape, fit: LENSES[Platform.OS].fit, screen: Dimensions.get('screen') };
  async function readNextFrame() {
    const photo = await capture(camera, scan.signal);
    if (!photo) return;
    try {
      const { best } = await search(photo, { areaOf: (picture) => viewfinderArea(picture, framing) });
      if (!scan.signal.aborted) onFrame(best);
    } finally {
      deleteFrame(photo.uri);
    }
  }
  while (!scan.signal.aborted) {
    await oneAtATime(readNextFrame);
    await pause();
  }
}

/** Gives the picker's copy of the photo that the user chooses, or null. */
export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return canceled ? null : assets[0];
}

/** Gives the evidence in a picked photo. */
export async function readPhoto(photo, scan) {
  const search = await preparePictureSearch(scan);
  const { evidence } = await oneAtATime(() => search(photo, { areaOf: wholeOf, isOnlyPicture: true }));
  return evidence;
}

/** Deletes the picker's copy, once nothing is reading it. */
export const discardPhoto = (photo) => void oneAtATime(() => deleteFrame(photo.uri));
