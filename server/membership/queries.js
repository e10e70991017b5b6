import { randomUUID } from 'node:crypto';
import { updateUser, userById } from '../accounts/users.js';
import { atomically, insertIfAbsent } from '../database/conflicts.js';
import { instant } from '../time.js';

export const activeFacilities = (db) =>
  db.selectFrom('facilities').selectAll().where('active', '=', true).orderBy('name').execute();

export const facilityById = async (db, id) =>
  (await db.selectFrom('facilities').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;

export const requestMembership = (db, userId, { facilityId, membershipNumber }) =>
  atomically(db, async (trx) => {
    const user = await userById(trx, userId);
    const isUnchanged =
      user?.facilityId === facilityId && user.membershipNumber === membershipNumber;
    if (isUnchanged && user.membershipStatus === 'verified') return;
    await updateUser(trx, userId, { facilityId, membershipNumber, membershipStatus: 'pending' });
    // Late entry was one gym's word, and does not follow the member to another.
    if (user?.facilityId !== facilityId) {
      await trx.deleteFrom('lateEntries').where('userId', '=', userId).execute();
    }
  });

export const divisionInCycle = async (db, userId, cycleId) => {
  const choice = await db
    .selectFrom('divisionChoices')
    .select('division')
    .where('userId', '=', userId)
    .where('cycleId', '=', cycleId)
    .executeTakeFirst();
  return choice?.division ?? null;
};

/** The first choice of a cycle stands. Returns the division that is now locked. */
export const lockDivision = async (db, { userId, cycleId, division }, now) => {
  const choice = { id: randomUUID(), userId, cycleId, division, lockedAt: instant(now) };
  await insertIfAbsent(db, 'divisionChoices', choice);
  return divisionInCycle(db, userId, cycleId);
};
