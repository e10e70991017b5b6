import { isVerified } from '@fitness-benchmark-tracker/rules';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useReader } from './api';
import { ME, useMe } from './me';
import { PEOPLE } from './members';
import { STAFF } from './roster';
import { hasFields } from './write';

const RIGHTS = [...STAFF, 'rights'];
const WATCH_MS = 5000;

const askRights = (api) => api.get('me/rights');

const follow = (cache, answer) => {
  const waited = cache.getQueryData(RIGHTS)?.waiting;
  cache.setQueryData(RIGHTS, answer);
  if (!hasFields(cache.getQueryData(ME)?.user, answer.rights))
    cache.invalidateQueries({ queryKey: ME });
  if (waited !== answer.waiting) cache.invalidateQueries({ queryKey: PEOPLE });
};

/**
 * Brings a new or lost right to an app that is in front, by a request that costs the server no more
 * than knowing its caller. It is not a query, so that a launch or a refresh does not send it.
 * Someone who is not verified needs none, since their whole `/me` is asked for as often.
 */
export const useRightsWatch = () => {
  const [api, cache] = [useReader(), useQueryClient()];
  const isWatching = isVerified(useMe().user);

  useEffect(() => {
    if (!isWatching) return undefined;
    let isAsking = false;
    const timer = setInterval(async () => {
      if (isAsking || AppState.currentState === 'background') return;
      isAsking = true;
      // With no signal, the next turn is the retry.
      await askRights(api).then(
        (answer) => follow(cache, answer),
        () => {},
      );
      isAsking = false;
    }, WATCH_MS);
    return () => clearInterval(timer);
  }, [api, cache, isWatching]);
};

/** How many requests wait at a coach's facility, or undefined until that is known. */
export const useWaitingCount = () => {
  const api = useReader();
  return useQuery({ queryKey: RIGHTS, queryFn: () => askRights(api) }).data?.waiting ?? undefined;
};
