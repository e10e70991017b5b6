import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  clockOffset,
  daysEndingOn,
  emptyHabitDay,
  enforceRoomFor,
  habitDayItem,
  habitDaysWithPending,
  nextStamp,
  sessionsWithPending,
  withItem,
  withoutItem,
} from './index.js';

const DAY = '2027-01-06';
const at = (second, value, source) => ({
  value,
  editedAt: new Date(second * 1000).toISOString(),
  source,
});
const edit = (changes, id = DAY) => ({ kind: 'habitDay', id, waterGoalMl: 2000, changes });
const logged = (id) => ({
  kind: 'session',
  id,
  session: { id, date: DAY, minutes: 30, type: 'Run' },
});
const queueOf = (...items) => items.reduce(withItem, []);

test("a device's stamps never go back or repeat", () => {
  const first = nextStamp(5000);
  assert.equal(first, '1970-01-01T00:00:05.000Z');
  assert.equal(nextStamp(5000, first), '1970-01-01T00:00:05.001Z');
  assert.equal(nextStamp(1000, first), '1970-01-01T00:00:05.001Z');
  assert.equal(nextStamp(9000, first), '1970-01-01T00:00:09.000Z');
});

test('a week of edits is one item for each day and each session', () => {
  const week = daysEndingOn(DAY, 7).flatMap((day) => [
    edit({ waterMl: at(1, 250) }, day),
    logged(`on ${day}`),
    edit({ workout: at(2, true) }, day),
    edit({ waterMl: at(3, 500) }, day),
  ]);
  const items = queueOf(...week);
  assert.equal(items.length, 14);
  assert.deepEqual(items[0].changes, { waterMl: at(3, 500), workout: at(2, true) });
});

test('an edit made while its day is being sent stays in the queue', () => {
  const sent = edit({ waterMl: at(1, 250) });
  const items = withoutItem(queueOf(sent, edit({ waterMl: at(2, 500) })), sent);
  assert.equal(items[0].changes.waterMl.value, 500);
  assert.deepEqual(withoutItem(items, items[0]), []);
});

test('a sync does not displace a typed figure that is still waiting', () => {
  const items = queueOf(edit({ steps: at(1, 100) }), edit({ steps: at(2, 4000, 'health') }));
  assert.equal(habitDaysWithPending([], items)[0].steps, 100);
});

test('a sync counts after a clearing that is still waiting', () => {
  const typed = { ...emptyHabitDay(DAY, 2000), steps: 100, source: 'manual' };
  const items = queueOf(edit({ steps: at(1, null) }), edit({ steps: at(2, 4000, 'health') }));
  const [{ steps, source }] = habitDaysWithPending([typed], items);
  assert.deepEqual([steps, source], [4000, 'health']);
});

const glassOn = (day, id) =>
  habitDayItem(day, { taps: [{ id, action: 'add', ml: 250 }] }, (seen) => nextStamp(0, seen));

test('waiting water taps show once, even when the server has them and its reply was lost', () => {
  const before = { ...emptyHabitDay(DAY, 2000), waterMl: 1000 };
  const first = glassOn(before, 'a');
  const items = queueOf(first, glassOn(habitDaysWithPending([before], [first])[0], 'b'));
  assert.equal(items[0].waterTaps.length, 2);
  for (const waterMl of [1000, 1250, 1500]) {
    assert.equal(habitDaysWithPending([{ ...before, waterMl }], items)[0].waterMl, 1500);
  }
});

test("a tap past the day's limit is refused on the phone", () => {
  const glass = (id) => glassOn(emptyHabitDay(DAY, 2000), id);
  const glasses = (count) => queueOf(...Array.from({ length: count }, (_, id) => glass(id)));
  enforceRoomFor(glasses(199), glass('last'));
  assert.throws(() => enforceRoomFor(glasses(200), glass('extra')), /up to 200 times/);
});

test('a wrong clock is corrected, and a slow answer moves no right one', () => {
  const serverNow = new Date(1_000_000).toISOString();
  assert.equal(clockOffset(1_599_950, serverNow, 1_600_050), -599_950);
  assert.equal(clockOffset(399_950, serverNow, 400_050), 599_950);
  assert.equal(clockOffset(999_000, serverNow, 1_060_000), 0);
});

test("waiting edits show on top of the server's day", () => {
  const stored = { ...emptyHabitDay(DAY, 3000), workout: true };
  const [day] = habitDaysWithPending([stored], [edit({ waterMl: at(1, 500) })]);
  assert.deepEqual(
    [day.workout, day.waterMl, day.waterGoalMl, day.waiting],
    [true, 500, 3000, true],
  );
});

test('a waiting session shows once, and a waiting delete hides one', () => {
  const stored = ['landed', 'mistake'].map((id) => logged(id).session);
  const deleted = (id) => ({ kind: 'sessionDelete', id });
  const items = queueOf(
    logged('landed'),
    logged('twin'),
    logged('slip'),
    deleted('slip'),
    deleted('mistake'),
  );
  assert.deepEqual(
    sessionsWithPending(stored, items).map(({ id }) => id),
    ['landed', 'twin'],
  );
});
