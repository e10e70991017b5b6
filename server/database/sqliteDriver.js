import { CompiledQuery, SqliteDriver } from 'kysely';

const WRITES = new Set(['InsertQueryNode', 'UpdateQueryNode', 'DeleteQueryNode']);

// Node accepts one new connection a turn, so long turns would leave newcomers waiting for seconds.
const WRITES_A_TURN = 8;

// A transaction that starts as a reader fails with SQLITE_BUSY if another process writes first.
const BEGIN = CompiledQuery.raw('begin immediate');
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

/**
 * Waiting for the disk stops the whole process, so the lone writes of one turn of the event loop
 * share a commit. None is answered, or seen by a read, until that commit is synced.
 */
export class GroupCommitDriver extends SqliteDriver {
  #database;
  #waiting = [];

  constructor(config) {
    super(config);
    this.#database = config.database;
  }

  async #exclusively(work) {
    const connection = await super.acquireConnection();
    try {
      return await work(connection);
    } finally {
      await super.releaseConnection();
    }
  }

  // A write that breaks a rule is undone alone. A full disk undoes them all.
  async #commitWaiting(connection) {
    const writes = this.#waiting.splice(0, WRITES_A_TURN);
    if (writes.length === 0) return;
    if (this.#waiting.length > 0) setImmediate(() => this.#flush());
    try {
      await connection.executeQuery(BEGIN);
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
      if (this.#database.inTransaction) await connection.executeQuery(ROLLBACK);
    }
  }

  #flush() {
    return this.#exclusively((connection) => this.#commitWaiting(connection));
  }

  #runAlone(query) {
    if (!WRITES.has(query.query.kind)) {
      return this.#exclusively((connection) => connection.executeQuery(query));
    }
    if (this.#waiting.length === 0) setImmediate(() => this.#flush());
    return new Promise((resolve, reject) => this.#waiting.push({ query, resolve, reject }));
  }

  /** The one real connection is held only for the length of a statement or a transaction. */
  async acquireConnection() {
    const lease = {
      held: null,
      executeQuery: (query) => lease.held?.executeQuery(query) ?? this.#runAlone(query),
    };
    return lease;
  }

  async beginTransaction(lease) {
    lease.held ??= await super.acquireConnection();
    await lease.executeQuery(BEGIN);
  }

  async releaseConnection(lease) {
    if (lease.held) await super.releaseConnection();
  }

  async destroy() {
    while (this.#waiting.length > 0) await this.#flush();
    await super.destroy();
  }
}
