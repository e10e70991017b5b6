import { cycleName, TARGET_FIGURES } from '@fitness-benchmark-tracker/rules';
import { targetText } from '../../utils/format';

/** "From Q2 2027: 45 reps at 100 lb", or null where the next cycle's target is this one's. */
export const waitingChange = (movement, { now, next }, nextCycle, loadUnit) =>
  TARGET_FIGURES.some((field) => now[field] !== next[field])
    ? `From ${cycleName(nextCycle.id)}: ${targetText(movement, next, loadUnit)}`
    : null;
