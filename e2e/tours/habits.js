import { MEMBER } from '../support/gym.js';

export default async function habits({ gym, open, stop }) {
  const phone = await open(MEMBER);
  await phone.tap(/^Challenge/);
  await stop(phone, 'challenge-empty', 'No sessions yet');
  await phone.tap('Log session');
  await phone.tap(/^Type: /);
  await stop(phone, 'type-list', 'Conditioning');
  await phone.tap('Run', 'option');
  await phone.tap(/^Date: /);
  await stop(phone, 'challenge', 'Jan 2027');
  await phone.tap(/^Delete Strength/);
  await stop(phone, 'delete-session-dialog', 'Delete this session?');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.tab('Habits');
  await phone.tap('Workout', 'checkbox');
  await phone.tap('Hydration', 'checkbox');
  await stop(phone, 'habits', '2 of 5 done');
  await phone.tap('Add 250 ml');
  await phone.sees(/^2,250 ml$/);
  await phone.tap('Hydration', 'checkbox');
  await stop(phone, 'untick-dialog', 'Untick hydration?');
  await phone.tap('Cancel');
  await gym.set({ offline: true });
  await phone.tab('Dashboard');
  await phone.tap('Refresh');
  await phone.tap('Stretching', 'checkbox');
  await phone.sees('Offline');
  await stop(phone, 'offline', 'Waiting to sync');
  await phone.tab('Profile');
  await phone.tap('Sign out');
  await stop(phone, 'sign-out-dialog', 'not sent yet');
  await gym.set({ offline: null });
}
