import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accepted, atOnce, openGym, PASSWORD, refused, tally } from '../testing/gym.js';
import { enterCode, finishFlow, newcomer, withWrongCode } from '../testing/signIn.js';

const NEW_PASSWORD = 'another long password';

const withMember = async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const start = (body) => member.post('/auth/change', { password: PASSWORD, ...body });
  return {
    ...gym,
    member,
    tablet: await finishFlow(gym, 'signin', { email: member.email, password: PASSWORD }),
    start,
    codeFor: async (body) => ({
      challengeId: accepted(await start(body)).challengeId,
      code: gym.texts.at(-1).code,
    }),
    finish: (typed) => member.post('/auth/verify-change', typed),
    signIn: (email, password) => gym.stranger.post('/auth/signin', { email, password }),
  };
};

test('an email changes with the password and a code, and frees the old one', async (t) => {
  const { member, tablet, codeFor, finish, signIn } = await withMember(t);
  const typed = await codeFor({ newEmail: ' Right@Example.com' });
  const outcome = () => member.get(`/auth/changes/${typed.challengeId}`);
  refused(await finish(withWrongCode(typed)), 401, 'wrong_code');
  refused(await outcome(), 404, 'not_found');

  for (const answer of [...(await atOnce(3, () => finish(typed))), await outcome()]) {
    assert.deepEqual(accepted(answer), { email: 'right@example.com' });
  }
  assert.equal(accepted(await tablet.get('/me')).user.email, 'right@example.com');
  refused(await signIn(member.email, PASSWORD), 401, 'unknown_email');
  accepted(await signIn('right@example.com', PASSWORD));
});

test('a new password signs out every device but this one', async (t) => {
  const { member, tablet, codeFor, finish, signIn } = await withMember(t);
  const typed = await codeFor({ newPassword: NEW_PASSWORD });
  accepted(await tablet.get('/me'));
  for (const answer of await atOnce(2, () => finish(typed))) accepted(answer);

  accepted(await member.get('/me'));
  refused(await tablet.get('/me'), 401, 'signed_out');
  refused(await signIn(member.email, PASSWORD), 401, 'wrong_password');
  accepted(await signIn(member.email, NEW_PASSWORD));
});

test('each mistake has its own refusal, and wrong passwords lock as at sign-in', async (t) => {
  const { start, addMember } = await withMember(t);
  refused(await start({}), 400, 'invalid_input', /either/);
  refused(await start({ newEmail: 'ada' }), 400, 'invalid_input', /email/);
  refused(await start({ newPassword: '' }), 400, 'invalid_input', /at least 8/);
  refused(await start({ newEmail: (await addMember()).email }), 409, 'email_in_use');
  const guesses = await atOnce(7, () => start({ password: 'nope', newPassword: NEW_PASSWORD }));
  assert.deepEqual(tally(guesses), { wrong_password: 5, too_many_attempts: 2 });
});

test('an email that is taken while the text is on its way is refused', async (t) => {
  const gym = await withMember(t);
  const typed = await gym.codeFor({ newEmail: newcomer().email });
  await finishFlow(gym, 'signup', newcomer());
  refused(await gym.finish(typed), 409, 'email_in_use');
  assert.equal((await gym.member.me()).user.email, gym.member.email);
});

test("a change's code is no way to sign in", async (t) => {
  const gym = await withMember(t);
  const typed = await gym.codeFor({ newPassword: NEW_PASSWORD });
  refused(await enterCode(gym, typed), 401, 'expired_code');
});
