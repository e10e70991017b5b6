import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import pg from 'pg';
import { scratchFolder } from './scratchFolder.js';

const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

export const newDatabaseIn = async (clusterUrl) => {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return Object.assign(new URL(clusterUrl), { pathname: name }).href;
};

/** With TEST_POSTGRES_URL set, a new database in that cluster; otherwise SQLite in memory. */
export const emptyDatabaseUrl = async () =>
  POSTGRES_URL ? newDatabaseIn(POSTGRES_URL) : ':memory:';

/** In a folder that does not exist yet. */
export const sqliteFile = () => join(scratchFolder(), 'new folder', 'gym.sqlite');

/** As `emptyDatabaseUrl`, for a database that a second connection can open too. */
export const lastingDatabaseUrl = async () => (POSTGRES_URL ? emptyDatabaseUrl() : sqliteFile());
