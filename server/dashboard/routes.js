import { addDays, HABIT_RING_DAYS, isVerified, latestDayAnywhere } from '#rules';
import { userById } from '../accounts/users.js';
import { goalsInCycle } from '../goals/queries.js';
import { goal } from '../goals/schemas.js';
import { habitDaysBetween } from '../habits/queries.js';
import { habitDay } from '../habits/schemas.js';
import { found } from '../http/refuse.js';
import { answers, boolean, division, listOf, object, orNull, string } from '../http/schemas.js';
import { divisionInCycle, facilityById } from '../membership/queries.js';
import { facility, userFields } from '../membership/schemas.js';
import { gymCalendar, openLateEntries } from '../program/calendar.js';
import { facilityTargets } from '../program/content.js';
import { cycle, lateEntry, target } from '../program/schemas.js';
import { scoresOfMember } from '../scores/queries.js';
import { score } from '../scores/schemas.js';
import { sessionsInCycle } from '../sessions/queries.js';
import { session } from '../sessions/schemas.js';
import { settingsFields } from '../settings/schemas.js';

const NO_RECORDS = { scores: [], goals: [], lateEntries: [], habitDays: [], cycleSessions: [] };

const recordsOf = async (db, userId, calendar, now) => {
  // Two spare days cover the ring of a phone in any time zone.
  const lastDay = latestDayAnywhere(now);
  const firstDay = addDays(lastDay, -HABIT_RING_DAYS - 1);
  return {
    scores: await scoresOfMember(db, userId),
    goals: await goalsInCycle(db, userId, calendar.cycle.id),
    lateEntries: await openLateEntries(db, userId, now),
    habitDays: await habitDaysBetween(db, userId, firstDay, lastDay),
    cycleSessions: await sessionsInCycle(db, userId, calendar.cycle),
  };
};

export const dashboardRoutes = async (app) => {
  const { db, clock, isStandIn } = app;

  app.get(
    '/me',
    {
      config: { access: 'account' },
      schema: {
        summary: 'All that the Dashboard draws; the lists of records are empty until verified',
        response: answers({
          user: object(userFields),
          settings: object(settingsFields),
          facility: orNull(facility),
          today: string,
          cycle,
          nextCycle: cycle,
          division: orNull(division),
          targets: listOf(target),
          scores: listOf(score),
          goals: listOf(goal),
          lateEntries: listOf(lateEntry),
          habitDays: listOf(habitDay),
          cycleSessions: listOf(session),
          isStandIn: boolean,
        }),
      },
    },
    async ({ member }) => {
      const now = clock();
      const user = found(await userById(db, member.id));
      const calendar = await gymCalendar(db, member, now);
      return {
        user,
        settings: user,
        facility: await facilityById(db, member.facilityId),
        ...calendar,
        division: await divisionInCycle(db, member.id, calendar.cycle.id),
        targets: await facilityTargets(db, member.facilityId),
        ...(isVerified(user) ? await recordsOf(db, member.id, calendar, now) : NO_RECORDS),
        isStandIn,
      };
    },
  );
};
