import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { COACH, MEMBER, NEWCOMER } from './support/gym.js';
import { addPastScores, enterAsCoach } from './support/history.js';
import { scene } from './support/scene.js';
import { openForm, openMovement, saveScore } from './support/steps.js';

const IN_Q2 = '2027-04-05T18:00:00Z';

scene('a quarter ends in its recap, and the next opens on it', async ({ gym, open }) => {
  const api = await gym.as(MEMBER);
  await api('PUT', '/goals/deadlift', { targetValue: 40 });
  await api('PUT', '/goals/skierg', { targetValue: 300 });
  const session = { id: randomUUID(), date: '2027-01-05', minutes: 75, type: 'Run' };
  await api('POST', '/challenge-sessions', session);
  const phone = await open(MEMBER);
  await openForm(phone, 'Deadlift');
  await saveScore(phone, 41);
  await phone.sees('You set out for 40 reps, and did 41.');
  await phone.waitForCache('"replaced"');

  await gym.set({ now: IN_Q2 });
  const target = { targetValue: 82, recommendedLoadKg: 45, scalingNotes: '' };
  await (
    await gym.as(COACH)
  )('PUT', '/staff/targets/deadlift/pro', target);
  await phone.relaunch();
  const seesRecap = async () => {
    await phone.isOn('Q1 2027 recap');
    await phone.sees('Goals met, 1 of 2', 'group');
    await phone.sees('PR, 1', 'group');
    await phone.sees('100% of target');
    await phone.sees('Not tested · Goal 300');
    await phone.sees(/^Workout, [1-9]\d* of 92 days/, 'img');
    await phone.sees('1 h 15 min in the challenge');
  };
  await seesRecap();
  await phone.tap('Start Q2 2027');
  await phone.sees('You: 41 reps at 100 lb');
  await phone.sees(/^50%$/);
  await phone.tap('Choose Elite Athlete');
  await phone.tap('Confirm');
  await phone.isOn('Suggested goals');
  await phone.tap('Accept goals');
  await phone.isOn('Dashboard');
  await phone.sees(/^New PR: Deadlift, 41 reps.* Q1 2027$/, 'alert');
  const { goals } = await api('GET', '/me');
  assert.deepEqual(goals.map(({ targetValue }) => targetValue).sort(), [260, 28, 37, 43]);

  await phone.waitForCache('"targetValue":260');
  await phone.loseSignal();
  await phone.relaunch();
  await phone.tab('Benchmarks');
  await phone.tap(/^Q1 2027 Pro Athlete/);
  await seesRecap();
  await phone.tap('Back');
  await phone.tap('Show earlier quarters');
  await phone.tap(/^Q3 2025/);
  await phone.sees('This is your baseline.');
  await phone.sees('Part of this recap could not load');
});

scene('the recap can be put off, and old scores name their quarter', async ({ gym, open }) => {
  await addPastScores(gym, NEWCOMER, [
    { movementId: 'skierg', value: 240, quartersAgo: 3 },
    { movementId: 'deadlift', value: 120, quartersAgo: 2 },
  ]);
  const phone = await open(NEWCOMER);
  await phone.isOn('Q3 2026 recap');
  await phone.sees('no visible earlier score');
  await phone.seesNo('baseline');
  await phone.tap('Decide later');
  await phone.sees('Deadlift, 120 reps, Q3 2026, Pick a division', 'img');
  await openMovement(phone, 'Deadlift');
  await phone.sees('Your PR is the highest score that can be logged.');
  await phone.relaunch();
  await phone.isOn('Pick a division');
});

scene("a coach's entries are news once, and the member can change them", async ({ gym, open }) => {
  await enterAsCoach(gym, MEMBER, [
    { movementId: 'skierg', value: 260 },
    { movementId: 'deadlift', value: 41 },
    { movementId: 'floor_press', value: 30 },
    { movementId: 'floor_press', value: 29, replace: true },
    { movementId: 'goblet_squat', value: 20 },
  ]);
  const phone = await open(MEMBER);
  await phone.sees('2 new PRs');
  await phone.sees('New PR: Ski-erg, 260 m. +8 m over 252 · Logged by your coach', 'alert');
  await phone.sees(/Floor press · 29 reps\sGoblet squat · 20 reps/);

  await openMovement(phone, 'Deadlift');
  await phone.sees(/^New PR: Deadlift, 41 reps. \+3 reps over 38/, 'alert');
  await phone.tap('Edit Q3 2026 score');
  await phone.type('Reps', '40');
  await phone.tap('Save changes');
  await phone.sees(/^New PR: Deadlift, 41 reps. \+1 rep over 40/, 'alert');
  await phone.sees('Q1 2027 · Logged by a coach');
  await phone.tap('Hide Q1 2027 score');
  await phone.sees('Your PR is now 40 reps');
  await phone.tap('Unhide Q1 2027 score');
  await phone.sees('Your PR is now 41 reps');
  await phone.tap('Back');
  await phone.tap('Dismiss banner');
  await phone.seesNo(/^New PR/, 'alert');
  await phone.tap('Got it');
  await phone.seesNo('Logged by your coach');

  const { scores } = await (await gym.as(MEMBER))('GET', '/me');
  assert.deepEqual(
    scores.filter(({ isUnseen }) => isUnseen),
    [],
  );
});
