import Constants from 'expo-constants';

import { CONTENT_TABLES } from '../domain/bundle/format.js';
import { KNOWN_FIELDS, withKnownFields } from '../domain/bundle/knownFields.js';
import { withDatabase } from './connection.js';

const TABLES = CONTENT_TABLES.filter((table) => table !== 'municipalities');

const rowsAsJson = (table) =>
  `(SELECT '[' || ifnull(group_concat(data, ',' ORDER BY position), '') || ']' FROM ${table}) AS ${table}`;

const SNAPSHOT = `
  SELECT *, ${TABLES.map(rowsAsJson).join(', ')},
    (SELECT count(*) FROM municipalities) AS municipalityCount
  FROM contentBundle`;

/**
 * Stored with the content, since an app drops the fields that it does not know. It changes by itself with
 * each release and each change to a schema, so there is no number to remember to raise.
 */
export const thisInstaller = () => `${Constants.expoConfig?.version} ${KNOWN_FIELDS}`;

/** All the content but the municipalities, as of one moment, or null while there is no catalog. */
export async function loadContent() {
  const snapshot = await withDatabase((database) => database.getFirstAsync(SNAPSHOT));
  if (!snapshot) return null;
  const { version, publishedAt, etag, downloadedAt, changes, installer, municipalityCount } = snapshot;
  const rowsOf = (table) => {
    const rows = JSON.parse(snapshot[table]);
    return installer === thisInstaller() ? rows : rows.map((row) => withKnownFields(table, row));
  };
  return {
    bundle: { version, publishedAt, etag, downloadedAt, changes: JSON.parse(changes) },
    ...Object.fromEntries(TABLES.map((table) => [table, rowsOf(table)])),
    municipalityCount,
  };
}

/** The installed version and etag, or null. `isComplete` is false if another version of the app stored it. */
export async function installedBundle() {
  const row = await withDatabase((database) => database.getFirstAsync('SELECT * FROM contentBundle'));
  return row && { version: row.version, etag: row.etag, isComplete: row.installer === thisInstaller() };
}

/** Each installed table as it was published, by name. None if another version of the app stored them. */
export async function installedTables() {
  const rows = await withDatabase((database) =>
    database.getAllAsync(
      'SELECT name, published FROM publishedTables, contentBundle WHERE installer = ?',
      thisInstaller(),
    ),
  );
  return Object.fromEntries(rows.map(({ name, published }) => [name, published]));
}
