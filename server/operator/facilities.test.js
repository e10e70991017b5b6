import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase } from '../database/open.js';
import { emptyDatabaseUrl } from '../testing/database.js';
import { findFacility, renameFacility, saveFacilities } from './facilities.js';

const AUSTIN = { name: 'Downtown', city: 'Austin', state: 'TX', timeZone: 'America/Chicago' };
const BOSTON = { name: 'Downtown', city: 'Boston', state: 'MA', timeZone: 'America/New_York' };
const PARK = { name: 'Cañon Park', city: 'Denver', state: 'CO', timeZone: 'America/Denver' };

const databaseWith = async (t, rows) => {
  const db = await openDatabase(await emptyDatabaseUrl());
  t.after(() => db.destroy());
  await saveFacilities(db, rows);
  return db;
};

const stored = (db) => db.selectFrom('facilities').selectAll().orderBy('city').execute();

test('the same rows again change nothing', async (t) => {
  const db = await databaseWith(t, [AUSTIN, BOSTON]);
  const before = await stored(db);
  const { unchanged } = await saveFacilities(db, [AUSTIN, BOSTON]);
  assert.deepEqual(unchanged, before);
  assert.deepEqual(await stored(db), before);
});

test('a known facility keeps its id and takes the new spelling, zone and state', async (t) => {
  const db = await databaseWith(t, [PARK]);
  const [{ id }] = await stored(db);
  const changed = { ...PARK, name: 'CANON PARK', timeZone: 'America/Phoenix', active: false };
  const { updated } = await saveFacilities(db, [changed]);
  assert.equal(updated.length, 1);
  assert.deepEqual(await stored(db), [{ ...changed, id, listed: true }]);
});

test('what the rows leave unsaid stays as it was', async (t) => {
  const db = await databaseWith(t, [{ ...AUSTIN, active: false }, BOSTON]);
  const before = await stored(db);
  const { leftOut } = await saveFacilities(db, [AUSTIN]);
  assert.deepEqual(leftOut, [before[1]]);
  assert.deepEqual(await stored(db), before);
});

test('a row that the database refuses takes the earlier ones with it', async (t) => {
  const db = await databaseWith(t, []);
  await assert.rejects(saveFacilities(db, [AUSTIN, { ...BOSTON, timeZone: null }]), /null/i);
  assert.deepEqual(await stored(db), []);
});

test('finds a facility by name, and asks which when several share one', async (t) => {
  const db = await databaseWith(t, [AUSTIN, BOSTON, PARK]);
  assert.equal((await findFacility(db, ' canon park')).city, 'Denver');
  await assert.rejects(findFacility(db, 'Downtown'), /Several.*(\n {2}Downtown, .*){2}/);
  assert.equal((await findFacility(db, 'Downtown, Boston')).city, 'Boston');
  assert.equal((await findFacility(db, 'Downtown, Austin, TX')).city, 'Austin');
});

test('suggests a near name but never picks it, and finds one that is not open yet', async (t) => {
  const db = await databaseWith(t, [PARK, { ...AUSTIN, active: false }]);
  await assert.rejects(findFacility(db, 'Park'), /Did you mean:\n {2}Cañon Park, Denver, CO/);
  assert.equal((await findFacility(db, 'Downtown')).active, false);
});

test('a renamed facility keeps its id, and cannot take another’s place', async (t) => {
  const db = await databaseWith(t, [AUSTIN, PARK]);
  const [austin, park] = await stored(db);
  await renameFacility(db, 'downtown', { name: ' Second  Street ' });
  const rename = (changes) => renameFacility(db, 'Cañon Park', changes);
  await assert.rejects(
    rename({ name: 'second street', city: 'Austin', state: 'tx' }),
    /is another facility/,
  );
  await assert.rejects(rename({ name: ' ' }), /new name is empty/);
  await assert.rejects(rename({}), /Give a new --name/);
  assert.deepEqual(await stored(db), [{ ...austin, name: 'Second Street' }, park]);
});
