import { enforceRoomFor, nextStamp, withItem, withoutItem } from '@fitness-benchmark-tracker/rules';
import { OUTBOX_PART } from '../constants/storageKeys';
import { isOutOfReach } from './api';
import { backOffMs } from './wakeUps';

// Lets the screen paint first, and lets a run of quick taps go as one request.
const SEND_AFTER_MS = 150;

const EMPTY = { items: [], refused: [], lastStamp: null };

const isForLater = (error) => isOutOfReach(error) || error.code === 'signed_out';

const sameAs = (sent) => (item) => JSON.stringify(item) === JSON.stringify(sent);

/**
 * The stored queue of edits. `send(item)` delivers one. An item leaves only when the server takes
 * it, or refuses it outright; a refused one is set aside for the member to retry or discard.
 * Edits are stamped by `now()`.
 */
export const createOutbox = ({ storage, send, now }) => {
  const listeners = new Set();
  let state = null;
  let lastChange = Promise.resolve();
  let isRunning = false;
  let isSending = false;
  let failures = 0;
  let timer;

  // One at a time, and each from storage, which a second browser tab may have added to.
  const change = (apply) => {
    const done = lastChange.then(async () => {
      const stored = (await storage.readJson(OUTBOX_PART)) ?? EMPTY;
      const changes = apply(stored);
      if (changes) await storage.writeJson(OUTBOX_PART, { ...stored, ...changes });
      state = { ...stored, ...changes };
      listeners.forEach((listener) => listener());
    });
    lastChange = done.catch(() => {});
    return done;
  };

  const sendFirst = async () => {
    const [item] = state.items;
    const refusals = [];
    try {
      await send(item);
    } catch (error) {
      if (isForLater(error)) throw error;
      refusals.push({ item, reason: error.message });
    }
    await change(({ items, refused }) => {
      const unchanged = items.find(sameAs(item));
      // One that was edited on the way goes again, and is judged then.
      return (
        unchanged && { items: withoutItem(items, unchanged), refused: [...refused, ...refusals] }
      );
    });
  };

  const flush = async () => {
    if (isSending || !state) return;
    isSending = true;
    clearTimeout(timer);
    try {
      while (isRunning && state.items.length > 0) await sendFirst();
      failures = 0;
    } catch {
      flushAfter(backOffMs(failures++));
    } finally {
      isSending = false;
    }
  };

  const flushAfter = (waitMs) => {
    clearTimeout(timer);
    if (isRunning) timer = setTimeout(flush, waitMs);
  };

  const changeAndFlush = async (apply) => {
    await change(apply);
    flushAfter(SEND_AFTER_MS);
  };

  return {
    flush,
    snapshot: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    start: () => {
      isRunning = true;
      return changeAndFlush(() => null);
    },
    stop: () => {
      isRunning = false;
      clearTimeout(timer);
    },

    /**
     * Resolves once the item is stored. `makeItem(items, stampAfter)` sees every earlier edit, so
     * two quick taps add up; `stampAfter(stamp)` gives a time later than that stamp and our last.
     */
    add: (makeItem) =>
      changeAndFlush(({ items, refused, lastStamp }) => {
        // With nothing left to follow, a stamp from a clock that was once wrong is forgotten.
        let stamp = items.length + refused.length > 0 ? lastStamp : null;
        const stampAfter = (seen) =>
          (stamp = nextStamp(now(), seen > (stamp ?? '') ? seen : stamp));
        const item = makeItem(items, stampAfter);
        if (!item) return null;
        enforceRoomFor(items, item);
        return { items: withItem(items, item), lastStamp: stamp };
      }),

    // Refused items go first, so that a later edit to the same day still wins.
    retryRefused: () =>
      changeAndFlush(({ items, refused }) => ({
        items: [...refused.map(({ item }) => item), ...items].reduce(withItem, []),
        refused: [],
      })),
    discardRefused: () => change(() => ({ refused: [] })),
  };
};
