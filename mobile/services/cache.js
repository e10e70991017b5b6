import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import { STORED_QUERIES } from '../constants/queryKeys';
import { CACHE_PART } from '../constants/storageKeys';

// The default is a timer, which lets a screen draw once between a save and its data.
notifyManager.setScheduler(queueMicrotask);

// ky does the retrying, and a call made offline should fail and say so, not wait in silence.
export const createCache = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
    },
  });

// By default a query whose refresh failed is left out, which would empty the cache while offline.
const isWorthStoring = ({ queryKey, state }) =>
  state.data !== undefined && STORED_QUERIES.some(([name]) => name === queryKey[0]);

export const persistenceFor = (storage) => ({
  persister: createAsyncStoragePersister({ storage, key: CACHE_PART, throttleTime: 50 }),
  maxAge: Infinity,
  dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
});

/** Writes a confirmed change into a cached answer, which saves asking for the whole of it again. */
export const amendCache = (cache, queryKey, amend) => {
  // A refresh that began before the change would bring back the state from before it.
  const wasRefreshing = cache.isFetching({ queryKey }) > 0;
  if (wasRefreshing) cache.cancelQueries({ queryKey }, { revert: false, silent: true });
  cache.setQueryData(queryKey, (data) => data && { ...data, ...amend(data) });
  if (wasRefreshing) cache.invalidateQueries({ queryKey });
};
