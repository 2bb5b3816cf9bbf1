import { LENSES, MAGNIFICATIONS } from '../../../domain/picture/lens.js';
import { viewfinderArea, viewfinderSize } from '../../../domain/picture/viewfinder.js';

const size = (text) =>
  Object.fromEntries(text.split('×').map((side, at) => [at ? 'height' : 'width', +side]));

test.each([
  ['an upright Android phone', 'cover', '400×640', '3000×4000', '2552×1072'],
  ['a tilted Android phone', 'cover', '400×640', '4000×3000', '1072×2552'],
  ['a short Android preview', 'cover', '360×330', '3000×4000', '3000×1286'],
  ['a short Android preview, tilted', 'cover', '360×330', '4000×3000', '1286×3000'],
  ['an upright iPhone', 'trimmed', '400×640', '2500×4000', '2500×1072'],
  ['a tilted iPhone', 'trimmed', '400×640', '4000×2500', '1072×2500'],
  ['a short iPhone preview', 'trimmed', '360×330', '1080×990', '1080×463'],
  ['a short iPhone preview, tilted', 'trimmed', '360×330', '990×1080', '463×1080'],
  ['a webcam', 'contain', '400×640', '1280×720', '1280×549'],
])('the plate frame of %s is found in its photo', (_camera, fit, preview, photo, area) => {
  const { width, height } = size(photo);
  const framing = { fit, preview: size(preview), screen: size('400×800'), shape: 'plate' };
  expect(viewfinderArea({ width, height }, framing)).toEqual({
    ...size(area),
    x: width / 2,
    y: height / 2,
    degrees: 0,
  });
});

test("a tablet's landscape photo of its landscape screen is not turned", () => {
  const framing = { fit: 'cover', preview: size('1200×500'), screen: size('1200×800'), shape: 'plate' };
  const { width, height } = viewfinderArea(size('4000×3000'), framing);
  expect(height / width).toBeCloseTo(0.42);
});

test.each(['400×640', '360×330', '1200×500'])(
  'the register label stands upright in a %s preview',
  (preview) => {
    const { width, height } = viewfinderSize(size(preview), 'registerLabel');
    expect(height / width).toBeCloseTo(1.25);
    expect(height).toBeLessThan(size(preview).height);
  },
);

// The formulas are those of expo-camera's CameraSessionManager.swift and ExpoCameraView.kt.
const MAGNIFIES = { ios: (most, zoom) => most ** zoom, android: (most, zoom) => Math.max(1, most * zoom) };

test.each([
  ['ios', 123.75, 1.05],
  ['ios', 189, 1.15],
  ['android', 4, 1.5],
  ['android', 8, 1.5],
])(
  'on %s with a %d× camera every zoom step magnifies, within a factor of %d of its aim',
  (platform, most, factor) => {
    const steps = MAGNIFICATIONS.map((aim) => MAGNIFIES[platform](most, LENSES[platform].zoomFor(aim)));
    expect([steps[0], new Set(steps).size]).toEqual([1, 4]);
    const misses = steps.map((step, at) => Math.abs(Math.log(step / MAGNIFICATIONS[at])));
    expect(Math.exp(Math.max(...misses))).toBeLessThan(factor);
  },
);
