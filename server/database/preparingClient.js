import pg from 'pg';

const STATEMENTS_KEPT = 200;
const OUTSIDE_TRANSACTION = 'I';
const STALE_STATEMENT = '0A000';

/**
 * Gives a statement a name, so that a connection parses and plans it only once. A named statement
 * fails when a newer release changes a table under it, and inside a transaction that could not be
 * tried again. So only lone statements get names.
 */
export class PreparingClient extends pg.Client {
  #names = new Map();

  #nameOf(text) {
    if (!this.#names.has(text) && this.#names.size < STATEMENTS_KEPT) {
      this.#names.set(text, `s${this.#names.size}`);
    }
    return this.#names.get(text);
  }

  query(text, values) {
    if (!values?.length || this.getTransactionStatus() !== OUTSIDE_TRANSACTION) {
      return super.query(text, values);
    }
    return super.query({ name: this.#nameOf(text), text, values }).catch((error) => {
      if (error.code !== STALE_STATEMENT) throw error;
      this.#names.set(text, undefined);
      return super.query(text, values);
    });
  }
}
