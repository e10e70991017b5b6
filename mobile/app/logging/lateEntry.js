import { isWeekOpen } from '@fitness-benchmark-tracker/rules';

/** The coach's grant by which a cycle takes scores now, where its own week does not. */
export const lateEntryFor = ({ cycle, today, lateEntries }, cycleId) =>
  cycleId === cycle.id && isWeekOpen(cycle, today)
    ? undefined
    : lateEntries.find((entry) => entry.cycleId === cycleId);
