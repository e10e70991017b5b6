import { cycleOfDay, daysBetween, daysOfCycle, HABITS, isHabitDone } from '#rules';
import { selectGoals } from '../goals/queries.js';
import { habitDaysBetween } from '../habits/queries.js';
import { targetHistory } from '../program/content.js';
import { divisionChoices, monthSpans, sessionTotals, testedCycles } from './queries.js';

/** The member's quarters up to this one, each with the targets that it was judged by. */
export const quartersOf = async (db, member, thisCycleId) => {
  const [choices, goals, tested, ...months] = await Promise.all([
    divisionChoices(db, member.id),
    selectGoals(db, member.id).execute(),
    testedCycles(db, member.id),
    monthSpans(db, 'habitDays', member.id),
    monthSpans(db, 'challengeSessions', member.id),
  ]);
  const facilityOf = (choice) => choice.facilityId ?? member.facilityId;
  const targetsOf = await targetHistory(db, [...new Set(choices.map(facilityOf))]);

  const cycleIds = new Set([
    ...[...choices, ...goals, ...tested].map(({ cycleId }) => cycleId),
    ...months.flat().flatMap(({ first, last }) => [cycleOfDay(first).id, cycleOfDay(last).id]),
  ]);
  return [...cycleIds]
    .filter((cycleId) => cycleId <= thisCycleId)
    .sort()
    .reverse()
    .map((cycleId) => {
      const choice = choices.find((each) => each.cycleId === cycleId);
      const targets = choice ? targetsOf(facilityOf(choice), cycleId) : [];
      return {
        cycleId,
        division: choice?.division ?? null,
        targets: targets.filter(({ division }) => division === choice.division),
        goals: goals.filter((goal) => goal.cycleId === cycleId),
      };
    });
};

export const totalsOf = async (db, userId, cycle, today) => {
  const { first, last } = daysOfCycle(cycle);
  const [habitDays, sessions] = await Promise.all([
    habitDaysBetween(db, userId, first, last),
    sessionTotals(db, userId, cycle),
  ]);
  // A phone east of the gym may already have filled in the gym's tomorrow.
  const latest = [today, habitDays.at(-1)?.date ?? today].sort().at(-1);
  const doneDays = ({ id }) => [id, habitDays.filter((day) => isHabitDone(day, id)).length];
  return {
    days: Math.max(0, daysBetween(first, latest < last ? latest : last) + 1),
    habits: Object.fromEntries(HABITS.map(doneDays)),
    sessions,
  };
};
