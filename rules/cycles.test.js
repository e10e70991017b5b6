import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  checkBenchmarkWeek,
  cycleById,
  cycleName,
  cycleOfDay,
  daysBetween,
  daysEndingOn,
  daysOfCycle,
  isWeekOpen,
  shiftCycle,
  weekClosedRefusal,
  weekDates,
} from './index.js';

const Q1 = cycleOfDay('2027-01-06');
const Q2 = shiftCycle(Q1.id, 1);
const week = (benchmarkWeekStart, benchmarkWeekEnd) => ({ benchmarkWeekStart, benchmarkWeekEnd });

test('a cycle starts with its quarter, ends 84 days later, and tests in its last 7 days', () => {
  const { id, ...fields } = Q1;
  assert.deepEqual(fields, {
    year: 2027,
    quarter: 1,
    startDate: '2027-01-01',
    endDate: '2027-03-26',
    ...week('2027-03-19', '2027-03-25'),
  });
  assert.equal(weekDates(Q1), 'Mar 19 – Mar 25');
});

test('25 March 2027 is the last day of Q1, and 26 March is the lead-in of Q2', () => {
  assert.equal(cycleName(cycleOfDay('2027-03-25').id), 'Q1 2027');
  assert.equal(daysBetween('2027-03-25', Q1.endDate), 1);
  assert.equal(cycleName(cycleOfDay('2027-03-26').id), 'Q2 2027');
  assert.equal(daysBetween('2027-03-26', Q2.startDate), 6);
});

test('the end of December leads in to the next year', () => {
  assert.equal(cycleName(cycleOfDay('2027-12-23').id), 'Q4 2027');
  assert.equal(cycleName(cycleOfDay('2027-12-24').id), 'Q1 2028');
});

test('every day of twelve years has exactly one cycle', () => {
  for (const day of daysEndingOn('2032-12-31', 12 * 366)) {
    const { id } = cycleOfDay(day);
    const holders = [-1, 0, 1]
      .map((step) => shiftCycle(id, step))
      .filter((cycle) => {
        const { first, last } = daysOfCycle(cycle);
        return first <= day && day <= last;
      });
    assert.deepEqual(
      holders.map((cycle) => cycle.id),
      [id],
      day,
    );
  }
});

test('cycle ids name their cycle and sort in time order', () => {
  const quarters = fc.integer({ min: -100, max: 400 });
  fc.assert(
    fc.property(quarters, quarters, (a, b) => {
      const [first, second] = [shiftCycle(Q1.id, a), shiftCycle(Q1.id, b)];
      assert.deepEqual(cycleById(first.id), first);
      assert.equal(first.id < second.id, a < b);
    }),
    { seed: 1 },
  );
  for (const id of ['', Q1.id.replace('0001', '0005'), `${Q1.id}\n`])
    assert.equal(cycleById(id), null);
});

test('a week is open on both of its end dates', () => {
  const days = ['2027-03-18', '2027-03-19', '2027-03-25', '2027-03-26'];
  assert.deepEqual(
    days.map((day) => isWeekOpen(Q1, day)),
    [false, true, true, false],
  );
});

test('a week may be 1 to 14 days anywhere in its cycle, lead-in included', () => {
  const check = (start, length) => checkBenchmarkWeek(Q2, week(start, addDays(start, length - 1)));
  assert.equal(check('2027-03-26', 14), null);
  assert.equal(check('2027-06-23', 1), null);
  assert.match(check('2027-05-01', 15).reason, /1 to 14 days/);
  assert.match(check('2027-05-01', 0).reason, /1 to 14 days/);
  assert.match(check('2027-03-25', 7).reason, /between Mar 26, 2027 and Jun 23, 2027/);
  assert.equal(check('2027-06-23', 2).code, 'out_of_range');
});

test('a closed week says why, when the next opens, and to ask a coach', () => {
  const cycle = { ...Q1, ...week('2027-02-01', '2027-02-07') };
  const reasonOn = (today) => weekClosedRefusal({ cycle, nextCycle: Q2, today }, Q1.id).reason;
  assert.match(reasonOn('2027-01-31'), /Q1 2027 .* not opened yet.* Feb 1, 2027.* coach/);
  assert.match(reasonOn('2027-02-08'), /Q1 2027 .* has closed.* Jun 17, 2027.* coach/);
});
