import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accepted, openGym, Q1, Q2, refused } from '../testing/gym.js';

const TWO_GOALS = [
  { movementId: 'skierg', targetValue: 260 },
  { movementId: 'deadlift', targetValue: 40 },
];

const goalsOf = async (member) =>
  (await member.me()).goals.map(({ targetValue }) => targetValue).sort((a, b) => a - b);

test('a goal obeys the score limits, can be changed, and ends with its cycle', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const setGoal = (targetValue) => member.put('/goals/deadlift', { targetValue });
  for (const value of [121, -1, 4.5])
    refused(await setGoal(value), 400, 'out_of_range', /0 to 120/);
  const { goal } = accepted(await setGoal(120));
  accepted(await setGoal(45));
  assert.deepEqual((await member.me()).goals, [{ ...goal, cycleId: Q1, targetValue: 45 }]);

  gym.clock.set('2027-03-26T12:00:00Z');
  assert.deepEqual((await member.me()).goals, []);
  assert.equal(accepted(await setGoal(50)).goal.cycleId, Q2);
});

test('a goal can be removed, again and again, and no other goes with it', async (t) => {
  const gym = await openGym(t);
  const [member, other] = [await gym.addMember(), await gym.addMember()];
  for (const each of [member, other]) accepted(await each.put('/goals', { goals: TWO_GOALS }));
  accepted(await member.delete('/goals/deadlift'));
  accepted(await member.delete(`/goals/deadlift?cycleId=${Q1}`));
  assert.deepEqual(await goalsOf(member), [260]);
  assert.deepEqual(await goalsOf(other), [40, 260]);
});

test('several goals are set together, or none is', async (t) => {
  const member = await (await openGym(t)).addMember();
  const [skierg, deadlift] = TWO_GOALS;
  const set = (...goals) => member.put('/goals', { goals });
  refused(await set(skierg, { ...deadlift, targetValue: 121 }), 400, 'out_of_range', /0 to 120/);
  refused(await set(skierg, skierg), 400, 'invalid_input', /one goal/);
  refused(await set(), 400, 'invalid_input');
  assert.deepEqual(await goalsOf(member), []);
  accepted(await set(skierg, deadlift));
  accepted(await set({ ...skierg, targetValue: 270 }, { ...deadlift, targetValue: 41 }));
  assert.deepEqual(await goalsOf(member), [41, 270]);
});

test('a change meant for a cycle that has ended does not land in the next', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  gym.clock.set('2027-03-26T05:00:01Z');
  accepted(await member.put('/goals/deadlift', { targetValue: 50, cycleId: Q2 }));
  for (const late of [
    await member.put('/goals/deadlift', { targetValue: 45, cycleId: Q1 }),
    await member.put('/goals', { goals: TWO_GOALS, cycleId: Q1 }),
    await member.delete(`/goals/deadlift?cycleId=${Q1}`),
    await member.post('/division-choice', { division: 'pro', cycleId: Q1 }),
  ]) {
    refused(late, 409, 'out_of_date', /Q1 2027 has ended.*now in Q2 2027/);
  }
  assert.deepEqual(await goalsOf(member), [50]);
  assert.equal((await member.me()).division, null);
});
