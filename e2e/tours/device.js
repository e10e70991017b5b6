import { ALERTS_OFFER, reachAlertsOffer } from '../support/alertsOffer.js';
import { MEMBER, NEWCOMER } from '../support/gym.js';

export default async function device({ gym, open, stop }) {
  const phone = await open(MEMBER);
  await phone.tab('Habits');
  await phone.tap('Enter by hand');
  await stop(phone, 'steps-and-sleep', 'Sleep hours');
  await phone.tap('Back');
  await phone.tab('Profile');
  await phone.tap('Daily habit reminder', 'switch');
  await stop(phone, 'profile', 'Remind me at');
  await phone.tap('Health connection', 'switch');
  await stop(phone, 'health-dialog', 'Allow steps and sleep?');
  await phone.tap('Allow');

  const newcomer = await open(NEWCOMER);
  await reachAlertsOffer({ gym, phone: newcomer });
  await stop(newcomer, 'alerts-offer', ALERTS_OFFER);
}
