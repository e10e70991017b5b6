import { randomUUID } from 'node:crypto';
import {
  beatsRecord,
  checkScore,
  isWeekOpen,
  movementById,
  personalRecord,
  scoreInCycle,
  weekClosedRefusal,
} from '#rules';
import { untilWritten } from '../database/conflicts.js';
import { enforce, refuse } from '../http/refuse.js';
import { gymCalendar, namedCycle, openLateEntries } from '../program/calendar.js';
import { instant } from '../time.js';
import { insertScore, revisedScoresOfRequest, scoresOfMovement, updateScore } from './queries.js';

// A save always leaves its score visible, so that is how a repeated request sees it too.
const answerFor = (saved) => ({
  score: { ...saved, hidden: false },
  newRecord: beatsRecord(saved.value, saved.previousBest),
  previousBest: saved.previousBest,
});

const findEarlierSave = async (db, save, scores) => {
  const unchanged = scores.find((score) => score.requestId === save.requestId);
  if (unchanged || !scores.some(({ editedAt }) => editedAt)) return unchanged;
  return (await revisedScoresOfRequest(db, save))[0];
};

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

const logFirstScore = (db, fields, now) =>
  insertScore(db, {
    ...fields,
    id: randomUUID(),
    recordedAt: instant(now),
    editedAt: null,
    version: 1,
  });

/** Logs or replaces a score. The same `requestId` gets the same answer, however much later. */
export const saveScore = (db, member, request, now) => {
  const { movementId, value, loadKg = null } = request;
  const save = { userId: member.id, movementId, requestId: request.requestId.toLowerCase() };
  enforce(checkScore(movementById(movementId), { value, loadKg }));

  return untilWritten(async () => {
    const scores = await scoresOfMovement(db, save);
    const earlier = await findEarlierSave(db, save, scores);
    if (earlier) return answerFor(earlier);

    const cycleId = await openCycleId(db, member, request.cycleId, now);
    const existing = scoreInCycle(scores, movementId, cycleId);
    if (existing && !request.replace) refuse('score_exists', { existing });

    const previousBest = personalRecord(scores, movementId)?.value ?? null;
    const fields = { ...save, cycleId, value, loadKg, hidden: false, previousBest };
    const saved = existing
      ? await updateScore(db, existing, { ...fields, editedAt: instant(now) })
      : await logFirstScore(db, fields, now);
    return saved && answerFor(saved);
  });
};
