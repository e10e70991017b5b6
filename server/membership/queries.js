import { updateUser, userById } from '../accounts/users.js';
import { atomically } from '../database/conflicts.js';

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
