import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, daysBetween, latestDayAnywhere, weekdayDate } from './index.js';

test('the latest day anywhere turns at midnight on Kiritimati', () => {
  assert.equal(latestDayAnywhere(Date.parse('2027-01-06T23:59:59+14:00')), '2027-01-06');
  assert.equal(latestDayAnywhere(Date.parse('2027-01-07T00:00:00+14:00')), '2027-01-07');
});

test('day arithmetic ignores clock changes and knows leap days', () => {
  process.env.TZ = 'America/Chicago';
  assert.equal(addDays('2027-03-13', 2), '2027-03-15');
  assert.equal(daysBetween('2027-11-06', '2027-11-08'), 2);
  assert.equal(addDays('2028-02-28', 1), '2028-02-29');
  assert.equal(weekdayDate('2027-03-19'), 'Friday, Mar 19');
});
