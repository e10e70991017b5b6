import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkSession, newestSessionFirst } from './index.js';

const TODAY = '2027-01-06';

test('a session lasts 1 to 1,440 whole minutes and is not in the future', () => {
  const check = (minutes, date = TODAY) => checkSession({ date, minutes }, TODAY);
  assert.deepEqual([check(1), check(1440)], [null, null]);
  for (const minutes of [0, 1441, 1.5]) assert.match(check(minutes).reason, /1 to 1,440 minutes/);
  assert.match(check(30, '2027-01-07').reason, /future/);
});

test('sessions sort by date, then by when they were logged', () => {
  const sessions = [
    { id: 'a', date: '2027-01-05', createdAt: '3' },
    { id: 'b', date: TODAY, createdAt: '1' },
    { id: 'c', date: TODAY, createdAt: '2' },
  ];
  assert.deepEqual(
    sessions.sort(newestSessionFirst).map(({ id }) => id),
    ['c', 'b', 'a'],
  );
});
