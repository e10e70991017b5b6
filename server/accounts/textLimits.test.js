import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '#rules';
import { callerOf } from '../testing/caller.js';
import { accepted, atOnce, openGym, PASSWORD, refused, tally } from '../testing/gym.js';
import { GATEWAY_REPLIES, startMockGateway } from '../testing/mockGateway.js';
import { enterCode, finishFlow } from '../testing/signIn.js';
import { kannelCodeSender } from '../texts/kannel.js';

const withAccount = async (t, parts) => {
  const gym = await openGym(t, parts);
  const { email } = await gym.addMember();
  const reset = (remoteAddress) =>
    callerOf(gym.app, { remoteAddress }).post('/auth/reset', { email });
  return { ...gym, email, reset };
};

test('a network gets 10 unanswered texts an hour to a phone, and its resets block no sign-in', async (t) => {
  const gym = await withAccount(t);
  assert.deepEqual(tally(await atOnce(15, () => gym.reset())), { ok: 10, too_many_attempts: 5 });
  assert.equal(gym.texts.length, 10);
  accepted(await gym.stranger.post('/auth/signin', { email: gym.email, password: PASSWORD }));
  gym.clock.advance(HOUR_MS);
  accepted(await gym.reset());
});

test('a phone gets 30 from all networks together', async (t) => {
  const gym = await withAccount(t);
  const answers = await atOnce(40, (host) => gym.reset(`192.0.2.${host}`));
  assert.deepEqual(tally(answers), { ok: 30, too_many_attempts: 10 });
});

test('a code that is entered frees its own place and no other, so open codes stay few', async (t) => {
  const gym = await withAccount(t);
  const body = { email: gym.email, password: PASSWORD };
  await atOnce(9, () => gym.stranger.post('/auth/signin', body));
  await finishFlow(gym, 'signin', body);
  const answers = await atOnce(3, () => gym.stranger.post('/auth/signin', body));
  assert.deepEqual(tally(answers), { ok: 1, too_many_attempts: 2 });
  assert.equal((await gym.db.selectFrom('codeChallenges').select('hash').execute()).length, 10);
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

for (const [fault, textsSent] of Object.entries({
  queued: 10,
  hangs: 10,
  drops: 10,
  unauthorized: 14,
})) {
  test(`of 14 requests, ${textsSent} reach a gateway whose answer is “${fault}”`, async (t) => {
    const gateway = await startMockGateway();
    t.after(gateway.close);
    gateway.reply = GATEWAY_REPLIES[fault];
    const codeSender = kannelCodeSender({
      gatewayUrl: gateway.url,
      callingCodes: ['1'],
      timeoutMs: 500,
    });
    const send = t.mock.method(codeSender, 'send').mock;
    const gym = await withAccount(t, { codeSender });
    for (let round = 0; round < 2; round += 1) await atOnce(7, () => gym.reset());
    assert.equal(send.callCount(), textsSent);
  });
}

test('a text that failed but arrives after all has a code that works', async (t) => {
  const gym = await withAccount(t);
  const deliver = gym.codeSender.send;
  gym.codeSender.send = async (...text) => {
    await deliver(...text);
    throw Object.assign(new Error('Queued'), { mayBeDelivered: true });
  };
  const challengeId = randomUUID();
  const body = { email: gym.email, password: PASSWORD, challengeId };
  refused(await gym.stranger.post('/auth/signin', body), 503, 'text_failed');
  accepted(await enterCode(gym, { challengeId, code: gym.texts[0].code }));
});
