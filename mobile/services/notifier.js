// Importing this library starts no push registration: that waits for getExpoPushTokenAsync, which
// the app never calls.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { upcomingAlerts } from './benchmarkAlerts';
import { recordingNotifier } from './recordingNotifier';

const CHANNEL_ID = 'reminders';

// Scheduling under an identifier that is in use replaces that notification.
const HABIT_ID = 'habit-reminder';
const ALERT_ID_PREFIX = 'benchmark-alert-';

const permission = async () => {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 says "denied" even before the first question; canAskAgain tells the two apart.
  return !granted && canAskAgain ? 'undetermined' : 'denied';
};

// The channel only names the reminders in Android's settings. Where it cannot be made, the library
// uses a channel of its own.
const nameChannel = async () => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  }).catch(() => {});
};

const requestPermission = async () => {
  await nameChannel();
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === 'granted' ? 'granted' : 'denied';
};

// Only scheduling needs permission. Cancelling always goes through, so that an old reminder does
// not come back when permission does.
const schedule = async (identifier, { title, body }, trigger) => {
  if ((await permission()) !== 'granted') return;
  await nameChannel();
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
};

const scheduleHabitReminder = async (time) => {
  await Notifications.cancelScheduledNotificationAsync(HABIT_ID);
  if (!time) return;
  const [hour, minute] = time.split(':').map(Number);
  await schedule(
    HABIT_ID,
    { title: 'Today’s habits', body: 'Tick off what you have done, and add your water.' },
    { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute },
  );
};

const setBenchmarkAlerts = async (enabled, weeks = []) => {
  // Staff can move a week, so the alerts for its old dates go first.
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(ALERT_ID_PREFIX)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  if (!enabled) return;
  for (const alert of upcomingAlerts(weeks, Date.now())) {
    await schedule(ALERT_ID_PREFIX + alert.day, alert, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: alert.date,
    });
  }
};

const cancelAll = () => Notifications.cancelAllScheduledNotificationsAsync();

export const notifier = {
  ...recordingNotifier({ scheduleHabitReminder, setBenchmarkAlerts, cancelAll }),
  permission,
  requestPermission,
};
