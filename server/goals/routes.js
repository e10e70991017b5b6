import { checkNumber, movementById, scoreLimit } from '#rules';
import { enforce } from '../http/refuse.js';
import { answers, movementId, number, object } from '../http/schemas.js';
import { currentCycle } from '../program/calendar.js';
import { setGoal } from './queries.js';
import { goal } from './schemas.js';

export const goalRoutes = async (app) => {
  app.put(
    '/goals/:movementId',
    {
      schema: {
        summary: "Set this cycle's goal for a movement",
        params: object({ movementId }),
        body: object({ targetValue: number }),
        response: answers({ goal }),
      },
    },
    async ({ member, params, body }) => {
      enforce(checkNumber(scoreLimit(movementById(params.movementId)), body.targetValue));
      const cycleId = currentCycle(member, app.clock()).id;
      return { goal: await setGoal(app.db, { userId: member.id, cycleId, ...params, ...body }) };
    },
  );
};
