import { getCalendars, getLocales } from 'expo-localization';

const [MONDAY, SUNDAY] = [0, 6];

// In a browser expo-localization gives no first day, and not every browser has one to give.
const inBrowser = () => {
  const [{ languageTag, regionCode }] = getLocales();
  // eslint-disable-next-line no-restricted-properties -- Only called where it exists.
  const locale = Intl.Locale && new Intl.Locale(languageTag);
  const weekInfo = locale?.getWeekInfo?.() ?? locale?.weekInfo;
  if (weekInfo) return weekInfo.firstDay - 1;
  return regionCode === 'US' ? SUNDAY : MONDAY;
};

/** The day that this phone's week starts on, from 0 for Monday to 6 for Sunday. */
export const weekStart = () => {
  // A phone counts from 1 for Sunday.
  const [{ firstWeekday }] = getCalendars();
  return firstWeekday ? (firstWeekday + 5) % 7 : inBrowser();
};
