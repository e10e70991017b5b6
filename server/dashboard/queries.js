import { addDays, cycleOfDay, HABIT_RING_DAYS, isVerified, latestDayAnywhere } from '#rules';
import { readTogether } from '../database/readTogether.js';
import { selectGoalsInCycle } from '../goals/queries.js';
import { habitDayFromRow, selectHabitDays } from '../habits/queries.js';
import { found } from '../http/refuse.js';
import { facility, userFields } from '../membership/schemas.js';
import { calendarFrom, movedWeeks, readingDay } from '../program/calendar.js';
import { targetChanges, targetsFrom } from '../program/content.js';
import { selectDivisionInCycle } from '../quarters/queries.js';
import { selectScoreHistory } from '../scores/queries.js';
import {
  CYCLE_SESSIONS_LISTED,
  selectCycleSessionCount,
  selectSessionsInCycle,
} from '../sessions/queries.js';
import { settingsFields } from '../settings/schemas.js';
import { selectOpenLateEntries } from '../staff/lateEntries.js';

const NO_RECORDS = { scores: [], goals: [], lateEntries: [], habitDays: [], cycleSessions: [] };

const selectById = (db, table, fields, id) =>
  db.selectFrom(table).select(Object.keys(fields)).where('id', '=', id);

const selectRecords = (db, userId, cycle, now) => {
  // Two spare days cover the ring of a phone in any time zone.
  const lastDay = latestDayAnywhere(now);
  const firstDay = addDays(lastDay, -HABIT_RING_DAYS - 1);
  return {
    scores: selectScoreHistory(db, userId),
    goals: selectGoalsInCycle(db, userId, cycle.id),
    lateEntries: selectOpenLateEntries(db, userId, now),
    habitDays: selectHabitDays(db, userId, firstDay, lastDay),
    cycleSessions: selectSessionsInCycle(db, userId, cycle),
  };
};

const countSessions = async (db, userId, cycle, listed) =>
  listed.length < CYCLE_SESSIONS_LISTED
    ? listed.length
    : (await selectCycleSessionCount(db, userId, cycle).executeTakeFirstOrThrow()).count;

export const dashboardOf = async (db, member, now) => {
  const { id, facilityId, role, membershipStatus } = member;
  const today = readingDay(member, now);
  const cycle = cycleOfDay(today);
  const { users, facilities, weeks, divisions, changes, ...others } = await readTogether(db, {
    users: selectById(db, 'users', { ...userFields, ...settingsFields }, id),
    facilities: selectById(db, 'facilities', facility.properties, facilityId),
    weeks: movedWeeks(db, facilityId, today),
    divisions: selectDivisionInCycle(db, id, cycle.id),
    changes: targetChanges(db, facilityId, cycle.id),
    ...(isVerified(member) && selectRecords(db, id, cycle, now)),
  });
  const user = found(users[0]);
  const records = { ...NO_RECORDS, ...others };
  return {
    // The standing that chose the records, so that an approval just now cannot show as empty.
    user: { ...user, role, membershipStatus },
    settings: user,
    facility: facilities[0] ?? null,
    ...calendarFrom(weeks, today),
    division: divisions[0]?.division ?? null,
    targets: targetsFrom(changes),
    ...records,
    habitDays: records.habitDays.map(habitDayFromRow),
    cycleSessionCount: await countSessions(db, id, cycle, records.cycleSessions),
  };
};
