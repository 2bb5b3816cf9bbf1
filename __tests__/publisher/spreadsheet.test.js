import { parse as parseCsv } from 'csv-parse/sync';
import { stringify as toCsv } from 'csv-stringify/sync';
import * as fc from 'fast-check';
import { parse } from 'yaml';

import { vehicleSchema } from '../../domain/bundle/tables/vehicles.js';
import { legalDay } from '../../domain/check/legalDay.js';
import { SHEET_COLUMNS } from '../../publisher/catalog/sheetColumns.js';
import { exportCatalog } from '../../publisher/commands/export.js';
import { importCsv } from '../../publisher/commands/import.js';
import { done, openDesk, refused, writtenVehicle, writtenVehicles } from '../support/editorDesk.js';

const CATALOG = 'content/vehicles.yaml';
const UPDATED = { updatedAt: legalDay(new Date()) };
const FIRST = writtenVehicle(1, {
  model: '07304',
  version: '051201E',
  aliases: [
    { name: 'Aire | Soplo', confirmed: false },
    { name: 'Montaña 8,5"', confirmed: true },
  ],
  factoryCodes: ['3-4'],
  use: 'cargo',
  selfBalancing: false,
  verifiedAt: '2026-09-01',
  figuresTrust: 'comparator',
  figureSources: [
    {
      fields: ['massKg', 'powerW', 'brakes', 'wheelInch'],
      sourceRef: 'https://example.com/a;b',
      trust: 'press',
    },
  ],
});
const VEHICLES = [FIRST, ...writtenVehicles(3).slice(1)];

let desk;
beforeEach(() => {
  desk = openDesk({ vehicles: VEHICLES });
  for (const stream of ['log', 'error']) jest.spyOn(console, stream).mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

const catalog = () => parse(desk.read(CATALOG));
const call = async (command, options) =>
  command(desk.pathTo('sheet.csv'), { content: desk.pathTo('content'), yes: true, ...options });
const saveSheet = (rows) => desk.write('sheet.csv', toCsv(rows, { header: true }));

async function exportedRows() {
  await call(exportCatalog);
  return parseCsv(desk.read('sheet.csv'), { bom: true, columns: true, delimiter: ';' });
}

let usualRows;

/** Types over the cells of the export's first rows. */
async function typeOver(...edits) {
  usualRows ??= await exportedRows();
  saveSheet(usualRows.map((row, index) => ({ ...row, ...edits[index] })));
}

it('has a column for every field that an editor writes', () => {
  const missing = Object.keys(vehicleSchema.entries).filter((field) => !SHEET_COLUMNS.includes(field));
  expect(missing).toEqual(['category', 'withheldMassKg', 'photoUrl', 'updatedAt']);
});

it.each([
  [[], ';"14,5";'],
  [['--decimal-point'], ',14.5,'],
])('changes nothing in an untouched round trip with %j', async (options, mass) => {
  const before = desk.read(CATALOG);
  expect(await desk.run('export', 'sheet.csv', ...options)).toMatchObject(done('Wrote 3 vehicles'));
  expect(desk.read('sheet.csv')).toContain(mass);
  expect(await desk.run('import', 'sheet.csv')).toMatchObject(done('Nothing changed.'));
  expect(desk.read(CATALOG)).toBe(before);
  expect(await desk.run('export', 'sheet.csv')).toMatchObject(refused('may hold edits'));
});

it('carries the real catalog whole into another folder', async () => {
  const asRead = async (options) => JSON.parse(await call(importCsv, { json: true, ...options }));
  await call(exportCatalog, { content: 'content' });
  expect(await call(importCsv, { content: 'content', dryRun: true })).toBe('Nothing changed.');
  expect(await asRead()).toEqual(await asRead({ content: 'content' }));
});

it('carries any text, and writes no cell that a spreadsheet would run or take for a number', async () => {
  const unit = fc.constantFrom(...'=+-@\'’"|,;.0159Eñ/ ', 'SUM(A1)', 'mar', '#REF!', 'TRUE');
  const text = fc.string({ unit, minLength: 1, maxLength: 5 }).filter((each) => !/^ | $| {2}/.test(each));
  const texts = fc.record({ model: text, battery: text, factoryCodes: fc.array(text, { minLength: 1 }) });
  const vehicles = fc
    .sample(texts, { seed: 20270122, numRuns: 500 })
    .map((each, index) => writtenVehicle(index, each));
  desk.edit({ vehicles });
  const cells = (await exportedRows()).flatMap((row) => [row.model, row.battery, row.factoryCodes]);
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell) || !isNaN(cell.replace(',', '.')))).toEqual([]);

  desk.edit({ vehicles: [writtenVehicle(999)] });
  await call(importCsv, { removeAbsent: true });
  expect(catalog()).toEqual(vehicles.map((row) => ({ ...row, ...UPDATED })));
});

