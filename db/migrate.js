import content from './migrations/001-content.js';
import userRecords from './migrations/002-user-records.js';
import optionalContent from './migrations/003-optional-content.js';
import savedFacts from './migrations/004-saved-facts.js';
import townNames from './migrations/005-town-names.js';

// Append only: a migration's position, from 1, is the `user_version` that it leaves behind.
const MIGRATIONS = [content, userRecords, optionalContent, savedFacts, townNames];

export async function migrate(database) {
  const { user_version: installed } = await database.getFirstAsync('PRAGMA user_version');
  if (installed > MIGRATIONS.length) {
    throw new Error(`The database is version ${installed}; this app knows up to ${MIGRATIONS.length}.`);
  }
  for (let version = installed + 1; version <= MIGRATIONS.length; version++) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[version - 1]} PRAGMA user_version = ${version};`),
    );
  }
}
