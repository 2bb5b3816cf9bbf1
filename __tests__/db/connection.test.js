import { withDatabase } from '../../db/connection.js';
import { listMyVehicles } from '../../db/myVehicles.js';
import { sqliteHooks } from '../support/nativeSqlite.js';
import { reinstall, relaunch, saveLinkedVehicle } from '../support/updateScenario.js';

beforeEach(reinstall);

test('a failed job does not hold up the next', async () => {
  const failing = withDatabase((database) => database.execAsync('nonsense'));
  const next = listMyVehicles();
  await expect(failing).rejects.toMatchObject({ message: expect.stringContaining('syntax error') });
  expect(await next).toEqual([]);
});

test('a migration that was interrupted is run again', async () => {
  let commits = 0;
  sqliteHooks.beforeStatement = (sql) => {
    if (sql === 'COMMIT' && ++commits === 2) throw new Error('disk I/O error');
  };
  await expect(listMyVehicles()).rejects.toThrow('disk I/O error');
  await saveLinkedVehicle('mine', null);
  await relaunch();
  expect(await listMyVehicles()).toHaveLength(1);
});

test('a database from a later app is refused', async () => {
  await withDatabase((database) => database.execAsync('PRAGMA user_version = 999'));
  await relaunch();
  await expect(listMyVehicles()).rejects.toThrow('version 999');
});
