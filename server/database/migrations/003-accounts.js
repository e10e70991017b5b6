import { sql } from 'kysely';

const STATEMENTS = [
  // A code works only while its account is still at the version that it was sent for.
  `alter table "users" add column "signInVersion" integer not null default 0`,
  `alter table "codeChallenges" add column "signInVersion" integer not null default 0`,
  `alter table "codeChallenges" add column "earlierCodes" text not null default '[]'`,

  // Null for everyone but a store reviewer.
  `alter table "users" add column "reviewCodeHash" text`,
  `alter table "users" add column "reviewEndsAt" text`,
  `create index "usersByReviewEnd" on "users" ("reviewEndsAt") where "reviewEndsAt" is not null`,

  // What lets an answer that was lost be given again.
  `alter table "tokens" add column "receipt" text`,
  `alter table "tokens" add column "seed" text`,
  `alter table "tokens" add column "receiptEndsAt" text`,
  `alter table "tokens" add column "lastChange" text`,
  `create index "tokensByReceipt" on "tokens" ("receipt")`,

  `alter table "counters" add column "subject" text`,
  `create index "countersBySubject" on "counters" ("subject")`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
};
