import { addDays, checkNewHabitDay, emptyHabitDay, latestDayAnywhere, nextStamp } from '#rules';
import { atomically, insertIfAbsent, untilWritten } from '../database/conflicts.js';
import { enforce } from '../http/refuse.js';
import { applyEdit } from './applyEdit.js';
import { habitDayFields } from './schemas.js';

const JSON_COLUMNS = ['stamps', 'waterLog', 'clampedEdits'];

const withJsonColumns = (convert) => (record) => {
  const converted = { ...record };
  for (const name of JSON_COLUMNS) if (record[name]) converted[name] = convert(record[name]);
  return converted;
};

const fromWholeRow = withJsonColumns(JSON.parse);
const toRow = withJsonColumns(JSON.stringify);

// In place, since `GET /me` does this to 90 fresh rows.
export const habitDayFromRow = (row) => Object.assign(row, { stamps: JSON.parse(row.stamps) });

/** Its rows go through `habitDayFromRow`. */
export const selectHabitDays = (db, userId, from, to) =>
  db
    .selectFrom('habitDays')
    .select(Object.keys(habitDayFields))
    .where('userId', '=', userId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date');

export const habitDaysBetween = async (db, userId, from, to) =>
  (await selectHabitDays(db, userId, from, to).execute()).map(habitDayFromRow);

/** Writes only the columns that differ, and nothing at all for a replay. */
const updateVersion = async (db, stored, row) => {
  const changed = Object.entries(row).filter(([name, value]) => value !== stored[name]);
  if (changed.length === 0) return true;
  const { numUpdatedRows } = await db
    .updateTable('habitDays')
    .set({ ...Object.fromEntries(changed), version: stored.version + 1 })
    .where('userId', '=', stored.userId)
    .where('date', '=', stored.date)
    .where('version', '=', stored.version)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
};

/** Stores `change(day)`. `waterGoalMl` is the goal that the day starts with, if it is new. */
const changeHabitDay = (db, { userId, date, waterGoalMl }, change) =>
  untilWritten(async () => {
    const stored = await db
      .selectFrom('habitDays')
      .selectAll()
      .where('userId', '=', userId)
      .where('date', '=', date)
      .executeTakeFirst();
    const day = stored
      ? change(fromWholeRow(stored), { isNew: false })
      : change({ ...emptyHabitDay(date, waterGoalMl), userId, version: 1 }, { isNew: true });
    const isWritten = await (stored
      ? updateVersion(db, stored, toRow(day))
      : insertIfAbsent(db, 'habitDays', toRow(day)));
    return isWritten ? day : null;
  });

export const saveHabitChanges = (db, edit, now) =>
  changeHabitDay(db, edit, (day, { isNew }) => {
    if (isNew) enforce(checkNewHabitDay(day.date, latestDayAnywhere(now)));
    return applyEdit(day, edit, now);
  });

/** Moves the account's goal and that date's together. The day before is pinned to the old goal. */
export const startWaterGoal = (db, member, { date, waterGoalMl }, now) =>
  atomically(db, async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ waterGoalMl })
      .where('id', '=', member.id)
      .execute();
    const withOldGoal = { userId: member.id, waterGoalMl: member.waterGoalMl };
    return [
      await changeHabitDay(transaction, { ...withOldGoal, date: addDays(date, -1) }, (day) => day),
      await changeHabitDay(transaction, { ...withOldGoal, date }, (day) => ({
        ...day,
        waterGoalMl,
        stamps: { ...day.stamps, waterGoalMl: nextStamp(now, day.stamps.waterGoalMl) },
      })),
    ];
  });
