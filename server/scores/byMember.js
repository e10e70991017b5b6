import { beatsRecord, isWeekOpen, weekClosedRefusal } from '#rules';
import { enforce } from '../http/refuse.js';
import { calendarFrom, gymDay, movedWeeks, namedCycle } from '../program/calendar.js';
import { openLateEntries } from '../staff/lateEntries.js';
import { saveScore } from './save.js';

const MARKS = { enteredBy: 'member', isUnseen: false };

/** The cycle that the score lands in: open by its benchmark week, or by a coach's late entry. */
const openCycleId = async (db, member, { calendar, wantedId }, now) => {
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
  const today = gymDay(member, now);
  const author = {
    marks: MARKS,
    queries: { weeks: movedWeeks(db, member.facilityId, today) },
    cycleId: ({ weeks }) =>
      openCycleId(
        db,
        member,
        { calendar: calendarFrom(weeks, today), wantedId: request.cycleId },
        now,
      ),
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
