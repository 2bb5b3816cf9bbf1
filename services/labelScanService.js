import { launchImageLibraryAsync } from 'expo-image-picker';

import { cropToViewfinder, LABEL_SHAPES } from '../domain/scan/cropGeometry.js';
import { addFrame, NO_EVIDENCE } from '../domain/scan/index.js';
import { createSerialQueue } from '../utils/serialQueue.js';
import { PREVIEW_FIT } from './cameraPlatform';
import { DeadlineError, withDeadline } from './deadline.js';
import { deleteFrame } from './frameFiles';
import { readAndDeletePhoto } from './labelPhotoService.js';
import { loadReader } from './labelTextService';

const READER_LOAD_DEADLINE_MS = 60_000;
const CAPTURE_DEADLINE_MS = 5000;
const READ_DEADLINE_MS = 30_000;
const PAUSE_BETWEEN_FRAMES_MS = 150;
const MAX_MISSES_IN_A_ROW = 30;
// ML Kit's wrapper never closes its recognisers on Android, so a scan must end by itself.
const MAX_FRAMES = 25;
const MAX_FRAMES_WITH_FINDINGS = 6;

// Shared by all scans: one that was just cancelled may still have a native call under way.
const oneAtATime = createSerialQueue();

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

export class CameraError extends Error {
  name = 'CameraError';
}

export const hasFindings = ({ matches, notices }) => matches.length > 0 || notices.length > 0;

async function preparePhotoReader(index, signal) {
  const recognize = await withDeadline(READER_LOAD_DEADLINE_MS, loadReader);
  const isUseful = (text) => hasFindings(addFrame(index, NO_EVIDENCE, text).reading);
  return (uri, options) =>
    withDeadline(READ_DEADLINE_MS, (deadline) => {
      const isCancelled = () => signal.aborted || deadline.aborted;
      return readAndDeletePhoto(uri, { recognize, isUseful, isCancelled, ...options });
    });
}

/** Gives nothing when the camera refuses, as it does while starting. One that hangs is not asked again. */
async function capture(camera) {
  try {
    return await withDeadline(CAPTURE_DEADLINE_MS, async (deadline) => {
      // Neither `exif` nor `skipProcessing`: on Android they give unrotated pixels.
      const photo = await camera.takePictureAsync({ shutterSound: false, quality: 0.8 });
      if (photo && deadline.aborted) deleteFrame(photo.uri);
      return photo;
    });
  } catch (cause) {
    if (cause instanceof DeadlineError) throw new CameraError('The camera did not answer', { cause });
    return undefined;
  }
}

/**
 * Reads frames until the result is confident, no longer worth waiting for, or `frames` have been read, and
 * gives the evidence so far. After `signal` aborts, `onEvidence` is not called again.
 */
export async function scanWithCamera({ camera, preview, shape, index, signal, onEvidence, ...start }) {
  const readPhoto = await preparePhotoReader(index, signal);
  const readNextFrame = async () => {
    const photo = signal.aborted ? undefined : await capture(camera);
    if (!photo) return null;
    const crop = cropToViewfinder(photo, { preview, shape, fit: PREVIEW_FIT });
    return readPhoto(photo.uri, { crop, longestSide: LABEL_SHAPES[shape].longestSide });
  };

  let { evidence, frames: framesLeft = MAX_FRAMES } = start;
  let framesWithFindings = 0;
  let misses = 0;
  while (framesLeft > 0) {
    const text = await oneAtATime(readNextFrame);
    if (signal.aborted) break;
    if (text === null) {
      if (++misses === MAX_MISSES_IN_A_ROW) throw new CameraError('The camera gave no picture');
      await pause(PAUSE_BETWEEN_FRAMES_MS);
      continue;
    }
    misses = 0;
    evidence = addFrame(index, evidence, text);
    onEvidence(evidence);
    framesWithFindings = hasFindings(evidence.reading) ? framesWithFindings + 1 : 0;
    if (evidence.reading.confident || framesWithFindings === MAX_FRAMES_WITH_FINDINGS) break;
    if (--framesLeft > 0) await pause(PAUSE_BETWEEN_FRAMES_MS);
  }
  return evidence;
}

/** Lets the user pick a photo and reads the picker's copy of it. Gives null when they pick none. */
export async function scanLibraryPhoto(index, signal) {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (canceled) return null;
  const [{ uri }] = assets;
  const readPhoto = await preparePhotoReader(index, signal).catch((error) => {
    deleteFrame(uri);
    throw error;
  });
  const text = await oneAtATime(() => readPhoto(uri, { longestSide: LABEL_SHAPES.document.longestSide }));
  return addFrame(index, NO_EVIDENCE, text).reading;
}
