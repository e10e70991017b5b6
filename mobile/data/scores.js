import { withScore } from '@fitness-benchmark-tracker/rules';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { isOutOfReach } from '../services/api';
import { useReader } from './api';
import { keepBanner } from './banners';
import { useDraftStore } from './drafts';
import { amendMe, freshMe, ME } from './me';
import { draftKey, figuresOf } from './scoreDrafts';
import { answerIn, isSlotUnchanged, sentKey, sentKeysOfSlot, slotIn } from './sentScores';
import { defineWrite, hasFields } from './write';

const keepScore = (cache, answer) => {
  keepBanner(cache, answer);
  amendMe(cache, ({ scores }) => ({ scores: withScore(scores, answer.score) }));
};

/** Shows a saved score and its banner everywhere, and drops its draft unless that has moved on. */
export const keepLogged = ({ cache, drafts }, answer) => {
  const { score } = answer;
  keepScore(cache, answer);
  const draft = drafts.get(draftKey(score));
  const figures = draft && figuresOf(score.movementId, draft);
  if (figures && hasFields(score, figures)) drafts.remove(draftKey(score));
  drafts.remove(...sentKeysOfSlot(drafts.snapshot().entries, score));
};

// The same figures go again under the same id, and get the first answer if that did land. Once
// something else has filled the slot, that answer is stale, and they need a new id.
const noteOf = ({ cache, drafts }, request) => {
  const { scores } = cache.getQueryData(ME);
  const earlier = drafts.get(sentKey(request));
  if (earlier && (isSlotUnchanged(earlier, scores) || answerIn(scores, earlier))) return earlier;
  return { request: { ...request, requestId: randomUUID() }, before: slotIn(scores, request) };
};

const sendScore = async (tools, request) => {
  const { api, cache, drafts } = tools;
  const note = noteOf(tools, request);
  await drafts.set(sentKey(request), note);
  return api.post('scores', { ...request, requestId: note.request.requestId }).catch((error) => {
    if (!isOutOfReach(error)) drafts.remove(sentKey(request));
    if (error.code === 'score_exists') keepScore(cache, { score: error.details.existing });
    if (error.code === 'week_closed') cache.invalidateQueries({ queryKey: ME });
    throw error;
  });
};

/**
 * `run({ cycleId, movementId, value, loadKg, replace })`. A filled slot refuses with
 * `score_exists` until `replace` is true. Finding out only asks: a score is never sent unasked.
 */
export const useLogScore = defineWrite('logScore', {
  useTools: function useDraftTools() {
    return { drafts: useDraftStore() };
  },
  send: sendScore,
  keep: keepLogged,
  findOut: async ({ cache, drafts }, request) => {
    const { scores } = await freshMe(cache);
    const sent = drafts.get(sentKey(request));
    return sent && answerIn(scores, sent);
  },
});

/** The replace question that a refused `useLogScore` is asking, if it is. */
export const conflictOf = ({ error, input }) =>
  error?.code === 'score_exists' ? { existing: error.details.existing, request: input } : null;

/** `run({ id, ...changes })` edits, hides or unhides. A retry sends the same changes. */
export const useChangeScore = defineWrite('changeScore', {
  send: ({ api }, { id, ...changes }) => api.patch(`scores/${id}`, changes),
  keep: ({ cache }, answer) => keepScore(cache, answer),
  findOut: async ({ cache }, wanted) => {
    const score = (await freshMe(cache)).scores.find((each) => hasFields(each, wanted));
    return score && { score };
  },
});

/** A score's earlier values, newest first. */
export const useRevisions = (scoreId) => {
  const api = useReader();
  return useQuery({
    queryKey: ['revisions', scoreId],
    queryFn: () => api.get(`scores/${scoreId}/revisions`),
  });
};
