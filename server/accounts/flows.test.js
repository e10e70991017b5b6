import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '#rules';
import { accepted, atOnce, openGym, PASSWORD, refused, tally } from '../testing/gym.js';
import { askForCode, enterCode, finishFlow, newcomer, withWrongCode } from '../testing/signIn.js';
import { memberForToken, TOKENS_AN_ACCOUNT, issueToken } from './tokens.js';

const NEW_PASSWORD = 'another long password';

test('sign-up takes email and phone as people type them, and makes a plain member', async (t) => {
  const gym = await openGym(t);
  const typed = { email: ' Ada@Example.com ', password: 'café au lait', phone: '(512) 555-0100' };
  const ada = await finishFlow(gym, 'signup', typed);
  const { email, phone, role, membershipStatus } = accepted(await ada.get('/me')).user;
  assert.deepEqual(
    [email, phone, role, membershipStatus],
    ['ada@example.com', '+15125550100', 'member', 'none'],
  );
  assert.equal(gym.texts[0].phone, phone);
  await finishFlow(gym, 'signin', {
    email: 'ADA@example.com',
    password: typed.password.normalize('NFD'),
  });
});

test('each mistake in a sign-up or sign-in has its own refusal, and sends no text', async (t) => {
  const gym = await openGym(t);
  const { email, phone } = await gym.addMember();
  for (const [fields, ...refusal] of [
    [{ email: email.toUpperCase() }, 409, 'email_in_use'],
    [{ phone: phone.slice(2) }, 409, 'phone_in_use'],
    [{ email: 'ada' }, 400, 'invalid_input', /email/],
    [{ password: '1234567' }, 400, 'invalid_input', /at least 8/],
    [{ phone: '555-0100' }, 400, 'invalid_input', /area code/],
    [{ phone: '310-0100' }, 400, 'invalid_input', /area code/],
    [{ phone: '+44 7700 900123' }, 400, 'invalid_input', /\+1/],
    [{ challengeId: '1' }, 400, 'invalid_input', /UUID/],
    [{ role: 'staff' }, 400, 'invalid_input', /role/],
  ]) {
    refused(await gym.stranger.post('/auth/signup', { ...newcomer(), ...fields }), ...refusal);
  }
  refused(
    await gym.stranger.post('/auth/signin', { email, password: 'nope' }),
    401,
    'wrong_password',
    /reset/,
  );
  refused(
    await gym.stranger.post('/auth/signin', { email: 'x@example.com', password: PASSWORD }),
    401,
    'unknown_email',
  );
  refused(await gym.stranger.post('/auth/reset', { email: 'x@example.com' }), 401, 'unknown_email');
  assert.deepEqual(gym.texts, []);
});

test('a code lasts 10 minutes, works once, and can be sent again', async (t) => {
  const gym = await openGym(t);
  const first = await askForCode(gym, 'signup', newcomer());
  refused(await enterCode(gym, withWrongCode(first)), 401, 'wrong_code');
  gym.clock.advance(1);
  const second = await askForCode(gym, 'signup', newcomer());
  gym.clock.advance(10 * MINUTE_MS - 1);
  refused(await enterCode(gym, first), 401, 'expired_code');
  assert.deepEqual(tally(await atOnce(10, () => enterCode(gym, second))), {
    ok: 1,
    expired_code: 9,
  });
});

test('an unfinished sign-up reserves neither email nor phone', async (t) => {
  const gym = await openGym(t);
  const sameEmail = await askForCode(gym, 'signup', { ...newcomer(1), email: newcomer().email });
  const samePhone = await askForCode(gym, 'signup', { ...newcomer(2), phone: newcomer().phone });
  await finishFlow(gym, 'signup', newcomer());
  refused(await enterCode(gym, sameEmail), 409, 'email_in_use');
  refused(await enterCode(gym, samePhone), 409, 'phone_in_use');
});

test('a reset changes the password and ends every other sign-in, finished or not', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const { email } = member;
  const halfDone = await askForCode(gym, 'signin', { email, password: PASSWORD });
  const reset = await askForCode(gym, 'reset', { email });
  refused(await enterCode(gym, reset), 400, 'invalid_input', /at least 8/);
  accepted(await member.get('/me'));

  accepted(await enterCode(gym, { ...reset, newPassword: NEW_PASSWORD }));
  refused(await member.get('/me'), 401, 'signed_out');
  refused(await enterCode(gym, halfDone), 401, 'expired_code');
  refused(
    await gym.stranger.post('/auth/signin', { email, password: PASSWORD }),
    401,
    'wrong_password',
  );
  await finishFlow(gym, 'signin', { email, password: NEW_PASSWORD });
});

