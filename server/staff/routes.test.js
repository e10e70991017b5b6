import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MOVEMENTS } from '#rules';
import { accepted, LAST_Q4, openGym, Q1, Q2, refused } from '../testing/gym.js';

const withStaff = async (t) => {
  const gym = await openGym(t);
  const coach = await gym.addCoach({ membershipStatus: 'none' });
  return {
    ...gym,
    coach,
    member: await gym.addMember(),
    outsider: await gym.addMember({ facilityId: gym.away.id }),
  };
};

test("the member list is one facility's, can be searched, and flags a repeated number", async (t) => {
  const { coach, member, outsider, addMember } = await withStaff(t);
  accepted(await member.put('/me/name', { name: 'Zoë Müller' }));
  const pending = (membershipNumber) =>
    addMember({ membershipStatus: 'pending', membershipNumber });
  const [twin, single] = [await pending('m 2'), await pending('M-3')];
  const list = async (query) =>
    accepted(await coach.get(`/staff/members?${new URLSearchParams(query)}`));
  const idsFor = async (query) => (await list(query)).members.map(({ id }) => id);

  const { members } = await list({ status: 'pending' });
  assert.deepEqual(
    members.map(({ id, repeatedNumber }) => [id, repeatedNumber]),
    [
      [twin.id, true],
      [single.id, false],
    ],
  );
  assert.deepEqual(members[0].otherHolders, [
    { id: member.id, name: 'Zoë Müller', email: member.email, membershipStatus: 'verified' },
  ]);
  assert.deepEqual(await idsFor({ q: 'm2' }), [twin.id, member.id]);
  assert.deepEqual(await idsFor({ q: 'muller ZOE' }), [member.id]);
  assert.deepEqual(await idsFor({ q: '%' }), []);
  assert.deepEqual(await idsFor({ q: member.email.toUpperCase() }), [member.id]);
  assert.deepEqual(await idsFor({ q: '(737) 555-0002' }), [member.id]);
  assert.deepEqual(await idsFor({ q: outsider.email }), []);
  const firstPage = await list({ limit: 2 });
  assert.deepEqual([firstPage.members.length, firstPage.total], [2, 4]);
  const rest = await list({ limit: 2, after: firstPage.next });
  assert.deepEqual([rest.members.map(({ id }) => id), rest.next], [[single.id, member.id], null]);
});

test('a coach cannot reject a coach, or grant late entry too early', async (t) => {
  const { coach, member, addCoach, addMember } = await withStaff(t);
  const grant = ({ id }, cycleId) => coach.post('/staff/late-entries', { userId: id, cycleId });
  refused(
    await coach.patch(`/staff/members/${(await addCoach()).id}`, { membershipStatus: 'rejected' }),
    404,
    'not_found',
  );
  refused(
    await grant(await addMember({ membershipStatus: 'pending' }), Q1),
    403,
    'not_verified',
    /Approve/,
  );
  refused(await grant(member, Q2), 400, 'out_of_range', /Q2 2027 has not started/);
});

test('late entry goes to all who missed, shows while it is open, and can be withdrawn', async (t) => {
  const { coach, member, outsider, clock, addMember, addCoach, away } = await withStaff(t);
  const [done, waiting] = [await addMember(), await addMember({ membershipStatus: 'pending' })];
  for (const { id } of MOVEMENTS) accepted(await done.log(30, { movementId: id }));
  accepted(await member.log(30));
  const rival = await addCoach({ facilityId: away.id });
  accepted(await rival.post('/staff/late-entries', { userId: outsider.id, cycleId: Q1 }));
  const grantAll = async (cycleId) =>
    accepted(await coach.post('/staff/late-entries/missed', { cycleId })).granted;
  const open = async () => accepted(await coach.get('/staff/late-entries')).cycles;
  const grantsOf = async (who) => (await who.me()).lateEntries;

  clock.set('2027-03-27T17:00:00Z');
  const staffMember = await addCoach();
  assert.equal(await grantAll(Q1), 2);
  const [grant] = await grantsOf(member);
  clock.advance(DAY_MS);
  assert.equal(await grantAll(Q1), 0);
  assert.deepEqual(
    [await grantsOf(member), await grantsOf(done), await grantsOf(waiting)],
    [[grant], [], []],
  );
  assert.equal(await grantAll(LAST_Q4), 3);
  assert.deepEqual(await open(), [
    { cycleId: Q1, members: 2 },
    { cycleId: LAST_Q4, members: 3 },
  ]);
  const { members } = accepted(await coach.get(`/staff/roster?cycleId=${Q1}&lateEntry=open`));
  assert.deepEqual(
    members.map(({ id, lateEntryUntil }) => [id, lateEntryUntil]),
    [
      [member.id, grant.expiresAt],
      [staffMember.id, grant.expiresAt],
    ],
  );

  const lateScore = (movementId) => member.log(30, { cycleId: Q1, movementId });
  accepted(await lateScore('skierg'));
  accepted(await coach.delete(`/staff/late-entries?cycleId=${Q1}&userId=${member.id}`));
  refused(await lateScore('floor_press'), 403, 'week_closed');
  accepted(await rival.post('/staff/late-entries', { userId: outsider.id, cycleId: LAST_Q4 }));
  accepted(await coach.delete(`/staff/late-entries?cycleId=${LAST_Q4}`));
  assert.deepEqual(await open(), [{ cycleId: Q1, members: 1 }]);
  assert.equal((await grantsOf(outsider)).length, 1);
  clock.advance(6 * DAY_MS);
  assert.deepEqual(await open(), []);
  assert.equal(await grantAll(Q1), 2);
});
