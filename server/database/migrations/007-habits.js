export const up = async (db) => {
  const addColumn = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();

  await addColumn('habitDays', 'filledMl', 'integer', (column) => column.notNull().defaultTo(0));
  await addColumn('habitDays', 'waterLog', 'text');
  await addColumn('habitDays', 'clampedEdits', 'text');
  await addColumn('challengeSessions', 'deletedAt', 'text');
};
