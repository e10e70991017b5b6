import { beatsRecord, isWeekOpen, weekClosedRefusal } from '#rules';
import { enforce } from '../http/refuse.js';
import { gymCalendar, namedCycle, openLateEntries } from '../program/calendar.js';
import { saveScore } from './save.js';

const MARKS = { enteredBy: 'member', isUnseen: false };

/** The cycle that the score lands in: open by its benchmark week, or by a coach's late entry. */
const openCycleId = async (db, member, wantedId, now) => {
  const calendar = await gymCalendar(db, member, now);
  const cycleId = wantedId ? namedCycle(wantedId).id : calendar.cycle.id;
  if (cycleId === calendar.cycle.id && isWeekOpen(calendar.cycle, calendar.today)) return cycleId;
  const lateEntries = await openLateEntries(db, member.id, now);
  if (!lateEntries.some((entry) => entry.cycleId === cycleId)) {
    enforce(weekClosedRefusal(calendar, cycleId));
  }
  return cycleId;
};

/** The same `requestId` gets the same answer, however much later. */
export const saveOwnScore = async (db, member, request, now) => {
  const author = {
    marks: MARKS,
    cycleId: () => openCycleId(db, member, request.cycleId, now),
    replaceQuestion: (existing) => ({ existing }),
  };
  const { current, receipt } = await saveScore(db, { userId: member.id, author, request }, now);
  return {
    // A save always leaves its score visible, so that is how a repeated request sees it too.
    score: { ...current, ...receipt, ...MARKS, hidden: false },
    newRecord: beatsRecord(receipt.value, receipt.previousBest),
    previousBest: receipt.previousBest,
  };
};
