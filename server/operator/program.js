import { cycleById, cycleOfDay, shiftCycle } from '#rules';
import { atomically, upsert } from '../database/conflicts.js';
import { gymDay } from '../program/calendar.js';
import { changeEntry, differingFields, startingCycleId } from '../program/changes.js';
import { NETWORK, programInCycle } from '../program/content.js';

const QUARTERS_WRITTEN = 5;

/** The date at the gym that is furthest ahead, so that "now" reaches no gym's past cycle. */
const networkDay = async (db, now) => {
  const zones = await db.selectFrom('facilities').select('timeZone').distinct().execute();
  const days = (zones.length > 0 ? zones : [{ timeZone: 'UTC' }]).map((each) => gymDay(each, now));
  return days.toSorted().at(-1);
};

/** Gives `cycleOf(id)`, the cycle with the network's week. */
const networkCalendar = async (db) => {
  const weeks = await db.selectFrom('networkWeeks').selectAll().execute();
  return (id) => ({ ...cycleById(id), ...weeks.find(({ cycleId }) => cycleId === id) });
};

/** The program as it will be next cycle, so that reading it back undoes no waiting change. */
export const networkProgram = async (db, now) => {
  const { id } = cycleOfDay(await networkDay(db, now));
  const cycleOf = await networkCalendar(db);
  return {
    entries: await programInCycle(db, NETWORK, shiftCycle(id, 1).id),
    weeks: Array.from({ length: QUARTERS_WRITTEN }, (_, ahead) =>
      cycleOf(shiftCycle(id, ahead).id),
    ),
  };
};

/** Saves all that differs, or with `isDryRun` none of it. Either way it gives what differs. */
export const setNetworkProgram = (db, sheet, { from, isDryRun, now }) =>
  atomically(db, async (trx) => {
    const today = await networkDay(trx, now);
    const fromCycleId = startingCycleId(cycleOfDay(today), from);
    const entries = [];
    for (const { movementId, division, ...fields } of sheet.entries) {
      const edit = { setFor: NETWORK, movementId, division, fromCycleId, now };
      const changes = await (isDryRun ? differingFields : changeEntry)(trx, edit, fields);
      if (Object.keys(changes).length > 0) entries.push({ movementId, division, changes });
    }

    const cycleOf = await networkCalendar(trx);
    const weeks = sheet.weeks.filter(({ cycleId, ...dates }) =>
      Object.keys(dates).some((edge) => dates[edge] !== cycleOf(cycleId)[edge]),
    );
    for (const week of isDryRun ? [] : weeks) await upsert(trx, 'networkWeeks', ['cycleId'], week);
    return { today, fromCycleId, entries, weeks };
  });
