import { cycleName } from '#rules';
import { refuse } from '../http/refuse.js';
import { currentCycle, namedCycle } from '../program/calendar.js';
import { asStaffOf } from '../staff/rights.js';
import { saveScore } from './save.js';
import { asSeenByStaff } from './staffView.js';

/** A coach's entry is its own approval of late entry, so any cycle that has begun is open. */
export const begunCycleId = (coach, wantedId, now) => {
  const thisCycleId = currentCycle(coach, now).id;
  const cycleId = wantedId ? namedCycle(wantedId).id : thisCycleId;
  if (cycleId > thisCycleId) {
    refuse('out_of_range', { reason: `${cycleName(cycleId)} has not started yet.` });
  }
  return cycleId;
};

/**
 * A repeated `requestId` gets the score as it stands now. Its first answer could hold a figure
 * that the member has hidden since, and the PR before it is not the coach's business.
 */
export const saveScoreForMember = (db, coach, memberId, request, now) => {
  const author = {
    marks: { enteredBy: 'coach', isUnseen: true },
    cycleId: () => begunCycleId(coach, request.cycleId, now),
    replaceQuestion: (existing) => ({
      reason:
        'This member already has a score for this movement and quarter. Replace it, or keep it.',
      existing: asSeenByStaff(existing),
    }),
  };
  return asStaffOf(db, coach, memberId, async (trx, { id: userId }) => {
    const { current } = await saveScore(trx, { userId, author, request }, now);
    return { score: asSeenByStaff(current) };
  });
};
