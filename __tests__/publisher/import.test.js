import { parse } from 'yaml';

import { done, openDesk, refused, writtenVehicle, writtenVehicles } from '../support/editorDesk.js';

const CATALOG = 'content/vehicles.yaml';
const [FIRST, SECOND, THIRD] = [1, 2, 3].map((number) => `Zorzal;Brisa ${number};Q900${number}`);
const OCTOBER = { verifiedAt: '2026-10-08', sourceRef: expect.stringContaining('dgt.es') };

let desk;
beforeEach(() => {
  desk = openDesk();
});

const catalog = () => parse(desk.read(CATALOG));

function importList(name, lines, ...options) {
  desk.write(name, ['Marca;Modelo;Certificado VMP', ...lines].join('\r\n'));
  return desk.run('import', name, ...options);
}

it('changes nothing for the same list, whatever its letter case', async () => {
  const before = desk.read(CATALOG);
  const result = await importList('list-2026-09-22.csv', [THIRD, FIRST.toUpperCase(), SECOND.toLowerCase()]);
  expect(result).toMatchObject(done('New: 0\nChanged: 0\nNo longer listed: 0\nNothing changed.'));
  expect(desk.read(CATALOG)).toBe(before);
});

it('adds and renames vehicles, keeping ids, figures, aliases and comments', async () => {
  const known = writtenVehicle(1, {
    id: 'zorzal-brisa',
    version: '1',
    aliases: [{ name: 'Aire', confirmed: true }],
  });
  desk.edit({ vehicles: [known] });
  desk.write(CATALOG, `# Above\n${desk.read(CATALOG).replace('Brisa 1', '"Brisa 1" # Beside')}`);

  const result = await importList('list-2026-10-08.csv', [
    'Zorzal;Brisa Uno;Q9001',
    'Zorzal;7304 - Versión 01;Q9004',
  ]);

  expect(result).toMatchObject(done('New: 1\n  Q9004  Zorzal 7304 (01)\nChanged: 1\n  Q9001'));
  expect(catalog()).toEqual([
    { ...known, ...OCTOBER, model: 'Brisa Uno', version: undefined },
    {
      id: 'q9004',
      brand: 'Zorzal',
      model: '7304',
      version: '01',
      certificateNo: 'Q9004',
      certificateStatus: 'valid',
      ...OCTOBER,
    },
  ]);
  expect(desk.read(CATALOG)).toMatch(/^# Above\n[^]*"Brisa Uno" # Beside/);
  expect(await desk.run('check')).toMatchObject(done('is valid'));
});

it('makes a vehicle no longer listed unknown only once confirmed, and valid again when it returns', async () => {
  const unconfirmed = await importList('list-2026-10-08.csv', [FIRST, SECOND]);
  expect(unconfirmed).toMatchObject(done('No longer listed: 1\n  Q9003  Zorzal Brisa 3'));
  expect(unconfirmed.stderr).toContain('--yes');
  expect(catalog()[2]).toEqual(writtenVehicle(3));

  await importList('list-2026-10-08.csv', [FIRST, SECOND], '--yes');
  expect(catalog()[2]).toEqual(writtenVehicle(3, { ...OCTOBER, certificateStatus: 'unknown' }));

  await importList('list.csv', [FIRST, SECOND, THIRD], '--date', '2026-10-09', '--source', 'A copy');
  expect(catalog()).toEqual(
    writtenVehicles(3).map((row) => ({ ...row, verifiedAt: '2026-10-09', sourceRef: 'A copy' })),
  );
});

it('points out an uncertified entry that has the name of a newly certified model', async () => {
  desk.edit({
    vehicles: [writtenVehicle(1, { id: 'old-brisa', certificateNo: null, certificateStatus: 'none' })],
  });
  expect(await importList('list-2026-10-08.csv', [FIRST])).toMatchObject(
    done('the same name: 1\n  old-brisa'),
  );
  expect(catalog().map((row) => row.certificateStatus)).toEqual(['none', 'valid']);
});

it('prints the vehicles read as JSON, with no date', async () => {
  const { stdout } = await importList('list.csv', [FIRST], '--dry-run', '--json');
  expect(JSON.parse(stdout)).toEqual([
    { brand: 'Zorzal', model: 'Brisa 1', version: null, certificateNo: 'Q9001' },
  ]);
  expect(catalog()).toEqual(writtenVehicles(3));
});

it.each([
  ['a dry run', [FIRST], '--date 2026-10-08 --dry-run', done('No longer listed: 2')],
  ['no date', [FIRST], '--yes', refused("Give the list's date")],
  ['an ambiguous date', [FIRST], '--date 08/10/2026', refused('year-month-day')],
  ['an impossible date', [FIRST], '--date 2026-09-31', refused('year-month-day')],
  ['a future date', [FIRST], '--date 2999-01-01', refused('in the future')],
  ['an older list', [FIRST], '--date 2026-09-21', refused("older than the catalog's, of 2026-09-22")],
  ['one unreadable row', [FIRST, 'Zorzal;Pluma;9004'], '--date 2026-10-08', refused('list.csv:3')],
])('writes nothing for %s', async (_name, lines, options, outcome) => {
  expect(await importList('list.csv', lines, '--yes', ...options.split(' '))).toMatchObject(outcome);
  expect(catalog()).toEqual(writtenVehicles(3));
});
