import { copyFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { listCheckRecords } from '../../db/checkRecords';
import { DATABASE_NAME, withDatabase } from '../../db/connection';
import { loadContent } from '../../db/content';
import { searchMunicipalities } from '../../db/municipalities';
import { listMyVehicles } from '../../db/myVehicles';
import { listRecentQueries } from '../../db/recentQueries';
import { validateBundle } from '../../domain/bundle/validate';
import { madeUpBundle } from '../support/madeUpContent';
import nativeSqlite from '../support/nativeSqlite';
import { reinstall } from '../support/updateScenario';

// One database for each released format, all with the same records. Never edit or remove one.
const RELEASED = 'dev/fixtures/databases';

const readSchema = () =>
  withDatabase((database) => database.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name'));

describe.each(readdirSync(RELEASED))('%s', (file) => {
  beforeEach(async () => {
    await reinstall();
    copyFileSync(path.join(RELEASED, file), path.join(nativeSqlite.defaultDatabaseDirectory, DATABASE_NAME));
  });

  test("opens with all the user's records", async () => {
    expect(await listMyVehicles()).toMatchObject([
      {
        nickname: 'Commute scooter',
        vehicleId: 'q9001',
        manualCertificateNo: 'Q9001',
        purchaseDate: '2024-03-09',
        notes: 'Revisión en junio 🛴\nSecond line',
      },
      { nickname: 'Lost its model', vehicleId: null, formerVehicleId: 'q9999', unlinkNoticePending: 1 },
    ]);
    expect(await listCheckRecords({ limit: 10, offset: 0 })).toMatchObject([
      { myVehicleId: expect.any(String), nickname: null, resultSummary: { pass: 0, fail: 1, unknown: 2 } },
      {
        nickname: 'Commute scooter',
        municipalityName: 'Madrid',
        resultSummary: { pass: 3, fail: 0, unknown: 0 },
      },
    ]);
    expect(await listRecentQueries()).toEqual(['ráfaga', 'q9001']);
  });

  test('opens with its content, as this version would have stored it', async () => {
    const { version, vehicles, rules, infractions, news } = validateBundle(madeUpBundle()).bundle;
    expect(await loadContent()).toMatchObject({ bundle: { version }, vehicles, rules, infractions, news });
    expect(await searchMunicipalities('madrid')).toMatchObject([{ ineCode: '28079' }]);
  });

  test('ends with the schema of a fresh install', async () => {
    const migrated = await readSchema();
    await reinstall();
    expect(migrated).toEqual(await readSchema());
  });
});
