import { entryFor, shiftCycle, TARGET_FIGURES } from '#rules';
import { instant } from '../time.js';
import { programInCycle } from './content.js';

// Only figures judge a quarter, so only they have a history. Words hold for every cycle.
const EVERY_CYCLE = '';

/** `from` is 'now' or 'next'. No change starts earlier, so a past cycle never changes. */
export const startingCycleId = (cycle, from) => shiftCycle(cycle.id, from === 'now' ? 0 : 1).id;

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
 * Those of `fields` that would change anything. The rest keep following the network. `edit` is
 * `{ setFor, movementId, division, fromCycleId, now }`, here and below.
 */
export const differingFields = async (db, edit, fields) => {
  const entryIn = async (cycleId) =>
    entryFor(await programInCycle(db, edit.setFor, cycleId), edit.movementId, edit.division);
  const ahead = [
    await entryIn(edit.fromCycleId),
    await entryIn(shiftCycle(edit.fromCycleId, 1).id),
  ];
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) =>
      ahead.some((entry) => entry[field] !== value),
    ),
  );
};

/** Gives the fields that changed. */
export const changeEntry = async (db, edit, fields) => {
  const changes = await differingFields(db, edit, fields);
  for (const [field, value] of Object.entries(changes)) {
    await writeField(db, edit, field, JSON.stringify(value));
  }
  return changes;
};

/** Has these fields of a facility's entry follow the network again. */
export const resetEntry = async (db, edit, fields) => {
  for (const field of fields) await writeField(db, edit, field, null);
};
