import { MINUTE_MS } from '#rules';

export const instant = (ms) => new Date(ms).toISOString();

const calendarOf = (timeZone) => {
  const fields = { year: 'numeric', month: '2-digit', day: '2-digit' };
  return { formatter: new Intl.DateTimeFormat('en-US', { timeZone, ...fields }) };
};

// Building a formatter is slow, and so is using one. A date only ever turns on a whole minute.
const calendars = new Map();

/** The date on a gym's wall calendar at that moment. */
export const dayInZone = (ms, timeZone) => {
  if (!calendars.has(timeZone)) calendars.set(timeZone, calendarOf(timeZone));
  const calendar = calendars.get(timeZone);
  const minute = Math.floor(ms / MINUTE_MS);
  if (calendar.minute !== minute) {
    const [month, day, year] = calendar.formatter.format(ms).split('/');
    Object.assign(calendar, { minute, date: `${year}-${month}-${day}` });
  }
  return calendar.date;
};
