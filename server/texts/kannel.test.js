import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GATEWAY_PASSWORD, GATEWAY_REPLIES, startMockGateway } from '../testing/mockGateway.js';
import { kannelCodeSender } from './kannel.js';

const PHONE = '+15125550100';
const TEXT = '654321 is your code & more.';

const setUp = async (t, options) => {
  const gateway = await startMockGateway();
  t.after(gateway.close);
  const sender = kannelCodeSender({ gatewayUrl: gateway.url, callingCodes: ['1'], ...options });
  return { gateway, sender };
};

const assertFails = (sender, expected, couldArrive = false) =>
  assert.rejects(sender.send(PHONE, TEXT), ({ message, mayBeDelivered }) => {
    assert.equal(mayBeDelivered, couldArrive);
    assert.match(message, expected);
    assert.doesNotMatch(message, new RegExp(`5125550100|654321|${GATEWAY_PASSWORD}`));
    return true;
  });

test('adds the number and the text to the address, and keeps its login', async (t) => {
  const { gateway, sender } = await setUp(t);
  await sender.send(PHONE, TEXT);
  assert.deepEqual(gateway.texts, [
    { username: 'gym', password: GATEWAY_PASSWORD, to: PHONE, text: TEXT },
  ]);
});

test('makes six-digit codes that vary', async (t) => {
  const { sender } = await setUp(t);
  const codes = Array.from({ length: 20 }, () => sender.newCode());
  for (const code of codes) assert.match(code, /^\d{6}$/);
  assert.ok(new Set(codes).size > 1);
});

const echoes = (status, lead) => (response, request) =>
  response.writeHead(status).end(`${lead} ${decodeURIComponent(request.url)}`);

for (const [what, reply, expected, couldArrive] of [
  ['only queues the text', GATEWAY_REPLIES.queued, /202: it has no connection to a carrier/, true],
  ['refuses the login', GATEWAY_REPLIES.unauthorized, /403: .*password in TEXT_GATEWAY_URL/],
  ['denies the number', echoes(202, 'Sent. Denied receivers are:'), /will not text that number/],
  ['fails and repeats the request', echoes(500, 'Failed:'), /answered 500/, true],
  ['is some other web server', echoes(200, '<html>'), /200: that is not Kannel/, true],
  ['drops the connection', GATEWAY_REPLIES.drops, /could not be reached/, true],
]) {
  test(`fails, giving nothing away, when the gateway ${what}`, async (t) => {
    const { gateway, sender } = await setUp(t);
    gateway.reply = reply;
    await assertFails(sender, expected, couldArrive);
  });
}

test('gives up on a gateway that hangs, before or during its answer', async (t) => {
  const { gateway, sender } = await setUp(t, { timeoutMs: 200 });
  for (const reply of [GATEWAY_REPLIES.hangs, GATEWAY_REPLIES.stallsMidAnswer]) {
    gateway.reply = reply;
    await assertFails(sender, /no answer in 200 ms/, true);
  }
});

test('follows no redirect', async (t) => {
  const { gateway, sender } = await setUp(t);
  gateway.reply = (response) => response.writeHead(302, { location: gateway.url }).end();
  await assertFails(sender, /answered 302/);
  assert.equal(gateway.texts.length, 1);
});

test('says when nothing is listening', async (t) => {
  const { gateway, sender } = await setUp(t);
  gateway.close();
  await assertFails(sender, /could not be reached \(ECONNREFUSED\)/);
});
