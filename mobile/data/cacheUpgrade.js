// The stored cache is React Query's dump with a `version`, which the first release left out. Each
// step takes the dump's queries from one version to the next, and never changes once released.

const meInVersion2 = (me) => ({
  ...me,
  clockOffsetMs: 0,
  cycleSessionCount: me.cycleSessions.length,
  habitDays: me.habitDays.map((day) => ({ filledMl: 0, ...day })),
  user: { name: null, wasRemoved: false, ...me.user },
  settings: { loadUnit: null, ...me.settings },
  scores: me.scores.map((score) => ({ enteredBy: 'member', isUnseen: false, ...score })),
});

const toVersion2 = (query) => ({
  ...query,
  meta: { isStored: true },
  state: {
    ...query.state,
    data: query.queryKey[0] === 'me' ? meInVersion2(query.state.data) : query.state.data,
  },
});

const STEPS = [toVersion2];

export const CACHE_VERSION = STEPS.length + 1;

export const upgradeCache = ({ version = 1, ...dump }) => {
  const queries = STEPS.slice(version - 1).reduce(
    (upgraded, step) => upgraded.map(step),
    dump.clientState.queries,
  );
  return { ...dump, clientState: { ...dump.clientState, queries } };
};
