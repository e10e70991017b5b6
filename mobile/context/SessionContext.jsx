import { createContext, use, useEffect, useMemo, useState } from 'react';
import { CACHE_PART, OUTBOX_PART, PREFERENCES_PART, SESSION_KEY } from '../constants/storageKeys';
import { createApi, isUnconfirmed } from '../services/api';
import { createMemberStorage } from '../services/memberStorage';
import { notifier } from '../services/notifier';
import { secretStore } from '../services/secretStore';

const SessionContext = createContext(null);

const signedOut = (setState, hasExpired) => ({
  userId: null,
  hasExpired,
  api: createApi(),
  signIn: async (session) => {
    await secretStore.write(SESSION_KEY, JSON.stringify(session));
    setState({ session });
  },
});

const signedIn = (setState, session) => {
  const storage = createMemberStorage(session.userId);
  let hasEnded = false;
  // If the reply to a deletion is lost, the next refusal of the token is what confirms it.
  let mayBeDeleted = false;

  // The outbox outlives a sign-out, so that edits not yet sent go when the member is back.
  const end = async ({ isDeleted = false, hasExpired = false } = {}) => {
    if (isDeleted) await storage.erase([OUTBOX_PART, PREFERENCES_PART]);
    // A late answer to this session must not end the next one.
    if (hasEnded) return;
    hasEnded = true;
    await Promise.allSettled([
      secretStore.remove(SESSION_KEY),
      storage.erase([CACHE_PART]),
      notifier.cancelAll(),
    ]);
    setState({ session: null, hasExpired });
  };

  const api = createApi({
    token: session.token,
    onSignedOut: () => end({ isDeleted: mayBeDeleted, hasExpired: !mayBeDeleted }),
  });

  return {
    userId: session.userId,
    api,
    storage,
    signOut: () => {
      // Not awaited: leaving must work with no connection.
      api.post('auth/signout').catch(() => {});
      return end();
    },
    deleteAccount: async () => {
      await api.delete('me').catch((error) => {
        mayBeDeleted ||= isUnconfirmed(error);
        throw error;
      });
      await end({ isDeleted: true });
    },
  };
};

export const SessionProvider = ({ children }) => {
  const [state, setState] = useState(null);

  useEffect(() => {
    secretStore
      .read(SESSION_KEY)
      .then(JSON.parse)
      // A secure store that cannot be read, as after a restore to a new phone, means signing in.
      .catch(() => null)
      .then((session) => setState({ session }));
  }, []);

  const value = useMemo(() => {
    if (!state) return null;
    return state.session
      ? signedIn(setState, state.session)
      : signedOut(setState, state.hasExpired);
  }, [state]);

  return value && <SessionContext value={value}>{children}</SessionContext>;
};

export const useSession = () => use(SessionContext);
