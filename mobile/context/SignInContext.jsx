import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { CACHE_PART, DELETION_KEY, MEMBER_PARTS, SIGN_IN_KEY } from '../constants/storageKeys';
import { createMemberStorage } from '../services/memberStorage';
import { notifier } from '../services/notifier';
import { secretStore } from '../services/secretStore';
import { discardExports } from '../services/share';

const SignInContext = createContext(null);

// A deleted account's token and a revoked one get the same refusal, and only a deletion may erase
// unsent work. So the phone notes whose deletion it asked for, until it learns the outcome.
const askedToDelete = () => AsyncStorage.getItem(DELETION_KEY).catch(() => null);

const forgetDeletionOf = async (userId) => {
  if ((await askedToDelete()) === userId) await AsyncStorage.removeItem(DELETION_KEY);
};

/**
 * `cause` says why no one is signed in, where that needs saying: 'expired', 'deleted' or
 * 'notDeleted'. `deletionToCheck` is the id of an account that may or may not have been deleted.
 */
const signedOut = (setState, { cause, deletionToCheck }) => {
  let hasEnded = false;
  return {
    userId: null,
    cause,
    deletionToCheck,
    hasEnded: () => hasEnded,
    signIn: async (credentials) => {
      // A late answer to an earlier attempt must not replace this sign-in.
      if (hasEnded) return;
      hasEnded = true;
      // If the token cannot be kept, the sign-in still holds until the app is closed.
      await Promise.allSettled([
        secretStore.write(SIGN_IN_KEY, JSON.stringify(credentials)),
        forgetDeletionOf(credentials.userId),
      ]);
      setState({ credentials });
    },
    settleDeletion: async (isDeleted) => {
      if (isDeleted) await createMemberStorage(deletionToCheck).erase(MEMBER_PARTS);
      await forgetDeletionOf(deletionToCheck);
      if (!hasEnded) setState({ cause: isDeleted ? 'deleted' : 'notDeleted' });
    },
  };
};

const signedIn = (setState, credentials) => {
  const { userId } = credentials;
  const storage = createMemberStorage(userId);
  let hasEnded = false;

  // The outbox and the drafts outlive a sign-out, so that they are there when the member is back.
  const end = async ({ isDeleted = false, hasExpired = false } = {}) => {
    // A late answer to this sign-in must not end the next one.
    if (hasEnded) return;
    hasEnded = true;
    await Promise.allSettled([
      secretStore.remove(SIGN_IN_KEY),
      isDeleted
        ? storage.erase(MEMBER_PARTS).then(() => forgetDeletionOf(userId))
        : storage.erase([CACHE_PART]),
      notifier.cancelAll(),
      discardExports(),
    ]);
    const cause = (isDeleted && 'deleted') || (hasExpired && 'expired');
    setState({ cause, deletionToCheck: await askedToDelete() });
  };

  return {
    ...credentials,
    storage,
    end,
    hasEnded: () => hasEnded,
    noteDeletion: () => AsyncStorage.setItem(DELETION_KEY, userId).catch(() => {}),
  };
};

const storedState = async () => {
  const credentials = await secretStore
    .read(SIGN_IN_KEY)
    .then(JSON.parse)
    // A secure store that cannot be read, as after a restore to a new phone, means signing in.
    .catch(() => null);
  return credentials ? { credentials } : { deletionToCheck: await askedToDelete() };
};

export const SignInProvider = ({ children }) => {
  const [state, setState] = useState(null);

  useEffect(() => {
    storedState().then(setState);
  }, []);

  const value = useMemo(() => {
    if (!state) return null;
    return state.credentials ? signedIn(setState, state.credentials) : signedOut(setState, state);
  }, [state]);

  return value && <SignInContext value={value}>{children}</SignInContext>;
};

export const useSignIn = () => use(SignInContext);
