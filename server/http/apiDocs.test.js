import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { currentApiDocs } from '../../scripts/apiDocs/files.js';

test('the API docs match the routes', async () => {
  for (const { url, text } of await currentApiDocs()) {
    assert.ok((await readFile(url, 'utf8')) === text, `${url} is stale. Run npm run docs:api.`);
  }
});
