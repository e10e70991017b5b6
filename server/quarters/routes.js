import { divisionName, fullDate } from '#rules';
import { found, refuse } from '../http/refuse.js';
import { answers, division, object } from '../http/schemas.js';
import { currentCycle } from '../program/calendar.js';
import { lockDivision } from './queries.js';

export const quarterRoutes = async (app) => {
  const { db, clock } = app;

  app.post(
    '/division-choice',
    {
      schema: {
        summary: 'Lock a division for this cycle',
        body: object({ division }),
        response: answers({ division }),
      },
    },
    async ({ member, body }) => {
      const now = clock();
      const cycle = currentCycle(member, now);
      const choice = { userId: member.id, cycleId: cycle.id, ...body };
      const locked = found(await lockDivision(db, choice, now));
      if (locked !== body.division) {
        const reason = `${divisionName(locked)} is locked until ${fullDate(cycle.endDate)}.`;
        refuse('division_locked', { reason });
      }
      return { division: locked };
    },
  );
};
