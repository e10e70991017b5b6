import { amendMe, freshMe } from './me';
import { hasFields } from './write';

/** The steps of a write whose input is some of the account's settings. */
export const SETTINGS_STEPS = {
  send: ({ api }, changes) => api.patch('settings', changes),
  keep: ({ cache }, { settings }) => amendMe(cache, () => ({ settings })),
  findOut: async ({ cache }, changes) => {
    const { settings } = await freshMe(cache);
    return hasFields(settings, changes) && { settings };
  },
};
