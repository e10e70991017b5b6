import { MOVEMENTS, suggestedGoal } from '@fitness-benchmark-tracker/rules';
import { aimsOf } from '../../utils/program';

/** A `{ movementId, targetValue }` for each movement that has no goal yet. */
export const suggestionsFor = (me) =>
  MOVEMENTS.flatMap(({ id: movementId }) => {
    const { goal, target } = aimsOf(me, movementId);
    const targetValue = suggestedGoal(me.scores, movementId, target);
    return goal === null && targetValue !== null ? { movementId, targetValue } : [];
  });
