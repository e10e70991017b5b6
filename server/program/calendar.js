import { cycleById, cycleOfDay, DAY_MS, LATE_ENTRY_DAYS, shiftCycle } from '#rules';
import { compiledOnce } from '../database/compiledOnce.js';
import { upsert } from '../database/conflicts.js';
import { refuse } from '../http/refuse.js';
import { dayInZone, instant } from '../time.js';

// Someone with no facility yet can only read, so which midnight they get does not matter.
const gymDay = (member, now) => dayInZone(now, member.timeZone ?? 'UTC');

export const currentCycle = (member, now) => cycleOfDay(gymDay(member, now));

export const namedCycle = (cycleId) =>
  cycleById(cycleId) ?? refuse('not_found', { reason: 'There is no cycle with that id.' });

const movedWeeks = compiledOnce((db, { facilityId, cycleId, nextCycleId }) =>
  db
    .selectFrom('benchmarkWeeks')
    .select(['cycleId as id', 'benchmarkWeekStart', 'benchmarkWeekEnd'])
    .where('facilityId', '=', facilityId)
    .where('cycleId', 'in', [cycleId, nextCycleId]),
);

/** Today at the member's gym, with this cycle and the next as that gym has scheduled them. */
export const gymCalendar = async (db, member, now) => {
  const today = gymDay(member, now);
  const cycle = cycleOfDay(today);
  const nextCycle = shiftCycle(cycle.id, 1);
  const { facilityId } = member;
  const weeks = await movedWeeks(db, { facilityId, cycleId: cycle.id, nextCycleId: nextCycle.id });
  const scheduled = (each) => ({ ...each, ...weeks.find(({ id }) => id === each.id) });
  return { today, cycle: scheduled(cycle), nextCycle: scheduled(nextCycle) };
};

export const moveBenchmarkWeek = (db, week) =>
  upsert(db, 'benchmarkWeeks', ['facilityId', 'cycleId'], week);

export const openLateEntries = (db, userId, now) =>
  db
    .selectFrom('lateEntries')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', instant(now))
    .orderBy('cycleId')
    .execute();

export const grantLateEntry = async (db, { userId, cycleId }, now) => {
  const lateEntry = { userId, cycleId, expiresAt: instant(now + LATE_ENTRY_DAYS * DAY_MS) };
  await upsert(db, 'lateEntries', ['userId', 'cycleId'], lateEntry);
  return lateEntry;
};
