import {
  scoreText,
  countText,
  cycleName,
  daysBetween,
  entryFor,
  gapToNextRecord,
  isWeekOpen,
  MOVEMENTS,
  scoreInCycle,
} from '@fitness-benchmark-tracker/rules';

// Readings of the member's data (`me`) that several screens share.

/** "Q1 2027 · 78 days left" */
export const cycleStatus = ({ cycle, today }) =>
  today < cycle.startDate
    ? `Q${cycle.quarter} starts in ${countText(daysBetween(today, cycle.startDate), 'day')}`
    : `${cycleName(cycle.id)} · ${countText(daysBetween(today, cycle.endDate), 'day')} left`;

/** The cycles that take a score now: this one in its week, then any with late entry. */
export const openCycleIds = ({ cycle, today, lateEntries }) => [
  ...new Set([
    ...(isWeekOpen(cycle, today) ? [cycle.id] : []),
    ...lateEntries.map(({ cycleId }) => cycleId),
  ]),
];

export const unloggedMovements = (scores, cycleId) =>
  MOVEMENTS.filter(({ id }) => !scoreInCycle(scores, id, cycleId));

// These two take `me` for this cycle, or any quarter from `useQuarter`.

export const ownTarget = ({ targets, division }, movementId) =>
  entryFor(targets, movementId, division);

export const ownGoal = ({ goals }, movementId) =>
  goals.find((goal) => goal.movementId === movementId)?.targetValue ?? null;

export const aimsOf = (quarter, movementId) => ({
  target: ownTarget(quarter, movementId),
  goal: ownGoal(quarter, movementId),
});

/** For a movement that has a PR. */
export const nextRecordText = (scores, movement) => {
  const gap = gapToNextRecord(scores, movement.id);
  return gap === null
    ? 'Your PR is the highest score that can be logged.'
    : `${scoreText(movement, gap)} more than your latest sets a new PR.`;
};
