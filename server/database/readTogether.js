import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isPostgres } from './dialect.js';

/**
 * Runs select builders, and gives each one's rows under its name. PostgreSQL gets one statement,
 * since a round trip costs more than a lookup. SQLite has no trips to save, and its JSON would
 * round loads and turn booleans into numbers.
 */
export const readTogether = async (db, queries) => {
  const named = Object.entries(queries);
  if (isPostgres(db)) {
    const columns = named.map(([name, query]) => jsonArrayFrom(query).as(name));
    return db.selectNoFrom(columns).executeTakeFirstOrThrow();
  }
  const rows = {};
  for (const [name, query] of named) rows[name] = await query.execute();
  return rows;
};
