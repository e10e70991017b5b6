import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { entryFor } from '#rules';
import { updateUser } from '../accounts/users.js';
import { accepted, LAST_Q4, NOW, openGym, Q1, Q2, refused } from '../testing/gym.js';

const IN_Q2 = '2027-04-10T17:00:00Z';

const setTarget = async (coach, division, targetValue) =>
  accepted(
    await coach.put(`/staff/targets/deadlift/${division}`, {
      targetValue,
      recommendedLoadKg: 45,
      scalingNotes: '',
    }),
  );

const quartersOf = async (member) => accepted(await member.get('/quarters')).quarters;

const aimsOf = async (member) =>
  (await quartersOf(member)).map(({ cycleId, division, targets, goals }) => [
    cycleId,
    division,
    entryFor(targets, 'deadlift', division)?.targetValue,
    goals[0]?.targetValue,
  ]);

const tick = async (member, date, values) => {
  const entries = Object.entries(values).map(([name, value]) => [name, { value, editedAt: NOW }]);
  accepted(await member.put(`/habit-days/${date}`, { changes: Object.fromEntries(entries) }));
};

const logSession = async (member, date, minutes) => {
  const session = { id: randomUUID(), date, minutes, type: 'Run' };
  return accepted(await member.post('/challenge-sessions', session)).session;
};

test('a quarter keeps its own division, targets and goals', async (t) => {
  const gym = await openGym(t);
  const [member, coach] = [await gym.addMember(), await gym.addCoach()];
  await setTarget(coach, 'pro', 42);
  accepted(await member.post('/division-choice', { division: 'pro' }));
  accepted(await member.put('/goals/deadlift', { targetValue: 39 }));

  gym.clock.set(IN_Q2);
  await setTarget(coach, 'pro', 60);
  accepted(await member.post('/division-choice', { division: 'elite' }));
  assert.deepEqual(await aimsOf(member), [
    [Q2, 'elite', 45, undefined],
    [Q1, 'pro', 42, 39],
  ]);
  assert.deepEqual(await quartersOf(coach), []);
});

test("after a move, an ended quarter keeps the old gym's targets, and this one takes the new", async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  await setTarget(await gym.addCoach(), 'pro', 42);
  await setTarget(await gym.addCoach({ facilityId: gym.away.id }), 'pro', 55);
  const moveTo = async ({ id: facilityId }) => {
    accepted(await member.post('/membership-requests', { facilityId, membershipNumber: 'N-1' }));
    await updateUser(gym.db, member.id, { membershipStatus: 'verified' });
  };
  const targets = async () => (await aimsOf(member)).map(([, , target]) => target);

  accepted(await member.post('/division-choice', { division: 'pro' }));
  gym.clock.set(IN_Q2);
  accepted(await member.post('/division-choice', { division: 'pro' }));
  await moveTo(gym.away);
  assert.deepEqual(await targets(), [55, 42]);

  gym.clock.set('2027-06-26T17:00:00Z');
  await moveTo(gym.home);
  assert.deepEqual(await targets(), [55, 42]);
});

test("a quarter's totals cover its own days, lead-in included, and no deleted session", async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  await tick(member, '2026-12-23', { workout: true });
  await tick(member, '2026-12-24', { workout: true, waterMl: 2000 });
  await tick(member, '2027-03-20', { workout: true, sleep: true, waterMl: 1750 });
  await logSession(member, '2026-12-24', 30);
  await logSession(member, '2027-03-20', 45);
  const mistake = await logSession(member, '2027-03-20', 500);
  accepted(await member.delete(`/challenge-sessions/${mistake.id}`));

  const totalsOf = async (cycleId) => accepted(await member.get(`/quarters/${cycleId}`));
  assert.deepEqual(await totalsOf(Q1), {
    days: 87,
    habits: { workout: 2, hydration: 1, nutrition: 0, sleep: 1, stretching: 0 },
    sessions: { count: 2, minutes: 75 },
  });
  const lastQuarter = await totalsOf(LAST_Q4);
  assert.deepEqual(
    [lastQuarter.days, lastQuarter.habits.workout, lastQuarter.sessions],
    [92, 1, { count: 0, minutes: 0 }],
  );
  assert.equal((await totalsOf(Q2)).days, 0);
  assert.deepEqual(
    (await quartersOf(member)).map(({ cycleId }) => cycleId),
    [Q1, LAST_Q4],
  );
  refused(await member.get(`/quarters/${randomUUID()}`), 404, 'not_found', /no cycle/);
});
