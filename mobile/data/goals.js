import { amendMe, freshMe } from './me';
import { defineWrite, hasFields } from './write';

export const useSetGoal = defineWrite('setGoal', {
  send: ({ api }, { movementId, targetValue }) => api.put(`goals/${movementId}`, { targetValue }),
  keep: ({ cache }, { goal }) =>
    amendMe(cache, ({ goals }) => ({
      goals: [...goals.filter(({ movementId }) => movementId !== goal.movementId), goal],
    })),
  findOut: async ({ cache }, wanted) => {
    const goal = (await freshMe(cache)).goals.find((each) => hasFields(each, wanted));
    return goal && { goal };
  },
});
