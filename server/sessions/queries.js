import { sql } from 'kysely';
import { daysOfCycle } from '#rules';
import { insertIfAbsent } from '../database/conflicts.js';
import { sessionFields } from './schemas.js';

const ownSessions = (db, userId) =>
  db
    .selectFrom('challengeSessions')
    .select(Object.keys(sessionFields))
    .where('userId', '=', userId);

const history = (db, userId) =>
  ownSessions(db, userId)
    .where('deleted', '=', false)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');

export const sessionsInCycle = (db, userId, cycle) => {
  const { first, last } = daysOfCycle(cycle);
  return history(db, userId).where('date', '>=', first).where('date', '<=', last).execute();
};

/** `position` is a `sessionPosition`; with none, the page starts at the newest session. */
export const sessionsBefore = (db, userId, position, limit) =>
  history(db, userId)
    .$if(position !== undefined, (query) =>
      query.where(sql`("date", "createdAt", "id") < (${sql.join(position.split('_'))})`),
    )
    .limit(limit)
    .execute();

/** A replay adds nothing, and is answered with what is stored. */
export const addSession = async (db, session) => {
  const row = { ...session, deleted: false };
  if (await insertIfAbsent(db, 'challengeSessions', row)) return row;
  return ownSessions(db, session.userId)
    .select('deleted')
    .where('id', '=', session.id)
    .executeTakeFirst();
};

const ERASED = { deleted: true, date: '', minutes: 0, type: '' };

/**
 * Says whether there was such a session. Its id stays behind either way, or a request that is
 * replayed, or that this one overtook, would bring the session back.
 */
export const deleteSession = async (db, userId, id) => {
  const { createdAt } = await db
    .insertInto('challengeSessions')
    .values({ userId, id, createdAt: '', ...ERASED })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(ERASED))
    .returning('createdAt')
    .executeTakeFirstOrThrow();
  return createdAt !== '';
};
