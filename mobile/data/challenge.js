import {
  daysOfCycle,
  newestSessionFirst,
  sessionsWithPending,
} from '@fitness-benchmark-tracker/rules';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMe, useMeQuery } from './me';
import { useOutboxState } from './outbox';
import { useReader } from './api';
import { STORED } from './cache';

export const SESSION_HISTORY = ['sessionHistory'];

const selectSessions = ({ cycleSessions }) => cycleSessions;

const useInCycle = () => {
  const { first, last } = daysOfCycle(useMe().cycle);
  return ({ date }) => date >= first && date <= last;
};

/** This cycle's sessions, the waiting ones included. */
export const useCycleSessions = () => {
  const { data } = useMeQuery({ select: selectSessions });
  return sessionsWithPending(data, useOutboxState().items).filter(useInCycle());
};

/** Every session loaded so far. This cycle's are the ones counted, so list and total agree. */
export const useSessionHistory = () => {
  const api = useReader();
  const isInCycle = useInCycle();
  const current = useCycleSessions();
  const query = useInfiniteQuery({
    queryKey: SESSION_HISTORY,
    queryFn: ({ pageParam }) =>
      api.get('challenge-sessions', pageParam ? { before: pageParam } : undefined),
    meta: STORED,
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
  });
  // By id, since a backdated session is put on the first page until its own is loaded.
  const loaded = new Map(
    query.data?.pages.flatMap((page) => page.sessions).map((session) => [session.id, session]),
  );
  const others = sessionsWithPending([...loaded.values()], useOutboxState().items).filter(
    (session) => !isInCycle(session),
  );
  return {
    query,
    cycleTotal: current.length,
    sessions: [...current, ...others].sort(newestSessionFirst),
  };
};
