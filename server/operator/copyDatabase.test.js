import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { buildServer } from '../app.js';
import { openDatabase } from '../database/open.js';
import { callerOf } from '../testing/caller.js';
import { callRoute } from '../testing/callRoute.js';
import { lastingDatabaseUrl, sqliteFile } from '../testing/database.js';
import { accepted, openGym, PASSWORD } from '../testing/gym.js';
import { registeredRoutes } from '../testing/routes.js';
import { sampleCall } from '../testing/sampleCalls.js';
import { finishFlow } from '../testing/signIn.js';
import { allRows } from '../testing/tables.js';
import { copyDatabase } from './copyDatabase.js';

const routes = await registeredRoutes();
const ENDS_ACCESS = /^(DELETE|POST \/auth\/(signout|verify))/;

const open = async (t, url) => {
  const db = await openDatabase(url);
  t.after(() => db.destroy());
  return db;
};

const contentsOf = async (db) => {
  const sorted = (rows) => rows.map((row) => JSON.stringify(Object.entries(row).sort())).sort();
  const tables = Object.entries(await allRows(db));
  return Object.fromEntries(tables.map(([table, rows]) => [table, sorted(rows)]));
};

/** A gym in which every kind of record has been written, and the reads that can be made of it. */
const usedGym = async (t, url) => {
  const gym = await openGym(t, { url });
  const [owner, coach] = [await gym.addMember(), await gym.addCoach()];
  const reads = [];
  for (const route of routes.filter(({ name }) => !ENDS_ACCESS.test(name))) {
    const caller = route.access === 'staff' ? coach : owner;
    const call = await sampleCall(gym, owner, route.name);
    if (route.method === 'GET') reads.push({ route, call, token: caller.token });
    else await callRoute(caller, route, call);
    await coach.patch(`/staff/members/${owner.id}`, { membershipStatus: 'verified' });
  }
  accepted(await owner.log(20, { movementId: 'floor_press', loadKg: 0.1 + 0.2 }));
  accepted(await owner.put('/goals/floor_press', { targetValue: 25 }));
  return { gym, owner, reads };
};

const answersOf = (app, reads) =>
  Promise.all(
    reads.map(async ({ route, call, token }) => {
      const { status, text } = await callRoute(callerOf(app, { token }), route, call);
      return [route.name, status, text];
    }),
  );

for (const [direction, sourceUrl, targetUrl] of [
  ['from', sqliteFile, lastingDatabaseUrl],
  ['to', lastingDatabaseUrl, sqliteFile],
]) {
  test(`after a copy ${direction} SQLite, every row, answer and sign-in is the same`, async (t) => {
    const { gym, owner, reads } = await usedGym(t, await sourceUrl());
    const db = await open(t, await targetUrl());
    const before = await answersOf(gym.app, reads);
    const reports = [];
    const { rows, accounts } = await copyDatabase(gym.db, db, (...report) => reports.push(report));
    assert.deepEqual([accounts, reports[0], reports.at(-1)], [2, [0, rows], [rows, rows]]);
    assert.deepEqual(await contentsOf(db), await contentsOf(gym.db));

    const app = buildServer({ db, clock: gym.clock, codeSender: gym.codeSender });
    t.after(() => app.close());
    assert.deepEqual(await answersOf(app, reads), before);

    gym.clock.advance(3_600_000);
    const moved = { ...gym, app, stranger: callerOf(app) };
    const member = await finishFlow(moved, 'signin', { email: owner.email, password: PASSWORD });
    const { id } = (await owner.me()).scores.find(({ movementId }) => movementId === 'floor_press');
    accepted(await member.patch(`/scores/${id}`, { value: 21 }));
    const { revisions } = accepted(await member.get(`/scores/${id}/revisions`));
    assert.equal(revisions[0].value, 20, 'The triggers work again.');
  });
}

test("a later migration's table and column are copied, past one statement's worth", async (t) => {
  const gym = await openGym(t, { url: sqliteFile() });
  const target = await open(t, await lastingDatabaseUrl());
  for (const db of [gym.db, target]) {
    await sql`create table "awards" ("userId" text references "users", "at" integer)`.execute(db);
    await sql`alter table "users" add column "likesAwards" boolean`.execute(db);
  }
  await gym.addMember();
  const { id: userId } = await gym.addMember({ likesAwards: true });
  const awards = Array.from({ length: 1201 }, (_, at) => ({ userId, at }));
  await gym.db.insertInto('awards').values(awards).execute();
  await copyDatabase(gym.db, target, () => {});
  assert.deepEqual(await contentsOf(target), await contentsOf(gym.db));
});

test('a copy that fails leaves nothing, and one into a database in use changes nothing', async (t) => {
  const gym = await openGym(t, { url: sqliteFile() });
  accepted(await (await gym.addMember()).log(30));
  const target = await open(t, await lastingDatabaseUrl());
  const empty = await contentsOf(target);
  const failAtTheEnd = (done, total) => assert.ok(done < total, 'cut short');
  await assert.rejects(copyDatabase(gym.db, target, failAtTheEnd), /cut short/);
  assert.deepEqual(await contentsOf(target), empty);

  await copyDatabase(gym.db, target, () => {});
  const copied = await contentsOf(target);
  await gym.addMember();
  await assert.rejects(
    copyDatabase(gym.db, target, () => {}),
    /not empty/,
  );
  assert.deepEqual(await contentsOf(target), copied);
});

test('a write during the copy neither waits nor half appears in it', async (t) => {
  const url = await lastingDatabaseUrl();
  const gym = await openGym(t, { url });
  await gym.addMember();
  const [source, target] = [await open(t, url), await open(t, sqliteFile())];
  const before = await contentsOf(source);
  let joined;
  const slowTarget = target.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => {
      await joined;
      return result;
    },
  });
  await copyDatabase(source, slowTarget, () => (joined ??= gym.addMember()));
  assert.deepEqual(await contentsOf(target), before);
  accepted(await (await joined).get('/me'));
});
