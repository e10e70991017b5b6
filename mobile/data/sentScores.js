import { beatsRecord, personalRecord, scoreInCycle } from '@fitness-benchmark-tracker/rules';
import { hasFields } from './write';

// A score that was sent is noted among the drafts until its fate is known, so that a lost reply can
// be made up for after the form or the app is closed. A note is `{ request, before }`, where
// `before` is the score that filled the slot at the time.

const slotPrefix = ({ cycleId, movementId }) => `sent/${cycleId}/${movementId}/`;

export const sentKey = (request) => `${slotPrefix(request)}${request.value}/${request.loadKg}`;

export const sentKeysOfSlot = (entries, slot) =>
  Object.keys(entries).filter((key) => key.startsWith(slotPrefix(slot)));

export const sentKeysIn = (entries) =>
  Object.keys(entries).filter((key) => key.startsWith('sent/'));

export const slotIn = (scores, { movementId, cycleId }) =>
  scoreInCycle(scores, movementId, cycleId);

export const isSlotUnchanged = ({ request, before }, scores) =>
  slotIn(scores, request)?.editedAt === before?.editedAt;

/** The answer that the server gave or would have given, if `scores` show that the request landed. */
export const answerIn = (scores, sent) => {
  const { value, loadKg, movementId } = sent.request;
  const score = slotIn(scores, sent.request);
  if (isSlotUnchanged(sent, scores) || !hasFields(score, { value, loadKg })) return null;
  const earlier = [...scores.filter((each) => each !== score), sent.before].filter(Boolean);
  const previousBest = personalRecord(earlier, movementId)?.value ?? null;
  return { score, previousBest, newRecord: beatsRecord(value, previousBest) };
};
