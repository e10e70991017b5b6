import { existsSync } from 'node:fs';
import { isPostgresUrl, openDatabase } from '../database/open.js';
import { readSetting } from './settings.js';

/** Safe to print: a PostgreSQL address holds a password. */
export const databaseLabel = (url) => (isPostgresUrl(url) ? 'PostgreSQL' : url);

/** Opening a mistyped path would make an empty database there, and hide the mistake. */
export const refuseIfAbsent = (url) => {
  if (isPostgresUrl(url) || existsSync(url)) return;
  throw new Error(`There is no database at ${url}. Set DATABASE_URL to the one that serve uses.`);
};

export const connect = (url) =>
  openDatabase(url).catch(({ message, code }) => {
    // A host with several addresses fails with a code and no message.
    throw new Error(`Cannot use DATABASE_URL (${databaseLabel(url)}): ${message || code}`);
  });

export const withDatabase = async (work, { mayCreate = false } = {}) => {
  const url = readSetting('DATABASE_URL');
  if (!mayCreate) refuseIfAbsent(url);
  const db = await connect(url);
  try {
    return await work(db, url);
  } finally {
    await db.destroy();
  }
};
