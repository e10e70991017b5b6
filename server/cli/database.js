import { existsSync } from 'node:fs';
import { MINUTE_MS } from '#rules';
import { COMMAND_PATIENCE_MS, isPostgresUrl, openDatabase } from '../database/open.js';
import { readSetting } from './settings.js';

/** Safe to print: a PostgreSQL address holds a password. */
export const databaseLabel = (url) => (isPostgresUrl(url) ? 'PostgreSQL' : url);

/** Opening a mistyped path would make an empty database there, and hide the mistake. */
export const refuseIfAbsent = (url) => {
  if (isPostgresUrl(url) || existsSync(url)) return;
  throw new Error(`There is no database at ${url}. Set DATABASE_URL to the one that serve uses.`);
};

const explainWait = (url) => {
  let hasExplained = false;
  return () => {
    if (hasExplained) return;
    hasExplained = true;
    const minutes = COMMAND_PATIENCE_MS / MINUTE_MS;
    console.error(`Another process is writing to ${url}. Waiting up to ${minutes} minutes for it.`);
  };
};

export const connect = (url) =>
  openDatabase(url, { onLongWait: explainWait(url) }).catch(({ message, code }) => {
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
