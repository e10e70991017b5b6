import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY_MS } from '#rules';
import { callRoute } from '../testing/callRoute.js';
import { accepted, openGym, PASSWORD, Q1, refused } from '../testing/gym.js';
import { registeredRoutes } from '../testing/routes.js';
import { sampleCalls } from '../testing/sampleCalls.js';
import { askForCode, enterCode, finishFlow, newcomer } from '../testing/signIn.js';
import { allRows } from '../testing/tables.js';
import { removeExpiredRows } from './sweep.js';

const TABLES_ABOUT_NO_MEMBER = [
  'benchmarkWeeks',
  'facilities',
  'healthProbes',
  'marks',
  'networkWeeks',
  'programChanges',
];

const filledTables = (rows) => Object.keys(rows).filter((table) => rows[table].length > 0);

test('deleting an account leaves no row about it in any table, and frees email and phone', async (t) => {
  const gym = await openGym(t);
  const bystander = await gym.addMember();
  const awayCoach = await gym.addCoach({ facilityId: gym.away.id });
  accepted(await bystander.log(30));
  const before = await allRows(gym.db);

  const contact = { email: 'leaver@example.com', phone: '+15125550199' };
  await askForCode(gym, 'signup', { ...contact, password: PASSWORD });
  const member = { ...(await gym.addMember(contact)), ...contact };
  const calls = await sampleCalls(gym, member);
  for (const route of await registeredRoutes()) {
    const makesRecords = route.access === 'verified' && route.method !== 'DELETE';
    if (makesRecords) accepted(await callRoute(member, route, calls[route.name]));
  }
  const move = { facilityId: gym.away.id, membershipNumber: 'B-1' };
  accepted(await member.post('/membership-requests', move));
  accepted(await awayCoach.get('/staff/members'));
  // Written directly, since no one is both between gyms and granted late entry.
  const lateEntry = { userId: member.id, cycleId: Q1, expiresAt: '2999-01-01T00:00:00.000Z' };
  await gym.db.insertInto('lateEntries').values(lateEntry).execute();
  await gym.stranger.post('/auth/signin', { email: member.email, password: 'nope' });
  const during = await allRows(gym.db);
  const unused = Object.keys(during).filter(
    (table) => during[table].length === before[table].length,
  );
  assert.deepEqual(
    unused.sort(),
    TABLES_ABOUT_NO_MEMBER,
    'give the member a row in each new table',
  );

  accepted(await member.delete('/me'));
  refused(await member.get('/me'), 401, 'signed_out');
  // What remains is the count of texts sent from a network address, which names no member.
  const { counters, ...after } = await allRows(gym.db);
  assert.deepEqual(
    counters.map(({ subject }) => subject),
    [null],
  );
  assert.deepEqual({ ...after, counters: [] }, before);
  await finishFlow(gym, 'signup', { ...contact, password: PASSWORD });
});

test('a coach who has approved members and entered scores leaves no row either', async (t) => {
  const gym = await openGym(t);
  const [coach, member] = [
    await gym.addCoach(),
    await gym.addMember({ membershipStatus: 'pending' }),
  ];
  accepted(await coach.get('/staff/members'));
  accepted(await coach.patch(`/staff/members/${member.id}`, { membershipStatus: 'verified' }));
  const score = { requestId: randomUUID(), movementId: 'deadlift', value: 30 };
  accepted(await coach.post(`/staff/members/${member.id}/scores`, score));

  accepted(await coach.delete('/me'));
  const everything = JSON.stringify(await allRows(gym.db));
  for (const trace of [coach.id, coach.email, coach.phone]) assert.ok(!everything.includes(trace));
  assert.equal((await member.me()).scores[0].value, 30);
});

test('a phone whose token is dead can learn whether the account is', async (t) => {
  const gym = await openGym(t);
  const [leaver, stayer] = [await gym.addMember(), await gym.addMember()];
  accepted(await leaver.delete('/me'));
  accepted(await stayer.post('/auth/signout'));
  refused(await stayer.delete('/me'), 401, 'signed_out');
  const ask = async ({ id }) => accepted(await gym.stranger.get(`/accounts/${id}`));
  assert.deepEqual([await ask(leaver), await ask(stayer)], [{ exists: false }, { exists: true }]);
});

test('saves that race an account deletion leave nothing behind and cause no fault', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  const signIn = await askForCode(gym, 'signin', { email: member.email, password: PASSWORD });
  const answers = await Promise.all([
    member.log(30),
    member.post('/division-choice', { division: 'pro' }),
    enterCode(gym, signIn),
    member.delete('/me'),
    member.log(31, { replace: true }),
    member.get('/me'),
  ]);
  assert.deepEqual(
    answers.filter(({ status }) => status >= 500),
    [],
  );
  assert.deepEqual(filledTables({ ...(await allRows(gym.db)), counters: [] }), ['facilities']);
});

test('an abandoned sign-up is swept away', async (t) => {
  const gym = await openGym(t);
  await askForCode(gym, 'signup', newcomer());
  await removeExpiredRows(gym.db, gym.clock());
  assert.ok(filledTables(await allRows(gym.db)).includes('codeChallenges'));
  await removeExpiredRows(gym.db, gym.clock() + DAY_MS);
  assert.deepEqual(filledTables(await allRows(gym.db)), ['facilities']);
});

test('no password, code or token stands in the clear in a log, an answer or a column', async (t) => {
  const gym = await openGym(t);
  // Fixed, so that it cannot turn up by chance in a timestamp or an id.
  const code = '914 207';
  t.mock.method(gym.codeSender, 'newCode', () => code.replace(' ', ''));
  const { email } = newcomer();
  const newPassword = 'the second secret';
  const first = await finishFlow(gym, 'signup', newcomer());
  const second = await finishFlow(gym, 'reset', { email }, { newPassword, code });
  const open = await askForCode(gym, 'signup', newcomer(1));
  const answers = [
    await first.get('/me'),
    await second.get('/me'),
    await gym.stranger.post('/auth/signin', { email, password: PASSWORD }),
    await gym.stranger.post('/auth/signin', { email, password: [newPassword] }),
    await gym.stranger.sendRaw('POST', '/auth/signin', `{"password": ${newPassword}}`),
  ];
  const rows = await allRows(gym.db);
  assert.match(rows.users[0].passwordHash, /^\$argon2id\$/);

  await sql`drop table "tokens"`.execute(gym.db);
  answers.push(await enterCode(gym, open), await second.get('/me'));
  for (const answer of answers.slice(-2)) refused(answer, 500, 'server_error');
  assert.match(gym.log.join(''), /request failed/);

  const secrets = [
    PASSWORD,
    newPassword,
    first.token,
    second.token,
    open.challengeId,
    /(?<![\w.])914 ?207\b/,
  ];
  const hashes = /argon2|passwordHash|tokenHash/;
  for (const [place, text] of Object.entries({
    log: gym.log.join(''),
    answers: JSON.stringify(answers),
    columns: JSON.stringify(rows),
  })) {
    for (const secret of secrets) assert.doesNotMatch(text, new RegExp(secret), place);
    if (place !== 'columns') assert.doesNotMatch(text, hashes, place);
  }
});
