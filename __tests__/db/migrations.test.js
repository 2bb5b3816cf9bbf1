import Database from 'better-sqlite3';
import { copyFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { listCheckRecords } from '../../db/checkRecords';
import { DATABASE_NAME, withDatabase } from '../../db/connection';
import { loadContent } from '../../db/content';
import { searchMunicipalities } from '../../db/municipalities';
import { listMyVehicles } from '../../db/myVehicles';
import { listRecentQueries } from '../../db/recentQueries';
import { untoldChanges } from '../../domain/savedVehicle';
import { madeUpBundle, madeUpVehicle } from '../support/madeUpContent';
import nativeSqlite from '../support/nativeSqlite';
import { reinstall } from '../support/updateScenario';

// One database for each release, all with the same records. `node dev/releaseDatabase.js VERSION` adds one.
const RELEASED = 'dev/fixtures/databases';
const INSTALLED = path.join(nativeSqlite.defaultDatabaseDirectory, DATABASE_NAME);

const read = (sql) => withDatabase((database) => database.getAllAsync(sql));
const readSchema = () => read('SELECT name, sql FROM sqlite_schema ORDER BY name');
const readHistory = () => listCheckRecords({ limit: 10, offset: 0 });

function withFile(file, job) {
  const database = new Database(file);
  const result = job(database);
  database.close();
  return result;
}

async function upgradeFrom(file) {
  await reinstall();
  copyFileSync(path.join(RELEASED, file), INSTALLED);
}

describe.each(readdirSync(RELEASED))('%s', (file) => {
  beforeEach(() => upgradeFrom(file));

  test("opens with all the user's records", async () => {
    expect(await listMyVehicles()).toMatchObject([
      {
        nickname: 'Commute scooter',
        vehicleId: 'q9001',
        manualCertificateNo: 'Q9001',
        purchaseDate: '2024-03-09',
        notes: 'Revisión en junio 🛴\nSecond line',
      },
      { nickname: 'Lost its model', vehicleId: null, formerVehicleId: 'q9999', label: null, doneSteps: [] },
    ]);
    expect(await readHistory()).toMatchObject([
      { isVehicleRemoved: true, shown: { state: 'fail' }, resultSummary: { pass: 0, fail: 1, unknown: 2 } },
      {
        isVehicleRemoved: false,
        shown: { nickname: 'Commute scooter', model: 'Zorzal Brisa 2', number: 'Q9001', state: 'pass' },
        townName: 'Madrid',
        resultSummary: { pass: 3, fail: 0, unknown: 0 },
      },
    ]);
    expect(await listRecentQueries()).toEqual(['ráfaga', 'q9001']);
  });

  test('keeps the notice that its owner had not dismissed, and adds none', async () => {
    const { vehicles } = await loadContent();
    expect(untoldChanges(await listMyVehicles(), vehicles)).toMatchObject([
      { kind: 'removed', affected: [{ nickname: 'Lost its model' }] },
    ]);
  });

  test('opens with its content', async () => {
    const { version, vehicles, rules, infractions, news } = madeUpBundle();
    expect(await loadContent()).toMatchObject({ bundle: { version }, vehicles, rules, infractions, news });
    expect(await searchMunicipalities('madrid')).toMatchObject([{ ineCode: '28079' }]);
  });

  test('ends with the schema of a fresh install', async () => {
    const migrated = await readSchema();
    await reinstall();
    expect(migrated).toEqual(await readSchema());
  });
});

test('the current version of the database is among the released ones', async () => {
  await reinstall();
  const versionOf = (file) =>
    withFile(path.join(RELEASED, file), (database) => database.pragma('user_version'));
  expect(readdirSync(RELEASED).map(versionOf)).toContainEqual(await read('PRAGMA user_version'));
});

test('the facts, ticks and answers that 1.1.0 added are kept', async () => {
  await upgradeFrom('release-1.1.0.db');
  expect((await listMyVehicles())[0]).toMatchObject({
    label: { identity: 'nameOnly', maxSpeedKmh: 25 },
    given: { seat: false },
    doneSteps: ['register'],
  });
  expect((await readHistory())[0].shown).toMatchObject({ nickname: 'Sold', answer: { code: 'notVmp' } });
});

describe('from 1.0.0', () => {
  beforeEach(() => upgradeFrom('release-1.0.0.db'));
  const storedBefore = (sql) => withFile(INSTALLED, (database) => database.exec(sql));

  test.each([
    ['a link', 'manualCertificateNo'],
    ['a number', 'vehicleId'],
  ])('the first update is reported for a vehicle saved with only %s', async (_kept, cleared) => {
    storedBefore(`UPDATE myVehicles SET ${cleared} = NULL, unlinkNoticePending = 0`);
    const updated = [madeUpVehicle({ certificateStatus: 'expired' })];
    expect(untoldChanges(await listMyVehicles(), updated)).toMatchObject([
      { kind: 'certificateEnded', before: { model: 'Brisa 2', aliases: [], certificateNo: 'Q9001' } },
    ]);
  });

  test('a pass that was shown with a doubt keeps it', async () => {
    storedBefore(`UPDATE checkRecords SET resultSummary = json_set(resultSummary, '$.warning', 'nameOnly')`);
    expect((await readHistory()).map(({ shown }) => shown.state)).toEqual(['fail', 'passIfSameModel']);
  });
});
