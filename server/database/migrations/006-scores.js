import { sql } from 'kysely';

// A coach's entry names no coach, so deleting the coach's account leaves nothing about them.
const STATEMENTS = [
  `alter table "scores" add column "enteredBy" text not null default 'member'`,
  `alter table "scores" add column "isUnseen" boolean not null default false`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
};
