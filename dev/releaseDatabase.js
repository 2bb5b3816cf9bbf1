// Writes the database that the migration tests keep for a release, with the app's own code.
// Usage: node dev/releaseDatabase.js 1.1.0
import { copyFileSync, readdirSync, rmSync } from 'node:fs';
import { register } from 'node:module';
import path from 'node:path';

import { madeUpBundle, madeUpVehicle } from '../__tests__/support/madeUpContent.js';
import nativeSqlite from '../__tests__/support/nativeSqlite.js';
import { validateBundle } from '../domain/bundle/validate.js';
import { draftFromClues } from '../domain/savedVehicle.js';

const FOLDER = 'dev/fixtures/databases';
const at = (hour) => `2027-01-07T0${hour}:00:00.000Z`;
const answer = (code, tone, en, es) => ({
  code,
  tone,
  wording: { en: { headline: en, text: 'Made up.' }, es: { headline: es, text: 'Inventado.' } },
});

const [version = ''] = process.argv.slice(2);
const file = `release-${version}.db`;
const isEarlier = (other) => file.localeCompare(other, 'en', { numeric: true }) < 0;
if (!/^\d+\.\d+\.\d+$/.test(version) || readdirSync(FOLDER).some(isEarlier)) {
  console.error('Give the version being released, such as 1.1.0. An earlier release keeps its database.');
  process.exit(1);
}

register('../__tests__/support/nodeModuleHooks.js', import.meta.url);
const { saveCheckRecord } = await import('../db/checkRecords.js');
const { closeDatabase, DATABASE_NAME } = await import('../db/connection.js');
const { replaceContent } = await import('../db/contentReplace.js');
const { saveMyVehicle } = await import('../db/myVehicles.js');
const { rememberQuery } = await import('../db/recentQueries.js');

const validated = validateBundle(madeUpBundle(), { installed: {} });
await replaceContent(validated, { etag: 'fixture', downloadedAt: at(0) });

const clues = {
  vehicleId: 'q9001',
  purchaseDate: '2024-03-09',
  label: { identity: 'nameOnly', name: 'Zorzal Brisa 2', maxSpeedKmh: 25 },
  given: { plateNumber: 'Q9001', seat: false },
};
await saveMyVehicle(
  {
    ...draftFromClues(clues, validated.bundle.vehicles),
    id: 'commute',
    nickname: 'Commute scooter',
    notes: 'Revisión en junio 🛴\nSecond line',
    doneSteps: ['register'],
  },
  at(1),
);
const removedModel = madeUpVehicle({ id: 'q9999', certificateNo: 'Q9999', model: 'Ocaso', aliases: [] });
await saveMyVehicle(
  { ...draftFromClues({ vehicleId: 'q9999' }, [removedModel]), id: 'lost', nickname: 'Lost its model' },
  at(2),
);

await saveCheckRecord(
  {
    id: 'passed',
    vehicleId: 'q9001',
    myVehicleId: 'commute',
    ineCode: '28079',
    resultSummary: { pass: 3, fail: 0, unknown: 0 },
    shown: {
      nickname: 'Commute scooter',
      model: 'Zorzal Brisa 2',
      number: 'Q9001',
      state: 'pass',
      answer: answer('certified', 'success', 'Certified', 'Certificado'),
    },
  },
  at(3),
);
await saveCheckRecord(
  {
    id: 'failed',
    vehicleId: null,
    myVehicleId: 'deleted',
    ineCode: null,
    resultSummary: { pass: 0, fail: 1, unknown: 2 },
    shown: {
      nickname: 'Sold',
      model: null,
      number: null,
      state: 'fail',
      answer: answer('notVmp', 'error', 'Not a VMP', 'No es un VMP'),
    },
  },
  at(4),
);
await rememberQuery('q9001', at(4));
await rememberQuery('ráfaga', at(5));

await closeDatabase();
copyFileSync(path.join(nativeSqlite.defaultDatabaseDirectory, DATABASE_NAME), path.join(FOLDER, file));
rmSync(nativeSqlite.defaultDatabaseDirectory, { recursive: true });
console.log(`Wrote ${FOLDER}/${file}.`);
