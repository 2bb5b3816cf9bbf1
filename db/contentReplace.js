import { CONTENT_TABLES, countRows, idField } from '../domain/bundle/format.js';
import { municipalitySearchKey } from '../domain/municipalityNames.js';
import { withTransaction } from './connection.js';

// A statement takes its rows as one JSON array. The UI runs while SQLite works on it, with no timer needed.
const ROWS_PER_STATEMENT = 1000;

const AS_DOCUMENT = { columns: ['id', 'data'], valuesOf: (row) => [row.id, row] };
const AS_MUNICIPALITY = {
  columns: [
    'ineCode',
    'name',
    'province',
    'verified',
    'verifiedAt',
    'localRules',
    'sourceRef',
    'translations',
    'searchKey',
  ],
  valuesOf: (row) => [
    row.ineCode,
    row.name,
    row.province,
    row.verified,
    row.verifiedAt,
    row.localRules,
    row.sourceRef,
    row.translations,
    municipalitySearchKey(row.name),
  ],
};

const FOLLOW_CATALOG = `
  UPDATE myVehicles SET formerVehicleId = vehicleId, vehicleId = NULL, unlinkNoticePending = 1
  WHERE vehicleId IS NOT NULL AND vehicleId NOT IN (SELECT id FROM vehicles);
  UPDATE myVehicles SET vehicleId = formerVehicleId, formerVehicleId = NULL, unlinkNoticePending = 0
  WHERE vehicleId IS NULL AND formerVehicleId IN (SELECT id FROM vehicles);`;

/** `runAsync`, keeping the cause: in the browser it reports any failure as "Error finalizing statement". */
async function run(database, sql, ...values) {
  const statement = await database.prepareAsync(sql);
  try {
    return (await statement.executeAsync(values)).changes;
  } finally {
    await statement.finalizeAsync().catch(() => {});
  }
}

function upsertStatement(table, columns) {
  const [key, ...others] = columns;
  const stored = others.join(', ');
  const incoming = others.map((column) => `excluded.${column}`).join(', ');
  // Without a WHERE, SQLite would read ON as the start of a join.
  return `
    INSERT INTO ${table} (${key}, ${stored})
    SELECT ${columns.map((_column, index) => `value->>${index}`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (${key}) DO UPDATE SET (${stored}) = (${incoming}) WHERE (${stored}) IS NOT (${incoming})`;
}

/** Leaves exactly `rows` in the table. Only those that differ are written, which also counts them. */
async function replaceTable(database, table, rows, onRowsDone) {
  const layout = table === 'municipalities' ? AS_MUNICIPALITY : AS_DOCUMENT;
  const key = idField(table);
  const ids = JSON.stringify(rows.map((row) => row[key]));

  const removed = await run(
    database,
    `DELETE FROM ${table} WHERE ${key} NOT IN (SELECT value FROM json_each(?))`,
    ids,
  );
  const { kept } = await database.getFirstAsync(`SELECT count(*) AS kept FROM ${table}`);

  const upsert = upsertStatement(table, layout.columns);
  let written = 0;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    written += await run(database, upsert, JSON.stringify(batch.map(layout.valuesOf)));
    onRowsDone(batch.length);
  }
  if (layout === AS_DOCUMENT) {
    await run(
      database,
      `UPDATE ${table} SET position = listed.key FROM json_each(?) AS listed
       WHERE ${table}.id = listed.value AND position IS NOT listed.key`,
      ids,
    );
  }
  const added = rows.length - kept;
  return { added, changed: written - added, removed };
}

/**
 * In one transaction: replaces the content with a validated bundle's, records the bundle, unlinks the saved
 * vehicles whose entry is gone and relinks those whose entry is back.
 */
export const replaceContent = (bundle, { etag, downloadedAt }, onProgress) =>
  withTransaction(async (database) => {
    const total = countRows(bundle);
    let done = 0;
    const changes = {};
    for (const table of CONTENT_TABLES) {
      changes[table] = await replaceTable(database, table, bundle[table], (count) =>
        onProgress?.((done += count) / total),
      );
    }
    await database.execAsync(`${FOLLOW_CATALOG} DELETE FROM contentBundle;`);
    await run(
      database,
      'INSERT INTO contentBundle (version, publishedAt, etag, downloadedAt, changes) VALUES (?, ?, ?, ?, ?)',
      bundle.version,
      bundle.publishedAt,
      etag,
      downloadedAt,
      JSON.stringify(changes),
    );
  });
