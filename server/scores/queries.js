import { compiledOnce, pick } from '../database/compiledOnce.js';
import { scoreFields } from './schemas.js';

// A score's row also holds the receipt of the save that wrote it (requestId, previousBest). The
// keepRevision trigger copies the row to scoreRevisions, receipt and all, when it is edited or
// replaced. So each save is one statement, and can be answered again.

const VERSIONED = ['value', 'loadKg', 'editedAt', 'requestId', 'previousBest', 'version'];
const FIXED = ['id', 'userId', 'movementId', 'cycleId', 'recordedAt'];

const ownScores = (db, userId) => db.selectFrom('scores').where('userId', '=', userId);

export const scoresOfMember = compiledOnce((db, { userId }) =>
  ownScores(db, userId).select(Object.keys(scoreFields)).orderBy('movementId').orderBy('cycleId'),
);

export const scoreOfMember = (db, userId, id) =>
  ownScores(db, userId).selectAll().where('id', '=', id).executeTakeFirst();

export const scoresOfMovement = compiledOnce((db, { userId, movementId }) =>
  ownScores(db, userId).selectAll().where('movementId', '=', movementId),
);

/** The score as that request left it, where it has been changed since. */
export const revisedScoresOfRequest = compiledOnce((db, { userId, movementId, requestId }) =>
  db
    .selectFrom('scoreRevisions as was')
    .innerJoin('scores', 'scores.id', 'was.scoreId')
    .select([...FIXED, ...VERSIONED.map((column) => `was.${column}`)])
    .where('was.requestId', '=', requestId)
    .where('userId', '=', userId)
    .where('movementId', '=', movementId),
);

export const revisionsOf = (db, scoreId, limit) =>
  db
    .selectFrom('scoreRevisions')
    .select(['value', 'loadKg', 'editedAt'])
    .where('scoreId', '=', scoreId)
    .orderBy('version', 'desc')
    .limit(limit)
    .execute();

const insertRow = compiledOnce((db, score) =>
  db
    .insertInto('scores')
    .values(pick(score, [...FIXED, ...VERSIONED, 'hidden']))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

const updateRow = compiledOnce((db, score) =>
  db
    .updateTable('scores')
    .set(pick(score, [...VERSIONED, 'hidden']))
    .where('id', '=', score.id)
    .where('version', '=', score.versionRead)
    .returning('id'),
);

/** Returns the score, or null if someone else has filled its slot. */
export const insertScore = async (db, score) =>
  (await insertRow(db, score)).length > 0 ? score : null;

/** Returns the changed score, or null if it was changed by someone else since it was read. */
export const updateScore = async (db, score, changes) => {
  const changed = { ...score, ...changes, version: score.version + 1, versionRead: score.version };
  return (await updateRow(db, changed)).length > 0 ? changed : null;
};
