import { SIGNED_IN } from '../outsiders.js';

export default {
  'PATCH /settings': {
    outsiders: SIGNED_IN,
    call: () => ({
      body: { waterGoalMl: 2500, habitReminderTime: '07:30', benchmarkAlerts: true },
    }),
  },
};
