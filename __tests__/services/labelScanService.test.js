import * as fc from 'fast-check';

// First, since ML Kit's wrapper looks for its native half as it is imported.
import {
  camera,
  picturesOnDisk,
  pointCameraAt,
  recognizeText,
  resetCamera,
  savePicture,
} from '../support/nativeCamera';
import { validateBundle } from '../../domain/bundle/validate';
import { buildScanIndex } from '../../domain/scan';
import { DeadlineError } from '../../services/deadline';
import { discardPhoto, readCameraFrames, readPhoto } from '../../services/labelScanService';
import { madeUpBundle } from '../support/madeUpContent';

const PLATE = 'SERIE: 7712034455\nNº CERTIFICADO: Q9001 2025\nZorzal Brisa 2';
const IDENTIFIED = { text: PLATE, confident: true };
const index = buildScanIndex(validateBundle(madeUpBundle()).bundle.vehicles, []);

const after = (ms, work) => new Promise((resolve) => setTimeout(resolve, ms)).then(work);
const framesTaken = () => camera.takePicture.mock.calls.length;
const plateAfter = (ms) => () => after(ms, () => savePicture('Camera', { text: PLATE }));

async function settled(work) {
  await jest.runAllTimersAsync();
  return work;
}

/** The reading of the camera's first frame, or the error that ends the scan. */
async function firstFrame(run = new AbortController()) {
  let reading;
  function onFrame(frame) {
    reading = frame.reading;
    run.abort();
  }
  const lens = { camera: { takePictureAsync: camera.takePicture }, preview: { width: 390, height: 520 } };
  return readCameraFrames({ ...lens, shape: 'plate', index, signal: run.signal, onFrame }).then(
    () => reading,
    (error) => error,
  );
}

