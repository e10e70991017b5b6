import { atomically } from '../database/conflicts.js';
import { scoreFields } from './schemas.js';

// A score's row also holds the receipt of the save that wrote it (requestId, previousBest), and
// moves to scoreRevisions, receipt and all, when it is edited or replaced. So a first log is one
// insert, and any save can be answered again.

const ownScores = (db, userId) => db.selectFrom('scores').where('userId', '=', userId);

export const scoresOfMember = (db, userId) =>
  ownScores(db, userId)
    .select(Object.keys(scoreFields))
    .orderBy('movementId')
    .orderBy('cycleId')
    .execute();

export const scoreOfMember = (db, userId, id) =>
  ownScores(db, userId).selectAll().where('id', '=', id).executeTakeFirst();

export const scoresOfMovement = (db, userId, movementId) =>
  ownScores(db, userId).selectAll().where('movementId', '=', movementId).execute();

/** The score as that request left it, where it has been changed since. */
export const revisedScoreOfRequest = (db, { userId, movementId, requestId }) =>
  db
    .selectFrom('scoreRevisions as was')
    .innerJoin('scores', 'scores.id', 'was.scoreId')
    .select(['id', 'userId', 'cycleId', 'movementId', 'recordedAt'])
    .select(['was.value', 'was.loadKg', 'was.editedAt', 'was.previousBest'])
    .where('was.requestId', '=', requestId)
    .where('userId', '=', userId)
    .where('movementId', '=', movementId)
    .executeTakeFirst();

export const revisionsOf = (db, scoreId, limit) =>
  db
    .selectFrom('scoreRevisions')
    .select(['value', 'loadKg', 'editedAt'])
    .where('scoreId', '=', scoreId)
    .orderBy('version', 'desc')
    .limit(limit)
    .execute();

/** Returns the changed score, or null if it was changed by someone else since it was read. */
export const updateScore = async (db, score, changes) =>
  (await db
    .updateTable('scores')
    .set({ ...changes, version: score.version + 1 })
    .where('id', '=', score.id)
    .where('version', '=', score.version)
    .returningAll()
    .executeTakeFirst()) ?? null;

/** As `updateScore`, but keeps what the score was. */
export const reviseScore = (db, score, changes) =>
  atomically(db, async (trx) => {
    const revised = await updateScore(trx, score, changes);
    if (revised) {
      const { id: scoreId, version, value, loadKg, editedAt, requestId, previousBest } = score;
      await trx
        .insertInto('scoreRevisions')
        .values({ scoreId, version, value, loadKg, editedAt, requestId, previousBest })
        .execute();
    }
    return revised;
  });
