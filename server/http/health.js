import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { atomically } from '../database/conflicts.js';
import { BODY_LIMIT_BYTES } from './errors.js';
import { refuse } from './refuse.js';
import { answers, boolean } from './schemas.js';

const READ_LIMIT_MS = 2000;
const WRITE_WAIT_MS = 500;
export const WRITE_EVERY_MS = 1000;

const after = (ms, value) => sleep(ms, value, { ref: false });

const succeeds = (work) =>
  work.then(
    () => true,
    () => false,
  );

const read = (db) => db.selectFrom('marks').select('name').execute();

// As large as the largest request, and not compressible: a full disk can still take a small write.
const write = (db) =>
  atomically(db, async (trx) => {
    const filler = randomBytes(BODY_LIMIT_BYTES / 2).toString('hex');
    await trx.insertInto('healthProbes').values({ filler }).execute();
    await trx.deleteFrom('healthProbes').execute();
  });

/**
 * Gives `canWrite()`. Anyone may ask, so callers share one trial write a second. One that only
 * waits, as for an operator's command, is no failure until it gives up.
 */
const watchWrites = (db) => {
  let didWrite = true;
  let trial = null;
  const startTrial = () => {
    const ended = succeeds(write(db)).then((outcome) => (didWrite = outcome));
    Promise.all([ended, after(WRITE_EVERY_MS)]).then(() => (trial = null));
    return Promise.race([ended, after(WRITE_WAIT_MS)]);
  };
  return async () => {
    await (trial ??= startTrial());
    return didWrite;
  };
};

export const healthRoutes = async (app) => {
  const canWrite = watchWrites(app.db);

  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server can read and write its database; 503 if not',
        response: answers({ ok: boolean }),
      },
    },
    async () => {
      if (!(await Promise.race([succeeds(read(app.db)), after(READ_LIMIT_MS, false)]))) {
        refuse('unavailable', { reason: 'The database does not answer.' });
      }
      if (!(await canWrite())) {
        refuse('unavailable', {
          reason: 'The database takes no writes. It may be full, read-only or locked.',
        });
      }
      return { ok: true };
    },
  );
};
