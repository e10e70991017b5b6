import { getCalendars } from 'expo-localization';

// Hermes works out local time in the zone that it started in, until the app is restarted
// (facebook/hermes#1751). After a journey, the offset comes from the system's zone instead.

const systemZone = () => getCalendars()[0]?.timeZone;

const launchZone = systemZone();
let clock = null;

const clockIn = (timeZone) => ({
  timeZone,
  face: new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  }),
});

const offsetOn = ({ face }, ms) => {
  const [month, date, year, hours, minutes] = face.format(ms).match(/\d+/g).map(Number);
  // Some engines call midnight 24.
  return Date.UTC(year, month - 1, date, hours % 24, minutes) - new Date(ms).setUTCSeconds(0, 0);
};

/** How many ms the phone's clock is ahead of UTC at that moment, or null while Date is right. */
export const offsetAfterTravel = (ms) => {
  const zone = systemZone();
  // Not after coming home, though: by then Hermes may have kept offsets from both zones.
  if (!zone || (!clock && zone === launchZone)) return null;
  try {
    if (clock?.timeZone !== zone) clock = clockIn(zone);
    return offsetOn(clock, ms);
  } catch {
    // A zone that the engine has no name for.
    return null;
  }
};
