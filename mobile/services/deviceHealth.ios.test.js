import * as healthKit from '@kingstinct/react-native-healthkit';
import { isRunningInExpoGo } from 'expo';
import { Linking } from 'react-native';

import { deviceHealth } from './deviceHealth.ios';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2 },
  isHealthDataAvailable: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  queryCategorySamples: jest.fn(),
}));

const DAY = '2027-01-06';
const BLANK = [{ date: DAY, steps: null, sleepMinutes: null }];
const [SHOULD_REQUEST, ALREADY_ASKED] = [1, 2];
const [IN_BED, ASLEEP, AWAKE, CORE, REM] = [0, 1, 2, 3, 5];

const sample = (value, start, end) => ({
  value,
  startDate: new Date(`2027-01-${start}`),
  endDate: new Date(`2027-01-${end}`),
});
const storeCounts = (quantity) =>
  healthKit.queryStatisticsForQuantity.mockResolvedValue({ sumQuantity: { quantity } });

beforeEach(() => {
  jest.clearAllMocks();
  isRunningInExpoGo.mockReturnValue(false);
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(ALREADY_ASKED);
  healthKit.requestAuthorization.mockResolvedValue(true);
  healthKit.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });
  healthKit.queryCategorySamples.mockResolvedValue([]);
});

test('Expo Go never reaches the library', async () => {
  isRunningInExpoGo.mockReturnValue(true);
  expect(await deviceHealth.availability()).toBe('unavailable');
  expect(await deviceHealth.connect()).toBe(false);
  expect(await deviceHealth.read([DAY])).toEqual(BLANK);
  expect(healthKit.isHealthDataAvailable).not.toHaveBeenCalled();
});

test('before the permission sheet, a read neither queries nor prompts', async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(SHOULD_REQUEST);
  expect(await deviceHealth.read([DAY])).toEqual(BLANK);
  expect(healthKit.queryStatisticsForQuantity).not.toHaveBeenCalled();
  expect(healthKit.queryCategorySamples).not.toHaveBeenCalled();
  expect(healthKit.requestAuthorization).not.toHaveBeenCalled();
});

test('connecting asks to read steps and sleep, and to write nothing', async () => {
  storeCounts(12);
  expect(await deviceHealth.connect()).toBe(true);
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKQuantityTypeIdentifierStepCount', 'HKCategoryTypeIdentifierSleepAnalysis'],
  });
});

test('sleep alone is enough to connect', async () => {
  healthKit.queryCategorySamples.mockResolvedValue([sample(ASLEEP, '05T23:00', '06T06:00')]);
  expect(await deviceHealth.connect()).toBe(true);
});

test('an empty store, which is how iOS denies, gives no connection and no figure', async () => {
  expect(await deviceHealth.connect()).toBe(false);
  expect(await deviceHealth.read([DAY])).toEqual(BLANK);
});

test('access given or withdrawn in Health is seen without a prompt', async () => {
  expect(await deviceHealth.hasAccess()).toBe(false);
  storeCounts(12);
  expect(await deviceHealth.hasAccess()).toBe(true);
  expect(healthKit.requestAuthorization).not.toHaveBeenCalled();
});

test('steps are the store’s own sum over the local day, as a whole number', async () => {
  storeCounts(8411.6);
  expect(await deviceHealth.read([DAY])).toEqual([{ date: DAY, steps: 8412, sleepMinutes: null }]);
  const [, statistics, { filter }] = healthKit.queryStatisticsForQuantity.mock.calls[0];
  expect(statistics).toEqual(['cumulativeSum']);
  expect(filter.date).toEqual({
    startDate: new Date('2027-01-06T00:00'),
    endDate: new Date('2027-01-07T00:00'),
    strictStartDate: true,
  });
});

test('sleep leaves out time in bed and awake, and counts two devices once', async () => {
  healthKit.queryCategorySamples.mockResolvedValue([
    sample(IN_BED, '05T22:00', '06T07:00'),
    sample(ASLEEP, '05T23:00', '06T03:40'),
    sample(CORE, '05T23:00', '06T04:00'),
    sample(AWAKE, '06T04:00', '06T04:20'),
    sample(REM, '06T04:20', '06T06:05'),
  ]);
  const days = await deviceHealth.read(['2027-01-05', DAY]);
  expect(days.map(({ sleepMinutes }) => sleepMinutes)).toEqual([null, 405]);
});

test('a store that fails is an error, so that it cannot pass for an empty day', async () => {
  healthKit.queryStatisticsForQuantity.mockRejectedValue(new Error('The phone is locked'));
  await expect(deviceHealth.read([DAY])).rejects.toThrow('locked');
});

test('the settings link falls back from the Health app to Settings', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No such app'));
  await deviceHealth.openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  expect(Linking.openSettings).toHaveBeenCalled();
});
