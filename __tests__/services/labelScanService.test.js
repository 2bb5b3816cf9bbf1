import nativePicker from 'expo-image-picker/src/ExponentImagePicker';

import { validateBundle } from '../../domain/bundle/validate';
import { buildScanIndex, NO_EVIDENCE } from '../../domain/scan';
import { DeadlineError } from '../../services/deadline';
import { CameraError, scanLibraryPhoto, scanWithCamera } from '../../services/labelScanService';
import { madeUpBundle } from '../support/madeUpContent';
import {
  camera,
  picturesOnDisk,
  pointCameraAt,
  recognizeUpright,
  resetCamera,
  savePicture,
} from '../support/nativeCamera';

const PLATE = 'Zorzal Brisa 2\nCertificado: Q9001';
const index = buildScanIndex(validateBundle(madeUpBundle()).bundle.vehicles);

const after = (ms, work) => new Promise((resolve) => setTimeout(resolve, ms)).then(work);
const framesTaken = () => camera.takePicture.mock.calls.length;

/** The reading that a scan ends with, or its error. */
function scan({ signal = new AbortController().signal, onEvidence = () => {}, ...options } = {}) {
  return scanWithCamera({
    camera: { takePictureAsync: camera.takePicture },
    preview: { width: 390, height: 600 },
    shape: 'plate',
    evidence: NO_EVIDENCE,
    index,
    signal,
    onEvidence,
    ...options,
  }).then(
    ({ reading }) => reading,
    (error) => error,
  );
}

async function settled(work) {
  await jest.runAllTimersAsync();
  return work;
}

beforeEach(() => {
  jest.useFakeTimers();
  resetCamera();
});

// Whatever a test did to the scan, no picture and no native image may outlive it.
afterEach(() => {
  expect(picturesOnDisk()).toEqual([]);
  expect(camera.unreleased.size).toBe(0);
});

test('one silent frame is enough when the number and the name agree', async () => {
  pointCameraAt(PLATE);
  const { confident, matches } = await settled(scan());
  expect([confident, matches[0].vehicleId, matches[0].score]).toEqual([true, 'q9001', 100]);
  expect(camera.takePicture.mock.calls).toEqual([[{ shutterSound: false, quality: expect.any(Number) }]]);
});

test('a frame is cropped to the viewfinder before it is shrunk', async () => {
  pointCameraAt(PLATE);
  await settled(scan());
  expect(camera.edits).toEqual([
    { crop: { originX: 173, originY: 1442, width: 2654, height: 1115 } },
    { resize: { width: 1280 } },
  ]);
});

test.each([
  [270, [90]],
  [90, [90, 270]],
  [180, [90, 270, 180]],
])('text turned by %d degrees is found by trying %j', async (turn, tried) => {
  pointCameraAt({ text: PLATE, turn, width: 4000, height: 3000 });
  expect((await settled(scan())).confident).toBe(true);
  expect(camera.edits.flatMap((edit) => edit.rotate ?? [])).toEqual(tried);
});

test('a number with no name needs a second frame', async () => {
  pointCameraAt('M 2683\nBGD\nQ9001');
  expect((await settled(scan({ frames: 1 }))).confident).toBe(false);
  expect((await settled(scan())).confident).toBe(true);
  expect(framesTaken()).toBe(1 + 2);
});

test('a scan that finds nothing, or nothing sure, ends by itself', async () => {
  expect((await settled(scan())).matches).toEqual([]);
  expect(framesTaken()).toBe(25);

  pointCameraAt('Zorzal Pluma');
  expect((await settled(scan())).matches[0]).toMatchObject({ vehicleId: 'q9003', warning: 'nameOnly' });
  expect(framesTaken()).toBe(25 + 6);
});

test('a camera that is not ready, or a detached view, is asked again', async () => {
  pointCameraAt(PLATE);
  camera.takePicture
    .mockRejectedValueOnce(new Error('Camera is not ready yet'))
    .mockResolvedValueOnce(undefined);
  expect((await settled(scan())).confident).toBe(true);
});

test('a camera that keeps refusing is given up on', async () => {
  camera.takePicture.mockRejectedValue(new Error('In use'));
  expect(await settled(scan())).toBeInstanceOf(CameraError);
});

test('a capture that hangs ends the scan, and its late picture is deleted unread', async () => {
  camera.takePicture.mockImplementation(() => after(60_000, () => savePicture('Camera', { text: PLATE })));
  expect(await settled(scan())).toBeInstanceOf(CameraError);
  expect(framesTaken()).toBe(1);
  expect(camera.recognize).not.toHaveBeenCalled();
});

test('a new scan waits for the capture of the one that was cancelled, whose result is dropped', async () => {
  camera.takePicture.mockImplementation(() => after(1000, () => savePicture('Camera', { text: PLATE })));
  const cancelled = new AbortController();
  const onEvidence = jest.fn();
  scan({ signal: cancelled.signal, onEvidence });
  await jest.advanceTimersByTimeAsync(100);
  cancelled.abort();
  const next = scan();
  await jest.advanceTimersByTimeAsync(800);
  expect(framesTaken()).toBe(1);

  expect((await settled(next)).confident).toBe(true);
  expect(onEvidence).not.toHaveBeenCalled();
});

test('a reader that overruns its deadline keeps its file until it has finished', async () => {
  camera.recognize.mockImplementation((uri) => after(120_000, () => recognizeUpright(uri)));
  expect(await settled(scan())).toBeInstanceOf(DeadlineError);
  expect(camera.recognize).toHaveBeenCalledTimes(1);
  await expect(camera.recognize.mock.results[0].value).resolves.toMatchObject({ text: '' });
});

test.each(['recognize', 'render'])('an error thrown by %s ends the scan', async (step) => {
  const error = new Error('Native failure');
  camera[step].mockImplementation(() => {
    throw error;
  });
  expect(await settled(scan())).toBe(error);
});

test('a library photo is read whole, and backing out of the picker reads nothing', async () => {
  const { launchImageLibraryAsync } = nativePicker;
  const { signal } = new AbortController();
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await settled(scanLibraryPhoto(index, signal))).toBeNull();

  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [savePicture('ImagePicker', { text: PLATE })],
  });
  expect((await settled(scanLibraryPhoto(index, signal))).confident).toBe(true);
  expect(camera.edits).toEqual([{ resize: { width: 1800 } }]);
});
