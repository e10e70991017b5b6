import { LOAD_UNITS } from '#rules';
import { boolean, matching, number, oneOf, orNull } from '../http/schemas.js';

export const loadUnit = oneOf(LOAD_UNITS);

export const settingsFields = {
  waterGoalMl: number,
  habitReminderTime: orNull(matching('^([01]\\d|2[0-3]):[0-5]\\d$', 'a 24-hour time, as HH:MM')),
  benchmarkAlerts: boolean,
  loadUnit: { ...orNull(loadUnit), enum: [...LOAD_UNITS, null] },
};
