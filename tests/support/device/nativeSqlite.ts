// Stands in for expo-sqlite's native module, with real SQLite files that are kept by name.
import { rmSync } from 'node:fs';
import Database from 'better-sqlite3';
import { closeAfterTests, locateDeviceDatabase } from '../sqlite';

/** Gives each `xSync` method the `xAsync` twin that the native module has. */
function addAsyncTwins(target) {
  for (const name of Object.getOwnPropertyNames(target).filter((key) => key.endsWith('Sync'))) {
    target[name.replace(/Sync$/, 'Async')] = async function (...args) {
      return this[name](...args);
    };
  }
  return target;
}

function toBindings(sql, values, positional) {
  const entries = Object.entries(values);
  if (!positional) return [Object.fromEntries(entries.map(([name, value]) => [name.slice(1), value]))];
  if (/\?\d/.test(sql))
    return [Object.fromEntries(entries.map(([index, value]) => [Number(index) + 1, value]))];
  return entries.map(([, value]) => value);
}

class NativeStatement {
  runSync(_database, primitives, blobs, positional) {
    const { prepared } = this;
    const bindings = toBindings(prepared.source, { ...primitives, ...blobs }, positional);
    if (!prepared.reader) {
      const { changes, lastInsertRowid } = prepared.run(...bindings);
      this.rows = [];
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    this.rows = prepared.raw().all(...bindings);
    return {
      changes: prepared.readonly ? 0 : this.rows.length,
      lastInsertRowId: 0,
      firstRowValues: this.rows.shift() ?? [],
    };
  }
  stepSync() {
    return this.rows.shift() ?? null;
  }
  getAllSync() {
    return this.rows.splice(0);
  }
  getColumnNamesSync() {
    return this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [];
  }
  finalizeSync() {
    this.rows = [];
  }
}

class NativeDatabase {
  constructor(databasePath) {
    this.file = databasePath === ':memory:' ? databasePath : locateDeviceDatabase(databasePath);
  }
  initSync() {
    this.connection = new Database(this.file);
    closeAfterTests(this.connection);
  }
  execSync(sql) {
    this.connection.exec(sql);
  }
  prepareSync(statement, sql) {
    statement.prepared = this.connection.prepare(sql);
  }
  isInTransactionSync() {
    return this.connection.inTransaction;
  }
  closeSync() {
    this.connection.close();
  }
}

addAsyncTwins(NativeStatement.prototype);
addAsyncTwins(NativeDatabase.prototype);

export default addAsyncTwins({
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsSync() {},
  deleteDatabaseSync(databasePath) {
    for (const suffix of ['', '-wal', '-shm'])
      rmSync(locateDeviceDatabase(databasePath) + suffix, { force: true });
  },
});
