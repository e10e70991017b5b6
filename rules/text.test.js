import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countText, searchFor } from './index.js';

test('counts are grouped and take their plural', () => {
  assert.deepEqual(
    [0, 1, 12_000].map((count) => countText(count, 'day')),
    ['0 days', '1 day', '12,000 days'],
  );
});

test('a search ignores case, accents and word order, and has no wildcards', () => {
  const finds = (query) => searchFor(query)("O'Neil Central", 'San José', 'CA');
  for (const query of ['', 'san jose', 'JOSÉ, ca', 'central o’neil'])
    assert.equal(finds(query), true);
  for (const query of ['%', '_', '.*', 'san diego']) assert.equal(finds(query), false);
});
