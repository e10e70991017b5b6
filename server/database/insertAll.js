// Both databases limit the number of values in one statement.
const ROWS_A_STATEMENT = 500;

/** Inserts any number of rows, but none that would break a unique rule. Gives how many went in. */
export const insertAll = async (db, table, rows, onProgress) => {
  let count = 0;
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_A_STATEMENT);
    const { numInsertedOrUpdatedRows } = await db
      .insertInto(table)
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    count += Number(numInsertedOrUpdatedRows);
    onProgress?.(start + batch.length, rows.length);
  }
  return count;
};
