import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useSignIn } from '../context/SignInContext';
import { isOutOfReach } from '../services/api';
import { backOffMs, nextWakeUp } from '../services/wakeUps';
import { useApi, useReader } from './api';
import { amendMe } from './me';
import { defineWrite } from './write';

const unlessNotFound = (error) => (error.code === 'not_found' ? null : Promise.reject(error));

/** The server's answer, however long it is out of reach. Nothing if it refuses, or once `isOver`. */
const whenAnswered = async (ask, isOver = () => false) => {
  for (let tries = 0; !isOver(); tries += 1) {
    try {
      return await ask();
    } catch (error) {
      if (!isOutOfReach(error)) break;
    }
    await nextWakeUp(backOffMs(tries));
  }
  return undefined;
};

/**
 * `flow` is signup, signin, reset or change. The form makes the `challengeId`, so a text whose
 * answer was lost, or that was sent before a resend, still has a code that works.
 */
export const useRequestCode = defineWrite('requestCode', {
  send: ({ api }, { flow, ...body }) => api.post(`auth/${flow}`, body),
});

export const useVerifyCode = defineWrite('verifyCode', {
  prepare: (input) => ({ ...input, requestId: randomUUID() }),
  send: ({ api }, request) => api.post('auth/verify-code', request),
  keep: ({ signIn }, credentials) => signIn.signIn(credentials),
  findOut: ({ api }, { challengeId, requestId }) =>
    api.post('auth/outcome', { challengeId, requestId }).catch(unlessNotFound),
});

export const useVerifyChange = defineWrite('verifyChange', {
  send: ({ api }, request) => api.post('auth/verify-change', request),
  keep: ({ cache }, { email }) => amendMe(cache, ({ user }) => ({ user: { ...user, email } })),
  findOut: ({ api }, { challengeId }) =>
    api.get(`auth/changes/${challengeId}`).catch(unlessNotFound),
});

export const useDeleteAccount = defineWrite('deleteAccount', {
  send: async ({ api, signIn }) => {
    await signIn.noteDeletion();
    return api.delete('me');
  },
  keep: ({ signIn }) => signIn.end({ isDeleted: true }),
  findOut: async ({ api, signIn }) => !(await api.get(`accounts/${signIn.userId}`)).exists,
});

/** Finds out, once signed out, what became of a deletion that was never confirmed. */
export const useDeletionCheck = () => {
  const api = useReader();
  const { deletionToCheck, settleDeletion } = useSignIn();

  useEffect(() => {
    if (!deletionToCheck) return undefined;
    let isOver = false;
    whenAnswered(
      () => api.get(`accounts/${deletionToCheck}`),
      () => isOver,
    ).then((account) => account && settleDeletion(!account.exists));
    return () => {
      isOver = true;
    };
  }, [api, deletionToCheck, settleDeletion]);
};

/** Takes effect on the phone at once and cannot be refused, so it has no outcome to show. */
export const useSignOut = () => {
  const api = useApi();
  const { end } = useSignIn();
  return () => {
    whenAnswered(() => api.post('auth/signout'));
    return end();
  };
};
