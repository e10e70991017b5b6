import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REASONS } from '#rules';
import { GATEWAY_REPLIES } from '../../server/testing/mockGateway.js';
import { accepted, MEMBER, prepareSite, signUp } from './support/gym.js';

test('a gateway that refuses, queues, drops or hangs gives a clear error until it recovers', async (t) => {
  const site = await prepareSite(t);
  const server = await site.serve();
  for (const fault of ['unauthorized', 'queued', 'drops', 'hangs']) {
    site.gateway.reply = GATEWAY_REPLIES[fault];
    assert.deepEqual(
      await server.call('POST /auth/signup', { body: MEMBER }),
      { status: 503, body: { code: 'text_failed', reason: REASONS.text_failed } },
      fault,
    );
  }
  site.gateway.reply = GATEWAY_REPLIES.accepted;
  await accepted(server.call('GET /me', await signUp(site, server, MEMBER)));

  const { output } = await server.stop();
  assert.match(output, /refused the username.*no connection to a carrier.*reached.*no answer/s);
});

test('texts go to +1 numbers unless TEXT_CALLING_CODES says otherwise', async (t) => {
  const site = await prepareSite(t);
  const abroad = { ...MEMBER, phone: '+447400123456' };
  const { body } = await (await site.serve()).call('POST /auth/signup', { body: abroad });
  assert.match(body.reason, /start with \+1\./);
  assert.deepEqual(site.gateway.texts, []);

  await signUp(site, await site.serve({ TEXT_CALLING_CODES: '1,44' }), abroad);
  assert.equal(site.gateway.texts[0].to, abroad.phone);
});
