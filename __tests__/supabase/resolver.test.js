import polyline from 'google-polyline';

import { resolvePosition } from '../../supabase/functions/resolve-municipality/resolver.js';

const INLAND = [40, -3];
const BY_PORTUGAL = [40, -7];

/** In metres: West and East, 10 km squares side by side. West has two holes, an exclave of East and shared land. */
function madeUpLand([south, west]) {
  const at = (x, y) => [south + y / 111_195, west + x / 85_120];
  const square = (x, y, side) =>
    polyline.encode([at(x, y), at(x + side, y), at(x + side, y + side), at(x, y + side), at(x, y)]);
  const box = [at(0, 0), at(20_000, 10_000)];
  const boundaries = {
    marginMetres: 100,
    lines: [
      square(0, 0, 10_000),
      square(10_000, 0, 10_000),
      square(2000, 2000, 1000),
      square(6000, 6000, 1000),
    ],
    areas: [
      { municipalities: ['West'], box, lines: [0, 2, 3] },
      { municipalities: ['East'], box, lines: [1, 2] },
      { municipalities: [], box, lines: [3] },
    ],
  };
  return (x, y, accuracy) => {
    const [latitude, longitude] = at(x, y);
    return resolvePosition(boundaries, { latitude, longitude, accuracy });
  };
}

test.each([
  ['just beyond the margin of a border', [9890, 5000], ['West'], true],
  ['within the margin of a border', [9910, 5000], ['West', 'East'], false],
  ['on its other side', [10_090, 5000], ['East', 'West'], false],
  ['with a fix better than the boundaries', [9910, 5000, 5], ['West', 'East'], false],
  ['with a fix worse than the boundaries', [9600, 5000, 450], ['West', 'East'], false],
  ['in an exclave', [2500, 2500], ['East'], true],
  ['level with two corners', [1000, 2000], ['West'], true],
  ['deep in shared land', [6500, 6500], [], false],
  ['at the edge of shared land', [6050, 6500], ['West'], false],
  ['on a pier', [-90, 5000], ['West'], true],
  ['out at sea', [-110, 5000], [], false],
])('%s', (_where, place, municipalities, certain) => {
  expect(madeUpLand(INLAND)(...place)).toEqual({ municipalities, certain });
});

test.each([
  [-90, false],
  [190, false],
  [210, true],
])('%i m inside a frontier, certain is %s', (metres, certain) => {
  expect(madeUpLand(BY_PORTUGAL)(metres, 5000)).toEqual({ municipalities: ['West'], certain });
});
