import { useQuery } from '@tanstack/react-query';
import { useReader } from './api';
import { usePeoplePages } from './pages';
import { defineWrite } from './write';

/** Every key of what staff read starts with this. None of it is kept on the phone. */
export const STAFF = ['staff'];

export const refreshStaffLists = (cache) => cache.invalidateQueries({ queryKey: STAFF });

/** `filters` are `{ cycleId, progress, lateEntry, q, limit }`. It has `totals` beside `members`. */
export const useRoster = (filters, options) =>
  usePeoplePages([...STAFF, 'roster'], 'staff/roster', filters, options);

export const useRosterMember = (id, cycleId) => {
  const api = useReader();
  return useQuery({
    queryKey: [...STAFF, 'member', id, cycleId],
    queryFn: () => api.get(`staff/roster/${id}`, { cycleId }),
    gcTime: 0,
  });
};

/** `[{ cycleId, members }]` for each quarter in which someone has late entry. */
export const useOpenGrants = () => {
  const api = useReader();
  const { data } = useQuery({
    queryKey: [...STAFF, 'grants'],
    queryFn: () => api.get('staff/late-entries'),
    gcTime: 0,
  });
  return data?.cycles ?? [];
};

const keep = ({ cache }) => refreshStaffLists(cache);

const grantOf = async (api, { userId, cycleId }) =>
  (await api.get(`staff/roster/${userId}`)).lateEntries.find((each) => each.cycleId === cycleId);

const isNoOne = async (api, filters) =>
  (await api.get('staff/roster', { ...filters, limit: 1 })).members.length === 0;

export const useGrantLateEntry = defineWrite('grantLateEntry', {
  send: ({ api }, grant) => api.post('staff/late-entries', grant),
  keep,
  findOut: async ({ api }, grant) => {
    const lateEntry = await grantOf(api, grant);
    return lateEntry && { lateEntry };
  },
});

export const useGrantToAllWhoMissed = defineWrite('grantToAllWhoMissed', {
  send: ({ api }, { cycleId }) => api.post('staff/late-entries/missed', { cycleId }),
  keep,
  findOut: async ({ api }, { cycleId }) =>
    (await isNoOne(api, { cycleId, progress: 'missed', lateEntry: 'none' })) && {},
});

/** With no `userId`, everyone's for that quarter. */
export const useWithdrawLateEntry = defineWrite('withdrawLateEntry', {
  send: ({ api }, grant) => api.delete('staff/late-entries', grant),
  keep,
  findOut: async ({ api }, grant) =>
    (grant.userId
      ? !(await grantOf(api, grant))
      : await isNoOne(api, { ...grant, lateEntry: 'open' })) && {},
});
