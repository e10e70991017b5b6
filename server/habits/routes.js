import {
  addDays,
  checkHabitChanges,
  checkNotFuture,
  checkNumber,
  daysBetween,
  HABIT_LIMITS,
  HABIT_RING_DAYS,
  latestDayAnywhere,
} from '#rules';
import { enforce, refuse } from '../http/refuse.js';
import { answers, day, listOf, number, object } from '../http/schemas.js';
import { instant } from '../time.js';
import { habitDaysBetween, saveHabitChanges } from './queries.js';
import { habitChanges, habitDay } from './schemas.js';

const LONGEST_RANGE_DAYS = 3660;

/** Stamps become UTC, so that they compare as text, and a fast clock cannot win for ever. */
const withSettledStamps = (changes, now) =>
  Object.fromEntries(
    Object.entries(changes).map(([field, change]) => {
      const editedMs = Date.parse(change.editedAt);
      if (Number.isNaN(editedMs)) {
        refuse('invalid_input', { reason: `changes.${field}.editedAt must be an ISO instant.` });
      }
      return [field, { ...change, editedAt: instant(Math.min(editedMs, now)) }];
    }),
  );

export const habitRoutes = async (app) => {
  const { db, clock } = app;

  app.get(
    '/habit-days',
    {
      schema: {
        summary: 'Habit days in a range, both ends included; the last 90 by default',
        querystring: object({}, { from: day, to: day }),
        response: answers({ habitDays: listOf(habitDay) }),
      },
    },
    async ({ member, query }) => {
      const { to = latestDayAnywhere(clock()), from = addDays(to, -HABIT_RING_DAYS) } = query;
      if (from > to || daysBetween(from, to) > LONGEST_RANGE_DAYS) {
        const reason = `“to” must be 0 to ${LONGEST_RANGE_DAYS} days after “from”.`;
        refuse('out_of_range', { reason });
      }
      return { habitDays: await habitDaysBetween(db, member.id, from, to) };
    },
  );

  app.put(
    '/habit-days/:date',
    {
      schema: {
        summary: "Merge edits into a day; waterGoalMl is a new day's goal",
        params: object({ date: day }),
        body: object({ changes: habitChanges }, { waterGoalMl: number }),
        response: answers({ habitDay }),
      },
    },
    async ({ member, params: { date }, body }) => {
      const now = clock();
      const { waterGoalMl = member.waterGoalMl } = body;
      enforce(
        // The date is the phone's, and the phone may be far east of its gym.
        checkNotFuture(date, latestDayAnywhere(now)) ??
          checkHabitChanges(body.changes) ??
          checkNumber(HABIT_LIMITS.waterGoalMl, waterGoalMl),
      );
      const changes = withSettledStamps(body.changes, now);
      return {
        habitDay: await saveHabitChanges(db, { userId: member.id, date, waterGoalMl, changes }),
      };
    },
  );
};
