import { goal } from '../goals/schemas.js';
import { habitDay } from '../habits/schemas.js';
import {
  answers,
  boolean,
  division,
  listOf,
  number,
  object,
  orNull,
  string,
} from '../http/schemas.js';
import { facility, userFields } from '../membership/schemas.js';
import { cycle, target } from '../program/schemas.js';
import { score } from '../scores/schemas.js';
import { session } from '../sessions/schemas.js';
import { settingsFields } from '../settings/schemas.js';
import { lateEntry } from '../staff/schemas.js';
import { instant } from '../time.js';
import { dashboardOf } from './queries.js';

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
          cycleSessionCount: number,
          now: string,
          isStandIn: boolean,
        }),
      },
    },
    async ({ member }) => {
      const now = clock();
      return { ...(await dashboardOf(db, member, now)), now: instant(now), isStandIn };
    },
  );
};
