import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, daysBetween, deviceDay, latestDayAnywhere, weekdayDate } from './index.js';

const ZONES = [
  'America/Chicago',
  'America/Havana',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Etc/GMT+12',
  'Europe/London',
  'Pacific/Kiritimati',
];

// Node rereads its time zone whenever TZ is set.
const dayOnPhoneIn = (zone, ms) => {
  process.env.TZ = zone;
  return deviceDay(ms);
};

for (const [moment, day] of [
  ['2027-01-06T19:00:00-06:00', '2027-01-06'],
  ['2027-01-06T23:59:59.999-06:00', '2027-01-06'],
  ['2027-01-07T00:00:00-06:00', '2027-01-07'],
  // The 23-hour day.
  ['2027-03-14T00:00:00-06:00', '2027-03-14'],
  ['2027-03-14T23:59:59-05:00', '2027-03-14'],
  ['2027-03-15T00:00:00-05:00', '2027-03-15'],
  // The 25-hour day.
  ['2027-11-07T00:00:00-05:00', '2027-11-07'],
  ['2027-11-07T23:59:59-06:00', '2027-11-07'],
  ['2027-11-08T00:00:00-06:00', '2027-11-08'],
]) {
  test(`a phone in Chicago calls ${moment} ${day}`, () => {
    assert.equal(dayOnPhoneIn('America/Chicago', Date.parse(moment)), day);
  });
}

test("the device's day is its wall calendar's, and never past the latest day anywhere", () => {
  const moments = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01') });
  for (const timeZone of ZONES) {
    const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone });
    fc.assert(
      fc.property(moments, (ms) => {
        const day = dayOnPhoneIn(timeZone, ms);
        assert.equal(day, calendar.format(ms));
        assert.ok([0, 1, 2].includes(daysBetween(day, latestDayAnywhere(ms))));
      }),
      { seed: 2 },
    );
  }
});

test('day arithmetic ignores clock changes and knows leap days', () => {
  process.env.TZ = 'America/Chicago';
  assert.equal(addDays('2027-03-13', 2), '2027-03-15');
  assert.equal(daysBetween('2027-11-06', '2027-11-08'), 2);
  assert.equal(addDays('2028-02-28', 1), '2028-02-29');
  assert.equal(weekdayDate('2027-03-19'), 'Friday, Mar 19');
});
