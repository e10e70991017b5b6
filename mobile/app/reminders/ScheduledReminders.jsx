import { useScheduledReminders } from './useScheduledReminders';

/** Draws nothing. It stands apart so that a habit's tick redraws nothing else. */
const ScheduledReminders = () => {
  useScheduledReminders();
  return null;
};

export default ScheduledReminders;
