import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createOutbox } from '../services/outbox';
import { ME, useMeQuery } from './me';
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
    createOutbox({
      storage,
      send: (item) => deliver(api, cache, item),
      // The server's time, so that the edits of two phones compare however their clocks are set.
      now: () => Date.now() + cache.getQueryData(ME).clockOffsetMs,
    }),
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

  // The queue may be a minute into its back-off when the server is seen to be back.
  const { isError } = useMeQuery();
  useEffect(() => {
    if (!isError) outbox.flush();
  }, [outbox, isError]);

  // Carrying on with an empty queue would write over the one that could not be read.
  if (opening?.error) throw opening.error;
  return opening && <OutboxContext value={outbox}>{children}</OutboxContext>;
};
