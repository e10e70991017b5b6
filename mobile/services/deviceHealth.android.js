import { isRunningInExpoGo } from 'expo';
import { Linking } from 'react-native';

import { withoutWaking } from '../utils/sleep';
import { blankHealthDays, readHealthDays } from './healthDays';

const STEPS = 'Steps';
const SLEEP = 'SleepSession';
const READ_ONLY = [STEPS, SLEEP].map((recordType) => ({ accessType: 'read', recordType }));

const PLAY_STORE_PAGE =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

// Health Connect's stage numbers. The library has no name for the last.
const WAKING_STAGES = Object.values({ awake: 1, outOfBed: 3, awakeInBed: 7 });

// Expo Go lacks the native half. Metro reports a module that throws while loading as a fatal
// error, past any try/catch, so nothing may call this there.
const healthConnect = () => require('react-native-health-connect');

// Health Connect is part of Android from 14. On 9 to 13 it is an app, and the same status stands
// for "not installed" and "too old".
const availability = async () => {
  if (isRunningInExpoGo()) return 'unavailable';
  const { getSdkStatus, SdkAvailabilityStatus: statuses } = healthConnect();
  const status = await getSdkStatus();
  if (status === statuses.SDK_AVAILABLE) return 'available';
  return status === statuses.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED
    ? 'installable'
    : 'unavailable';
};

const isAvailable = async () => (await availability()) === 'available';

const openStore = async () => (await isAvailable()) && healthConnect().initialize();

const canRead = (granted, type) =>
  granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === type);

const canReadEither = (granted) => canRead(granted, STEPS) || canRead(granted, SLEEP);

const between = ({ start, end }) => ({
  operator: 'between',
  startTime: start.toISOString(),
  endTime: end.toISOString(),
});

const toSpan = ({ startTime, endTime }) => ({
  start: Date.parse(startTime),
  end: Date.parse(endTime),
});

const countSteps = async (span) => {
  const request = { recordType: STEPS, timeRangeFilter: between(span) };
  return (await healthConnect().aggregateRecord(request)).COUNT_TOTAL;
};

const asleepSpans = (session) => {
  const waking = session.stages.filter(({ stage }) => WAKING_STAGES.includes(stage));
  return withoutWaking(toSpan(session), waking.map(toSpan));
};

const findSleep = async (span) => {
  const sessions = [];
  let pageToken;
  do {
    const options = { timeRangeFilter: between(span), ...(pageToken && { pageToken }) };
    const page = await healthConnect().readRecords(SLEEP, options);
    sessions.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return sessions.flatMap(asleepSpans);
};

export const deviceHealth = {
  name: 'Health Connect',
  availability,

  hasAccess: async () =>
    (await openStore()) && canReadEither(await healthConnect().getGrantedPermissions()),

  connect: async () =>
    (await openStore()) && canReadEither(await healthConnect().requestPermission(READ_ONLY)),

  read: async (dates) => {
    if (!(await openStore())) return blankHealthDays(dates);
    // Either permission can be withdrawn at any time, and a query without it throws.
    const granted = await healthConnect().getGrantedPermissions();
    return readHealthDays(dates, {
      countSteps: canRead(granted, STEPS) ? countSteps : () => null,
      findSleep: canRead(granted, SLEEP) ? findSleep : () => [],
    });
  },

  // Opening Health Connect where it is not installed would crash in native code.
  openSettings: async () => {
    const state = await availability();
    if (state === 'available') return healthConnect().openHealthConnectSettings();
    return state === 'installable' ? Linking.openURL(PLAY_STORE_PAGE) : Linking.openSettings();
  },
};
