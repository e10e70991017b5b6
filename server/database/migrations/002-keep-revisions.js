import { PostgresAdapter, sql } from 'kysely';

// The database keeps what a score was, so that an edit or a replace is one statement and needs no
// transaction. A replace always brings a new requestId. Hiding changes none of these three.
const WHEN_REVISED = `create trigger "keepRevision" after update on "scores" for each row when (
  old."value" <> new."value"
  or old."loadKg" is distinct from new."loadKg"
  or old."requestId" is distinct from new."requestId")`;

const KEEP_OLD_ROW = `insert into "scoreRevisions"
  ("scoreId", "version", "value", "loadKg", "editedAt", "requestId", "previousBest")
  values (old."id", old."version", old."value", old."loadKg", old."editedAt", old."requestId",
    old."previousBest");`;

const SQLITE = [`${WHEN_REVISED} begin ${KEEP_OLD_ROW} end`];

const POSTGRES = [
  `create function "keepRevision"() returns trigger language plpgsql
    as $$ begin ${KEEP_OLD_ROW} return null; end $$`,
  `${WHEN_REVISED} execute function "keepRevision"()`,
];

export const up = async (db) => {
  const statements = db.getExecutor().adapter instanceof PostgresAdapter ? POSTGRES : SQLITE;
  for (const statement of statements) await sql.raw(statement).execute(db);
};
