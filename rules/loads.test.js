import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkLoad, loadIn, loadText, movementById, readLoad } from './index.js';

const DEADLIFT = movementById('deadlift');

test('a load takes a comma or a point, and blank is no load', () => {
  assert.deepEqual(readLoad('kg', '22,5'), { value: 22.5 });
  assert.deepEqual(readLoad('kg', '22.5'), { value: 22.5 });
  assert.deepEqual(readLoad('lb', ''), { value: null });
  assert.deepEqual(readLoad('lb', '0'), { value: 0 });
});

test('the limit is inclusive, and stated in the unit shown', () => {
  assert.equal(checkLoad(DEADLIFT, readLoad('lb', '551').value), null);
  assert.match(readLoad('lb', '552').problem, /0 to 551 lb/);
  assert.deepEqual(readLoad('kg', '250'), { value: 250 });
  assert.match(readLoad('kg', '250.1').problem, /0 to 250 kg/);
});

test('pounds are stored as unrounded kg, and rounded only for show', () => {
  assert.equal(readLoad('lb', '135').value, 135 * 0.45359237);
  assert.equal(loadText('lb', readLoad('lb', '135').value), '135 lb');
  assert.equal(loadText('kg', readLoad('lb', '25').value), '11.3 kg');
  assert.equal(loadText('kg', 21.25), '21.25 kg');
});

test('a typed load is accepted by the server and shows again as it was typed', () => {
  const typedIn = (unit, max) => fc.tuple(fc.constant(unit), fc.nat(max * 100));
  fc.assert(
    fc.property(fc.oneof(typedIn('kg', 250), typedIn('lb', 551)), ([unit, hundredths]) => {
      const { value } = readLoad(unit, (hundredths / 100).toFixed(2));
      assert.equal(checkLoad(DEADLIFT, value), null);
      assert.equal(loadIn(unit, value), hundredths / 100);
    }),
    { seed: 5, numRuns: 2000 },
  );
});

test('only a weighted movement takes a load', () => {
  assert.match(checkLoad(movementById('skierg'), 10).reason, /takes no load/);
  assert.equal(checkLoad(movementById('skierg'), null), null);
});
