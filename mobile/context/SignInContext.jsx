import { createContext, use, useEffect, useMemo, useState } from 'react';
import { CACHE_PART, OUTBOX_PART, PREFERENCES_PART, SIGN_IN_KEY } from '../constants/storageKeys';
import { createMemberStorage } from '../services/memberStorage';
import { notifier } from '../services/notifier';
import { secretStore } from '../services/secretStore';

const SignInContext = createContext(null);

const signedOut = (setState, hasExpired) => ({
  userId: null,
  hasExpired,
  hasEnded: () => false,
  signIn: async (credentials) => {
    await secretStore.write(SIGN_IN_KEY, JSON.stringify(credentials));
    setState({ credentials });
  },
});

const signedIn = (setState, credentials) => {
  const storage = createMemberStorage(credentials.userId);
  let hasEnded = false;

  // The outbox outlives a sign-out, so that edits not yet sent go when the member is back.
  const end = async ({ isDeleted = false, hasExpired = false } = {}) => {
    if (isDeleted) await storage.erase([OUTBOX_PART, PREFERENCES_PART]);
    // A late answer to this sign-in must not end the next one.
    if (hasEnded) return;
    hasEnded = true;
    await Promise.allSettled([
      secretStore.remove(SIGN_IN_KEY),
      storage.erase([CACHE_PART]),
      notifier.cancelAll(),
    ]);
    setState({ credentials: null, hasExpired });
  };

  return { ...credentials, storage, end, hasEnded: () => hasEnded };
};

export const SignInProvider = ({ children }) => {
  const [state, setState] = useState(null);

  useEffect(() => {
    secretStore
      .read(SIGN_IN_KEY)
      .then(JSON.parse)
      // A secure store that cannot be read, as after a restore to a new phone, means signing in.
      .catch(() => null)
      .then((credentials) => setState({ credentials }));
  }, []);

  const value = useMemo(() => {
    if (!state) return null;
    return state.credentials
      ? signedIn(setState, state.credentials)
      : signedOut(setState, state.hasExpired);
  }, [state]);

  return value && <SignInContext value={value}>{children}</SignInContext>;
};

export const useSignIn = () => use(SignInContext);
