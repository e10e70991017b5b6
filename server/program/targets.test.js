import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DIVISIONS, entryFor, MOVEMENTS, shiftCycle } from '#rules';
import { accepted, LAST_Q4, NOW, openGym, Q1, Q2, refused } from '../testing/gym.js';
import { changeEntry, resetEntry, startingCycleId } from './changes.js';
import { NETWORK, targetHistory, targetsInCycle } from './content.js';

const PATH = '/staff/program/deadlift/pro';
const ENTRY = { movementId: 'deadlift', division: 'pro' };
const IN_Q2 = '2027-03-26T17:00:00Z';

const ours = (entries) => entryFor(entries, 'deadlift', 'pro');
const figures = ({ targetValue, recommendedLoadKg, isLoadTyped }) => [
  targetValue,
  recommendedLoadKg,
  isLoadTyped,
];

const withStaff = async (t) => {
  const gym = await openGym(t);
  const [coach, member] = [await gym.addCoach(), await gym.addMember()];
  return {
    ...gym,
    coach,
    member,
    change: async (fields) => accepted(await coach.patch(PATH, fields)).entry,
    seen: async () => figures(ours((await member.me()).targets)),
    inCycle: async (cycleId) => figures(ours(await targetsInCycle(gym.db, gym.home.id, cycleId))),
  };
};

