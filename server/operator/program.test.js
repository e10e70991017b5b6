import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entryFor, loadInKg, weekDates } from '#rules';
import { targetsInCycle } from '../program/content.js';
import { accepted, openGym, Q1, Q2 } from '../testing/gym.js';
import { networkProgram, setNetworkProgram } from './program.js';
import { programSheet, readProgramSheet } from './programSheet.js';

const TARGETS = 'Movement,Division,Target,Load,Guide';
const WEEKS = 'Quarter,Week start,Week end';

const withOperator = async (t) => {
  const gym = await openGym(t);
  const { db, clock } = gym;
  return {
    ...gym,
    written: async () => programSheet(await networkProgram(db, clock())),
    set: (text, options) =>
      setNetworkProgram(db, readProgramSheet(text), { from: 'next', now: clock(), ...options }),
    target: async ({ id }, cycleId) =>
      entryFor(await targetsInCycle(db, id, cycleId), 'deadlift', 'pro'),
  };
};

test('the written file changes nothing, also after an import', async (t) => {
  const { written, set } = await withOperator(t);
  const changesIn = async () => {
    const { entries, weeks } = await set(await written());
    return [...entries, ...weeks];
  };
  assert.deepEqual(await changesIn(), []);
  await set(
    `${TARGETS},${WEEKS}\nDeadlift,Pro,44,95 lb,"- Brace, ""hard"".\n\n- Lift.",Q2 2027,2027-06-01,2027-06-07`,
  );
  assert.match(await written(), /Deadlift,Pro Athlete,44,95 lb,"'- Brace, ""hard""\.\n\n- Lift\."/);
  assert.match(await written(), /Q2 2027,2027-06-01,2027-06-07/);
  assert.deepEqual(await changesIn(), []);
});

test('a file sets every facility from the next cycle, but for what one has set itself', async (t) => {
  const { set, target, home, away, addCoach, addMember } = await withOperator(t);
  const coach = await addCoach();
  accepted(await coach.patch('/staff/program/deadlift/pro', { targetValue: 50 }));
  const text = `${TARGETS}\nDeadlift,Pro Athlete,44,95 lb,Brace.`;
  const dry = await set(text, { isDryRun: true });
  assert.equal((await target(away, Q2)).targetValue, 40);
  assert.deepEqual(await set(text), dry);

  const figures = async (...where) => {
    const { targetValue, recommendedLoadKg, isLoadTyped } = await target(...where);
    return [targetValue, recommendedLoadKg, isLoadTyped];
  };
  assert.deepEqual(await figures(away, Q1), [40, 45, false]);
  assert.deepEqual(await figures(away, Q2), [44, loadInKg('lb', 95), true]);
  assert.deepEqual(await figures(home, Q2), [50, loadInKg('lb', 95), true]);

  await set(`${WEEKS}\nQ1 2027,2027-03-01,2027-03-07`);
  const member = await addMember({ facilityId: away.id });
  assert.equal(weekDates((await member.me()).cycle), 'Mar 1 – Mar 7');
  assert.equal(
    entryFor(accepted(await member.get('/guides')).guides, 'deadlift', 'pro').body,
    'Brace.',
  );
});

test('“now” never reaches a cycle that is over at one gym', async (t) => {
  const { set, target, home, clock } = await withOperator(t);
  await set(`${TARGETS}\nDeadlift,Pro,41`, { from: 'now' });
  // Past midnight in Chicago, but not in Los Angeles.
  clock.set('2027-03-26T06:00:00Z');
  await set(`${TARGETS}\nDeadlift,Pro,42`, { from: 'now' });
  assert.deepEqual(
    [(await target(home, Q1)).targetValue, (await target(home, Q2)).targetValue],
    [41, 42],
  );
});

test('reads a date however a spreadsheet has rewritten it', () => {
  const dates = [
    '2027/3/9',
    '3/9/2027',
    '9/3/27',
    '09.03.2027',
    '9-Mar-27',
    'Tuesday, March 9th, 2027',
    '2027-03-09 00:00:00',
  ];
  for (const date of dates) {
    const { weeks } = readProgramSheet(`${WEEKS}\nQ1 2027,"${date}",2027-03-15`);
    assert.equal(weeks[0].benchmarkWeekStart, '2027-03-09', date);
  }
});

for (const [fault, text, expected] of [
  [
    'a date with two readings',
    `${WEEKS}\nQ1 2027,2/3/2027,2/9/2027`,
    /Line 2: .*2027-02-03 or 2027-03-02/,
  ],
  [
    'a date in another quarter',
    `${WEEKS}\nQ1 2027,2027-03-20,2027-03-26`,
    /Line 2: week end .*Mar 25, 2027/,
  ],
  [
    'a day that no month has',
    `${WEEKS}\nQ1 2027,2027-02-30,2027-03-05`,
    /Line 2: week start is “2027-02-30”/,
  ],
  ['too long a week', `${WEEKS}\nQ1 2027,2027-03-01,2027-03-15`, /Line 2: .*1 to 14 days/],
  ['half a week', `${WEEKS}\nQ1 2027,2027-03-01,`, /Line 2: a week needs/],
  ['a load with no unit', `${TARGETS}\nDeadlift,Pro,40,45`, /Line 2: load is “45”. Give its unit/],
  ['a load on the ski-erg', `${TARGETS}\nSki-erg,Pro,270,5 kg`, /Line 2: Ski-erg takes no load/],
  ['a target of nothing', `${TARGETS}\nDeadlift,Pro,0`, /Line 2: target is “0”.*1 to 120/],
  ['an unknown movement', `${TARGETS}\nBurpee,Pro,40`, /Line 2: movement is “Burpee”/],
  ['no division', `${TARGETS}\nDeadlift,,40`, /Line 2: a target needs its movement and/],
  [
    'rows that disagree',
    `${TARGETS}\nDeadlift,Pro,40\ndeadlift,pro,41`,
    /Line 3: same .* as line 2/,
  ],
]) {
  test(`refuses ${fault}`, () => assert.throws(() => readProgramSheet(text), expected));
}
