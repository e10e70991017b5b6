import { Kysely } from 'kysely';
import { MINUTE_MS } from '#rules';
import { migrate } from './migrate.js';

/** How long a request waits for a lock or a statement. The app gives up after twelve seconds. */
export const REQUEST_PATIENCE_MS = 6000;

/** A command or an upgrade has nobody waiting on it, and may itself be long. */
export const COMMAND_PATIENCE_MS = 10 * MINUTE_MS;

export const isPostgresUrl = (url) => /^postgres(ql)?:\/\//i.test(url);

/**
 * Connects to a `postgres://` address, a SQLite file's path or `:memory:`, and changes nothing.
 * On SQLite, `onLongWait()` hears when another process has held the write lock for a while.
 */
export const connectDatabase = async (url, options) => {
  // Only the driver in use is loaded, which keeps the other out of memory.
  const { createDialect } = await import(isPostgresUrl(url) ? './postgres.js' : './sqlite.js');
  return new Kysely({
    dialect: createDialect(url, { patienceMs: COMMAND_PATIENCE_MS, ...options }),
  });
};

/** Connects, and brings the database up to date. */
export const openDatabase = async (url, options) => {
  const db = await connectDatabase(url, options);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
