import { amendQuarter, freshQuarter, sendToQuarter } from './quarters';
import { defineWrite, hasFields } from './write';

// Each write names its cycle, so that one sent as the cycle turns is refused and not misplaced.

const replaceGoals = (cache, cycleId, movementIds, saved) =>
  amendQuarter(cache, cycleId, ({ goals }) => ({
    goals: [...goals.filter(({ movementId }) => !movementIds.includes(movementId)), ...saved],
  }));

/** `run({ cycleId, goals })`, each goal `{ movementId, targetValue }`. */
export const useSetGoals = defineWrite('setGoals', {
  send: ({ api, cache }, request) => sendToQuarter(cache, api.put('goals', request)),
  keep: ({ cache }, { goals }, { cycleId }) =>
    replaceGoals(
      cache,
      cycleId,
      goals.map(({ movementId }) => movementId),
      goals,
    ),
  findOut: async ({ api }, request) => {
    const stored = (await freshQuarter(api, request.cycleId)).goals;
    const goals = request.goals.map((wanted) => stored.find((goal) => hasFields(goal, wanted)));
    return goals.every(Boolean) && { goals };
  },
});

export const useRemoveGoal = defineWrite('removeGoal', {
  send: ({ api, cache }, { cycleId, movementId }) =>
    sendToQuarter(cache, api.delete(`goals/${movementId}`, { cycleId })),
  keep: ({ cache }, _, { cycleId, movementId }) => replaceGoals(cache, cycleId, [movementId], []),
  findOut: async ({ api }, { cycleId, movementId }) =>
    (await freshQuarter(api, cycleId)).goals.every((goal) => goal.movementId !== movementId),
});