test('the built-in figures, which judge past quarters, never change', async (t) => {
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

test('no built-in guide or note names a unit, a target or a pace', async (t) => {
  const { movements, guides, targets } = accepted(await (await withStaff(t)).member.get('/guides'));
  const texts = [
    ...movements.flatMap(({ description, standards }) => [description, ...standards]),
    ...guides.map(({ body }) => body),
    ...targets.map(({ scalingNotes }) => scalingNotes),
  ];
  assert.ok(texts.length > 24);
  // The numbers that hold whatever the target and unit are.
  const harmless = /damper (near \d|from \d to \d)|\d+ (degrees|seconds)/g;
  for (const text of texts) {
    assert.doesNotMatch(
      text.replace(harmless, ''),
      /\d|\b(target|kgs?|kilos?|lbs?|pounds?|every \w+ seconds)\b/i,
    );
  }
});

test('a change waits for the next cycle unless it says now, and words never wait', async (t) => {
  const { change, seen, member, clock, inCycle } = await withStaff(t);
  const entry = await change({ targetValue: 50, scalingNotes: 'Go light.', body: 'Brace.' });
  assert.deepEqual([entry.now.isOwn, entry.next.isOwn, entry.guide.isOwn], [false, true, true]);
  assert.deepEqual([entry.next.targetValue, entry.next.network.targetValue], [50, 40]);
  assert.deepEqual(await seen(), [40, 45, false]);
  const { guides, targets } = accepted(await member.get('/guides'));
  assert.deepEqual([ours(guides).body, ours(targets).scalingNotes], ['Brace.', 'Go light.']);

  await change({ recommendedLoadKg: 47.3, from: 'now' });
  assert.deepEqual(await seen(), [40, 47.3, true]);
  clock.set(IN_Q2);
  assert.deepEqual(await seen(), [50, 47.3, true]);
  await change({ targetValue: 60, from: 'now' });
  assert.deepEqual(await inCycle(LAST_Q4), [40, 45, false]);
  assert.deepEqual(await inCycle(Q1), [40, 47.3, true]);
  assert.deepEqual(await inCycle(Q2), [60, 47.3, true]);
});

test('the whole-target request means now, at one facility, and a copied load is not typed', async (t) => {
  const { coach, member, addMember, away, change, inCycle } = await withStaff(t);
  const outsider = await addMember({ facilityId: away.id });
  const before = accepted(await member.get('/guides'));
  await change({ targetValue: 55 });
  const fields = { targetValue: 50, recommendedLoadKg: 45, scalingNotes: '' };
  const { target } = accepted(await coach.put('/staff/targets/deadlift/pro', fields));
  const { guide } = accepted(await coach.put('/staff/guides/deadlift/pro', { body: 'Brace.' }));
  assert.deepEqual(target, { ...ENTRY, ...fields, isLoadTyped: false });
  assert.deepEqual(guide, { ...ENTRY, body: 'Brace.', updatedAt: NOW });

  const replaced = (list, entry) => list.with(list.indexOf(ours(list)), entry);
  const after = accepted(await member.get('/guides'));
  assert.deepEqual(after.targets, replaced(before.targets, target));
  assert.deepEqual(after.guides, replaced(before.guides, guide));
  assert.deepEqual((await member.me()).targets, after.targets);
  assert.deepEqual(await inCycle(Q2), [50, 45, false]);
  assert.deepEqual(accepted(await outsider.get('/guides')), before);
});

test('two coaches who change different fields at once keep both', async (t) => {
  const { change, addCoach } = await withStaff(t);
  const other = await addCoach();
  await Promise.all([change({ targetValue: 50 }), other.patch(PATH, { recommendedLoadKg: 50 })]);
  const { entries } = accepted(await other.get('/staff/program'));
  assert.deepEqual(figures(ours(entries).next), [50, 50, true]);
});

test('a refused guide saves no target, and each refusal names its cause', async (t) => {
  const { coach, seen } = await withStaff(t);
  const patch = (fields, path = PATH) => coach.patch(path, { from: 'now', ...fields });
  refused(await patch({ targetValue: 50, body: ' ' }), 400, 'invalid_input', /text of the guide/);
  refused(await patch({ targetValue: 0 }), 400, 'out_of_range', /1 to 120/);
  refused(await patch({ recommendedLoadKg: 251 }), 400, 'out_of_range', /0 to 250 kg/);
  refused(
    await patch({ recommendedLoadKg: 5 }, '/staff/program/skierg/pro'),
    400,
    'out_of_range',
    /no load/,
  );
  assert.deepEqual(await seen(), [40, 45, false]);
});

test('a reset brings back the network’s, from the next cycle or now', async (t) => {
  const { coach, change, inCycle } = await withStaff(t);
  const reset = async (rest) => accepted(await coach.delete(`${PATH}/${rest}`)).entry;
  const before = ours(accepted(await coach.get('/staff/program')).entries);
  await change({ targetValue: 50, recommendedLoadKg: null, body: 'Brace.', from: 'now' });

  assert.equal((await reset('target')).guide.body, 'Brace.');
  assert.deepEqual(
    [await inCycle(Q1), await inCycle(Q2)],
    [
      [50, null, false],
      [40, 45, false],
    ],
  );
  await reset('target?from=now');
  assert.deepEqual(await reset('guide'), before);
});

test('whatever is changed or reset later, a past cycle keeps its targets', async (t) => {
  const { db, home } = await openGym(t);
  const step = fc.record({
    setFor: fc.constantFrom(NETWORK, home.id),
    from: fc.constantFrom('now', 'next'),
    targetValue: fc.option(fc.integer({ min: 39, max: 42 }), { freq: 4 }),
  });
  const quarters = fc.array(fc.array(step, { maxLength: 3 }), { minLength: 2, maxLength: 4 });
  const holds = async (stepsByQuarter) => {
    await db.deleteFrom('programChanges').execute();
    const atEnd = new Map();
    for (const [index, steps] of stepsByQuarter.entries()) {
      const cycle = shiftCycle(Q1, index);
      for (const { setFor, from, targetValue } of steps) {
        const edit = { ...ENTRY, setFor, fromCycleId: startingCycleId(cycle, from), now: 0 };
        if (targetValue) await changeEntry(db, edit, { targetValue });
        else await resetEntry(db, edit, ['targetValue']);
        const inForce = ours(await targetsInCycle(db, setFor, edit.fromCycleId));
        if (targetValue) assert.equal(inForce.targetValue, targetValue);
      }
      atEnd.set(cycle.id, await targetsInCycle(db, home.id, cycle.id));
    }
    const targetsOf = await targetHistory(db, [home.id]);
    for (const [cycleId, targets] of atEnd) assert.deepEqual(targetsOf(home.id, cycleId), targets);
  };
  await fc.assert(fc.asyncProperty(quarters, holds), { seed: 11, numRuns: 30 });
});
