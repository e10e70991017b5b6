import { RefusalError } from '@fitness-benchmark-tracker/rules';
import ky, { TimeoutError } from 'ky';
import { apiAddress } from './apiAddress';

const TIMEOUT_MS = 12_000;

// ky calls this before a retry, and React Native's AbortSignal does not have it.
AbortSignal.prototype.throwIfAborted ??= function throwIfAborted() {
  if (this.aborted) throw this.reason;
};

/** The request may or may not have been carried out, so it is worth sending again. */
export const isUnconfirmed = ({ code }) =>
  ['no_network', 'timeout', 'server_error', 'unavailable'].includes(code);

/** The failure says nothing about the request itself, which may work later as it is. */
export const isOutOfReach = (error) => isUnconfirmed(error) || error.code === 'rate_limited';

// ky's timeout ends when the headers arrive, and a weak signal can stall the body too.
const readText = (response) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(response)), TIMEOUT_MS);
    response
      .text()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

const exchange = async (path, options) => {
  try {
    const response = await ky(path, options);
    return { ok: response.ok, body: JSON.parse(await readText(response)) };
  } catch (error) {
    if (error instanceof TimeoutError) throw new RefusalError({ code: 'timeout' });
    // Not JSON: a proxy's error page, or a Wi-Fi sign-in page.
    throw new RefusalError({ code: error instanceof SyntaxError ? 'server_error' : 'no_network' });
  }
};

/** Every failure, the network's included, is thrown as a RefusalError with a code and a message. */
export const createApi = ({ token, onSignedOut } = {}) => {
  const prefixUrl = apiAddress();

  const call = async (method, path, { json, searchParams, canRepeat }) => {
    const { ok, body } = await exchange(path, {
      prefixUrl,
      method,
      json,
      searchParams,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      timeout: TIMEOUT_MS,
      throwHttpErrors: false,
      retry: { limit: canRepeat ? 1 : 0, methods: [method] },
    });
    if (ok) return body;
    if (body?.code === 'signed_out') onSignedOut?.();
    throw new RefusalError(body?.reason ? body : { code: 'server_error' });
  };

  return {
    get: (path, searchParams) => call('get', path, { searchParams, canRepeat: true }),
    // Only a write that carries its own id is sent twice without asking.
    post: (path, json) => call('post', path, { json, canRepeat: Boolean(json?.requestId) }),
    put: (path, json) => call('put', path, { json }),
    patch: (path, json) => call('patch', path, { json }),
    delete: (path, searchParams) => call('delete', path, { searchParams }),
  };
};
