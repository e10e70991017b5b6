import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { addDays, daysOfCycle } from '#rules';
import { startMockGateway } from '../../../server/testing/mockGateway.js';
import { scratchFolder } from '../../../server/testing/scratchFolder.js';
import { dayInZone } from '../../../server/time.js';
import { run, startListening } from './program.js';

export const FACILITIES_CSV = fileURLToPath(
  new URL('../../../docs/facilities.example.csv', import.meta.url),
);

const person = (name, phone) => ({ email: `${name}@example.com`, password: 'lift-heavy', phone });
export const COACH = person('coach', '+15125550100');
export const MEMBER = person('member', '+15125550101');
export const MEMBERSHIP_NUMBER = 'RV-70412';

/** The body of an answer that must be a success. */
export const accepted = async (answer) => {
  const { status, body } = await answer;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
};

/** The output of a command that must succeed. */
export const succeeded = async (result) => {
  const { status, output } = await result;
  assert.equal(status, 0, output);
  return output;
};

/** What an operator has before the first command: a home folder, a gateway and the settings. */
export const prepareSite = async (t, settings) => {
  const folder = scratchFolder();
  const gateway = await startMockGateway();
  t.after(gateway.close);
  const env = {
    HOME: folder,
    DATABASE_URL: join(folder, 'gym.sqlite'),
    TEXT_GATEWAY_URL: gateway.url,
    REQUESTS_PER_MINUTE: '1000000',
    ...settings,
  };
  return {
    folder,
    gateway,
    env,
    run: (...args) => run(args, env),
    serve: (changes) => startListening(t, ['serve'], { ...env, ...changes }),
  };
};

export const enterCode = (site, server, { challengeId }, phone) =>
  server.call('POST /auth/verify-code', {
    body: { challengeId, code: site.gateway.codeSentTo(phone) },
  });

export const signIn = (server, { email, password }) =>
  server.call('POST /auth/signin', { body: { email, password } });

export const signUp = async (site, server, who) => {
  const sent = await accepted(server.call('POST /auth/signup', { body: who }));
  return accepted(enterCode(site, server, sent, who.phone));
};

const openWeek = async (server, { token }, timeZone) => {
  const { cycle } = await accepted(server.call('GET /me', { token }));
  const today = dayInZone(Date.now(), timeZone);
  // Tomorrow too, for a run that crosses midnight.
  const end = today < daysOfCycle(cycle).last ? addDays(today, 1) : today;
  const body = { benchmarkWeekStart: today, benchmarkWeekEnd: end };
  await accepted(server.call(`PUT /staff/benchmark-weeks/${cycle.id}`, { token, body }));
};

/** From an empty database to an approved member in an open benchmark week, as people would do it. */
export const openGym = async (t, settings) => {
  const site = await prepareSite(t, settings);
  await succeeded(site.run('import-facilities', FACILITIES_CSV));
  const server = await site.serve();

  const coach = await signUp(site, server, COACH);
  await succeeded(site.run('add-staff', COACH.email, '--facility', 'Riverside'));

  const member = await signUp(site, server, MEMBER);
  const {
    facilities: [home],
  } = await accepted(server.call('GET /facilities?q=riverside', member));
  const request = { facilityId: home.id, membershipNumber: MEMBERSHIP_NUMBER };
  await accepted(server.call('POST /membership-requests', { ...member, body: request }));

  const { members } = await accepted(server.call('GET /staff/members?status=pending', coach));
  const approval = { ...coach, body: { membershipStatus: 'verified' } };
  await accepted(server.call(`PATCH /staff/members/${members[0].id}`, approval));
  await openWeek(server, coach, home.timeZone);
  return { site, server, coach, member };
};

export const logScore = (server, { token }, fields) =>
  server.call('POST /scores', {
    token,
    body: { requestId: randomUUID(), movementId: 'deadlift', value: 30, ...fields },
  });

export const untilHealth = async (server, status) => {
  for (let tries = 0; (await server.call('GET /health')).status !== status; tries += 1) {
    assert.ok(tries < 100, `/health never answered ${status}.`);
    await sleep(200);
  }
};
