import { sql } from 'kysely';
import { numberKey, personSearch } from '#rules';
import { userFields } from '../membership/schemas.js';

const ID_LENGTH = 36;

// The same expression as in the index "usersByStanding".
const place = sql`coalesce("users"."sortKey", "users"."email")`;

/** Everyone who has asked for the facility, in any standing. */
export const peopleOf = (db, facilityId) =>
  db.selectFrom('users').where('users.facilityId', '=', facilityId);

/** Those whose records the facility's staff may see. */
export const rosterOf = (db, facilityId) =>
  peopleOf(db, facilityId).where('users.membershipStatus', '=', 'verified');

export const alphabetical = (people) => people.orderBy(place).orderBy('users.id');

export const withUserFields = (people) =>
  people.select(Object.keys(userFields).map((column) => `users.${column}`));

/**
 * Some of `people` in alphabetical order, and the `next` to pass as `after`. That names a place and
 * not a count, so no one is skipped or repeated when the list changes between pages. A search is
 * matched here and not in SQL, since the two databases fold case and accents differently.
 */
export const pageOf = async (people, { q = '', after = '', limit }) => {
  const [id, key] = [after.slice(0, ID_LENGTH), after.slice(ID_LENGTH)];
  const isSearch = q.trim() !== '';
  const rows = await alphabetical(withUserFields(people))
    .select(place.as('place'))
    .$if(after !== '', (rest) =>
      rest
        .where(place, '>=', key)
        .where(({ or, eb }) => or([eb(place, '>', key), eb('users.id', '>', id)])),
    )
    .$if(!isSearch && limit !== undefined, (rest) => rest.limit(limit + 1))
    .execute();
  const matches = isSearch ? rows.filter(personSearch(q)) : rows;
  const members = matches.slice(0, limit);
  const last = members.at(-1);
  return { members, next: matches.length > members.length ? last.id + last.place : null };
};

const HOLDERS_NAMED = 3;

/** Gives the others among `people` who hold or claim a person's number. */
const holdersAmong = (people) => {
  const claims = new Map();
  for (const person of people) {
    if (!person.membershipNumber || person.membershipStatus === 'rejected') continue;
    const key = numberKey(person.membershipNumber);
    if (!claims.has(key)) claims.set(key, []);
    claims.get(key).push(person);
  }
  return ({ id, membershipNumber }) =>
    (claims.get(numberKey(membershipNumber ?? '')) ?? [])
      .slice(0, HOLDERS_NAMED + 1)
      .filter((holder) => holder.id !== id)
      .slice(0, HOLDERS_NAMED);
};

/** A page of a facility's people, each with whoever else there has the same number. */
export const searchPeople = async (db, facilityId, { status, q = '', ...paging }) => {
  const everyone = await alphabetical(withUserFields(peopleOf(db, facilityId))).execute();
  const chosen = peopleOf(db, facilityId).$if(Boolean(status), (people) =>
    people.where('membershipStatus', '=', status),
  );
  const { members, next } = await pageOf(chosen, { q, ...paging });
  const holdersOf = holdersAmong(everyone);
  return {
    members: members.map((member) => {
      const otherHolders = holdersOf(member);
      return { ...member, otherHolders, repeatedNumber: otherHolders.length > 0 };
    }),
    next,
    total: everyone
      .filter(({ membershipStatus }) => !status || membershipStatus === status)
      .filter(personSearch(q)).length,
  };
};
