import AsyncStorage from '@react-native-async-storage/async-storage';
import { defaultDatabaseDirectory, deleteDatabaseAsync } from 'expo-sqlite';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DATABASE_NAME, withDatabase } from '../../db/connection.js';
import { loadContent } from '../../db/content.js';
import { deleteMyVehicle, listMyVehicles } from '../../db/myVehicles.js';
import { CONTENT_TABLES } from '../../domain/bundle/format.js';
import { updateIfConnected, updateNow } from '../../stores/updateStore.js';
import { madeUpVehicle } from '../support/madeUpContent.js';
import { sqliteHooks } from '../support/nativeSqlite.js';
import { NEW, relaunch, saveLinkedVehicle, setUpUpdateScenario, status } from '../support/updateScenario.js';

const scenario = setUpUpdateScenario();

const DATABASE_FILE = path.join(defaultDatabaseDirectory, DATABASE_NAME);
const LARGE = {
  ...NEW,
  vehicles: Array.from({ length: 1500 }, (_row, index) =>
    madeUpVehicle({ id: `v${index}`, certificateNo: null }),
  ),
};

function failStatements(isDoomed) {
  sqliteHooks.beforeStatement = (sql) => {
    if (isDoomed(sql)) throw new Error('disk I/O error');
  };
}

describe('the database', () => {
  test('runs out of disk', async () => {
    await scenario.project.publish(LARGE);
    const limitPages = (pages) =>
      withDatabase((database) => database.execAsync(`PRAGMA max_page_count = ${pages}`));
    await limitPages(60);
    await updateNow();
    await limitPages(1_000_000);
    await scenario.expectHarmless({ code: 'storageFull' });
  });

  test('fails at each statement in turn', async () => {
    const statements = [];
    sqliteHooks.beforeStatement = (sql) => statements.push(sql);
    await updateNow();
    expect(statements.filter((sql) => sql.startsWith('BEGIN'))).toHaveLength(1);
    expect(statements.at(-1)).toBe('COMMIT');

    for (const doomed of statements.keys()) {
      await scenario.reset();
      let position = 0;
      failStatements(() => position++ === doomed);
      await updateNow();
      await scenario.expectHarmless({ code: 'storage' });
    }
  });

  test.each([
    ['the commit fails', ['COMMIT']],
    ['the rollback fails too', ['COMMIT', 'ROLLBACK']],
  ])(
    'keeps a vehicle saved meanwhile, and shows readers the old catalog, when %s',
    async (_fault, doomed) => {
      const before = await loadContent();
      const readings = [];
      // Each fails once, in the update. The save commits after it.
      const faultsLeft = new Set(doomed);
      let saving;
      failStatements((sql) => {
        if (CONTENT_TABLES.some((table) => sql.includes(`INSERT INTO ${table}`))) {
          readings.push(loadContent());
          saving ??= saveLinkedVehicle('meanwhile', 'q9002');
        }
        return faultsLeft.delete(sql);
      });
      await updateNow();
      await saving;
      expect(faultsLeft.size).toBe(0);
      expect(status().failure).toEqual({ code: 'storage' });
      expect(await Promise.all(readings)).toEqual(Array(4).fill(before));

      await relaunch();
      expect(await listMyVehicles()).toContainEqual(
        expect.objectContaining({ id: 'meanwhile', vehicleId: 'q9002' }),
      );
      sqliteHooks.beforeStatement = null;
      await deleteMyVehicle('meanwhile');
      await scenario.expectHarmless(null);
    },
  );

  test('shows a reader that arrives during a good update only the new catalog', async () => {
    let reading;
    sqliteHooks.beforeStatement = (sql) => {
      if (sql.includes('INSERT INTO rules')) reading = loadContent();
    };
    await updateNow();
    expect(await reading).toEqual(await loadContent());
    await scenario.expectWhollyNew();
  });
});

test.each(['INSERT INTO rules', 'UPDATE myVehicles', 'INSERT INTO contentBundle', 'COMMIT'])(
  'the process is killed before %s, and the app is opened again',
  async (statement) => {
    await relaunch();
    const untouched = readFileSync(DATABASE_FILE);
    const bundleFile = path.join(defaultDatabaseDirectory, 'bundle.json');
    writeFileSync(bundleFile, JSON.stringify(LARGE));

    const script = require.resolve('../support/installUntilKilled.js');
    const app = spawn(process.execPath, [script, defaultDatabaseDirectory, bundleFile, statement], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    app.stdout.once('data', () => app.kill('SIGKILL'));
    const [, signal] = await once(app, 'exit');

    expect(signal).toBe('SIGKILL');
    const wasHalfWritten = !readFileSync(DATABASE_FILE).equals(untouched);
    expect(wasHalfWritten).toBe(true);
    await scenario.expectHarmless(null);
  },
);

test('updates asked for at once, or while one is applied, are one update', async () => {
  const updates = [updateIfConnected(), updateNow()];
  sqliteHooks.beforeStatement = (sql) => sql === 'COMMIT' && updates.push(updateNow());
  await updates[0];
  expect(await Promise.all(updates)).toHaveLength(3);
  expect(scenario.project.requests).toHaveLength(2);
  await scenario.expectWhollyNew();
});

test('a clock set back neither hides a newer bundle nor shows a last check in the future', async () => {
  await relaunch();
  jest.useFakeTimers({ now: new Date('2020-01-01T00:00:00Z') });
  scenario.intercept('manifest', (response) => response.writeHead(500).end());
  await updateIfConnected();
  expect(status().lastCheckAt).toBeNull();

  scenario.project.intercept = null;
  await updateIfConnected();
  expect(status().lastCheckAt).toBe('2020-01-01T00:00:00.000Z');
  await scenario.expectWhollyNew();
});

describe('AsyncStorage', () => {
  const scramble = async () =>
    AsyncStorage.multiSet((await AsyncStorage.getAllKeys()).map((key) => [key, '{']));

  test.each([
    ['lost', () => AsyncStorage.clear()],
    ['scrambled', scramble],
  ])('is %s: nothing is downloaded again', async (_fault, spoil) => {
    await updateNow();
    await spoil();
    await relaunch();
    await updateIfConnected();
    expect(status().outcome).toBe('upToDate');
    expect(scenario.bundleRequests()).toHaveLength(1);
    await scenario.expectWhollyNew();
  });

  test('is ahead of the database: the database decides', async () => {
    const oldDatabase = readFileSync(DATABASE_FILE);
    await updateNow();
    await relaunch();
    writeFileSync(DATABASE_FILE, oldDatabase);
    await scenario.expectHarmless(null);
  });

  test('outlives the database: the catalog is downloaded again', async () => {
    await updateNow();
    await relaunch();
    await deleteDatabaseAsync(DATABASE_NAME);
    await updateIfConnected();
    expect((await loadContent()).bundle.version).toBe(NEW.version);
  });

  test('cannot be written: the update still counts', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await updateNow();
    expect(status()).toMatchObject({ outcome: 'updated', failure: null });
    await scenario.expectWhollyNew();
  });
});
