import {
  movementById,
  MOVEMENTS,
  readNumber,
  scoreInCycle,
  scoreLimit,
} from '@fitness-benchmark-tracker/rules';
import { hasScore, useDraftState } from './drafts';
import { useMe } from './me';
import { hasFields } from './write';

// A member's own drafts: one for each movement and cycle, as `useDraftedFields` keeps it.

const PREFIX = 'score';

export const draftKey = ({ cycleId, movementId }) => `${PREFIX}/${cycleId}/${movementId}`;

/** The draft as `{ value, loadKg }`, or null if it could not be saved as typed. */
export const figuresOf = (movementId, { valueText, loadKg, faultyLoadText }) => {
  const { value, problem } = readNumber(scoreLimit(movementById(movementId)), valueText);
  return problem || faultyLoadText ? null : { value, loadKg };
};

const placeOf = ({ movementId }) => MOVEMENTS.findIndex(({ id }) => id === movementId);

/** The drafts that hold a score, in the order of the test. */
export const scoreDraftsIn = (entries) =>
  Object.entries(entries)
    .map(([key, draft]) => [key.split('/'), draft])
    .filter(([[prefix], draft]) => prefix === PREFIX && hasScore(draft))
    .map(([[, cycleId, movementId], draft]) => ({
      ...draft,
      cycleId,
      movementId,
      figures: figuresOf(movementId, draft),
    }))
    .sort((a, b) => placeOf(a) - placeOf(b));

/** Whether the server has these very figures, such as when a coach has entered them. */
export const isOnServer = ({ cycleId, movementId, figures }, scores) =>
  figures !== null &&
  hasFields(scoreInCycle(scores, movementId, cycleId), { ...figures, hidden: false });

const selectEntries = ({ entries }) => entries;

/** Each is `{ cycleId, movementId, valueText, loadKg, figures }`. No total or ring counts them. */
export const useScoreDrafts = () => {
  const { scores } = useMe();
  return scoreDraftsIn(useDraftState(selectEntries)).filter((draft) => !isOnServer(draft, scores));
};
