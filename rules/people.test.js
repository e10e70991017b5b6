import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  checkName,
  cleanName,
  isSameNumber,
  personSearch,
  phoneText,
  progressOf,
  sortKeyOf,
  standingOf,
  withStanding,
} from './people.js';

const ZOE = {
  name: 'Zoë O’Neil',
  email: 'zed@example.com',
  phone: '+15125550100',
  membershipNumber: 'B-2005',
};

test('a number is the same whatever its case and separators', () => {
  for (const typed of ['b2005', ' B 2005', '#B–2005', 'b.20/05', 'Ｂ２００５'])
    assert.ok(isSameNumber(typed, 'B-2005'), typed);
  for (const typed of ['B-205', 'B-02005', '2005', '', null])
    assert.ok(!isSameNumber(typed, 'B-2005'), typed);
  assert.ok(!isSameNumber('--', '#'));
});

test('a person is found by name, email, phone or number, as people type them', () => {
  const hits = [
    '',
    'zoe',
    "o'neil, zoe",
    'oneil',
    'ZED@',
    '(512) 555-0100',
    '+1 512 555',
    '555.0100',
    'b2005',
    'B 20',
    'zoe b2005',
  ];
  for (const q of hits) assert.ok(personSearch(q)(ZOE), q);
  for (const q of ['zoe smith', 'b2006', '512 556', '%', 'null'])
    assert.ok(!personSearch(q)(ZOE), q);
  assert.ok(!personSearch('null')({ ...ZOE, name: null, membershipNumber: null }));
});

test('any name that is accepted is tidy, finds its owner and has a key that can be stored', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 30 }), (typed) => {
      fc.pre(checkName(typed) === null);
      const name = cleanName(typed);
      assert.equal(cleanName(name), name);
      assert.ok(personSearch(name)({ ...ZOE, name }));
      assert.ok(sortKeyOf({ name }).isWellFormed());
    }),
    { seed: 11, numRuns: 300 },
  );
  assert.equal(cleanName('\u202eAda\tPark\u200b '), 'Ada Park');
});

test('phones, standings and progress read as they are shown', () => {
  assert.deepEqual(['+15125550100', '+447700900123'].map(phoneText), [
    '(512) 555-0100',
    '+447700900123',
  ]);
  for (const standing of ['pending', 'verified', 'rejected', 'removed'])
    assert.equal(standingOf(withStanding(standing)), standing);
  assert.deepEqual([0, 1, 3, 4].map(progressOf), [
    'not_started',
    'partly_done',
    'partly_done',
    'done',
  ]);
});
