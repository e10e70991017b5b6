import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';
import { GroupCommitDriver } from './sqliteDriver.js';

const STATEMENTS_KEPT = 300;

const connect = (path) => {
  if (path !== ':memory:') mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const sqlite = new Database(path);
  sqlite.pragma('journal_mode = WAL');
  // In WAL mode, anything less lets a power cut take back a commit that was acknowledged.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  // In KB, and a quarter of the default. The system caches the file anyway.
  sqlite.pragma('cache_size = -4000');
  // SQLite's own wait for a lock stops the whole process, so the driver does the waiting.
  sqlite.pragma('busy_timeout = 0');
  return sqlite;
};

const bindable = (parameters) =>
  parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));

const restoreBooleans = (rows, columns) => {
  for (const { name } of columns.filter(({ type }) => type?.toLowerCase() === 'boolean')) {
    for (const row of rows) if (row[name] !== null) row[name] = row[name] !== 0;
  }
  return rows;
};

/** SQLite has no booleans, so they go in as 0 or 1 and come back by the column's declared type. */
const withBooleans = (statement) => ({
  reader: statement.reader,
  run: (parameters) => statement.run(bindable(parameters)),
  all: (parameters) => {
    const rows = statement.all(bindable(parameters));
    return rows.length > 0 ? restoreBooleans(rows, statement.columns()) : rows;
  },
});

// SQLite prepares a kept statement again by itself when a table has changed.
const withStatementCache = (sqlite) => {
  const statements = new Map();
  return {
    prepare: (sql) => {
      if (!statements.has(sql)) {
        if (statements.size === STATEMENTS_KEPT) statements.clear();
        statements.set(sql, withBooleans(sqlite.prepare(sql)));
      }
      return statements.get(sql);
    },
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
};

class AtomicMigrationAdapter extends SqliteAdapter {
  // Kysely assumes not, and a crash would then leave half a migration behind.
  get supportsTransactionalDdl() {
    return true;
  }
}

export const createDialect = (path, options) => {
  const config = { database: withStatementCache(connect(path)) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new GroupCommitDriver(config, options),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
};
