import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { updateUser } from '../accounts/users.js';
import { accepted, atOnce, LAST_Q4, openGym, Q1, Q2, refused, tally } from '../testing/gym.js';
import { allRows } from '../testing/tables.js';
import { saveScoreForMember } from './byCoach.js';

const entry = (value, more) => ({
  requestId: randomUUID(),
  movementId: 'deadlift',
  value,
  ...more,
});

const openClass = async (t) => {
  const gym = await openGym(t);
  const [coach, member] = [await gym.addCoach(), await gym.addMember()];
  return {
    gym,
    coach,
    member,
    enter: (body, { id } = member) => coach.post(`/staff/members/${id}/scores`, body),
    stored: async () => (await member.me()).scores,
  };
};

const marksOf = ({ enteredBy, isUnseen }) => [enteredBy, isUnseen];

test("a coach's entry is marked, and waits with its earlier PR for the member", async (t) => {
  const { member, enter, stored } = await openClass(t);
  accepted(await member.log(28));
  refused(await enter(entry(121)), 400, 'out_of_range', /0 and 120|0 to 120/);
  assert.equal(refused(await enter(entry(30)), 409, 'score_exists').existing.value, 28);

  const answer = accepted(await enter(entry(30, { loadKg: 45, replace: true })));
  const [{ isUnseen, previousBest, ...score }] = await stored();
  assert.deepEqual(answer, { score });
  assert.deepEqual([score.value, score.enteredBy, isUnseen, previousBest], [30, 'coach', true, 28]);
});

test('seeing or hiding it is no edit, and a new figure makes it the member’s own', async (t) => {
  const { member, enter } = await openClass(t);
  const { id } = accepted(await enter(entry(30))).score;
  const change = async (body) => accepted(await member.patch(`/scores/${id}`, body)).score;

  for (const body of [{ isUnseen: false }, { hidden: true }, { value: 30, hidden: false }]) {
    const score = await change(body);
    assert.deepEqual([...marksOf(score), score.editedAt], ['coach', false, null]);
  }
  assert.deepEqual(accepted(await member.get(`/scores/${id}/revisions`)).revisions, []);
  refused(await member.patch(`/scores/${id}`, { isUnseen: true }), 400, 'invalid_input');
  assert.deepEqual(marksOf(await change({ value: 31 })), ['member', false]);

  accepted(await enter(entry(32, { replace: true })));
  const { score } = accepted(await member.log(33, { replace: true }));
  assert.deepEqual(marksOf(score), ['member', false]);
});

test('a repeated entry saves once, and neither it nor the question gives a hidden figure', async (t) => {
  const { member, enter, stored } = await openClass(t);
  const first = entry(37, { loadKg: 52.5 });
  assert.deepEqual(tally(await atOnce(4, () => enter(first))), { ok: 4 });
  const [{ id }] = await stored();
  const figures = ({ value, loadKg, hidden }) => [value, loadKg, hidden];

  for (const change of [{ hidden: true }, { value: 41 }]) {
    accepted(await member.patch(`/scores/${id}`, change));
    assert.deepEqual(figures(accepted(await enter(first)).score), [null, null, true]);
    const { existing } = refused(await enter(entry(20)), 409, 'score_exists');
    assert.deepEqual(figures(existing), [null, null, true]);
  }
  assert.deepEqual((await stored()).map(figures), [[41, 52.5, true]]);

  const replaced = await enter(entry(20, { replace: true }));
  assert.deepEqual(figures(accepted(replaced).score), [20, null, false]);
  assert.equal(accepted(await enter(first)).score.value, 20);
});

test("outside the week it is late entry, for any cycle that has begun at the gym's midnight", async (t) => {
  const { gym, member, enter } = await openClass(t);
  gym.clock.set('2027-02-01T12:00:00Z');
  refused(await member.log(30), 403, 'week_closed');
  assert.equal(accepted(await enter(entry(30, { cycleId: LAST_Q4 }))).score.cycleId, LAST_Q4);

  gym.clock.set('2027-03-25T23:59:59-05:00');
  assert.equal(accepted(await enter(entry(30))).score.cycleId, Q1);
  refused(await enter(entry(30, { cycleId: Q2 })), 400, 'out_of_range', /Q2 2027 has not started/);
  gym.clock.advance(1000);
  assert.equal(accepted(await enter(entry(30))).score.cycleId, Q2);
});

test('it needs a verified member of the same facility, and a coach who is still one', async (t) => {
  const { gym, coach, member, enter } = await openClass(t);
  const pending = await gym.addMember({ membershipStatus: 'pending' });
  refused(await enter(entry(30), pending), 403, 'not_verified');
  const elsewhere = await gym.addMember({ facilityId: gym.away.id });
  refused(await enter(entry(30), elsewhere), 404, 'not_found');

  const asFound = { id: coach.id, facilityId: gym.home.id, timeZone: gym.home.timeZone };
  await updateUser(gym.db, coach.id, { role: 'member' });
  await assert.rejects(saveScoreForMember(gym.db, asFound, member.id, entry(30), gym.clock()), {
    code: 'not_staff',
  });
  assert.deepEqual((await allRows(gym.db)).scores, []);
});

test("deleting the coach's account keeps the score, and no row about the coach", async (t) => {
  const { gym, coach, enter, stored } = await openClass(t);
  accepted(await enter(entry(30)));
  accepted(await coach.delete('/me'));
  assert.equal((await stored())[0].enteredBy, 'coach');
  assert.doesNotMatch(JSON.stringify(await allRows(gym.db)), RegExp(`${coach.id}|${coach.email}`));
});
