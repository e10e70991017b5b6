import { shiftCycle } from './cycles.js';
import { LOAD_UNITS, loadIn } from './loads.js';
import { movementById } from './movements.js';
import { shownLoadKg } from './racks.js';
import { beatsRecord, highestScore, meetsGoal, personalRecord, visibleScores } from './records.js';

// A PR and a ring go by reps alone. Whatever else is said of two scores also weighs their loads.

const SAME_LOAD_SHARE = 0.02;
const TREND_QUARTERS = 4;

/** Within 2%, so that 45 kg and 100 lb are one load. */
export const isSameLoad = (a, b) => Math.abs(a - b) <= SAME_LOAD_SHARE * Math.max(a, b) + 1e-9;

// With no rep done, no load was lifted.
const liftedKg = (score) => (score.value > 0 ? score.loadKg : null);

/** Reps times load, or null for a score with no load. */
export const movedKg = (score) => (score.loadKg === null ? null : score.value * score.loadKg);

/** Whether this is the target's load as a member may have seen it, in either unit. */
const isTargetLoad = (loadKg, target) =>
  Boolean(target?.recommendedLoadKg) &&
  LOAD_UNITS.some((unit) => {
    const shownKg = shownLoadKg(movementById(target.movementId), target, unit);
    return isSameLoad(loadKg, shownKg) || loadIn(unit, loadKg) === loadIn(unit, shownKg);
  });

const compareLoads = (loadKg, otherKg, target) => {
  if (loadKg === null || otherKg === null) return 'unknown';
  if (isSameLoad(loadKg, otherKg)) return 'same';
  const isRecommended = (kg) =>
    isTargetLoad(kg, target) || isSameLoad(kg, target?.recommendedLoadKg ?? NaN);
  if (isRecommended(loadKg) && isRecommended(otherKg)) return 'same';
  return loadKg > otherKg ? 'heavier' : 'lighter';
};

const verdictOn = (score, earlier, load) => {
  if (load === 'heavier') return movedKg(score) >= movedKg(earlier) ? 'gain' : 'mixed';
  if (load === 'lighter') return score.value > earlier.value ? 'mixed' : 'loss';
  if (score.value === earlier.value) return 'tie';
  return score.value > earlier.value ? 'gain' : 'loss';
};

/**
 * A score against an earlier one. `verdict` is gain, loss, tie or mixed: a heavier lift is never a
 * loss, and a lighter one never a gain. `load` is heavier, lighter, same, or unknown when either
 * has none. With a `target`, its load in kilograms and its load in pounds count as the same.
 */
export const compareScores = (score, earlier, target = null) => {
  const load = compareLoads(liftedKg(score), liftedKg(earlier), target);
  const differs = load === 'heavier' || load === 'lighter';
  return {
    verdict: verdictOn(score, earlier, load),
    change: score.value - earlier.value,
    load,
    loadChangeKg: differs ? score.loadKg - earlier.loadKg : 0,
    movedPercent:
      load !== 'unknown' && movedKg(earlier) > 0
        ? Math.round((movedKg(score) / movedKg(earlier) - 1) * 100)
        : null,
  };
};

export const isLighterThanTarget = (score, target) =>
  compareLoads(liftedKg(score), target?.recommendedLoadKg ?? null, target) === 'lighter';

const isHeaviestAmong = (score, earlier, target) => {
  const loads = earlier.map(liftedKg).filter((kg) => kg !== null);
  return (
    loads.length > 0 && compareLoads(liftedKg(score), Math.max(...loads), target) === 'heavier'
  );
};

/**
 * All that can be said of one score, by the `target` and `goal` of its own quarter. `setRecord`
 * is true if it beat every quarter before it, and `isRecord` if it is the PR today.
 */
export const judgeScore = (scores, score, { target = null, goal = null } = {}) => {
  const visible = visibleScores(scores, score.movementId);
  const earlier = visible.filter(({ cycleId }) => cycleId < score.cycleId);
  const counts = !score.hidden;
  const previous = (counts && earlier.at(-1)) || null;
  return {
    previous,
    comparison: previous && compareScores(score, previous, target),
    isRecord: highestScore(visible)?.id === score.id,
    setRecord: counts && beatsRecord(score.value, highestScore(earlier)?.value),
    isHeaviestYet: counts && isHeaviestAmong(score, earlier, target),
    isLighterThanTarget: counts && isLighterThanTarget(score, target),
    meetsGoal: meetsGoal(score, goal),
  };
};

/**
 * How a save that earned no banner stands to the PR: it `dropped` the PR by replacing it, `matched`
 * it or fell `short`. Null when there is nothing fair to say.
 */
export const standingToRecord = (scores, { score, previousBest }, target) => {
  const record = personalRecord(scores, score.movementId);
  if (!record) return null;
  // A late entry that ties takes the PR, and is then held against the score that had it.
  const holder = visibleScores(scores, score.movementId).find(
    ({ id, value }) => id !== score.id && value === record.value,
  );
  const comparison = compareScores(score, holder ?? record, target);
  if (record.value < previousBest) return { standing: 'dropped', record, comparison };
  if (score.value === 0) return null;
  if (comparison.change === 0) return { standing: 'matched', record, comparison };
  return comparison.verdict === 'loss' ? { standing: 'short', record, comparison } : null;
};

/** The best visible score at each load, heaviest first. */
export const bestAtEachLoad = (scores, movementId) => {
  let left = visibleScores(scores, movementId).filter((score) => liftedKg(score) !== null);
  const bests = [];
  while (left.length > 0) {
    const heaviestKg = Math.max(...left.map(liftedKg));
    const isAtLoad = ({ loadKg }) => isSameLoad(loadKg, heaviestKg);
    bests.push(highestScore(left.filter(isAtLoad)));
    left = left.filter((score) => !isAtLoad(score));
  }
  return bests;
};

/** The latest score against the first of the year before it, or else against the one before it. */
export const trendOf = (scores, movementId, target) => {
  const earlier = visibleScores(scores, movementId);
  const latest = earlier.pop();
  if (earlier.length === 0) return null;
  const yearAgo = shiftCycle(latest.cycleId, -TREND_QUARTERS).id;
  const since = earlier.find(({ cycleId }) => cycleId >= yearAgo) ?? earlier.at(-1);
  return { since, comparison: compareScores(latest, since, target) };
};
