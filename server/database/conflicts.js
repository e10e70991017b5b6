/**
 * Runs a read-then-write until its write lands. `attempt` returns null when another request
 * changed the row in between, so neither dialect needs a row lock. Each lost round means that
 * some other request finished, so the loop ends.
 */
export const untilWritten = async (attempt) => {
  for (;;) {
    const result = await attempt();
    if (result !== null) return result;
  }
};

const DEADLOCK = '40P01';

/** A transaction. PostgreSQL ends a deadlock by undoing one side, which then simply runs again. */
export const atomically = (db, work) =>
  db
    .transaction()
    .execute(work)
    .catch((error) => (error.code === DEADLOCK ? atomically(db, work) : Promise.reject(error)));

export const isMissingParentError = ({ code }) =>
  code === 'SQLITE_CONSTRAINT_FOREIGNKEY' || code === '23503';

/** Inserts a row, or overwrites the one that has the same `keyColumns`. */
export const upsert = (db, table, keyColumns, row) =>
  db
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.columns(keyColumns).doUpdateSet(row))
    .execute();

/** Inserts a row unless it would break a unique rule, and says whether it did. */
export const insertIfAbsent = async (db, table, row) => {
  const result = await db
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows > 0n;
};
