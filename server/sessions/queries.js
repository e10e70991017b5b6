import { sql } from 'kysely';
import { checkRoomForSession, daysOfCycle } from '#rules';
import { holdUser } from '../accounts/users.js';
import { atomically } from '../database/conflicts.js';
import { enforce } from '../http/refuse.js';
import { sessionFields } from './schemas.js';

export const CYCLE_SESSIONS_LISTED = 200;
export const DELETION_MARKERS_KEPT = 1000;

// A deleted session has no date, so any range of dates leaves it out, from the index alone.
const ERASED = { deleted: true, date: '', minutes: 0, type: '' };

const rowsOf = (db, userId) => db.selectFrom('challengeSessions').where('userId', '=', userId);

const sessionsOf = (db, userId) => rowsOf(db, userId).where('date', '>', ERASED.date);

const inCycle = (db, userId, cycle) => {
  const { first, last } = daysOfCycle(cycle);
  return rowsOf(db, userId).where('date', '>=', first).where('date', '<=', last);
};

const newestFirst = (rows) =>
  rows
    .select(Object.keys(sessionFields))
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');

const counted = (rows) => rows.select((eb) => eb.cast(eb.fn.countAll(), 'integer').as('count'));

/** The cycle's newest sessions. `selectCycleSessionCount` counts them all. */
export const selectSessionsInCycle = (db, userId, cycle) =>
  newestFirst(inCycle(db, userId, cycle)).limit(CYCLE_SESSIONS_LISTED);

export const selectCycleSessionCount = (db, userId, cycle) => counted(inCycle(db, userId, cycle));

/** `position` is a `sessionPosition`; with none, the page starts at the newest session. */
export const sessionsBefore = (db, userId, position, limit) =>
  newestFirst(sessionsOf(db, userId))
    .$if(position !== undefined, (query) =>
      query.where(sql`("date", "createdAt", "id") < (${sql.join(position.split('_'))})`),
    )
    .limit(limit)
    .execute();

/** A member's writes take turns on their own row, so that none slips past a limit beside another. */
const inTurn = (db, userId, work) =>
  atomically(db, async (transaction) => {
    await holdUser(transaction, userId);
    return work(transaction);
  });

/** A replay adds nothing, and is answered with what is stored, even at a limit. */
export const addSession = (db, session) =>
  inTurn(db, session.userId, async (transaction) => {
    const { userId, id, date } = session;
    const stored = await rowsOf(transaction, userId)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (stored) return stored;

    const counts = await transaction
      .selectNoFrom([
        counted(rowsOf(transaction, userId).where('date', '=', date)).as('onTheDay'),
        counted(sessionsOf(transaction, userId)).as('inAll'),
      ])
      .executeTakeFirstOrThrow();
    enforce(checkRoomForSession(counts));
    const row = { ...session, deleted: false };
    await transaction.insertInto('challengeSessions').values(row).execute();
    return row;
  });

/** The first release's markers have no `deletedAt`, and stay. */
const dropOldMarkers = (db, userId, keptId) => {
  const others = rowsOf(db, userId)
    .select('id')
    .where('date', '=', ERASED.date)
    .where('deletedAt', 'is not', null)
    .where('id', '!=', keptId);
  const oldest = others
    .orderBy('deletedAt', 'desc')
    .limit(DELETION_MARKERS_KEPT)
    .offset(DELETION_MARKERS_KEPT - 1);
  return db
    .deleteFrom('challengeSessions')
    .where('userId', '=', userId)
    .where('id', 'in', oldest)
    .execute();
};

/**
 * Says whether there was such a session. Its id stays behind as a marker either way, or a request
 * that is replayed, or that this one overtook, would bring the session back.
 */
export const deleteSession = (db, { userId, id }, deletedAt) =>
  inTurn(db, userId, async (transaction) => {
    const marker = { ...ERASED, deletedAt };
    const { createdAt } = await transaction
      .insertInto('challengeSessions')
      .values({ userId, id, createdAt: '', ...marker })
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(marker))
      .returning('createdAt')
      .executeTakeFirstOrThrow();
    await dropOldMarkers(transaction, userId, id);
    return createdAt !== '';
  });
