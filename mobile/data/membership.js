import { cleanName, isSameNumber } from '@fitness-benchmark-tracker/rules';
import { useQuery } from '@tanstack/react-query';
import { useReader } from './api';
import { amendMe, freshMe, ME } from './me';
import { defineWrite } from './write';

export const useFacilities = () => {
  const api = useReader();
  return useQuery({ queryKey: ['facilities'], queryFn: () => api.get('facilities') });
};

/** The earlier membership that cancelling this user's request leads back to, if there is one. */
export const useWayBack = ({ facilityId, membershipStatus }) => {
  const api = useReader();
  return useQuery({
    queryKey: ['wayBack', facilityId, membershipStatus],
    queryFn: () => api.get('membership-requests/way-back'),
    gcTime: 0,
  }).data?.wayBack;
};

export const isMembership = (user, { facilityId, membershipNumber }) =>
  user.facilityId === facilityId && isSameNumber(user.membershipNumber, membershipNumber);

// Targets, weeks and records all follow from the membership.
const refreshMe = (cache) => cache.invalidateQueries({ queryKey: ME });

export const useRequestMembership = defineWrite('requestMembership', {
  send: ({ api }, request) => api.post('membership-requests', request),
  keep: ({ cache }, { user, facility }) => {
    amendMe(cache, () => ({ user, facility }));
    refreshMe(cache);
  },
  findOut: async ({ cache }, request) => {
    const me = await freshMe(cache);
    const { name, membershipStatus } = me.user;
    return (
      isMembership(me.user, request) &&
      name === cleanName(request.name) &&
      membershipStatus !== 'rejected' &&
      me
    );
  },
});

/** Its input is the membership to go back to. */
export const useCancelRequest = defineWrite('cancelRequest', {
  send: ({ api }) => api.delete('membership-requests'),
  // Not amended: the tabs would open before their records had come back.
  keep: ({ cache }) => refreshMe(cache),
  findOut: async ({ cache }, former) => {
    const me = await freshMe(cache);
    return isMembership(me.user, former) && me;
  },
});

export const useSetName = defineWrite('setName', {
  send: ({ api }, { name }) => api.put('me/name', { name }),
  keep: ({ cache }, { name }) => amendMe(cache, ({ user }) => ({ user: { ...user, name } })),
  findOut: async ({ cache }, typed) => {
    const { name } = (await freshMe(cache)).user;
    return name === cleanName(typed.name) && { name };
  },
});
