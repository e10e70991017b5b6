import {
  addDays,
  checkHabitChanges,
  checkNewHabitDay,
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
import { habitDaysBetween, saveHabitChanges, startWaterGoal } from './queries.js';
import { habitChanges, habitDay, waterTaps } from './schemas.js';

const LONGEST_RANGE_DAYS = 3660;

// Past this, the year of an instant has more than four digits.
const LAST_MS = Date.parse('9999-12-31T23:59:59.999Z');

/** Stamps become UTC, so that they compare as text. */
const inUtc = (edit, path) => {
  const editedMs = Date.parse(edit.editedAt);
  if (Number.isNaN(editedMs)) {
    refuse('invalid_input', { reason: `${path}.editedAt must be an ISO instant.` });
  }
  return { ...edit, editedAt: instant(Math.min(editedMs, LAST_MS)) };
};

const editIn = ({ changes = {}, waterTaps: taps = [] }) => {
  if (Object.keys(changes).length + taps.length === 0) {
    refuse('invalid_input', { reason: 'Send at least one of changes and waterTaps.' });
  }
  enforce(checkHabitChanges(changes));
  for (const { action, ml } of taps) {
    if (action !== 'unfill') enforce(checkNumber(HABIT_LIMITS.waterMl, ml));
  }
  return {
    changes: Object.fromEntries(
      Object.entries(changes).map(([field, change]) => [field, inUtc(change, `changes.${field}`)]),
    ),
    waterTaps: taps.map((tap, index) => inUtc(tap, `waterTaps.${index}`)),
  };
};

// The date is the phone's, and the phone may be far east of its gym.
const checkDayAndGoal = (date, waterGoalMl, now) =>
  checkNotFuture(date, latestDayAnywhere(now)) ??
  checkNumber(HABIT_LIMITS.waterGoalMl, waterGoalMl);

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
        summary: "Merge edits and water taps into a day; waterGoalMl is a new day's goal",
        params: object({ date: day }),
        body: object({}, { changes: habitChanges, waterTaps, waterGoalMl: number }),
        response: answers({ habitDay }),
      },
    },
    async ({ member, params: { date }, body }) => {
      const now = clock();
      const { waterGoalMl = member.waterGoalMl } = body;
      enforce(checkDayAndGoal(date, waterGoalMl, now));
      const edit = { userId: member.id, date, waterGoalMl, ...editIn(body) };
      return { habitDay: await saveHabitChanges(db, edit, now) };
    },
  );

  app.put(
    '/water-goal',
    {
      schema: {
        summary: "Change the water goal from the phone's date on; earlier days keep theirs",
        body: object({ date: day, waterGoalMl: number }),
        response: answers({ waterGoalMl: number, habitDays: listOf(habitDay) }),
      },
    },
    async ({ member, body }) => {
      const now = clock();
      const { date, waterGoalMl } = body;
      enforce(
        checkDayAndGoal(date, waterGoalMl, now) ?? checkNewHabitDay(date, latestDayAnywhere(now)),
      );
      return { waterGoalMl, habitDays: await startWaterGoal(db, member, body, now) };
    },
  );
};
