import { DAY_MS } from '@fitness-benchmark-tracker/rules';
import { isRunningInExpoGo } from 'expo';
import { Linking } from 'react-native';

import { blankHealthDays, readHealthDays } from './healthDays';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const READ_ONLY = { toRead: [STEPS, SLEEP] };
const NO_LIMIT = 0;
const RECENT_MS = 30 * DAY_MS;

// Expo Go lacks the native half. Metro reports a module that throws while loading as a fatal
// error, past any try/catch, so nothing may call this before isAvailable has said yes.
const healthKit = () => require('@kingstinct/react-native-healthkit');

const isAvailable = async () => !isRunningInExpoGo() && healthKit().isHealthDataAvailable();

// A query before the permission sheet crashes the app. iOS remembers the sheet across restarts.
const hasAsked = async () =>
  (await healthKit().getRequestStatusForAuthorization(READ_ONLY)) ===
  healthKit().AuthorizationRequestStatus.unnecessary;

const countSteps = async ({ start, end }) => {
  const { sumQuantity } = await healthKit().queryStatisticsForQuantity(STEPS, ['cumulativeSum'], {
    unit: 'count',
    // A walk across midnight belongs to the day it began, not to both.
    filter: { date: { startDate: start, endDate: end, strictStartDate: true } },
  });
  return sumQuantity?.quantity;
};

const findSleep = async ({ start, end }) => {
  const { inBed, awake } = healthKit().CategoryValueSleepAnalysis;
  const samples = await healthKit().queryCategorySamples(SLEEP, {
    limit: NO_LIMIT,
    filter: { date: { startDate: start, endDate: end } },
  });
  return samples
    .filter(({ value }) => value !== inBed && value !== awake)
    .map(({ startDate, endDate }) => ({ start: startDate, end: endDate }));
};

// iOS never says that a read was denied; it shows an empty store. An iPhone counts steps by
// itself, so a month with nothing in it is taken as a no.
const showsRecentData = async () => {
  const recently = { start: new Date(Date.now() - RECENT_MS), end: new Date() };
  return (await countSteps(recently)) > 0 || (await findSleep(recently)).length > 0;
};

const hasAccess = async () => (await hasAsked()) && showsRecentData();

export const deviceHealth = {
  name: 'Apple Health',
  availability: async () => ((await isAvailable()) ? 'available' : 'unavailable'),
  hasAccess,

  connect: async () => {
    if (!(await isAvailable())) return false;
    await healthKit().requestAuthorization(READ_ONLY);
    return hasAccess();
  },

  read: async (dates) =>
    (await isAvailable()) && (await hasAsked())
      ? readHealthDays(dates, { countSteps, findSleep })
      : blankHealthDays(dates),

  // The switches are in the Health app, under the profile picture.
  openSettings: () => Linking.openURL('x-apple-health://').catch(() => Linking.openSettings()),
};
