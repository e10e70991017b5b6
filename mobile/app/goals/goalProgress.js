import {
  gapToGoal,
  meetsGoal,
  personalRecord,
  scoreInCycle,
  scoreText,
} from '@fitness-benchmark-tracker/rules';
import { ownGoal } from '../../utils/program';

/** This cycle's goal for a movement, and how near it is. The gap is counted from the PR. */
export const goalProgress = (me, movement) => {
  const goal = ownGoal(me, movement.id);
  const record = personalRecord(me.scores, movement.id);
  const isMet = meetsGoal(scoreInCycle(me.scores, movement.id, me.cycle.id), goal);
  const progress = { goal, record, isMet };
  if (goal === null) return { ...progress, text: 'No goal yet' };
  if (isMet) return { ...progress, text: 'Goal met' };
  const gap = gapToGoal(goal, record);
  return { ...progress, text: gap === 0 ? 'Within your PR' : `${scoreText(movement, gap)} to go` };
};
