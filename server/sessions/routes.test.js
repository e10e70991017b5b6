import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, newestSessionFirst } from '#rules';
import { accepted, atOnce, openGym, refused, TODAY } from '../testing/gym.js';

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
