import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cycleName, loadInKg } from '#rules';
import { named } from '../membership/queries.js';
import { accepted, openGym, Q1 } from '../testing/gym.js';
import { planScoreImport, saveScoreImport } from './scoreImport.js';

const HEADER = 'Email,Member no.,Quarter,Division,Deadlift,Deadlift load (lbs)';

const withImporter = async (t) => {
  const gym = await openGym(t);
  const plan = (text) => planScoreImport(gym.db, gym.home, text, gym.clock());
  const save = (planned, onProgress) => saveScoreImport(gym.db, planned, gym.clock(), onProgress);
  return { ...gym, plan, save, planRows: (...rows) => plan([HEADER, ...rows].join('\n')) };
};

const figuresOf = async (member) =>
  (await member.me()).scores.map(({ cycleId, movementId, value, loadKg }) => [
    cycleName(cycleId),
    movementId,
    value,
    loadKg,
  ]);

test('an export imports whole into an empty gym with the same members', async (t) => {
  const people = [
    { ...named('=1+1'), membershipNumber: '-7' },
    named('Ben "B", Jr.'),
    { membershipNumber: '-7' },
  ];
  const [from, to] = [await withImporter(t), await withImporter(t)];
  for (const gym of [from, to]) {
    gym.coach = await gym.addCoach({ membershipNumber: null });
    gym.members = [];
    for (const person of people) gym.members.push(await gym.addMember(person));
  }
  const loads = [loadInKg('lb', 135), 21.25, 33.333333333333336];
  for (const [index, member] of from.members.entries()) {
    accepted(await member.post('/division-choice', { division: 'pro' }));
    accepted(await member.log(index, { loadKg: loads[index] }));
    accepted(await member.log(600, { movementId: 'skierg' }));
    accepted(await member.log(20, { movementId: 'floor_press' }));
  }
  const exported = async ({ coach }) =>
    accepted(await coach.get(`/staff/exports/${Q1}?unit=lb`)).csv;

  const steps = [];
  const added = await to.save(await to.plan(await exported(from)), (...step) => steps.push(step));
  assert.deepEqual([added, steps], [{ scores: 9, divisions: 3 }, [[9, 9]]]);
  assert.equal(await exported(to), await exported(from));
  for (const [index, member] of to.members.entries()) {
    assert.deepEqual(await figuresOf(member), await figuresOf(from.members[index]));
  }
  const [{ enteredBy, isUnseen }] = (await to.members[0].me()).scores;
  assert.deepEqual([enteredBy, isUnseen], ['import', false]);
});

test('matches by number or email, lists the rest, and takes them once they have joined', async (t) => {
  const { addMember, away, planRows, save } = await withImporter(t);
  const [ada, ben] = [await addMember({ membershipNumber: 'B-2005' }), await addMember()];
  await addMember({ membershipStatus: 'pending' });
  await addMember({ facilityId: away.id });
  const rows = [
    'old@example.com,b2005,Q3 2025,pro,30,95',
    'MEMBER2@example.com,,2025-Q3,,31,',
    'member3@example.com,M-3,Q3 2025,,32,',
    'member4@example.com,M-4,Q3 2025,,33,',
    ',M-5,Q3 2025,,34,',
    ',M-2,Q4 2025,,Logged,',
  ];
  const plan = await planRows(...rows);
  assert.deepEqual(
    plan.strangers.map(({ line }) => line),
    [4, 5, 6],
  );
  assert.deepEqual([plan.underOtherEmail.length, plan.hiddenCount], [1, 1]);
  assert.deepEqual(await figuresOf(ada), []);
  await save(plan);
  assert.deepEqual(await figuresOf(ada), [['Q3 2025', 'deadlift', 30, loadInKg('lb', 95)]]);
  assert.deepEqual(await figuresOf(ben), [['Q3 2025', 'deadlift', 31, null]]);

  const joined = await addMember();
  assert.deepEqual(await save(await planRows(...rows)), { scores: 1, divisions: 0 });
  assert.deepEqual(await figuresOf(joined), [['Q3 2025', 'deadlift', 34, null]]);
});

test('never overwrites a score or a division, even one saved while it runs', async (t) => {
  const { addMember, planRows, save } = await withImporter(t);
  const [early, late] = [await addMember(), await addMember()];
  accepted(await early.post('/division-choice', { division: 'elite' }));
  accepted(await early.log(30));
  const plan = await planRows(',M-1,Q1 2027,Athlete,50,', ',M-2,Q1 2027,,50,');
  assert.deepEqual([plan.scores.differing.length, plan.divisions.differing.length], [1, 1]);
  accepted(await late.log(30));
  assert.deepEqual(await save(plan), { scores: 0, divisions: 0 });
  for (const member of [early, late]) assert.equal((await member.me()).scores[0].value, 30);
  assert.equal((await early.me()).division, 'elite');
});

test('names every line that leaves the member or the score in doubt', async (t) => {
  const { addMember, planRows } = await withImporter(t);
  for (const membershipNumber of ['1', '2', '2']) await addMember({ membershipNumber });
  const planning = planRows(
    ',1,Q3 2025,,30,',
    ',1,2025-Q3,,30,',
    ',1,2025-Q3,,31,',
    ',2,Q3 2025,,30,',
    'member2@example.com,1,Q3 2025,,30,',
    ',1,Q4 2025,,121,',
  );
  await assert.rejects(planning, {
    message: [
      'Nothing was imported.',
      'Line 4: same member and quarter as line 2, with other values.',
      'Line 5: number 2 is held by member2@example.com and member3@example.com. Give the member’s email.',
      'Line 6: number 1 is held by member1@example.com, not member2@example.com. Correct the email or the number.',
      'Line 7: Deadlift is “121”. Use a whole number from 0 to 120 reps.',
    ].join('\n'),
  });
});
