import { blankHealthDays, UNNAMED_STORE } from './healthDays';

// A browser has no health store, and no settings page for one. Phones get the .ios.js and
// .android.js twins.
export const deviceHealth = {
  name: UNNAMED_STORE,
  availability: async () => 'unavailable',
  hasAccess: async () => false,
  connect: async () => false,
  read: async (dates) => blankHealthDays(dates),
  openSettings: async () => {},
};
