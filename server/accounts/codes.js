import { randomUUID } from 'node:crypto';
import { cleanCode, MINUTE_MS, PRODUCT_NAME } from '#rules';
import { upsert } from '../database/conflicts.js';
import { networkOf } from '../http/network.js';
import { refuse } from '../http/refuse.js';
import { instant } from '../time.js';
import { takeOneBack } from './counters.js';
import { forgetMistakes, judgeGuess, locksOf, refuseIfLocked } from './lock.js';
import { fingerprint, hashPassword, keyedHash } from './secrets.js';
import { countOneText, textCountersOf } from './textLimits.js';
import { holdUser, userById } from './users.js';

// An open code is a row of "codeChallenges". The API calls its id `challengeId`.

const CODE_MINUTES = 10;
const REMEMBERED_CODES = 10;
const SAME_RECIPIENT = ['purpose', 'userId', 'phone', 'signInVersion'];

const openCodeBy = (db, codeId, now) =>
  db
    .selectFrom('codeChallenges')
    .selectAll()
    .where('hash', '=', fingerprint(codeId))
    .where('expiresAt', '>', instant(now))
    .executeTakeFirst();

/** Every code that was texted under one id, newest first. */
const codesOf = ({ codeHash, expiresAt, earlierCodes }) => [
  { codeHash, expiresAt },
  ...JSON.parse(earlierCodes),
];

const saveCode = async (db, { codeId, code, ...row }, now) => {
  const before = await openCodeBy(db, codeId, now);
  // A code that went to one phone must never open another's account.
  const isResent = before && SAME_RECIPIENT.every((field) => before[field] === row[field]);
  await upsert(db, 'codeChallenges', ['hash'], {
    ...row,
    hash: fingerprint(codeId),
    codeHash: keyedHash(codeId, code),
    earlierCodes: JSON.stringify(isResent ? codesOf(before).slice(0, REMEMBERED_CODES) : []),
    expiresAt: instant(now + CODE_MINUTES * MINUTE_MS),
  });
};

/**
 * Texts a code for `purpose` to the phone of `account`, which has no id in a sign-up, and gives the
 * id that the code must come back with. `newPassword` is hashed only once every limit is passed.
 */
export const sendCode = async (app, request, { purpose, account, newPassword }) => {
  const { db, codeSender, about } = app;
  const now = app.clock();
  const { id: userId = null, email, phone, signInVersion = 0 } = account;
  const network = networkOf(request);
  const textAddressKey = fingerprint(network);
  const counters = textCountersOf({ purpose, phone }, textAddressKey);
  await refuseIfLocked(db, locksOf({ userId, phone }, network), now);
  await countOneText(db, counters, now);

  const passwordHash = newPassword ? await hashPassword(newPassword) : null;
  const codeId = request.body.challengeId ?? randomUUID();
  const code = codeSender.newCode();
  const row = { purpose, userId, email, phone, signInVersion, passwordHash, textAddressKey };
  const save = () => saveCode(db, { ...row, codeId, code }, now);

  const sender = about.gymName ?? PRODUCT_NAME;
  const text = `${code} is your ${sender} code. It lasts ${CODE_MINUTES} minutes.`;
  try {
    if (!account.reviewCodeHash) await codeSender.send(phone, text);
  } catch (error) {
    request.log.error({ cause: error.message }, 'text not sent');
    await (error.mayBeDelivered ? save() : takeOneBack(db, counters));
    refuse('text_failed');
  }
  await save();
  return codeId;
};

/** The open code that the request names, which must be for one of `purposes`. */
export const findOpenCode = async ({ db, clock }, request, purposes) => {
  const open = await openCodeBy(db, request.body.challengeId, clock());
  if (!purposes.includes(open?.purpose)) refuse('expired_code');
  return { ...open, locks: locksOf(open, networkOf(request)) };
};

/**
 * Texts can arrive out of order, so the last two codes work. Each one that works betters a
 * guesser's odds, so an older one is only explained. Neither counts as a wrong guess.
 */
export const judgeCode = async ({ db, clock }, open, { challengeId: codeId, code: typed }) => {
  const now = clock();
  const code = cleanCode(typed);
  const codes = codesOf(open);
  const age = codes.findIndex(({ codeHash }) => codeHash === keyedHash(codeId, code));
  const user = open.userId && (await userById(db, open.userId));
  const isReviewers = user?.reviewCodeHash === keyedHash(open.userId ?? '', code);
  const isRight = age >= 0 || isReviewers;
  await judgeGuess(db, open.locks, now, { isRight, wrongCode: 'wrong_code' });
  if (!isReviewers && (age > 1 || codes[age].expiresAt <= instant(now))) {
    refuse('expired_code', { reason: 'That code is from an earlier text. Use the newest one.' });
  }
};

/**
 * The first step of a transaction that acts on a right code. Of several that carry it, one goes on,
 * and only if the account's phone and password are still those that the code was sent for.
 */
export const spendCode = async (trx, open) => {
  const user = open.userId && (await holdUser(trx, open.userId));
  if (open.userId && user?.signInVersion !== open.signInVersion) refuse('expired_code');
  const { numDeletedRows } = await trx
    .deleteFrom('codeChallenges')
    .where('hash', '=', open.hash)
    .executeTakeFirst();
  if (numDeletedRows === 0n) refuse('expired_code');
  await forgetMistakes(trx, open.locks);
  await takeOneBack(trx, textCountersOf(open, open.textAddressKey));
};

/** A request that is sent again finds its code spent, and gets the answer that it got at first. */
export const orEarlierAnswer = (attempt, findEarlier) =>
  attempt.catch(async (error) => {
    const earlier = error.code === 'expired_code' && (await findEarlier());
    if (earlier) return earlier;
    throw error;
  });
