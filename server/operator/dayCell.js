import { cycleName, daysOfCycle, fullDate, monthName } from '#rules';
import { notLike } from './cells.js';

// A spreadsheet rewrites 2027-03-19 in its own region's way, and may add a time of midnight.

const MONTHS = Array.from({ length: 12 }, (_, index) =>
  monthName(`2000-${String(index + 1).padStart(2, '0')}`).toLowerCase(),
);

const MIDNIGHT = /[ t](0?0:00(:00(\.0+)?)?z?|12:00(:00)? am)$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;

const monthNumber = (word) => MONTHS.indexOf(word.slice(0, 3)) + 1;

/** Each `[year, month, day]` that three parts can be. */
const ordersOf = ([first, second, third]) => {
  if (/^\d{4}$/.test(first)) return [[first, monthNumber(second) || second, third]];
  if (monthNumber(first)) return [[third, monthNumber(first), second]];
  if (monthNumber(second)) return [[third, monthNumber(second), first]];
  return [
    [third, first, second],
    [third, second, first],
  ];
};

const dayOf = ([year, ...monthAndDay]) =>
  [year.padStart(4, '20'), ...monthAndDay.map((part) => String(part).padStart(2, '0'))].join('-');

const isRealDay = (day) => /^\d{4}-\d\d-\d\d$/.test(day) && new Date(day).toJSON()?.startsWith(day);

/** A date among the cycle's days. 3/4/2027 is refused where both of its readings are. */
export const readDayIn = (cycle, cell) => {
  const parts = cell
    .toLowerCase()
    .replace(MIDNIGHT, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .split(/[\s,./-]+/);
  const days = parts.length === 3 ? ordersOf(parts).map(dayOf).filter(isRealDay) : [];
  if (days.length === 0) return notLike(cell, `Write it like ${cycle.benchmarkWeekStart}.`);

  const { first, last } = daysOfCycle(cycle);
  const [day, other] = new Set(days.filter((each) => first <= each && each <= last));
  if (other) return notLike(cell, `That can be ${day} or ${other}. Write the one that you mean.`);
  const range = `${fullDate(first)} to ${fullDate(last)}`;
  return day ? { value: day } : notLike(cell, `${cycleName(cycle.id)} runs from ${range}.`);
};
