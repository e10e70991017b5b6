import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, entryFor, habitRingDays } from '#rules';
import { accepted, NOW, openGym, Q1, Q2 } from '../testing/gym.js';

test("the cycle turns at the gym's midnight, and the lead-in takes sessions for the next", async (t) => {
  const gym = await openGym(t);
  const [chicago, losAngeles] = [
    await gym.addMember(),
    await gym.addMember({ facilityId: gym.away.id }),
  ];
  gym.clock.set('2027-03-26T00:00:00-05:00');
  const summaryOf = async (member) => {
    for (const [date, count] of [
      ['2026-12-23', 1],
      ['2026-12-24', 1],
      ['2027-03-25', 2],
      ['2027-03-26', 1],
    ]) {
      for (let each = 0; each < count; each += 1) {
        accepted(
          await member.post('/challenge-sessions', {
            id: randomUUID(),
            date,
            minutes: 30,
            type: 'Run',
          }),
        );
      }
    }
    const { today, cycle, cycleSessions } = await member.me();
    return [today, cycle.id, cycleSessions.length];
  };
  assert.deepEqual(await summaryOf(losAngeles), ['2027-03-25', Q1, 3]);
  assert.deepEqual(await summaryOf(chicago), ['2027-03-26', Q2, 1]);
});

test("the gym's day holds through both clock changes", async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  for (const moment of [
    '2027-03-14T00:00:00-06:00',
    '2027-03-14T23:59:59-05:00',
    '2027-03-15T00:00:00-05:00',
    '2027-11-07T00:00:00-05:00',
    '2027-11-07T23:59:59-06:00',
    '2027-11-08T00:00:00-06:00',
  ]) {
    gym.clock.set(moment);
    assert.equal((await member.me()).today, moment.slice(0, 10));
  }
});

test('one answer covers the habit ring of a phone in any zone, and no older day', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  // At this moment it is 20, 21 and 22 March in different places.
  gym.clock.set('2027-03-21T11:00:00Z');
  const [west, east] = ['2027-03-20', '2027-03-22'];
  for (const date of [addDays(west, -90), addDays(west, -89), east]) {
    accepted(
      await member.put(`/habit-days/${date}`, {
        changes: { workout: { value: true, editedAt: NOW } },
      }),
    );
  }
  const { habitDays } = await member.me();
  assert.equal(habitDays.length, 2);
  for (const today of [west, east]) assert.equal(habitRingDays(habitDays, 'workout', today), 1);
});

test('a member who is not verified gets the program and none of their records', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  accepted(await member.log(30));
  accepted(
    await member.post('/membership-requests', { facilityId: gym.away.id, membershipNumber: '7' }),
  );
  const { scores, facility, targets, isStandIn } = await member.me();
  assert.deepEqual([scores, facility, isStandIn], [[], gym.away, false]);
  assert.equal(entryFor(targets, 'deadlift', 'pro').targetValue, 40);
});
