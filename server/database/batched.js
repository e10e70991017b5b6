const KEYS_A_STATEMENT = 32;

/**
 * For a lookup that every request makes. Gives `find(db, key)`, whose calls in one turn of the
 * event loop share one statement: `select(db, keys)`, with each row's key in `keyColumn`. It is sent
 * after the last of them, and nothing is kept, so no row is older than its call.
 */
export const batched = (keyColumn, select) => {
  const gathering = new WeakMap();

  const startBatch = (db) => {
    const batch = { keys: [] };
    batch.rows = new Promise((resolve) => setImmediate(resolve)).then(() => {
      if (gathering.get(db) === batch) gathering.delete(db);
      return select(db, batch.keys).execute();
    });
    gathering.set(db, batch);
    return batch;
  };

  return async (db, key) => {
    const { keys, rows } = gathering.get(db) ?? startBatch(db);
    if (keys.push(key) === KEYS_A_STATEMENT) gathering.delete(db);
    return (await rows).find((row) => row[keyColumn] === key);
  };
};
