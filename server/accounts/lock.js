import { HOUR_MS, MINUTE_MS } from '#rules';
import { refuse } from '../http/refuse.js';
import {
  addToCounter,
  clearCounter,
  counter,
  refuseIfFull,
  refuseUntil,
  waitText,
} from './counters.js';

const FROM_ONE_NETWORK = { limit: 5, windowMs: 15 * MINUTE_MS };
// Twice what one network can guess in an hour, so a lone guesser never shuts the owner out.
const FROM_EVERYWHERE = { limit: 50, windowMs: HOUR_MS };

const TOO_MANY = 'Too many attempts.';
const WRONG = { wrong_password: 'That password is wrong.', wrong_code: 'That code is wrong.' };

/**
 * The counters that a guess from `network` goes on: the guesser's, then the account's ceiling.
 * A sign-up has no account yet, so its guesses count against the phone that it claims.
 */
export const locksOf = ({ userId, phone }, network) => [
  counter(FROM_ONE_NETWORK, userId ?? phone, 'guesses', network),
  counter(FROM_EVERYWHERE, userId ?? phone, 'guesses'),
];

export const refuseIfLocked = (db, locks, now) => refuseIfFull(db, locks, now, TOO_MANY);

/**
 * Gives the verdict on a guess. Right and wrong guesses pass through the same statements, so of
 * any number sent at once, only those ahead of the last wrong one allowed learn anything.
 */
export const judgeGuess = async (db, locks, now, { isRight, wrongCode }) => {
  const step = isRight ? 0 : 1;
  let lockedUntil;
  for (const lock of locks) {
    const { count, expiresAt } = await addToCounter(db, lock, step, now);
    if (count - step >= lock.limit) refuseUntil(expiresAt, now, TOO_MANY);
    if (count === lock.limit) lockedUntil = expiresAt;
  }
  if (isRight) return;
  if (!lockedUntil) refuse(wrongCode);
  refuse(wrongCode, { reason: `${WRONG[wrongCode]} ${waitText(lockedUntil, now)}`, lockedUntil });
};

/** The ceiling stays, or each of the owner's sign-ins would hand a guesser a fresh allowance. */
export const forgetMistakes = (db, [guessersLock]) => clearCounter(db, guessersLock);
