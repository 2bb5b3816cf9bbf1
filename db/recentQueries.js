import { withDatabase, withTransaction } from './connection.js';

const QUERIES_KEPT = 20;

// Ordered by rowid, which keeps rising when the clock is set back.
export const listRecentQueries = async () => {
  const rows = await withDatabase((database) =>
    database.getAllAsync('SELECT text FROM recentQueries ORDER BY rowid DESC'),
  );
  return rows.map((row) => row.text);
};

export const rememberQuery = (text, at) =>
  withTransaction(async (database) => {
    await database.runAsync('INSERT OR REPLACE INTO recentQueries (text, at) VALUES (?, ?)', [text, at]);
    await database.runAsync(
      'DELETE FROM recentQueries WHERE rowid NOT IN (SELECT rowid FROM recentQueries ORDER BY rowid DESC LIMIT ?)',
      QUERIES_KEPT,
    );
  });

export const forgetQueries = () => withDatabase((database) => database.runAsync('DELETE FROM recentQueries'));
