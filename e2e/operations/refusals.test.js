import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { COMMANDS } from '../../server/cli/commands.js';
import { freePort } from '../../server/testing/freePort.js';
import { accepted, FACILITIES_CSV, prepareSite, signIn, succeeded } from './support/gym.js';
import { run, startListening } from './support/program.js';

const assertRefused = async (result, expected) => {
  const { status, output } = await result;
  assert.match(output, expected);
  assert.doesNotMatch(output, /^\s+at |hunter2/m);
  assert.equal(status, 1);
};

const serveWith = (site, changes) => run(['serve'], { ...site.env, PORT: '0', ...changes });

test('--help lists each command, and each explains itself without running', async (t) => {
  const site = await prepareSite(t);
  const overall = await succeeded(site.run('--help'));
  for (const { name, summary } of COMMANDS) {
    assert.ok(overall.includes(name));
    assert.ok((await succeeded(site.run(name, '--help'))).includes(summary));
  }
  assert.deepEqual(readdirSync(site.folder), []);
});

test('a wrong command line says what is wrong, and makes no file', async (t) => {
  const site = await prepareSite(t);
  const staff = ['add-staff', 'a@example.com'];
  for (const [args, expected] of [
    [['start'], /no command “start”/],
    [['serve', '--port', '1'], /Unknown option '--port'.*Usage/s],
    [['demo', '--port', 'http'], /--port must be a whole number/],
    [['backup'], /FILE is missing/],
    [staff, /--facility NAME is missing/],
    [[...staff, '--facility', 'Old', 'Mill'], /“Mill” was not expected. Put quotes/],
    [['import-facilities', 'absent.csv'], /absent.csv cannot be read/],
    [['remove-staff', 'a@example.com'], /no database at .*gym.sqlite. Set DATABASE_URL/],
    [['backup', 'copy.sqlite'], /no database at .*gym.sqlite. Set DATABASE_URL/],
  ]) {
    await assertRefused(site.run(...args), expected);
  }
  assert.deepEqual(readdirSync(site.folder), []);
});

test('a bad setting stops serve with its name', async (t) => {
  const site = await prepareSite(t);
  await assertRefused(serveWith(site, { TEXT_GATEWAY_URL: '' }), /TEXT_GATEWAY_URL must be set/);
  assert.deepEqual(readdirSync(site.folder), []);

  const { port: takenPort } = new URL(site.gateway.url);
  await assertRefused(serveWith(site, { PORT: takenPort }), /PORT \d+ is in use/);

  const notes = join(site.folder, 'notes.txt');
  writeFileSync(notes, 'Not a database. '.repeat(20));
  await assertRefused(serveWith(site, { DATABASE_URL: notes }), /DATABASE_URL.*not a database/);

  const DATABASE_URL = `postgres://gym:hunter2@127.0.0.1:${await freePort()}/gym`;
  await assertRefused(serveWith(site, { DATABASE_URL }), /DATABASE_URL.*ECONNREFUSED/);
  await assertRefused(run(['backup', 'copy'], { ...site.env, DATABASE_URL }), /pg_dump/);
});

test('the demo ignores DATABASE_URL and HOST, and serve refuses its database', async (t) => {
  const site = await prepareSite(t, { HOST: '127.0.0.2' });
  const demo = await startListening(t, ['demo', '--file', 'demo.sqlite'], site.env);
  await accepted(signIn(demo, { email: 'member@example.com', password: 'benchmark-demo' }));
  await succeeded(demo.stop('SIGINT'));
  assert.deepEqual(readdirSync(site.folder), ['demo.sqlite']);

  const settings = { HOST: '', DATABASE_URL: 'demo.sqlite' };
  await assertRefused(serveWith(site, settings), /is a demo database/);
});

test('the demo refuses a real database', async (t) => {
  const site = await prepareSite(t, { PORT: '0' });
  await succeeded(site.run('import-facilities', FACILITIES_CSV));
  await assertRefused(site.run('demo', '--file', site.env.DATABASE_URL), /holds real data/);
});

test('a database from a newer release is refused, but can still be backed up', async (t) => {
  const site = await prepareSite(t);
  await succeeded(site.run('import-facilities', FACILITIES_CSV));
  new Database(site.env.DATABASE_URL)
    .exec(`insert into kysely_migration values ('999-later', '2999-01-01T00:00:00.000Z')`)
    .close();
  await assertRefused(serveWith(site), /from a newer release/);
  await assertRefused(site.run('import-facilities', FACILITIES_CSV), /from a newer release/);
  await succeeded(site.run('backup', 'copy.sqlite'));
});
