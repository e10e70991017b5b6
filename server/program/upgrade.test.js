import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entryFor } from '#rules';
import * as firstRelease from '../database/migrations/001-first-release.js';
import * as program from '../database/migrations/005-program.js';
import { createDialect } from '../database/sqlite.js';
import { Kysely } from 'kysely';
import { LAST_Q4, NOW } from '../testing/gym.js';
import { programInCycle } from './content.js';

const FIRST_NOTES =
  'Keep the load under half of your best single lift. Take off 10 kg if your back rounds in practice.';

test('of an override from the first release, only what the coach changed stays theirs', async (t) => {
  const db = new Kysely({ dialect: createDialect(':memory:') });
  t.after(() => db.destroy());
  await firstRelease.up(db);
  const facility = { id: 'east', name: 'East', city: 'Austin', state: 'TX', timeZone: 'UTC' };
  await db
    .insertInto('facilities')
    .values({ ...facility, active: true })
    .execute();
  const key = (division) => ({ facilityId: 'east', movementId: 'deadlift', division });
  await db
    .insertInto('targets')
    .values([
      { ...key('pro'), targetValue: 44, recommendedLoadKg: 45, scalingNotes: FIRST_NOTES },
      { ...key('elite'), targetValue: 45, recommendedLoadKg: 61.23496995, scalingNotes: '' },
    ])
    .execute();
  await db
    .insertInto('guides')
    .values({ ...key('pro'), body: 'Brace.', updatedAt: NOW })
    .execute();
  await program.up(db);

  const entries = await programInCycle(db, 'east', LAST_Q4);
  const [pro, elite] = ['pro', 'elite'].map((division) => entryFor(entries, 'deadlift', division));
  assert.deepEqual(pro.ownFields.toSorted(), ['body', 'targetValue']);
  assert.deepEqual([pro.targetValue, pro.isLoadTyped, pro.updatedAt], [44, false, NOW]);
  assert.doesNotMatch(pro.scalingNotes, /kg/);
  assert.deepEqual(
    [elite.recommendedLoadKg, elite.isLoadTyped, elite.scalingNotes],
    [61.23496995, true, ''],
  );
});