async function readingOf(scene) {
  const photo = savePicture('ImagePicker', scene);
  const { reading } = await readPhoto(photo, { index, signal: new AbortController().signal });
  discardPhoto(photo);
  return settled(reading);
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

describe('a photo', () => {
  test('of a clear plate is read once, with its rows in order', async () => {
    expect(await readingOf({ text: PLATE })).toMatchObject(IDENTIFIED);
    expect(camera.recognize).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['small', { lineHeight: 26, x: 700, y: 3100 }],
    ['too small to see at a glance', { lineHeight: 14, x: 2600, y: 400 }],
    ['tilted', { turn: 35 }],
    ['sideways', { turn: 90 }],
    ['upside down', { turn: 180 }],
    ['small, tilted and in a corner', { lineHeight: 26, turn: -120, x: 200, y: 220 }],
    ['on a transparent ground', { format: 'png', ground: 'clear', width: 420, height: 200, lineHeight: 24 }],
  ])('is read when its plate is %s', async (_how, scene) => {
    expect(await readingOf({ text: PLATE, ...scene })).toMatchObject(IDENTIFIED);
  });

  test('is read wherever its plate lies, at any size and angle', async () => {
    const between = (min, max) => fc.integer({ min, max });
    const places = fc.record({
      x: between(600, 2400),
      y: between(600, 3400),
      lineHeight: between(22, 75),
      turn: between(-180, 180),
    });
    const isRead = async (place) => (await readingOf({ text: PLATE, ...place })).text === PLATE;
    await fc.assert(fc.asyncProperty(places, isRead), { seed: 9, numRuns: 150 });
  });

  test("gives the sideways plate's number, not the first name that stands upright", async () => {
    const labels = [
      { text: 'Vendo Zorzal Pluma', y: 300 },
      { text: PLATE, turn: 270 },
    ];
    expect(await readingOf({ labels })).toMatchObject(IDENTIFIED);
  });

  test('of a number with no name is sure only after a second reading', async () => {
    expect((await readingOf({ text: 'M\n2683\nBGD\nQ9001' })).confident).toBe(true);
    expect(camera.recognize).toHaveBeenCalledTimes(2);

    camera.recognize.mockImplementationOnce(recognizeText).mockResolvedValue({ blocks: [] });
    expect((await readingOf({ text: 'M\n2683\nBGD\nQ9001' })).confident).toBe(false);
  });

  test('is read wider when a close-up cuts off its speed', async () => {
    const labels = [
      { text: 'Nº CERTIFICADO: Q9001\nZorzal Brisa 2', lineHeight: 22 },
      { text: 'PERSONAL', lineHeight: 18, x: 1830 },
      { text: 'VEHÍCULO', lineHeight: 18, x: 1700 },
      { text: 'Vmax: 45 km/h', lineHeight: 18, x: 1960 },
    ];
    expect(await readingOf({ labels })).toMatchObject({ confident: false, notices: [{ code: 'tooFast' }] });
  });

  test("of a tilted certificate is not cleared without the refusal at the page's top", async () => {
    const text =
      'Número de certificación: Q9001\nMarca del VMP: Zorzal\nModelo: Brisa 2\nNúmero del informe: 5898865';
    const labels = [
      { text, lineHeight: 40, turn: 30 },
      { text: 'Resultado de la certificación: NEGATIVO', lineHeight: 40, turn: 30, x: 1800, y: 1480 },
    ];
    expect(await readingOf({ labels })).toMatchObject({ confident: false, notices: [{ code: 'refused' }] });
  });

  test('keeps each value beside its caption, across the gap of a data sheet', async () => {
    const labels = [
      { text: 'Marca\nModelo', x: 900 },
      { text: 'Zorzal\nPluma', x: 1500 },
    ];
    expect((await readingOf({ labels })).text).toBe('Marca Zorzal\nModelo Pluma');
  });

  test('that is an opaque PNG keeps its full size', async () => {
    const scene = { text: PLATE, format: 'png', lineHeight: 14 };
    expect(await readingOf(scene)).toMatchObject(IDENTIFIED);
  });

  test('is read when ML Kit gives no corners', async () => {
    camera.recognize.mockResolvedValue({ blocks: [{ lines: PLATE.split('\n').map((text) => ({ text })) }] });
    expect(await readingOf({ text: '' })).toMatchObject(IDENTIFIED);
  });

  test.each([
    [1, 1],
    [9000, 2],
    [3000, 4000],
  ])('of %d×%d blank pixels gives no text', async (width, height) => {
    expect((await readingOf({ text: '', width, height })).text).toBe('');
  });
});

describe('the camera', () => {
  test('takes silent frames, and only what is inside the viewfinder is read', async () => {
    pointCameraAt({ labels: [{ text: PLATE }, { text: 'Q9002', y: 600 }] });
    expect(await settled(firstFrame())).toMatchObject(IDENTIFIED);
    expect(camera.takePicture.mock.calls).toEqual([[{ shutterSound: false, quality: expect.any(Number) }]]);
  });

  test('never vouches for a number with no name on one frame', async () => {
    pointCameraAt('M\n2683\nBGD\nQ9001');
    expect(await settled(firstFrame())).toMatchObject({
      confident: false,
      matches: [{ vehicleId: 'q9001' }],
    });
  });

  test.each([
    ['is not ready', () => Promise.reject(new Error('Camera is not ready yet'))],
    ['has lost its view', async () => undefined],
    ['hangs once', plateAfter(60_000)],
  ])('is asked again when it %s', async (_fault, firstCapture) => {
    pointCameraAt(PLATE);
    camera.takePicture.mockImplementationOnce(firstCapture);
    expect(await settled(firstFrame())).toMatchObject(IDENTIFIED);
    expect([framesTaken(), camera.recognize.mock.calls.length]).toEqual([2, 1]);
  });

  test('may take six seconds over every picture', async () => {
    camera.takePicture.mockImplementation(plateAfter(6000));
    expect(await settled(firstFrame())).toMatchObject(IDENTIFIED);
  });

  test.each([
    ['refusing', () => Promise.reject(new Error('In use'))],
    ['hanging', plateAfter(60_000)],
  ])('is given up on when it keeps %s', async (_fault, capture) => {
    camera.takePicture.mockImplementation(capture);
    expect(await settled(firstFrame())).toMatchObject({ stop: 'noCamera' });
    expect(camera.recognize).not.toHaveBeenCalled();
  });

  test('is not asked by a new scan until it has answered the cancelled one, whose frame is dropped', async () => {
    camera.takePicture.mockImplementation(plateAfter(1000));
    const run = new AbortController();
    const cancelled = firstFrame(run);
    await jest.advanceTimersByTimeAsync(100);
    run.abort();
    const next = firstFrame();
    await jest.advanceTimersByTimeAsync(800);
    expect(framesTaken()).toBe(1);

    expect(await settled(next)).toMatchObject(IDENTIFIED);
    expect(await cancelled).toBeUndefined();
  });
});

test('a reader that overruns its deadline keeps its file until it has finished', async () => {
  camera.recognize.mockImplementation((uri) => after(120_000, () => recognizeText(uri)));
  expect(await settled(firstFrame())).toBeInstanceOf(DeadlineError);
  expect(camera.recognize).toHaveBeenCalledTimes(1);
  await expect(camera.recognize.mock.results[0].value).resolves.toEqual({ blocks: [] });
});

test.each(['recognize', 'render'])('an error thrown by %s ends the scan', async (step) => {
  const error = new Error('Native failure');
  camera[step].mockImplementation(() => {
    throw error;
  });
  expect(await settled(firstFrame())).toBe(error);
});
