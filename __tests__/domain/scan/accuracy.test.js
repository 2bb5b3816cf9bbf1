import { execFileSync } from 'node:child_process';

import { answerCases, readCases, scanFrames, scoreAnswers } from '../../../dev/bench/scanCases.js';
import { madeUpCases } from '../../../dev/bench/scanLabels.js';
import { enlargeCatalog } from '../../../dev/bench/scanLargeCatalog.js';
import { buildScanIndex } from '../../../domain/scan/index.js';
import { fixture, index, scan, vehicles } from './scanning.js';

const drawnCases = readCases(fixture('cases.jsonl'));
const answersOf = (within, cases) => answerCases((frames) => scanFrames(within, frames), cases).answers;

function expectTargetsMet(cases, answers) {
  const figures = scoreAnswers(fixture('score.mjs'), cases, answers);
  expect(figures.firstPct).toBeGreaterThanOrEqual(97);
  expect(figures.listedPct).toBeGreaterThanOrEqual(99);
  expect(figures.confidentRightPct).toBeGreaterThanOrEqual(93);
  expect(figures.confidentWrong).toBeLessThanOrEqual(2);
  expect(figures.unrelatedMatchedPct).toBeLessThanOrEqual(5);
}

test('the benchmark command meets the targets on the drawn labels', () => {
  const command = [fixture('../../bench/scan.js'), fixture('catalog.json'), fixture('cases.jsonl')];
  const output = execFileSync(process.execPath, command, { encoding: 'utf8', stdio: 'pipe' });
  expectTargetsMet(
    drawnCases,
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  );
});

test('the targets hold for every vehicle in other layouts', () => {
  const cases = madeUpCases(vehicles, 7);
  expectTargetsMet(cases, answersOf(index, cases));
});

test('the targets hold in a catalog ten times larger', () => {
  expectTargetsMet(drawnCases, answersOf(buildScanIndex(enlargeCatalog(vehicles, 10)), drawnCases));
});

test('a clean plate of any certified vehicle is confident on its first frame', () => {
  const missed = vehicles.filter(({ id, brand, model, version, certificateNo }) => {
    if (!certificateNo) return false;
    const { confident, matches } = scan(`${brand} ${model} ${version ?? ''}\n${certificateNo} 2025 25 km/h`);
    return !confident || matches[0].vehicleId !== id;
  });
  expect(missed).toEqual([]);
});

test('no uncertified vehicle passes under a certificate of its brand', () => {
  const passed = vehicles
    .filter((vehicle) => !vehicle.certificateNo)
    .flatMap(({ brand, model }) =>
      vehicles
        .filter(
          (lender) =>
            lender.certificateNo &&
            `${lender.brand} ${lender.model}`.toLowerCase().includes(brand.toLowerCase()),
        )
        .map((lender) => `${brand} ${model}\n${lender.certificateNo} 2025 25 km/h`),
    )
    .filter((plate) => scan(plate, plate).confident);
  expect(passed).toEqual([]);
});
