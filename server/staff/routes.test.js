import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DIVISIONS, entryFor, MOVEMENTS } from '#rules';
import { accepted, NOW, openGym, Q1, Q2, refused } from '../testing/gym.js';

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

test("a coach moves their own facility's week, and no score is lost", async (t) => {
  const { coach, member, outsider, clock } = await withStaff(t);
  const move = (cycleId, benchmarkWeekStart, benchmarkWeekEnd) =>
    coach.put(`/staff/benchmark-weeks/${cycleId}`, { benchmarkWeekStart, benchmarkWeekEnd });
  const { score } = accepted(await member.log(30));
  const { cycle } = accepted(await move(Q1, '2027-02-01', '2027-02-14'));
  const { cycle: nextCycle } = accepted(await move(Q2, '2027-03-26', '2027-03-26'));
  refused(await move(Q1, '2027-02-01', '2027-02-15'), 400, 'out_of_range', /1 to 14 days/);
  refused(await move(Q1, '2027-03-20', '2027-03-26'), 400, 'out_of_range', /Mar 25, 2027/);

  const seen = await member.me();
  assert.deepEqual([seen.cycle, seen.nextCycle, seen.scores], [cycle, nextCycle, [score]]);
  refused(await member.log(31, { replace: true }), 403, 'week_closed', /opens Mar 26, 2027/);
  accepted(await outsider.log(30));
  clock.set('2027-03-26T12:00:00Z');
  assert.equal(accepted(await member.log(31)).score.cycleId, Q2);
  assert.equal(accepted(await coach.log(31)).score.cycleId, Q2);
});

test('the network has starting targets and loads for every division', async (t) => {
  const { targets } = await (await withStaff(t)).member.me();
  const table = MOVEMENTS.map((movement) =>
    DIVISIONS.map((division) => entryFor(targets, movement.id, division.id))
      .map(({ targetValue, recommendedLoadKg }) => `${targetValue}/${recommendedLoadKg ?? '-'}`)
      .join(' '),
  );
  assert.deepEqual(table, [
    '220/- 270/- 320/-',
    '25/10 30/15 35/22.5',
    '30/30 40/45 45/60',
    '30/12 35/16 40/24',
  ]);
});

test("a target or guide replaces the network's for one entry at one facility", async (t) => {
  const { coach, member, outsider } = await withStaff(t);
  const before = accepted(await member.get('/guides'));
  const entry = { movementId: 'deadlift', division: 'pro' };
  const target = { targetValue: 50, recommendedLoadKg: 52.5, scalingNotes: '' };
  for (const targetValue of [45, 50])
    accepted(await coach.put('/staff/targets/deadlift/pro', { ...target, targetValue }));
  accepted(await coach.put('/staff/guides/deadlift/pro', { body: 'Brace first.' }));
  refused(
    await coach.put('/staff/targets/deadlift/pro', { ...target, targetValue: 0 }),
    400,
    'out_of_range',
    /1 to 120/,
  );
  refused(await coach.put('/staff/targets/skierg/pro', target), 400, 'out_of_range', /no load/);
  refused(await coach.put('/staff/guides/deadlift/pro', { body: ' ' }), 400, 'invalid_input');

  const replaced = (list, fields) =>
    list.with(list.indexOf(entryFor(list, 'deadlift', 'pro')), { ...entry, ...fields });
  const after = accepted(await member.get('/guides'));
  assert.deepEqual(after.targets, replaced(before.targets, target));
  assert.deepEqual(after.guides, replaced(before.guides, { body: 'Brace first.', updatedAt: NOW }));
  assert.deepEqual((await member.me()).targets, after.targets);
  assert.deepEqual(accepted(await outsider.get('/guides')), before);
});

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
