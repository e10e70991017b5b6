import { divisionName, fullDate } from '#rules';
import { found, refuse } from '../http/refuse.js';
import { answers, division, listOf, object, uuid } from '../http/schemas.js';
import { currentCycle, gymDay, namedCycle } from '../program/calendar.js';
import { cycleMeant } from './cycleMeant.js';
import { quartersOf, totalsOf } from './history.js';
import { lockDivision } from './queries.js';
import { quarter, totalsFields } from './schemas.js';

export const quarterRoutes = async (app) => {
  const { db, clock } = app;

  app.post(
    '/division-choice',
    {
      schema: {
        summary: 'Lock a division for this cycle',
        body: object({ division }, { cycleId: uuid }),
        response: answers({ division }),
      },
    },
    async ({ member, body }) => {
      const now = clock();
      const cycle = cycleMeant(member, body.cycleId, now);
      const choice = { userId: member.id, cycleId: cycle.id, division: body.division };
      const locked = found(await lockDivision(db, choice, now));
      if (locked !== body.division) {
        const reason = `${divisionName(locked)} is locked until ${fullDate(cycle.endDate)}.`;
        refuse('division_locked', { reason });
      }
      return { division: locked };
    },
  );

  app.get(
    '/quarters',
    {
      schema: {
        summary:
          'Each quarter that holds a record, newest first, with its division, targets and goals',
        response: answers({ quarters: listOf(quarter) }),
      },
    },
    async ({ member }) => ({
      quarters: await quartersOf(db, member, currentCycle(member, clock()).id),
    }),
  );

  app.get(
    '/quarters/:cycleId',
    {
      schema: {
        summary: "A quarter's days so far, on how many each habit was done, and its sessions",
        params: object({ cycleId: uuid }),
        response: answers(totalsFields),
      },
    },
    ({ member, params }) =>
      totalsOf(db, member.id, namedCycle(params.cycleId), gymDay(member, clock())),
  );
};
