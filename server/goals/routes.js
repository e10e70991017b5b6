import { checkNumber, movementById, MOVEMENTS, scoreLimit } from '#rules';
import { enforce, refuse } from '../http/refuse.js';
import { answers, listOf, movementId, number, object, uuid } from '../http/schemas.js';
import { cycleMeant } from '../quarters/cycleMeant.js';
import { removeGoal, setGoals } from './queries.js';
import { goal } from './schemas.js';

const checkGoal = ({ movementId: id, targetValue }) =>
  checkNumber(scoreLimit(movementById(id)), targetValue);

export const goalRoutes = async (app) => {
  const { db, clock } = app;

  const quarterOf = (member, cycleId) => ({
    userId: member.id,
    cycleId: cycleMeant(member, cycleId, clock()).id,
  });

  const save = (member, cycleId, goals) => {
    for (const each of goals) enforce(checkGoal(each));
    if (new Set(goals.map((each) => each.movementId)).size < goals.length) {
      refuse('invalid_input', { reason: 'Each movement takes one goal.' });
    }
    return setGoals(db, quarterOf(member, cycleId), goals);
  };

  app.put(
    '/goals/:movementId',
    {
      schema: {
        summary: "Set this cycle's goal for a movement",
        params: object({ movementId }),
        body: object({ targetValue: number }, { cycleId: uuid }),
        response: answers({ goal }),
      },
    },
    async ({ member, params, body: { cycleId, targetValue } }) => {
      const [saved] = await save(member, cycleId, [{ ...params, targetValue }]);
      return { goal: saved };
    },
  );

  const someGoals = {
    ...listOf(object({ movementId, targetValue: number })),
    minItems: 1,
    maxItems: MOVEMENTS.length,
  };

  app.put(
    '/goals',
    {
      schema: {
        summary: "Set several of this cycle's goals, all or none",
        body: object({ goals: someGoals }, { cycleId: uuid }),
        response: answers({ goals: listOf(goal) }),
      },
    },
    async ({ member, body }) => ({ goals: await save(member, body.cycleId, body.goals) }),
  );

  app.delete(
    '/goals/:movementId',
    {
      schema: {
        summary: "Remove this cycle's goal for a movement, if there is one",
        params: object({ movementId }),
        querystring: object({}, { cycleId: uuid }),
        response: answers(),
      },
    },
    async ({ member, params, query }) => {
      await removeGoal(db, quarterOf(member, query.cycleId), params.movementId);
      return {};
    },
  );
};
