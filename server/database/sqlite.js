import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';
import { GroupCommitDriver } from './sqliteDriver.js';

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
  return sqlite;
};

const bindable = (parameters) =>
  parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));

/** SQLite has no booleans, so they go in as 0 or 1 and come back by the column's declared type. */
const withBooleans = (statement) => {
  const flags = statement.reader
    ? statement.columns().filter(({ type }) => type?.toLowerCase() === 'boolean')
    : [];
  return {
    reader: statement.reader,
    run: (parameters) => statement.run(bindable(parameters)),
    all: (parameters) => {
      const rows = statement.all(bindable(parameters));
      for (const row of rows) for (const { name } of flags) row[name] = row[name] === 1;
      return rows;
    },
  };
};

const withStatementCache = (sqlite) => {
  const statements = new Map();
  return {
    prepare: (sql) => {
      if (!statements.has(sql)) statements.set(sql, withBooleans(sqlite.prepare(sql)));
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

export const createDialect = (path) => {
  const config = { database: withStatementCache(connect(path)) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new GroupCommitDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
};
