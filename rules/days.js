// A day is a `YYYY-MM-DD` string. Arithmetic runs in UTC, where no day is 23 or 25 hours long.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// The furthest that any clock on Earth runs ahead of UTC.
const LEADING_ZONE_MS = 14 * HOUR_MS;

const utcDay = (ms) => new Date(ms).toISOString().slice(0, 10);

export const addDays = (day, count) => utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (day) => (new Date(day).getUTCDay() + 6) % 7;

/** `count` days in order, ending on `lastDay`. */
export const daysEndingOn = (lastDay, count) =>
  Array.from({ length: count }, (_, index) => addDays(lastDay, index + 1 - count));

/** The latest date that a phone anywhere can show at that moment. */
export const latestDayAnywhere = (ms) => utcDay(ms + LEADING_ZONE_MS);

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
export const WEEKDAYS = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');

export const monthName = (day) => MONTHS[Number(day.slice(5, 7)) - 1];

/** "Mar 19" */
export const shortDate = (day) => `${monthName(day)} ${Number(day.slice(8))}`;

/** "Mar 19, 2027" */
export const fullDate = (day) => `${shortDate(day)}, ${day.slice(0, 4)}`;

/** "Friday, Mar 19" */
export const weekdayDate = (day) => `${WEEKDAYS[weekdayOf(day)]}, ${shortDate(day)}`;
