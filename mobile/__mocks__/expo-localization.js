// An American phone, in the zone that Jest runs in.
export const getLocales = jest.fn(() => [
  { languageTag: 'en-US', regionCode: 'US', measurementSystem: 'us' },
]);
export const getCalendars = jest.fn(() => [{ timeZone: 'America/Chicago', firstWeekday: 1 }]);
