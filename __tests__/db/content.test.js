import * as fc from 'fast-check';

import { withDatabase } from '../../db/connection.js';
import { installedTables, loadContent } from '../../db/content.js';
import { replaceContent } from '../../db/contentReplace.js';
import { getMunicipality } from '../../db/municipalities.js';
import { diffContent } from '../../domain/bundle/diff.js';
import { CONTENT_TABLES } from '../../domain/bundle/format.js';
import { validateBundle } from '../../domain/bundle/validate.js';
import { madeUpBundle, madeUpMunicipality, madeUpVehicle } from '../support/madeUpContent.js';
import { sqliteHooks } from '../support/nativeSqlite.js';
import { reinstall } from '../support/updateScenario.js';

const RECEIPT = { etag: 'abc', downloadedAt: '2027-01-07T10:00:00.000Z' };

let lastVersion = 0;

async function install(changes) {
  const data = madeUpBundle({ version: ++lastVersion, ...changes });
  await replaceContent(validateBundle(data, { installed: await installedTables() }), RECEIPT);
  return validateBundle(data).bundle;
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
  const vehicle = fc.oneof(
    fc.record({ id: text, massKg, hasBell: fc.boolean(), certificateNo: fc.constant(null) }),
    // These come back often, unchanged and in any order.
    fc.record({ id: fc.constantFrom('1', 'b', 'c', 'd'), certificateNo: fc.constant(null) }),
  );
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
    const stored = await Promise.all(municipalities.map(({ ineCode }) => getMunicipality(ineCode)));
    expect(stored).toMatchObject(
      municipalities.map(({ ineCode, name, verified, localRules, translations }) => ({
        ineCode,
        name,
        verified,
        localRules,
        translations,
      })),
    );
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

describe('a routine update', () => {
  /** The content tables that an install reads or writes, and how many rows it writes in any table. */
  async function workOf(changes) {
    const rowsWritten = async () =>
      (await withDatabase((database) => database.getFirstAsync('SELECT total_changes() AS n'))).n;
    const before = await rowsWritten();
    const statements = [];
    sqliteHooks.beforeStatement = (sql) => statements.push(sql);
    await install(changes);
    sqliteHooks.beforeStatement = null;
    const isNamed = (table) => statements.some((sql) => sql.split(/\W+/).includes(table));
    return { tables: CONTENT_TABLES.filter(isNamed), rows: (await rowsWritten()) - before };
  }

  const vehicles = Array.from({ length: 500 }, (_row, id) =>
    madeUpVehicle({ id: `${id}`, certificateNo: null }),
  );
  beforeEach(() => install({ vehicles }));

  test('touches no table that is unchanged', async () => {
    expect((await workOf({ vehicles })).tables).toEqual([]);
  });

  test('writes only the row that changed', async () => {
    const changed = vehicles.with(7, { ...vehicles[7], massKg: 20 });
    const { tables, rows } = await workOf({ vehicles: changed });
    expect(tables).toEqual(['vehicles']);
    expect(rows).toBeLessThan(5);
    expect((await loadContent()).vehicles).toMatchObject(changed);
  });
});
