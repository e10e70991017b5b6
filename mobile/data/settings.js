import { amendMe, freshMe } from './me';
import { defineWrite, hasFields } from './write';

/** The steps of a write whose input is some of the account's settings. */
export const SETTINGS_STEPS = {
  send: ({ api }, changes) => api.patch('settings', changes),
  keep: ({ cache }, { settings }) => amendMe(cache, () => ({ settings })),
  findOut: async ({ cache }, changes) => {
    const { settings } = await freshMe(cache);
    return hasFields(settings, changes) && { settings };
  },
};

const useSettings = defineWrite('settings', SETTINGS_STEPS);

// For screens that have no write of their own yet.
export const useSaveSettings = () => {
  const { run } = useSettings();
  return async (changes) => {
    const { error } = await run(changes);
    if (error) throw error;
  };
};
