import {
  checkBenchmarkWeek,
  checkFilled,
  checkLoad,
  checkNumber,
  entryFor,
  GUIDE_LENGTH,
  movementById,
  SCALING_NOTES_LENGTH,
  targetLimit,
} from '#rules';
import { enforce } from '../http/refuse.js';
import {
  answers,
  day,
  division,
  movementId,
  number,
  object,
  orNull,
  text,
} from '../http/schemas.js';
import { currentCycle, moveBenchmarkWeek, namedCycle } from './calendar.js';
import { changeEntry } from './changes.js';
import { programInCycle } from './content.js';
import { cycle, guide, target } from './schemas.js';

const entryParams = object({ movementId, division });

export const staffProgramRoutes = async (app) => {
  const { db, clock } = app;

  const changeNow = async (coach, params, fields) => {
    const now = clock();
    const fromCycleId = currentCycle(coach, now).id;
    await changeEntry(db, { setFor: coach.facilityId, ...params, fromCycleId, now }, fields);
    const entries = await programInCycle(db, coach.facilityId, fromCycleId);
    return entryFor(entries, params.movementId, params.division);
  };

  app.put(
    '/benchmark-weeks/:cycleId',
    {
      schema: {
        summary: "Move the facility's benchmark week within its cycle",
        params: object({ cycleId: text(64) }),
        body: object({ benchmarkWeekStart: day, benchmarkWeekEnd: day }),
        response: answers({ cycle }),
      },
    },
    async ({ member: { facilityId }, params: { cycleId }, body: week }) => {
      const named = namedCycle(cycleId);
      enforce(checkBenchmarkWeek(named, week));
      await moveBenchmarkWeek(db, { facilityId, cycleId, ...week });
      return { cycle: { ...named, ...week } };
    },
  );

  app.put(
    '/targets/:movementId/:division',
    {
      schema: {
        summary: "Set the facility's own target, load and scaling notes",
        params: entryParams,
        body: object({
          targetValue: number,
          recommendedLoadKg: orNull(number),
          scalingNotes: text(SCALING_NOTES_LENGTH),
        }),
        response: answers({ target }),
      },
    },
    async ({ member, params, body }) => {
      const movement = movementById(params.movementId);
      enforce(
        checkNumber(targetLimit(movement), body.targetValue) ??
          checkLoad(movement, body.recommendedLoadKg),
      );
      return { target: await changeNow(member, params, body) };
    },
  );

  app.put(
    '/guides/:movementId/:division',
    {
      schema: {
        summary: "Set the facility's own guide",
        params: entryParams,
        body: object({ body: text(GUIDE_LENGTH) }),
        response: answers({ guide }),
      },
    },
    async ({ member, params, body: { body } }) => {
      enforce(checkFilled(body, 'the text of the guide'));
      return { guide: await changeNow(member, params, { body }) };
    },
  );
};
