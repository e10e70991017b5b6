import { checkNumber } from './limits.js';

export const HABITS = [
  { id: 'workout', name: 'Workout' },
  { id: 'hydration', name: 'Hydration' },
  { id: 'nutrition', name: 'Nutrition' },
  { id: 'sleep', name: 'Sleep' },
  { id: 'stretching', name: 'Stretching' },
];

/** The habits that are stored as a tick. Hydration is derived from water. */
export const HABIT_TOGGLES = ['workout', 'nutrition', 'sleep', 'stretching'];
export const HEALTH_FIELDS = ['steps', 'sleepMinutes'];

export const WATER_STEP_ML = 250;
export const DEFAULT_WATER_GOAL_ML = 2000;

export const HABIT_LIMITS = {
  waterMl: { label: 'Water', min: 0, max: 20_000, unit: 'ml', whole: true },
  waterGoalMl: { label: 'The water goal', min: 1000, max: 5000, unit: 'ml', whole: true },
  steps: { label: 'Steps', min: 0, max: 200_000, unit: 'steps', whole: true },
  sleepMinutes: { label: 'Sleep', min: 0, max: 1440, unit: 'minutes', whole: true },
};

export const emptyHabitDay = (date, waterGoalMl) => ({
  date,
  workout: false,
  nutrition: false,
  sleep: false,
  stretching: false,
  waterMl: 0,
  waterGoalMl,
  steps: null,
  sleepMinutes: null,
  source: 'health',
  stamps: {},
});

export const isHabitDone = (day, habitId) =>
  habitId === 'hydration' ? day.waterMl >= day.waterGoalMl : day[habitId];

/** The field values that flip a habit. Hydration fills the water to the goal, or drops under it. */
export const habitFlip = (day, habitId) => {
  if (habitId !== 'hydration') return { [habitId]: !day[habitId] };
  return { waterMl: day.waterGoalMl - (isHabitDone(day, habitId) ? WATER_STEP_ML : 0) };
};

export const checkHabitChanges = (changes) =>
  Object.entries(changes)
    .filter(([field, { value }]) => field in HABIT_LIMITS && value !== null)
    .map(([field, { value }]) => checkNumber(HABIT_LIMITS[field], value))
    .find(Boolean) ?? null;

export const isSynced = (change) => change.source === 'health';

// Equal stamps fall to the larger value, so that the order of arrival never matters.
const isLater = (change, stamp, value) =>
  stamp === undefined ||
  change.editedAt > stamp ||
  (change.editedAt === stamp && (change.value ?? -1) > (value ?? -1));

/**
 * Applies `{ field: { value, editedAt, source } }` to a day: the latest edit wins, field by field.
 * Synced figures keep stamps of their own, since a typed figure beats them whenever it was typed.
 */
export const mergeHabitDay = (day, changes) => {
  const merged = { ...day, stamps: { ...day.stamps } };
  const apply = (field, change, stampKey) => {
    if (!isLater(change, merged.stamps[stampKey], merged[field])) return false;
    merged[field] = change.value;
    merged.stamps[stampKey] = change.editedAt;
    return true;
  };

  const entries = Object.entries(changes);
  for (const [field, change] of entries) {
    // A device whose health store has no data must not erase the figure of one that has.
    if (isSynced(change) && change.value !== null && day.source === 'health') {
      apply(field, change, `${field}Synced`);
    }
  }
  for (const [field, change] of entries) {
    if (!isSynced(change) && apply(field, change, field) && HEALTH_FIELDS.includes(field)) {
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
