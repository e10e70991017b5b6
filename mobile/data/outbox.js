import { createContext, use, useSyncExternalStore } from 'react';

export const OutboxContext = createContext(null);

export const useOutbox = () => use(OutboxContext);

export const useOutboxState = () => {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.snapshot);
};

/** The `useTools` of a write that is queued. It counts as saved once it is stored on the phone. */
export const useOutboxTools = () => ({ outbox: useOutbox() });
