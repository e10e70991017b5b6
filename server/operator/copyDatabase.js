import { dialectOf } from './copyDialects.js';

// Both databases take at least 32,766 values in a statement, which allows 65 columns.
const ROWS_A_STATEMENT = 500;

const tablesOf = async (db) =>
  (await dialectOf(db).tables(db)).filter(({ isView }) => !isView).map(({ name }) => name);

const countRows = async (db, tables) => {
  const counts = {};
  for (const table of tables) {
    const counting = db.selectFrom(table).select(({ fn }) => fn.countAll().as('count'));
    counts[table] = (await counting.executeTakeFirstOrThrow()).count;
  }
  return counts;
};

export const refuseIfInUse = async (db) => {
  const counts = await countRows(db, await tablesOf(db));
  const filled = Object.keys(counts).find((table) => counts[table] > 0);
  if (filled) throw new Error(`It is not empty: its table “${filled}” has rows.`);
};

/** Each table comes after those that it refers to. */
const parentsFirst = async (db, tables) => {
  const [seen, ordered] = [new Set(), []];
  const add = async (table) => {
    if (seen.has(table)) return;
    seen.add(table);
    for (const parent of await dialectOf(db).parentsOf(db, table)) await add(parent.table);
    ordered.push(table);
  };
  for (const table of tables) await add(table);
  return ordered;
};

const copyRows = async (from, to, report) => {
  const tables = await parentsFirst(from, await tablesOf(from));
  // What a trigger wrote is copied with the rest, so it must not be written a second time.
  const resumeTriggers = await dialectOf(to).pauseTriggers(to, tables);
  await refuseIfInUse(to);

  const counts = await countRows(from, tables);
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  let done = 0;
  report(done, total);
  for (const table of tables) {
    for await (const rows of dialectOf(from).pagesOf(from, table, ROWS_A_STATEMENT)) {
      await to.insertInto(table).values(rows).execute();
      report((done += rows.length), total);
    }
  }
  if (done !== total) throw new Error(`Only ${done} of ${total} rows could be read.`);

  await resumeTriggers();
  await dialectOf(to).finish(to, tables);
  return { rows: total, accounts: counts.users };
};

/**
 * Copies one moment of `source` into the empty `target`, in one transaction. Both are of this
 * release. Tables and columns are read from the database, so a migration needs no edit here.
 */
export const copyDatabase = (source, target, report) =>
  source
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((from) => target.transaction().execute((to) => copyRows(from, to, report)));
