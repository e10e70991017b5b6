import { localDaySpan } from '../utils/localTime';
import { sleepMinutesByDay, sleepSearchSpan } from '../utils/sleep';

/** What screens call a store that is neither Apple Health nor Health Connect. */
export const UNNAMED_STORE = 'your health store';

export const blankHealthDays = (dates) =>
  dates.map((date) => ({ date, steps: null, sleepMinutes: null }));

// Health Connect answers 0 for a day it knows nothing about.
const wholeOrNull = (figure) => Math.round(figure) || null;

/** Turns a store's two queries, each over a span of time, into one row for each date. */
export const readHealthDays = async (dates, { countSteps, findSleep }) => {
  if (dates.length === 0) return [];
  const sleep = sleepMinutesByDay(await findSleep(sleepSearchSpan(dates)));
  return Promise.all(
    dates.map(async (date) => ({
      date,
      steps: wholeOrNull(await countSteps(localDaySpan(date))),
      sleepMinutes: wholeOrNull(sleep.get(date)),
    })),
  );
};
