import { emptyHabitDay, mergeHabitDay } from '#rules';
import { insertIfAbsent, untilWritten } from '../database/conflicts.js';

const fromRow = (row) => ({ ...row, stamps: JSON.parse(row.stamps) });
const toRow = (day) => ({ ...day, stamps: JSON.stringify(day.stamps) });

export const habitDaysBetween = async (db, userId, from, to) => {
  const rows = await db
    .selectFrom('habitDays')
    .selectAll()
    .where('userId', '=', userId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .execute();
  return rows.map(fromRow);
};

const replaceVersion = async (db, day) => {
  const { numUpdatedRows } = await db
    .updateTable('habitDays')
    .set(toRow({ ...day, version: day.version + 1 }))
    .where('userId', '=', day.userId)
    .where('date', '=', day.date)
    .where('version', '=', day.version)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
};

/** `waterGoalMl` is the goal that the day starts with, if this is its first edit. */
export const saveHabitChanges = (db, { userId, date, waterGoalMl, changes }) =>
  untilWritten(async () => {
    const [stored] = await habitDaysBetween(db, userId, date, date);
    const day = mergeHabitDay(
      stored ?? { ...emptyHabitDay(date, waterGoalMl), userId, version: 1 },
      changes,
    );
    const isWritten = await (stored
      ? replaceVersion(db, day)
      : insertIfAbsent(db, 'habitDays', toRow(day)));
    return isWritten ? day : null;
  });
