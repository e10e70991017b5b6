import { addDays, weekdayOf } from '@fitness-benchmark-tracker/rules';
import { SchedulableTriggerInputTypes } from 'expo-notifications';

import { localMoment } from '../utils/localTime';

const { DAILY, WEEKLY, DATE } = SchedulableTriggerInputTypes;

// iOS keeps an app's 64 soonest notifications, and the alerts and the clock need up to five.
const WEEKS_AHEAD = 26;

const countTo = (last) => Array.from({ length: last }, (_, index) => index + 1);

// The library counts from 1, for Sunday.
const weekdayNumber = (day) => ((weekdayOf(day) + 1) % 7) + 1;

/**
 * The triggers for a reminder at `time` on every day but `skippedDay`. A repeating trigger cannot
 * miss a turn, and the app may not be opened again to put it back. So the other six weekdays repeat
 * for good, and the skipped one is listed date by date.
 */
export const habitTriggers = (time, skippedDay, now) => {
  const [hour, minute] = time.split(':').map(Number);
  const daysLater = (days) => localMoment(addDays(skippedDay, days), hour, minute);
  if (!skippedDay || daysLater(0) <= now) return [{ type: DAILY, hour, minute }];

  return [
    ...countTo(6).map((days) => ({
      type: WEEKLY,
      weekday: weekdayNumber(addDays(skippedDay, days)),
      hour,
      minute,
    })),
    ...countTo(WEEKS_AHEAD).map((weeks) => ({ type: DATE, date: daysLater(7 * weeks) })),
  ];
};
