import { withDatabase } from './connection.js';

const rowsAsJson = (table) =>
  `(SELECT '[' || ifnull(group_concat(data, ',' ORDER BY position), '') || ']' FROM ${table}) AS ${table}`;

const SNAPSHOT = `
  SELECT *, ${['vehicles', 'rules', 'infractions', 'news'].map(rowsAsJson).join(', ')},
    (SELECT count(*) FROM municipalities) AS municipalityCount
  FROM contentBundle`;

/** All the content but the municipalities, as of one moment, or null while there is no catalog. */
export async function loadContent() {
  const snapshot = await withDatabase((database) => database.getFirstAsync(SNAPSHOT));
  if (!snapshot) return null;
  const { vehicles, rules, infractions, news, municipalityCount, changes, ...bundle } = snapshot;
  return {
    bundle: { ...bundle, changes: JSON.parse(changes) },
    vehicles: JSON.parse(vehicles),
    rules: JSON.parse(rules),
    infractions: JSON.parse(infractions),
    news: JSON.parse(news),
    municipalityCount,
  };
}

/** The version and etag that were committed with the content, or null. */
export const installedBundle = () =>
  withDatabase((database) => database.getFirstAsync('SELECT version, etag FROM contentBundle'));
