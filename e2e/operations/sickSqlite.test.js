import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import { whileLocked } from '../../server/testing/locks.js';
import { accepted, logScore, MEMBER, openGym, succeeded, untilHealth } from './support/gym.js';
import { launch, onLinux } from './support/program.js';
import { assertIntact, assertNothingLost, newLedger, startWriting } from './support/writeLoad.js';

// To a process, a limit on the size of its files is a disk that is full.
const limitFileSize = ({ pid }, bytes) =>
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);

test('a full disk fails /health and writes, and loses nothing', onLinux, async (t) => {
  const { site, server, member } = await openGym(t);
  const ledger = newLedger();
  const load = startWriting(server, member, ledger);
  await load.moreWrites(20);
  await load.end(async () => {
    limitFileSize(server, statSync(`${site.env.DATABASE_URL}-wal`).size + 300_000);
    await untilHealth(server, 503);
  });
  limitFileSize(server, 0);
  assert.equal((await logScore(server, member, { movementId: 'skierg' })).body.code, 'unavailable');
  await accepted(server.call('GET /me', member));

  limitFileSize(server, 'unlimited');
  await untilHealth(server, 200);
  await accepted(logScore(server, member, { movementId: 'skierg' }));
  await server.stop('SIGKILL');
  await assertNothingLost(await site.serve(), member, ledger);
  assertIntact(site.env.DATABASE_URL);
});

test("a command says that it waits for another process's lock, and then finishes", async (t) => {
  const { site, server, member } = await openGym(t);
  const command = await whileLocked(site.env.DATABASE_URL, 'users', async () => {
    const waiting = launch(['add-staff', MEMBER.email, '--facility', 'Riverside'], site.env);
    await waiting.waitFor(/Another process is writing/);
    assert.equal((await accepted(server.call('GET /me', member))).user.role, 'member');
    return waiting;
  });
  await succeeded(command.ended);
  assert.equal((await accepted(server.call('GET /me', member))).user.role, 'staff');
});
