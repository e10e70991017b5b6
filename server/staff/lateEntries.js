import { DAY_MS, LATE_ENTRY_DAYS } from '#rules';
import { upsert } from '../database/conflicts.js';
import { instant } from '../time.js';
import { rosterOf } from './people.js';
import { held } from './rights.js';
import { withLateEntry, withProgress } from './roster.js';

const expiryOf = (now) => instant(now + LATE_ENTRY_DAYS * DAY_MS);

const stillOpen = (db, now) => db.selectFrom('lateEntries').where('expiresAt', '>', instant(now));

export const selectOpenLateEntries = (db, userId, now) =>
  stillOpen(db, now)
    .select(['userId', 'cycleId', 'expiresAt'])
    .where('userId', '=', userId)
    .orderBy('cycleId');

export const openLateEntries = (db, userId, now) =>
  selectOpenLateEntries(db, userId, now).execute();

/** How many of the roster have an open grant, for each cycle that has any, newest first. */
export const openGrantsByCycle = (db, facilityId, now) =>
  stillOpen(db, now)
    .select(({ fn }) => ['cycleId', fn.countAll().as('members')])
    .where('userId', 'in', rosterOf(db, facilityId).select('id'))
    .groupBy('cycleId')
    .orderBy('cycleId', 'desc')
    .execute();

export const grantLateEntry = async (db, { userId, cycleId }, now) => {
  const lateEntry = { userId, cycleId, expiresAt: expiryOf(now) };
  await upsert(db, 'lateEntries', ['userId', 'cycleId'], lateEntry);
  return lateEntry;
};

/** Leaves an open grant as it is, so that asking twice extends nothing. Returns how many it made. */
export const grantToAllWhoMissed = async (trx, facilityId, cycleId, now) => {
  const expiresAt = expiryOf(now);
  const missed = withProgress(rosterOf(trx, facilityId), cycleId, 'missed');
  const grants = withLateEntry(missed, cycleId, false, now).select(({ val }) => [
    'id',
    val(cycleId).as('cycleId'),
    val(expiresAt).as('expiresAt'),
  ]);
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('lateEntries')
    .columns(['userId', 'cycleId', 'expiresAt'])
    .expression(held(trx, grants))
    .onConflict((conflict) => conflict.columns(['userId', 'cycleId']).doUpdateSet({ expiresAt }))
    .executeTakeFirst();
  return Number(numInsertedOrUpdatedRows);
};

/** One member's grant for the cycle, or with no `userId` everyone's. Scores already logged stay. */
export const withdrawLateEntries = (trx, facilityId, { cycleId, userId }) => {
  const members = rosterOf(trx, facilityId)
    .select('id')
    .$if(userId !== undefined, (roster) => roster.where('id', '=', userId));
  return trx
    .deleteFrom('lateEntries')
    .where('cycleId', '=', cycleId)
    .where('userId', 'in', held(trx, members))
    .execute();
};
