import { addDays, HABIT_RING_DAYS, isVerified, latestDayAnywhere } from '#rules';
import { userById } from '../accounts/users.js';
import { goalsInCycle } from '../goals/queries.js';
import { goal } from '../goals/schemas.js';
import { habitDaysBetween } from '../habits/queries.js';
import { habitDay } from '../habits/schemas.js';
import { found } from '../http/refuse.js';
import { answers, boolean, division, listOf, object, orNull, string } from '../http/schemas.js';
import { facilityById } from '../membership/queries.js';
import { divisionInCycle } from '../quarters/queries.js';
import { facility, userFields } from '../membership/schemas.js';
import { currentCycle, gymCalendar, openLateEntries } from '../program/calendar.js';
import { facilityTargets } from '../program/content.js';
import { cycle, lateEntry, target } from '../program/schemas.js';
import { selectScoreHistory } from '../scores/queries.js';
import { score } from '../scores/schemas.js';
import { sessionsInCycle } from '../sessions/queries.js';
import { session } from '../sessions/schemas.js';
import { settingsFields } from '../settings/schemas.js';

const NO_RECORDS = { scores: [], goals: [], lateEntries: [], habitDays: [], cycleSessions: [] };

/** Awaits an object's values side by side, so that their reads travel together. */
const allOf = async (pending) => {
  const values = await Promise.all(Object.values(pending));
  return Object.fromEntries(Object.keys(pending).map((name, index) => [name, values[index]]));
};

const recordsOf = (db, userId, thisCycle, now) => {
  // Two spare days cover the ring of a phone in any time zone.
  const lastDay = latestDayAnywhere(now);
  const firstDay = addDays(lastDay, -HABIT_RING_DAYS - 1);
  return {
    scores: selectScoreHistory(db, userId).execute(),
    goals: goalsInCycle(db, userId, thisCycle.id),
    lateEntries: openLateEntries(db, userId, now),
    habitDays: habitDaysBetween(db, userId, firstDay, lastDay),
    cycleSessions: sessionsInCycle(db, userId, thisCycle),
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
      const thisCycle = currentCycle(member, now);
      const { user, calendar, ...others } = await allOf({
        user: userById(db, member.id),
        calendar: gymCalendar(db, member, now),
        facility: facilityById(db, member.facilityId),
        division: divisionInCycle(db, member.id, thisCycle.id),
        targets: facilityTargets(db, member.facilityId),
        ...(isVerified(member) ? recordsOf(db, member.id, thisCycle, now) : NO_RECORDS),
      });
      // The standing that chose the records, so that an approval just now cannot show as empty.
      const { role, membershipStatus } = member;
      return {
        user: { ...found(user), role, membershipStatus },
        settings: user,
        ...calendar,
        ...others,
        isStandIn,
      };
    },
  );
};
