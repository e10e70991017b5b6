import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { newDatabaseIn } from '../../server/testing/database.js';
import { tally } from '../../server/testing/gym.js';
import { findPostgres, startCluster } from '../../server/testing/postgresCluster.js';
import {
  accepted,
  enterCode,
  logScore,
  MEMBER,
  openGym,
  prepareSite,
  signIn,
  untilHealth,
} from './support/gym.js';
import { assertNothingLost, newLedger, startWriting } from './support/writeLoad.js';

let cluster;
before(async () => (cluster = await startCluster()));
after(() => cluster?.stop());

const runTool = (name, ...args) => promisify(execFile)(join(findPostgres(), name), args);

const newDatabase = () => newDatabaseIn(cluster.url);

const openPair = async (t) => {
  const gym = await openGym(t, { DATABASE_URL: await newDatabase() });
  return { ...gym, servers: [gym.server, await gym.site.serve()] };
};

const atOnce = (count, servers, send) =>
  Promise.all(Array.from({ length: count }, (_, index) => send(servers[index % 2], index)));

test('servers that start together on an empty database all come up', async (t) => {
  const site = await prepareSite(t, { DATABASE_URL: await newDatabase() });
  for (const server of await Promise.all([site.serve(), site.serve(), site.serve()])) {
    assert.deepEqual(await accepted(server.call('GET /health')), { ok: true });
  }
});

test('two servers agree', async (t) => {
  const { site, servers, member } = await openPair(t);

  await t.test('that a code from one works once, on either', async () => {
    const sent = await accepted(signIn(servers[0], MEMBER));
    const answers = await atOnce(6, servers, (each) => enterCode(site, each, sent, MEMBER.phone));
    assert.deepEqual(tally(answers), { ok: 1, expired_code: 5 });
  });

  await t.test('on one score for a movement and cycle', async () => {
    const answers = await atOnce(12, servers, (each, value) => logScore(each, member, { value }));
    assert.deepEqual(tally(answers), { ok: 1, score_exists: 11 });
    assert.equal((await accepted(servers[1].call('GET /scores', member))).scores.length, 1);
  });

  await t.test('on the answer to a repeated request id, for a log and a replace', async () => {
    for (const fields of [{ value: 200 }, { value: 250, replace: true }]) {
      const save = { requestId: randomUUID(), movementId: 'skierg', ...fields };
      const answers = await atOnce(12, servers, (each) => accepted(logScore(each, member, save)));
      assert.equal(answers[0].newRecord, true);
      for (const answer of answers) assert.deepEqual(answer, answers[0]);
    }
  });

  await t.test('on one division for the cycle', async () => {
    const answers = await atOnce(2, servers, (each, index) =>
      each.call('POST /division-choice', {
        ...member,
        body: { division: ['pro', 'elite'][index] },
      }),
    );
    assert.deepEqual(tally(answers), { ok: 1, division_locked: 1 });
  });

  await t.test('on the lock after five wrong passwords between them', async () => {
    const answers = await atOnce(12, servers, (each) =>
      signIn(each, { ...MEMBER, password: 'no' }),
    );
    assert.deepEqual(tally(answers), { wrong_password: 5, too_many_attempts: 7 });
    const rightOnes = await atOnce(2, servers, (each) => signIn(each, MEMBER));
    assert.deepEqual(tally(rightOnes), { too_many_attempts: 2 });
  });
});

test('both servers outlast a database restart, and lose nothing', async (t) => {
  const { servers, member } = await openPair(t);
  const ledger = newLedger();
  const write = async (server) => {
    const load = startWriting(server, member, ledger);
    await load.moreWrites(30);
    await load.end();
  };
  for (const server of servers) await write(server);

  await cluster.restart(async () => {
    for (const server of servers) {
      assert.equal((await server.call('GET /health')).status, 503);
      assert.equal((await logScore(server, member)).body.code, 'unavailable');
    }
  });

  for (const server of servers) await untilHealth(server, 200);
  for (const server of servers) await write(server);
  await assertNothingLost(servers[0], member, ledger);
});

test('a pg_dump taken under load restores whole', async (t) => {
  const { site, server, member } = await openGym(t, { DATABASE_URL: await newDatabase() });
  const ledger = newLedger();
  const load = startWriting(server, member, ledger);
  await load.moreWrites(100);
  const beforeDump = structuredClone(ledger);
  const dump = join(site.folder, 'gym.dump');
  await runTool('pg_dump', '--format=custom', `--file=${dump}`, site.env.DATABASE_URL);
  await load.end();

  const DATABASE_URL = await newDatabase();
  await runTool('pg_restore', '--single-transaction', `--dbname=${DATABASE_URL}`, dump);
  await assertNothingLost(await site.serve({ DATABASE_URL }), member, beforeDump);
});
