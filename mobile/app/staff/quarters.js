import { shiftCycle } from '@fitness-benchmark-tracker/rules';

/** The quarter whose benchmark week is open or was the last to close. */
export const lastTestedCycleId = ({ cycle, today }) =>
  today < cycle.benchmarkWeekStart ? shiftCycle(cycle.id, -1).id : cycle.id;

/** Adds up the roster's totals by division, for the given steps of progress. */
export const countAt = (totals, ...steps) =>
  totals
    .flatMap((total) => steps.map((step) => total[step]))
    .reduce((sum, count) => sum + count, 0);
