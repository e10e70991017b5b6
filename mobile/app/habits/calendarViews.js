import { HABITS, habitsDoneOn, hasRestDays, isHabitDone } from '@fitness-benchmark-tracker/rules';

// How the calendar reads a day. `countOn(day)` gives one digit, which indexes `tints` (the theme's
// `heat`, or null for none) and `words`. `legend` is a list of `[count, label]`.

// Four of five is as dark as five, since a rest day is a full day.
const EVERY_HABIT = {
  countOn: habitsDoneOn,
  tints: [null, 0, 1, 2, 3, 3],
  words: Array.from(
    { length: HABITS.length + 1 },
    (_, count) => `${count} of ${HABITS.length} habits`,
  ),
  legend: [
    [0, '0'],
    [1, '1'],
    [2, '2'],
    [3, '3'],
    [4, '4 or 5 habits'],
  ],
};

const viewOfOne = ({ id, name }) => {
  const words = [hasRestDays(id) ? 'Rest day' : 'Not ticked', `${name} done`];
  return {
    countOn: (day) => Number(isHabitDone(day, id)),
    tints: [null, 3],
    words,
    legend: [...words.entries()],
  };
};

const BY_HABIT = Object.fromEntries(HABITS.map((habit) => [habit.id, viewOfOne(habit)]));

export const calendarView = (habitId) => BY_HABIT[habitId] ?? EVERY_HABIT;
