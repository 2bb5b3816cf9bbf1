import { validateBundle } from '../../../domain/bundle/validate.js';
import { NEW_SCAN, nextScanState, STOPS } from '../../../domain/picture/scanState.js';
import { LABEL_SHAPES } from '../../../domain/picture/viewfinder.js';
import { buildScanIndex, matchFrame } from '../../../domain/scan/index.js';
import en from '../../../i18n/en/camera.json';
import es from '../../../i18n/es/camera.json';
import { madeUpBundle } from '../../support/madeUpContent.js';

const index = buildScanIndex(validateBundle(madeUpBundle()).bundle.vehicles, []);

const PLATE = 'SERIE: 7712034455\nNº CERTIFICADO: Q9001 2025\nZorzal Brisa 2';
const OTHER_PLATE = 'SERIE: 5098861209\nNº CERTIFICADO: Q9003 2025\nZorzal Pluma';
const REGISTER_LABEL = 'M\n2683\nBGD\nQ9003';
const UNCERTIFIED_LABEL = 'M\n7150\nKLC\nZ0000';
const NAME = 'Zorzal Brisa 2';
const WALL = '';
const [BACK, SHUTTER] = [{ type: 'screenLeft' }, { type: 'shutterPressed' }];

const times = (count, text) => Array(count).fill(text);
const toEvent = (step) =>
  typeof step === 'string' ? { type: 'frameRead', index, frame: matchFrame(index, step) } : step;
/** The state after these events, where a text stands for a frame that shows it. */
const after = (...steps) => steps.flat().map(toEvent).reduce(nextScanState, NEW_SCAN);

test.each([
  ['a number backed by its name', PLATE, 1],
  ['a number with no name', REGISTER_LABEL, 2],
  ['a name with no number', NAME, 5],
  ['a brand alone', 'Patinete eléctrico Zorzal', 25],
])('%s ends the scan after its frames', (_label, text, frames) => {
  expect(after(times(frames - 1, text)).name).not.toBe('done');
  expect(after(times(frames, text)).name).toBe('done');
});

test('a scan that finds nothing ends by itself', () => {
  expect([24, 25].map((frames) => after(times(frames, WALL)).name)).toEqual(['aiming', 'nothingFound']);
});

test('a label that the camera has left is forgotten, and the shutter never brings it back', () => {
  expect(after(NAME, WALL).name).toBe('confirming');
  expect(after(NAME, times(6, WALL)).name).toBe('aiming');
  expect(after(NAME, WALL, SHUTTER, WALL).name).toBe('noText');
});

describe.each([PLATE, UNCERTIFIED_LABEL, NAME])(
  'back from the review of %j, with it still in view',
  (label) => {
    const goBack = [...times(5, label), BACK, ...times(6, label)];

    test('the review does not open again, unless the shutter asks for it', () => {
      expect(after(goBack).name).toBe('alreadyRead');
      expect(after(goBack, times(19, label)).name).toBe('paused');
      expect(after(goBack, SHUTTER, label).name).toBe('done');
    });

    test.each([OTHER_PLATE, REGISTER_LABEL])('%j is read as if it were the first', (next) => {
      const { name, evidence } = after(goBack, next, next);
      expect([name, evidence.reading]).toEqual(['done', after(next, next).evidence.reading]);
    });

    test('a wall shows nothing of it', () => {
      expect(after(goBack, times(19, WALL)).name).toBe('nothingFound');
      expect(after(goBack, SHUTTER, WALL).name).toBe('noText');
    });
  },
);

test('a part of the plate just reviewed opens no review, but the number that a name lacked does', () => {
  expect(after(PLATE, BACK, times(6, NAME)).name).toBe('alreadyRead');
  expect(after(times(5, NAME), BACK, PLATE).name).toBe('done');
});

test("a plate that borrows the number just reviewed is not taken for that one's", () => {
  const borrower = 'SERIE: 5098861209\nNº CERTIFICADO: Q9001 2025\nZorzal Pluma';
  expect(after(PLATE, BACK, times(5, borrower))).toMatchObject({
    name: 'done',
    evidence: { reading: { confident: false } },
  });
});

test("choosing another shape reads the same vehicle's papers", () => {
  expect(after(PLATE, BACK, { type: 'shapeChosen', shape: 'document' }, PLATE).name).toBe('done');
});

test.each([en, es])('every stop and shape has its words (%#)', ({ scan }) => {
  expect(STOPS.filter((stop) => !scan.states[stop]?.title || !scan.states[stop].text)).toEqual([]);
  expect(LABEL_SHAPES.filter((shape) => !scan.shapes[shape] || !scan.hints.aim[shape])).toEqual([]);
});
