import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fluidOunces, hydrationTaps, losesWaterUnticked, waterAfter } from './index.js';

const dayWith = (waterMl) => ({ waterMl, filledMl: 0, waterGoalMl: 2000 });
const after = (day, taps) => ({ ...day, ...waterAfter(day, taps) });
const ticked = (day, isDone = true) => after(day, hydrationTaps(day, isDone));
const drink = (day) => after(day, [{ action: 'add', ml: 250 }]);
const spill = (day) => after(day, [{ action: 'remove', ml: 250 }]);

test('ticking Hydration fills to the goal, and unticking gives back what was there', () => {
  fc.assert(
    fc.property(fc.nat(1999), (ml) => {
      assert.equal(ticked(dayWith(ml)).waterMl, 2000);
      assert.deepEqual(ticked(ticked(dayWith(ml)), false), dayWith(ml));
    }),
    { seed: 9 },
  );
});

test('water drunk after the tick stays when it is unticked', () => {
  const day = drink(ticked(dayWith(250)));
  assert.deepEqual([day.waterMl, losesWaterUnticked(day)], [2250, false]);
  assert.equal(ticked(day, false).waterMl, 500);
});

test('water that was really drunk drops a step under the goal, with a warning if it was over', () => {
  for (const [ml, warns] of [
    [2000, false],
    [2500, true],
  ]) {
    assert.equal(losesWaterUnticked(dayWith(ml)), warns);
    assert.equal(ticked(dayWith(ml), false).waterMl, 1750);
  }
});

test('a fill that was tapped away is not taken back again', () => {
  const eightTimes = (step, day) => Array.from({ length: 8 }).reduce(step, day);
  const refilled = eightTimes(drink, eightTimes(spill, ticked(dayWith(0))));
  assert.equal(ticked(refilled, false).waterMl, 1750);
});

test("a stale phone's tick and untick take nothing from the water of another", () => {
  const stale = dayWith(0);
  const taps = [...hydrationTaps(stale, true), ...hydrationTaps(ticked(stale), false)];
  for (const ml of [1500, 2500]) assert.equal(after(dayWith(ml), taps).waterMl, ml);
});

test('water stays within its limits, and reads in fluid ounces', () => {
  assert.equal(drink(spill(dayWith(100))).waterMl, 250);
  assert.equal(drink(dayWith(19_900)).waterMl, 20_000);
  assert.deepEqual([0, 250, 2000].map(fluidOunces), [0, 8, 68]);
});
