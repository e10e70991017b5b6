import { movementById, scoreText } from '@fitness-benchmark-tracker/rules';
import { unloggedMovements } from '../../utils/program';

/** The movements with neither a score in the cycle nor one of that cycle's `drafts`. */
export const untested = (scores, drafts, cycleId) =>
  unloggedMovements(scores, cycleId).filter(
    ({ id }) => !drafts.some(({ movementId }) => movementId === id),
  );

/** "41 reps", as it was typed where that is no valid score. */
export const draftText = ({ movementId, valueText, figures }) =>
  scoreText(movementById(movementId), figures?.value ?? valueText.trim());
