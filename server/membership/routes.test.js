import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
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
  await gym.db.insertInto('facilities').values(closed).execute();
  const search = async (q) =>
    accepted(await member.get(`/facilities?${new URLSearchParams({ q })}`)).facilities;
  assert.deepEqual(await search(''), [gym.home, gym.away]);
  assert.deepEqual(await search('SIDE'), [gym.home]);
  assert.deepEqual(await search('san jose'), [gym.away]);
  refused(await request(member, closed), 404, 'not_found');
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

  accepted(await request(member, gym.home, 'A-2'));
  assert.equal(await statusOf(member), 'verified');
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
