import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import { Headers, Request, Response } from 'whatwg-fetch';

// The classes that a phone has in place of Node's. Its AbortSignal has no throwIfAborted.
Object.assign(globalThis, {
  AbortController,
  AbortSignal: installAbortSignalPatch(AbortSignal),
  Headers,
  Request,
  Response,
});
const { createApi } = require('./api');

const answer = (status, body) => new Response(JSON.stringify(body), { status });

// A phone's failed fetch is a plain Error, not a TypeError.
const failingOnce = () =>
  jest
    .fn()
    .mockRejectedValueOnce(new Error('fetch failed'))
    .mockResolvedValue(answer(200, { ok: true }));

test('a write with its own id is sent again, whole, after a dropped connection', async () => {
  globalThis.fetch = failingOnce();
  await expect(createApi({ token: 't' }).post('scores', { requestId: 'r' })).resolves.toEqual({
    ok: true,
  });
  const [second] = fetch.mock.calls[1];
  expect(second.url).toBe('https://gym.test/scores');
  expect(second.headers.get('authorization')).toBe('Bearer t');
  expect(await second.json()).toEqual({ requestId: 'r' });
});

test('any other write is sent once', async () => {
  globalThis.fetch = failingOnce();
  await expect(createApi().post('auth/signin', {})).rejects.toMatchObject({ code: 'no_network' });
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a proxy’s own 401 page does not sign the member out, but the server’s answer does', async () => {
  const onSignedOut = jest.fn();
  const api = createApi({ token: 't', onSignedOut });
  globalThis.fetch = async () => new Response('<h1>Sign in to the Wi-Fi</h1>', { status: 401 });
  await expect(api.get('me')).rejects.toMatchObject({ code: 'server_error' });
  expect(onSignedOut).not.toHaveBeenCalled();

  globalThis.fetch = async () => answer(401, { code: 'signed_out', reason: 'Sign in again.' });
  await expect(api.get('me')).rejects.toMatchObject({
    code: 'signed_out',
    message: 'Sign in again.',
  });
  expect(onSignedOut).toHaveBeenCalledTimes(1);
});

test('an answer whose body never arrives times out', async () => {
  jest.useFakeTimers();
  globalThis.fetch = async () =>
    Object.assign(answer(200, {}), { text: () => new Promise(() => {}) });
  const failure = createApi()
    .get('me')
    .catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(13_000);
  expect(await failure).toBe('timeout');
  jest.useRealTimers();
});
