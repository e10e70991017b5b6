import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { emptyDatabaseUrl, lastingDatabaseUrl } from '../testing/database.js';
import { atomically } from './conflicts.js';
import { isDemoDatabase, markAsDemo } from './demoMark.js';
import { isPostgresUrl, openDatabase } from './open.js';

const using = async (url, work) => {
  const db = await openDatabase(url);
  return work(db).finally(() => db.destroy());
};

test('commits are synced, and are there when the database is opened again', async () => {
  const url = await lastingDatabaseUrl();
  const [query, synced] = isPostgresUrl(url)
    ? [sql`show synchronous_commit`, { synchronous_commit: 'on' }]
    : [sql`pragma synchronous`, { synchronous: 2 }];
  await using(url, async (db) => {
    assert.deepEqual((await query.execute(db)).rows, [synced]);
    await markAsDemo(db);
  });
  assert.equal(await using(url, isDemoDatabase), true);
});

test('a database from a newer release is refused', async () => {
  const url = await lastingDatabaseUrl();
  const migration = { name: '999-later', timestamp: '2999-01-01T00:00:00.000Z' };
  await using(url, (db) => db.insertInto('kysely_migration').values(migration).execute());
  await assert.rejects(openDatabase(url), /newer release/);
});

test('transactions that take the same rows in opposite orders both finish', async () => {
  await using(await emptyDatabaseUrl(), async (db) => {
    const rows = ['a', 'b'].map((key) => ({ key, count: 0, expiresAt: '' }));
    await db.insertInto('counters').values(rows).execute();
    const addOne = (keys) =>
      atomically(db, async (trx) => {
        for (const key of keys) {
          await trx
            .updateTable('counters')
            .set({ count: sql`"count" + 1` })
            .where('key', '=', key)
            .execute();
        }
      });
    // The repeats leave each side time to take its first row.
    await Promise.all([addOne([...'a'.repeat(99), 'b']), addOne([...'b'.repeat(99), 'a'])]);
    assert.deepEqual(await db.selectFrom('counters').select('count').execute(), [
      { count: 100 },
      { count: 100 },
    ]);
  });
});
