import { addDays, cycleOfDay, daysBetween, shiftCycle } from '@fitness-benchmark-tracker/rules';
import { localDay } from './localTime';

/** A cached `GET /me` answer, moved on by the days that the phone has seen pass since it came. */
export const broughtForward = (me, phoneDay) => {
  const daysPassed = daysBetween(me.fetchedOn, phoneDay);
  if (daysPassed <= 0) return me;

  const today = addDays(me.today, daysPassed);
  const asScheduled = (cycle) =>
    [me.cycle, me.nextCycle].find(({ id }) => id === cycle.id) ?? cycle;
  const cycle = asScheduled(cycleOfDay(today));
  return {
    ...me,
    today,
    cycle,
    nextCycle: asScheduled(shiftCycle(cycle.id, 1)),
    lateEntries: me.lateEntries.filter(({ expiresAt }) => localDay(expiresAt) >= phoneDay),
    ...(cycle.id !== me.cycle.id && { division: null, goals: [] }),
  };
};
