import assert from 'node:assert/strict';
import { test } from 'node:test';
import { weekDates } from '#rules';
import { accepted, openGym, Q1, Q2, refused } from '../testing/gym.js';
import { gymCalendar } from './calendar.js';

const moveWeek = (coach, cycleId, benchmarkWeekStart, benchmarkWeekEnd) =>
  coach.put(`/staff/benchmark-weeks/${cycleId}`, { benchmarkWeekStart, benchmarkWeekEnd });

test('a coach moves their own facility’s week, and no score is lost', async (t) => {
  const { addCoach, addMember, away, clock } = await openGym(t);
  const [coach, member] = [await addCoach(), await addMember()];
  const outsider = await addMember({ facilityId: away.id });
  const move = (...week) => moveWeek(coach, ...week);
  const { score } = accepted(await member.log(30));
  accepted(await move(Q1, '2027-02-01', '2027-02-14'));
  accepted(await move(Q2, '2027-03-26', '2027-03-26'));
  refused(await move(Q1, '2027-02-01', '2027-02-15'), 400, 'out_of_range', /1 to 14 days/);
  refused(await move(Q1, '2027-03-20', '2027-03-26'), 400, 'out_of_range', /Mar 25, 2027/);

  const { cycle, nextCycle, scores } = await member.me();
  assert.deepEqual(
    [weekDates(cycle), weekDates(nextCycle), scores],
    ['Feb 1 – Feb 14', 'Mar 26', [score]],
  );
  refused(await member.log(31, { replace: true }), 403, 'week_closed', /opens Mar 26, 2027/);
  accepted(await outsider.log(30));
  clock.set('2027-03-26T12:00:00Z');
  assert.equal(accepted(await member.log(31)).score.cycleId, Q2);
});

test('a facility’s week is marked, comes before the network’s, and can be reset', async (t) => {
  const { addCoach, db } = await openGym(t);
  const coach = await addCoach();
  const week = { benchmarkWeekStart: '2027-03-01', benchmarkWeekEnd: '2027-03-07' };
  await db
    .insertInto('networkWeeks')
    .values({ cycleId: Q1, ...week })
    .execute();
  refused(await coach.log(30), 403, 'week_closed');

  const { cycle } = accepted(await moveWeek(coach, Q1, '2027-03-20', '2027-03-21'));
  assert.deepEqual([cycle.isOwn, cycle.network], [true, week]);
  assert.deepEqual(accepted(await coach.get('/staff/program')).cycles[0], cycle);
  accepted(await coach.log(30));

  const reset = accepted(await coach.delete(`/staff/benchmark-weeks/${Q1}`));
  assert.deepEqual(reset.cycle, { ...cycle, ...week, isOwn: false });
  assert.equal(weekDates((await coach.me()).cycle), 'Mar 1 – Mar 7');
});

test('a calendar needs its time zone, but someone with no facility can still read', async (t) => {
  const { addMember, db, home, clock } = await openGym(t);
  for (const facilityId of [home.id, null]) {
    await assert.rejects(gymCalendar(db, { facilityId }, clock()), /needs its time zone/);
  }
  const newcomer = await addMember({ facilityId: null, membershipStatus: 'none' });
  assert.equal((await newcomer.me()).cycle.id, Q1);
  assert.equal(accepted(await newcomer.get('/guides')).guides.length, 12);
});
