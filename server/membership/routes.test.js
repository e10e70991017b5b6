import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, RETURN_DAYS } from '#rules';
import { accepted, atOnce, LAST_Q4, openGym, refused, tally } from '../testing/gym.js';

const NEWCOMER = { facilityId: null, membershipNumber: null, membershipStatus: 'none' };

const request = (member, { id }, membershipNumber = 'A-1') =>
  member.post('/membership-requests', { facilityId: id, membershipNumber });
const decide = async (coach, { id }, membershipStatus) =>
  accepted(await coach.patch(`/staff/members/${id}`, { membershipStatus }));
const statusOf = async (member) => (await member.me()).user.membershipStatus;

test('facilities are found by name or city, and a closed one is neither listed nor joined', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember(NEWCOMER);
  const closed = { ...gym.home, id: randomUUID(), name: 'Westside', active: false };
  const unlisted = { ...gym.home, id: randomUUID(), name: 'Backside', listed: false };
  for (const each of [closed, unlisted])
    await gym.db.insertInto('facilities').values(each).execute();
  const search = async (q) =>
    accepted(await member.get(`/facilities?${new URLSearchParams({ q })}`)).facilities;
  assert.deepEqual(await search(''), [gym.home, gym.away]);
  assert.deepEqual(await search('SIDE'), [gym.home]);
  assert.deepEqual(await search('san jose'), [gym.away]);
  for (const each of [closed, unlisted]) refused(await request(member, each), 404, 'not_found');
  refused(await request(member, gym.home, '  '), 400, 'invalid_input', /membership number/);
});

test('a request is rejected, corrected and approved, all on one sign-in', async (t) => {
  const gym = await openGym(t);
  const [member, coach] = [await gym.addMember(NEWCOMER), await gym.addCoach()];
  assert.equal((await member.me()).facility, null);
  assert.equal(accepted(await member.get('/guides')).guides.length, 12);
  accepted(await request(member, gym.home));
  assert.equal(await statusOf(member), 'pending');
  await decide(coach, member, 'rejected');
  refused(await member.log(30), 403, 'not_verified');
  accepted(await request(member, gym.home, ' A-2 '));
  assert.equal(await statusOf(member), 'pending');
  assert.equal((await decide(coach, member, 'verified')).member.membershipNumber, 'A-2');
  accepted(await member.log(30));

  await gym.db.updateTable('facilities').set({ active: false }).execute();
  const { user, facility } = accepted(await request(member, gym.home, 'a2'));
  assert.deepEqual([user.membershipStatus, user.membershipNumber], ['verified', 'A-2']);
  assert.deepEqual([facility.name, (await member.me()).facility.name], ['Eastside', 'Eastside']);
});

test('a name comes with the request or later, tidied, and is never blank', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember(NEWCOMER);
  const ask = (name) =>
    member.post('/membership-requests', { facilityId: gym.home.id, membershipNumber: 'A-1', name });
  assert.equal(accepted(await ask()).user.name, null);
  refused(await ask(' \u200b '), 400, 'invalid_input', /Enter your name/);
  assert.equal(accepted(await ask('  Ada \n Park ')).user.name, 'Ada Park');
  assert.equal(accepted(await ask()).user.name, 'Ada Park');
  refused(await member.put('/me/name', { name: 'x'.repeat(81) }), 400, 'invalid_input', /80/);
  assert.deepEqual(accepted(await member.put('/me/name', { name: '李 雷' })), { name: '李 雷' });
  assert.equal((await member.me()).user.name, '李 雷');
});

test('an open app can ask cheaply for its rights, and staff for how many wait', async (t) => {
  const gym = await openGym(t);
  const [member, coach] = [await gym.addMember(), await gym.addCoach()];
  await gym.addMember({ membershipStatus: 'pending' });
  await gym.addMember({ membershipStatus: 'pending', facilityId: gym.away.id });
  const rights = { role: 'member', facilityId: gym.home.id, membershipStatus: 'verified' };
  assert.deepEqual(accepted(await member.get('/me/rights')), { rights, waiting: null });
  assert.deepEqual(accepted(await coach.get('/me/rights')), {
    rights: { ...rights, role: 'staff' },
    waiting: 1,
  });
});

