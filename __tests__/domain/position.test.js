import * as fc from 'fast-check';

import { roundedPosition } from '../../domain/position.js';

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;

function metresBetween(from, to) {
  const narrowing = Math.cos(radians(from.latitude)) * Math.cos(radians(to.latitude));
  const chord = haversine(to.latitude - from.latitude) + narrowing * haversine(to.longitude - from.longitude);
  return 2 * 6_371_000 * Math.asin(Math.sqrt(chord));
}

test('keeps three decimals and a coarse accuracy, and nothing else of the fix', () => {
  const fix = {
    latitude: 40.416915,
    longitude: -3.703987,
    accuracy: 4.7,
    altitude: 657,
    speed: 6,
    heading: 90,
  };
  expect(roundedPosition(fix)).toEqual({ latitude: 40.417, longitude: -3.704, accuracy: 50 });
});

test('the accuracy sent covers both the fix and the rounding', () => {
  const between = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((steps) => steps / 1e6);
  const fixes = fc.record({
    latitude: between(27, 44),
    longitude: between(-19, 5),
    accuracy: fc.option(between(-1, 300)),
  });
  fc.assert(
    fc.property(fixes, (fix) => {
      const sent = roundedPosition(fix);
      expect(sent.accuracy + 0.01).toBeGreaterThan(metresBetween(fix, sent) + Math.max(0, fix.accuracy));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
