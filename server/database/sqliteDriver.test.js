import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { scratchFolder } from '../testing/scratchFolder.js';
import { atomically } from './conflicts.js';
import { openDatabase } from './open.js';

const addMark = (db, name) => db.insertInto('marks').values({ name }).execute();

const statuses = async (writes) => (await Promise.allSettled(writes)).map(({ status }) => status);

/** `committed()` reads through a second connection, as another process would. */
const openFile = async (t) => {
  const path = join(scratchFolder(), 'gym.sqlite');
  const db = await openDatabase(path);
  const other = new Database(path);
  t.after(() => Promise.all([db.destroy(), other.close()]));
  return { db, committed: () => other.prepare('select name from marks order by 1').pluck().all() };
};

test('a write is answered only once it is committed', async (t) => {
  const { db, committed } = await openFile(t);
  const seen = await Promise.all(['a', 'b'].map((name) => addMark(db, name).then(committed)));
  assert.deepEqual(seen, [
    ['a', 'b'],
    ['a', 'b'],
  ]);
});

test('a write that breaks a rule fails alone', async (t) => {
  const { db, committed } = await openFile(t);
  const outcomes = await statuses(['a', 'a', 'b'].map((name) => addMark(db, name)));
  assert.deepEqual(outcomes, ['fulfilled', 'rejected', 'fulfilled']);
  assert.deepEqual(committed(), ['a', 'b']);
});

test('on a full disk, exactly the writes that were answered are kept', async (t) => {
  const { db, committed } = await openFile(t);
  await sql`pragma max_page_count = 1`.execute(db);
  const names = ['a', 'x'.repeat(100_000), 'b'];
  const outcomes = await statuses(names.map((name) => addMark(db, name)));
  assert.equal(outcomes[1], 'rejected');
  assert.deepEqual(
    committed(),
    names.filter((_, index) => outcomes[index] === 'fulfilled'),
  );
  await addMark(db, 'c');
  assert.ok(committed().includes('c'));
});

test('a write beside a transaction is not undone with it', async (t) => {
  const { db, committed } = await openFile(t);
  const undone = atomically(db, async (trx) => {
    await addMark(trx, 'undone');
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('undo');
  });
  assert.deepEqual(await statuses([undone, addMark(db, 'kept')]), ['rejected', 'fulfilled']);
  assert.deepEqual(committed(), ['kept']);
});
