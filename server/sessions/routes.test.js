import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, newestSessionFirst } from '#rules';
import { DELETION_MARKERS_KEPT } from './queries.js';
import { accepted, atOnce, NOW, openGym, refused, tally, TODAY } from '../testing/gym.js';

const withMember = async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  return {
    ...gym,
    member,
    logSession: (fields, as = member) =>
      as.post('/challenge-sessions', {
        id: randomUUID(),
        date: TODAY,
        minutes: 30,
        type: 'Run',
        ...fields,
      }),
    listed: async (as = member) => accepted(await as.get('/challenge-sessions')).sessions,
  };
};

test('two identical sessions both count, and a replay adds nothing', async (t) => {
  const { member, logSession, listed } = await withMember(t);
  const id = randomUUID();
  const answers = await atOnce(10, (index) =>
    logSession({ id: index % 2 ? id.toUpperCase() : id }),
  );
  for (const answer of answers) assert.deepEqual(accepted(answer), answers[0].body);
  accepted(await logSession());
  assert.deepEqual([(await listed()).length, (await member.me()).cycleSessions.length], [2, 2]);
});

test('a deleted session stays deleted when it is replayed, and the answer says so', async (t) => {
  const { member, logSession, listed } = await withMember(t);
  const { session, deleted } = accepted(await logSession());
  assert.equal(deleted, false);
  (await atOnce(2, () => member.delete(`/challenge-sessions/${session.id}`))).forEach(accepted);
  assert.equal(accepted(await logSession({ id: session.id })).deleted, true);
  assert.deepEqual(await listed(), []);
});

test('a session stays deleted when its delete overtakes it', async (t) => {
  const { member, logSession, listed } = await withMember(t);
  const id = randomUUID();
  refused(await member.delete(`/challenge-sessions/${id}`), 404, 'not_found');
  assert.equal(accepted(await logSession({ id })).deleted, true);
  assert.deepEqual(await listed(), []);
});

test("another member's use of the same id changes nothing", async (t) => {
  const { addMember, logSession, listed } = await withMember(t);
  const other = await addMember();
  const { session } = accepted(await logSession());
  assert.equal(
    accepted(await logSession({ id: session.id, minutes: 5 }, other)).session.minutes,
    5,
  );
  accepted(await other.delete(`/challenge-sessions/${session.id}`));
  assert.deepEqual(await listed(), [session]);
});

test('minutes, date and type have limits', async (t) => {
  const { logSession } = await withMember(t);
  accepted(await logSession({ minutes: 1440, type: '💪'.repeat(40) }));
  for (const minutes of [0, 1441, 1.5])
    refused(await logSession({ minutes }), 400, 'out_of_range', /1 to 1,440/);
  refused(await logSession({ date: addDays(TODAY, 2) }), 400, 'out_of_range', /future/);
  refused(await logSession({ type: 'x'.repeat(41) }), 400, 'invalid_input', /40/);
  refused(await logSession({ type: ' ' }), 400, 'invalid_input', /session type/);
});

test("history comes in pages, in the phone's order, with none missed or repeated", async (t) => {
  const { member, logSession } = await withMember(t);
  const answers = await atOnce(130, (index) => logSession({ date: addDays(TODAY, -(index % 3)) }));
  const first = accepted(await member.get('/challenge-sessions'));
  const second = accepted(await member.get(`/challenge-sessions?before=${first.next}`));
  assert.deepEqual([first.sessions.length, second.next], [100, null]);
  assert.deepEqual(
    [...first.sessions, ...second.sessions],
    answers.map(({ body }) => body.session).sort(newestSessionFirst),
  );
});

/** Rows put straight into the database, as a release with no limits could have left them. */
const storeSessions = async (db, userId, count, fieldsOf) => {
  const rows = Array.from({ length: count }, (_, index) => ({
    userId,
    id: randomUUID(),
    minutes: 30,
    type: 'Run',
    createdAt: NOW,
    deleted: false,
    ...fieldsOf(index),
  }));
  for (let start = 0; start < count; start += 2000) {
    await db
      .insertInto('challengeSessions')
      .values(rows.slice(start, start + 2000))
      .execute();
  }
};

test('a day takes 50 sessions, however they race, and a replay or a freed place still works', async (t) => {
  const { member, logSession } = await withMember(t);
  const answers = await atOnce(60, () => logSession());
  assert.deepEqual(tally(answers), { ok: 50, limit_reached: 10 });
  refused(await logSession(), 409, 'limit_reached', /50 sessions/);
  const { id } = answers.find(({ status }) => status === 200).body.session;
  accepted(await logSession({ id }));
  accepted(await logSession({ date: addDays(TODAY, -1) }));
  accepted(await member.delete(`/challenge-sessions/${id}`));
  accepted(await logSession());
});

test('an account takes 20,000 sessions', async (t) => {
  const { db, member, logSession } = await withMember(t);
  await storeSessions(db, member.id, 19_999, (index) => ({
    date: addDays(TODAY, -1 - (index % 500)),
  }));
  accepted(await logSession());
  refused(await logSession(), 409, 'limit_reached', /20,000 sessions/);
});

test('72,000 stored sessions stay and are counted, in a small answer', async (t) => {
  const { db, member, listed } = await withMember(t);
  await storeSessions(db, member.id, 72_000, (index) => ({ date: addDays(TODAY, -(index % 60)) }));
  const me = await member.me();
  assert.deepEqual([me.cycleSessionCount, me.cycleSessions.length], [72_000, 200]);
  assert.ok(JSON.stringify(me).length < 50_000);
  assert.deepEqual(await listed(), me.cycleSessions.slice(0, 100));
  accepted(await member.delete(`/challenge-sessions/${me.cycleSessions[0].id}`));
  assert.equal((await member.me()).cycleSessionCount, 71_999);
});

test("the newest deletion markers are kept, with the first release's, and no session goes", async (t) => {
  const { db, member, logSession, listed } = await withMember(t);
  const { session } = accepted(await logSession());
  const marker = (deletedAt) => ({ date: '', deleted: true, deletedAt });
  await storeSessions(db, member.id, 5, () => marker(null));
  await storeSessions(db, member.id, DELETION_MARKERS_KEPT, () =>
    marker('2027-01-01T00:00:00.000Z'),
  );
  const ids = Array.from({ length: 10 }, () => randomUUID());
  await atOnce(ids.length, (index) => member.delete(`/challenge-sessions/${ids[index]}`));

  const markers = await db
    .selectFrom('challengeSessions')
    .select('id')
    .where('date', '=', '')
    .execute();
  assert.equal(markers.length, DELETION_MARKERS_KEPT + 5);
  for (const id of ids) assert.equal(accepted(await logSession({ id })).deleted, true);
  assert.deepEqual(await listed(), [session]);
});
