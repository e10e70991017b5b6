import { useQuery } from '@tanstack/react-query';
import { GUIDES } from '../constants/queryKeys';
import { useSession } from '../context/SessionContext';

export const useGuides = (options) => {
  const { api } = useSession();
  return useQuery({ queryKey: GUIDES, queryFn: () => api.get('guides'), ...options });
};
