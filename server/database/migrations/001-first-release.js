import { sql } from 'kysely';

// Days (YYYY-MM-DD) and instants (ISO, UTC) are text, which sorts the same in both dialects.
// Every row about a member cascades from "users", which is what makes account deletion whole.
const MEMBER = '"userId" text not null references "users" ("id") on delete cascade';
const FACILITY = '"facilityId" text not null references "facilities" ("id")';

const STATEMENTS = [
  `create table "marks" ("name" text primary key)`,

  `create table "facilities" (
    "id" text primary key,
    "name" text not null,
    "city" text not null,
    "state" text not null,
    "timeZone" text not null,
    "active" boolean not null,
    unique ("name", "city", "state"))`,

  `create table "users" (
    "id" text primary key,
    "email" text not null unique,
    "phone" text not null unique,
    "passwordHash" text not null,
    "role" text not null default 'member',
    "facilityId" text references "facilities" ("id"),
    "membershipNumber" text,
    "membershipStatus" text not null default 'none',
    "waterGoalMl" integer not null,
    "habitReminderTime" text,
    "benchmarkAlerts" boolean not null default false,
    "createdAt" text not null)`,
  `create index "usersByFacility" on "users" ("facilityId")`,

  `create table "tokens" (
    "hash" text primary key,
    ${MEMBER},
    "expiresAt" text not null)`,
  `create index "tokensByUser" on "tokens" ("userId")`,
  `create index "tokensByExpiry" on "tokens" ("expiresAt")`,

  `create table "codeChallenges" (
    "hash" text primary key,
    "purpose" text not null,
    "userId" text references "users" ("id") on delete cascade,
    "email" text not null,
    "phone" text not null,
    "passwordHash" text,
    "codeHash" text not null,
    "textAddressKey" text not null,
    "expiresAt" text not null)`,
  `create index "codeChallengesByExpiry" on "codeChallenges" ("expiresAt")`,

  `create table "counters" (
    "key" text primary key,
    "count" integer not null,
    "expiresAt" text not null)`,
  `create index "countersByExpiry" on "counters" ("expiresAt")`,

  `create table "divisionChoices" (
    ${MEMBER},
    "cycleId" text not null,
    "id" text not null,
    "division" text not null,
    "lockedAt" text not null,
    primary key ("userId", "cycleId"))`,

  `create table "benchmarkWeeks" (
    ${FACILITY},
    "cycleId" text not null,
    "benchmarkWeekStart" text not null,
    "benchmarkWeekEnd" text not null,
    primary key ("facilityId", "cycleId"))`,

  `create table "targets" (
    ${FACILITY},
    "movementId" text not null,
    "division" text not null,
    "targetValue" integer not null,
    "recommendedLoadKg" double precision,
    "scalingNotes" text not null,
    primary key ("facilityId", "movementId", "division"))`,

  `create table "guides" (
    ${FACILITY},
    "movementId" text not null,
    "division" text not null,
    "body" text not null,
    "updatedAt" text not null,
    primary key ("facilityId", "movementId", "division"))`,

  `create table "lateEntries" (
    ${MEMBER},
    "cycleId" text not null,
    "expiresAt" text not null,
    primary key ("userId", "cycleId"))`,

  `create table "scores" (
    "id" text primary key,
    ${MEMBER},
    "movementId" text not null,
    "cycleId" text not null,
    "value" integer not null,
    "loadKg" double precision,
    "hidden" boolean not null,
    "recordedAt" text not null,
    "editedAt" text,
    "version" integer not null,
    "requestId" text,
    "previousBest" integer,
    unique ("userId", "movementId", "cycleId"))`,

  `create table "scoreRevisions" (
    "scoreId" text not null references "scores" ("id") on delete cascade,
    "version" integer not null,
    "value" integer not null,
    "loadKg" double precision,
    "editedAt" text,
    "requestId" text,
    "previousBest" integer,
    primary key ("scoreId", "version"))`,
  `create index "scoreRevisionsByRequest" on "scoreRevisions" ("requestId")`,

  `create table "goals" (
    ${MEMBER},
    "cycleId" text not null,
    "movementId" text not null,
    "id" text not null,
    "targetValue" integer not null,
    primary key ("userId", "cycleId", "movementId"))`,

  `create table "habitDays" (
    ${MEMBER},
    "date" text not null,
    "workout" boolean not null,
    "nutrition" boolean not null,
    "sleep" boolean not null,
    "stretching" boolean not null,
    "waterMl" integer not null,
    "waterGoalMl" integer not null,
    "steps" integer,
    "sleepMinutes" integer,
    "source" text not null,
    "stamps" text not null,
    "version" integer not null,
    primary key ("userId", "date"))`,

  `create table "challengeSessions" (
    ${MEMBER},
    "id" text not null,
    "date" text not null,
    "minutes" integer not null,
    "type" text not null,
    "createdAt" text not null,
    "deleted" boolean not null,
    primary key ("userId", "id"))`,
  `create index "challengeSessionsByDate"
    on "challengeSessions" ("userId", "date", "createdAt", "id")`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
};
