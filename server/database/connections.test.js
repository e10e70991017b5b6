import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { accepted, atOnce, openGym } from '../testing/gym.js';
import { batched } from './batched.js';
import { atomically } from './conflicts.js';
import { readTogether } from './readTogether.js';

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

test('a boolean may be true, false or null, also in a column that is added later', async (t) => {
  const { db } = await openGym(t);
  await addMark(db, 'unset');
  await marksNamed(db, { name: 'unset' });
  await sql`alter table "marks" add column "flag" boolean`.execute(db);
  const marks = [true, false].map((flag) => ({ name: String(flag), flag }));
  await db.insertInto('marks').values(marks).execute();
  for (const mark of [...marks, { name: 'unset', flag: null }]) {
    assert.deepEqual(await marksNamed(db, mark), [mark]);
  }
});

test('queries that are read together give what each gives alone', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  accepted(await member.log(30, { loadKg: 0.1 + 0.2 }));
  const queries = {
    scores: gym.db.selectFrom('scores').selectAll(),
    facilities: gym.db.selectFrom('facilities').selectAll().orderBy('name', 'desc'),
    goals: gym.db.selectFrom('goals').selectAll(),
  };
  const together = await readTogether(gym.db, queries);
  for (const [name, query] of Object.entries(queries)) {
    assert.deepEqual(together[name], await query.execute());
  }
});

test('batched lookups share statements, each get their own row, and keep none', async (t) => {
  const { db } = await openGym(t);
  let statements = 0;
  const markNamed = batched('name', (each, names) => {
    statements += 1;
    return each.selectFrom('marks').selectAll().where('name', 'in', names);
  });
  await atOnce(20, (index) => addMark(db, `${index * 2}`));
  await atOnce(40, async (index) => {
    const name = `${index}`;
    assert.deepEqual(await markNamed(db, name), index % 2 ? undefined : { name });
  });
  assert.equal(statements, 2);
  await db.deleteFrom('marks').execute();
  assert.equal(await markNamed(db, '0'), undefined);
});
