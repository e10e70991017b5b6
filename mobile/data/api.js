import { useSignIn } from '../context/SignInContext';
import { createApi } from '../services/api';

const clients = new WeakMap();

const clientFor = (signIn) => {
  if (!clients.has(signIn)) {
    const onSignedOut = () => signIn.end?.({ hasExpired: true });
    const api = createApi({ token: signIn.token, onSignedOut });
    clients.set(signIn, { api, reader: { get: api.get } });
  }
  return clients.get(signIn);
};

/** The whole client, for the write mechanism and the outbox alone. */
export const useApi = () => clientFor(useSignIn()).api;

/** What a query gets. Anything that changes the server goes through `defineWrite`. */
export const useReader = () => clientFor(useSignIn()).reader;
