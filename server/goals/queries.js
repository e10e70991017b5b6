import { randomUUID } from 'node:crypto';
import { goalFields } from './schemas.js';

export const selectGoals = (db, userId) =>
  db.selectFrom('goals').select(Object.keys(goalFields)).where('userId', '=', userId);

export const selectGoalsInCycle = (db, userId, cycleId) =>
  selectGoals(db, userId).where('cycleId', '=', cycleId);

export const goalsInCycle = (db, userId, cycleId) =>
  selectGoalsInCycle(db, userId, cycleId).execute();

/** Sets all of these or none. In a fixed order, so that two such writes cannot deadlock. */
export const setGoals = (db, { userId, cycleId }, goals) =>
  db
    .insertInto('goals')
    .values(
      goals
        .toSorted((a, b) => a.movementId.localeCompare(b.movementId))
        .map((goal) => ({ ...goal, userId, cycleId, id: randomUUID() })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'cycleId', 'movementId'])
        .doUpdateSet(({ ref }) => ({ targetValue: ref('excluded.targetValue') })),
    )
    .returningAll()
    .execute();

export const removeGoal = (db, { userId, cycleId }, movementId) =>
  db
    .deleteFrom('goals')
    .where('userId', '=', userId)
    .where('cycleId', '=', cycleId)
    .where('movementId', '=', movementId)
    .execute();
