import { useQuery } from '@tanstack/react-query';
import { useReader } from './api';
import { STORED } from './cache';

export const GUIDES = ['guides'];

export const useGuides = (options) => {
  const api = useReader();
  return useQuery({ queryKey: GUIDES, queryFn: () => api.get('guides'), meta: STORED, ...options });
};
