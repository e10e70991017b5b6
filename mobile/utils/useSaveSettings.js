import { useQueryClient } from '@tanstack/react-query';
import { ME } from '../constants/queryKeys';
import { useSession } from '../context/SessionContext';
import { amendCache } from '../services/cache';

export const useSaveSettings = () => {
  const { api } = useSession();
  const cache = useQueryClient();
  return async (changes) => {
    const answer = await api.patch('settings', changes);
    amendCache(cache, ME, () => answer);
  };
};
