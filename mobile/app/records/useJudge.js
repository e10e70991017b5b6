import { judgeScore } from '@fitness-benchmark-tracker/rules';
import { useMe } from '../../data/me';
import { useQuarters } from '../../data/quarters';
import { aimsOf } from '../../utils/program';

/** Gives a function that judges a score by the target and goal of its own quarter. */
export const useJudge = ({ fetches = false } = {}) => {
  const { scores } = useMe();
  const { quarterOf } = useQuarters({ fetches });
  return (score) => judgeScore(scores, score, aimsOf(quarterOf(score.cycleId), score.movementId));
};
