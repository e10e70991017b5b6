import { countText, judgeScore, MOVEMENTS, scoreInCycle } from '@fitness-benchmark-tracker/rules';
import { aimsOf } from '../../utils/program';

/** Each movement's score in a quarter, judged by that quarter's own target and goal. */
export const resultsOf = (scores, cycleId, quarter) =>
  MOVEMENTS.map((movement) => {
    const score = scoreInCycle(scores, movement.id, cycleId);
    const aims = aimsOf(quarter, movement.id);
    return { movement, score, ...aims, judged: score && judgeScore(scores, score, aims) };
  });

export const tallyOf = (results) => {
  const count = (holds) => results.filter(holds).length;
  return {
    tested: count(({ score }) => score),
    records: count(({ judged }) => judged?.setRecord),
    goals: count(({ goal }) => goal !== null),
    goalsMet: count(({ judged }) => judged?.meetsGoal),
    compared: count(({ judged }) => judged?.comparison),
    gains: count(({ judged }) => judged?.comparison?.verdict === 'gain'),
  };
};

/** One sentence on a quarter. Only a member's first tested quarter is a baseline. */
export const summaryOf = (scores, cycleId, { tested, compared, gains }) => {
  if (tested === 0) return 'No scores were logged in this quarter.';
  if (compared > 0) {
    return gains > 0
      ? `Up on ${gains} of ${countText(compared, 'movement')} since your last test.`
      : 'Each score stands beside your last test.';
  }
  return scores.some((score) => score.cycleId < cycleId)
    ? 'There is no visible earlier score to set these against.'
    : 'This is your baseline. Later quarters are measured against it.';
};

export const goalsMetText = ({ goals, goalsMet }) =>
  goals > 0 ? `${goalsMet} of ${countText(goals, 'goal')} met` : null;
