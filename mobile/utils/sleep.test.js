import { sleepMinutesByDay, sleepSearchSpan, withoutWaking } from './sleep';

// With no offset, these parse as the phone's local time.
const span = (start, end) => ({
  start: Date.parse(`2027-${start}`),
  end: Date.parse(`2027-${end}`),
});
const minutes = (...spans) => Object.fromEntries(sleepMinutesByDay(spans));

test('overlapping records count once, on the day of waking', () => {
  expect(minutes(span('01-05T23:00', '01-06T06:05'), span('01-05T23:00', '01-06T03:40'))).toEqual({
    '2027-01-06': 425,
  });
});

test('a stretch that ends before midnight belongs to the night that it began', () => {
  expect(minutes(span('01-05T23:55', '01-06T06:00'), span('01-05T22:00', '01-05T23:40'))).toEqual({
    '2027-01-06': 465,
  });
});

test('a nap adds to its own day, even when it ends after midnight in UTC', () => {
  expect(
    minutes(
      span('01-05T23:00', '01-06T06:00'),
      span('01-06T18:00', '01-06T18:30'),
      span('01-06T23:00', '01-07T05:00'),
    ),
  ).toEqual({ '2027-01-06': 450, '2027-01-07': 360 });
});

test('the nights when the clocks change count the time really slept', () => {
  expect(minutes(span('03-13T23:00', '03-14T07:00'), span('11-06T23:00', '11-07T07:00'))).toEqual({
    '2027-03-14': 420,
    '2027-11-07': 540,
  });
});

test('seconds are rounded once, on the total', () => {
  expect(
    minutes(span('01-06T01:00:00', '01-06T01:10:20'), span('01-06T02:00:00', '01-06T02:10:20')),
  ).toEqual({ '2027-01-06': 21 });
});

test('empty, backward and unreadable spans are left out', () => {
  expect(
    minutes(span('01-06T01:00', '01-06T01:00'), span('01-06T03:00', '01-06T02:00'), {}),
  ).toEqual({});
});

test('waking is cut from a session, whatever its order and wherever it overhangs', () => {
  const waking = [
    { start: 90, end: 120 },
    { start: 40, end: 55 },
    { start: 50, end: 60 },
    { start: 0, end: 20 },
  ];
  expect(withoutWaking({ start: 10, end: 100 }, waking)).toEqual([
    { start: 20, end: 40 },
    { start: 60, end: 90 },
  ]);
});

test('the search runs from the day before the first date to the end of the day after the last', () => {
  expect(sleepSearchSpan(['2027-01-06', '2027-01-04'])).toEqual({
    start: new Date('2027-01-03T00:00'),
    end: new Date('2027-01-08T00:00'),
  });
});
