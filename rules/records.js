import { clampTo, scoreLimit } from './limits.js';
import { movementById } from './movements.js';

// Nothing here is stored. Each figure is derived from the member's scores whenever it is needed.

const GOAL_STRETCH = 0.03;

const oldestFirst = (a, b) => (a.cycleId < b.cycleId ? -1 : 1);

/** One movement's scores in time order, hidden ones included. */
export const scoresOf = (scores, movementId) =>
  scores.filter((score) => score.movementId === movementId).sort(oldestFirst);

export const visibleScores = (scores, movementId) =>
  scoresOf(scores, movementId).filter((score) => !score.hidden);

/** The score that fills a cycle's slot, hidden or not. */
export const scoreInCycle = (scores, movementId, cycleId) =>
  scores.find((score) => score.movementId === movementId && score.cycleId === cycleId) ?? null;

/** The highest of these. On a tie the first holds it. */
export const highestScore = (scores) =>
  scores.reduce((best, score) => (best === null || score.value > best.value ? score : best), null);

/** The highest visible score. On a tie the earlier cycle holds it. */
export const personalRecord = (scores, movementId) =>
  highestScore(visibleScores(scores, movementId));

/** The newest cycle's visible score, however recently an older one was edited. */
export const latestScore = (scores, movementId) => visibleScores(scores, movementId).at(-1) ?? null;

/** The last visible score from before a cycle. */
export const scoreBefore = (scores, movementId, cycleId) =>
  visibleScores(scores, movementId)
    .filter((score) => score.cycleId < cycleId)
    .at(-1) ?? null;

/** Whether a log or replace earns the banner. `previousBest` is null when there was none. */
export const beatsRecord = (value, previousBest) => value > (previousBest ?? 0);

const bestOther = (scores, score) =>
  highestScore(visibleScores(scores, score.movementId).filter(({ id }) => id !== score.id));

/**
 * What to remember of a save that set a PR. `replaced` is the PR that it wrote over, if any, which
 * no later list of scores can show.
 */
export const bannerFor = (scoresBefore, { score, previousBest }) => {
  const old = scoresBefore.find(({ id, value }) => id === score.id && value === previousBest);
  const didReplaceRecord =
    Boolean(score.editedAt) && beatsRecord(previousBest, bestOther(scoresBefore, score)?.value);
  return {
    scoreId: score.id,
    movementId: score.movementId,
    value: score.value,
    replaced: didReplaceRecord ? { value: previousBest, loadKg: old?.loadKg ?? null } : null,
  };
};

/**
 * A banner's `score`, and the score that it has `beaten` (null for a first), as they are now. Null
 * once that score has changed or is no longer ahead.
 */
export const readBanner = (scores, { scoreId, value, replaced }) => {
  const score = scores.find(({ id }) => id === scoreId);
  if (!score || score.hidden || score.value !== value) return null;
  const beaten = highestScore([bestOther(scores, score), replaced].filter(Boolean));
  return beatsRecord(value, beaten?.value) ? { score, beaten } : null;
};

/** The list with one score added, or put in place of its earlier self. */
export const withScore = (scores, saved) => [...scores.filter(({ id }) => id !== saved.id), saved];

/** How much more than the latest score a new PR takes. Null with no PR, or one at the limit. */
export const gapToNextRecord = (scores, movementId) => {
  const record = personalRecord(scores, movementId);
  if (!record || record.value >= scoreLimit(movementById(movementId)).max) return null;
  return record.value - latestScore(scores, movementId).value + 1;
};

export const gapToGoal = (goal, record) => Math.max(0, goal - (record?.value ?? 0));

export const isBelowRecord = (goal, record) => goal !== null && goal < (record?.value ?? 0);

/** A goal is met by a visible score of its own quarter. */
export const meetsGoal = (score, goal) =>
  goal !== null && score !== null && !score.hidden && score.value >= goal;

/** A little past the PR, or the division's target for a movement with no score yet. */
export const suggestedGoal = (scores, movementId, target) => {
  const best = personalRecord(scores, movementId)?.value;
  if (!best) return target?.targetValue ?? null;
  return clampTo(scoreLimit(movementById(movementId)), best + Math.ceil(best * GOAL_STRETCH));
};

/** The member's last load, else the division's recommended one. */
export const suggestedLoadKg = (scores, movementId, target) =>
  visibleScores(scores, movementId)
    .filter((score) => score.loadKg !== null)
    .at(-1)?.loadKg ??
  target?.recommendedLoadKg ??
  null;
