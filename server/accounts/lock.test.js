import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '#rules';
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

test('five wrong passwords or codes lock the account for 15 minutes, and guessing on adds none', async (t) => {
  const gym = await withAccount(t);
  assert.deepEqual(tally(await atOnce(3, () => gym.signIn('nope'))), { wrong_password: 3 });
  const challenge = await askForCode(gym, 'signin', { email: gym.email, password: PASSWORD });
  refused(await enterCode(gym, withWrongCode(challenge)), 401, 'wrong_code');
  const { lockedUntil } = refused(
    await enterCode(gym, withWrongCode(challenge)),
    401,
    'wrong_code',
  );
  assert.equal(Date.parse(lockedUntil), gym.clock() + 15 * MINUTE_MS);

  refused(await enterCode(gym, challenge), 429, 'too_many_attempts', /15 minutes/);
  refused(await gym.stranger.post('/auth/reset', { email: gym.email }), 429, 'too_many_attempts');
  gym.clock.advance(15 * MINUTE_MS - 1);
  for (const password of ['nope', PASSWORD]) {
    const refusal = refused(await gym.signIn(password), 429, 'too_many_attempts', /1 minute,/);
    assert.equal(refusal.lockedUntil, lockedUntil);
  }
  gym.clock.advance(1);
  accepted(await gym.signIn(PASSWORD));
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

  const challenges = [
    await askForCode(gym, 'signup', newcomer()),
    await askForCode(gym, 'signup', newcomer()),
  ];
  const codes = await atOnce(30, (index) => enterCode(gym, withWrongCode(challenges[index % 2])));
  assert.deepEqual(tally(codes), { wrong_code: 5, too_many_attempts: 25 });
  refused(await enterCode(gym, challenges[0]), 429, 'too_many_attempts');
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

test("a phone gets 10 unanswered texts an hour, and a stranger's resets do not block sign-in", async (t) => {
  const gym = await withAccount(t);
  const reset = () => gym.stranger.post('/auth/reset', { email: gym.email });
  assert.deepEqual(tally(await atOnce(15, reset)), { ok: 10, too_many_attempts: 5 });
  assert.equal(gym.texts.length, 10);
  accepted(await gym.signIn(PASSWORD));
  gym.clock.advance(HOUR_MS);
  accepted(await reset());
});

test('a network gets 200 unanswered texts an hour, however many addresses it has', async (t) => {
  const gym = await openGym(t);
  const members = await atOnce(21, () => gym.addMember());
  const resetFrom = (remoteAddress, { email }) =>
    callerOf(gym.app, { remoteAddress }).post('/auth/reset', { email });
  const answers = await atOnce(200, (index) =>
    resetFrom(`2001:db8::${index + 1}`, members[index % 20]),
  );
  assert.deepEqual(tally(answers), { ok: 200 });

  const turnedAway = await atOnce(10, () => resetFrom('2001:db8::ffff', members[20]));
  assert.deepEqual(tally(turnedAway), { too_many_attempts: 10 });
  accepted(await resetFrom('192.0.2.1', members[20]));
});

test('a text that cannot be sent says so, and does not count', async (t) => {
  const gym = await withAccount(t);
  const outage = t.mock.method(gym.codeSender, 'send', () => Promise.reject(new Error('down')));
  for (let each = 0; each < 11; each += 1) {
    refused(await gym.stranger.post('/auth/reset', { email: gym.email }), 503, 'text_failed');
  }
  outage.mock.restore();
  accepted(await gym.stranger.post('/auth/reset', { email: gym.email }));
});
