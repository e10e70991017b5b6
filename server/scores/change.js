import { checkScore, movementById } from '#rules';
import { untilWritten } from '../database/conflicts.js';
import { enforce, found } from '../http/refuse.js';
import { scoreOfMember, updateScore } from './queries.js';
import { reviseScore } from './revise.js';

// The new figure is the member's own word, and no save's answer.
const EDITED = { enteredBy: 'member', requestId: null, previousBest: null };

/**
 * Edits, hides, unhides or marks as seen. Only a new value or load counts as an edit, so a repeat
 * is harmless. A member who changes a score in any way has seen it.
 */
export const changeScore = (db, userId, scoreId, request, now) =>
  untilWritten(async () => {
    const score = found(await scoreOfMember(db, userId, scoreId));
    const changes = { ...request, isUnseen: false };
    const changed = { ...score, ...changes };
    enforce(checkScore(movementById(score.movementId), changed));
    const isEdit = changed.value !== score.value || changed.loadKg !== score.loadKg;
    return isEdit
      ? reviseScore(db, score, { ...changes, ...EDITED }, now)
      : updateScore(db, score, changes);
  });
