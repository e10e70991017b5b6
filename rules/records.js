// Nothing here is stored. Each figure is derived from the member's scores whenever it is needed.

const oldestFirst = (a, b) => (a.cycleId < b.cycleId ? -1 : 1);

/** One movement's scores in time order, hidden ones included. */
export const scoresOf = (scores, movementId) =>
  scores.filter((score) => score.movementId === movementId).sort(oldestFirst);

export const visibleScores = (scores, movementId) =>
  scoresOf(scores, movementId).filter((score) => !score.hidden);

/** The score that fills a cycle's slot, hidden or not. */
export const scoreInCycle = (scores, movementId, cycleId) =>
  scores.find((score) => score.movementId === movementId && score.cycleId === cycleId) ?? null;

/** The highest visible score. On a tie the earlier cycle holds it. */
export const personalRecord = (scores, movementId) =>
  visibleScores(scores, movementId).reduce(
    (best, score) => (best === null || score.value > best.value ? score : best),
    null,
  );

/** The newest cycle's visible score, however recently an older one was edited. */
export const latestScore = (scores, movementId) => visibleScores(scores, movementId).at(-1) ?? null;

/** The last visible score from before a cycle. */
export const scoreBefore = (scores, movementId, cycleId) =>
  visibleScores(scores, movementId)
    .filter((score) => score.cycleId < cycleId)
    .at(-1) ?? null;

/** Whether a log or replace earns the banner. `previousBest` is null when there was none. */
export const beatsRecord = (value, previousBest) => value > (previousBest ?? 0);

/** A banner holds only while the score that earned it is still the PR, at the same figure. */
export const isBannerTrue = (banner, scores) => {
  const record = personalRecord(scores, banner.movementId);
  return record?.id === banner.scoreId && record.value === banner.value;
};

/** The list with one score added, or put in place of its earlier self. */
export const withScore = (scores, saved) => [...scores.filter(({ id }) => id !== saved.id), saved];

/** How much more than the latest score a new PR takes. */
export const gapToNextRecord = (scores, movementId) => {
  const latest = latestScore(scores, movementId);
  return latest && personalRecord(scores, movementId).value - latest.value + 1;
};

export const gapToGoal = (goal, record) => Math.max(0, goal - (record?.value ?? 0));

/** The member's last load, else the division's recommended one. */
export const suggestedLoadKg = (scores, movementId, target) =>
  visibleScores(scores, movementId)
    .filter((score) => score.loadKg !== null)
    .at(-1)?.loadKg ??
  target?.recommendedLoadKg ??
  null;
