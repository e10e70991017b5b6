import { cycleOfDay, MINUTE_MS } from '@fitness-benchmark-tracker/rules';
import { useQuery } from '@tanstack/react-query';
import { useReader } from './api';
import { STORED } from './cache';
import { amendMe, ME, useMe, useMeQuery } from './me';
import { defineWrite } from './write';

const QUARTERS = ['quarters'];

// A past quarter hardly changes, and a refresh or a new day asks again in any case.
const FRESH_MS = 5 * MINUTE_MS;

const NOTHING_SET = { division: null, targets: [], goals: [] };

/**
 * `quarterOf(cycleId)` gives a quarter's own `{ division, targets, goals }`, and `listed` has every
 * quarter with a record. It asks the server only while `fetches`, and else uses what is stored.
 */
export const useQuarters = ({ fetches }) => {
  const api = useReader();
  const { cycle, division, targets, goals } = useMe();
  const { data } = useQuery({
    queryKey: QUARTERS,
    queryFn: () => api.get('quarters'),
    meta: STORED,
    staleTime: FRESH_MS,
    enabled: fetches,
  });
  const listed = data?.quarters ?? [];
  const quarterOf = (cycleId) =>
    cycleId === cycle.id
      ? { division, targets, goals }
      : (listed.find((quarter) => quarter.cycleId === cycleId) ?? NOTHING_SET);
  return { listed, quarterOf };
};

export const useQuarter = (cycleId) => {
  const isPast = useMe().cycle.id !== cycleId;
  return useQuarters({ fetches: isPast }).quarterOf(cycleId);
};

/** The query for a quarter's habit and session totals. */
export const useQuarterTotals = (cycleId) => {
  const api = useReader();
  return useQuery({
    queryKey: [...QUARTERS, cycleId],
    queryFn: () => api.get(`quarters/${cycleId}`),
    meta: STORED,
  });
};

/** The newest quarter before this one in which the member tested or kept habits, if any. */
export const useLastQuarterId = () => {
  const { cycle } = useMe();
  const select = ({ scores, habitDays }) =>
    [...scores.map(({ cycleId }) => cycleId), ...habitDays.map(({ date }) => cycleOfDay(date).id)]
      .filter((cycleId) => cycleId < cycle.id)
      .sort()
      .at(-1) ?? null;
  return useMeQuery({ select }).data;
};

/** Sends a change to one quarter. If the cycle has turned, or it is locked, the app catches up. */
export const sendToQuarter = (cache, request) =>
  request.catch((error) => {
    if (['out_of_date', 'division_locked'].includes(error.code)) {
      cache.invalidateQueries({ queryKey: ME });
    }
    throw error;
  });

/** Keeps a confirmed change, unless the cached answer is of another cycle. */
export const amendQuarter = (cache, cycleId, amend) => {
  if (cache.getQueryData(ME).cycle.id === cycleId) amendMe(cache, amend);
  else cache.invalidateQueries({ queryKey: ME });
  cache.invalidateQueries({ queryKey: QUARTERS, exact: true });
};

/** A quarter as the server has it now, also if it has ended since a write was sent. */
export const freshQuarter = async (api, cycleId) =>
  (await api.get('quarters')).quarters.find((each) => each.cycleId === cycleId) ?? NOTHING_SET;

export const useLockDivision = defineWrite('lockDivision', {
  send: ({ api, cache }, choice) => sendToQuarter(cache, api.post('division-choice', choice)),
  keep: ({ cache }, { division }, { cycleId }) =>
    amendQuarter(cache, cycleId, () => ({ division })),
  findOut: async ({ api }, { cycleId, division }) =>
    (await freshQuarter(api, cycleId)).division === division && { division },
});
