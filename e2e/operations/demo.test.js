import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../scripts/tools.js';
import { freePort } from '../../server/testing/freePort.js';
import { scratchFolder } from '../../server/testing/scratchFolder.js';

test('a SIGTERM to npm start stops the demo', { timeout: 120_000 }, async () => {
  const port = await freePort();
  const options = ['--port', port, '--file', join(scratchFolder(), 'demo.sqlite')];
  const npm = spawn('npm', ['start', '--', ...options], { cwd: ROOT });
  await new Promise((resolve) =>
    npm.stdout.on('data', (text) => String(text).includes('Text code') && resolve()),
  );
  const health = `http://127.0.0.1:${port}/health`;
  assert.equal((await fetch(health)).status, 200);

  npm.kill('SIGTERM');
  // The output stays open for as long as the demo that shares it lives.
  await once(npm, 'close');
  await assert.rejects(fetch(health));
});
