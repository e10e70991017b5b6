import { insertIfAbsent } from '../database/conflicts.js';
import { scoreFields } from './schemas.js';

// A score's row also holds the receipt of the save that wrote it (requestId, previousBest). The
// keepRevision trigger copies its figures to scoreRevisions, receipt and all, when it is edited or
// replaced. So each save is one statement, and can be answered again.

export const selectScores = (db, userId) =>
  db.selectFrom('scores').select(Object.keys(scoreFields)).where('userId', '=', userId);

export const selectScoreHistory = (db, userId) =>
  selectScores(db, userId).orderBy('movementId').orderBy('cycleId');

const selectWithReceipts = (db, userId) =>
  selectScores(db, userId).select(['requestId', 'version']);

export const scoreOfMember = (db, userId, id) =>
  selectWithReceipts(db, userId).where('id', '=', id).executeTakeFirst();

export const selectScoresOfMovement = (db, { userId, movementId }) =>
  selectWithReceipts(db, userId).where('movementId', '=', movementId);

/** What that request saved, where the score has been changed since. */
export const revisionOfRequest = (db, scoreIds, requestId) =>
  db
    .selectFrom('scoreRevisions')
    .selectAll()
    .where('requestId', '=', requestId)
    .where('scoreId', 'in', scoreIds)
    .executeTakeFirst();

export const revisionsOf = (db, scoreId, limit) =>
  db
    .selectFrom('scoreRevisions')
    .select(['value', 'loadKg', 'editedAt'])
    .where('scoreId', '=', scoreId)
    .orderBy('version', 'desc')
    .limit(limit)
    .execute();

/** Returns the score, or null if someone else has filled its slot. */
export const insertScore = async (db, score) =>
  (await insertIfAbsent(db, 'scores', score)) ? score : null;

/** Returns the changed score, or null if it was changed by someone else since it was read. */
export const updateScore = async (db, score, changes) => {
  const written = { ...changes, version: score.version + 1 };
  const { numUpdatedRows } = await db
    .updateTable('scores')
    .set(written)
    .where('id', '=', score.id)
    .where('version', '=', score.version)
    .executeTakeFirst();
  return numUpdatedRows > 0n ? { ...score, ...written } : null;
};
