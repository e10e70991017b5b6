import { cleanName, sortKeyOf } from '#rules';

/** The facilities that a member can find and ask to join. */
export const activeFacilities = (db) =>
  db
    .selectFrom('facilities')
    .selectAll()
    .where('active', '=', true)
    .where('listed', '=', true)
    .orderBy('name')
    .execute();

export const facilityById = async (db, id) =>
  (await db.selectFrom('facilities').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;

/** The columns that hold a name. */
export const named = (typed) => {
  const name = cleanName(typed);
  return { name, sortKey: sortKeyOf({ name }) };
};

export const formerMembership = (db, userId) =>
  db.selectFrom('formerMemberships').selectAll().where('userId', '=', userId).executeTakeFirst();

export const forgetFormerMembership = (db, userId) =>
  db.deleteFrom('formerMemberships').where('userId', '=', userId).execute();

export const waitingRequests = async (db, facilityId) => {
  const { count } = await db
    .selectFrom('users')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('facilityId', '=', facilityId)
    .where('membershipStatus', '=', 'pending')
    .executeTakeFirstOrThrow();
  return count;
};
