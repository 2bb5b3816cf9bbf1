// Installs a bundle with the app's own code, and stops before a given statement so that a test can kill it.
import { readFileSync, rmSync } from 'node:fs';
import { register } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

import nativeSqlite, { sqliteHooks } from './nativeSqlite.js';

const [databaseDirectory, bundleFile, stopBefore] = process.argv.slice(2);
rmSync(nativeSqlite.defaultDatabaseDirectory, { recursive: true });
nativeSqlite.defaultDatabaseDirectory = databaseDirectory;

register('./nodeModuleHooks.js', import.meta.url);
const { withDatabase } = await import('../../db/connection.js');
const { installRelease } = await import('../../services/bundleInstall.js');

// With so small a cache, uncommitted pages reach the database file, as a large update's do.
await withDatabase((database) => database.execAsync('PRAGMA cache_size = 10'));

sqliteHooks.beforeStatement = async (sql) => {
  if (!sql.includes(stopBefore)) return;
  console.log('stopped');
  await sleep(60_000);
};

const body = readFileSync(bundleFile);
const { version, publishedAt } = JSON.parse(body);
await installRelease({ manifest: { version, publishedAt, etag: 'killed', url: bundleFile }, body }, () => {});
