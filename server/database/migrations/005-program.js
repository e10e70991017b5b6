import { createHash } from 'node:crypto';
import { sql } from 'kysely';

const NEW_TABLES = [
  // "setFor" is a facility's id or 'network'. "value" is JSON, or null for "the network's again".
  `create table "programChanges" (
    "setFor" text not null,
    "movementId" text not null,
    "division" text not null,
    "field" text not null,
    "fromCycleId" text not null,
    "value" text,
    "savedAt" text,
    primary key ("setFor", "movementId", "division", "field", "fromCycleId"))`,

  `create table "networkWeeks" (
    "cycleId" text primary key,
    "benchmarkWeekStart" text not null,
    "benchmarkWeekEnd" text not null)`,
];

// The first release stored a target's three fields together, so a coach who changed one also
// stored copies of the network's other two. These are its target, load and digest of the notes.
const FIRST_PROGRAM = {
  'skierg athlete': [220, null, '79c54dddd1f7'],
  'skierg pro': [270, null, '76ce1ad3fb9c'],
  'skierg elite': [320, null, '7b7d83b294b5'],
  'floor_press athlete': [25, 10, 'e0ed52538a0f'],
  'floor_press pro': [30, 15, '045dc59d1a38'],
  'floor_press elite': [35, 22.5, 'd7af871418f3'],
  'deadlift athlete': [30, 30, '99d9afb92d34'],
  'deadlift pro': [40, 45, '31be76ebd7db'],
  'deadlift elite': [45, 60, '856e3c697287'],
  'goblet_squat athlete': [30, 12, 'df224ac750c3'],
  'goblet_squat pro': [35, 16, '871a474db4e9'],
  'goblet_squat elite': [40, 24, 'a7cbc8e003d3'],
};

const digest = (text) => createHash('sha256').update(text).digest('hex').slice(0, 12);

const typedFields = (target) => {
  const [value, loadKg, notes] = FIRST_PROGRAM[`${target.movementId} ${target.division}`];
  return [
    target.targetValue !== value && 'targetValue',
    target.recommendedLoadKg !== loadKg && 'recommendedLoadKg',
    digest(target.scalingNotes) !== notes && 'scalingNotes',
  ].filter(Boolean);
};

// The empty cycle id sorts first, so quarters from before the upgrade take today's targets.
const changeOf = (row, field) => ({
  setFor: row.facilityId,
  movementId: row.movementId,
  division: row.division,
  field,
  fromCycleId: '',
  value: JSON.stringify(row[field]),
  savedAt: row.updatedAt ?? null,
});

export const up = async (db) => {
  for (const statement of NEW_TABLES) await sql.raw(statement).execute(db);
  const targets = await db.selectFrom('targets').selectAll().execute();
  const guides = await db.selectFrom('guides').selectAll().execute();
  const changes = [
    ...targets.flatMap((target) => typedFields(target).map((field) => changeOf(target, field))),
    ...guides.map((guide) => changeOf(guide, 'body')),
  ];
  for (const change of changes) await db.insertInto('programChanges').values(change).execute();
  for (const table of ['targets', 'guides']) await db.schema.dropTable(table).execute();
};
