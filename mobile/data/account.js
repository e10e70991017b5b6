import { useSignIn } from '../context/SignInContext';
import { useApi } from './api';

export const useSignOut = () => {
  const api = useApi();
  const { end } = useSignIn();
  return () => {
    // Not awaited: leaving must work with no connection.
    api.post('auth/signout').catch(() => {});
    return end();
  };
};

export const useDeleteAccount = () => {
  const api = useApi();
  const { end } = useSignIn();
  return async () => {
    await api.delete('me');
    await end({ isDeleted: true });
  };
};
