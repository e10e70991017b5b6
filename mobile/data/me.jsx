import { clockOffset, isVerified, MINUTE_MS } from '@fitness-benchmark-tracker/rules';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useCallback, useDeferredValue, useEffect } from 'react';
import { onWakeUp } from '../services/wakeUps';
import { broughtForward } from '../utils/broughtForward';
import { useReader } from './api';
import { amendCache, askAgain, STORED } from './cache';
import { phoneDate, useToday } from '../context/TodayContext';

export const ME = ['me'];

const WAITING_MS = 5000;
const REFRESH_MS = 5 * MINUTE_MS;

const MeContext = createContext(null);

const fetchMe = async (api) => {
  const askedMs = Date.now();
  const { now, ...me } = await api.get('me');
  return { ...me, fetchedOn: phoneDate(), clockOffsetMs: clockOffset(askedMs, now, Date.now()) };
};

/** A view of the one `GET /me` answer. It re-renders only when what `select` picks changes. */
export const useMeQuery = (options) => {
  const api = useReader();
  return useQuery({
    queryKey: ME,
    queryFn: () => fetchMe(api),
    meta: STORED,
    refetchOnMount: false,
    ...options,
  });
};

/** Writes a confirmed change into the cached answer. `amend(me)` gives the fields to replace. */
export const amendMe = (cache, amend) => amendCache(cache, ME, amend);

/** The server's answer as of now, which the cache keeps too. */
export const freshMe = (cache) => askAgain(cache, ME);

/** Asks again for whatever is on screen. */
export const useRefresh = () => {
  const cache = useQueryClient();
  return useCallback(() => cache.invalidateQueries(), [cache]);
};

// These change at every tap or refresh, and have hooks of their own.
const withoutDailyRecords = ({
  habitDays,
  cycleSessions,
  cycleSessionCount,
  clockOffsetMs,
  ...me
}) => me;

// Someone who waits for a coach, the operator or the server should not have to ask again.
const refetchInterval = ({ state: { data, error } }) =>
  error || (data && !isVerified(data.user)) ? WAITING_MS : REFRESH_MS;

/** Draws `fallback` only when there is no copy from an earlier launch. */
export const MeProvider = ({ fallback, children }) => {
  const { data: me } = useMeQuery({ select: withoutDailyRecords, refetchInterval });
  const refresh = useRefresh();
  const today = useToday();

  useEffect(() => {
    refresh();
    return onWakeUp(refresh);
  }, [refresh, today]);

  return me ? <MeContext value={broughtForward(me, today)}>{children}</MeContext> : fallback;
};

export const useMe = () => use(MeContext);

/** While it `lags`, its children redraw for a change only after the rest has been painted. */
export const LaggingMe = ({ lags, children }) => {
  const me = useMe();
  const deferred = useDeferredValue(me);
  return <MeContext value={lags ? deferred : me}>{children}</MeContext>;
};
