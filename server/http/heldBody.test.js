import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { updateUser, userById } from '../accounts/users.js';
import { buildServer } from '../app.js';
import { callRoute } from '../testing/callRoute.js';
import { accepted, openGym, refused } from '../testing/gym.js';
import { registeredRoutes } from '../testing/routes.js';
import { sampleCall } from '../testing/sampleCalls.js';

const listeningGym = async (t, parts) => {
  const gym = await openGym(t, parts);
  const url = await gym.app.listen({ host: '127.0.0.1', port: 0 });

  /** A caller whose headers arrive, then `meanwhile()` runs, and only then the body is sent. */
  const holdingBody = ({ token }, meanwhile) => ({
    send: async (method, path, body) => {
      const headers = {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'content-length': Buffer.byteLength(JSON.stringify(body)),
        expect: '100-continue',
      };
      const outgoing = request(url + path, { method, headers, agent: false });
      const answered = once(outgoing, 'response');
      await once(outgoing, 'continue');
      // A whole request after it, so that anything done on the headers alone has been done.
      await gym.stranger.get('/me', undefined, { authorization: headers.authorization });
      await meanwhile();
      outgoing.end(JSON.stringify(body));
      const [response] = await answered;
      return { status: response.statusCode, body: await json(response) };
    },
  });
  return { ...gym, port: gym.app.server.address().port, holdingBody };
};

test('a right that ends while the body is held back is gone, on every route with a body', async (t) => {
  const gym = await listeningGym(t);
  const ENDINGS = {
    staff: [({ id }) => updateUser(gym.db, id, { role: 'member' }), 'not_staff'],
    verified: [
      ({ id }) => updateUser(gym.db, id, { membershipStatus: 'rejected' }),
      'not_verified',
    ],
    account: [(caller) => caller.post('/auth/signout'), 'signed_out'],
  };
  for (const route of await registeredRoutes()) {
    if (!route.schema.body || route.access === 'public') continue;
    const [end, code] = ENDINGS[route.access];
    const owner = await gym.addMember();
    const caller = route.access === 'staff' ? await gym.addCoach() : owner;
    const call = await sampleCall(gym, owner, route.name);
    const slow = gym.holdingBody(caller, () => end(caller));
    assert.equal((await callRoute(slow, route, call)).body.code, code, route.name);
  }
});

test('an account that is made staff meanwhile cannot take the role to another gym', async (t) => {
  const gym = await listeningGym(t);
  const member = await gym.addMember();
  const slow = gym.holdingBody(member, () => updateUser(gym.db, member.id, { role: 'staff' }));
  const body = { facilityId: gym.away.id, membershipNumber: '7' };
  refused(await slow.send('POST', '/membership-requests', body), 403, 'staff_facility');
  assert.equal((await userById(gym.db, member.id)).facilityId, gym.home.id);
});

test('a week that closes meanwhile is closed', async (t) => {
  const gym = await listeningGym(t);
  const slow = gym.holdingBody(await gym.addMember(), () => gym.clock.set('2027-03-27T00:00:00Z'));
  const body = { requestId: randomUUID(), movementId: 'deadlift', value: 30 };
  refused(await slow.send('POST', '/scores', body), 403, 'week_closed');
});

test('a request that never finishes arriving is cut off at the limit', async (t) => {
  const requestLimitMs = 600;
  const gym = await listeningGym(t, { requestLimitMs });
  const head = 'POST /auth/signin HTTP/1.1\r\nhost: gym\r\ncontent-type: application/json\r\n';
  const cutOff = async (sent) => {
    const start = performance.now();
    const socket = connect(gym.port, '127.0.0.1');
    socket.write(sent);
    assert.match(await text(socket), /^HTTP\/1.1 408/);
    const ms = performance.now() - start;
    // The upper bound is only far enough below Node's defaults to tell them apart on a busy machine.
    assert.ok(ms >= requestLimitMs - 1 && ms < 15_000, `${ms} ms`);
  };
  await Promise.all(['', head, `${head}content-length: 9\r\n\r\n{`].map(cutOff));
  accepted(await gym.stranger.get('/health'));
});

test('that limit is 30 seconds, looked at twice a second', async (t) => {
  const app = buildServer({});
  t.after(() => app.close());
  const { requestTimeout, headersTimeout, connectionsCheckingInterval } = app.server;
  assert.deepEqual([requestTimeout, headersTimeout, connectionsCheckingInterval], [3e4, 3e4, 500]);
});
