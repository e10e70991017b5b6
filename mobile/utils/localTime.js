// Every reading of the phone's own clock goes through here, since Date may hold a stale time zone.
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '@fitness-benchmark-tracker/rules';
import { offsetAfterTravel } from './travelledZone';

const offsetAt = (ms) => offsetAfterTravel(ms) ?? -new Date(ms).getTimezoneOffset() * MINUTE_MS;

/** What this phone's clock shows at that moment: `{ day, hours, minutes }`. */
export const localClock = (instant) => {
  const ms = new Date(instant).getTime();
  const face = new Date(ms + offsetAt(ms));
  return {
    day: face.toISOString().slice(0, 10),
    hours: face.getUTCHours(),
    minutes: face.getUTCMinutes(),
  };
};

export const localDay = (instant) => localClock(instant).day;

/**
 * The moment when this phone's clock shows that time on that day. Where the clocks change, a time
 * that comes twice is the first, and one that is skipped comes after the change.
 */
export const localMoment = (day, hour = 0, minute = 0) => {
  const face = Date.parse(day) + hour * HOUR_MS + minute * MINUTE_MS;
  const [before, after] = [offsetAt(face - DAY_MS), offsetAt(face + DAY_MS)];
  const offset = [before, after].find((each) => offsetAt(face - each) === each) ?? before;
  return new Date(face - offset);
};

/** From one midnight to the next, which is 23 or 25 hours when the clocks change. */
export const localDaySpan = (day) => ({
  start: localMoment(day),
  end: localMoment(addDays(day, 1)),
});
