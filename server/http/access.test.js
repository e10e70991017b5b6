import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callerOf } from '../testing/caller.js';
import { callRoute } from '../testing/callRoute.js';
import { accepted, atOnce, openGym, refused, tally } from '../testing/gym.js';
import { registeredRoutes } from '../testing/routes.js';
import { sampleCall, SAMPLES } from '../testing/sampleCalls.js';

const routes = await registeredRoutes();

test('every registered route has a sample', () => {
  assert.deepEqual(routes.map(({ name }) => name).sort(), Object.keys(SAMPLES).sort());
});

test("no outsider reads or changes a member's records through any route", async (t) => {
  const gym = await openGym(t);
  for (const route of routes) {
    await t.test(route.name, async () => {
      const owner = await gym.addMember();
      const call = await sampleCall(gym, owner, route.name);
      const ownersView = async () => [await owner.me(), accepted(await owner.get('/guides'))];
      const before = await ownersView();
      const outsiders = [
        gym.stranger,
        await gym.addMember({ membershipStatus: 'pending' }),
        await gym.addMember(),
        await gym.addCoach({ facilityId: gym.away.id }),
      ];

      const bodies = [];
      for (const outsider of outsiders) bodies.push((await callRoute(outsider, route, call)).body);
      assert.deepEqual(
        bodies.map(({ code }) => code ?? 'ok'),
        SAMPLES[route.name].outsiders,
      );
      // What these two are sent is the owner's own proof.
      if (['POST /auth/verify-code', 'POST /auth/outcome'].includes(route.name)) return;
      assert.doesNotMatch(JSON.stringify(bodies), new RegExp(owner.id));
      assert.deepEqual(await ownersView(), before);
    });
  }
});

test('a made-up token is a stranger, and HEAD is guarded as GET is', async (t) => {
  const gym = await openGym(t);
  const member = await gym.addMember();
  for (const authorization of ['Bearer', 'Bearer nope', `Basic ${member.token}`, member.token]) {
    refused(await gym.stranger.get('/me', undefined, { authorization }), 401, 'signed_out');
  }
  assert.equal((await member.send('HEAD', '/staff/members')).status, 403);
  assert.equal((await member.get('/me')).headers['cache-control'], 'no-store');
});

test('requests are limited per member, and per network for strangers', async (t) => {
  const gym = await openGym(t, { requestsPerMinute: 5 });
  const [busy, neighbor] = [await gym.addMember(), await gym.addMember()];
  const answers = await atOnce(7, (index) => busy.get(index % 2 ? '/me' : '/scores'));
  assert.deepEqual(tally(answers), { ok: 5, rate_limited: 2 });
  const limited = await busy.get('/me');
  refused(limited, 429, 'rate_limited');
  assert.ok(Number(limited.headers['retry-after']) > 0);

  for (const addressOf of [() => '127.0.0.1', (index) => `2001:db8::${index + 1}`]) {
    const guesses = await atOnce(7, (index) =>
      callerOf(gym.app, { token: `guess${index}`, remoteAddress: addressOf(index) }).get('/me'),
    );
    assert.deepEqual(tally(guesses), { signed_out: 5, rate_limited: 2 });
  }
  accepted(await neighbor.get('/me'));
});
