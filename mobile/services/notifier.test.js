import { fakeNotifications } from '../testing/fakeDevice';
import { notifier } from './notifier.js';
import { notifier as webNotifier } from './notifier.web';

const { library, scheduled, setPermission, showsInOpenApp } = fakeNotifications;

const week = (first, last) => ({
  benchmarkWeekStart: `2027-${first}`,
  benchmarkWeekEnd: `2027-${last}`,
});
const Q1 = week('03-19', '03-25');
const morning = (day) => new Date(`2027-${day}T08:00`);
const alertDates = () => scheduled().map(({ trigger }) => trigger.date);
const nowIs = (time) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`2027-${time}`));

beforeEach(() => {
  setPermission('granted');
  nowIs('01-06T12:00');
});
afterEach(() => jest.restoreAllMocks());

describe('the habit reminder', () => {
  test('is one daily notification, however often it is set', async () => {
    await notifier.scheduleHabitReminder('20:00');
    await notifier.scheduleHabitReminder('07:05');
    expect(scheduled()).toMatchObject([{ trigger: { type: 'daily', hour: 7, minute: 5 } }]);
  });

  test('replaces the first release’s, and returns to daily when a day is unticked', async () => {
    await library.scheduleNotificationAsync({
      identifier: 'habit-reminder',
      trigger: { type: 'daily' },
    });
    await notifier.scheduleHabitReminder('20:00', '2027-01-06');
    expect(scheduled().map(({ trigger }) => trigger.type)).not.toContain('daily');
    await notifier.scheduleHabitReminder('20:00', null);
    expect(scheduled()).toMatchObject([{ trigger: { type: 'daily', hour: 20 } }]);
  });

  test('shows when it falls due with the app open', async () => {
    await notifier.scheduleHabitReminder('20:00');
    expect(await showsInOpenApp(scheduled()[0])).toBe(true);
  });

  test('stays off when turned on and off in quick succession, and spares the alerts', async () => {
    await Promise.all([
      notifier.setBenchmarkAlerts(true, [Q1]),
      notifier.scheduleHabitReminder('20:00'),
      notifier.scheduleHabitReminder(null),
    ]);
    expect(alertDates()).toEqual([morning('03-19'), morning('03-25')]);
  });
});

describe('benchmark alerts', () => {
  test('follow a moved week, at 08:00 on both sides of a clock change', async () => {
    await notifier.setBenchmarkAlerts(true, [Q1]);
    await notifier.setBenchmarkAlerts(true, [week('03-08', '03-14')]);
    expect(alertDates()).toEqual([morning('03-08'), morning('03-14')]);
  });

  test('skip mornings that have passed', async () => {
    nowIs('03-19T08:01');
    await notifier.setBenchmarkAlerts(true, [Q1, week('06-17', '06-23')]);
    expect(alertDates()).toEqual([morning('03-25'), morning('06-17'), morning('06-23')]);
  });

  test('come once for a one-day week', async () => {
    await notifier.setBenchmarkAlerts(true, [week('03-20', '03-20')]);
    expect(scheduled()).toMatchObject([{ content: { title: 'Benchmark day' } }]);
  });

  test('turn off without touching the habit reminder', async () => {
    await notifier.scheduleHabitReminder('20:00');
    await notifier.setBenchmarkAlerts(true, [Q1]);
    await notifier.setBenchmarkAlerts(false);
    expect(scheduled()).toMatchObject([{ trigger: { type: 'daily' } }]);
  });
});

describe('the clock’s end', () => {
  test('follows a restart, is never early, and is left to an open app to sound', async () => {
    notifier.scheduleClockEnd(Date.now() + 70_000);
    notifier.cancelClockEnd();
    await notifier.scheduleClockEnd(Date.now() + 80_400);
    expect(alertDates()).toEqual([new Date(Date.now() + 81_000)]);
    expect(await showsInOpenApp(scheduled()[0])).toBe(false);
    await notifier.cancelClockEnd();
    expect(scheduled()).toEqual([]);
  });

  test('is not scheduled once it has passed, which iOS refuses', async () => {
    await notifier.scheduleClockEnd(Date.now() - 1);
    expect(scheduled()).toEqual([]);
  });
});

describe('permission', () => {
  test.each(['undetermined', 'denied'])('when %s, calls are only recorded', async (status) => {
    setPermission(status);
    await notifier.scheduleHabitReminder('20:00');
    await notifier.setBenchmarkAlerts(true, [Q1]);
    expect(scheduled()).toEqual([]);
    expect(await notifier.permission()).toBe(status);
    expect(notifier.calls.slice(-2)).toEqual([
      { method: 'scheduleHabitReminder', args: ['20:00'] },
      { method: 'setBenchmarkAlerts', args: [true, [Q1]] },
    ]);
  });

  test('is not needed to cancel', async () => {
    await notifier.scheduleHabitReminder('20:00');
    setPermission('denied');
    await notifier.cancelAll();
    expect(scheduled()).toEqual([]);
  });

  test('can still be asked for when Android says "denied" before the first question', async () => {
    setPermission('denied', { canAskAgain: true });
    expect(await notifier.permission()).toBe('undetermined');
    expect(await notifier.requestPermission()).toBe('granted');
  });

  test('is denied once the system will not ask', async () => {
    setPermission('denied');
    expect(await notifier.requestPermission()).toBe('denied');
  });
});

test('a failure reaches its caller and does not block the next call', async () => {
  jest.spyOn(library, 'scheduleNotificationAsync').mockRejectedValueOnce(new Error('No room'));
  await expect(notifier.scheduleHabitReminder('20:00')).rejects.toThrow('No room');
  await notifier.scheduleHabitReminder('21:00');
  expect(scheduled()).toMatchObject([{ trigger: { hour: 21 } }]);
});

test('a browser schedules nothing, and keeps only the latest calls', async () => {
  for (let call = 0; call < 60; call += 1) await webNotifier.scheduleHabitReminder('20:00');
  await webNotifier.cancelAll();
  expect(webNotifier.calls).toHaveLength(50);
  expect(webNotifier.calls.at(-1)).toEqual({ method: 'cancelAll', args: [] });
  expect(await webNotifier.requestPermission()).toBe('unavailable');
});
