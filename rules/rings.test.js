import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, emptyHabitDay, habitRingDays, movementRing, percentOf } from './index.js';

test('percentages round down and stop at 100', () => {
  assert.equal(percentOf(30, 40), 75);
  assert.equal(percentOf(299, 300), 99);
  assert.equal(percentOf(29, 100), 29);
  assert.equal(percentOf(50, 40), 100);
});

test('no score and target within the limits slips in floating point', () => {
  for (let target = 1; target <= 600; target += 1) {
    for (let value = 0; value <= target; value += 1) {
      assert.equal(percentOf(value, target), Number((BigInt(value) * 100n) / BigInt(target)));
    }
  }
});

test('a score of zero is 0%, and no score or no division is not', () => {
  const zero = [{ movementId: 'deadlift', cycleId: 'a', value: 0 }];
  assert.equal(movementRing(zero, 'deadlift', { targetValue: 40 }).percent, 0);
  assert.equal(movementRing([], 'deadlift', { targetValue: 40 }).percent, null);
  assert.equal(movementRing(zero, 'deadlift', null).percent, null);
});

test('a habit ring covers today and the 89 days before', () => {
  const today = '2027-03-20';
  const done = (offset) => ({ ...emptyHabitDay(addDays(today, offset), 2000), workout: true });
  assert.equal(habitRingDays([-90, -89, 0, 1].map(done), 'workout', today), 2);
  assert.equal(habitRingDays([-89, 0].map(done), 'hydration', today), 0);
});
