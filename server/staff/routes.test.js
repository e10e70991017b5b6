import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accepted, openGym, Q1, Q2, refused } from '../testing/gym.js';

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
  assert.deepEqual(await idsFor({ q: member.email.toUpperCase() }), [member.id]);
  assert.deepEqual(await idsFor({ q: '(737) 555-0002' }), [member.id]);
  assert.deepEqual(await idsFor({ q: outsider.email }), []);
  const firstPage = await list({ limit: 2 });
  assert.deepEqual([firstPage.members.length, firstPage.total], [2, 4]);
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
