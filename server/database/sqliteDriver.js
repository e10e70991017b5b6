import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery, SqliteDriver } from 'kysely';

const WRITES = new Set(['InsertQueryNode', 'UpdateQueryNode', 'DeleteQueryNode']);

// Node accepts one new connection a turn, so long turns would leave newcomers waiting for seconds.
const WRITES_A_TURN = 8;

const RETRY_MS = 10;
const LONG_WAIT_MS = 2000;

// A transaction that starts as a reader fails with SQLITE_BUSY if another process writes first.
const BEGIN = CompiledQuery.raw('begin immediate');
const BEGIN_READING = CompiledQuery.raw('begin');
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

const isLockedOut = ({ code }) => code?.startsWith('SQLITE_BUSY');

/**
 * SQLite runs on the main thread, so any wait inside it stops the whole process. This driver keeps
 * two waits short:
 * - Lone writes of one turn of the event loop share a commit, and so one wait for the disk. None is
 *   answered, or seen by a read, until that commit is synced.
 * - While another process holds the write lock, a write lets go of the connection between tries,
 *   so reads carry on.
 */
export class GroupCommitDriver extends SqliteDriver {
  #database;
  #options;
  #waiting = [];
  #committing = null;

  constructor(config, options) {
    super(config);
    this.#database = config.database;
    this.#options = options;
  }

  /** Takes the one connection and runs a query on it. On success the caller must release it. */
  async #takeConnectionFor(query, since = performance.now()) {
    for (;;) {
      const connection = await super.acquireConnection();
      try {
        return { connection, result: await connection.executeQuery(query) };
      } catch (error) {
        await super.releaseConnection();
        const waitedMs = performance.now() - since;
        if (!isLockedOut(error) || waitedMs >= this.#options.patienceMs) throw error;
        if (waitedMs >= LONG_WAIT_MS) this.#options.onLongWait?.();
      }
      await sleep(RETRY_MS);
    }
  }

  // A write that breaks a rule is undone alone. A full disk undoes them all.
  async #commitTogether(connection, writes) {
    try {
      for (const write of writes) {
        write.result = await connection.executeQuery(write.query).catch((error) => {
          if (!this.#database.inTransaction) throw error;
          write.reject(error);
        });
      }
      await connection.executeQuery(COMMIT);
      for (const { resolve, result } of writes) resolve(result);
    } catch (error) {
      for (const { reject } of writes) reject(error);
      await this.rollbackTransaction(connection);
    } finally {
      await super.releaseConnection();
    }
  }

  async #commitWaiting() {
    do {
      await nextTurn();
      await this.#takeConnectionFor(BEGIN, this.#waiting[0].since).then(
        ({ connection }) =>
          this.#commitTogether(connection, this.#waiting.splice(0, WRITES_A_TURN)),
        // Only the oldest has run out of patience.
        (error) => this.#waiting.shift().reject(error),
      );
    } while (this.#waiting.length > 0);
    this.#committing = null;
  }

  #writeAlone(query) {
    return new Promise((resolve, reject) => {
      this.#waiting.push({ query, resolve, reject, since: performance.now() });
      this.#committing ??= this.#commitWaiting();
    });
  }

  async #runAlone(query) {
    if (WRITES.has(query.query.kind)) return this.#writeAlone(query);
    const { result } = await this.#takeConnectionFor(query);
    await super.releaseConnection();
    return result;
  }

  /** The one real connection is held only for the length of a statement or a transaction. */
  async acquireConnection() {
    const lease = {
      held: null,
      executeQuery: (query) => lease.held?.executeQuery(query) ?? this.#runAlone(query),
    };
    return lease;
  }

  async beginTransaction(lease, { accessMode }) {
    const begin = accessMode === 'read only' ? BEGIN_READING : BEGIN;
    if (lease.held) await lease.executeQuery(begin);
    else lease.held = (await this.#takeConnectionFor(begin)).connection;
  }

  // After a full disk SQLite has rolled back already, and saying so would hide the cause.
  async rollbackTransaction(connection) {
    if (this.#database.inTransaction) await connection.executeQuery(ROLLBACK);
  }

  async releaseConnection(lease) {
    if (lease.held) await super.releaseConnection();
  }

  async destroy() {
    await this.#committing;
    await super.destroy();
  }
}
