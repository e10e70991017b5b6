import { MINUTE_MS } from '#rules';
import { atomically } from '../database/conflicts.js';
import { instant } from '../time.js';
import { deleteUser } from './users.js';

const SWEEP_EVERY_MS = 10 * MINUTE_MS;
const EXPIRING_TABLES = ['codeChallenges', 'counters', 'tokens', 'lateEntries'];

export const removeExpiredRows = async (db, now) => {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expiresAt', '<=', instant(now)).execute();
  }
  const reviewers = db.selectFrom('users').selectAll().where('reviewEndsAt', '<=', instant(now));
  for (const user of await reviewers.execute())
    await atomically(db, (trx) => deleteUser(trx, user));
};

/** Queries ignore expired rows anyway. This is so that an abandoned sign-up leaves no trace. */
export const sweepWhileOpen = (app) => {
  const sweep = () =>
    removeExpiredRows(app.db, app.clock()).catch(({ code }) =>
      app.log.error({ code }, 'sweep failed'),
    );
  const timer = setInterval(sweep, SWEEP_EVERY_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
};
