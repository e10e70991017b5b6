import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useReader } from './api';

const withoutBlanks = (filters) =>
  Object.fromEntries(Object.entries(filters).filter(([, value]) => value));

/** One answer out of the pages so far. A member who was renamed between two shows once. */
const joined = ({ pages }) => ({
  ...pages[0],
  members: [
    ...new Map(
      pages.flatMap(({ members }) => members).map((member) => [member.id, member]),
    ).values(),
  ],
});

/**
 * A list of people that the server gives a page at a time. It is the query, with the first page's
 * fields and all the `members` so far; `loadMore()` adds a page while `hasMore`.
 */
export const usePeoplePages = (key, path, filters, options) => {
  const api = useReader();
  const {
    data,
    error,
    isFetching,
    isFetchingNextPage,
    isPlaceholderData,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: [...key, withoutBlanks(filters)],
    queryFn: ({ pageParam }) => api.get(path, withoutBlanks({ ...filters, after: pageParam })),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    select: joined,
    placeholderData: keepPreviousData,
    gcTime: 0,
    ...options,
  });
  return {
    ...data,
    error,
    isFetching,
    refetch,
    isOutdated: isPlaceholderData,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => fetchNextPage(),
  };
};
