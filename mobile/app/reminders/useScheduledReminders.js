import { HABITS, habitsDoneOn } from '@fitness-benchmark-tracker/rules';
import { useEffect } from 'react';
import { usePreferences } from '../../context/PreferencesContext';
import { useHabitDay } from '../../data/habits';
import { useMe } from '../../data/me';
import { nowAndOnForeground } from '../../services/foreground';
import { notifier } from '../../services/notifier';

/** Keeps the phone's notifications in step with the member's settings, day and the gym's weeks. */
export const useScheduledReminders = () => {
  const { settings, cycle, nextCycle } = useMe();
  const { habitReminderTime, benchmarkAlerts } = settings;
  const { lastReminderTime, prefer } = usePreferences();
  const day = useHabitDay();
  const completeDay = habitsDoneOn(day) === HABITS.length ? day.date : null;

  useEffect(
    () => nowAndOnForeground(() => notifier.scheduleHabitReminder(habitReminderTime, completeDay)),
    [habitReminderTime, completeDay],
  );

  useEffect(
    () =>
      nowAndOnForeground(() => notifier.setBenchmarkAlerts(benchmarkAlerts, [cycle, nextCycle])),
    [benchmarkAlerts, cycle, nextCycle],
  );

  // The account holds no time while the reminder is off.
  useEffect(() => {
    if (habitReminderTime && habitReminderTime !== lastReminderTime) {
      prefer({ lastReminderTime: habitReminderTime });
    }
  }, [habitReminderTime, lastReminderTime, prefer]);
};
