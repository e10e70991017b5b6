import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standingOf } from '#rules';
import { accepted, openGym, refused } from '../testing/gym.js';

const withRequests = async (t) => {
  const gym = await openGym(t);
  const coach = await gym.addCoach();
  const waiting = [];
  for (const membershipNumber of ['A-1', 'A-2', 'A-3']) {
    waiting.push({
      ...(await gym.addMember({ membershipStatus: 'pending', membershipNumber })),
      membershipNumber,
    });
  }
  const decide = async (members, from, to) => {
    const decisions = members.map(({ id, membershipNumber }) => ({
      id,
      membershipNumber,
      from,
      to,
    }));
    return accepted(await coach.post('/staff/decisions', { decisions })).members.length;
  };
  const claim = async (member, membershipNumber) =>
    accepted(
      await member.post('/membership-requests', { facilityId: gym.home.id, membershipNumber }),
    );
  const standings = () =>
    Promise.all(waiting.map(async (member) => standingOf((await member.me()).user)));
  return { ...gym, coach, waiting, decide, claim, standings };
};

test('many are approved at once, each for the number that was seen, and it can be undone', async (t) => {
  const { waiting, decide, claim, standings } = await withRequests(t);
  await claim(waiting[1], 'M-1');
  await claim(waiting[2], 'a 3');
  assert.equal(await decide(waiting, 'pending', 'verified'), 2);
  assert.equal(await decide(waiting, 'pending', 'verified'), 2);
  assert.deepEqual(await standings(), ['verified', 'pending', 'verified']);
  await decide(waiting, 'verified', 'pending');
  assert.deepEqual(await standings(), ['pending', 'pending', 'pending']);
});

test('a stale Reject removes no one, and a removal is not a failed match', async (t) => {
  const { coach, waiting, decide, standings } = await withRequests(t);
  await decide(waiting.slice(0, 2), 'pending', 'verified');
  assert.equal(await decide(waiting, 'pending', 'rejected'), 1);
  await decide([waiting[0]], 'verified', 'removed');
  accepted(await coach.patch(`/staff/members/${waiting[1].id}`, { membershipStatus: 'rejected' }));
  assert.deepEqual(await standings(), ['removed', 'removed', 'rejected']);
  assert.equal((await waiting[0].me()).user.membershipStatus, 'rejected');
  await decide(waiting, 'removed', 'verified');
  assert.deepEqual(await standings(), ['verified', 'verified', 'rejected']);
});

test('a single approval covers the number that it names, or else the one last listed', async (t) => {
  const { coach, waiting, claim, addCoach } = await withRequests(t);
  const [member] = waiting;
  const approve = (more) =>
    coach.patch(`/staff/members/${member.id}`, { membershipStatus: 'verified', ...more });
  accepted(await coach.get('/staff/members'));
  await claim(member, 'M-1');
  accepted(await (await addCoach()).get('/staff/members'));
  refused(await approve({ membershipNumber: 'A-1' }), 409, 'out_of_date', /changed their number/);
  refused(await approve(), 409, 'out_of_date');
  accepted(await coach.get('/staff/members?status=pending'));
  assert.equal(accepted(await approve()).member.membershipNumber, 'M-1');
});

test('an approval that races a request holds for the seen number alone', async (t) => {
  const { waiting, decide, claim } = await withRequests(t);
  const [resender, swapper] = waiting;
  for (let round = 0; round < 10; round += 1) {
    await Promise.all([
      claim(resender, 'a1'),
      decide(waiting, 'pending', 'verified'),
      claim(swapper, 'M-1'),
    ]);
    assert.equal((await resender.me()).user.membershipStatus, 'verified');
    assert.equal((await swapper.me()).user.membershipStatus, 'pending');
    await decide([resender], 'verified', 'pending');
    await claim(swapper, 'A-2');
  }
});
