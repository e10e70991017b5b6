import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DIVISIONS, MOVEMENTS, progressOf } from '#rules';
import { updateUser } from '../accounts/users.js';
import { openDatabase } from '../database/open.js';
import { accepted, LAST_Q4, openGym, Q1, refused } from '../testing/gym.js';
import { restoreDatabase } from '../testing/released/stored.js';
import { rosterPage, rosterTotals } from './roster.js';

const withCoach = async (t) => {
  const gym = await openGym(t);
  // Not verified in their own right, so that the roster holds only the test's members.
  const coach = await gym.addCoach({ membershipStatus: 'none' });
  const roster = async (query) =>
    accepted(await coach.get(`/staff/roster?${new URLSearchParams(query)}`));
  const addNamed = async (name, fields) => {
    const member = await gym.addMember(fields);
    accepted(await member.put('/me/name', { name }));
    return member;
  };
  return { ...gym, coach, roster, addNamed };
};

const namesIn = ({ members }) => members.map(({ name, email }) => name ?? email);

/** The totals, counted the slow way from the members themselves. */
const totalsOf = (members) =>
  [...DIVISIONS.map(({ id }) => id), null].map((division) => {
    const total = { division, not_started: 0, partly_done: 0, done: 0 };
    for (const { scores } of members.filter((member) => member.division === division)) {
      total[progressOf(scores.length)] += 1;
    }
    return total;
  });

test('the roster is alphabetical in any script, page by page, and searched without accents', async (t) => {
  const { roster, addNamed, addMember } = await withCoach(t);
  const names = [
    'Al Zed',
    'alan Young',
    'Álvaro Ruiz',
    'Émile Roy',
    'Eva Li',
    'Eva Li',
    'Łukasz Bąk',
    'member2@example.com',
    'Oakley Fox',
    'O’Brien Kay',
    'Øystein Dahl',
    'Zoë Hart',
    'Νίκος Παππάς',
    'Борис',
    'محمد',
    '李雷',
    '😀 Sam',
  ];
  await addMember();
  for (const name of names.filter((each) => !each.includes('@')).reverse()) await addNamed(name);

  const listed = [];
  for (let after = ''; after !== null;) {
    const page = await roster({ limit: 5, after });
    listed.push(...namesIn(page));
    after = page.next;
  }
  assert.deepEqual(listed, names);

  for (const [q, found] of [
    ['ALVARO', 'Álvaro Ruiz'],
    ['bak lukasz', 'Łukasz Bąk'],
    ['obrien', 'O’Brien Kay'],
    ['ΝΙΚΟΣ', 'Νίκος Παππάς'],
    ['БОР', 'Борис'],
    ['雷', '李雷'],
  ]) {
    assert.deepEqual(namesIn(await roster({ q })), [found], q);
  }
});

test('the roster is filtered by progress for any quarter, or narrowed to a class', async (t) => {
  const { roster, addNamed } = await withCoach(t);
  const [ann, bob, cy] = [await addNamed('Ann'), await addNamed('Bob'), await addNamed('Cy')];
  for (const { id } of MOVEMENTS) accepted(await ann.log(30, { movementId: id }));
  accepted(await bob.log(50, { loadKg: 45 }));
  const filtered = async (progress, cycleId = Q1) =>
    namesIn(await roster({ progress, cycleId })).join(' ');
  assert.deepEqual(
    await Promise.all(
      ['done', 'partly_done', 'not_started', 'missed', ''].map((progress) => filtered(progress)),
    ),
    ['Ann', 'Bob', 'Cy', 'Bob Cy', 'Ann Bob Cy'],
  );
  assert.equal(await filtered('not_started', LAST_Q4), 'Ann Bob Cy');
  const { members } = await roster({ ids: `${cy.id},${bob.id}` });
  assert.deepEqual(
    members.map(({ name, lastLoadsKg }) => [name, lastLoadsKg]),
    [
      ['Bob', { deadlift: 45 }],
      ['Cy', {}],
    ],
  );
});

