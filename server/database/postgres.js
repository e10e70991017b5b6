import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { PreparingClient } from './preparingClient.js';
import { createReadLine } from './readLine.js';

const CONNECT_TIMEOUT_MS = 5000;

// pg returns counts as strings. Days and instants are stored as text, so none becomes a Date.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const createPool = (settings) => {
  const pool = new pg.Pool({ ...settings, Client: PreparingClient });
  // A database restart breaks each open connection. The pool replaces them and the query in
  // flight fails by itself, but an unheard error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
};

// A select of no table, such as the migrator's lock, may belong to its connection.
const isRead = (text) => text.startsWith('select ') && text.includes(' from "');

/**
 * What Kysely takes for a connection. It takes a real one at its first write or `begin`, so that
 * commits wait for the disk side by side and a transaction reads its own writes.
 */
const lease = (pool, readLine) => {
  let own = null;
  return {
    query: async (text, values) => {
      if (!own && isRead(text)) return readLine.query(text, values);
      own ??= await pool.connect();
      return own.query(text, values);
    },
    release: (isBroken) => own?.release(isBroken),
  };
};

export const createDialect = (connectionString) => {
  const settings = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  const [pool, readLine] = [createPool(settings), createReadLine(settings)];
  return new PostgresDialect({
    pool: {
      connect: async () => lease(pool, readLine),
      end: () => Promise.all([pool.end(), readLine.end()]),
    },
  });
};
