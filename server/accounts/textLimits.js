import { HOUR_MS } from '#rules';
import { addToCounter, counter, refuseIfFull, refuseUntil, takeOneBack } from './counters.js';

const TOO_MANY = 'Too many codes have been sent.';

const anHour = (limit) => ({ limit, windowMs: HOUR_MS });

/**
 * The counters that a text goes on. It is taken off them when its code is entered, so a full gym
 * on one Wi-Fi is not slowed. A stranger who asks for resets fills only their own network's count
 * for that phone and purpose, and so blocks neither the member's reset nor their sign-in.
 */
export const textCountersOf = ({ purpose, phone }, networkKey) => [
  counter(anHour(10), phone, 'texts', purpose, networkKey),
  counter(anHour(30), phone, 'texts', purpose),
  counter(anHour(200), null, 'texts', networkKey),
];

export const refuseIfNoTextLeft = (db, counters, now) => refuseIfFull(db, counters, now, TOO_MANY);

/** Counts a text on each counter, or on none of them if one is full. */
export const countOneText = async (db, counters, now) => {
  for (const [index, each] of counters.entries()) {
    const { count, expiresAt } = await addToCounter(db, each, 1, now);
    if (count > each.limit) {
      await takeOneBack(db, counters.slice(0, index + 1));
      refuseUntil(expiresAt, now, TOO_MANY);
    }
  }
};
