// Failures of the database itself, as against those of a statement. A later try may well work.

const SQLITE_FAULT = /^SQLITE_(BUSY|LOCKED|FULL|READONLY|IOERR|CANTOPEN|NOMEM|PROTOCOL)/;

// By class: connection, resources, cancelled, system. Then a lock, a deadlock, and read-only.
const POSTGRES_FAULT = /^((08|53|57|58)\w{3}|55P03|40P01|25006)$/;

// pg and Kysely give these no code.
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client has encountered a connection error|Postgres connection has been discarded)/;

const NETWORK_FAULT = /^E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH)$/;

export const isDatabaseFault = ({ code, message }) =>
  [SQLITE_FAULT, POSTGRES_FAULT, NETWORK_FAULT].some((pattern) => pattern.test(code)) ||
  CONNECTION_LOST.test(message);
