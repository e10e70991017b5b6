import { isRunningInExpoGo } from 'expo';
import { Linking } from 'react-native';
import * as healthConnect from 'react-native-health-connect';

import { deviceHealth } from './deviceHealth.android';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2, SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  requestPermission: jest.fn(),
  getGrantedPermissions: jest.fn(),
  aggregateRecord: jest.fn(),
  readRecords: jest.fn(),
  openHealthConnectSettings: jest.fn(),
}));

const DAY = '2027-01-06';
const BLANK = [{ date: DAY, steps: null, sleepMinutes: null }];
const READ_STEPS = { accessType: 'read', recordType: 'Steps' };
const READ_SLEEP = { accessType: 'read', recordType: 'SleepSession' };
const [ANDROID_8, NEEDS_INSTALL, AVAILABLE] = [1, 2, 3];
const [AWAKE, OUT_OF_BED, DEEP, AWAKE_IN_BED] = [1, 3, 5, 7];

const times = (start, end) => ({
  startTime: new Date(`2027-01-${start}`).toISOString(),
  endTime: new Date(`2027-01-${end}`).toISOString(),
});
const session = (start, end, stages = []) => ({ ...times(start, end), stages });

beforeEach(() => {
  jest.clearAllMocks();
  isRunningInExpoGo.mockReturnValue(false);
  healthConnect.getSdkStatus.mockResolvedValue(AVAILABLE);
  healthConnect.initialize.mockResolvedValue(true);
  healthConnect.getGrantedPermissions.mockResolvedValue([READ_STEPS, READ_SLEEP]);
  healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 0, dataOrigins: [] });
  healthConnect.readRecords.mockResolvedValue({ records: [], pageToken: null });
});

test('Expo Go never reaches the library', async () => {
  isRunningInExpoGo.mockReturnValue(true);
  expect(await deviceHealth.connect()).toBe(false);
  expect(await deviceHealth.read([DAY])).toEqual(BLANK);
  expect(healthConnect.getSdkStatus).not.toHaveBeenCalled();
});

test('Android 8 has no store, and the link opens the app’s settings', async () => {
  healthConnect.getSdkStatus.mockResolvedValue(ANDROID_8);
  expect(await deviceHealth.availability()).toBe('unavailable');
  await deviceHealth.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('without Health Connect, the link leads to its Play page', async () => {
  healthConnect.getSdkStatus.mockResolvedValue(NEEDS_INSTALL);
  expect(await deviceHealth.availability()).toBe('installable');
  expect(await deviceHealth.read([DAY])).toEqual(BLANK);
  await deviceHealth.openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/play.*apps\.healthdata$/));
  expect(healthConnect.initialize).not.toHaveBeenCalled();
  expect(healthConnect.openHealthConnectSettings).not.toHaveBeenCalled();
});

test('with Health Connect the link opens its settings', async () => {
  await deviceHealth.openSettings();
  expect(healthConnect.openHealthConnectSettings).toHaveBeenCalled();
});

test.each([
  [[READ_STEPS, READ_SLEEP], true],
  [[READ_SLEEP], true],
  [[], false],
])('connecting asks only to read; granting %j gives %p', async (granted, connected) => {
  healthConnect.requestPermission.mockResolvedValue(granted);
  expect(await deviceHealth.connect()).toBe(connected);
  expect(healthConnect.requestPermission).toHaveBeenCalledWith([READ_STEPS, READ_SLEEP]);
});

test('the store’s 0 for an unknown day is no data', async () => {
  expect(await deviceHealth.read([DAY])).toEqual(BLANK);
});

test('steps are the store’s aggregate, and sleep is not queried without its permission', async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue([READ_STEPS]);
  healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 8412 });
  expect(await deviceHealth.read([DAY])).toEqual([{ date: DAY, steps: 8412, sleepMinutes: null }]);
  expect(healthConnect.aggregateRecord).toHaveBeenCalledWith({
    recordType: 'Steps',
    timeRangeFilter: { operator: 'between', ...times('06T00:00', '07T00:00') },
  });
  expect(healthConnect.readRecords).not.toHaveBeenCalled();
});

test('withdrawn permission reads as no data, without a query or a prompt', async () => {
  expect(await deviceHealth.hasAccess()).toBe(true);
  healthConnect.getGrantedPermissions.mockResolvedValue([]);
  expect(await deviceHealth.hasAccess()).toBe(false);
  expect(await deviceHealth.read([DAY])).toEqual(BLANK);
  expect(healthConnect.aggregateRecord).not.toHaveBeenCalled();
  expect(healthConnect.requestPermission).not.toHaveBeenCalled();
});

test('overlapping sessions count once, across pages', async () => {
  healthConnect.readRecords.mockImplementation(async (type, { pageToken }) =>
    pageToken === 'next'
      ? { records: [session('05T23:00', '06T06:05')], pageToken: '' }
      : { records: [session('05T23:00', '06T03:40')], pageToken: 'next' },
  );
  expect(await deviceHealth.read([DAY])).toEqual([{ date: DAY, steps: null, sleepMinutes: 425 }]);
});

test('waking stages are taken out of a session', async () => {
  const stages = [
    { stage: AWAKE_IN_BED, ...times('05T23:00', '05T23:15') },
    { stage: DEEP, ...times('05T23:15', '06T02:00') },
    { stage: AWAKE, ...times('06T02:00', '06T02:10') },
    { stage: OUT_OF_BED, ...times('06T02:10', '06T02:15') },
  ];
  healthConnect.readRecords.mockResolvedValue({
    records: [session('05T23:00', '06T06:00', stages)],
  });
  expect(await deviceHealth.read([DAY])).toEqual([{ date: DAY, steps: null, sleepMinutes: 390 }]);
});
