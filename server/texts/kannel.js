import { randomCode } from '../accounts/secrets.js';

// The app waits 12 seconds for an answer, and should get ours rather than its own timeout.
const TIMEOUT_MS = 6000;

// "Sent." is the answer of a Kannel with immediate-sendsms-reply set.
const ACCEPTED = /^(0: Accepted for delivery|Sent\.)/;

const QUEUED = /Queued for later/i;

// Errors are logged, and a gateway's answer may repeat the number, the text or its own password.
// So an answer is only ever matched here, and never quoted.
const CAUSES = [
  [QUEUED, 'it has no connection to a carrier'],
  [/Authorization failed/i, 'it refused the username or password in TEXT_GATEWAY_URL'],
  [/Sender missing/i, 'it needs a sender: add from=NUMBER to TEXT_GATEWAY_URL'],
  [/Not routable|denied/i, 'it will not text that number'],
  [/Temporal failure/i, 'it cannot take texts just now'],
];

// Only these show that the request never left. After any other fault the gateway may have it.
const NOT_CONNECTED = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH', 'ENETUNREACH'];

const failure = (message, mayBeDelivered) => Object.assign(new Error(message), { mayBeDelivered });

const ask = async (url, timeoutMs) => {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    // A redirect would carry the code to a host that the operator never named.
    const response = await fetch(url, { signal, redirect: 'manual' });
    return { ok: response.ok, status: response.status, body: await response.text() };
  } catch (error) {
    if (signal.aborted) throw failure(`The text gateway gave no answer in ${timeoutMs} ms.`, true);
    const code = error.cause?.code ?? error.name;
    throw failure(
      `The text gateway could not be reached (${code}).`,
      !NOT_CONNECTED.includes(code),
    );
  }
};

/**
 * The server's code sender for a Kannel gateway, whose `sendsms` address is `gatewayUrl`. An error
 * from `send` has `mayBeDelivered` when the text could still arrive, and so be charged for.
 */
export const kannelCodeSender = ({ gatewayUrl, callingCodes, timeoutMs = TIMEOUT_MS }) => ({
  callingCodes,
  newCode: randomCode,
  send: async (phone, text) => {
    const url = new URL(gatewayUrl);
    url.searchParams.set('to', phone);
    url.searchParams.set('text', text);
    const { ok, status, body } = await ask(url, timeoutMs);
    // The status alone is not enough: with its carrier down, Kannel still answers 202.
    const cause = CAUSES.find(([pattern]) => pattern.test(body))?.[1];
    if (ok && !cause && ACCEPTED.test(body)) return;
    const why = cause ?? `that is not Kannel's “0: Accepted for delivery”`;
    // An answer that is not understood, such as a proxy's timeout, does not say that nothing went.
    const mayBeDelivered = QUEUED.test(body) || (!cause && (ok || status >= 500));
    throw failure(`The text gateway answered ${status}: ${why}.`, mayBeDelivered);
  },
});
