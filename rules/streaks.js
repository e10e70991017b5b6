import { addDays, daysBetween, daysEndingOn, WEEKDAYS, weekdayOf } from './days.js';
import { isHabitDone } from './habits.js';
import { HABIT_RING_DAYS } from './rings.js';

// `weekStart` is the weekday that the member's week starts on, numbered as by `weekdayOf`.

/** 0 for the week's first day to 6 for its last. */
export const placeInWeek = (day, weekStart) => (weekdayOf(day) - weekStart + 7) % 7;

export const weekdaysFrom = (weekStart) =>
  WEEKDAYS.map((_, place) => WEEKDAYS[(weekStart + place) % 7]);

/** The ring's days, a week at a time. The first and last weeks may be short. */
export const ringWeeks = (today, weekStart) =>
  daysEndingOn(today, HABIT_RING_DAYS).reduce((weeks, day) => {
    if (weeks.length === 0 || placeInWeek(day, weekStart) === 0) weeks.push([]);
    weeks.at(-1).push(day);
    return weeks;
  }, []);

/** Nobody should train every day, so a workout streak counts weeks, and rest days never end it. */
export const hasRestDays = (habitId) => habitId === 'workout';

/** Counts back from the latest. That one is not over yet, so it can add to a run but not end one. */
const runOf = (periods, isDone) => {
  const [current, ...earlier] = periods.map(isDone).reverse();
  const missed = earlier.indexOf(false);
  return { length: (missed < 0 ? earlier.length : missed) + Number(current), isLonger: missed < 0 };
};

/**
 * `streak` is `{ length, unit, isLonger }`, where `isLonger` says that it reaches back to the start
 * of `weeks`, which are `ringWeeks`. `thisWeek` counts the days done since the week began.
 */
export const habitProgress = (habitDays, habitId, weeks) => {
  const done = new Set(
    habitDays.filter((day) => isHabitDone(day, habitId)).map(({ date }) => date),
  );
  const isDone = (date) => done.has(date);
  const streak = hasRestDays(habitId)
    ? { ...runOf(weeks, (week) => week.some(isDone)), unit: 'week' }
    : { ...runOf(weeks.flat(), isDone), unit: 'day' };
  return { streak, thisWeek: weeks.at(-1).filter(isDone).length };
};

/** Which of the cycle's weeks a day is in, from 1. In the lead-in that is 0 or less. */
export const weekOfCycle = (cycle, day) => Math.floor(daysBetween(cycle.startDate, day) / 7) + 1;

export const weeksInCycle = (cycle) => weekOfCycle(cycle, addDays(cycle.endDate, -1));
