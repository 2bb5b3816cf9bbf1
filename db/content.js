import { CONTENT_TABLES } from '../domain/bundle/format.js';
import { withDatabase } from './connection.js';

const TABLES = CONTENT_TABLES.filter((table) => table !== 'municipalities');

const rowsAsJson = (table) =>
  `(SELECT '[' || ifnull(group_concat(data, ',' ORDER BY position), '') || ']' FROM ${table}) AS ${table}`;

const SNAPSHOT = `
  SELECT *, ${TABLES.map(rowsAsJson).join(', ')},
    (SELECT count(*) FROM municipalities) AS municipalityCount
  FROM contentBundle`;

/** All the content but the municipalities, as of one moment, or null while there is no catalog. */
export async function loadContent() {
  const snapshot = await withDatabase((database) => database.getFirstAsync(SNAPSHOT));
  if (!snapshot) return null;
  const { version, publishedAt, etag, downloadedAt, changes, municipalityCount } = snapshot;
  return {
    bundle: { version, publishedAt, etag, downloadedAt, changes: JSON.parse(changes) },
    ...Object.fromEntries(TABLES.map((table) => [table, JSON.parse(snapshot[table])])),
    municipalityCount,
  };
}

/** The version and etag that were committed with the content, or null. */
export const installedBundle = () =>
  withDatabase((database) => database.getFirstAsync('SELECT version, etag FROM contentBundle'));
