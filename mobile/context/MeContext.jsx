import { MINUTE_MS } from '@fitness-benchmark-tracker/rules';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useCallback, useEffect } from 'react';
import { ME } from '../constants/queryKeys';
import { onWakeUp } from '../services/wakeUps';
import { broughtForward } from '../utils/broughtForward';
import { useSession } from './SessionContext';
import { phoneDate, useToday } from './TodayContext';

const AWAITING_APPROVAL_MS = 5000;
const REFRESH_MS = 5 * MINUTE_MS;

const MeContext = createContext(null);

/** A view of the one `GET /me` answer. It re-renders only when what `select` picks changes. */
export const useMeQuery = (options) => {
  const { api } = useSession();
  return useQuery({
    queryKey: ME,
    queryFn: async () => ({ ...(await api.get('me')), fetchedOn: phoneDate() }),
    refetchOnMount: false,
    ...options,
  });
};

/** Asks again for whatever is on screen. */
export const useRefresh = () => {
  const cache = useQueryClient();
  return useCallback(() => cache.invalidateQueries(), [cache]);
};

// These two change at every tap, and have hooks of their own.
const withoutDailyRecords = ({ habitDays, cycleSessions, ...me }) => me;

const refetchInterval = ({ state: { data } }) =>
  data?.user.membershipStatus === 'pending' ? AWAITING_APPROVAL_MS : REFRESH_MS;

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
