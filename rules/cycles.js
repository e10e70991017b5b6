import { addDays, daysBetween, fullDate, shortDate } from './days.js';
import { refusal } from './refusals.js';

const CYCLE_DAYS = 84;
const DEFAULT_WEEK_DAYS = 7;
export const LONGEST_WEEK_DAYS = 14;
export const LATE_ENTRY_DAYS = 7;

// A cycle follows from its year and quarter, so its id spells them out (a version 8 UUID). Every
// server and phone agrees on it with no table, and ids sort in time order.
const ID_TAIL = '-0000-8000-8000-000000000000';
const ID_PATTERN = new RegExp(`^(2\\d{3})000([1-4])${ID_TAIL}$`);

const yearOf = (cycleId) => Number(cycleId.slice(0, 4));
const quarterOf = (cycleId) => Number(cycleId[7]);

/** Carries its network-default benchmark week; a facility's own week replaces those two fields. */
const buildCycle = (quartersSinceYearZero) => {
  const year = Math.floor(quartersSinceYearZero / 4);
  const quarter = (quartersSinceYearZero % 4) + 1;
  const startDate = `${year}-${String(quarter * 3 - 2).padStart(2, '0')}-01`;
  const endDate = addDays(startDate, CYCLE_DAYS);
  return {
    id: `${year}000${quarter}${ID_TAIL}`,
    year,
    quarter,
    startDate,
    endDate,
    benchmarkWeekStart: addDays(endDate, -DEFAULT_WEEK_DAYS),
    benchmarkWeekEnd: addDays(endDate, -1),
  };
};

// Date arithmetic is slow, and a request or a screen asks for the same few cycles many times.
const built = new Map();

const cycleAt = (number) => {
  if (!built.has(number)) built.set(number, Object.freeze(buildCycle(number)));
  return built.get(number);
};

const cycleNumber = (cycleId) => yearOf(cycleId) * 4 + quarterOf(cycleId) - 1;

export const cycleById = (id) => (ID_PATTERN.test(id) ? cycleAt(cycleNumber(id)) : null);

export const shiftCycle = (cycleId, quarters) => cycleAt(cycleNumber(cycleId) + quarters);

/** A day belongs to the first cycle whose `endDate` is after it. */
export const cycleOfDay = (day) => {
  const cycle = cycleAt(Number(day.slice(0, 4)) * 4 + Math.floor((day.slice(5, 7) - 1) / 3));
  return day < cycle.endDate ? cycle : shiftCycle(cycle.id, 1);
};

/** The cycle's days, lead-in included, with both ends inside. */
export const daysOfCycle = (cycle) => ({
  first: shiftCycle(cycle.id, -1).endDate,
  last: addDays(cycle.endDate, -1),
});

/** "Q1 2027" */
export const cycleName = (cycleId) => `Q${quarterOf(cycleId)} ${yearOf(cycleId)}`;

/** "Mar 19 – Mar 25" */
export const weekDates = ({ benchmarkWeekStart: start, benchmarkWeekEnd: end }) =>
  start === end ? shortDate(start) : `${shortDate(start)} – ${shortDate(end)}`;

export const isWeekOpen = (cycle, today) =>
  cycle.benchmarkWeekStart <= today && today <= cycle.benchmarkWeekEnd;

/** The cycle whose benchmark week is the next to open. */
export const nextWeekToOpen = ({ cycle, nextCycle, today }) =>
  today < cycle.benchmarkWeekStart ? cycle : nextCycle;

export const weekClosedRefusal = (calendar, cycleId) => {
  const next = nextWeekToOpen(calendar);
  const why =
    cycleId >= next.id
      ? `The ${cycleName(cycleId)} benchmark week has not opened yet.`
      : `The ${cycleName(cycleId)} benchmark week has closed.`;
  const when = `The next one opens ${fullDate(next.benchmarkWeekStart)}.`;
  return refusal('week_closed', `${why} ${when} Ask a coach if you need late entry.`);
};

export const checkBenchmarkWeek = (cycle, { benchmarkWeekStart, benchmarkWeekEnd }) => {
  const length = daysBetween(benchmarkWeekStart, benchmarkWeekEnd) + 1;
  if (length < 1 || length > LONGEST_WEEK_DAYS) {
    return refusal('out_of_range', `A benchmark week lasts 1 to ${LONGEST_WEEK_DAYS} days.`);
  }
  const { first, last } = daysOfCycle(cycle);
  if (benchmarkWeekStart < first || benchmarkWeekEnd > last) {
    const range = `${fullDate(first)} and ${fullDate(last)}`;
    return refusal('out_of_range', `The ${cycleName(cycle.id)} week must fall between ${range}.`);
  }
  return null;
};

/** The fields of a target that judge a quarter, and so change only from a cycle on. */
export const TARGET_FIGURES = ['targetValue', 'recommendedLoadKg'];

/** The fields that explain it, which change at once. */
export const GUIDE_TEXTS = ['body', 'scalingNotes'];
