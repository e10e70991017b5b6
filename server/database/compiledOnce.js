// Stands for the values while a query is built: each one that is asked for is a named blank.
const BLANKS = new Proxy({}, { get: (_, name) => Symbol(name) });

/**
 * For the busiest queries, where building the SQL costs about as much as running it. `build(db,
 * values)` runs once for each dialect, so it may place its values but not look at them. The result
 * takes the same two arguments, and gives the rows.
 */
export const compiledOnce = (build) => {
  const byDialect = new Map();
  return async (db, values) => {
    const dialect = db.getExecutor().adapter.constructor;
    if (!byDialect.has(dialect)) byDialect.set(dialect, build(db, BLANKS).compile());
    const { query, queryId, sql, parameters: blanks } = byDialect.get(dialect);
    const parameters = blanks.map((each) =>
      typeof each === 'symbol' ? values[each.description] : each,
    );
    return (await db.executeQuery({ query, queryId, sql, parameters })).rows;
  };
};

export const pick = (values, names) =>
  Object.fromEntries(names.map((name) => [name, values[name]]));
