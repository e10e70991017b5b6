import { cycleOfDay, MOVEMENTS } from '#rules';
import { answers, boolean, listOf, movementId, object, string } from '../http/schemas.js';
import { readingDay } from './calendar.js';
import { programInCycle } from './content.js';
import { NETWORK_PROGRAM } from './networkProgram.js';
import { guide, target } from './schemas.js';

const movement = object({
  id: movementId,
  name: string,
  unit: string,
  weighted: boolean,
  description: string,
  standards: listOf(string),
});

const movements = MOVEMENTS.map((each) => ({ ...each, ...NETWORK_PROGRAM[each.id] }));

export const programRoutes = async (app) => {
  app.get(
    '/guides',
    {
      config: { access: 'account' },
      schema: {
        summary: "The four movements, with the facility's guides and targets",
        response: answers({
          movements: listOf(movement),
          guides: listOf(guide),
          targets: listOf(target),
        }),
      },
    },
    async ({ member }) => {
      const { id } = cycleOfDay(readingDay(member, app.clock()));
      const entries = await programInCycle(app.db, member.facilityId, id);
      return { movements, guides: entries, targets: entries };
    },
  );
};
