import { randomUUID } from 'node:crypto';
import { insertIfAbsent } from '../database/conflicts.js';
import { instant } from '../time.js';

export const divisionInCycle = async (db, userId, cycleId) => {
  const choice = await db
    .selectFrom('divisionChoices')
    .select('division')
    .where('userId', '=', userId)
    .where('cycleId', '=', cycleId)
    .executeTakeFirst();
  return choice?.division ?? null;
};

/** The first choice of a cycle stands. Returns the division that is now locked. */
export const lockDivision = async (db, { userId, cycleId, division }, now) => {
  const choice = { id: randomUUID(), userId, cycleId, division, lockedAt: instant(now) };
  await insertIfAbsent(db, 'divisionChoices', choice);
  return divisionInCycle(db, userId, cycleId);
};
