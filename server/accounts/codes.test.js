import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '#rules';
import { callerOf } from '../testing/caller.js';
import { accepted, atOnce, openGym, PASSWORD, refused } from '../testing/gym.js';
import { askForCode, enterCode, newcomer } from '../testing/signIn.js';

/** A gym whose codes never repeat, and a sign-up that is sent again under one id. */
const withResends = async (t) => {
  const gym = await openGym(t);
  gym.codeSender.newCode = () => String(100_000 + gym.texts.length);
  const challengeId = randomUUID();
  const resend = () => askForCode(gym, 'signup', { ...newcomer(), challengeId });
  return { ...gym, challengeId, resend };
};

test('after a resend either code works, once', async (t) => {
  for (const order of [
    [0, 1],
    [1, 0],
  ]) {
    const gym = await withResends(t);
    const codes = [await gym.resend(), await gym.resend()];
    accepted(await enterCode(gym, codes[order[0]]));
    refused(await enterCode(gym, codes[order[1]]), 401, 'expired_code');
  }
});

test('an older or expired code is explained, and is not a wrong guess', async (t) => {
  const gym = await withResends(t);
  const [first, second] = [await gym.resend(), await gym.resend()];
  gym.clock.advance(9 * MINUTE_MS);
  const third = await gym.resend();
  for (let tries = 0; tries < 6; tries += 1) {
    refused(await enterCode(gym, first), 401, 'expired_code', /earlier text/);
  }
  gym.clock.advance(MINUTE_MS);
  refused(await enterCode(gym, second), 401, 'expired_code', /earlier text/);
  accepted(await enterCode(gym, third));
});

test("a code for one's own phone opens nothing else that is asked for under its id", async (t) => {
  const gym = await withResends(t);
  const { email } = await gym.addMember();
  const own = await gym.resend();
  await askForCode(gym, 'reset', { email, challengeId: gym.challengeId });
  refused(await enterCode(gym, { ...own, newPassword: PASSWORD }), 401, 'wrong_code');
});

test('a code sent again with its requestId gets the same token, for a day', async (t) => {
  const gym = await openGym(t);
  const { email } = await gym.addMember();
  for (const [flow, body, more] of [
    ['signup', newcomer()],
    ['signin', { email, password: PASSWORD }],
    ['reset', { email }, { newPassword: PASSWORD }],
  ]) {
    const { challengeId, code } = await askForCode(gym, flow, body);
    const ids = { challengeId, requestId: randomUUID() };
    const verify = (changes) => enterCode(gym, { ...ids, code, ...more, ...changes });
    const outcome = () => gym.stranger.post('/auth/outcome', ids);
    refused(await outcome(), 404, 'not_found');

    const [first, ...repeats] = (await atOnce(4, () => verify())).map(accepted);
    for (const answer of [...repeats, accepted(await outcome())]) assert.deepEqual(answer, first);
    accepted(await callerOf(gym.app, first).get('/me'));
    refused(await verify({ requestId: randomUUID() }), 401, 'expired_code');
    gym.clock.advance(DAY_MS);
    refused(await outcome(), 404, 'not_found');
  }
});

test('a repeat does not bring back a sign-in that has ended', async (t) => {
  const gym = await openGym(t);
  const body = { ...(await askForCode(gym, 'signup', newcomer())), requestId: randomUUID() };
  const member = callerOf(gym.app, accepted(await enterCode(gym, body)));
  accepted(await member.post('/auth/signout'));
  refused(await enterCode(gym, body), 401, 'expired_code');
});
