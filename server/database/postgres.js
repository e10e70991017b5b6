import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { PreparingClient } from './preparingClient.js';

const CONNECT_TIMEOUT_MS = 5000;
const CONNECTIONS = 16;
// The database's own limit on a statement comes first, if the database is there to apply it.
const SILENCE_MARGIN_MS = 1000;

// pg returns counts as strings. Days and instants are stored as text, so none becomes a Date.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** pg's own `query_timeout` would put a connection that still hangs back in the pool. */
const dropSilentConnections = (pool, silenceMs) => {
  const socketOf = (client) => client.connection.stream;
  pool.on('connect', (client) => socketOf(client).on('timeout', () => socketOf(client).destroy()));
  pool.on('acquire', (client) => socketOf(client).setTimeout(silenceMs));
  pool.on('release', (error, client) => socketOf(client).setTimeout(0));
};

export const createDialect = (connectionString, { patienceMs }) => {
  const pool = new pg.Pool({
    connectionString,
    Client: PreparingClient,
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A paused database never acknowledges a goodbye, which must not keep the process alive.
    allowExitOnIdle: true,
    // As a statement, because connection poolers refuse it as a start-up option.
    onConnect: (client) =>
      client.query({
        text: `set statement_timeout = ${patienceMs}`,
        query_timeout: CONNECT_TIMEOUT_MS,
      }),
  });
  // A database restart breaks each open connection. The pool replaces them and the query in
  // flight fails by itself, but an unheard error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  dropSilentConnections(pool, patienceMs + SILENCE_MARGIN_MS);
  return new PostgresDialect({ pool });
};
