import * as fc from 'fast-check';

import { editsFor } from '../../../domain/picture/edits.js';
import { SCENE_EDITS, sceneOf } from '../../support/scenes.js';

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('any view, even off the picture, gives edits that a phone accepts, and says what size they leave', () => {
  const side = fc.integer({ min: 1, max: 9000 });
  const views = fc.record({
    x: between(-500, 9500),
    y: between(-500, 9500),
    width: between(1, 9000),
    height: between(1, 9000),
    degrees: fc.oneof(fc.constantFrom(0, 90, 180, 270), between(-270, 270)),
    scale: between(0.05, 2),
  });
  const isAccepted = (picture, view) => {
    const { edits, shown } = editsFor(picture, view);
    const start = sceneOf({ ...picture, text: '' });
    const result = edits.reduce((scene, [name, argument]) => SCENE_EDITS[name](scene, argument), start);
    return ['width', 'height'].every((name) => Math.abs(result[name] - shown[name] * shown.scale) <= 1);
  };
  fc.assert(fc.property(fc.record({ width: side, height: side }), views, isAccepted), {
    seed: 104,
    numRuns: 3000,
  });
});
