import { useSyncExternalStore } from 'react';
import { useSignIn } from '../context/SignInContext';
import { createDraftStore } from '../services/draftStore';

const stores = new WeakMap();

const storeFor = (storage) => {
  if (!stores.has(storage)) stores.set(storage, createDraftStore(storage));
  return stores.get(storage);
};

/** The signed-in member's drafts, to read and change. Using it never causes a render. */
export const useDraftStore = () => storeFor(useSignIn().storage);

/** What `select` picks from the store's snapshot, drawn again only when that changes. */
export const useDraftState = (select) => {
  const store = useDraftStore();
  return useSyncExternalStore(store.subscribe, () => select(store.snapshot()));
};

/** Whether a draft holds a score, and not only a load set up before the test. */
export const hasScore = (draft) => Boolean(draft?.valueText?.trim());

/** How many scores are typed on this phone and not saved, a coach's class included. */
export const useDraftCount = () =>
  useDraftState(({ entries }) => Object.values(entries).filter(hasScore).length);
