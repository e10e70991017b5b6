import { Kysely } from 'kysely';
import { migrate } from './migrate.js';

export const isPostgresUrl = (url) => /^postgres(ql)?:\/\//i.test(url);

/** Opens a `postgres://` address, a SQLite file's path or `:memory:`, and brings it up to date. */
export const openDatabase = async (url) => {
  // Only the driver in use is loaded, which keeps the other out of memory.
  const { createDialect } = await import(isPostgresUrl(url) ? './postgres.js' : './sqlite.js');
  const db = new Kysely({ dialect: createDialect(url) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
