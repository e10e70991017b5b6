import assert from 'node:assert/strict';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import {
  accepted,
  COACH,
  enterCode,
  FACILITIES_CSV,
  logScore,
  MEMBER,
  openGym,
  prepareSite,
  signIn,
  signUp,
  succeeded,
} from './support/gym.js';

test('an empty database becomes a gym with a saved score, kept in private files', async (t) => {
  const { site, server, member } = await openGym(t, { DATABASE_URL: '' });
  const { score, newRecord } = await accepted(logScore(server, member, { value: 38 }));
  assert.equal(newRecord, true);

  const made = readdirSync(site.folder, { recursive: true });
  assert.ok(made.some((path) => path.endsWith(join('fitness-benchmark-tracker', 'gym.sqlite'))));
  for (const path of made) assert.equal(statSync(join(site.folder, path)).mode & 0o077, 0, path);

  await succeeded(server.stop());
  const restarted = await site.serve();
  assert.deepEqual((await accepted(restarted.call('GET /scores', member))).scores, [score]);
});

test('a second import adds nothing, and a faulty one changes nothing', async (t) => {
  const site = await prepareSite(t);
  const importFile = (file) => site.run('import-facilities', file);
  assert.match(await succeeded(importFile(FACILITIES_CSV)), /5 added, 0 updated/);

  const faulty = join(site.folder, 'faulty.csv');
  writeFileSync(faulty, 'name,city,state,timezone\nNew,Waco,TX,UTC\nBad,Waco,TX,Mars/Base\n');
  const { status, output } = await importFile(faulty);
  assert.equal(status, 1);
  assert.match(output, /Line 3: time zone is “Mars\/Base”/);

  assert.match(await succeeded(importFile(FACILITIES_CSV)), /^0 added, 0 updated, 5 unchanged/);
});

test('remove-staff and set-phone take effect on a running server', async (t) => {
  const { site, server, coach, member } = await openGym(t);
  await succeeded(site.run('remove-staff', COACH.email));
  assert.equal((await server.call('GET /staff/members', coach)).body.code, 'not_staff');

  const halfDone = await accepted(signIn(server, MEMBER));
  await succeeded(site.run('set-phone', MEMBER.email, '(512) 555-0177'));
  assert.equal((await server.call('GET /me', member)).body.code, 'signed_out');
  assert.equal((await enterCode(site, server, halfDone, MEMBER.phone)).body.code, 'expired_code');

  const open = await accepted(signIn(server, MEMBER));
  const signedIn = await accepted(enterCode(site, server, open, '+15125550177'));
  assert.equal(signedIn.userId, member.userId);
});

test('a reviewer signs in with no text, unlock lifts a lock, and the settings reach /about', async (t) => {
  const about = { GYM_NAME: 'Iron Works', SUPPORT_CONTACT: 'help@example.com' };
  const site = await prepareSite(t, about);
  const server = await site.serve();
  const printed = await succeeded(site.run('add-reviewer'));
  const [email, password, code] = [...printed.matchAll(/^\w+: +(\S+)$/gm)].map(([, each]) => each);

  for (let guess = 0; guess < 5; guess += 1) await signIn(server, { email, password: 'nope' });
  assert.equal((await signIn(server, { email, password })).status, 429);
  await succeeded(site.run('unlock', email));
  const { challengeId } = await accepted(signIn(server, { email, password }));
  const body = { challengeId, code };
  await accepted(
    logScore(server, await accepted(server.call('POST /auth/verify-code', { body })), {
      value: 30,
    }),
  );
  assert.deepEqual(site.gateway.texts, []);

  assert.deepEqual(Object.values(await accepted(server.call('GET /about'))), Object.values(about));
});

test('serve has no demo accounts, switches or fixed code', async (t) => {
  const site = await prepareSite(t);
  const server = await site.serve();
  const demoLogin = { email: 'member@example.com', password: 'benchmark-demo' };
  assert.equal((await signIn(server, demoLogin)).body.code, 'unknown_email');
  assert.equal((await server.call('PUT /stand-in', { body: { offline: true } })).status, 404);

  const codes = new Set();
  for (const who of [COACH, MEMBER, { ...MEMBER, email: 'c@example.com', phone: '+15125550102' }]) {
    await signUp(site, server, who);
    codes.add(site.gateway.codeSentTo(who.phone));
  }
  assert.ok(codes.size > 1);
});

test('only a trusted proxy may name the address that a limit counts against', async (t) => {
  const site = await prepareSite(t, { REQUESTS_PER_MINUTE: '1' });
  const statusesFor = async (server) => {
    const statuses = [];
    for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.1']) {
      const headers = { 'x-forwarded-for': address };
      statuses.push((await server.call('GET /me', { headers })).status);
    }
    return statuses;
  };
  assert.deepEqual(await statusesFor(await site.serve()), [401, 429, 429]);
  assert.deepEqual(
    await statusesFor(await site.serve({ TRUST_PROXY: 'loopback' })),
    [401, 401, 429],
  );
});
