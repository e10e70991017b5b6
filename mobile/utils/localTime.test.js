import { localDaySpan, localMoment } from './localTime';

test.each([
  ['2027-01-06', '2027-01-06T06:00Z', '2027-01-07T06:00Z'],
  ['2027-03-14', '2027-03-14T06:00Z', '2027-03-15T05:00Z'],
  ['2027-11-07', '2027-11-07T05:00Z', '2027-11-08T06:00Z'],
])('%s runs from midnight to midnight in Chicago', (day, start, end) => {
  expect(localDaySpan(day)).toEqual({ start: new Date(start), end: new Date(end) });
});

test('an hour is read off the clock, not counted from midnight', () => {
  expect(localMoment('2027-03-14', 8)).toEqual(new Date('2027-03-14T08:00-05:00'));
});
