import { daysBetween, latestDayAnywhere } from '@fitness-benchmark-tracker/rules';
import { getCalendars } from 'expo-localization';
import fc from 'fast-check';
import { localClock, localDay, localDaySpan, localMoment } from './localTime';

test.each([
  ['2027-01-06', '2027-01-06T06:00Z', '2027-01-07T06:00Z'],
  ['2027-03-14', '2027-03-14T06:00Z', '2027-03-15T05:00Z'],
  ['2027-11-07', '2027-11-07T05:00Z', '2027-11-08T06:00Z'],
])('%s runs from midnight to midnight in Chicago', (day, start, end) => {
  expect(localDaySpan(day)).toEqual({ start: new Date(start), end: new Date(end) });
  expect([localDay(start), localDay(Date.parse(end) - 1)]).toEqual([day, day]);
});

test('an hour is read off the clock, not counted from midnight', () => {
  expect(localMoment('2027-03-14', 8)).toEqual(new Date('2027-03-14T08:00-05:00'));
});

test('a time that the clocks skip or repeat falls where Date puts it', () => {
  expect(localMoment('2027-03-14', 2, 30)).toEqual(new Date('2027-03-14T02:30'));
  expect(localMoment('2027-11-07', 1, 30)).toEqual(new Date('2027-11-07T01:30'));
});

// As under Hermes, Date stays in Chicago whatever the system says.
describe('after a journey', () => {
  const landIn = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

  test('an evening in Chicago is the next morning in Tokyo', () => {
    landIn('Asia/Tokyo');
    expect(localClock('2027-01-06T19:05-06:00')).toEqual({
      day: '2027-01-07',
      hours: 10,
      minutes: 5,
    });
  });

  test.each([
    'America/Chicago',
    'America/Havana',
    'America/St_Johns',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Etc/GMT+12',
    'Europe/London',
    'Pacific/Kiritimati',
  ])('the day in %s is its wall calendar’s, and holds the moment', (timeZone) => {
    landIn(timeZone);
    const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone });
    const moments = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01') });
    const holds = (ms) => {
      const day = localDay(ms);
      const { start, end } = localDaySpan(day);
      expect(day).toBe(calendar.format(ms));
      expect([localDay(start - 1) < day, start <= ms, ms < end]).toEqual([true, true, true]);
      expect([0, 1, 2]).toContain(daysBetween(day, latestDayAnywhere(ms)));
    };
    fc.assert(fc.property(moments, holds), { seed: 2 });
  });

  test('a zone that the engine does not know falls back on Date', () => {
    landIn('Mars/Olympus_Mons');
    expect(localDay('2027-01-06T19:05-06:00')).toBe('2027-01-06');
  });
});
