import {
  cycleById,
  cycleOfDay,
  daysOfCycle,
  newestSessionFirst,
  sessionsWithPending,
} from '@fitness-benchmark-tracker/rules';
import { useInfiniteQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useReader } from './api';
import { STORED } from './cache';
import { useMe, useMeQuery } from './me';
import { useOutboxState, useOutboxTools } from './outbox';
import { defineWrite } from './write';

export const SESSION_HISTORY = ['sessionHistory'];

const ROWS_AT_A_TIME = 20;

const isDuring = (cycleId) => {
  const { first, last } = daysOfCycle(cycleById(cycleId));
  return ({ date }) => date >= first && date <= last;
};

export const sessionsOfCycle = (sessions, cycleId) => sessions.filter(isDuring(cycleId));

/** `GET /me` counts all of its cycle's sessions, but lists only the newest. */
export const unlistedSessionCount = ({ cycle, cycleSessions, cycleSessionCount }) =>
  cycleSessionCount - sessionsOfCycle(cycleSessions, cycle.id).length;

const selectSessions = (me) => ({
  listed: me.cycleSessions,
  unlistedIn: { [me.cycle.id]: unlistedSessionCount(me) },
});

const useCycleSessions = () => {
  const { cycle } = useMe();
  const { listed, unlistedIn } = useMeQuery({ select: selectSessions }).data;
  const { items } = useOutboxState();
  const unlisted = unlistedIn[cycle.id] ?? 0;
  const total = sessionsOfCycle(sessionsWithPending(listed, items), cycle.id).length + unlisted;
  return { cycleId: cycle.id, listed, isWhole: unlisted === 0, total, items };
};

/** This cycle's total, the waiting sessions included. */
export const useCycleSessionCount = () => useCycleSessions().total;

const useHistoryPages = () => {
  const api = useReader();
  return useInfiniteQuery({
    queryKey: SESSION_HISTORY,
    queryFn: ({ pageParam }) =>
      api.get('challenge-sessions', pageParam ? { before: pageParam } : undefined),
    meta: STORED,
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
  });
};

/**
 * The newest sessions in `groups` of `{ cycleId, sessions, count }`. An earlier cycle has no count
 * until all of it has loaded.
 */
export const useSessionHistory = () => {
  const current = useCycleSessions();
  const { data, error, isFetching, isFetchingNextPage, refetch, fetchNextPage } = useHistoryPages();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);

  const paged = data?.pages.flatMap((page) => page.sessions) ?? [];
  const next = data?.pages.at(-1).next;
  // This cycle's rows are the very ones that were counted, so that the list and the total agree.
  const isCurrent = isDuring(current.cycleId);
  const others = current.isWhole ? paged.filter((session) => !isCurrent(session)) : paged;
  const byId = new Map([...others, ...current.listed].map((session) => [session.id, session]));
  const sessions = sessionsWithPending([...byId.values()], current.items).sort(newestSessionFirst);

  const groupOf = (cycleId) => {
    // A page's `next` starts with the date of its last session.
    const isLoaded = next === null || next < daysOfCycle(cycleById(cycleId)).first;
    const count = isLoaded ? sessionsOfCycle(sessions, cycleId).length : null;
    return {
      cycleId,
      sessions: sessionsOfCycle(sessions.slice(0, shown), cycleId),
      count: cycleId === current.cycleId ? current.total : count,
    };
  };
  const cycleIds = new Set(sessions.slice(0, shown).map(({ date }) => cycleOfDay(date).id));

  const showMore = async () => {
    const isShort = Boolean(next) && paged.length < shown + ROWS_AT_A_TIME;
    if (isShort && (await fetchNextPage()).isError && sessions.length <= shown) return;
    setShown(shown + ROWS_AT_A_TIME);
  };

  return {
    groups: [...cycleIds].map(groupOf),
    total: current.total,
    includes: (id) => sessions.some((session) => session.id === id),
    isDeleting: current.items.some(({ kind }) => kind === 'sessionDelete'),
    isFetching,
    isFetchingMore: isFetchingNextPage,
    error,
    retry: () => refetch(),
    showMore: sessions.length > shown || next ? showMore : null,
  };
};

export const useLogSession = defineWrite('logSession', {
  useTools: useOutboxTools,
  prepare: (fields) => ({ ...fields, id: randomUUID(), createdAt: new Date().toISOString() }),
  send: async ({ outbox }, session) => {
    await outbox.add(() => ({ kind: 'session', id: session.id, session }));
    return { session };
  },
});

export const useDeleteSession = defineWrite('deleteSession', {
  useTools: useOutboxTools,
  send: ({ outbox }, { id }) => outbox.add(() => ({ kind: 'sessionDelete', id })),
});
