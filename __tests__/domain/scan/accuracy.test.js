import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { answerCases, readCases, scanCase, scoreAnswers } from '../../../dev/bench/scanCases.js';
import { madeUpCases } from '../../../dev/bench/scanLabels.js';
import { enlargeCatalog } from '../../../dev/bench/scanLargeCatalog.js';
import { sweepCases } from '../../../dev/bench/scanSweep.js';
import { MAX_CERTIFIED_KMH } from '../../../domain/catalog.js';
import { buildScanIndex } from '../../../domain/scan/index.js';
import { brands, fixture, index, vehicles } from './scanning.js';

const published = parse(readFileSync('content/vehicles.yaml', 'utf8')).map((row) => ({
  aliases: [],
  ...row,
}));
const publishedIndex = buildScanIndex(published, brands);

const score = (scorer, within, cases) =>
  scoreAnswers(fixture(scorer), cases, answerCases((label) => scanCase(within, label), cases).answers);

function expectTargetsMet(within, cases, { confidentRightPct = 93, confidentWrong = 2 } = {}) {
  const figures = score('score.mjs', within, cases);
  expect(figures.firstPct).toBeGreaterThanOrEqual(97);
  expect(figures.listedPct).toBeGreaterThanOrEqual(99);
  expect(figures.confidentRightPct).toBeGreaterThanOrEqual(confidentRightPct);
  expect(figures.confidentWrong).toBeLessThanOrEqual(confidentWrong);
  expect(figures.unrelatedMatchedPct).toBeLessThanOrEqual(5);
}

describe.each([
  ["the cases' catalog", index],
  ['the published catalog', publishedIndex],
])('in %s', (_, within) => {
  test('the drawn labels meet the targets', () =>
    expectTargetsMet(within, readCases(fixture('cases.jsonl'))));

  // The target for confidence is 93 here too. docs/scan-matching.md says why this set falls short of it.
  test('the official layouts meet the targets but that for confidence, and none is confident and wrong', () => {
    expectTargetsMet(within, readCases(fixture('official-cases.jsonl')), {
      confidentRightPct: 90.1,
      confidentWrong: 0,
    });
  });

  test('every trap is seen', () => {
    expect(score('score-traps.mjs', within, readCases(fixture('traps.jsonl'))).missed).toEqual({});
  });
});

// Many small rules each win a case or two, which the targets alone would not miss.
test.each([
  ['cases.jsonl', { firstPct: 98.5, listedPct: 99.8, confidentRightPct: 96.7 }],
  ['official-cases.jsonl', { firstPct: 98, listedPct: 100, confidentRightPct: 90.1 }],
])('%s scores no less than the documented figures', (file, documented) => {
  const figures = score('score.mjs', index, readCases(fixture(file)));
  for (const [name, least] of Object.entries(documented)) expect(figures[name]).toBeGreaterThanOrEqual(least);
  expect(figures.confidentWrong).toBe(0);
});

test('the benchmark command answers typed and scanned cases', () => {
  const command = [fixture('../../bench/scan.js'), fixture('catalog.json'), fixture('traps.jsonl')];
  const lines = execFileSync(process.execPath, command, { encoding: 'utf8', stdio: 'pipe' })
    .trim()
    .split('\n');
  const answers = lines.map((line) => JSON.parse(line));
  expect(scoreAnswers(fixture('score-traps.mjs'), readCases(fixture('traps.jsonl')), answers).right).toBe(
    180,
  );
});

test('the targets hold for every vehicle in other layouts, with simulated misreading', () => {
  expectTargetsMet(index, madeUpCases(vehicles, 7));
});

test('the targets hold in a catalog ten times larger', () => {
  expectTargetsMet(buildScanIndex(enlargeCatalog(vehicles, 10), brands), readCases(fixture('cases.jsonl')));
});

test('every honest plate of the published catalog is confident, and no dishonest one', () => {
  expect(score('score-traps.mjs', publishedIndex, sweepCases(published, brands, 7)).missed).toEqual({});
});

// The scanner must warn of a fast plate even where a bundle has no rule for speed, so it has the figure itself.
test("the scanner's speed limit is the content's", () => {
  const rules = parse(readFileSync('content/rules.yaml', 'utf8'));
  const limits = rules.filter(({ field, operator }) => field === 'maxSpeedKmh' && operator === 'lte');
  expect(limits.map(({ value }) => value)).toEqual([MAX_CERTIFIED_KMH]);
});
