import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { defaultsIn } from '../server/testing/defaultsIn.js';
import { testWrite } from './support/writeTable.js';

const DATA = new URL('../mobile/data/', import.meta.url);

const rows = (await defaultsIn(new URL('writes/', import.meta.url))).flat();

test('every write that the app declares has a row in the table', () => {
  const declared = readdirSync(DATA)
    .filter((name) => !name.includes('.test.'))
    .flatMap((name) => [
      ...readFileSync(new URL(name, DATA), 'utf8').matchAll(/defineWrite\(\s*([^,]+),/g),
    ])
    .map(([, name]) => name.replaceAll("'", ''));
  assert.deepEqual(declared.sort(), [...new Set(rows.map(({ write }) => write))].sort());
});

// The longest file, and the last to start, so it has the machine to itself.
describe('each write', { concurrency: 2 }, () => rows.forEach(testWrite));
