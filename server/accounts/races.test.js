import assert from 'node:assert/strict';
import { test } from 'node:test';
import argon2 from '@node-rs/argon2';
import { setPhone } from '../operator/accounts.js';
import { callerOf } from '../testing/caller.js';
import { accepted, openGym, PASSWORD, refused } from '../testing/gym.js';
import { askForCode, enterCode, finishFlow } from '../testing/signIn.js';
import { userById } from './users.js';

const NEW_PASSWORD = 'another long password';

const replacePhone = (gym, { email }) => setPhone(gym.db, email, '512 555 0177', ['1']);

const resetPassword = (gym, { email }) =>
  finishFlow(gym, 'reset', { email }, { newPassword: NEW_PASSWORD });

/** Runs `interruption` in the middle of whichever request next calls that method. */
const interruptOnce = (t, owner, method, interruption) => {
  const original = owner[method];
  const { mock } = t.mock.method(owner, method, async (...input) => {
    mock.restore();
    await interruption();
    return original(...input);
  });
};

for (const [what, end] of Object.entries({ 'set-phone': replacePhone, 'a reset': resetPassword })) {
  test(`a sign-in whose password is being checked during ${what} gets no token`, async (t) => {
    const gym = await openGym(t);
    const member = await gym.addMember();
    interruptOnce(t, argon2, 'verify', () => end(gym, member));
    const open = await askForCode(gym, 'signin', { email: member.email, password: PASSWORD });
    refused(await enterCode(gym, open), 401, 'expired_code');
  });

  test(`a reset whose text is on its way during ${what} changes nothing`, async (t) => {
    const gym = await openGym(t);
    const member = await gym.addMember();
    interruptOnce(t, gym.codeSender, 'send', () => end(gym, member));
    const open = await askForCode(gym, 'reset', { email: member.email });
    refused(await enterCode(gym, { ...open, newPassword: 'the old phone' }), 401, 'expired_code');
  });
}

test('a reset whose code is right, and is overtaken by set-phone, changes nothing', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const { passwordHash } = await userById(gym.db, member.id);
  const open = await askForCode(gym, 'reset', { email: member.email });
  interruptOnce(t, argon2, 'hash', () => replacePhone(gym, member));
  refused(await enterCode(gym, { ...open, newPassword: NEW_PASSWORD }), 401, 'expired_code');
  assert.equal((await userById(gym.db, member.id)).passwordHash, passwordHash);
});

test('however codes and set-phone interleave, the old phone keeps no token', async (t) => {
  const gym = await openGym(t);
  t.mock.method(argon2, 'verify', async () => true);
  for (let lead = 0; lead < 12; lead += 1) {
    const { email } = await gym.addMember();
    const opens = [];
    while (opens.length < 4)
      opens.push(await askForCode(gym, 'signin', { email, password: PASSWORD }));
    const entering = Promise.all(opens.map((open) => enterCode(gym, open)));
    // Each round lets the codes get one query further ahead.
    for (let queries = 0; queries < lead; queries += 1) await gym.stranger.get('/health');
    await setPhone(gym.db, email, `512 555 0${100 + lead}`, ['1']);

    for (const { status, body } of await entering) {
      const answer = status === 200 ? await callerOf(gym.app, body).get('/me') : { status };
      assert.equal(answer.status, 401);
    }
  }
});

test('a password change that a reset overtakes is not made', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  interruptOnce(t, argon2, 'verify', () => resetPassword(gym, member));
  const body = { password: PASSWORD, newPassword: 'the thief chose this' };
  const { challengeId } = accepted(await member.post('/auth/change', body));
  const typed = { challengeId, code: gym.texts.at(-1).code };
  refused(await member.post('/auth/verify-change', typed), 401, 'signed_out');
  await finishFlow(gym, 'signin', { email: member.email, password: NEW_PASSWORD });
});
