// Stands in for expo-sqlite's native module only: its JavaScript layer and SQLite itself stay real.
import Database from 'better-sqlite3';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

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
