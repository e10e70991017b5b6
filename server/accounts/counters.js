import { sql } from 'kysely';
import { instant } from '../time.js';
import { fingerprint } from './secrets.js';

// Counts that every server process must agree on. Keys are hashed, so no row shows a phone number
// or a network address.

export const counterKey = (...parts) => fingerprint(parts.join(' '));

/**
 * Adds `step` in one statement, so simultaneous callers each see a count of their own. A step
 * that lands within `limit` starts the window again; past it, the window is left to run out.
 */
export const addToCounter = (db, { key, step, limit, windowMs, now }) => {
  const hasExpired = sql`"counters"."expiresAt" <= ${instant(now)}`;
  const restartsWindow = sql`"excluded"."count" > 0 and "counters"."count" < ${limit}`;
  return db
    .insertInto('counters')
    .values({ key, count: step, expiresAt: instant(now + windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`"excluded"."count" + case when ${hasExpired} then 0 else "counters"."count" end`,
        expiresAt: sql`case when ${hasExpired} or (${restartsWindow})
          then "excluded"."expiresAt" else "counters"."expiresAt" end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
};

// One statement a key. PostgreSQL locks a statement's rows in whatever order it finds them, so
// two requests that changed the same pair at once could each wait for the other.

export const takeOneBack = async (db, keys) => {
  const lowered = db
    .updateTable('counters')
    .set({ count: sql`"count" - 1` })
    .where('count', '>', 0);
  for (const key of keys) await lowered.where('key', '=', key).execute();
};

export const clearCounters = async (db, keys) => {
  for (const key of keys) await db.deleteFrom('counters').where('key', '=', key).execute();
};
