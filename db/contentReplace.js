import { CONTENT_TABLES, countRows, idField } from '../domain/bundle/format.js';
import { withTransaction } from './connection.js';
import { thisInstaller } from './content.js';
import { municipalityTuples } from './municipalityTuples.js';
import { FOLLOW_CATALOG } from './myVehicles.js';

// A statement takes its rows as one JSON array. The UI runs while SQLite works on it, with no timer needed.
const ROWS_PER_STATEMENT = 1000;
const NO_CHANGES = { added: 0, changed: 0, removed: 0 };

/** `runAsync`, keeping the cause: in the browser it reports any failure as "Error finalizing statement". */
async function run(database, sql, ...values) {
  const statement = await database.prepareAsync(sql);
  try {
    return (await statement.executeAsync(values)).changes;
  } finally {
    await statement.finalizeAsync().catch(() => {});
  }
}

/**
 * The table's columns, and its rows as groups of equally long tuples. Columns left out take their default.
 * Rows are numbered from `firstPosition`, unless that is null.
 */
function toTuples(table, rows, firstPosition) {
  if (table === 'municipalities') return municipalityTuples(rows);
  return firstPosition === null
    ? { columns: ['id', 'data'], groups: [rows.map((row) => [row.id, row])] }
    : {
        columns: ['id', 'position', 'data'],
        groups: [rows.map((row, index) => [row.id, firstPosition + index, row])],
      };
}

/** Writes the tuples that are new or differ from what is stored, and gives their number. */
function upsert(database, table, columns, tuples) {
  const given = columns.slice(0, tuples[0].length);
  const [key, ...stored] = columns;
  const incoming = stored.map((column) => `excluded.${column}`);
  // Without a WHERE, SQLite would read ON as the start of a join.
  return run(
    database,
    `INSERT INTO ${table} (${given})
     SELECT ${given.map((_column, index) => `value->>${index}`)} FROM json_each(?) WHERE true
     ON CONFLICT (${key}) DO UPDATE SET (${stored}) = (${incoming}) WHERE (${stored}) IS NOT (${incoming})`,
    JSON.stringify(tuples),
  );
}

/** Writes `rows`, leaves only the rows of the revision, in its order, and counts what that changed. */
async function reviseTable(database, table, rows, { ids, published }, onRowsDone) {
  const countStored = async () => (await database.getFirstAsync(`SELECT count(*) AS n FROM ${table}`)).n;
  const runOnIds = (sql) => run(database, sql, JSON.stringify(ids));

  const countBefore = await countStored();
  const wasEmpty = countBefore === 0;
  let written = 0;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const { columns, groups } = toTuples(table, batch, wasEmpty ? start : null);
    for (const tuples of groups) {
      if (tuples.length > 0) written += await upsert(database, table, columns, tuples);
    }
    onRowsDone(batch.length);
  }
  await run(database, 'REPLACE INTO publishedTables (name, published) VALUES (?, ?)', table, published);
  if (wasEmpty) return { ...NO_CHANGES, added: written };

  const added = (await countStored()) - countBefore;
  const removed = countBefore + added - ids.length;

  if (removed > 0) {
    await runOnIds(`DELETE FROM ${table} WHERE ${idField(table)} NOT IN (SELECT value FROM json_each(?))`);
  }
  if (table !== 'municipalities') {
    await runOnIds(`
      UPDATE ${table} SET position = listed.key FROM json_each(?) AS listed
      WHERE ${table}.id = listed.value AND position IS NOT listed.key`);
  }
  return { added, changed: written - added, removed };
}

async function recordBundle(database, { version, publishedAt }, { etag, downloadedAt }, changes) {
  // The same bundle installed again is no news: it keeps its date and its list of changes.
  const sameBundle = 'UPDATE contentBundle SET installer = ? WHERE version = ? AND etag = ?';
  if (await run(database, sameBundle, thisInstaller(), version, etag)) return;
  await database.execAsync('DELETE FROM contentBundle');
  await run(
    database,
    'INSERT INTO contentBundle (version, publishedAt, etag, downloadedAt, changes, installer) VALUES (?, ?, ?, ?, ?, ?)',
    version,
    publishedAt,
    etag,
    downloadedAt,
    JSON.stringify(changes),
    thisInstaller(),
  );
}

/**
 * In one transaction: revises the tables that differ, lets saved vehicles follow the catalog and records the
 * bundle. `bundle` and `revisions` are what validation gives when it is told the installed tables.
 */
export const replaceContent = ({ bundle, revisions }, receipt, onProgress) =>
  withTransaction(async (database) => {
    const total = countRows(bundle);
    let done = 0;
    const onRowsDone = (count) => onProgress?.((done += count) / total);
    const changes = {};
    for (const table of CONTENT_TABLES) {
      changes[table] = revisions[table]
        ? await reviseTable(database, table, bundle[table], revisions[table], onRowsDone)
        : NO_CHANGES;
    }
    if (revisions.vehicles) await database.execAsync(FOLLOW_CATALOG);
    await recordBundle(database, bundle, receipt, changes);
  });
