import { randomUUID } from 'node:crypto';
import { checkScore, movementById, personalRecord, scoreInCycle } from '#rules';
import { untilWritten } from '../database/conflicts.js';
import { readTogether } from '../database/readTogether.js';
import { enforce, refuse } from '../http/refuse.js';
import { instant } from '../time.js';
import { insertScore, revisionOfRequest, selectScoresOfMovement } from './queries.js';
import { reviseScore } from './revise.js';

const findEarlierSave = async (db, scores, requestId) => {
  const unchanged = scores.find((score) => score.requestId === requestId);
  if (unchanged) return { current: unchanged, receipt: unchanged };
  const editedIds = scores.filter(({ editedAt }) => editedAt).map(({ id }) => id);
  const receipt = editedIds.length > 0 && (await revisionOfRequest(db, editedIds, requestId));
  return receipt && { current: scores.find(({ id }) => id === receipt.scoreId), receipt };
};

const logFirstScore = (db, fields, now) =>
  insertScore(db, {
    ...fields,
    id: randomUUID(),
    recordedAt: instant(now),
    editedAt: null,
    version: 1,
  });

/**
 * Logs or replaces a member's score, whoever types it. The `author` gives the `marks` to store, the
 * details of their `replaceQuestion(score)`, and the `cycleId(rows)` that they may write to, where
 * `rows` are those of any `queries` that they want read beside the scores.
 *
 * Returns the `current` score, and the `receipt` of the save that had this `requestId`. The two
 * differ when a request is repeated after the score has changed.
 */
export const saveScore = (db, { userId, author, request }, now) => {
  const { movementId, value, loadKg = null } = request;
  const requestId = request.requestId.toLowerCase();
  enforce(checkScore(movementById(movementId), { value, loadKg }));

  return untilWritten(async () => {
    const { scores, ...rows } = await readTogether(db, {
      scores: selectScoresOfMovement(db, { userId, movementId }),
      ...author.queries,
    });
    const earlier = await findEarlierSave(db, scores, requestId);
    if (earlier) return earlier;

    const cycleId = await author.cycleId(rows);
    const existing = scoreInCycle(scores, movementId, cycleId);
    if (existing && !request.replace) refuse('score_exists', author.replaceQuestion(existing));

    const previousBest = personalRecord(scores, movementId)?.value ?? null;
    const fields = { value, loadKg, hidden: false, requestId, previousBest, ...author.marks };
    const saved = existing
      ? await reviseScore(db, existing, fields, now)
      : await logFirstScore(db, { ...fields, userId, movementId, cycleId }, now);
    return saved && { current: saved, receipt: saved };
  });
};
