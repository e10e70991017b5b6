import { GUIDE_TEXTS, shiftCycle, TARGET_FIGURES } from '#rules';
import { movedWeeksIn, scheduled } from './calendar.js';
import { NETWORK, programInCycle, targetHistory } from './content.js';

// The program as a coach edits it: what is the facility's own, and what a reset would bring back.

const ownsAny = ({ ownFields }, fields) => fields.some((field) => ownFields.includes(field));

export const staffEntries = async (db, facilityId, cycle) => {
  const targetsOf = await targetHistory(db, [facilityId]);
  const figuresIn = (cycleId) => {
    const network = targetsOf(NETWORK, cycleId);
    return targetsOf(facilityId, cycleId).map((target, index) => ({
      ...target,
      isOwn: ownsAny(target, TARGET_FIGURES),
      network: network[index],
    }));
  };
  const [now, next] = [cycle.id, shiftCycle(cycle.id, 1).id].map(figuresIn);
  return (await programInCycle(db, facilityId, cycle.id)).map((entry, index) => ({
    ...entry,
    now: now[index],
    next: next[index],
    guide: { ...entry, isOwn: ownsAny(entry, GUIDE_TEXTS) },
  }));
};

export const staffCycles = async (db, facilityId, cycles) => {
  const weeks = await movedWeeksIn(
    db,
    facilityId,
    cycles.map(({ id }) => id),
  ).execute();
  const networkWeeks = weeks.filter(({ movedBy }) => movedBy === 'network');
  return cycles.map((cycle) => ({
    ...scheduled(cycle, weeks),
    isOwn: weeks.some(({ cycleId, movedBy }) => cycleId === cycle.id && movedBy === 'facility'),
    network: scheduled(cycle, networkWeeks),
  }));
};
