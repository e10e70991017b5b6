import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { openGym, refused } from '../../server/testing/gym.js';

const untilSomeoneWaits = async (db) => {
  const waiting = sql`select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  while ((await waiting.execute(db)).rows.length === 0) await sleep(5);
};

// Two requests that each hold one counter and wait for the other would deadlock.
for (const [counter, operator] of Object.entries({ phone: 'is not', network: 'is' })) {
  test(`a request that waits for its ${counter}'s counter holds no other`, async (t) => {
    const { db, stranger, codeSender, addMember } = await openGym(t);
    const { email } = await addMember();
    const sending = new Promise((resolve) => {
      codeSender.send = () => new Promise((_, failToSend) => resolve(failToSend));
    });
    const answer = stranger.post('/auth/reset', { email });
    const failToSend = await sending;

    await db.transaction().execute(async (trx) => {
      const counters = trx.selectFrom('counters').select('key').where('count', '>', 0).forUpdate();
      assert.equal((await counters.where('subject', operator, null).limit(1).execute()).length, 1);
      failToSend(new Error('down'));
      await untilSomeoneWaits(db);
      await assert.doesNotReject(counters.noWait().execute());
    });

    refused(await answer, 503, 'text_failed');
    assert.deepEqual(
      await db.selectFrom('counters').selectAll().where('count', '>', 0).execute(),
      [],
    );
  });
}
