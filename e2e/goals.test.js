import assert from 'node:assert/strict';
import { MEMBER } from './support/gym.js';
import { scene } from './support/scene.js';

scene('check 12: a deadlift goal of 45 with a PR of 38 leaves 7 reps to go', async ({ open }) => {
  const phone = await open(MEMBER);
  await phone.tab('Benchmarks');
  await phone.tap(/^Goals/);
  await phone.sees('Change them through Mar 25, 2027.');
  await phone.type('Deadlift goal', '30');
  await phone.tap('Save goal: Deadlift');
  await phone.sees('This goal is below your PR of 38 reps.');
  await phone.type('Deadlift goal', '45');
  await phone.tap('Save goal: Deadlift');
  await phone.sees('7 reps to go');
  await phone.type('Ski-erg goal', '300');
  await phone.type('Floor press goal', '30');
  await phone.tap('Back');
  await phone.tap('Leave');
  await phone.sees(/^Deadlift .*Goal 45 reps/, 'button');
});

scene('a goal saved as the cycle turns is refused, and then announced', async ({ gym, open }) => {
  const api = await gym.as(MEMBER);
  const phone = await open(MEMBER);
  await phone.tab('Benchmarks');
  await phone.tap(/^Goals/);
  await phone.type('Deadlift goal', '45');
  await gym.set({ now: '2027-03-26T05:00:01Z' });
  await phone.tap('Save goal: Deadlift');
  await phone.sees('Q1 2027 has ended, so nothing was changed.');
  await phone.sees('A goal saved now counts for Q2 2027.');
  assert.deepEqual((await api('GET', '/me')).goals, []);

  await phone.tap('Save goal: Deadlift');
  await phone.sees('7 reps to go');
  await phone.type('Deadlift goal', '');
  await phone.tap('Save goal: Deadlift');
  await phone.seesNo('7 reps to go');
  assert.deepEqual((await api('GET', '/me')).goals, []);
});
