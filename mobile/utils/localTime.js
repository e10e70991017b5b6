import { addDays } from '@fitness-benchmark-tracker/rules';

/** The moment when this phone's clock shows that time on that day. */
export const localMoment = (day, hour = 0, minute = 0) => {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, hour, minute);
};

/** From one midnight to the next, which is 23 or 25 hours when the clocks change. */
export const localDaySpan = (day) => ({
  start: localMoment(day),
  end: localMoment(addDays(day, 1)),
});
