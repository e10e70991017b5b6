import { MEMBER } from '../support/gym.js';

export default async function device({ open, stop }) {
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
}
