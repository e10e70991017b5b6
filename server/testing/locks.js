import Database from 'better-sqlite3';
import pg from 'pg';
import { isPostgresUrl } from '../database/open.js';

const lockPostgres = async (url, table) => {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`begin; lock table "${table}"`);
  return () => client.end();
};

const lockSqlite = (file) => {
  const sqlite = new Database(file).exec('begin immediate');
  return () => sqlite.close();
};

/**
 * Runs `work()` while a lock is held as another process would hold it. On PostgreSQL every use of
 * `table` waits. On SQLite every write does.
 */
export const whileLocked = async (url, table, work) => {
  const unlock = await (isPostgresUrl(url) ? lockPostgres(url, table) : lockSqlite(url));
  try {
    return await work();
  } finally {
    await unlock();
  }
};
