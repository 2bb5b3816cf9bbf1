import { addFrame, isSameLabel, NO_EVIDENCE } from '../scan/index.js';
import { STRENGTH } from './search.js';

/**
 * @typedef {object} ScanState All of a scan's progress.
 * @property {string} name One of CAMERA_STATES or STOPS, or 'choosingPhoto', 'readingPhoto' or 'done'.
 * @property {string} shape The viewfinder's.
 * @property {object} evidence What has been read of the label in view. Once 'done', its reading is the result.
 * @property {number} frames How many the camera has given.
 * @property {number} sightings How many of them showed this label.
 * @property {?object} photo The picked photo, while it may still be read.
 * @property {?number} download The share of the text reader that has arrived, while it loads.
 * @property {?object} reviewed The evidence behind the last review.
 */

const CAMERA_STATES = ['aiming', 'confirming', 'alreadyRead', 'lastFrame'];
export const STOPS = [
  'paused',
  'nothingFound',
  'noText',
  'noCamera',
  'readerNotLoaded',
  'readerFailed',
  'photoFailed',
  'photoTooLarge',
];

export const MAX_PHOTO_MEGAPIXELS = 65;
// ML Kit's wrapper never closes its recognisers on Android, so a scan must end by itself.
const MAX_FRAMES = 25;
const MAX_SIGHTINGS = 5;

export const NEW_SCAN = {
  name: 'aiming',
  shape: 'plate',
  evidence: NO_EVIDENCE,
  frames: 0,
  sightings: 0,
  photo: null,
  download: null,
  reviewed: null,
};

export const wantsCamera = ({ name }) => CAMERA_STATES.includes(name);

const afresh = ({ shape, reviewed }, changes) => ({ ...NEW_SCAN, shape, reviewed, ...changes });

function finish(state, evidence) {
  const { text, notices } = evidence.reading;
  if (text === '' && notices.length === 0) return afresh(state, { name: 'noText' });
  return afresh(state, { name: 'done', evidence, reviewed: evidence });
}

const leadersOf = ({ matches }) =>
  matches.filter(({ score }) => score === matches[0].score).map(({ vehicleId }) => vehicleId);

/** Going back from a review, the camera is usually still on its label. */
function wasReviewed({ reviewed }, frame) {
  if (!reviewed || frame.strength === 0) return false;
  const bringsNumber = frame.reading.facts.plateNumber && !reviewed.reading.facts.plateNumber;
  // Another unit may carry the same number. Its warning must not hide behind "already read".
  const bringsWarning = reviewed.reading.confident && frame.reading.notices.length > 0;
  if (bringsNumber || (bringsWarning && !isSameLabel(reviewed, frame))) return false;
  const leaders = leadersOf(reviewed.reading);
  if (leadersOf(frame.reading).some((vehicleId) => leaders.includes(vehicleId))) return true;
  return !frame.reading.confident && isSameLabel(reviewed, frame);
}

function afterFrame(state, { index, frame }) {
  const continues = isSameLabel(state.evidence, frame);
  if (state.name === 'lastFrame') {
    return finish(state, addFrame(index, continues ? state.evidence : NO_EVIDENCE, frame));
  }

  const frames = state.frames + 1;
  const isOver = frames === MAX_FRAMES;
  if (wasReviewed(state, frame)) return afresh(state, { name: isOver ? 'paused' : 'alreadyRead', frames });

  const evidence = addFrame(index, state.evidence, frame);
  const sightings = (continues || evidence.strayFrames > 0 ? state.sightings : 0) + (frame.strength > 0);
  // A brand alone is often the logo on the way to the plate, so it ends a scan only at its last frame.
  const hasSeenEnough = isOver
    ? frame.strength > 0
    : frame.strength >= STRENGTH.model && sightings >= MAX_SIGHTINGS;
  if (evidence.strayFrames === 0 && (evidence.reading.confident || hasSeenEnough))
    return finish(state, evidence);
  if (isOver) return afresh(state, { name: 'nothingFound' });
  const { matches, notices } = evidence.reading;
  const name = matches.length + notices.length > 0 ? 'confirming' : 'aiming';
  return { ...state, name, evidence, frames, sightings };
}

const TRANSITIONS = {
  restarted: (state) => afresh(state),
  // Unlike going back, coming from another tab asks for a scan, even of the same label.
  arrived: (state) => ({ ...state, reviewed: null }),
  // Another shape is another label of the vehicle, even with the same number on it.
  shapeChosen: (state, { shape }) => afresh(state, { shape, reviewed: null }),
  downloaded: (state, { share }) => (share === state.download ? state : { ...state, download: share }),
  failed: (state, { stop }) =>
    afresh(state, { name: stop, photo: stop === 'readerNotLoaded' ? state.photo : null }),

  frameRead: (state, event) => (wantsCamera(state) ? afterFrame(state, event) : state),
  shutterPressed: (state) => ({ ...state, name: 'lastFrame' }),
  findingsAccepted: (state) => finish(state, state.evidence),
  cameraClosed: (state) => (wantsCamera(state) ? afresh(state) : state),
  // A stop stays, and with it whatever was typed under it.
  screenLeft: (state) => (STOPS.includes(state.name) ? state : afresh(state)),

  pickerOpened: (state) => (wantsCamera(state) ? afresh(state, { name: 'choosingPhoto' }) : state),
  pickerCancelled: (state) => (state.name === 'choosingPhoto' ? afresh(state) : state),
  photoPicked(state, { photo }) {
    const isTooLarge = photo.width * photo.height > MAX_PHOTO_MEGAPIXELS * 1e6;
    return afresh(state, { name: isTooLarge ? 'photoTooLarge' : 'readingPhoto', photo });
  },
  photoRead: (state, { evidence }) => finish(state, evidence),
};

export const nextScanState = (state, event) => TRANSITIONS[event.type](state, event);
