import { PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;

// pg returns counts as strings. Days and instants are stored as text, so none becomes a Date.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const createDialect = (connectionString) => {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A database restart breaks each open connection. The pool replaces them and the query in
  // flight fails by itself, but an unheard error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
};
