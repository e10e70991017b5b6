import { createContext, use, useSyncExternalStore } from 'react';

export const OutboxContext = createContext(null);

export const useOutbox = () => use(OutboxContext);

export const useOutboxState = () => {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.snapshot);
};
