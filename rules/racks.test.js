import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkLoad, LOAD_UNITS, loadIn, loadInKg, loadLimit } from './loads.js';
import { movementById, MOVEMENTS } from './movements.js';
import { nextRackWeight, rackLoadKg, rackWeights, shownLoadKg } from './racks.js';

const [PRESS, DEADLIFT, SQUAT] = ['floor_press', 'deadlift', 'goblet_squat'].map(movementById);

const forAnyLoad = (holds) =>
  fc.assert(
    fc.property(
      fc.constantFrom(...MOVEMENTS.filter(({ weighted }) => weighted)),
      fc.constantFrom(...LOAD_UNITS),
      fc.integer({ min: 10, max: 25_000 }).map((hundredths) => hundredths / 100),
      holds,
    ),
    { seed: 10, numRuns: 500 },
  );

test('the starting targets are rack weights in kg, and become rack weights in pounds', () => {
  for (const [movement, kilos, pounds] of [
    [PRESS, [10, 15, 22.5], [20, 35, 50]],
    [DEADLIFT, [30, 45, 60], [65, 100, 130]],
    [SQUAT, [12, 16, 24], [25, 35, 55]],
  ]) {
    const shownIn = (unit) => kilos.map((kg) => loadIn(unit, rackLoadKg(movement, unit, kg)));
    assert.deepEqual(shownIn('kg'), kilos);
    assert.deepEqual(shownIn('lb'), pounds);
  }
});

test("a coach's own load is never rounded, and no load stays no load", () => {
  assert.equal(shownLoadKg(DEADLIFT, { recommendedLoadKg: 46, isLoadTyped: true }, 'lb'), 46);
  assert.equal(shownLoadKg(DEADLIFT, { recommendedLoadKg: 46 }, 'kg'), 45);
  assert.equal(shownLoadKg(DEADLIFT, { recommendedLoadKg: 0 }, 'kg'), 0);
  assert.equal(shownLoadKg(movementById('skierg'), { recommendedLoadKg: null }, 'lb'), null);
  assert.equal(shownLoadKg(DEADLIFT, null, 'lb'), null);
});

test('a recommended load becomes the nearest weight on the rack, which can be saved', () => {
  forAnyLoad((movement, unit, kg) => {
    const shownKg = rackLoadKg(movement, unit, kg);
    const weights = rackWeights(movement, unit);
    const gapTo = (weight) => Math.abs(weight - loadIn(unit, kg));
    assert.ok(weights.includes(loadIn(unit, shownKg)));
    assert.equal(gapTo(loadIn(unit, shownKg)), Math.min(...weights.map(gapTo)));
    assert.equal(rackLoadKg(movement, unit, shownKg), shownKg);
    assert.equal(checkLoad(movement, shownKg), null);
  });
});

test('a stepper lands on the rack, skips no weight and stays within the limit', () => {
  forAnyLoad((movement, unit, kg) => {
    const load = Math.min(loadIn(unit, kg), loadLimit(unit).max);
    const weights = rackWeights(movement, unit);
    const [down, up] = [-1, 1].map((way) => nextRackWeight(movement, unit, load, way));
    assert.ok(down < load && (down === 0 || weights.includes(down)));
    assert.ok(load >= weights.at(-1) ? up === load : up > load && weights.includes(up));
    assert.ok(weights.every((weight) => weight <= down || weight >= up || weight === load));
    assert.equal(checkLoad(movement, loadInKg(unit, up)), null);
  });
});

test('steppers follow the equipment', () => {
  assert.equal(nextRackWeight(DEADLIFT, 'lb', 99.2, 1), 100);
  assert.equal(nextRackWeight(DEADLIFT, 'lb', 100, 1), 105);
  assert.equal(nextRackWeight(DEADLIFT, 'kg', 45, -1), 42.5);
  assert.equal(nextRackWeight(SQUAT, 'kg', 15, 1), 16);
  assert.equal(nextRackWeight(PRESS, 'lb', 10, 1), 12.5);
});
