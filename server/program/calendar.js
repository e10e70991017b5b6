import { sql } from 'kysely';
import { cycleById, cycleOfDay, shiftCycle } from '#rules';
import { upsert } from '../database/conflicts.js';
import { refuse } from '../http/refuse.js';
import { dayInZone } from '../time.js';

const WEEK_COLUMNS = ['cycleId', 'benchmarkWeekStart', 'benchmarkWeekEnd'];

/** Today at the gym. A guessed zone would open and close its week hours out, so none is an error. */
export const gymDay = ({ timeZone }, now) => {
  if (!timeZone) throw new TypeError('A gym’s calendar needs its time zone.');
  return dayInZone(now, timeZone);
};

/** For answers that someone with no facility gets too. They can only read, so any midnight does. */
export const readingDay = (member, now) =>
  member.facilityId === null ? dayInZone(now, 'UTC') : gymDay(member, now);

export const currentCycle = (member, now) => cycleOfDay(gymDay(member, now));

export const namedCycle = (cycleId) =>
  cycleById(cycleId) ?? refuse('not_found', { reason: 'There is no cycle with that id.' });

export const movedWeeksIn = (db, facilityId, cycleIds) => {
  const weeksIn = (table, movedBy) =>
    db
      .selectFrom(table)
      .select([...WEEK_COLUMNS, sql.lit(movedBy).as('movedBy')])
      .where('cycleId', 'in', cycleIds);
  return weeksIn('benchmarkWeeks', 'facility')
    .where('facilityId', '=', facilityId)
    .unionAll(weeksIn('networkWeeks', 'network'));
};

/** A query for the rows that `calendarFrom` finishes. They pass through JSON unharmed. */
export const movedWeeks = (db, facilityId, today) => {
  const { id } = cycleOfDay(today);
  return movedWeeksIn(db, facilityId, [id, shiftCycle(id, 1).id]);
};

/** The cycle with its facility's week, else the network's, else the default one. */
export const scheduled = (cycle, weeks) => {
  const weekBy = (who) => weeks.find((week) => week.cycleId === cycle.id && week.movedBy === who);
  const { benchmarkWeekStart, benchmarkWeekEnd } = weekBy('facility') ?? weekBy('network') ?? cycle;
  return { ...cycle, benchmarkWeekStart, benchmarkWeekEnd };
};

export const calendarFrom = (weeks, today) => {
  const cycle = cycleOfDay(today);
  const nextCycle = shiftCycle(cycle.id, 1);
  return { today, cycle: scheduled(cycle, weeks), nextCycle: scheduled(nextCycle, weeks) };
};

/** Today at the member's gym, with this cycle and the next as that gym has scheduled them. */
export const gymCalendar = async (db, member, now) => {
  const today = gymDay(member, now);
  return calendarFrom(await movedWeeks(db, member.facilityId, today).execute(), today);
};

export const moveBenchmarkWeek = (db, week) =>
  upsert(db, 'benchmarkWeeks', ['facilityId', 'cycleId'], week);

export const resetBenchmarkWeek = (db, key) =>
  db
    .deleteFrom('benchmarkWeeks')
    .where((eb) => eb.and(key))
    .execute();
