import { folded, searchFor } from '#rules';
import { userFields } from '../membership/schemas.js';

const COLUMNS = Object.keys(userFields);

/** "ab-102" and "AB 102" are one card. */
const cardOf = ({ membershipNumber }) => folded(membershipNumber ?? '').replace(/[\s-]/g, '');

/** Phones are stored as E.164, and typed as "(512) 555-0100". */
const personSearch = (q) => {
  if (q === '') return () => true;
  const matches = searchFor(q);
  const digits = /^[\d\s().+-]+$/.test(q) ? q.replace(/\D/g, '') : '';
  return ({ email, phone, membershipNumber }) =>
    matches(email, phone, membershipNumber) || (digits !== '' && phone.includes(digits));
};

/** A facility's people, each flagged if someone else there holds or claims the same number. */
export const searchMembers = async (db, facilityId, { status, q = '' }) => {
  const people = await db
    .selectFrom('users')
    .select(COLUMNS)
    .where('facilityId', '=', facilityId)
    .orderBy('email')
    .execute();

  const claims = new Map();
  const isClaiming = (person) => person.membershipNumber && person.membershipStatus !== 'rejected';
  for (const card of people.filter(isClaiming).map(cardOf)) {
    claims.set(card, (claims.get(card) ?? 0) + 1);
  }

  return people
    .filter((person) => !status || person.membershipStatus === status)
    .filter(personSearch(q))
    .map((person) => ({
      ...person,
      repeatedNumber: (claims.get(cardOf(person)) ?? 0) > (isClaiming(person) ? 1 : 0),
    }));
};

export const memberOfFacility = (db, facilityId, id) =>
  db
    .selectFrom('users')
    .select(COLUMNS)
    .where('id', '=', id)
    .where('facilityId', '=', facilityId)
    .executeTakeFirst();

/** Staff are appointed and removed by the operator, so one coach cannot reject another. */
export const setMembershipStatus = (db, facilityId, id, membershipStatus) =>
  db
    .updateTable('users')
    .set({ membershipStatus })
    .where('id', '=', id)
    .where('facilityId', '=', facilityId)
    .where('role', '=', 'member')
    .returning(COLUMNS)
    .executeTakeFirst();
