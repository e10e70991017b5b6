// Takes minutes: each install compiles better-sqlite3, and packing builds the web app. It tests
// the last commit, from a clone, so that the working folder's own build is left alone.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { scratchFolder } from '../../server/testing/scratchFolder.js';
import { accepted, FACILITIES_CSV, signIn, succeeded } from '../operations/support/gym.js';
import { run, startListening } from '../operations/support/program.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const PACKAGE = 'fitness-benchmark-tracker';
const STEP_TIMEOUT_MS = 20 * 60_000;

// Under `npm test` these would point an inner npm back at the project.
const OUTER_NPM = /^npm_(package_|lifecycle_|config_(local_prefix|prefix)$)/;
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !OUTER_NPM.test(name))),
  // Optimising SQLite is most of an install's time, and changes nothing that is checked here.
  CFLAGS: '-O0',
  CXXFLAGS: '-O0',
};

const step = (cwd, command, ...args) =>
  promisify(execFile)(command, args, { cwd, env, timeout: STEP_TIMEOUT_MS, maxBuffer: 2 ** 26 });

const installInEmptyFolder = async (source) => {
  const folder = scratchFolder();
  // Without one, npm would install into whichever parent folder has a package.
  writeFileSync(join(folder, 'package.json'), '{}');
  await step(folder, 'npm', 'install', '--no-audit', '--no-fund', source);
  return folder;
};

const assertRuns = async (t, folder) => {
  const installed = () => readdirSync(join(folder, 'node_modules', PACKAGE), { recursive: true });
  const shipped = installed();
  assert.deepEqual(
    shipped.filter((path) => /^(mobile|e2e)|^(rules|server).*\.test\.js$/.test(path)),
    [],
  );

  const home = { HOME: scratchFolder() };
  const options = { bin: join(folder, 'node_modules', '.bin', PACKAGE), cwd: folder };
  const demo = await startListening(t, ['demo'], home, options);
  const page = await (await fetch(demo.url)).text();
  const script = await fetch(new URL(/<script[^>]* src="([^"]+)"/.exec(page)[1], demo.url));
  assert.match(script.headers.get('content-type'), /javascript/);
  assert.equal(script.headers.get('content-encoding'), 'gzip');
  // Fonts are exported under a folder named after node_modules, which npm might leave out.
  const [fontPath] = /\/assets\/[^"]+\.ttf/.exec(await script.text());
  assert.equal((await fetch(new URL(fontPath, demo.url))).status, 200);

  const login = { email: 'member@example.com', password: 'benchmark-demo' };
  const { challengeId } = await accepted(signIn(demo, login));
  const body = { challengeId, code: '123456' };
  const member = await accepted(demo.call('POST /auth/verify-code', { body }));
  assert.ok((await accepted(demo.call('GET /scores', member))).scores.length > 0);
  await succeeded(demo.stop());

  await succeeded(run(['import-facilities', FACILITIES_CSV], home, options));
  assert.deepEqual(installed(), shipped);
};

describe('installed in an empty folder, the bin runs the demo', { concurrency: true }, () => {
  const clone = scratchFolder();
  before(() => step(ROOT, 'git', 'clone', '--quiet', ROOT, clone));

  test('from npm pack', async (t) => {
    const destination = scratchFolder();
    // Packing only builds the web app, which needs nothing compiled.
    await step(clone, 'npm', 'ci', '--include=dev', '--ignore-scripts', '--no-audit');
    await step(clone, 'npm', 'pack', '--pack-destination', destination);
    const [tarball] = readdirSync(destination);
    await assertRuns(t, await installInEmptyFolder(join(destination, tarball)));
  });

  test('from a git URL', async (t) => {
    await assertRuns(t, await installInEmptyFolder(`git+${pathToFileURL(clone)}`));
  });
});
