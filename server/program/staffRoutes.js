import {
  checkFilled,
  checkLoad,
  checkNumber,
  cycleOfDay,
  entryFor,
  GUIDE_LENGTH,
  GUIDE_TEXTS,
  movementById,
  SCALING_NOTES_LENGTH,
  shiftCycle,
  TARGET_FIGURES,
  targetLimit,
} from '#rules';
import { enforce } from '../http/refuse.js';
import {
  answers,
  division,
  listOf,
  movementId,
  number,
  object,
  oneOf,
  orNull,
  string,
  text,
} from '../http/schemas.js';
import { asStaff } from '../staff/rights.js';
import { currentCycle, gymDay } from './calendar.js';
import { changeEntry, resetEntry, startingCycleId } from './changes.js';
import { guide, staffCycle, staffEntry, target } from './schemas.js';
import { staffCycles, staffEntries } from './staffView.js';
import { weekRoutes } from './weekRoutes.js';

const ENTRY = { movementId, division };
const TARGET = {
  targetValue: number,
  recommendedLoadKg: orNull(number),
  scalingNotes: text(SCALING_NOTES_LENGTH),
};
const GUIDE = { body: text(GUIDE_LENGTH) };
const FROM = { from: { ...oneOf(['next', 'now']), default: 'next' } };
const PARTS = { target: TARGET_FIGURES, guide: GUIDE_TEXTS };

const checkFields = (movement, { targetValue, recommendedLoadKg = null, body }) =>
  (targetValue === undefined ? null : checkNumber(targetLimit(movement), targetValue)) ??
  checkLoad(movement, recommendedLoadKg) ??
  (body === undefined ? null : checkFilled(body, 'the text of the guide'));

export const staffProgramRoutes = async (app) => {
  const { db, clock } = app;
  app.register(weekRoutes);

  /** One transaction, so a target never saves without its guide. Gives the entry as it then is. */
  const editEntry = ({ member: coach, params: { movementId, division } }, from, apply) =>
    asStaff(db, coach, async (trx) => {
      const now = clock();
      const cycle = currentCycle(coach, now);
      const fromCycleId = startingCycleId(cycle, from);
      await apply(trx, { setFor: coach.facilityId, movementId, division, fromCycleId, now });
      return entryFor(await staffEntries(trx, coach.facilityId, cycle), movementId, division);
    });

  const change = (request, { from, ...fields }) => {
    enforce(checkFields(movementById(request.params.movementId), fields));
    return editEntry(request, from, (trx, edit) => changeEntry(trx, edit, fields));
  };

  app.get(
    '/program',
    {
      schema: {
        summary: "The facility's targets, guides and weeks, with what is its own marked",
        response: answers({
          today: string,
          cycles: listOf(staffCycle),
          entries: listOf(staffEntry),
        }),
      },
    },
    async ({ member }) => {
      const today = gymDay(member, clock());
      const cycle = cycleOfDay(today);
      return {
        today,
        cycles: await staffCycles(db, member.facilityId, [cycle, shiftCycle(cycle.id, 1)]),
        entries: await staffEntries(db, member.facilityId, cycle),
      };
    },
  );

  app.patch(
    '/program/:movementId/:division',
    {
      schema: {
        summary:
          'Change only the fields sent: target and load from the next cycle or now, words at once',
        params: object(ENTRY),
        body: object({}, { ...TARGET, ...GUIDE, ...FROM }),
        response: answers({ entry: staffEntry }),
      },
    },
    async (request) => ({ entry: await change(request, request.body) }),
  );

  app.delete(
    '/program/:movementId/:division/:part',
    {
      schema: {
        summary: "Go back to the network's target and load, or its guide and scaling notes",
        params: object({ ...ENTRY, part: oneOf(Object.keys(PARTS)) }),
        querystring: object({}, FROM),
        response: answers({ entry: staffEntry }),
      },
    },
    async (request) => {
      const reset = (trx, edit) => resetEntry(trx, edit, PARTS[request.params.part]);
      return { entry: await editEntry(request, request.query.from, reset) };
    },
  );

  const replaceNow = (path, summary, fields, answer) =>
    app.put(
      `${path}/:movementId/:division`,
      {
        schema: { summary, params: object(ENTRY), body: object(fields), response: answers(answer) },
      },
      async (request) => {
        const entry = await change(request, { ...request.body, from: 'now' });
        return { target: entry, guide: entry };
      },
    );

  replaceNow('/targets', "Set the facility's own target, load and scaling notes, now", TARGET, {
    target,
  });
  replaceNow('/guides', "Set the facility's own guide", GUIDE, { guide });
};
