/** Every row of every table, read from the schema so that a new table cannot be missed. */
export const allRows = async (db) => {
  const rows = {};
  for (const { name } of await db.introspection.getTables()) {
    rows[name] = await db.selectFrom(name).selectAll().execute();
  }
  return rows;
};
