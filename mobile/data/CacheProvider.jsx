import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { createCache, persistenceFor } from './cache';
import { useSignIn } from '../context/SignInContext';

const WhenRestored = ({ children }) => (useIsRestoring() ? null : children);

/** The signed-in member's server data, restored from the last launch before anything draws. */
export const CacheProvider = ({ children }) => {
  const { storage } = useSignIn();
  const [cache] = useState(createCache);
  const [persistence] = useState(() => persistenceFor(storage));
  return (
    <PersistQueryClientProvider client={cache} persistOptions={persistence}>
      <WhenRestored>{children}</WhenRestored>
    </PersistQueryClientProvider>
  );
};
