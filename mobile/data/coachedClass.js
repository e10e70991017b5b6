import { withScore } from '@fitness-benchmark-tracker/rules';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useReader } from './api';
import { amendCache } from './cache';
import { hasScore, useDraftState, useDraftStore } from './drafts';
import { useMe } from './me';
import { refreshStaffLists, STAFF } from './roster';
import { defineWrite, hasFields } from './write';

const LIST_KEY = 'class/list';
const SCORE_KEYS = 'class/score/';

const classKey = (cycleId) => [...STAFF, 'class', cycleId];

export const classDraftKey = (movementId, userId) => `${SCORE_KEYS}${movementId}/${userId}`;

const scoreKeysIn = (entries) => Object.keys(entries).filter((key) => key.startsWith(SCORE_KEYS));

/** The keys of the scores that a coach has typed and not saved. */
export const useUnsavedClassKeys = () =>
  // Joined, so that a keystroke redraws nothing but its own row.
  useDraftState(({ entries }) =>
    scoreKeysIn(entries)
      .filter((key) => hasScore(entries[key]))
      .join(' '),
  )
    .split(' ')
    .filter(Boolean);

/**
 * The class on this phone: `{ people, cycleId, movementId }`, each person an `{ id, name }`. It
 * lapses with its day, unless it still has a score to save.
 */
export const useCoachedClass = () => {
  const { today } = useMe();
  const drafts = useDraftStore();
  const stored = useDraftState(({ entries }) => entries[LIST_KEY]);
  const hasUnsaved = useUnsavedClassKeys().length > 0;
  const current = stored && (stored.day === today || hasUnsaved) ? stored : null;
  const end = () => drafts.remove(LIST_KEY, ...scoreKeysIn(drafts.snapshot().entries));
  return {
    current,
    change: (changes) => {
      if (!current) end();
      drafts.set(LIST_KEY, { ...current, ...changes, day: today });
    },
    end,
  };
};

/** The class's people as the roster has them now. Someone who has left the gym is not among them. */
export const useClassMembers = ({ cycleId, people }) => {
  const api = useReader();
  const cache = useQueryClient();
  // Once for the whole class, where each save would fetch every list again.
  useEffect(() => () => void refreshStaffLists(cache), [cache]);
  return useQuery({
    queryKey: classKey(cycleId),
    queryFn: () => api.get('staff/roster', { cycleId, ids: people.map(({ id }) => id).join() }),
    gcTime: 0,
  });
};

/** Its input is `{ userId, cycleId, movementId, value, loadKg, replace }`. */
export const useEnterScore = defineWrite('enterScoreForMember', {
  prepare: (entry) => ({ ...entry, requestId: randomUUID() }),
  send: ({ api }, { userId, ...score }) => api.post(`staff/members/${userId}/scores`, score),
  keep: ({ cache }, { score }, { userId, cycleId }) =>
    amendCache(cache, classKey(cycleId), ({ members }) => ({
      members: members.map((member) =>
        member.id === userId ? { ...member, scores: withScore(member.scores, score) } : member,
      ),
    })),
  findOut: async ({ api }, { userId, cycleId, movementId, value, loadKg }) => {
    const { scores } = await api.get(`staff/roster/${userId}`);
    const score = scores.find((each) => hasFields(each, { cycleId, movementId, value, loadKg }));
    return score && { score };
  },
});
