import { refuse } from '../http/refuse.js';
import { instant } from '../time.js';
import { revisionsOf, updateScore } from './queries.js';

export const MOST_REVISIONS = 1000;

// Hiding raises the version too, so the version only says when the revisions need counting.
const isAtLimit = async (db, { id, version }) =>
  version > MOST_REVISIONS && (await revisionsOf(db, id, MOST_REVISIONS)).length === MOST_REVISIONS;

/** An edit or a replace, which keeps the earlier value. Returns as `updateScore` does. */
export const reviseScore = async (db, score, changes, now) => {
  if (await isAtLimit(db, score)) {
    const times = MOST_REVISIONS.toLocaleString('en-US');
    refuse('limit_reached', {
      reason: `A score can be edited or replaced at most ${times} times. It can still be hidden.`,
    });
  }
  return updateScore(db, score, { ...changes, editedAt: instant(now) });
};
