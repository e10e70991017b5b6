import { randomUUID } from 'node:crypto';
import { closeSync, existsSync, fsyncSync, linkSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import Database from 'better-sqlite3';

const withSqlite = (file, work) => {
  const sqlite = new Database(file, { fileMustExist: true });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
};

const flush = (path, mode) => {
  const descriptor = openSync(path, mode);
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
};

const refuseIfPresent = (file) => {
  if (existsSync(file)) throw new Error('It already exists. Choose a new name.');
};

const countAccounts = (sqlite) => sqlite.prepare('select count(*) from "users"').pluck().get();

const checkCopy = (sqlite) => {
  const verdict = sqlite.pragma('integrity_check', { simple: true });
  if (verdict !== 'ok') throw new Error(`The copy failed SQLite's check: ${verdict}`);
  return { accounts: countAccounts(sqlite) };
};

// Unlike a rename, a link cannot replace a file that appeared meanwhile. Not every disk has links.
const publish = (partial, file) => {
  try {
    linkSync(partial, file);
  } catch {
    refuseIfPresent(file);
    renameSync(partial, file);
  }
};

/**
 * Copies one moment of a database that may be in use. `file` appears only once the copy is checked
 * and on disk. The source is not migrated, so a copy taken before an upgrade fits the old release.
 */
export const backUp = (databaseFile, file) => {
  const folder = dirname(resolve(file));
  const partial = `${resolve(file)}.${randomUUID()}.partial`;
  try {
    if (!existsSync(folder)) throw new Error('Its folder does not exist.');
    refuseIfPresent(file);
    withSqlite(databaseFile, (sqlite) => sqlite.prepare('vacuum into ?').run(partial));
    const contents = withSqlite(partial, checkCopy);
    flush(partial, 'r+');
    publish(partial, file);
    if (process.platform !== 'win32') flush(folder, 'r');
    return contents;
  } catch (error) {
    throw new Error(`Could not back up ${databaseFile} to ${file}. ${error.message}`);
  } finally {
    for (const leftover of [partial, `${partial}-journal`].filter(existsSync)) rmSync(leftover);
  }
};
