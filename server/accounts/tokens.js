import { DAY_MS } from '#rules';
import { instant } from '../time.js';
import { fingerprint, newSecret } from './secrets.js';

const TOKEN_LIFE_MS = 365 * DAY_MS;
// Use pushes the expiry back, but no more often than this, so that reads stay reads.
const RENEW_AFTER_MS = 30 * DAY_MS;

export const issueToken = async (db, userId, now) => {
  const token = newSecret();
  await db
    .insertInto('tokens')
    .values({ hash: fingerprint(token), userId, expiresAt: instant(now + TOKEN_LIFE_MS) })
    .execute();
  return token;
};

const holderOf = (db, hash) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .leftJoin('facilities', 'facilities.id', 'users.facilityId')
    .select(['users.id', 'role', 'facilityId', 'membershipStatus', 'waterGoalMl', 'timeZone'])
    .select(['hash as tokenHash', 'expiresAt'])
    .where('hash', '=', hash)
    .executeTakeFirst();

/** What every route needs to know of its caller, or null for a token that is unknown or expired. */
export const memberForToken = async (db, token, now) => {
  const member = await holderOf(db, fingerprint(token));
  const lifeLeftMs = member ? Date.parse(member.expiresAt) - now : 0;
  if (lifeLeftMs <= 0) return null;
  if (lifeLeftMs < TOKEN_LIFE_MS - RENEW_AFTER_MS) {
    await db
      .updateTable('tokens')
      .set({ expiresAt: instant(now + TOKEN_LIFE_MS) })
      .where('hash', '=', member.tokenHash)
      .execute();
  }
  return member;
};

export const revokeToken = (db, tokenHash) =>
  db.deleteFrom('tokens').where('hash', '=', tokenHash).execute();

/** Ends every sign-in of the account, finished or half done. */
export const signOutEverywhere = async (db, userId) => {
  await db.deleteFrom('tokens').where('userId', '=', userId).execute();
  await db.deleteFrom('codeChallenges').where('userId', '=', userId).execute();
};
