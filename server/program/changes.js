import { entryFor, shiftCycle, TARGET_FIGURES } from '#rules';
import { instant } from '../time.js';
import { programInCycle } from './content.js';

// Only figures judge a quarter, so only they have a history. Words hold for every cycle.
const EVERY_CYCLE = '';

/** Sets a field from a cycle on, in place of any change that was to follow. */
const writeField = async (db, { fromCycleId, now, ...entry }, field, value) => {
  const key = { ...entry, field };
  const start = TARGET_FIGURES.includes(field) ? fromCycleId : EVERY_CYCLE;
  const saved = { value, savedAt: instant(now) };
  await db
    .deleteFrom('programChanges')
    .where((eb) => eb.and(key))
    .where('fromCycleId', '>', start)
    .execute();
  await db
    .insertInto('programChanges')
    .values({ ...key, fromCycleId: start, ...saved })
    .onConflict((conflict) =>
      conflict.columns([...Object.keys(key), 'fromCycleId']).doUpdateSet(saved),
    )
    .execute();
};

/**
 * `edit` is `{ setFor, movementId, division, fromCycleId, now }`. A field that is sent with the
 * value that it has anyway keeps following the network. Gives the names of those that changed.
 */
export const changeEntry = async (db, edit, fields) => {
  const entryIn = async (cycleId) =>
    entryFor(await programInCycle(db, edit.setFor, cycleId), edit.movementId, edit.division);
  const ahead = [
    await entryIn(edit.fromCycleId),
    await entryIn(shiftCycle(edit.fromCycleId, 1).id),
  ];
  const changed = Object.keys(fields).filter((field) =>
    ahead.some((entry) => entry[field] !== fields[field]),
  );
  for (const field of changed) await writeField(db, edit, field, JSON.stringify(fields[field]));
  return changed;
};

/** Has these fields of a facility's entry follow the network again. */
export const resetEntry = async (db, edit, fields) => {
  for (const field of fields) await writeField(db, edit, field, null);
};
