import { getLocales } from 'expo-localization';
import { regionUnit } from './regionUnit';

test.each([
  ['US', 'us', 'lb'],
  ['US', 'metric', 'kg'],
  ['GB', 'uk', 'kg'],
  ['US', null, 'lb'],
  [null, null, 'kg'],
])('region %s with %s measures lifts in %s', (regionCode, measurementSystem, unit) => {
  getLocales.mockReturnValueOnce([{ regionCode, measurementSystem }]);
  expect(regionUnit()).toBe(unit);
});
