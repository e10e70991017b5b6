import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { GATEWAY_PASSWORD } from '../../server/testing/mockGateway.js';
import { accepted, logScore, MEMBER, MEMBERSHIP_NUMBER, openGym, signIn } from './support/gym.js';

const CALLER_ADDRESS = '192.0.2.44';

test('the log tells of refusals and failures, and nothing of who met them', async (t) => {
  const { site, server, coach, member } = await openGym(t, { TRUST_PROXY: 'loopback' });
  const { score } = await accepted(logScore(server, member));
  const asMember = { ...member, headers: { 'x-forwarded-for': CALLER_ADDRESS } };
  await server.call(`PATCH /scores/${score.id}`, { ...asMember, body: { value: 700 } });
  await server.call(`GET /staff/members?q=${MEMBERSHIP_NUMBER}`, asMember);
  await server.call(`GET /people/${MEMBER.email}`, asMember);
  await server.call(`GET /scores/${MEMBER.email}%zz/revisions`, asMember);
  await signIn(server, { ...MEMBER, password: 'a-wrong-guess' });

  site.gateway.reply = (response, request) => response.writeHead(500).end(request.url);
  await signIn(server, MEMBER);
  new Database(site.env.DATABASE_URL).exec('drop table "scoreRevisions"').close();
  assert.equal((await server.call(`GET /scores/${score.id}/revisions`, asMember)).status, 500);

  const { output } = await server.stop();
  const lines = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.ok(lines.some(({ route, status }) => route === '/scores/:id' && status === 400));
  assert.match(output, /answered 500.*no such table/s);

  // Figures of the process itself could spell a six-digit code by chance.
  const logged = JSON.stringify(lines.map(({ pid, hostname, ...rest }) => rest));
  for (const secret of [
    'example.com',
    '5125550',
    'a-wrong-guess',
    MEMBER.password,
    MEMBERSHIP_NUMBER,
    CALLER_ADDRESS,
    GATEWAY_PASSWORD,
    score.id,
    site.gateway.codeSentTo(MEMBER.phone),
    ...[coach, member].flatMap(({ token, userId }) => [token, userId]),
  ]) {
    assert.ok(!logged.includes(secret), `The log holds ${secret}:\n${output}`);
  }
});