test("staff see a verified member's division, goals and visible scores, and no more", async (t) => {
  const { coach, roster, addNamed, away } = await withCoach(t);
  const member = await addNamed('Ann');
  accepted(await member.post('/division-choice', { division: 'pro' }));
  const { goal } = accepted(await member.put('/goals/deadlift', { targetValue: 45 }));
  accepted(await member.log(250, { movementId: 'skierg' }));
  const { score } = accepted(await member.log(117, { loadKg: 61.25 }));
  accepted(await member.patch(`/scores/${score.id}`, { hidden: true }));

  const page = accepted(await coach.get(`/staff/roster/${member.id}`));
  assert.deepEqual(Object.keys(page), ['member', 'division', 'goals', 'scores', 'lateEntries']);
  assert.deepEqual([page.division, page.goals], ['pro', [goal]]);
  const [row] = (await roster({})).members;
  for (const { scores } of [page, row]) {
    assert.deepEqual(
      scores.map(({ value, loadKg, hidden }) => [value, loadKg, hidden]),
      [
        [null, null, true],
        [250, null, false],
      ],
    );
  }
  assert.deepEqual(row.lastLoadsKg, {});

  accepted(
    await member.post('/membership-requests', { facilityId: away.id, membershipNumber: '7' }),
  );
  refused(await coach.get(`/staff/roster/${member.id}`), 404, 'not_found');
  const emptied = await roster({ ids: member.id });
  assert.deepEqual([emptied.members, emptied.totals], [[], totalsOf([])]);
  const waiting = await addNamed('Bob', { membershipStatus: 'pending' });
  refused(await coach.get(`/staff/roster/${waiting.id}`), 404, 'not_found');
});

test('the totals equal a count of the members, whatever happens to them at once', async (t) => {
  const { db, roster, addMember, home, away } = await withCoach(t);
  const events = [
    ...MOVEMENTS.map(
      ({ id }) =>
        (member) =>
          member.log(30, { movementId: id, replace: true }),
    ),
    ...DIVISIONS.map(
      ({ id }) =>
        (member) =>
          member.post('/division-choice', { division: id }),
    ),
    ...[
      { facilityId: away.id },
      { facilityId: home.id },
      { membershipStatus: 'pending' },
      { membershipStatus: 'verified' },
    ].map(
      (fields) =>
        ({ id }) =>
          updateUser(db, id, fields),
    ),
    ({ id }) => db.deleteFrom('users').where('id', '=', id).execute(),
  ];
  const bursts = fc.array(fc.shuffledSubarray(events, { minLength: 2 }), {
    minLength: 1,
    maxLength: 2,
  });
  await fc.assert(
    fc.asyncProperty(bursts, async (rounds) => {
      const member = await addMember();
      for (const burst of rounds) await Promise.all(burst.map((event) => event(member)));
      const { members, totals } = await roster({ limit: 500 });
      assert.deepEqual(totals, totalsOf(members));
    }),
    { seed: 11, numRuns: 40, endOnFailure: true },
  );
});

test('what the first release stored is on the roster and in its totals', async (t) => {
  const db = await openDatabase((await restoreDatabase('1')).url);
  t.after(() => db.destroy());
  const tested = await db
    .selectFrom('scores')
    .innerJoin('users', 'users.id', 'scores.userId')
    .select(['facilityId', 'cycleId'])
    .distinct()
    .execute();
  assert.ok(tested.length > 1);
  for (const { facilityId, cycleId } of tested) {
    const { members } = await rosterPage(db, facilityId, { cycleId, limit: 500 }, 0);
    assert.deepEqual(namesIn({ members }), namesIn({ members }).toSorted());
    assert.deepEqual(await rosterTotals(db, facilityId, cycleId), totalsOf(members));
  }
});
