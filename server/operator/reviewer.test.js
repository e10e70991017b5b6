import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '#rules';
import { removeExpiredRows } from '../accounts/sweep.js';
import { userByEmail } from '../accounts/users.js';
import { callerOf } from '../testing/caller.js';
import { accepted, openGym, refused } from '../testing/gym.js';
import { enterCode, withWrongCode } from '../testing/signIn.js';
import { addStaff } from './accounts.js';
import { addReviewer } from './reviewer.js';

const withReviewer = async (t) => {
  const gym = await openGym(t);
  const { email, password, code } = await addReviewer(gym.db, gym.clock());
  const start = () => gym.stranger.post('/auth/signin', { email, password });
  const { challengeId, sentTo } = accepted(await start());
  assert.equal(sentTo, null);
  refused(await enterCode(gym, withWrongCode({ challengeId, code })), 401, 'wrong_code');
  const reviewer = callerOf(gym.app, accepted(await enterCode(gym, { challengeId, code })));
  return { ...gym, email, password, start, reviewer };
};

test('a reviewer gets no text, and can log a score on each of 30 days across two cycles', async (t) => {
  const { db, clock, texts, email, start, reviewer } = await withReviewer(t);
  for (let day = 0; day < 30; day += 1) {
    const score = { requestId: randomUUID(), movementId: 'deadlift', value: day, replace: true };
    accepted(await reviewer.post('/scores', score));
    clock.advance(DAY_MS);
  }
  assert.deepEqual(texts, []);

  refused(await reviewer.get('/me'), 401, 'signed_out');
  refused(await start(), 401, 'unknown_email');
  await removeExpiredRows(db, clock());
  assert.equal(await userByEmail(db, email), undefined);
});

test('a reviewer is an ordinary member, at a facility that no one can find or join', async (t) => {
  const { db, clock, home, stranger, addMember, email, password, reviewer } = await withReviewer(t);
  const { user, facility } = accepted(await reviewer.get('/me'));
  assert.deepEqual([user.role, user.membershipStatus], ['member', 'verified']);
  refused(await reviewer.get('/staff/members'), 403, 'not_staff');
  refused(await stranger.post('/auth/reset', { email }), 400, 'invalid_input', /review/);
  await assert.rejects(addStaff(db, email, home.name), /own account/);

  const member = await addMember();
  assert.deepEqual(accepted(await member.get('/facilities?q=review')).facilities, []);
  const request = { facilityId: facility.id, membershipNumber: '1' };
  refused(await member.post('/membership-requests', request), 404, 'not_found');

  const another = await addReviewer(db, clock());
  assert.notEqual(another.email, email);
  assert.notEqual(another.password, password);
});
