import { ALERTS_OFFER, reachAlertsOffer } from '../support/alertsOffer.js';
import { MEMBER, NEWCOMER } from '../support/gym.js';

const settingIsOn = (email, setting) => ({
  email,
  request: /^PATCH \/settings/,
  timesDone: async ({ gym }) =>
    (await (await gym.as(email))('GET', '/me')).settings[setting] ? 1 : 0,
});

const switchRow = (write, name, setting) => {
  const shows =
    (checked) =>
    ({ phone }) =>
      phone.page.getByRole('switch', { name, checked }).waitFor();
  return {
    write,
    ...settingIsOn(MEMBER, setting),
    prepare: ({ phone }) => phone.tab('Profile'),
    control: [name, 'switch'],
    showsUndone: shows(false),
    showsDone: shows(true),
  };
};

export default [
  switchRow('setHabitReminder', 'Daily habit reminder', 'habitReminderTime'),
  switchRow('setBenchmarkAlerts', 'Benchmark week alerts', 'benchmarkAlerts'),
  {
    write: 'setBenchmarkAlerts',
    title: 'setBenchmarkAlerts, from the offer',
    ...settingIsOn(NEWCOMER, 'benchmarkAlerts'),
    prepare: reachAlertsOffer,
    control: ['Turn on alerts'],
    showsUndone: ({ phone }) => phone.sees(ALERTS_OFFER),
    showsDone: ({ phone }) => phone.seesNo(ALERTS_OFFER),
  },
];