const withMover = async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember({ membershipNumber: 'B-2005' });
  const [coach, newCoach] = [await gym.addCoach(), await gym.addCoach({ facilityId: gym.away.id })];
  const { score } = accepted(await member.log(30));
  accepted(await request(member, gym.away));
  const wayBack = async () => accepted(await member.get('/membership-requests/way-back')).wayBack;
  const cancel = () => member.delete('/membership-requests');
  return { ...gym, member, coach, newCoach, score, wayBack, cancel };
};

test('a change of facility can be cancelled, also once it is corrected or rejected', async (t) => {
  const { member, newCoach, home, away, score, wayBack, cancel } = await withMover(t);
  accepted(await request(member, away, 'A-2'));
  await decide(newCoach, member, 'rejected');
  assert.deepEqual(await wayBack(), {
    facility: home,
    membershipNumber: 'B-2005',
    membershipStatus: 'verified',
  });
  accepted(await cancel());
  const { user, facility, scores } = await member.me();
  assert.deepEqual(
    [user.membershipStatus, user.membershipNumber, facility, scores],
    ['verified', 'B-2005', home, [score]],
  );
  refused(await cancel(), 409, 'out_of_date', /no request/);
});

test('there is no way back to a standing that was withdrawn, or after a removal', async (t) => {
  const withdrawn = await withMover(t);
  const removal = { membershipStatus: 'rejected' };
  refused(
    await withdrawn.coach.patch(`/staff/members/${withdrawn.member.id}`, removal),
    404,
    'not_found',
  );
  assert.equal(await withdrawn.wayBack(), null);
  refused(await withdrawn.cancel(), 409, 'out_of_date', /no earlier membership/);

  const { member, newCoach, away, cancel } = await withMover(t);
  await decide(newCoach, member, 'verified');
  await decide(newCoach, member, 'rejected');
  refused(await cancel(), 409, 'out_of_date');
  accepted(await request(member, away));
  refused(await cancel(), 409, 'out_of_date');
});

test('the way back needs a coach again after 30 days, or once the number is another’s', async (t) => {
  for (const meanwhile of [
    ({ clock }) => clock.advance(RETURN_DAYS * DAY_MS + 1),
    ({ addMember }) => addMember({ membershipNumber: 'b2005' }),
  ]) {
    const gym = await withMover(t);
    await meanwhile(gym);
    const { user } = accepted(await gym.cancel());
    assert.deepEqual([user.facilityId, user.membershipStatus], [gym.home.id, 'pending']);
  }
});

test('changing facility needs a new verification, keeps history and division, and ends late entry', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const [coach, newCoach] = [await gym.addCoach(), await gym.addCoach({ facilityId: gym.away.id })];
  const { score } = accepted(await member.log(30));
  accepted(await member.post('/division-choice', { division: 'pro' }));
  accepted(await coach.post('/staff/late-entries', { userId: member.id, cycleId: LAST_Q4 }));

  accepted(await request(member, gym.away));
  refused(await member.get('/scores'), 403, 'not_verified');
  await decide(newCoach, member, 'verified');
  const { scores, division, lateEntries } = await member.me();
  assert.deepEqual([scores, division, lateEntries], [[score], 'pro', []]);
  refused(await request(coach, gym.away), 403, 'staff_facility');
});

test('a division is locked until the cycle ends, and then chosen afresh', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const choose = (division) => member.post('/division-choice', { division });
  accepted(await choose('pro'));
  accepted(await choose('pro'));
  gym.clock.set('2027-03-25T23:59:59-05:00');
  refused(await choose('elite'), 409, 'division_locked', /Pro Athlete .* Mar 26, 2027/);
  gym.clock.advance(1000);
  assert.equal((await member.me()).division, null);
  const answers = await atOnce(3, (index) => choose(['athlete', 'pro', 'elite'][index]));
  assert.deepEqual(tally(answers), { ok: 1, division_locked: 2 });
  gym.clock.set('2027-04-02T12:00:00Z');
  assert.equal(
    (await member.me()).division,
    answers.find(({ status }) => status === 200).body.division,
  );
});
