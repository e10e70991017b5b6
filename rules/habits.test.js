import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  checkHabitChanges,
  emptyHabitDay,
  habitDayAmong,
  isHabitDone,
  isTypedFigure,
  mergeHabitDay,
} from './index.js';

const EMPTY = emptyHabitDay('2027-01-06', 2000);
const at = (hour, value) => ({
  value,
  editedAt: `2027-01-06T${String(hour).padStart(2, '0')}:00:00.000Z`,
});
const synced = (hour, value) => ({ ...at(hour, value), source: 'health' });
const merged = (...edits) => edits.reduce(mergeHabitDay, EMPTY);
const healthOf = ({ steps, sleepMinutes, source }) => [steps, sleepMinutes, source];

test('an early edit that arrives late keeps its own field and no other', () => {
  const day = merged({ waterMl: at(9, 500) }, { stretching: at(8, true), waterMl: at(8, 250) });
  assert.deepEqual([day.stretching, day.waterMl], [true, 500]);
});

test("hydration follows the water and the day's own goal", () => {
  assert.equal(isHabitDone({ ...EMPTY, waterMl: 1750 }, 'hydration'), false);
  assert.equal(isHabitDone({ ...EMPTY, waterMl: 2000 }, 'hydration'), true);
});

test('water and ticks neither block a sync nor suffer from one', () => {
  const day = merged({ waterMl: at(8, 750), sleep: at(8, true) }, { steps: synced(9, 4000) });
  assert.deepEqual([day.waterMl, day.sleep, ...healthOf(day)], [750, true, 4000, null, 'health']);
});

test('a typed figure beats a synced one, whichever came first', () => {
  const edits = [{ steps: at(8, 100) }, { steps: synced(9, 4000) }];
  assert.deepEqual(healthOf(merged(...edits)), [100, null, 'manual']);
  assert.deepEqual(healthOf(merged(...edits.toReversed())), [100, null, 'manual']);
});

test('clearing the typed figure hands the day back to the health store', () => {
  const day = merged({ steps: at(8, 100) }, { steps: at(9, null) }, { steps: synced(10, 4000) });
  assert.deepEqual(healthOf(day), [4000, null, 'health']);
});

test("a device with no health data does not erase another's figure", () => {
  assert.equal(merged({ steps: synced(8, 4000) }, { steps: synced(9, null) }).steps, 4000);
});

const editsOf = (stamped, values) =>
  fc.array(
    fc.record(
      Object.fromEntries(
        Object.entries(values).map(([field, value]) => [
          field,
          fc.tuple(fc.nat(3), value).map((pair) => stamped(...pair)),
        ]),
      ),
      { requiredKeys: [] },
    ),
    { maxLength: 6 },
  );

const figure = fc.option(fc.nat(3));
for (const [kind, edits] of Object.entries({
  typed: editsOf(at, {
    workout: fc.boolean(),
    waterMl: fc.nat(3),
    steps: figure,
    sleepMinutes: figure,
  }),
  synced: editsOf(synced, { steps: figure, sleepMinutes: figure }),
})) {
  test(`${kind} edits give one day in any order and however often repeated`, () => {
    const withShuffle = edits.chain((list) =>
      fc.tuple(
        fc.constant(list),
        fc.shuffledSubarray([...list, ...list], { minLength: list.length * 2 }),
      ),
    );
    fc.assert(
      fc.property(withShuffle, ([inOrder, shuffled]) => {
        assert.deepEqual(merged(...shuffled), merged(...inOrder));
      }),
      { seed: 6, numRuns: 1000 },
    );
  });
}

test('the water goal runs from 1,000 to 5,000 ml, and no data is allowed', () => {
  const checkGoal = (ml) => checkHabitChanges({ waterGoalMl: at(8, ml) });
  assert.deepEqual([checkGoal(1000), checkGoal(5000)], [null, null]);
  for (const ml of [999, 5001]) assert.match(checkGoal(ml).reason, /1,000 to 5,000 ml/);
  assert.equal(checkHabitChanges({ steps: at(8, null), workout: at(8, true) }), null);
});

test('correcting sleep leaves the steps marked as synced', () => {
  const typedOf = (day) => ['steps', 'sleepMinutes'].map((field) => isTypedFigure(day, field));
  const sync = (hour) => ({ steps: synced(hour, 4000), sleepMinutes: synced(hour, 400) });
  assert.deepEqual(typedOf(merged(sync(9))), [false, false]);
  assert.deepEqual(typedOf(merged(sync(9), { sleepMinutes: at(10, 450) })), [false, true]);
  assert.deepEqual(typedOf(merged(sync(9), { sleepMinutes: at(8, 450) })), [false, true]);
  const typedThenCleared = [{ steps: at(7, 100) }, { steps: at(8, null) }];
  const day = merged(...typedThenCleared, sync(9), { sleepMinutes: at(10, 450) });
  assert.deepEqual(typedOf(day), [false, true]);
});

test('a day with no record had the goal of the next day that has one', () => {
  const days = [emptyHabitDay('2027-01-06', 3000), emptyHabitDay('2027-01-04', 2000)];
  const goalOn = (date) => habitDayAmong(days, `2027-01-0${date}`, 3500).waterGoalMl;
  assert.deepEqual([3, 4, 5, 6, 7].map(goalOn), [2000, 2000, 3000, 3000, 3500]);
});
