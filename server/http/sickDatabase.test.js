import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { DAY_MS } from '#rules';
import { isPostgres } from '../database/dialect.js';
import { lastingDatabaseUrl } from '../testing/database.js';
import { accepted, atOnce, openGym, refused, TODAY } from '../testing/gym.js';
import { whileLocked } from '../testing/locks.js';
import { WRITE_EVERY_MS } from './health.js';

const openLastingGym = async (t, parts) => {
  const url = await lastingDatabaseUrl();
  const gym = await openGym(t, { url, ...parts });
  const [member, neighbor] = [await gym.addMember(), await gym.addMember()];
  const { score } = accepted(await member.log(30));
  return { ...gym, url, member, neighbor, score };
};

const logSession = (member) =>
  member.post('/challenge-sessions', { id: randomUUID(), date: TODAY, minutes: 30, type: 'Run' });

const healthOnceSettled = async ({ stranger }, status) => {
  for (let tries = 0; tries < 20; tries += 1) {
    const answer = await stranger.get('/health');
    if (answer.status === status) return answer;
    await sleep(WRITE_EVERY_MS / 2);
  }
  assert.fail(`/health never answered ${status}.`);
};

/** As after a failover to a standby, or a file system that has gone read-only. */
const setReadOnly = async (db, isOn) => {
  if (!isPostgres(db)) return sql`pragma query_only = ${sql.lit(isOn)}`.execute(db);
  const set = sql`select pg_sleep(0.1),
    set_config('default_transaction_read_only', ${String(isOn)}, false)`;
  // More at once than the pool has connections, so that each one gets it.
  return atOnce(40, () => set.execute(db));
};

test('while one request waits for a lock, the rest are answered, and then so is it', async (t) => {
  const gym = await openLastingGym(t, { patienceMs: 60_000 });
  const { member, neighbor, score } = gym;
  const coach = await gym.addCoach();
  // The tokens are due for renewal, which is a write.
  gym.clock.advance(40 * DAY_MS);
  let ended = 0;
  const waiting = await whileLocked(gym.url, 'scoreRevisions', async () => {
    const entry = { requestId: randomUUID(), cycleId: score.cycleId, replace: true };
    const writes = [
      member.patch(`/scores/${score.id}`, { value: 31 }),
      coach.post(`/staff/members/${member.id}/scores`, {
        ...entry,
        movementId: 'deadlift',
        value: 32,
      }),
    ].map((write) => write.finally(() => (ended += 1)));
    for (let reads = 0; reads < 10; reads += 1) await neighbor.me();
    accepted(await gym.stranger.get('/health'));
    assert.equal(ended, 0);
    return writes;
  });
  (await Promise.all(waiting)).forEach(accepted);
  assert.equal(accepted(await member.get(`/scores/${score.id}/revisions`)).revisions.length, 2);
});

test('a request that waits too long gets 503, and its write never lands later', async (t) => {
  const { url, member, score } = await openLastingGym(t, { patienceMs: 1500 });
  await whileLocked(url, 'scoreRevisions', async () => {
    const edit = (value) => member.patch(`/scores/${score.id}`, { value });
    for (const answer of await atOnce(3, edit)) refused(answer, 503, 'unavailable');
  });
  accepted(await logSession(member));
  assert.equal((await member.me()).scores[0].value, 30);
});

test('a read-only database fails /health and writes, but not reads, and then recovers', async (t) => {
  const gym = await openLastingGym(t);
  accepted(await gym.stranger.get('/health'));
  await setReadOnly(gym.db, true);
  refused(await healthOnceSettled(gym, 503), 503, 'unavailable', /read-only/);
  refused(await gym.neighbor.log(30), 503, 'unavailable');
  gym.clock.advance(40 * DAY_MS);
  refused(await logSession(gym.member), 503, 'unavailable');
  assert.equal((await gym.member.me()).scores.length, 1);

  await setReadOnly(gym.db, false);
  await healthOnceSettled(gym, 200);
  accepted(await logSession(gym.member));
});

test('a new column disturbs no request, in a transaction or out of one', async (t) => {
  const gym = await openLastingGym(t);
  const [{ member }, coach] = [gym, await gym.addCoach()];
  const useEverything = async (value) => {
    const entry = { requestId: randomUUID(), movementId: 'skierg', value, replace: true };
    accepted(await coach.post(`/staff/members/${member.id}/scores`, entry));
    accepted(await member.log(value, { replace: true }));
    const changes = { waterMl: { value, editedAt: new Date(gym.clock() - 100 + value) } };
    accepted(await member.put(`/habit-days/${TODAY}`, { changes }));
    accepted(await logSession(member));
    await member.me();
  };
  await atOnce(4, useEverything);
  for (const { name } of await gym.db.introspection.getTables()) {
    await sql`alter table ${sql.id(name)} add column "note" text`.execute(gym.db);
  }
  await atOnce(4, (index) => useEverything(10 + index));
});
