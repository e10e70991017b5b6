import { cycleName } from '#rules';
import { refuse } from '../http/refuse.js';
import { currentCycle, namedCycle } from '../program/calendar.js';

/** This cycle, unless the caller named another: a change made for one must not land in the next. */
export const cycleMeant = (member, cycleId, now) => {
  const cycle = currentCycle(member, now);
  if (cycleId === undefined || namedCycle(cycleId).id === cycle.id) return cycle;
  const why = `${cycleName(cycleId)} ${cycleId < cycle.id ? 'has ended' : 'has not begun'}`;
  return refuse('out_of_date', {
    reason: `${why}, so nothing was changed. Your gym is now in ${cycleName(cycle.id)}.`,
  });
};
