import pg from 'pg';

// A statement with more values than this is a bulk insert, and seldom runs twice.
const MOST_VALUES_PREPARED = 32;
const STALE_STATEMENT = '0A000';

/** Gives each statement a name, so that a connection parses and plans it only once. */
export class PreparingClient extends pg.Client {
  #names = new Map();
  #prepared = 0;

  #runPrepared(text, values) {
    if (!this.#names.has(text)) this.#names.set(text, `s${(this.#prepared += 1)}`);
    return super.query({ name: this.#names.get(text), text, values });
  }

  query(text, values) {
    if (!values?.length || values.length > MOST_VALUES_PREPARED) return super.query(text, values);
    return this.#runPrepared(text, values).catch((error) => {
      if (error.code !== STALE_STATEMENT) throw error;
      // A newer release has changed a table while this process runs.
      this.#names.clear();
      return this.#runPrepared(text, values);
    });
  }
}
