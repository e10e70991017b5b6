import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { insertIfAbsent } from '../database/conflicts.js';
import { currentCycle } from '../program/calendar.js';
import { selectCycleSessionCount } from '../sessions/queries.js';
import { instant } from '../time.js';

const choicesOf = (db, userId) => db.selectFrom('divisionChoices').where('userId', '=', userId);

export const selectDivisionInCycle = (db, userId, cycleId) =>
  choicesOf(db, userId).select('division').where('cycleId', '=', cycleId);

export const divisionInCycle = async (db, userId, cycleId) =>
  (await selectDivisionInCycle(db, userId, cycleId).executeTakeFirst())?.division ?? null;

export const divisionChoices = (db, userId) =>
  choicesOf(db, userId).select(['cycleId', 'division', 'facilityId']).execute();

/** The first choice of a cycle stands. Returns the division that is now locked. */
export const lockDivision = async (db, { userId, cycleId, division }, now) => {
  const choice = { id: randomUUID(), userId, cycleId, division, lockedAt: instant(now) };
  await insertIfAbsent(db, 'divisionChoices', choice);
  return divisionInCycle(db, userId, cycleId);
};

/**
 * Ties the quarters that have ended to the member's present facility, so that its targets go on
 * judging them. It runs just before a move, in the same transaction.
 */
export const pinPastQuarters = async (db, userId, now) => {
  const home = await db
    .selectFrom('users')
    .innerJoin('facilities', 'facilities.id', 'users.facilityId')
    .select(['facilityId', 'timeZone'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  if (!home) return;
  await db
    .updateTable('divisionChoices')
    .set({ facilityId: home.facilityId })
    .where('userId', '=', userId)
    .where('cycleId', '<', currentCycle(home, now).id)
    .where('facilityId', 'is', null)
    .execute();
};

export const testedCycles = (db, userId) =>
  db.selectFrom('scores').select('cycleId').distinct().where('userId', '=', userId).execute();

/** Each month's first and last date in a table. No month touches more than two cycles. */
export const monthSpans = (db, table, userId) =>
  db
    .selectFrom(table)
    .select(({ fn }) => [fn.min('date').as('first'), fn.max('date').as('last')])
    .where('userId', '=', userId)
    .where('date', '>', '')
    .groupBy(sql`substr("date", 1, 7)`)
    .execute();

export const sessionTotals = (db, userId, cycle) =>
  selectCycleSessionCount(db, userId, cycle)
    .select(({ cast, fn, lit }) =>
      cast(fn.coalesce(fn.sum('minutes'), lit(0)), 'integer').as('minutes'),
    )
    .executeTakeFirstOrThrow();
