import { addDays, daysEndingOn, weekdayOf } from '@fitness-benchmark-tracker/rules';
import { localDay, localMoment } from '../utils/localTime';
import { habitTriggers } from './habitTriggers';

// The library's weekdays run from 1, for Sunday.
const WEEKDAY_NUMBERS = [2, 3, 4, 5, 6, 7, 1];

const timesOn = (triggers, day) =>
  triggers.filter(
    ({ type, weekday, date }) =>
      type === 'daily' ||
      (type === 'weekly' ? weekday === WEEKDAY_NUMBERS[weekdayOf(day)] : localDay(date) === day),
  ).length;

test.each(daysEndingOn('2027-03-14', 7))(
  'with %s complete, every later day has one reminder for half a year with the app unopened',
  (today) => {
    const triggers = habitTriggers('19:30', today, localMoment(today, 12));
    const later = daysEndingOn(addDays(today, 182), 182);
    expect(timesOn(triggers, today)).toBe(0);
    expect(later.filter((day) => timesOn(triggers, day) !== 1)).toEqual([]);
    expect(triggers.at(-1).date).toEqual(localMoment(later.at(-1), 19, 30));
    // With four alerts and the clock, under the 64 that iOS keeps.
    expect(triggers.length + 5).toBeLessThanOrEqual(64);
  },
);

test.each([
  ['no day is complete', null],
  ['the complete day’s time has passed', '2027-01-06'],
])('one daily trigger does when %s', (_, completeDay) => {
  expect(habitTriggers('07:05', completeDay, localMoment('2027-01-06', 12))).toEqual([
    { type: 'daily', hour: 7, minute: 5 },
  ]);
});
