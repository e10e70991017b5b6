import { Migrator } from 'kysely';
import * as firstRelease from './migrations/001-first-release.js';
import * as keepRevisions from './migrations/002-keep-revisions.js';

// A released migration never changes. Add a new one below it.
const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-keep-revisions': keepRevisions,
};

export const migrate = async (db) => {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (/previously executed migration .* is missing/.test(error.message)) {
    throw new Error('This database is from a newer release. Install that release or a later one.');
  }
  throw error;
};
