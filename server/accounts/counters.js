import { sql } from 'kysely';
import { countText, MINUTE_MS } from '#rules';
import { refuse } from '../http/refuse.js';
import { instant } from '../time.js';
import { fingerprint } from './secrets.js';

// Counts that every server process must agree on. Keys are hashed, so no row shows a phone number
// or a network address.

/** `subject` is the account's id or the phone that is counted, if any; `parts` narrow it down. */
export const counter = ({ limit, windowMs }, subject, ...parts) => ({
  key: fingerprint([subject, ...parts].join(' ')),
  subject: subject && fingerprint(subject),
  limit,
  windowMs,
});

/**
 * Adds `step` in one statement, so simultaneous callers each see a count of their own. The window
 * opens at the first count, and again on reaching the limit, so that a full wait follows.
 */
export const addToCounter = (db, { key, subject, limit, windowMs }, step, now) => {
  const isOver = sql`("counters"."expiresAt" <= ${instant(now)} or "counters"."count" = 0)`;
  const fills = sql`"excluded"."count" > 0 and "counters"."count" = ${limit - 1}`;
  return db
    .insertInto('counters')
    .values({ key, subject, count: step, expiresAt: instant(now + windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`"excluded"."count" + case when ${isOver} then 0 else "counters"."count" end`,
        expiresAt: sql`case when ${isOver} or (${fills})
          then "excluded"."expiresAt" else "counters"."expiresAt" end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
};

export const waitText = (lockedUntil, now) => {
  const minutes = Math.ceil((Date.parse(lockedUntil) - now) / MINUTE_MS);
  return `Wait ${countText(minutes, 'minute')}, then try again.`;
};

export const refuseUntil = (lockedUntil, now, cause) =>
  refuse('too_many_attempts', { reason: `${cause} ${waitText(lockedUntil, now)}`, lockedUntil });

/** Only reads, so it can run before anything costly. The counting has the last word. */
export const refuseIfFull = async (db, counters, now, cause) => {
  const full = await db
    .selectFrom('counters')
    .select('expiresAt')
    .where('expiresAt', '>', instant(now))
    .where(({ or, and, eb }) =>
      or(counters.map(({ key, limit }) => and([eb('key', '=', key), eb('count', '>=', limit)]))),
    )
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
  if (full) refuseUntil(full.expiresAt, now, cause);
};

// One statement a key. PostgreSQL locks a statement's rows in whatever order it finds them, so
// two requests that changed the same pair at once could each wait for the other.
export const takeOneBack = async (db, counters) => {
  const lowered = db
    .updateTable('counters')
    .set({ count: sql`"count" - 1` })
    .where('count', '>', 0);
  for (const { key } of counters) await lowered.where('key', '=', key).execute();
};

export const clearCounter = (db, { key }) =>
  db.deleteFrom('counters').where('key', '=', key).execute();

/** Forgets the wrong guesses and the texts of an account and its phone, from every address. */
export const clearCountersOf = (db, { id, phone }) =>
  db.deleteFrom('counters').where('subject', 'in', [id, phone].map(fingerprint)).execute();
