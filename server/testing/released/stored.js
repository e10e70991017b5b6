// What each released format stored, written by that release's own code and never edited. A folder
// has a database for each engine, the answers that the release gave from it, and one phone's storage.
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { isPostgresUrl } from '../../database/open.js';
import { emptyDatabaseUrl } from '../database.js';
import { scratchFolder } from '../scratchFolder.js';

const fileOf = (format, name) => new URL(`${format}/${name}`, import.meta.url);

export const RELEASED_FORMATS = readdirSync(new URL('.', import.meta.url)).filter(Number);

export const storedJson = (format, name) => JSON.parse(readFileSync(fileOf(format, name), 'utf8'));

/** A copy of that format's database on the engine under test, with the answers that it gave. */
export const restoreDatabase = async (format) => {
  const url = await emptyDatabaseUrl();
  if (!isPostgresUrl(url)) {
    const file = join(scratchFolder(), 'gym.sqlite');
    copyFileSync(fileOf(format, 'gym.sqlite'), file);
    return { url: file, calls: storedJson(format, 'sqlite-answers.json') };
  }
  const client = new pg.Client(url);
  await client.connect();
  await client.query(readFileSync(fileOf(format, 'gym.sql'), 'utf8'));
  await client.end();
  return { url, calls: storedJson(format, 'postgres-answers.json') };
};
