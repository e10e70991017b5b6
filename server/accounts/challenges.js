import { randomUUID } from 'node:crypto';
import { cleanCode, HOUR_MS, MINUTE_MS } from '#rules';
import { networkOf } from '../http/network.js';
import { refuse } from '../http/refuse.js';
import { instant } from '../time.js';
import { addToCounter, clearCounters, counterKey, takeOneBack } from './counters.js';
import { judgeGuess, lockKey, refuseIfLocked, refuseUntil } from './lock.js';
import { fingerprint, hashCode } from './secrets.js';

const CODE_MINUTES = 10;
export const PURPOSES = ['signup', 'signin', 'reset'];

// Only texts whose code is never entered count, so a full gym on one Wi-Fi is not slowed.
const UNANSWERED_TEXTS = { phone: 10, address: 200 };

// Counted by purpose, so that a stranger who asks for resets cannot block the member's sign-in.
export const textsKey = ({ purpose, phone }) => counterKey('texts', purpose, phone);

/** Counts a text against each `[key, limit]`, or against none of them if one is full. */
const countText = async (db, limits, now) => {
  const counted = [];
  for (const [key, limit] of limits) {
    const { count, expiresAt } = await addToCounter(db, {
      key,
      step: 1,
      limit,
      windowMs: HOUR_MS,
      now,
    });
    counted.push(key);
    if (count > limit) {
      await takeOneBack(db, counted);
      refuseUntil(expiresAt, now, 'Too many codes have been sent.');
    }
  }
};

/** Texts a code to `challenge.phone`, and returns the id that the code must come back with. */
export const startChallenge = async ({ db, clock, codeSender }, request, challenge) => {
  const now = clock();
  const textAddressKey = counterKey('texts', networkOf(request));
  await refuseIfLocked(db, lockKey(challenge), now);
  const limits = [
    [textsKey(challenge), UNANSWERED_TEXTS.phone],
    [textAddressKey, UNANSWERED_TEXTS.address],
  ];
  await countText(db, limits, now);

  const challengeId = randomUUID();
  const code = codeSender.newCode();
  await db
    .insertInto('codeChallenges')
    .values({
      ...challenge,
      hash: fingerprint(challengeId),
      codeHash: hashCode(challengeId, code),
      textAddressKey,
      expiresAt: instant(now + CODE_MINUTES * MINUTE_MS),
    })
    .execute();

  try {
    const text = `${code} is your Fitness Benchmark Tracker code. It lasts ${CODE_MINUTES} minutes.`;
    await codeSender.send(challenge.phone, text);
  } catch (error) {
    request.log.error({ cause: error.message }, 'text not sent');
    await takeOneBack(db, [textsKey(challenge), textAddressKey]);
    refuse('text_failed');
  }
  return { challengeId };
};

export const findChallenge = async (db, challengeId, now) =>
  (await db
    .selectFrom('codeChallenges')
    .selectAll()
    .where('hash', '=', fingerprint(challengeId))
    .where('expiresAt', '>', instant(now))
    .executeTakeFirst()) ?? refuse('expired_code');

export const judgeCode = (db, challenge, { challengeId, code }, now) =>
  judgeGuess(db, lockKey(challenge), now, {
    isRight: hashCode(challengeId, cleanCode(code)) === challenge.codeHash,
    wrongCode: 'wrong_code',
  });

/** Of several requests that carry the right code, only the one that removes the row goes on. */
export const spendChallenge = async (db, challenge) => {
  const { numDeletedRows } = await db
    .deleteFrom('codeChallenges')
    .where('hash', '=', challenge.hash)
    .executeTakeFirst();
  if (numDeletedRows === 0n) refuse('expired_code');
  await clearCounters(db, [lockKey(challenge), textsKey(challenge)]);
  await takeOneBack(db, [challenge.textAddressKey]);
};
