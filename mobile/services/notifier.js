// Importing this library starts no push registration: that waits for getExpoPushTokenAsync, which
// the app never calls.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { upcomingAlerts } from './benchmarkAlerts';
import { habitTriggers } from './habitTriggers';
import { recordingNotifier } from './recordingNotifier';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

const REMINDERS = { id: 'reminders', name: 'Reminders', importance: AndroidImportance.DEFAULT };
const CLOCK = { id: 'clock', name: 'One-minute clock', importance: AndroidImportance.HIGH };

// Scheduling under an identifier that is in use replaces that notification.
const HABIT_ID_PREFIX = 'habit-reminder';
const ALERT_ID_PREFIX = 'benchmark-alert-';
const CLOCK_END_ID = 'clock-end';

const HABIT_WORDS = {
  title: 'Today’s habits',
  body: 'Tick off what you have done, and add your water.',
};
const CLOCK_END_WORDS = { title: 'Time', body: 'Your minute is up.' };

// With no handler, a notification that falls due while the app is open is dropped. The clock's is
// meant to be: an open app sounds the end by itself.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const isShown = request.identifier !== CLOCK_END_ID;
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  },
});

const permission = async () => {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 says "denied" even before the first question; canAskAgain tells the two apart.
  return !granted && canAskAgain ? 'undetermined' : 'denied';
};

// A channel names its notifications in Android's settings. Where it cannot be made, the library
// uses a channel of its own.
const nameChannel = async ({ id, ...channel }) => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, channel).catch(() => {});
};

const requestPermission = async () => {
  await nameChannel(REMINDERS);
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === 'granted' ? 'granted' : 'denied';
};

const onceAt = (date) => ({ type: SchedulableTriggerInputTypes.DATE, date });

/**
 * Makes `wanted` the only notifications whose identifiers start with `prefix`. Only scheduling
 * needs permission, so that an old reminder does not come back when permission does.
 */
const replaceAll = async (prefix, wanted, channel = REMINDERS) => {
  const allowed = wanted.length > 0 && (await permission()) === 'granted' ? wanted : [];
  if (allowed.length > 0) await nameChannel(channel);
  // The new ones go first, so that an app closed halfway through still has a reminder.
  const kept = [];
  for (const { key = '', title, body, trigger } of allowed) {
    kept.push(
      await Notifications.scheduleNotificationAsync({
        identifier: prefix + key,
        content: { title, body, sound: true },
        trigger: { ...trigger, channelId: channel.id },
      }),
    );
  }
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix) && !kept.includes(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
};

const scheduleHabitReminder = (time, skippedDay) => {
  const triggers = time ? habitTriggers(time, skippedDay, Date.now()) : [];
  return replaceAll(
    HABIT_ID_PREFIX,
    triggers.map((trigger, index) => ({ ...HABIT_WORDS, key: `-${index}`, trigger })),
  );
};

const setBenchmarkAlerts = (enabled, weeks = []) =>
  replaceAll(
    ALERT_ID_PREFIX,
    upcomingAlerts(enabled ? weeks : [], Date.now()).map(({ day, date, ...words }) => ({
      ...words,
      key: day,
      trigger: onceAt(date),
    })),
  );

// iOS drops the fraction of a second, which would end the minute early, and refuses a past time.
const scheduleClockEnd = (atMs) => {
  const trigger = onceAt(new Date(Math.ceil(atMs / 1000) * 1000));
  return replaceAll(
    CLOCK_END_ID,
    atMs > Date.now() ? [{ ...CLOCK_END_WORDS, trigger }] : [],
    CLOCK,
  );
};

export const notifier = {
  ...recordingNotifier({
    scheduleHabitReminder,
    setBenchmarkAlerts,
    scheduleClockEnd,
    cancelClockEnd: () => Notifications.cancelScheduledNotificationAsync(CLOCK_END_ID),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
  }),
  permission,
  requestPermission,
};
