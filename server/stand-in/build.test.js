import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { cycleOfDay, DAY_MS, isWeekOpen, personalRecord, REASONS } from '#rules';
import { openDatabase } from '../database/open.js';
import { callerOf } from '../testing/caller.js';
import { emptyDatabaseUrl } from '../testing/database.js';
import { accepted, openGym, refused } from '../testing/gym.js';
import { buildStandIn } from './build.js';
import { prepareDemoGym } from './demoGym.js';

const START = Date.parse('2027-01-06T18:00:00Z');

const openStandIn = async (t, options) => {
  const db = await openDatabase(await emptyDatabaseUrl());
  await prepareDemoGym(db, START, options);
  const time = { now: START };
  const app = await buildStandIn({ db, baseClock: () => time.now });
  t.after(() => app.close());
  const stranger = callerOf(app);
  const signIn = async (name) => {
    const account = { email: `${name}@example.com`, password: 'benchmark-demo' };
    const { challengeId } = accepted(await stranger.post('/auth/signin', account));
    const { token } = accepted(
      await stranger.post('/auth/verify-code', { challengeId, code: '123456' }),
    );
    const caller = callerOf(app, { token });
    return { ...caller, token, me: async () => accepted(await caller.get('/me')) };
  };
  const flip = async (switches) => accepted(await stranger.put('/stand-in', switches));
  return { app, db, time, stranger, signIn, flip };
};

const newScore = () => ({ requestId: randomUUID(), movementId: 'deadlift', value: 39 });

test('the demo accounts are as described', async (t) => {
  const { signIn } = await openStandIn(t);
  const member = await signIn('member');
  const { scores, division, cycle, habitDays, isStandIn } = await member.me();
  const quarters = new Set(scores.map(({ cycleId }) => cycleId));
  assert.deepEqual(
    [division, quarters.size, quarters.has(cycle.id), isStandIn],
    ['pro', 6, false, true],
  );
  assert.equal(personalRecord(scores, 'deadlift').value, 38);
  assert.ok(habitDays.length > 0);
  assert.ok(accepted(await member.get('/facilities')).facilities.length > 50);

  for (const [name, ...state] of [
    ['new', 'member', 'verified', 'America/Chicago'],
    ['pending', 'member', 'pending', 'America/Chicago'],
    ['coach', 'staff', 'verified', 'America/Chicago'],
    ['other-coach', 'staff', 'verified', 'America/Los_Angeles'],
  ]) {
    const { user, facility, ...records } = await (await signIn(name)).me();
    assert.deepEqual([user.role, user.membershipStatus, facility.timeZone], state);
    assert.match(user.name, /\S \S/);
    assert.deepEqual([records.division, records.scores], [null, []]);
  }
});

test('the crowd has every kind of member that a coach meets', async (t) => {
  const coach = await (await openStandIn(t, { crowd: true })).signIn('coach');
  const { members, totals } = accepted(await coach.get('/staff/roster?limit=500'));
  assert.equal(new Set(members.map(({ name }) => name)).size, 293);
  assert.equal(members.flatMap(({ scores }) => scores).filter(({ hidden }) => hidden).length, 1);
  for (const total of totals.slice(0, 3))
    assert.ok(total.not_started && total.partly_done && total.done);
  const waiting = accepted(await coach.get('/staff/members?status=pending')).members;
  assert.deepEqual([waiting.length, waiting.filter((each) => each.repeatedNumber).length], [13, 1]);
});

test('the demo week is open on whichever day of a year it starts', async (t) => {
  const { db, time, signIn } = await openStandIn(t);
  const member = await signIn('new');
  for (let day = 0; day <= 366; day += 1) {
    // Half past eleven at night in winter, and half past midnight in summer.
    time.now = Date.parse('2027-01-07T05:30:00Z') + day * DAY_MS;
    await prepareDemoGym(db, time.now);
    const { cycle, today } = await member.me();
    assert.ok(isWeekOpen(cycle, today), today);
    assert.equal(cycleOfDay(cycle.benchmarkWeekEnd).id, cycle.id);
    await nextTurn();
  }
});

test('the demo stays out of a real database, and the real server has no switches', async (t) => {
  const gym = await openGym(t);
  await assert.rejects(prepareDemoGym(gym.db, START), /real data/);
  await gym.addMember();
  await gym.db.updateTable('facilities').set({ active: false }).execute();
  await assert.rejects(prepareDemoGym(gym.db, START), /real data/);
  refused(await gym.stranger.put('/stand-in', { offline: true }), 404, 'not_found');
});

test('now moves the clock, which runs on from there until it is cleared', async (t) => {
  const { time, stranger, signIn, flip } = await openStandIn(t);
  const member = await signIn('member');
  await flip({ now: '2027-02-01T23:59:59-06:00' });
  refused(await member.post('/scores', newScore()), 403, 'week_closed');
  time.now += 1000;
  assert.equal((await member.me()).today, '2027-02-02');
  refused(await stranger.put('/stand-in', { now: '2027-13-01T00:00Z' }), 400, 'invalid_input');
  await flip({ now: null });
  assert.equal((await member.me()).today, '2027-01-06');
});

test('refuse answers the next write or auth call, once, with any failure code', async (t) => {
  const { stranger, signIn, flip } = await openStandIn(t);
  const member = await signIn('new');
  for (const [code, reason] of Object.entries(REASONS)) {
    for (const write of [
      () => member.post('/scores', newScore()),
      () => stranger.post('/auth/signin', {}),
    ]) {
      await flip({ refuse: code });
      assert.deepEqual(accepted(await member.get('/scores')).scores, []);
      const { status, body } = await write();
      assert.deepEqual([status >= 400, body.code, body.reason], [true, code, reason]);
      assert.equal('lockedUntil' in body, code === 'too_many_attempts');
    }
  }
  accepted(await member.post('/scores', newScore()));
});

test('delayMs holds back answers of the API, and not those of the switches', async (t) => {
  const { stranger, flip } = await openStandIn(t);
  await flip({ delayMs: 600_000 });
  const held = stranger.get('/health').then(() => 'the API');
  const prompt = async () => {
    for (let each = 0; each < 20; each += 1) await flip({});
    return 'the switches';
  };
  assert.equal(await Promise.race([held, prompt()]), 'the switches');
  await flip({ delayMs: null });
  accepted(await stranger.get('/health'));
});

test('offline drops a call unheard, and dropReply drops the next write once it is done', async (t) => {
  const { app, signIn, flip } = await openStandIn(t);
  const member = await signIn('member');
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  const headers = { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' };
  const body = JSON.stringify(newScore());
  const save = () => fetch(`${address}/scores`, { method: 'POST', headers, body });
  const record = async () => personalRecord((await member.me()).scores, 'deadlift').value;

  await flip({ offline: true });
  await assert.rejects(save(), /fetch failed/);
  await flip({ offline: null, dropReply: true });
  assert.equal(await record(), 38);
  await assert.rejects(save(), /fetch failed/);
  assert.equal(await record(), 39);
  const { newRecord, previousBest } = await (await save()).json();
  assert.deepEqual([newRecord, previousBest], [true, 38]);
});
