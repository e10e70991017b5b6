import { bannerFor, readBanner, withScore } from '@fitness-benchmark-tracker/rules';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { STORED } from './cache';
import { amendMe, freshMe, ME, useMe } from './me';
import { defineWrite } from './write';

const BANNERS = ['banners'];

/**
 * Takes the answer to a save, an edit or a hide, before its score goes into the cache. It keeps a
 * banner that was earned, and drops for good any that is no longer true, so that an unhide never
 * brings one back.
 */
export const keepBanner = (cache, answer) => {
  const { scores } = cache.getQueryData(ME);
  const scoresAfter = withScore(scores, answer.score);
  const earned = answer.newRecord ? [bannerFor(scores, answer)] : [];
  cache.setQueryData(BANNERS, (stored = []) => {
    const kept = stored.filter((banner) => readBanner(scoresAfter, banner));
    const isNew = ({ scoreId }) => !kept.some((banner) => banner.scoreId === scoreId);
    return [...kept, ...earned.filter(isNew)];
  });
};

/**
 * The news not yet dismissed; with `movementId`, only that one's. `records` are the new PRs, each
 * `{ score, beaten }`, and `unseen` the scores that a coach has entered, PR or not.
 */
export const useBanners = (movementId) => {
  const cache = useQueryClient();
  const { scores } = useMe();
  const { data: stored = [] } = useQuery({ queryKey: BANNERS, queryFn: skipToken, meta: STORED });
  const isShown = (each) => !movementId || each.movementId === movementId;
  const unseen = scores.filter((score) => score.isUnseen && isShown(score));
  const own = stored.filter(
    (banner) => isShown(banner) && !unseen.some(({ id }) => id === banner.scoreId),
  );
  const banners = [
    ...own,
    ...unseen.map((score) => bannerFor(scores, { score, previousBest: score.previousBest })),
  ];
  return {
    records: banners.map((banner) => readBanner(scores, banner)).filter(Boolean),
    unseen,
    dismissOwn: () =>
      cache.setQueryData(
        BANNERS,
        stored.filter((banner) => !isShown(banner)),
      ),
  };
};

/** Tells the server that a coach's entries were seen, so that no other phone shows them as news. */
export const useMarkSeen = defineWrite('markSeen', {
  send: ({ api }, ids) =>
    Promise.all(ids.map((id) => api.patch(`scores/${id}`, { isUnseen: false }))),
  keep: ({ cache }, _, ids) =>
    amendMe(cache, ({ scores }) => ({
      scores: scores.map((score) =>
        ids.includes(score.id) ? { ...score, isUnseen: false } : score,
      ),
    })),
  findOut: async ({ cache }, ids) =>
    (await freshMe(cache)).scores.every(({ id, isUnseen }) => !isUnseen || !ids.includes(id)),
});
