import { boolean, matching, number, orNull } from '../http/schemas.js';

export const settingsFields = {
  waterGoalMl: number,
  habitReminderTime: orNull(matching('^([01]\\d|2[0-3]):[0-5]\\d$', 'a 24-hour time, as HH:MM')),
  benchmarkAlerts: boolean,
};
