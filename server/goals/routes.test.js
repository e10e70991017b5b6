import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accepted, openGym, Q1, Q2, refused } from '../testing/gym.js';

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
