import { Migrator } from 'kysely';
import * as firstRelease from './migrations/001-first-release.js';
import * as keepRevisions from './migrations/002-keep-revisions.js';
import * as accounts from './migrations/003-accounts.js';
import * as members from './migrations/004-members.js';
import * as program from './migrations/005-program.js';
import * as scores from './migrations/006-scores.js';
import * as habits from './migrations/007-habits.js';
import * as quarters from './migrations/008-quarters.js';
import * as loadUnit from './migrations/009-load-unit.js';

// A released migration never changes. Add a new one below it.
const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-keep-revisions': keepRevisions,
  '003-accounts': accounts,
  '004-members': members,
  '005-program': program,
  '006-scores': scores,
  '007-habits': habits,
  '008-quarters': quarters,
  '009-load-unit': loadUnit,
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
