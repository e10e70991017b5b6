import { PostgresAdapter, sql } from 'kysely';
import { sortKeyOf } from '#rules';

const USER = 'text not null references "users" ("id") on delete cascade';

const rosterFacilityOf = (user) =>
  `case when ${user}."membershipStatus" = 'verified' then ${user}."facilityId" end`;

// SQLite compares text by code point, and PostgreSQL does under the "C" collation.
const tables = (isPostgres) => [
  `alter table "facilities" add column "listed" boolean not null default true`,
  `alter table "users" add column "name" text`,
  `alter table "users" add column "sortKey" text ${isPostgres ? 'collate "C"' : ''}`,
  `alter table "users" add column "wasRemoved" boolean not null default false`,
  `drop index "usersByFacility"`,
  `create index "usersByStanding"
    on "users" ("facilityId", "membershipStatus", (coalesce("sortKey", "email")), "id")`,
  `create index "lateEntriesByExpiry" on "lateEntries" ("expiresAt")`,

  `create table "formerMemberships" (
    "userId" ${USER} primary key,
    "facilityId" text not null references "facilities" ("id"),
    "membershipNumber" text,
    "leftAt" text not null,
    "isWithdrawn" boolean not null)`,

  `create table "seenNumbers" (
    "userId" ${USER},
    "coachId" ${USER},
    "membershipNumber" text not null,
    primary key ("userId", "coachId"))`,
  `create index "seenNumbersByCoach" on "seenNumbers" ("coachId")`,

  // A row for each member and cycle with a score or a division, kept by the triggers below, so that
  // the roster's totals are one pass over an index. No two members share a row, so no write waits
  // for another member's. "rosterFacilityId" is null while the member is on no roster.
  `create table "cycleProgress" (
    "userId" ${USER},
    "cycleId" text not null,
    "rosterFacilityId" text,
    "division" text,
    "logged" integer not null,
    primary key ("userId", "cycleId"))`,
  `insert into "cycleProgress" ("userId", "cycleId", "rosterFacilityId", "division", "logged")
    select "userId", "cycleId", max(${rosterFacilityOf('"users"')}), max("division"), sum("logged")
    from (
      select "userId", "cycleId", cast(null as text) as "division", 1 as "logged" from "scores"
      union all select "userId", "cycleId", "division", 0 from "divisionChoices"
    ) as "marks" join "users" on "users"."id" = "userId"
    group by "userId", "cycleId"`,
  `create index "cycleProgressByRoster"
    on "cycleProgress" ("rosterFacilityId", "cycleId", "division", "logged")`,
];

const triggers = (isPostgres) => {
  // The lock makes a move wait for this row, or this row for the move.
  const addProgress = (division, logged) => `
    insert into "cycleProgress" ("userId", "cycleId", "rosterFacilityId", "division", "logged")
    select "id", new."cycleId", ${rosterFacilityOf('"users"')}, ${division}, ${logged}
    from "users" where "id" = new."userId" ${isPostgres ? 'for share' : ''}
    on conflict ("userId", "cycleId") do update set
      "division" = coalesce(excluded."division", "cycleProgress"."division"),
      "logged" = "cycleProgress"."logged" + excluded."logged";`;
  const takeBack = (change) => `update "cycleProgress" set ${change}
    where "userId" = old."userId" and "cycleId" = old."cycleId";`;

  return [
    ['countScore', 'insert on "scores"', addProgress('null', 1)],
    ['uncountScore', 'delete on "scores"', takeBack('"logged" = "logged" - 1')],
    ['countDivision', 'insert on "divisionChoices"', addProgress('new."division"', 0)],
    ['uncountDivision', 'delete on "divisionChoices"', takeBack('"division" = null')],
    [
      'moveProgress',
      'update of "facilityId", "membershipStatus" on "users"',
      `update "cycleProgress" set "rosterFacilityId" = ${rosterFacilityOf('new')}
        where "userId" = new."id";`,
    ],
  ].flatMap(([name, event, body]) => {
    const trigger = `create trigger "${name}" after ${event} for each row`;
    if (!isPostgres) return [`${trigger} begin ${body} end`];
    return [
      `create function "${name}"() returns trigger language plpgsql
        as $$ begin ${body} return null; end $$`,
      `${trigger} execute function "${name}"()`,
    ];
  });
};

/** With no key an account sorts by its email, which is right unless that has accents. */
const addSortKeys = async (db) => {
  for (const { id, email } of await db.selectFrom('users').select(['id', 'email']).execute()) {
    const sortKey = sortKeyOf({ email });
    if (sortKey !== email)
      await db.updateTable('users').set({ sortKey }).where('id', '=', id).execute();
  }
};

export const up = async (db) => {
  const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
  for (const statement of [...tables(isPostgres), ...triggers(isPostgres)]) {
    await sql.raw(statement).execute(db);
  }
  await addSortKeys(db);
};
