import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import { CACHE_PART } from '../constants/storageKeys';
import { CACHE_VERSION, upgradeCache } from './cacheUpgrade';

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

/** As a query's `meta`, keeps it on the phone between launches. Lists of other people never are. */
export const STORED = { isStored: true };

// By default a query whose refresh failed is left out, which would empty the cache while offline.
const isWorthStoring = ({ meta, state }) => state.data !== undefined && Boolean(meta?.isStored);

export const persistenceFor = (storage) => ({
  persister: createAsyncStoragePersister({
    storage,
    key: CACHE_PART,
    throttleTime: 50,
    serialize: (dump) => JSON.stringify({ ...dump, version: CACHE_VERSION }),
    deserialize: (text) => upgradeCache(JSON.parse(text)),
  }),
  maxAge: Infinity,
  dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
});

/** Fetches a query that a screen has used, from now and not by joining a fetch under way. */
export const askAgain = async (cache, queryKey) => {
  await cache.refetchQueries({ queryKey, exact: true }, { throwOnError: true });
  return cache.getQueryData(queryKey);
};

/** Writes a confirmed change into a cached answer, which saves asking for the whole of it again. */
export const amendCache = (cache, queryKey, amend) => {
  // A refresh that began before the change would bring back the state from before it.
  const wasRefreshing = cache.isFetching({ queryKey }) > 0;
  if (wasRefreshing) cache.cancelQueries({ queryKey }, { revert: false, silent: true });
  cache.setQueryData(queryKey, (data) => data && { ...data, ...amend(data) });
  if (wasRefreshing) cache.invalidateQueries({ queryKey });
};
