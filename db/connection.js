import { openDatabaseAsync } from 'expo-sqlite';

import { OPTIONAL_TABLES } from '../domain/bundle/format.js';
import { createSerialQueue } from '../utils/serialQueue.js';
import { migrate } from './migrate.js';

export const DATABASE_NAME = 'rodavia.db';

// They all have one shape, so a new one needs no migration.
const ADD_OPTIONAL_TABLES = OPTIONAL_TABLES.map(
  (table) =>
    `CREATE TABLE IF NOT EXISTS ${table} (id TEXT PRIMARY KEY NOT NULL, position INTEGER, data TEXT NOT NULL);`,
).join('');

const enqueue = createSerialQueue();

let database = null;

async function open() {
  const opened = await openDatabaseAsync(DATABASE_NAME);
  try {
    await migrate(opened);
    await opened.execAsync(ADD_OPTIONAL_TABLES);
  } catch (error) {
    await opened.closeAsync();
    throw error;
  }
  return opened;
}

async function close() {
  const closing = database;
  database = null;
  await closing?.closeAsync();
}

/**
 * Runs a job alone on the one connection. expo-sqlite lets any query join an open transaction, so without
 * the queue a read could see emptied tables and a write could be rolled back with a failed update.
 * A job must not call `withDatabase`: it would wait for itself.
 */
export const withDatabase = (job) => enqueue(async () => job((database ??= await open())));

export const closeDatabase = () => enqueue(close);

async function rollBack() {
  try {
    await database.execAsync('ROLLBACK');
  } catch {
    // Either SQLite has rolled back by itself, or closing will. No later job may join the transaction.
    await close().catch(() => {});
  }
}

/**
 * A job that is kept whole or not at all. Unlike `withTransactionAsync`, it rejects with the job's own error
 * when a full disk has already ended the transaction.
 */
export const withTransaction = (job) =>
  withDatabase(async () => {
    try {
      await database.execAsync('BEGIN IMMEDIATE');
      await job(database);
      await database.execAsync('COMMIT');
    } catch (error) {
      await rollBack();
      throw error;
    }
  });
