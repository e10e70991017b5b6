import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkNumber, HABIT_LIMITS, movementById, readNumber, scoreLimit } from './index.js';

const METERS = scoreLimit(movementById('skierg'));
const REPS = scoreLimit(movementById('deadlift'));

for (const [limit, typed, value] of [
  [METERS, '600', 600],
  [REPS, '120', 120],
  [REPS, '0', 0],
  [REPS, '-0', 0],
  [REPS, ' 30 ', 30],
  [REPS, '030', 30],
  [REPS, '３０', 30],
  [HABIT_LIMITS.steps, '8,500', 8500],
  [HABIT_LIMITS.steps, '12.000', 12_000],
]) {
  test(`“${typed}” ${limit.unit} is ${value}`, () => {
    assert.deepEqual(readNumber(limit, typed), { value });
  });
}

for (const [limit, typed, cause] of [
  [METERS, '601', /from 0 to 600 meters/],
  [METERS, '1,000', /from 0 to 600 meters/],
  [REPS, '121', /from 0 to 120 reps/],
  [REPS, '-1', /from 0 to 120 reps/],
  [REPS, '30.5', /whole number/],
  [REPS, '30abc', /not a plain number/],
  [REPS, '1e2', /not a plain number/],
  [REPS, '0x10', /not a plain number/],
  [REPS, '3²', /not a plain number/],
  [REPS, '3 0', /not a plain number/],
  [REPS, '', /Enter a number/],
  [REPS, '  ', /Enter a number/],
]) {
  test(`“${typed}” ${limit.unit} is refused, naming the cause`, () => {
    assert.match(readNumber(limit, typed).problem, cause);
  });
}

test('a typed whole number is read as itself exactly when it is within the limit', () => {
  const padding = fc.constantFrom('', ' ', '0', ' 00');
  fc.assert(
    fc.property(fc.nat(700), padding, (number, before) => {
      const { value } = readNumber(METERS, `${before}${number} `);
      assert.equal(value, number <= 600 ? number : undefined);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('whatever is typed gives a problem, or a value that the server accepts', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'0123456789.,- e+x'), maxLength: 6 });
  fc.assert(
    fc.property(fc.oneof(keys, fc.string({ unit: 'binary' })), (typed) => {
      const { value, problem } = readNumber(REPS, typed);
      assert.ok(problem ? value === undefined : checkNumber(REPS, value) === null);
    }),
    { seed: 4, numRuns: 2000 },
  );
});

test('what is not a number is never within a limit', () => {
  for (const value of [NaN, undefined, Infinity]) {
    assert.equal(checkNumber({ ...REPS, whole: false }, value).code, 'out_of_range');
  }
});
