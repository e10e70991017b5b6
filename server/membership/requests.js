import {
  DAY_MS,
  isSameNumber,
  isStaff,
  RETURN_DAYS,
  sortKeyOf,
  standingOf,
  withStanding,
} from '#rules';
import { updateUser } from '../accounts/users.js';
import { atomically, upsert } from '../database/conflicts.js';
import { refuse } from '../http/refuse.js';
import { pinPastQuarters } from '../quarters/queries.js';
import { heldToChange, selectUser } from '../staff/rights.js';
import { instant } from '../time.js';
import { facilityById, forgetFormerMembership, formerMembership, named } from './queries.js';

/** Runs `work(trx, user)` on a member's own row. Staff would take their rights along, so may not. */
const asMover = (db, userId, work) =>
  atomically(db, async (trx) => {
    const user = await heldToChange(trx, selectUser(trx, userId)).executeTakeFirst();
    if (!user) refuse('signed_out');
    if (isStaff(user)) refuse('staff_facility');
    return work(trx, user);
  });

const setMembership = async (trx, user, { facilityId, membershipNumber }, standing) => {
  await updateUser(trx, user.id, { facilityId, membershipNumber, ...withStanding(standing) });
  // Late entry was one gym's word, and does not follow the member to another.
  if (user.facilityId !== facilityId) {
    await trx.deleteFrom('lateEntries').where('userId', '=', user.id).execute();
  }
};

/** Gives `user` a membership. Quarters that have ended stay judged by the gym that they leave. */
export const moveTo = async (trx, user, membership, standing, now) => {
  if (user.facilityId !== membership.facilityId) await pinPastQuarters(trx, user.id, now);
  await setMembership(trx, user, membership, standing);
};

const rememberMembership = (trx, { id, facilityId, membershipNumber }, now) =>
  upsert(trx, 'formerMemberships', ['userId'], {
    userId: id,
    facilityId,
    membershipNumber,
    leftAt: instant(now),
    isWithdrawn: false,
  });

export const requestMembership = (db, userId, { name, ...wanted }, now) =>
  asMover(db, userId, async (trx, user) => {
    await updateUser(trx, userId, name === undefined ? { sortKey: sortKeyOf(user) } : named(name));
    const standing = standingOf(user);
    const isUnchanged =
      user.facilityId === wanted.facilityId &&
      isSameNumber(user.membershipNumber, wanted.membershipNumber);
    if (isUnchanged && standing === 'verified') return;

    const home = await facilityById(trx, wanted.facilityId);
    if (!home?.active || !home.listed) {
      refuse('not_found', { reason: 'That facility is not in the network.' });
    }
    if (standing === 'verified') await rememberMembership(trx, user, now);
    if (standing === 'removed') await forgetFormerMembership(trx, userId);
    await moveTo(trx, user, wanted, 'pending', now);
  });

const isNumberTaken = async (db, { userId, facilityId, membershipNumber }) => {
  const others = await db
    .selectFrom('users')
    .select('membershipNumber')
    .where('facilityId', '=', facilityId)
    .where('membershipStatus', '=', 'verified')
    .where('membershipNumber', 'is not', null)
    .where('id', '<>', userId)
    .execute();
  return others.some((other) => isSameNumber(other.membershipNumber, membershipNumber));
};

/** The membership that cancelling the user's request leads back to, with its standing, or null. */
export const wayBack = async (db, user, now) => {
  if (!['pending', 'rejected'].includes(standingOf(user))) return null;
  const former = await formerMembership(db, user.id);
  if (!former || former.isWithdrawn) return null;
  // The old gym cannot see someone who has left, so its word does not hold for ever.
  const isStale =
    now - Date.parse(former.leftAt) > RETURN_DAYS * DAY_MS || (await isNumberTaken(db, former));
  return { ...former, membershipStatus: isStale ? 'pending' : 'verified' };
};

export const cancelRequest = (db, userId, now) =>
  asMover(db, userId, async (trx, user) => {
    const back = await wayBack(trx, user, now);
    if (!back) {
      const reason =
        standingOf(user) === 'verified'
          ? 'Your membership is verified, so there is no request to cancel.'
          : 'You have no earlier membership to go back to. Correct your request, or ask a coach.';
      refuse('out_of_date', { reason });
    }
    await setMembership(trx, user, back, back.membershipStatus);
    await forgetFormerMembership(trx, userId);
  });
