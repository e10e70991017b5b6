import { checkScore, movementById } from '#rules';
import { untilWritten } from '../database/conflicts.js';
import { enforce, found } from '../http/refuse.js';
import { instant } from '../time.js';
import { scoreOfMember, updateScore } from './queries.js';

/** Edits, hides or unhides. Only a new value or load counts as an edit, so a repeat is harmless. */
export const changeScore = (db, userId, scoreId, changes, now) =>
  untilWritten(async () => {
    const score = found(await scoreOfMember(db, userId, scoreId));
    const changed = { ...score, ...changes };
    enforce(checkScore(movementById(score.movementId), changed));
    const isEdit = changed.value !== score.value || changed.loadKg !== score.loadKg;
    const noReceipt = { requestId: null, previousBest: null };
    const edit = isEdit && { ...noReceipt, editedAt: instant(now) };
    return updateScore(db, score, { ...changes, ...edit });
  });
