import { getCalendars, getLocales } from 'expo-localization';
import { weekStart } from './weekStart';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const [MONDAY, SATURDAY, SUNDAY] = [0, 5, 6];

test.each([
  [1, SUNDAY],
  [2, MONDAY],
  [7, SATURDAY],
])('a phone whose first weekday is %i', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(weekStart()).toBe(expected);
});

test.each([
  ['en-US', SUNDAY],
  ['en-GB', MONDAY],
])('a browser in %s', (languageTag, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday: null }]);
  getLocales.mockReturnValue([{ languageTag, regionCode: languageTag.slice(3) }]);
  expect(weekStart()).toBe(expected);
});
