import { randomUUID } from 'node:crypto';

export const goalsInCycle = (db, userId, cycleId) =>
  db
    .selectFrom('goals')
    .selectAll()
    .where('userId', '=', userId)
    .where('cycleId', '=', cycleId)
    .execute();

export const setGoal = (db, goal) =>
  db
    .insertInto('goals')
    .values({ ...goal, id: randomUUID() })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'cycleId', 'movementId'])
        .doUpdateSet({ targetValue: goal.targetValue }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