it('shows and saves changed figures and new uncertified rows, once, keeping comments', async () => {
  desk.write(CATALOG, `# Above\n${desk.read(CATALOG)}`);
  const [first, ...others] = await exportedRows();
  const added = { brand: 'Zorzal', model: 'Ráfaga+', sourceRef: 'Made up' };
  saveSheet([{ ...first, massKg: '15,25' }, ...others, { ...added, aliases: 'Racha | Viento (?)' }]);

  expect(await desk.run('import', 'sheet.csv', '--dry-run')).toMatchObject(
    done(
      'New: 1\n  zorzal-rafaga-plus  Zorzal Ráfaga+\nChanged: 1\n  Q9001  Zorzal 07304 (051201E); massKg 14,5 → 15,25',
    ),
  );
  expect(catalog()).toEqual(VEHICLES);
  await desk.run('import', 'sheet.csv');

  const aliases = [
    { name: 'Racha', confirmed: true },
    { name: 'Viento', confirmed: false },
  ];
  expect(catalog()).toEqual([
    { ...FIRST, massKg: 15.25, ...UPDATED },
    ...VEHICLES.slice(1),
    { id: 'zorzal-rafaga-plus', ...added, aliases, certificateStatus: 'unknown', ...UPDATED },
  ]);
  expect(desk.read(CATALOG)).toMatch(/^# Above\n/);
  expect(await call(importCsv)).toBe('Nothing changed.');
});

it.each([
  ['massKg', '15.5', 15.5],
  ['massKg', ' 15,500 KG', 15.5],
  ['powerW', '1.000', 1000],
  ['powerW', '1,000.00', 1000],
  ['powerW', '1\u00a0000 W', 1000],
  ['wheelInch', '8,5"', 8.5],
  ['hasBell', 'SÍ', true],
  ['hasBell', 'FALSO', false],
  ['certificateNo', 'nº q-9009', 'Q9009'],
  ['certificateStatus', 'Expired', 'expired'],
  ['verifiedAt', '30/10/26', '2026-10-30'],
  ['verifiedAt', '01/09/2026', '2026-09-01'],
  ['model', '07304', '07304'],
  ['model', "'7304", '7304'],
  ['model', '="007"', '007'],
])('reads the %s %j as %j', async (field, cell, value) => {
  await typeOver({ [field]: cell });
  await call(importCsv);
  expect(catalog()[0][field]).toBe(value);
});

it.each([
  ['22/09/2026', '2026-10-02'],
  ['9/22/2026', '2026-02-10'],
])('learns the order of day and month from %s', async (other, day) => {
  await typeOver({ verifiedAt: '02/10/2026' }, { verifiedAt: other });
  await call(importCsv);
  expect(catalog()[0].verifiedAt).toBe(day);
});

it.each([
  [{ model: '7304' }, 'sheet.csv:2: model: The spreadsheet may have made "7304" out of a code'],
  [{ battery: '5,12E+04' }, 'out of a code'],
  [{ factoryCodes: '03-abr' }, 'out of a code'],
  [{ model: '#¿NOMBRE?' }, 'comes from a formula'],
  [{ model: 'MontaÃ±a' }, 'is garbled'],
  [{ wheelInch: '85' }, 'Expected a number from 2 to 30'],
  [{ massKg: '30 lb' }, 'but found "30 lb"'],
  [{ powerW: '25.000' }, 'could be 25000 or 25'],
  [{ verifiedAt: '02/10/2026' }, 'could be 2026-10-02 or 2026-02-10'],
  [{ verifiedAt: '2262-09-22' }, 'sheet.csv:2, row 1 (q9001), verifiedAt: 2262-09-22 is in the future'],
  [{ figuresSourceRef: '' }, 'figuresSourceRef: A vehicle with figures needs it'],
  [{ figureSources: 'a shop' }, 'Expected "massKg, powerW (press): https://…"'],
  [{ id: 'q9002' }, '"q9002" is also at'],
  [{ certificateNo: 'Q9002' }, '"Q9002" is used twice'],
])('refuses %j, and writes nothing', async (cells, words) => {
  await typeOver(cells);
  await expect(call(importCsv)).rejects.toThrow(words);
  expect(catalog()).toEqual(VEHICLES);
});

it('warns of a newly typed code that may have lost its zeros', async () => {
  await typeOver({}, { model: '7028' });
  await call(importCsv);
  expect(console.error).toHaveBeenCalledWith(expect.stringMatching(/sheet.csv:3, model: .* lost no zero/));
});

it('leaves alone the rows and columns that the file lacks, and needs the ids', async () => {
  saveSheet([{ ID: 'q9002', 'Mass (kg)': '16', '# Notes': 'Weighed' }]);
  await call(importCsv);
  expect(catalog()).toEqual([FIRST, writtenVehicle(2, { massKg: 16, ...UPDATED }), VEHICLES[2]]);
  saveSheet([{ brand: 'Zorzal', model: 'Brisa 2', certificateNo: 'Q9002', massKg: '17' }]);
  await expect(call(importCsv)).rejects.toThrow('The id column is missing');
});

it('warns of an extra column, and refuses one that may be misspelt', async () => {
  await typeOver({ Remarks: 'Weighed' });
  expect(await call(importCsv)).toBe('Nothing changed.');
  expect(console.error).toHaveBeenCalledWith(expect.stringContaining('no such column: Remarks'));
  saveSheet([{ id: 'q9002', model: 'Brisa 2', masKg: '16' }]);
  await expect(call(importCsv)).rejects.toThrow('The catalog has no column "masKg"');
});

it('asks before erasing a value, or undoing a change made since the export', async () => {
  await typeOver({ aliases: '' });
  desk.edit({ vehicles: [FIRST, writtenVehicle(2, { massKg: 16 }), VEHICLES[2]] });
  expect(await desk.run('import', 'sheet.csv')).toMatchObject(
    refused('Empty cells would erase 1 value. This would undo changes made to 1 vehicle since the export.'),
  );
  expect(catalog()[1].massKg).toBe(16);
});

it("does not take an export that has only its names left for DGT's list", async () => {
  saveSheet([{ id: 'q9002', brand: 'Zorzal', model: 'Brisa Dos', certificateNo: 'Q9002' }]);
  await call(importCsv, { date: '2026-10-08', source: 'DGT' });
  expect(catalog()).toEqual([FIRST, writtenVehicle(2, { model: 'Brisa Dos', ...UPDATED }), VEHICLES[2]]);
});

it('asks when one column has been sorted without the others', async () => {
  await typeOver({}, { model: 'Brisa 3' }, { model: 'Brisa 2' });
  expect(await desk.run('import', 'sheet.csv')).toMatchObject(refused('Vehicles would swap their model'));
  expect(catalog()).toEqual(VEHICLES);
});

it('reads the lines of a cell as the items of a list', async () => {
  await typeOver({ aliases: 'Racha\r\nViento (?)\n' });
  await call(importCsv);
  expect(catalog()[0].aliases.map(({ name }) => name)).toEqual(['Racha', 'Viento']);
});

describe("a figure's source", () => {
  async function warningsAfter(cells) {
    await typeOver({}, cells);
    await call(importCsv, { dryRun: true });
    return console.error.mock.calls
      .flat()
      .filter((line) => line.startsWith('warning'))
      .join('\n');
  }

  it('is doubted if it stays while the figure changes', async () => {
    expect(await warningsAfter({ massKg: '16' })).toContain(
      'sheet.csv:3, massKg: The new figure keeps the old source',
    );
  });

  it('is doubted if it changes while the figure stays', async () => {
    const warnings = await warningsAfter({ massKg: '16', figuresSourceRef: 'A review' });
    expect(warnings).toContain('powerW: The old figure gets a new source');
    expect(warnings).not.toContain('massKg');
  });

  it('is taken when both change', async () => {
    expect(await warningsAfter({ massKg: '16', figureSources: 'massKg (manufacturer): A manual' })).toBe('');
  });
});
