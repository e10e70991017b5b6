import assert from 'node:assert/strict';
import { test } from 'node:test';
import argon2 from '@node-rs/argon2';
import { HOUR_MS, MINUTE_MS } from '#rules';
import { unlock } from '../operator/accounts.js';
import { callerOf } from '../testing/caller.js';
import { accepted, atOnce, openGym, PASSWORD, refused, tally } from '../testing/gym.js';
import { askForCode, enterCode, finishFlow, newcomer, withWrongCode } from '../testing/signIn.js';

const withAccount = async (t) => {
  const gym = await openGym(t);
  const { email } = await gym.addMember();
  return {
    ...gym,
    email,
    signIn: (password) => gym.stranger.post('/auth/signin', { email, password }),
  };
};

test('five wrong passwords or codes lock the guesser out for 15 minutes, and guessing on adds none', async (t) => {
  const gym = await withAccount(t);
  assert.deepEqual(tally(await atOnce(3, () => gym.signIn('nope'))), { wrong_password: 3 });
  const open = await askForCode(gym, 'signin', { email: gym.email, password: PASSWORD });
  refused(await enterCode(gym, withWrongCode(open)), 401, 'wrong_code');
  const { lockedUntil } = refused(
    await enterCode(gym, withWrongCode(open)),
    401,
    'wrong_code',
    /^That code is wrong. Wait 15 minutes/,
  );
  assert.equal(Date.parse(lockedUntil), gym.clock() + 15 * MINUTE_MS);

  refused(await enterCode(gym, open), 429, 'too_many_attempts', /15 minutes/);
  refused(await gym.stranger.post('/auth/reset', { email: gym.email }), 429, 'too_many_attempts');
  gym.clock.advance(15 * MINUTE_MS - 1);
  for (const password of ['nope', PASSWORD]) {
    const refusal = refused(await gym.signIn(password), 429, 'too_many_attempts', /1 minute,/);
    assert.equal(refusal.lockedUntil, lockedUntil);
  }
  gym.clock.advance(1);
  accepted(await gym.signIn(PASSWORD));
});

const from = (gym, host) => ({
  ...gym,
  stranger: callerOf(gym.app, { remoteAddress: `192.0.2.${host}` }),
});

const guessFiveTimes = ({ stranger, email }) =>
  atOnce(5, () => stranger.post('/auth/signin', { email, password: 'nope' }));

test('the fifth wrong password says to wait, not to reset', async (t) => {
  const gym = await withAccount(t);
  await atOnce(4, () => gym.signIn('nope'));
  const { reason } = refused(await gym.signIn('nope'), 401, 'wrong_password');
  assert.equal(reason, 'That password is wrong. Wait 15 minutes, then try again.');
});

test('someone who keeps guessing and asking for resets never keeps the owner out elsewhere', async (t) => {
  const gym = await withAccount(t);
  const { email } = gym;
  // Passwords are not the point here, and each real check takes tens of milliseconds.
  t.mock.method(argon2, 'verify', async (_, typed) => typed === PASSWORD);
  for (let quarterHours = 0; quarterHours < 12; quarterHours += 1) {
    await atOnce(12, () => gym.stranger.post('/auth/reset', { email }));
    await guessFiveTimes(gym);
    refused(await gym.signIn(PASSWORD), 429, 'too_many_attempts');
    await finishFlow(from(gym, 1), 'signin', { email, password: PASSWORD });
    await finishFlow(from(gym, 1), 'reset', { email }, { newPassword: PASSWORD });
    gym.clock.advance(15 * MINUTE_MS);
  }
});

test('guesses from many networks stop at 50, until an hour passes or the operator unlocks', async (t) => {
  const gym = await withAccount(t);
  t.mock.method(argon2, 'verify', async (_, typed) => typed === PASSWORD);
  for (const reopen of [() => gym.clock.advance(HOUR_MS), () => unlock(gym.db, gym.email)]) {
    const answers = await atOnce(12, (host) => guessFiveTimes(from(gym, host)));
    assert.deepEqual(tally(answers.flat()), { wrong_password: 50, too_many_attempts: 10 });
    refused(await gym.signIn(PASSWORD), 429, 'too_many_attempts', /60 minutes/);
    await reopen();
    await finishFlow(from(gym, 1), 'signin', { email: gym.email, password: PASSWORD });
  }
});

test("one member's lock does not touch the others on their Wi-Fi", async (t) => {
  const gym = await withAccount(t);
  await guessFiveTimes(gym);
  await finishFlow(gym, 'signin', { email: (await gym.addMember()).email, password: PASSWORD });
});

test('a request that a limit refuses runs no password hash', async (t) => {
  const gym = await withAccount(t);
  const [hash, verify] = ['hash', 'verify'].map((name) => t.mock.method(argon2, name).mock);
  const signUps = await atOnce(15, () => gym.stranger.post('/auth/signup', newcomer()));
  assert.deepEqual(tally(signUps), { ok: 10, too_many_attempts: 5 });
  assert.equal(hash.callCount(), 10);

  await guessFiveTimes(gym);
  assert.deepEqual(tally(await guessFiveTimes(gym)), { too_many_attempts: 5 });
  assert.equal(verify.callCount(), 5);

  const { email } = await gym.addMember();
  const signIn = () => gym.stranger.post('/auth/signin', { email, password: PASSWORD });
  await atOnce(10, signIn);
  refused(await signIn(), 429, 'too_many_attempts', /Too many codes/);
  assert.equal(verify.callCount(), 15);
});

test('a finished sign-in forgets earlier mistakes', async (t) => {
  const gym = await withAccount(t);
  for (let round = 0; round < 2; round += 1) {
    assert.deepEqual(tally(await atOnce(4, () => gym.signIn('nope'))), { wrong_password: 4 });
    await finishFlow(gym, 'signin', { email: gym.email, password: PASSWORD });
  }
});

test('of 30 simultaneous guesses, five are judged', async (t) => {
  const gym = await withAccount(t);
  const passwords = await atOnce(30, (index) => gym.signIn(`guess ${index}`));
  assert.deepEqual(tally(passwords), { wrong_password: 5, too_many_attempts: 25 });
  refused(await gym.signIn(PASSWORD), 429, 'too_many_attempts');

  const signUps = [
    await askForCode(gym, 'signup', newcomer()),
    await askForCode(gym, 'signup', newcomer()),
  ];
  const codes = await atOnce(30, (index) => enterCode(gym, withWrongCode(signUps[index % 2])));
  assert.deepEqual(tally(codes), { wrong_code: 5, too_many_attempts: 25 });
  refused(await enterCode(gym, signUps[0]), 429, 'too_many_attempts');
});

test('60 members on one Wi-Fi all sign up at once', async (t) => {
  const gym = await openGym(t);
  const answers = await atOnce(60, async (index) => {
    const { challengeId } = accepted(await gym.stranger.post('/auth/signup', newcomer(index)));
    const { code } = gym.texts.find(({ phone }) => phone === newcomer(index).phone);
    return enterCode(gym, { challengeId, code });
  });
  assert.deepEqual(tally(answers), { ok: 60 });
  assert.ok(new Set(gym.texts.map(({ code }) => code)).size > 50);
});
