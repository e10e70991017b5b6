import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { createOutbox } from '../services/outbox';
import { deliver } from '../services/outboxDelivery';
import { onWakeUp } from '../services/wakeUps';
import { useSession } from './SessionContext';

const OutboxContext = createContext(null);

export const OutboxProvider = ({ children }) => {
  const { api, storage } = useSession();
  const cache = useQueryClient();
  const [outbox] = useState(() =>
    createOutbox({ storage, send: (item) => deliver(api, cache, item) }),
  );
  const [opening, setOpening] = useState(null);

  useEffect(() => {
    outbox.start().then(
      () => setOpening({}),
      (error) => setOpening({ error }),
    );
    const stopListening = onWakeUp(outbox.flush);
    return () => {
      stopListening();
      outbox.stop();
    };
  }, [outbox]);

  // Carrying on with an empty queue would write over the one that could not be read.
  if (opening?.error) throw opening.error;
  return opening && <OutboxContext value={outbox}>{children}</OutboxContext>;
};

export const useOutbox = () => use(OutboxContext);

export const useOutboxState = () => {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.snapshot);
};
