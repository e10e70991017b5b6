import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ensureBrowser } from './browser.js';
import { ensureInstalled, ROOT } from './tools.js';
import { ensureWebBuild } from './webBuild.js';

// Node and Jest leave a core free, and so would run one file at a time on a machine with two.
const FILES_AT_ONCE = Math.max(2, availableParallelism() - 1);

const testsIn = (folder, { recursive = true } = {}) =>
  readdirSync(join(ROOT, folder), { recursive })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => join(folder, name));

const needsPostgres = (file) => file.endsWith('.postgres.test.js');

const passes = async (args, env) => {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [status] = await once(child, 'exit');
  return status === 0;
};

const tool = (path, ...args) => passes([join('node_modules', path), ...args]);

const nodeTests = (files, env) =>
  passes(['--test', `--test-concurrency=${FILES_AT_ONCE}`, '--test-reporter=spec', ...files], env);

const onPostgres = async () => {
  const { findPostgres, startCluster } = await import('../server/testing/postgresCluster.js');
  if (!findPostgres())
    return process.env.CI ? false : 'NOT RUN: install PostgreSQL, or set POSTGRES_BIN';
  const cluster = await startCluster();
  try {
    const files = [...testsIn('server'), ...testsIn('e2e/operations').filter(needsPostgres)];
    return await nodeTests(files, { TEST_POSTGRES_URL: cluster.url });
  } finally {
    await cluster.stop();
  }
};

// Each gives true, false, or the reason why it did not run.
const PARTS = {
  lint: async () =>
    (await tool('eslint/bin/eslint.js', '--max-warnings=0', '.')) &&
    tool('prettier/bin/prettier.cjs', '--check', '.'),
  rules: () => nodeTests(testsIn('rules')),
  server: () => nodeTests(testsIn('server')),
  postgres: onPostgres,
  operations: () => nodeTests(testsIn('e2e/operations').filter((file) => !needsPostgres(file))),
  phone: () =>
    tool('jest/bin/jest.js', '--config', 'mobile/jest.config.js', `--maxWorkers=${FILES_AT_ONCE}`),
  browser: () => {
    ensureBrowser();
    return nodeTests(testsIn('e2e', { recursive: false }));
  },
};

// Run only by name, since it installs the package twice, compiling SQLite each time.
const SLOW_PARTS = { packaging: () => nodeTests(testsIn('e2e/packaging')) };

const known = { ...PARTS, ...SLOW_PARTS };
const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
if (!names.every((name) => Object.hasOwn(known, name))) {
  console.error(`Usage: npm test -- [${Object.keys(known).join('] [')}]`);
  process.exit(2);
}

ensureInstalled();
ensureWebBuild();

const outcomes = [];
for (const name of names) {
  console.log(`\n== ${name}\n`);
  const startedAt = Date.now();
  const outcome = await known[name]();
  outcomes.push({ name, outcome, seconds: Math.round((Date.now() - startedAt) / 1000) });
}

console.log();
for (const { name, outcome, seconds } of outcomes) {
  const verdict = { true: `passed in ${seconds} s`, false: 'FAILED' }[outcome] ?? outcome;
  console.log(`${name.padEnd(12)}${verdict}`);
}
process.exitCode = outcomes.some(({ outcome }) => outcome === false) ? 1 : 0;
