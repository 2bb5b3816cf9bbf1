import atlas from 'es-atlas/es/municipalities.json';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PACKED_BOUNDARIES_FILE } from '../../scripts/boundaries/packedFile.js';

const folder = mkdtempSync(path.join(tmpdir(), 'rodavia-boundaries-'));
afterAll(() => rmSync(folder, { recursive: true }));

const runScript = (...words) => spawnSync(process.execPath, words, { encoding: 'utf8' });
const atlasWith = (changes) => JSON.stringify({ ...atlas, ...changes });
const atlasWithShapes = (geometries) =>
  atlasWith({ objects: { municipalities: { type: 'GeometryCollection', geometries } } });

function save(name, text) {
  writeFileSync(path.join(folder, name), text);
  return path.join(folder, name);
}

describe('npm run boundaries', () => {
  const [firstShape, ...otherShapes] = atlas.objects.municipalities.geometries;

  test.each([
    ['text that is not JSON', 'as JSON', 'lat,lon'],
    ['GeoJSON', 'must be TopoJSON', '{"type":"FeatureCollection","features":[]}'],
    ['a code without its leading zero', 'geometries.0.id', atlasWithShapes([{ ...firstShape, id: 4001 }])],
    ['a missing municipality', 'Abla (04001)', atlasWithShapes(otherShapes)],
    ['projected metres', 'in degrees', atlasWith({ transform: { scale: [200, 200], translate: [0, 3e6] } })],
  ])('refuses %s and keeps the present pack', (_fault, message, text) => {
    const packedAt = statSync(PACKED_BOUNDARIES_FILE).mtimeMs;
    const { status, stderr } = runScript('scripts/packBoundaries.js', save('limits.json', text));
    expect(status).toBe(1);
    expect(stderr).toContain(message);
    expect(statSync(PACKED_BOUNDARIES_FILE).mtimeMs).toBe(packedAt);
  });
});

describe('npm run bench:location', () => {
  const POINTS =
    'lat,lon,ineCode\n41.387,2.17,08019\n43.231,-2.846,48036\n40.417,-3.704,08019\n39,0.5,46250\n';
  const bench = (points, ...others) =>
    runScript('dev/bench/location.js', save('points.csv', points), ...others);

  test.each([
    ['a plain file', POINTS],
    [
      "a Spanish spreadsheet's",
      `\ufeff${POINTS.replaceAll(',', ';').replaceAll('.', ',').replaceAll(';08', ';8')};;\n`,
    ],
  ])('prints the counts of %s last', (_kind, points) => {
    const lastLine = bench(points).stdout.trim().split('\n').at(-1);
    expect(lastLine).toBe('{"points":4,"right":1,"asked":1,"wrong":1,"none":1}');
  });

  test('names the line of a bad point', () => {
    const { status, stderr } = bench(`${POINTS}north,2.17,08019\n`);
    expect(status).toBe(1);
    expect(stderr).toContain('Line 6');
  });

  test('gives the narrow margin to detailed boundaries, not to any file passed by path', () => {
    const inTenSteps = ([x, y]) => Array(10).fill([x / 10, y / 10]);
    const arcs = atlas.arcs.map(([start, ...steps]) => [start, ...steps.flatMap(inTenSteps)]);
    expect(bench(POINTS, save('coarse.json', atlasWith({}))).stdout).toContain('Margin 500 m');
    expect(bench(POINTS, save('fine.json', atlasWith({ arcs }))).stdout).toContain('Margin 50 m');
  });
});
