import { countText, MINUTE_MS } from '#rules';
import { refuse } from '../http/refuse.js';
import { addToCounter, counterKey } from './counters.js';

const WRONG_GUESSES = 5;
const LOCK_MS = 15 * MINUTE_MS;

/** A sign-up has no account yet, so its guesses count against the phone that it claims. */
export const lockKey = ({ userId, phone }) => counterKey('lock', userId ?? phone);

export const refuseUntil = (lockedUntil, now, cause = 'Too many attempts.') => {
  const wait = countText(Math.ceil((Date.parse(lockedUntil) - now) / MINUTE_MS), 'minute');
  refuse('too_many_attempts', { reason: `${cause} Wait ${wait}, then try again.`, lockedUntil });
};

/**
 * Gives the verdict on a guess. Right and wrong guesses pass through the same statement, so of
 * any number sent at once, only those ahead of the fifth wrong one learn anything.
 */
export const judgeGuess = async (db, key, now, { isRight, wrongCode }) => {
  const step = isRight ? 0 : 1;
  const { count, expiresAt } = await addToCounter(db, {
    key,
    step,
    limit: WRONG_GUESSES,
    windowMs: LOCK_MS,
    now,
  });
  if (count - step >= WRONG_GUESSES) refuseUntil(expiresAt, now);
  if (!isRight) refuse(wrongCode, count === WRONG_GUESSES && { lockedUntil: expiresAt });
};

export const refuseIfLocked = (db, key, now) => judgeGuess(db, key, now, { isRight: true });
