import { entryFor } from '@fitness-benchmark-tracker/rules';
import { useQuery } from '@tanstack/react-query';
import { useReader } from './api';
import { amendCache, askAgain, STORED } from './cache';
import { amendMe, ME } from './me';
import { defineWrite, hasFields } from './write';

const GUIDES = ['guides'];
const PROGRAM = ['staff', 'program'];

export const useGuides = (options) => {
  const api = useReader();
  return useQuery({ queryKey: GUIDES, queryFn: () => api.get('guides'), meta: STORED, ...options });
};

/** The facility's `{ today, cycles, entries }`, as its staff edit them. */
export const useProgram = () => {
  const api = useReader();
  return useQuery({ queryKey: PROGRAM, queryFn: () => api.get('staff/program') });
};

/** Whether a reset of the `part`, target or guide, from 'now' or 'next' would change anything. */
export const hasOwn = (entry, part, from) =>
  part === 'guide' ? entry.guide.isOwn : entry[from].isOwn || entry.next.isOwn;

const entryPath = ({ movementId, division }) => `staff/program/${movementId}/${division}`;

const entrySteps = (hasLanded) => ({
  keep: ({ cache }, { entry }) => {
    amendCache(cache, PROGRAM, ({ entries }) => {
      const old = entryFor(entries, entry.movementId, entry.division);
      return { entries: entries.map((each) => (each === old ? entry : each)) };
    });
    for (const queryKey of [ME, GUIDES]) cache.invalidateQueries({ queryKey });
  },
  findOut: async ({ cache }, request) => {
    const { entries } = await askAgain(cache, PROGRAM);
    const entry = entryFor(entries, request.movementId, request.division);
    return hasLanded(entry, request) && { entry };
  },
});

/** Takes `{ movementId, division, from, fields }`, where `fields` are only the changed ones. */
export const useChangeEntry = defineWrite('changeEntry', {
  send: ({ api }, { from, fields, ...key }) => api.patch(entryPath(key), { from, ...fields }),
  ...entrySteps((entry, { from, fields }) => hasFields({ ...entry[from], ...entry.guide }, fields)),
});

export const useResetEntry = defineWrite('resetEntry', {
  send: ({ api }, { part, from, ...key }) => api.delete(`${entryPath(key)}/${part}`, { from }),
  ...entrySteps((entry, { part, from }) => !hasOwn(entry, part, from)),
});

const weekSteps = (wantedOf) => ({
  keep: ({ cache }, { cycle }) => {
    const { benchmarkWeekStart, benchmarkWeekEnd } = cycle;
    const moved = (each) =>
      each.id === cycle.id ? { ...each, benchmarkWeekStart, benchmarkWeekEnd } : each;
    amendMe(cache, (me) => ({ cycle: moved(me.cycle), nextCycle: moved(me.nextCycle) }));
    amendCache(cache, PROGRAM, ({ cycles }) => ({
      cycles: cycles.map((each) => (each.id === cycle.id ? cycle : each)),
    }));
  },
  findOut: async ({ cache }, request) => {
    const { cycles } = await askAgain(cache, PROGRAM);
    const cycle = cycles.find(({ id }) => id === request.cycleId);
    return hasFields(cycle, wantedOf(request)) && { cycle };
  },
});

export const useMoveWeek = defineWrite('moveWeek', {
  send: ({ api }, { cycleId, week }) => api.put(`staff/benchmark-weeks/${cycleId}`, week),
  ...weekSteps(({ week }) => week),
});

export const useResetWeek = defineWrite('resetWeek', {
  send: ({ api }, { cycleId }) => api.delete(`staff/benchmark-weeks/${cycleId}`),
  ...weekSteps(() => ({ isOwn: false })),
});
