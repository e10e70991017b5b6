import { isRunningInExpoGo } from 'expo';
import { Linking } from 'react-native';

import { withoutWaking } from '../utils/sleep';
import { blankHealthDays, readHealthDays } from './healthDays';

const STEPS = 'Steps';
const SLEEP = 'SleepSession';
const READ_ONLY = [STEPS, SLEEP].map((recordType) => ({ accessType: 'read', recordType }));

// Health Connect's stage numbers. The library has no name for the last.
const WAKING_STAGES = Object.values({ awake: 1, outOfBed: 3, awakeInBed: 7 });

// Expo Go lacks the native half. Metro reports a module that throws while loading as a fatal
// error, past any try/catch, so nothing may call this before isAvailable has said yes.
const healthConnect = () => require('react-native-health-connect');

const isAvailable = async () =>
  !isRunningInExpoGo() &&
  (await healthConnect().getSdkStatus()) === healthConnect().SdkAvailabilityStatus.SDK_AVAILABLE;

const openStore = async () => (await isAvailable()) && healthConnect().initialize();

const canRead = (granted, type) =>
  granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === type);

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
  isAvailable,

  connect: async () => {
    if (!(await openStore())) return false;
    const granted = await healthConnect().requestPermission(READ_ONLY);
    return canRead(granted, STEPS) || canRead(granted, SLEEP);
  },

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
  openSettings: async () =>
    (await isAvailable()) ? healthConnect().openHealthConnectSettings() : Linking.openSettings(),
};
