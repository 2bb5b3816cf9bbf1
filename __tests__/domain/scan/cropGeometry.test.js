import * as fc from 'fast-check';

import { cropToViewfinder, viewfinderSize } from '../../../domain/scan/cropGeometry.js';

const preview = { width: 400, height: 640 };
const crop = (width, height, fit = 'cover') =>
  cropToViewfinder({ width, height }, { preview, shape: 'plate', fit });

test("an iOS photo has the preview's shape, and the crop is the viewfinder plus a margin", () => {
  const pixelsPerPoint = 2500 / preview.width;
  for (const side of ['width', 'height']) {
    expect(crop(2500, 4000)[side] / pixelsPerPoint / viewfinderSize(preview, 'plate')[side]).toBeCloseTo(
      1.15,
      1,
    );
  }
});

test('an Android photo loses the sides that the preview hid', () => {
  expect(crop(3000, 4000)).toEqual({ originX: 224, originY: 1464, width: 2552, height: 1072 });
  expect(crop(3000, 4000).height).toBe(crop(2500, 4000).height);
});

test('a landscape photo from a tilted phone gets the same crop, turned', () => {
  expect(crop(4000, 3000)).toEqual({ originX: 1464, originY: 224, width: 1072, height: 2552 });
});

test("a browser's landscape picture is not turned", () => {
  expect(crop(1280, 720, 'contain')).toEqual({ originX: 0, originY: 85, width: 1280, height: 549 });
});

test('any crop is whole pixels, not empty, and inside the photo', () => {
  const sizeOf = (side) => fc.record({ width: side, height: side });
  const framing = fc.record({
    preview: sizeOf(fc.double({ min: 1, max: 3000, noNaN: true })),
    shape: fc.constantFrom('plate', 'document'),
    fit: fc.constantFrom('cover', 'contain'),
  });
  const staysInside = (photo, options) => {
    const { originX, originY, width, height } = cropToViewfinder(photo, options);
    const slack = [
      originX,
      originY,
      width - 1,
      height - 1,
      photo.width - originX - width,
      photo.height - originY - height,
    ];
    return slack.every((pixels) => Number.isInteger(pixels) && pixels >= 0);
  };
  fc.assert(fc.property(sizeOf(fc.integer({ min: 1, max: 9000 })), framing, staysInside), {
    seed: 104,
    numRuns: 1000,
  });
});
