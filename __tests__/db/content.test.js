import * as fc from 'fast-check';

import { withDatabase } from '../../db/connection.js';
import { loadContent } from '../../db/content.js';
import { replaceContent } from '../../db/contentReplace.js';
import { listMyVehicles } from '../../db/myVehicles.js';
import { diffContent } from '../../domain/bundle/diff.js';
import { validateBundle } from '../../domain/bundle/validate.js';
import { municipalitySearchKey } from '../../domain/municipalityNames.js';
import { compareKeys } from '../../utils/text.js';
import { madeUpBundle, madeUpMunicipality, madeUpVehicle } from '../support/madeUpContent.js';
import { sqliteHooks } from '../support/nativeSqlite.js';
import { reinstall, relaunch, saveLinkedVehicle } from '../support/updateScenario.js';

const RECEIPT = { etag: 'abc', downloadedAt: '2027-01-07T10:00:00.000Z' };

async function install(changes) {
  const { bundle } = validateBundle(madeUpBundle(changes));
  await replaceContent(bundle, RECEIPT);
  return bundle;
}

const installCatalog = (...ids) =>
  install({ vehicles: ids.map((id) => madeUpVehicle({ id, certificateNo: null })) });
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

beforeEach(reinstall);

test('a new database has no content', async () => {
  expect(await loadContent()).toBeNull();
});

test('whatever came before, the content read back is the last bundle, with its changes counted', async () => {
  const text = fc.oneof(
    fc.constantFrom('1', '01', '1.0', 'null', '[]', `'); DROP TABLE rules; --`, 'a"\\\n', 'a\u0000b', 'Ñ🛴'),
    fc.string({ unit: 'binary', minLength: 1 }),
  );
  const massKg = fc.constantFrom(null, 0, 0.1 + 0.2, 1e21);
  const vehicle = fc.record({ id: text, massKg, hasBell: fc.boolean(), certificateNo: fc.constant(null) });
  const municipality = fc.record({
    ineCode: fc.constantFrom('01001', '08019', '15030', '28079'),
    name: text,
    verified: fc.boolean(),
    localRules: fc.option(text),
    translations: fc.option(text.map((localRules) => ({ es: { localRules } }))),
  });
  const tables = fc.record({
    vehicles: fc.uniqueArray(vehicle.map(madeUpVehicle), { selector: (row) => row.id, minLength: 1 }),
    municipalities: fc.uniqueArray(municipality.map(madeUpMunicipality), { selector: (row) => row.ineCode }),
    news: fc.subarray(madeUpBundle().news),
  });
  const asStored = (row) => ({
    ...row,
    verified: Number(row.verified),
    translations: row.translations && JSON.stringify(row.translations),
    searchKey: municipalitySearchKey(row.name),
  });

  let previous = null;
  const property = fc.asyncProperty(tables, async (next) => {
    const bundle = await install(next);
    const changes = mapValues(diffContent(previous, bundle), (lists) =>
      mapValues(lists, (ids) => ids.length),
    );
    previous = bundle;

    const { version, publishedAt, municipalities, ...documents } = bundle;
    expect(await loadContent()).toEqual({
      bundle: { version, publishedAt, ...RECEIPT, changes },
      ...documents,
      municipalityCount: municipalities.length,
    });
    const stored = await withDatabase((database) =>
      database.getAllAsync('SELECT * FROM municipalities ORDER BY 1'),
    );
    expect(stored).toEqual(municipalities.map(asStored).sort((a, b) => compareKeys(a.ineCode, b.ineCode)));
  });
  await fc.assert(property, { seed: 4, numRuns: 200 });
});

test('thousands of rows keep their order, and take few statements and no timer', async () => {
  const ids = Array.from({ length: 4001 }, (_id, index) => `v${index}`);
  await installCatalog(...ids);

  jest.useFakeTimers();
  const statements = (sqliteHooks.beforeStatement = jest.fn());
  await installCatalog(...ids.reverse());
  sqliteHooks.beforeStatement = null;
  jest.useRealTimers();

  const { vehicles, bundle } = await loadContent();
  expect(vehicles.map(({ id }) => id)).toEqual(ids);
  expect(bundle.changes.vehicles).toEqual({ added: 0, changed: 0, removed: 0 });
  expect(statements.mock.calls.length).toBeLessThan(40);
});

describe('a saved vehicle whose entry is gone', () => {
  const links = async () =>
    (await listMyVehicles()).map((row) => [row.vehicleId, row.formerVehicleId, row.unlinkNoticePending]);
  const STILL_LINKED = ['a', null, 0];

  beforeEach(async () => {
    await installCatalog('a', 'b', 'c');
    await saveLinkedVehicle('stays', 'a');
    await saveLinkedVehicle('goes', 'b');
    await installCatalog('a', 'c');
  });

  test('is the only one unlinked, with a notice that outlasts restarts and updates', async () => {
    await relaunch();
    await installCatalog('a');
    expect(await links()).toEqual([STILL_LINKED, [null, 'b', 1]]);
  });

  test('is not announced again once the notice is dismissed', async () => {
    await withDatabase((database) => database.execAsync('UPDATE myVehicles SET unlinkNoticePending = 0'));
    await installCatalog('a');
    expect(await links()).toEqual([STILL_LINKED, [null, 'b', 0]]);
  });

  test('gets its link back when the entry returns, even after an edit', async () => {
    await saveLinkedVehicle('goes', null);
    await installCatalog('a', 'b');
    expect(await links()).toEqual([STILL_LINKED, ['b', null, 0]]);
  });

  test('keeps another link that its owner has chosen since', async () => {
    await saveLinkedVehicle('goes', 'c');
    await installCatalog('a', 'b', 'c');
    expect(await links()).toEqual([STILL_LINKED, ['c', null, 0]]);
  });
});
