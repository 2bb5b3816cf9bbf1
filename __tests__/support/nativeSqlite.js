// Stands in for expo-sqlite's native module only: its JavaScript layer and SQLite itself stay real.
import Database from 'better-sqlite3';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

/** Set `beforeStatement = (sql) => …` to watch the statements, or to make one fail or wait. */
export const sqliteHooks = { beforeStatement: null };

// A device runs each statement on another thread, so other JavaScript gets a turn before the answer.
async function handOver(sql) {
  await nextTurn();
  await sqliteHooks.beforeStatement?.(sql);
}

class NativeDatabase {
  constructor(file) {
    this.file = file;
  }
  async initAsync() {
    // No busy timeout and no foreign keys, as on a device.
    this.sqlite = new Database(this.file, { timeout: 0 });
    this.sqlite.pragma('foreign_keys = OFF');
  }
  async execAsync(sql) {
    await handOver(sql);
    this.sqlite.exec(sql);
  }
  async prepareAsync(statement, sql) {
    statement.prepared = this.sqlite.prepare(sql);
  }
  async isInTransactionAsync() {
    return this.sqlite.inTransaction;
  }
  async closeAsync() {
    this.sqlite.close();
  }
}

class NativeStatement {
  async runAsync(_database, values, blobs, byPosition) {
    await handOver(this.prepared.source);
    const entries = Object.entries({ ...values, ...blobs });
    const parameters = byPosition
      ? entries.map(([, value]) => value)
      : [Object.fromEntries(entries.map(([name, value]) => [name.slice(1), value]))];
    const { reader } = this.prepared;
    this.rows = reader ? this.prepared.raw().all(...parameters) : [];
    const { changes = 0, lastInsertRowid = 0 } = reader ? {} : this.prepared.run(...parameters);
    return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: this.rows.shift() ?? [] };
  }
  async getColumnNamesAsync() {
    return this.prepared.reader ? this.prepared.columns().map((column) => column.name) : [];
  }
  async stepAsync() {
    return this.rows.shift() ?? null;
  }
  async getAllAsync() {
    return this.rows.splice(0);
  }
  async finalizeAsync() {}
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: mkdtempSync(path.join(tmpdir(), 'rodavia-sqlite-')),
  async ensureDatabasePathExistsAsync() {},
  async deleteDatabaseAsync(file) {
    rmSync(file, { force: true });
  },
};
