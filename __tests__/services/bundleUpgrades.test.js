import Constants from 'expo-constants';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { DATABASE_NAME, withDatabase } from '../../db/connection.js';
import { loadContent } from '../../db/content.js';
import { validateBundle } from '../../domain/bundle/validate.js';
import { updateNow } from '../../stores/updateStore.js';
import { madeUpBundle, madeUpRule } from '../support/madeUpContent.js';
import { NEW, OLD, reinstall, relaunch, setUpUpdateScenario, status } from '../support/updateScenario.js';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '7.0.0' } } }));

const scenario = setUpUpdateScenario();

async function upgradeApp() {
  Constants.expoConfig.version += '1';
  await relaunch();
}

test('a bundle with rules from a later format installs, and they are marked', async () => {
  const later = [
    madeUpRule({ id: 'town', appliesTo: { municipalities: ['08019'] } }),
    madeUpRule({ id: 'range', operator: 'between', value: [6, 25] }),
    madeUpRule({ id: 'tip', kind: 'advice', translations: { ca: { title: 'Consell' } } }),
  ];
  await scenario.project.publish({ ...NEW, rules: [...NEW.rules, ...later], tolls: [{ id: 'new-table' }] });
  await updateNow();
  const { rules } = await loadContent();
  expect(rules.map(({ unsupported }) => unsupported)).toEqual([undefined, true, true, true]);
  expect(rules[3].translations.ca.title).toBe('Consell');

  await upgradeApp();
  expect((await loadContent()).rules).toEqual(rules);
});

describe('an upgraded app', () => {
  let whole;
  beforeEach(async () => {
    await updateNow();
    whole = await loadContent();
    await withDatabase((database) =>
      database.execAsync(`UPDATE vehicles SET data = json_remove(data, '$.massKg')`),
    );
    await upgradeApp();
    scenario.project.requests.length = 0;
  });

  test('installs the live bundle again, once, and gets the fields that its older self dropped', async () => {
    await updateNow();
    expect(await loadContent()).toEqual(whole);
    await updateNow();
    expect(status().outcome).toBe('upToDate');
    expect(scenario.bundleRequests()).toHaveLength(1);
  });

  test('keeps its content, and keeps trying, until that succeeds', async () => {
    scenario.intercept('bundle', (response) => response.writeHead(500).end());
    await updateNow();
    expect((await loadContent()).vehicles).toEqual(whole.vehicles.map((row) => ({ ...row, massKg: null })));

    scenario.project.intercept = null;
    await relaunch();
    await updateNow();
    expect(await loadContent()).toEqual(whole);
  });

  test('still takes no older version', async () => {
    await scenario.project.publish(OLD);
    await updateNow();
    expect(status().failure).toEqual({ code: 'replayed' });
    expect((await loadContent()).bundle.version).toBe(NEW.version);
  });
});

describe('a database of release 1.0.0', () => {
  beforeEach(async () => {
    await reinstall();
    copyFileSync(
      'dev/fixtures/databases/release-1.0.0.db',
      path.join(defaultDatabaseDirectory, DATABASE_NAME),
    );
  });

  test('has every table and field of this version before any download', async () => {
    const { version, publishedAt, municipalities, ...tables } = validateBundle(madeUpBundle()).bundle;
    const { bundle, municipalityCount, ...loaded } = await loadContent();
    expect(loaded).toEqual(tables);
    expect([bundle.version, municipalityCount]).toEqual([version, municipalities.length]);
  });

  test('learns that a rule had a condition which 1.0.0 dropped', async () => {
    const live = madeUpBundle();
    live.rules[0].appliesTo = { municipalities: ['08019'] };
    await scenario.project.publish(live);
    await updateNow();
    expect((await loadContent()).rules[0].unsupported).toBe(true);
  });
});
