import assert from 'node:assert/strict';
import { test } from 'node:test';
import { issueToken, memberForToken } from '../accounts/tokens.js';
import { createUser, updateUser, userById } from '../accounts/users.js';
import { openDatabase } from '../database/open.js';
import { emptyDatabaseUrl } from '../testing/database.js';
import { addStaff, findAccount, removeStaff, setPhone, unlock } from './accounts.js';
import { saveFacilities } from './facilities.js';

const NOW = Date.parse('2027-03-20T12:00:00Z');
const ANA = { email: 'ana@example.com', phone: '+15125550100', passwordHash: 'unused' };
const BEN = { email: 'ben@example.com', phone: '+15125550101', passwordHash: 'unused' };

const setUp = async (t) => {
  const db = await openDatabase(await emptyDatabaseUrl());
  t.after(() => db.destroy());
  const { added } = await saveFacilities(
    db,
    ['North', 'South'].map((name) => ({ name, city: 'Austin', state: 'TX', timeZone: 'UTC' })),
  );
  const [ana, ben] = [await createUser(db, ANA, NOW), await createUser(db, BEN, NOW)];
  return { db, ana, ben, north: added[0].id, south: added[1].id };
};

const standingOf = async (db, id) => {
  const { role, facilityId, membershipStatus, membershipNumber } = await userById(db, id);
  return [role, facilityId, membershipStatus, membershipNumber];
};

test('staff are appointed, moved and made members again', async (t) => {
  const { db, ana, ben, north, south } = await setUp(t);
  await updateUser(db, ana, { facilityId: north, membershipNumber: 'A-1' });

  await addStaff(db, ' Ana@Example.com', 'north');
  assert.deepEqual(await standingOf(db, ana), ['staff', north, 'verified', 'A-1']);
  await addStaff(db, ANA.email, 'South');
  assert.deepEqual(await standingOf(db, ana), ['staff', south, 'verified', null]);
  assert.equal((await removeStaff(db, ANA.email)).wasStaff, true);
  assert.deepEqual(await standingOf(db, ana), ['member', south, 'verified', null]);

  assert.equal((await removeStaff(db, BEN.email)).wasStaff, false);
  assert.deepEqual(await standingOf(db, ben), ['member', null, 'none', null]);
});

test('an inactive facility can be given staff', async (t) => {
  const { db, ana, north } = await setUp(t);
  await db.updateTable('facilities').set({ active: false }).execute();
  await addStaff(db, ANA.email, 'North');
  assert.deepEqual(await standingOf(db, ana), ['staff', north, 'verified', null]);
});

test('a phone number finds its account', async (t) => {
  const { db } = await setUp(t);
  assert.equal((await findAccount(db, '(512) 555-0101', ['1'])).email, BEN.email);
  await assert.rejects(findAccount(db, '512 555 0102', ['1']), /No account uses \+15125550102/);
});

test('each command refuses an unknown email', async (t) => {
  const { db } = await setUp(t);
  const expected = /No account uses who@example.com/;
  await assert.rejects(addStaff(db, 'who@example.com', 'North'), expected);
  await assert.rejects(removeStaff(db, 'who@example.com'), expected);
  await assert.rejects(unlock(db, 'who@example.com'), expected);
  await assert.rejects(setPhone(db, 'who@example.com', '5125550199', ['1']), expected);
});

test("a new phone ends that account's sign-ins and nobody else's", async (t) => {
  const { db, ana, ben } = await setUp(t);
  const [anaToken, benToken] = [await issueToken(db, ana, NOW), await issueToken(db, ben, NOW)];
  await setPhone(db, ANA.email, '(512) 555-0199', ['1']);
  assert.equal((await userById(db, ana)).phone, '+15125550199');
  assert.equal(await memberForToken(db, anaToken, NOW), null);
  assert.equal((await memberForToken(db, benToken, NOW)).id, ben);
});

test('a phone that is taken, malformed or not textable changes nothing', async (t) => {
  const { db, ana } = await setUp(t);
  const token = await issueToken(db, ana, NOW);
  await assert.rejects(setPhone(db, ANA.email, BEN.phone, ['1']), /belongs to ben@example.com/);
  await assert.rejects(setPhone(db, ANA.email, '555', ['1']), /area code/);
  await assert.rejects(setPhone(db, ANA.email, '+44 7700 900123', ['1']), /start with \+1/);
  assert.equal((await userById(db, ana)).phone, ANA.phone);
  assert.equal((await memberForToken(db, token, NOW)).id, ana);
});
