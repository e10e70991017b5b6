import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CLOCK_LENGTH_MS, clockReading, paceAim, paceCount } from './clock.js';
import { movementById } from './movements.js';

const shownAt = (elapsedMs) => {
  const { phase, secondsLeft } = clockReading(elapsedMs);
  return `${phase} ${secondsLeft}`;
};

test('ten seconds of lead-in, then sixty, each shown for its whole length', () => {
  assert.deepEqual([-5000, 0, 999, 9999, 10_000, 55_000, 69_999, 70_000, 9e6].map(shownAt), [
    ...Array(3).fill('leadIn 10'),
    'leadIn 1',
    'test 60',
    'test 15',
    'test 1',
    'over 0',
    'over 0',
  ]);
});

test('it sounds into the start, at 30 and 10, for the last three, and once at the end', () => {
  const cues = Array.from({ length: 80 }, (_, second) => clockReading(second * 1000))
    .filter(({ cue }) => cue)
    .map(({ cue, secondsLeft }) => `${cue} ${secondsLeft}`);
  const countdown = ['count 3', 'count 2', 'count 1'];
  assert.deepEqual(cues, [...countdown, 'start 60', 'mark 30', 'mark 10', ...countdown, 'end 0']);
});

test('the pace rises from nothing and reaches its aim only at the end', () => {
  const moment = fc.integer({ min: 0, max: CLOCK_LENGTH_MS - 1 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 600 }), moment, moment, (value, one, other) => {
      const countAt = (elapsedMs) => paceCount(value, clockReading(elapsedMs));
      assert.equal(countAt(10_000), 0);
      assert.ok(countAt(Math.min(one, other)) <= countAt(Math.max(one, other)));
      assert.ok(countAt(one) < value);
      assert.equal(countAt(CLOCK_LENGTH_MS), value);
    }),
    { seed: 60 },
  );
});

test('the pace is for a goal beyond the PR, else a new PR, else the target', () => {
  const aim = (record, goal, target) => paceAim(movementById('deadlift'), { record, goal, target });
  assert.deepEqual(aim(38, 45, 40), { kind: 'goal', value: 45 });
  assert.deepEqual(aim(38, 38, 40), { kind: 'newRecord', value: 39 });
  assert.deepEqual(aim(120, null, 40), { kind: 'record', value: 120 });
  assert.deepEqual(aim(0, 0, 40), { kind: 'target', value: 40 });
  assert.equal(aim(null, null, null), null);
});
