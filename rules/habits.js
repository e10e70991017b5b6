import { addDays } from './days.js';
import { checkNumber } from './limits.js';
import { refusal } from './refusals.js';
import { withCommas } from './text.js';
import { WATER_LIMIT } from './water.js';

export const HABITS = [
  { id: 'workout', name: 'Workout', counts: 'Any class or training session' },
  { id: 'hydration', name: 'Hydration', counts: 'Reaching your water goal' },
  { id: 'nutrition', name: 'Nutrition', counts: 'Eating as you planned to' },
  { id: 'sleep', name: 'Sleep', counts: 'A full night’s sleep, for you' },
  { id: 'stretching', name: 'Stretching', counts: 'A few minutes of mobility' },
];

/** The habits that are stored as a tick. Hydration is derived from water. */
export const HABIT_TOGGLES = ['workout', 'nutrition', 'sleep', 'stretching'];
export const HEALTH_FIELDS = ['steps', 'sleepMinutes'];

export const HABIT_LIMITS = {
  waterMl: WATER_LIMIT,
  waterGoalMl: { label: 'The water goal', min: 1000, max: 5000, unit: 'ml', whole: true },
  steps: { label: 'Steps', min: 0, max: 200_000, unit: 'steps', whole: true },
  sleepMinutes: { label: 'Sleep', min: 0, max: 1440, unit: 'minutes', whole: true },
};

// The app edits the last 90 days. The rest is room for a phone that was long offline.
export const OLDEST_NEW_HABIT_DAY = 1100;

export const emptyHabitDay = (date, waterGoalMl) => ({
  date,
  workout: false,
  nutrition: false,
  sleep: false,
  stretching: false,
  waterMl: 0,
  filledMl: 0,
  waterGoalMl,
  steps: null,
  sleepMinutes: null,
  source: 'health',
  stamps: {},
});

export const isHabitDone = (day, habitId) =>
  habitId === 'hydration' ? day.waterMl >= day.waterGoalMl : day[habitId];

export const habitsDoneOn = (day) => HABITS.filter(({ id }) => isHabitDone(day, id)).length;

export const checkHabitChanges = (changes) =>
  Object.entries(changes)
    .filter(([field, { value }]) => field in HABIT_LIMITS && value !== null)
    .map(([field, { value }]) => checkNumber(HABIT_LIMITS[field], value))
    .find(Boolean) ?? null;

export const checkNewHabitDay = (date, today) =>
  date < addDays(today, -OLDEST_NEW_HABIT_DAY)
    ? refusal(
        'out_of_range',
        `Habits can be filled in up to ${withCommas(OLDEST_NEW_HABIT_DAY)} days back.`,
      )
    : null;

export const isSynced = (change) => change.source === 'health';

const syncedStampKey = (field) => `${field}Synced`;

/** Synced figures keep stamps of their own, since a typed figure beats them whenever it was typed. */
export const stampKeyOf = (field, change) => (isSynced(change) ? syncedStampKey(field) : field);

export const STAMP_KEYS = [
  ...HABIT_TOGGLES,
  ...Object.keys(HABIT_LIMITS),
  ...HEALTH_FIELDS.map(syncedStampKey),
];

/** A day that is typed in can still hold the other figure as it was last synced. */
export const isTypedFigure = ({ source, stamps }, field) =>
  source === 'manual' && (stamps[field] ?? '') >= (stamps[syncedStampKey(field)] ?? '');

// Equal stamps fall to the larger value, so that the order of arrival never matters.
const isLater = (change, stamp, value) =>
  stamp === undefined ||
  change.editedAt > stamp ||
  (change.editedAt === stamp && (change.value ?? -1) > (value ?? -1));

/** Applies `{ field: { value, editedAt, source } }` to a day: the latest edit wins, field by field. */
export const mergeHabitDay = (day, changes) => {
  const merged = { ...day, stamps: { ...day.stamps } };
  const apply = (field, change) => {
    const stampKey = stampKeyOf(field, change);
    if (!isLater(change, merged.stamps[stampKey], merged[field])) return false;
    merged[field] = change.value;
    merged.stamps[stampKey] = change.editedAt;
    return true;
  };

  const entries = Object.entries(changes);
  for (const [field, change] of entries) {
    // A device whose health store has no data must not erase the figure of one that has.
    if (isSynced(change) && change.value !== null && day.source === 'health') apply(field, change);
  }
  for (const [field, change] of entries) {
    if (!isSynced(change) && apply(field, change) && HEALTH_FIELDS.includes(field)) {
      delete merged.stamps[syncedStampKey(field)];
      // Clearing both figures hands the day back to the health store.
      merged.source = HEALTH_FIELDS.some((name) => merged[name] !== null) ? 'manual' : 'health';
    }
  }
  return merged;
};

export const withHabitDay = (habitDays, day) => [
  ...habitDays.filter(({ date }) => date !== day.date),
  day,
];

/**
 * That date's record, or an empty one. A change of goal pins the old one on the day before, so a
 * day with no record had the goal of the next day that has one.
 */
export const habitDayAmong = (habitDays, date, currentGoalMl) => {
  const next = habitDays.reduce(
    (nearest, day) => (day.date >= date && !(nearest?.date < day.date) ? day : nearest),
    undefined,
  );
  return next?.date === date ? next : emptyHabitDay(date, next?.waterGoalMl ?? currentGoalMl);
};
