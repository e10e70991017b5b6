import { addDays } from './days.js';
import { isHabitDone } from './habits.js';
import { latestScore } from './records.js';

export const HABIT_RING_DAYS = 90;

/** Rounds down and stops at 100. Multiplying first keeps 29 of 100 from becoming 28.999…. */
export const percentOf = (value, target) => Math.min(100, Math.floor((value * 100) / target));

/** `percent` is null, never 0, with no score or no target. */
export const movementRing = (scores, movementId, target) => {
  const score = latestScore(scores, movementId);
  return { score, percent: score && target ? percentOf(score.value, target.targetValue) : null };
};

/** On how many of today and the 89 days before it the habit was done. */
export const habitRingDays = (habitDays, habitId, today) => {
  const first = addDays(today, 1 - HABIT_RING_DAYS);
  return habitDays.filter(
    (day) => day.date >= first && day.date <= today && isHabitDone(day, habitId),
  ).length;
};