test('of several resets finished at once, one wins', async (t) => {
  const gym = await openGym(t);
  const { email } = await gym.addMember();
  const resets = [];
  while (resets.length < 8) resets.push(await askForCode(gym, 'reset', { email }));
  const answers = await Promise.all(
    resets.map((reset) => enterCode(gym, { ...reset, newPassword: NEW_PASSWORD })),
  );
  assert.deepEqual(tally(answers), { ok: 1, expired_code: 7 });
});

test('signing out ends that token at once, and no other', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const tablet = await finishFlow(gym, 'signin', { email: member.email, password: PASSWORD });
  accepted(await member.post('/auth/signout'));
  refused(await member.get('/me'), 401, 'signed_out');
  accepted(await tablet.get('/me'));
});

test('a token lives on while it is used, and ends after a year without use', async (t) => {
  const gym = await openGym(t);
  const [regular, absent] = [await gym.addMember(), await gym.addMember()];
  gym.clock.advance(300 * DAY_MS);
  accepted(await regular.get('/me'));
  // The answer does not wait for the renewal.
  const expiries = gym.db.selectFrom('tokens').select('expiresAt').distinct();
  while ((await expiries.execute()).length < 2) await sleep(5);
  gym.clock.advance(65 * DAY_MS);
  accepted(await regular.get('/me'));
  refused(await absent.get('/me'), 401, 'signed_out');
});

test('a look-up neither waits for a renewal nor fails with it', async (t) => {
  const { db, clock, addMember } = await openGym(t);
  const { id, token } = await addMember();
  let failRenewal;
  const renewal = new Promise((_, reject) => (failRenewal = reject));
  const stuck = { set: () => stuck, where: () => stuck, execute: () => renewal };
  const updateTable = t.mock.method(db, 'updateTable', () => stuck);
  const lookUp = async () => (await memberForToken(db, token, clock() + 40 * DAY_MS)).id;

  assert.deepEqual([await lookUp(), await lookUp()], [id, id]);
  assert.equal(updateTable.mock.callCount(), 1);
  failRenewal(new Error('The disk is full.'));
  await sleep(0);
  assert.equal(await lookUp(), id);
  assert.equal(updateTable.mock.callCount(), 2);
});

test('one sign-in too many ends the stalest of that account', async (t) => {
  const gym = await openGym(t);
  const [member, bystander] = [await gym.addMember(), await gym.addMember()];
  gym.clock.advance(MINUTE_MS);
  await atOnce(TOKENS_AN_ACCOUNT - 2, () => issueToken(gym.db, member.id, gym.clock()));
  const signIn = () => finishFlow(gym, 'signin', { email: member.email, password: PASSWORD });
  const lastThatFits = await signIn();
  accepted(await member.get('/me'));

  const newest = await signIn();
  refused(await member.get('/me'), 401, 'signed_out');
  for (const caller of [lastThatFits, newest, bystander]) accepted(await caller.get('/me'));
});

test('the phone and password sign in where the email is lost, and the phone alone does nothing', async (t) => {
  const gym = await openGym(t);
  // A number from before numbers were checked for being real.
  const { email } = await gym.addMember({ phone: '+17700900123', email: 'typo@exmaple.com' });
  const signIn = (body) => gym.stranger.post('/auth/signin', { password: PASSWORD, ...body });
  const member = await finishFlow(gym, 'signin', { phone: '770 090 0123', password: PASSWORD });
  assert.equal(accepted(await member.get('/me')).user.email, 'typo@exmaple.com');

  refused(await signIn({ phone: '7700900123', password: 'nope' }), 401, 'wrong_password');
  refused(await signIn({ phone: '5125550142' }), 401, 'unknown_email', /that number/);
  refused(await signIn({}), 400, 'invalid_input', /either/);
  refused(await signIn({ email, phone: '7700900123' }), 400, 'invalid_input', /either/);
  refused(await gym.stranger.post('/auth/reset', { phone: '7700900123' }), 400, 'invalid_input');
});

test('an answer says where the text went, in no more digits than the caller has earned', async (t) => {
  const gym = await openGym(t);
  const { email } = await gym.addMember();
  const sentTo = async (flow, body) =>
    accepted(await gym.stranger.post(`/auth/${flow}`, body)).sentTo;
  assert.equal(await sentTo('signup', newcomer()), '(512) 555-0100');
  assert.match(await sentTo('signin', { email, password: PASSWORD }), /^\D+ 0001$/);
  assert.match(await sentTo('reset', { email }), /^\D+ 01$/);
});
