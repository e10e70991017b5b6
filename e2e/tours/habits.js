import { randomUUID } from 'node:crypto';
import { MEMBER } from '../support/gym.js';

// The Wednesday of week 5.
const BETWEEN_TESTS = '2027-02-03T18:00:00Z';

const visitChallenge = async ({ gym, phone, stop }) => {
  await phone.tap(/^Challenge/);
  await stop(phone, 'challenge-empty', 'No sessions yet');
  const api = await gym.as(MEMBER);
  const earlier = { id: randomUUID(), date: '2026-12-14', minutes: 60, type: 'Class' };
  await api('POST', '/challenge-sessions', earlier);
  await phone.foreground();
  await phone.sees('Q4 2026');
  await phone.tap('Log session');
  await stop(phone, 'session-logged', 'Tick Workout');
  await phone.tap(/^Type: /);
  await stop(phone, 'type-list', 'Conditioning');
  await phone.tap('Strength', 'option');
  await phone.tap(/^Date: /);
  await stop(phone, 'challenge', 'Jan 2027');
  await phone.tap(/^Delete Strength/);
  await stop(phone, 'delete-session-dialog', 'Delete this session?');
  await phone.tap('Cancel');
  await phone.tap('Back');
};

const visitHabits = async ({ phone, stop }) => {
  await phone.tab('Habits');
  await phone.tap('Workout', 'checkbox');
  await phone.tap('Sleep', 'checkbox');
  await stop(phone, 'habits', '2 of 5 done');
  await phone.tap(/^Workout: /);
  await stop(phone, 'habits-filtered', 'Workout done');
  for (let glass = 0; glass < 9; glass += 1) await phone.tap('Add 250 ml');
  await phone.sees(/^2,250 ml$/);
  await phone.tap('Hydration', 'checkbox');
  await stop(phone, 'untick-dialog', 'Untick hydration?');
  await phone.tap('Cancel');
  await phone.tap(/^Daily water goal: /);
  await stop(phone, 'water-goal-list', '1,250 ml');
  await phone.tap(/^2,000/, 'option');
  await stop(phone, 'streaks', '3 of 5 done');
};

export default async function habits({ gym, open, stop }) {
  const phone = await open(MEMBER);
  await visitChallenge({ gym, phone, stop });
  await visitHabits({ phone, stop });

  await gym.set({ offline: true });
  await phone.tab('Dashboard');
  await phone.tap('Refresh');
  await phone.tap('Stretching', 'checkbox');
  await phone.sees('Offline');
  await stop(phone, 'offline', 'Waiting to sync');
  await phone.tab('Profile');
  await phone.tap('Sign out');
  await stop(phone, 'sign-out-dialog', 'not sent yet');

  await gym.set({ offline: null, now: BETWEEN_TESTS });
  // The demo gym has moved its week to the start of the cycle.
  await gym.db.deleteFrom('benchmarkWeeks').execute();
  const later = await open(MEMBER);
  for (const habit of ['Workout', 'Sleep']) await later.tap(habit, 'checkbox');
  for (let glass = 0; glass < 5; glass += 1) await later.tap('Add 250 ml');
  await later.sees(/^1,250 ml$/);
  await stop(later, 'dashboard-today', '2 of 5 done');
  await gym.set({ now: null });
}
