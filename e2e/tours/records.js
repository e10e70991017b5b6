import { MEMBER, NEWCOMER } from '../support/gym.js';
import { openMovement } from '../support/steps.js';

export default async function records({ gym, open, stop }) {
  const phone = await open(MEMBER);
  await phone.tab('Benchmarks');
  await stop(phone, 'benchmarks', 'quarters tested');
  await openMovement(phone, 'Deadlift');
  await stop(phone, 'movement', 'History');
  await phone.tap('Hide Q4 2025 score');
  await stop(phone, 'hidden-score', 'Hidden');
  await phone.tap('Back');
  await phone.tap(/^Goals/);
  await phone.type('Ski-erg goal', '240');
  await phone.tap('Save goal: Ski-erg');
  await stop(phone, 'goals', 'below your PR');
  await gym.set({ delayMs: 60_000 });
  await phone.type('Deadlift goal', '45');
  await phone.tap('Save goal: Deadlift');
  await stop(phone, 'slow', 'Waiting for the server');
  await gym.set({ delayMs: null });
  const newcomer = await open(NEWCOMER);
  await stop(newcomer, 'division', 'Choose Pro Athlete');
  await newcomer.tap('Choose Pro Athlete');
  await stop(newcomer, 'division-dialog', 'Lock in Pro Athlete?');
  await newcomer.tap('Cancel');
  await newcomer.tap('Decide later');
  await stop(newcomer, 'dashboard-empty', 'No score yet');
  await openMovement(newcomer, 'Deadlift');
  await stop(newcomer, 'movement-empty', 'No scores to chart');
}
