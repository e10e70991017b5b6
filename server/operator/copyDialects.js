import { sql } from 'kysely';
import { isPostgres } from '../database/dialect.js';

// What a copy needs that the two databases spell differently. Nothing here names a table.

const rowsOf = async (db, query) => (await query.execute(db)).rows;

const POSTGRES = {
  // A hosted database keeps tables of its own in other schemas.
  tables: async (db) => {
    const [{ schema }] = await rowsOf(db, sql`select current_schema() as "schema"`);
    return (await db.introspection.getTables()).filter((table) => table.schema === schema);
  },

  parentsOf: (db, table) =>
    rowsOf(
      db,
      sql`select "relname" as "table" from pg_constraint join pg_class on pg_class.oid = confrelid
        where conrelid = quote_ident(${table})::regclass`,
    ),

  async *pagesOf(trx, table, size) {
    await sql`declare "copied" cursor for select * from ${sql.id(table)}`.execute(trx);
    const next = () => rowsOf(trx, sql`fetch ${sql.lit(size)} from "copied"`);
    for (let rows = await next(); rows.length > 0; rows = await next()) yield rows;
    await sql`close "copied"`.execute(trx);
  },

  // Foreign keys stay in force: they are not among the user's triggers.
  pauseTriggers: async (trx, tables) => {
    const set = async (state) => {
      for (const table of tables) {
        await sql`alter table ${sql.id(table)} ${sql.raw(state)} trigger user`.execute(trx);
      }
    };
    await set('disable');
    return () => set('enable');
  },

  // With no statistics, the first queries would be planned for empty tables.
  finish: (trx, tables) =>
    sql`analyze ${sql.join(tables.map((each) => sql.id(each)))}`.execute(trx),
};

const SQLITE = {
  tables: (db) => db.introspection.getTables(),

  parentsOf: (db, table) => rowsOf(db, sql`select "table" from pragma_foreign_key_list(${table})`),

  async *pagesOf(trx, table, size) {
    const after = (rowid) =>
      rowsOf(
        trx,
        sql`select rowid, * from ${sql.id(table)} where rowid > ${rowid} order by 1 limit ${size}`,
      );
    for (let rows = await after(0); rows.length > 0; rows = await after(rows.at(-1).rowid)) {
      yield rows.map(({ rowid, ...row }) => row);
    }
  },

  pauseTriggers: async (trx) => {
    const triggers = await rowsOf(trx, sql`select * from sqlite_master where type = 'trigger'`);
    for (const { name } of triggers) await sql`drop trigger ${sql.id(name)}`.execute(trx);
    return async () => {
      for (const trigger of triggers) await sql.raw(trigger.sql).execute(trx);
    };
  },

  finish: () => {},
};

export const dialectOf = (db) => (isPostgres(db) ? POSTGRES : SQLITE);
