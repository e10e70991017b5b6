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

/** A replay adds nothing, and is answered with what was first stored. */
export const addSession = async (db, session) =>
  (await insertIfAbsent(db, 'challengeSessions', { ...session, deleted: false }))
    ? session
    : ownSessions(db, session.userId).where('id', '=', session.id).executeTakeFirstOrThrow();

/** The id stays behind, or a phone that replays its queue would bring the session back. */
export const deleteSession = (db, userId, id) =>
  db
    .updateTable('challengeSessions')
    .set({ deleted: true, minutes: 0, type: '' })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
