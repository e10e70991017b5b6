import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  cycleOfDay,
  daysEndingOn,
  habitProgress,
  ringWeeks,
  weekdayOf,
  weekdaysFrom,
  weekOfCycle,
  weeksInCycle,
} from './index.js';

const WEDNESDAY = '2027-01-06';
const [MONDAY, SUNDAY] = [0, 6];

const progress = (habitId, daysAgo, weekStart = SUNDAY) =>
  habitProgress(
    daysAgo.map((ago) => ({ date: addDays(WEDNESDAY, -ago), [habitId]: true })),
    habitId,
    ringWeeks(WEDNESDAY, weekStart),
  );

test("the ring's 90 days split into weeks on the locale's first day", () => {
  fc.assert(
    fc.property(fc.nat(400), fc.nat(6), (offset, weekStart) => {
      const today = addDays(WEDNESDAY, offset);
      const weeks = ringWeeks(today, weekStart);
      assert.deepEqual(weeks.flat(), daysEndingOn(today, 90));
      assert.ok(weeks.every(({ length }) => length <= 7));
      assert.ok(weeks.slice(1).every(([first]) => weekdayOf(first) === weekStart));
    }),
    { seed: 14 },
  );
  assert.deepEqual(weekdaysFrom(SUNDAY).slice(0, 2), ['Sunday', 'Monday']);
});

test('a streak counts days in a row, and today cannot end it before it is over', () => {
  const lengthOf = (daysAgo) => progress('sleep', daysAgo).streak.length;
  assert.deepEqual([[0, 1, 2, 4], [1, 2], [0], [2, 3], []].map(lengthOf), [3, 2, 1, 0, 0]);
});

test('rest days do not end a workout streak, and a whole week off does', () => {
  const streakOf = (daysAgo) => progress('workout', daysAgo).streak;
  assert.deepEqual(streakOf([1, 10, 11]), { length: 3, unit: 'week', isLonger: false });
  assert.equal(streakOf([4, 17]).length, 2);
  assert.equal(streakOf([1, 11]).length, 1);
});

test('a streak as long as the ring says that it may be longer', () => {
  const { streak } = progress('sleep', [...Array(92).keys()]);
  assert.deepEqual(streak, { length: 90, unit: 'day', isLonger: true });
});

test('Sunday is in this week or the last, by the locale', () => {
  assert.equal(progress('sleep', [0, 3], SUNDAY).thisWeek, 2);
  assert.equal(progress('sleep', [0, 3], MONDAY).thisWeek, 1);
});

test('a cycle has 12 weeks, and its lead-in is in none', () => {
  const weekOf = (day) => weekOfCycle(cycleOfDay(day), day);
  const days = ['2026-12-31', '2027-01-01', '2027-01-07', '2027-01-08', '2027-03-25'];
  assert.deepEqual(days.map(weekOf), [0, 1, 1, 2, 12]);
  assert.equal(weeksInCycle(cycleOfDay(WEDNESDAY)), 12);
});
