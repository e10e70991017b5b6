import { DRAFTS_PART } from '../constants/storageKeys';

/**
 * What was typed and is not on the server, by key. It changes at once and is written to the phone
 * behind. Its snapshot is `{ entries, isLoaded, isKept }`; `isKept` is false while the phone
 * refuses to store it.
 */
export const createDraftStore = (storage) => {
  let snapshot = { entries: {}, isLoaded: false, isKept: true };
  const listeners = new Set();

  const show = (changes) => {
    snapshot = { ...snapshot, ...changes };
    listeners.forEach((listener) => listener());
  };

  // Writes queue behind this read, so that none replaces what has not been read yet.
  let lastWrite = storage
    .readJson(DRAFTS_PART)
    .catch(() => null)
    .then((stored) =>
      show({ isLoaded: true, ...(stored && { entries: { ...stored, ...snapshot.entries } }) }),
    );

  const write = async () => {
    const isKept = await storage.writeJson(DRAFTS_PART, snapshot.entries).then(
      () => true,
      () => false,
    );
    if (isKept !== snapshot.isKept) show({ isKept });
  };

  const replaceWith = (entries) => {
    show({ entries });
    lastWrite = lastWrite.then(write);
    return lastWrite;
  };

  return {
    snapshot: () => snapshot,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    get: (key) => snapshot.entries[key] ?? null,
    /** Resolves when the phone has stored it, or has failed to. */
    set: (key, draft) => replaceWith({ ...snapshot.entries, [key]: draft }),
    remove: (...keys) => {
      const kept = Object.entries(snapshot.entries).filter(([key]) => !keys.includes(key));
      if (kept.length < Object.keys(snapshot.entries).length) replaceWith(Object.fromEntries(kept));
    },
  };
};
