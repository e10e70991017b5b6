import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '#rules';
import { accepted, atOnce, LAST_Q4, NOW, openGym, Q1, Q2, refused, tally } from '../testing/gym.js';

const scoresOf = async (member) => accepted(await member.get('/scores')).scores;

test('a verified member with no division logs a first score, and earns the banner', async (t) => {
  const member = await (await openGym(t)).addMember();
  const answer = accepted(await member.log(30, { loadKg: 135 * 0.45359237 }));
  const score = {
    id: answer.score.id,
    userId: member.id,
    cycleId: Q1,
    movementId: 'deadlift',
    value: 30,
    loadKg: 135 * 0.45359237,
    recordedAt: NOW,
    hidden: false,
    editedAt: null,
    enteredBy: 'member',
    isUnseen: false,
    previousBest: null,
  };
  assert.deepEqual(answer, { score, newRecord: true, previousBest: null });
  assert.deepEqual(await scoresOf(member), [score]);
  assert.deepEqual((await member.me()).scores, [score]);
});

test('limits are inclusive, name their range, and hold for edits', async (t) => {
  const member = await (await openGym(t)).addMember();
  for (const [movementId, atLimit, beyond, reason] of [
    ['skierg', { value: 600 }, { value: 601 }, /0 to 600 meters/],
    ['skierg', { value: 0, loadKg: null }, { loadKg: 10 }, /takes no load/],
    ['deadlift', { value: 120 }, { value: 121 }, /0 to 120 reps/],
    ['deadlift', { value: 0 }, { value: -1 }, /0 to 120 reps/],
    ['deadlift', { value: 30 }, { value: 30.5 }, /whole number/],
    ['floor_press', { loadKg: 250 }, { loadKg: 250.01 }, /0 to 250 kg/],
    ['goblet_squat', { loadKg: 0 }, { loadKg: -1 }, /0 to 250 kg/],
  ]) {
    const save = (fields) => member.log(10, { movementId, replace: true, ...fields });
    const { score } = accepted(await save(atLimit));
    refused(await save(beyond), 400, 'out_of_range', reason);
    refused(await member.patch(`/scores/${score.id}`, beyond), 400, 'out_of_range', reason);
    assert.deepEqual(
      (await scoresOf(member)).find(({ id }) => id === score.id),
      score,
    );
  }
});

test('a second score needs the replace question, even over a hidden one', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const { score } = accepted(await member.log(50, { loadKg: 45 }));
  accepted(await member.patch(`/scores/${score.id}`, { hidden: true }));
  const { existing } = refused(await member.log(40), 409, 'score_exists');
  assert.deepEqual(existing, { ...score, hidden: true });

  const editedAt = new Date(gym.clock.advance(1000)).toISOString();
  assert.deepEqual(accepted(await member.log(40, { replace: true })), {
    score: { ...score, value: 40, loadKg: null, editedAt },
    newRecord: true,
    previousBest: null,
  });
  assert.deepEqual(accepted(await member.get(`/scores/${score.id}/revisions`)).revisions, [
    { value: 50, loadKg: 45, savedAt: NOW },
  ]);
});

test('20 simultaneous saves leave one score', async (t) => {
  const member = await (await openGym(t)).addMember();
  const answers = await atOnce(20, (index) => member.log(index + 1));
  assert.deepEqual(tally(answers), { ok: 1, score_exists: 19 });
  assert.deepEqual(await scoresOf(member), [
    answers.find(({ status }) => status === 200).body.score,
  ]);
});

test('20 simultaneous replaces leave one score, and every other value in its history', async (t) => {
  const member = await (await openGym(t)).addMember();
  assert.deepEqual(tally(await atOnce(20, (index) => member.log(index, { replace: true }))), {
    ok: 20,
  });
  const scores = await scoresOf(member);
  const { revisions } = accepted(await member.get(`/scores/${scores[0].id}/revisions`));
  const values = [...scores, ...revisions].map(({ value }) => value).sort((a, b) => a - b);
  assert.deepEqual([scores.length, values], [1, [...Array(20).keys()]]);
});

test('one request sent 20 times at once is carried out once, with one answer', async (t) => {
  const member = await (await openGym(t)).addMember();
  for (const [value, replace] of [
    [30, false],
    [35, true],
  ]) {
    const requestId = randomUUID();
    const answers = (await atOnce(20, () => member.log(value, { requestId, replace }))).map(
      accepted,
    );
    assert.equal(answers[0].newRecord, true);
    for (const answer of answers) assert.deepEqual(answer, answers[0]);
    const { revisions } = accepted(await member.get(`/scores/${answers[0].score.id}/revisions`));
    assert.equal(revisions.length, Number(replace));
  }
});

