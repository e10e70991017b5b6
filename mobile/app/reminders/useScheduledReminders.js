import { useEffect } from 'react';
import { useMe } from '../../data/me';
import { notifier } from '../../services/notifier';
import { onForeground } from '../../services/wakeUps';

/** Keeps the phone's notifications in step with the member's settings and the gym's weeks. */
export const useScheduledReminders = () => {
  const { settings, cycle, nextCycle } = useMe();
  const { habitReminderTime, benchmarkAlerts } = settings;

  useEffect(() => {
    const schedule = () =>
      Promise.allSettled([
        notifier.scheduleHabitReminder(habitReminderTime),
        notifier.setBenchmarkAlerts(benchmarkAlerts, [cycle, nextCycle]),
      ]);
    schedule();
    // Permission may have been given in the system's settings meanwhile.
    return onForeground(schedule);
  }, [habitReminderTime, benchmarkAlerts, cycle, nextCycle]);
};
