import assert from 'node:assert/strict';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { GATEWAY_REPLIES } from '../../server/testing/mockGateway.js';
import { accepted, enterCode, MEMBER, openGym, prepareSite, succeeded } from './support/gym.js';
import { assertIntact, assertNothingLost, newLedger, startWriting } from './support/writeLoad.js';

const KILL_ROUNDS = 20;

test(`${KILL_ROUNDS} rounds of kill -9 during writes lose no acknowledged write`, async (t) => {
  const { site, member, ...gym } = await openGym(t);
  const ledger = newLedger();
  let { server } = gym;
  for (let round = 0; round < KILL_ROUNDS; round++) {
    const load = startWriting(server, member, ledger);
    await load.moreWrites(10 + round * 3);
    await load.end(() => server.stop('SIGKILL'));
    server = await site.serve();
  }
  await assertNothingLost(server, member, ledger);
  assertIntact(site.env.DATABASE_URL);
  t.diagnostic(`${ledger.sessionIds.length} sessions and ${ledger.scoreRequestIds.length} saves`);
});

test('a backup taken under load restores whole, and refuses no write meanwhile', async (t) => {
  const { site, server, member } = await openGym(t);
  const ledger = newLedger();
  const load = startWriting(server, member, ledger);
  await load.moreWrites(200);
  const beforeBackup = structuredClone(ledger);
  const copy = join(site.folder, 'copy.sqlite');
  assert.match(await succeeded(site.run('backup', copy)), /2 accounts/);
  await load.moreWrites(10);
  await load.end();

  assert.equal(statSync(copy).mode & 0o077, 0);
  assertIntact(copy);
  await assertNothingLost(await site.serve({ DATABASE_URL: copy }), member, beforeBackup);
});

test('SIGTERM lets a request in flight finish, then the server exits cleanly', async (t) => {
  const site = await prepareSite(t);
  const server = await site.serve();
  site.gateway.reply = GATEWAY_REPLIES.hangs;
  const signUpInFlight = server.call('POST /auth/signup', { body: MEMBER });
  const [heldText] = await once(site.gateway, 'text');

  const stopped = server.stop('SIGTERM');
  await server.waitFor(/draining/);
  // A second signal, as npm and some supervisors send, must not cut it short.
  server.stop('SIGTERM');
  GATEWAY_REPLIES.accepted(heldText);
  const sent = await accepted(signUpInFlight);
  assert.match(await succeeded(stopped), /"stopped"/);
  await accepted(enterCode(site, await site.serve(), sent, MEMBER.phone));
});

test('a caller that never finishes its request cannot keep the server from stopping', async (t) => {
  const server = await (await prepareSite(t)).serve();
  const socket = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
  t.after(() => socket.destroy());
  const headers = 'host: gym\r\ncontent-type: application/json\r\ncontent-length: 9';
  socket.write(`POST /auth/signin HTTP/1.1\r\n${headers}\r\nexpect: 100-continue\r\n\r\n`);
  await once(socket, 'data');
  assert.match(await succeeded(server.stop('SIGTERM')), /"stopped"/);
});
