import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createOutbox } from '../services/outbox';
import { OutboxContext } from './outbox';
import { deliver } from './outboxDelivery';
import { onWakeUp } from '../services/wakeUps';
import { useSignIn } from '../context/SignInContext';
import { useApi } from './api';

export const OutboxProvider = ({ children }) => {
  const api = useApi();
  const { storage } = useSignIn();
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
