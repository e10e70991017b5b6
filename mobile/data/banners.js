import { isBannerTrue, withScore } from '@fitness-benchmark-tracker/rules';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { ME, useMe } from './me';
import { amendCache, STORED } from './cache';

export const BANNERS = ['banners'];

/** Puts a confirmed score, and any banner it earned, where every screen reads it at once. */
export const useKeepScore = () => {
  const cache = useQueryClient();
  return (score, banner) => {
    amendCache(cache, ME, ({ scores }) => ({ scores: withScore(scores, score) }));
    const { scores } = cache.getQueryData(ME);
    // Dropped for good, so that an unhide never brings a banner back.
    cache.setQueryData(BANNERS, (earlier = []) =>
      [banner, ...earlier.filter(({ scoreId }) => scoreId !== banner?.scoreId)].filter(
        (each) => each && isBannerTrue(each, scores),
      ),
    );
  };
};

/** The new-PR banners not yet dismissed, newest first; with `movementId`, only that one's. */
export const useBanners = (movementId) => {
  const cache = useQueryClient();
  const { scores } = useMe();
  const { data: stored = [] } = useQuery({ queryKey: BANNERS, queryFn: skipToken, meta: STORED });
  const isShown = (banner) => !movementId || banner.movementId === movementId;
  return {
    // Checked again here, since another phone may have changed the score.
    banners: stored
      .filter((banner) => isShown(banner) && isBannerTrue(banner, scores))
      .map((banner) => ({
        ...banner,
        loadKg: scores.find(({ id }) => id === banner.scoreId).loadKg,
      })),
    dismiss: () =>
      cache.setQueryData(
        BANNERS,
        stored.filter((banner) => !isShown(banner)),
      ),
  };
};
