import { DAY_MS } from '#rules';
import { batched } from '../database/batched.js';
import { refuse } from '../http/refuse.js';
import { instant } from '../time.js';
import { fingerprint, keyedHash, newSecret } from './secrets.js';
import { hasEnded, holdUser } from './users.js';

const TOKEN_LIFE_MS = 365 * DAY_MS;
// Use pushes the expiry back, but no more often than this, so that reads stay reads.
const RENEW_AFTER_MS = 30 * DAY_MS;
const RECEIPT_LIFE_MS = DAY_MS;
export const TOKENS_AN_ACCOUNT = 50;

/**
 * Only a token's hash is stored, so one whose answer was lost cannot be looked up. With a `claim`,
 * a secret of the caller's, it is made from that and a stored seed, and so can be made again.
 */
export const issueToken = async (db, userId, now, claim) => {
  const seed = newSecret();
  const token = claim ? keyedHash(claim, seed) : seed;
  await db
    .insertInto('tokens')
    .values({
      hash: fingerprint(token),
      userId,
      expiresAt: instant(now + TOKEN_LIFE_MS),
      ...(claim && {
        seed,
        receipt: fingerprint(claim),
        receiptEndsAt: instant(now + RECEIPT_LIFE_MS),
      }),
    })
    .execute();
  return token;
};

/** The answer that `claim` was given in the last day, unless its token has been ended since. */
export const claimedToken = async (db, claim, now) => {
  const row = await db
    .selectFrom('tokens')
    .select(['userId', 'seed'])
    .where('receipt', '=', fingerprint(claim))
    .where('receiptEndsAt', '>', instant(now))
    .executeTakeFirst();
  return row && { token: keyedHash(claim, row.seed), userId: row.userId };
};

/** Ends the sign-ins that were renewed longest ago, to leave room for one more. */
export const makeRoomForToken = (db, userId) => {
  const newest = db
    .selectFrom('tokens')
    .select('hash')
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .limit(TOKENS_AN_ACCOUNT - 1);
  return db
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('hash', 'not in', newest)
    .execute();
};

const renewing = new Set();

/** No request waits for this, and a later one tries again if the database cannot write. */
const renewSoon = (db, tokenHash, now) => {
  if (renewing.has(tokenHash)) return;
  renewing.add(tokenHash);
  const done = () => renewing.delete(tokenHash);
  db.updateTable('tokens')
    .set({ expiresAt: instant(now + TOKEN_LIFE_MS) })
    .where('hash', '=', tokenHash)
    .execute()
    .then(done, done);
};

const holderOf = batched('tokenHash', (db, hashes) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .leftJoin('facilities', 'facilities.id', 'users.facilityId')
    .select(['users.id', 'role', 'facilityId', 'membershipStatus', 'waterGoalMl', 'timeZone'])
    .select(['hash as tokenHash', 'expiresAt', 'reviewEndsAt'])
    .where('hash', 'in', hashes),
);

/** What every route needs to know of its caller, or null for a token that is unknown or expired. */
export const memberForToken = async (db, token, now) => {
  const member = await holderOf(db, fingerprint(token));
  if (!member || hasEnded(member, now)) return null;
  const lifeLeftMs = Date.parse(member.expiresAt) - now;
  if (lifeLeftMs <= 0) return null;
  if (lifeLeftMs < TOKEN_LIFE_MS - RENEW_AFTER_MS) renewSoon(db, member.tokenHash, now);
  return member;
};

export const tokenByHash = (db, tokenHash) =>
  db.selectFrom('tokens').selectAll().where('hash', '=', tokenHash).executeTakeFirst();

/** The caller's account, held until the transaction ends, if their sign-in has not ended by now. */
export const holdCaller = async (trx, { id, tokenHash }) => {
  const user = await holdUser(trx, id);
  return (await tokenByHash(trx, tokenHash)) ? user : refuse('signed_out');
};

export const revokeToken = (db, tokenHash) =>
  db.deleteFrom('tokens').where('hash', '=', tokenHash).execute();

/**
 * Ends every sign-in of the account, finished or half done, in a transaction. The new version also
 * voids a code that is still on its way to the gateway, and so has no row yet.
 */
export const signOutEverywhere = async (trx, userId, { keptTokenHash = '' } = {}) => {
  await trx
    .updateTable('users')
    .set((user) => ({ signInVersion: user('signInVersion', '+', 1) }))
    .where('id', '=', userId)
    .execute();
  await trx
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('hash', '!=', keptTokenHash)
    .execute();
  await trx.deleteFrom('codeChallenges').where('userId', '=', userId).execute();
};