test("a repeated request gets its first answer after a hide, replace, edit or the week's close", async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const saves = [];
  const save = async (value, replace) => {
    const requestId = randomUUID();
    const answer = accepted(await member.log(value, { requestId, replace }));
    saves.push({
      answer,
      again: () => member.log(value, { requestId: requestId.toUpperCase(), replace }),
    });
  };
  const change = async (fields) =>
    accepted(await member.patch(`/scores/${saves[0].answer.score.id}`, fields));

  for (const step of [
    () => save(30, false),
    () => change({ hidden: true }),
    () => save(35, true),
    () => save(20, true),
    () => change({ value: 22, hidden: true }),
    () => gym.clock.advance(30 * DAY_MS),
  ]) {
    gym.clock.advance(1000);
    await step();
    const before = await scoresOf(member);
    for (const { answer, again } of saves) assert.deepEqual(accepted(await again()), answer);
    assert.deepEqual(await scoresOf(member), before);
  }
});

test('a repeated request gets its first answer after a replace with the same digits', async (t) => {
  const member = await (await openGym(t)).addMember();
  const requestId = randomUUID();
  const first = accepted(await member.log(30, { requestId }));
  accepted(await member.log(30, { replace: true }));
  assert.deepEqual(accepted(await member.log(30, { requestId })), first);
});

test('a requestId never finds the answer of another movement or another member', async (t) => {
  const gym = await openGym(t);
  const [member, other] = [await gym.addMember(), await gym.addMember()];
  const requestId = randomUUID();
  const saved = async (as, value, more) =>
    accepted(await as.log(value, { replace: true, ...more })).score.value;
  await saved(member, 30, { requestId });
  assert.equal(await saved(member, 20, { requestId, movementId: 'floor_press' }), 20);
  for (const [as, movementId] of [
    [member, 'deadlift'],
    [member, 'skierg'],
    [other, 'deadlift'],
  ]) {
    for (const value of [1, 2]) await saved(as, value, { movementId });
  }
  assert.equal(await saved(member, 200, { requestId, movementId: 'skierg' }), 200);
  assert.equal(await saved(other, 10, { requestId }), 10);
});

test("the week opens and closes at the gym's own midnight", async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember({ facilityId: gym.away.id });
  const logAt = (moment) => {
    gym.clock.set(moment);
    return member.log(30, { replace: true });
  };
  refused(await logAt('2027-03-18T23:59:59-07:00'), 403, 'week_closed', /opens Mar 19, 2027/);
  accepted(await logAt('2027-03-19T00:00:00-07:00'));
  assert.equal(accepted(await logAt('2027-03-25T23:30:00-07:00')).score.cycleId, Q1);
  refused(await (await gym.addMember()).log(30), 403, 'week_closed');
  refused(await logAt('2027-03-26T00:00:00-07:00'), 403, 'week_closed', /Jun 17, 2027.* coach/);
});

test('an open week lets in no other cycle', async (t) => {
  const member = await (await openGym(t)).addMember();
  refused(await member.log(30, { cycleId: LAST_Q4 }), 403, 'week_closed', /Q4 2026 .* closed/);
  refused(await member.log(30, { cycleId: Q2 }), 403, 'week_closed', /Q2 2027 .* not opened/);
  refused(await member.log(30, { cycleId: randomUUID() }), 404, 'not_found');
  accepted(await member.log(30, { cycleId: Q1 }));
});

test('late entry opens one cycle to one member for 7 days', async (t) => {
  const gym = await openGym(t);
  const [member, other, coach] = [
    await gym.addMember(),
    await gym.addMember(),
    await gym.addCoach(),
  ];
  gym.clock.set('2027-04-10T12:00:00Z');
  const grant = { userId: member.id, cycleId: Q1 };
  accepted(await coach.post('/staff/late-entries', grant));
  assert.deepEqual((await member.me()).lateEntries, [
    { ...grant, expiresAt: '2027-04-17T12:00:00.000Z' },
  ]);
  refused(await other.log(30, { cycleId: Q1 }), 403, 'week_closed');
  refused(await member.log(30, { cycleId: LAST_Q4 }), 403, 'week_closed');
  refused(await member.log(30), 403, 'week_closed');

  gym.clock.advance(7 * DAY_MS - 1);
  assert.equal(accepted(await member.log(30, { cycleId: Q1 })).score.cycleId, Q1);
  gym.clock.advance(1);
  refused(await member.log(31, { cycleId: Q1, replace: true }), 403, 'week_closed');
  assert.deepEqual((await member.me()).lateEntries, []);

  accepted(await coach.post('/staff/late-entries', grant));
  accepted(await member.log(31, { cycleId: Q1, replace: true }));
});
