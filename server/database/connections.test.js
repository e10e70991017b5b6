import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { accepted, atOnce, openGym } from '../testing/gym.js';
import { atomically } from './conflicts.js';

const marksNamed = (db, { name }) =>
  db.selectFrom('marks').selectAll().where('name', '=', name).execute();
const addMark = (db, name) => db.insertInto('marks').values({ name }).execute();

test('simultaneous reads each get their own rows, and see every write before them', async (t) => {
  const { db } = await openGym(t);
  await atOnce(50, async (index) => {
    const name = `mark ${index}`;
    assert.deepEqual(await marksNamed(db, { name }), []);
    await addMark(db, name);
    assert.deepEqual(await marksNamed(db, { name }), [{ name }]);
  });
});

test('a read that fails takes no other with it', async (t) => {
  const { db } = await openGym(t);
  const reads = ['marks', 'missing', 'missing', 'marks'].map((table) =>
    db.selectFrom(table).selectAll().where('name', '=', 'a').execute(),
  );
  const outcomes = (await Promise.allSettled(reads)).map(({ status }) => status);
  assert.deepEqual(outcomes, ['fulfilled', 'rejected', 'rejected', 'fulfilled']);
});

test('a transaction reads its own writes, and leaves none when it fails', async (t) => {
  const { db } = await openGym(t);
  const work = async (trx) => {
    await addMark(trx, 'a');
    assert.deepEqual(await marksNamed(trx, { name: 'a' }), [{ name: 'a' }]);
    throw new Error('undo');
  };
  await assert.rejects(atomically(db, work), /undo/);
  assert.deepEqual(await marksNamed(db, { name: 'a' }), []);
});

test('a running server carries on when a newer release adds a column', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  accepted(await member.log(30));
  await sql`alter table "scores" add column "note" text`.execute(gym.db);
  (await atOnce(5, (index) => member.log(index, { replace: true }))).forEach(accepted);
});
