import { sql } from 'kysely';

const STATEMENTS = [
  // A coach's entry names no coach, so deleting the coach's account leaves nothing about them.
  `alter table "scores" add column "enteredBy" text not null default 'member'`,
  `alter table "scores" add column "isUnseen" boolean not null default false`,

  // GET /health writes a row here and removes it in the same transaction.
  `create table "healthProbes" ("filler" text not null)`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
};
