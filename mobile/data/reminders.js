import { SETTINGS_STEPS } from './settings';
import { defineWrite } from './write';

/** Its input is `{ habitReminderTime }`, which is null for off. */
export const useSetHabitReminder = defineWrite('setHabitReminder', SETTINGS_STEPS);

/** Its input is `{ benchmarkAlerts }`. */
export const useSetBenchmarkAlerts = defineWrite('setBenchmarkAlerts', SETTINGS_STEPS);
