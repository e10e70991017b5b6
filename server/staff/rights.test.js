import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { addStaff, removeStaff } from '../operator/accounts.js';
import { callRoute } from '../testing/callRoute.js';
import { accepted, openGym, Q1, refused } from '../testing/gym.js';
import { registeredRoutes } from '../testing/routes.js';
import { sampleCalls } from '../testing/sampleCalls.js';
import { asStaffOf } from './rights.js';

/** `meanwhile(change)` makes that change after the next request's caller has passed the guard. */
const openRacingGym = async (t) => {
  const gym = await openGym(t);
  const changes = [];
  gym.app.addHook('preHandler', async () => void (await changes.shift()?.()));
  return { ...gym, meanwhile: (change) => changes.push(change) };
};

const askToJoin = (member, { id }) =>
  member.post('/membership-requests', { facilityId: id, membershipNumber: 'X-1' });

const rightsOf = async (member) => accepted(await member.get('/me/rights')).rights;

test('a request that races add-staff does not carry the role to another gym', async (t) => {
  const { db, home, away, addMember, meanwhile } = await openRacingGym(t);
  const staffAtHome = { role: 'staff', facilityId: home.id, membershipStatus: 'verified' };
  const [asker, canceller] = [await addMember(), await addMember({ facilityId: away.id })];
  meanwhile(() => addStaff(db, asker.email, home.name));
  refused(await askToJoin(asker, away), 403, 'staff_facility');
  assert.deepEqual(await rightsOf(asker), staffAtHome);

  accepted(await askToJoin(canceller, home));
  meanwhile(() => addStaff(db, canceller.email, home.name));
  refused(await canceller.delete('/membership-requests'), 403, 'staff_facility');

  for (let round = 0; round < 10; round += 1) {
    const member = await addMember();
    await Promise.all([
      askToJoin(member, away),
      sleep(round).then(() => addStaff(db, member.email, home.name)),
    ]);
    assert.deepEqual(await rightsOf(member), staffAtHome);
  }
});

test('a removed coach cannot approve themselves with a request already under way', async (t) => {
  const { db, home, away, addCoach, meanwhile } = await openRacingGym(t);
  for (const facility of [home, away]) {
    const coach = await addCoach();
    meanwhile(async () => {
      await removeStaff(db, coach.email);
      accepted(await askToJoin(coach, facility));
    });
    refused(
      await coach.patch(`/staff/members/${coach.id}`, { membershipStatus: 'verified' }),
      403,
      'not_staff',
    );
    assert.deepEqual(await rightsOf(coach), {
      role: 'member',
      facilityId: facility.id,
      membershipStatus: 'pending',
    });
  }
});

test('no staff write lands once its coach is removed or moved', async (t) => {
  const writes = (await registeredRoutes()).filter(({ name }) =>
    /^(?!GET)\w+ \/staff\//.test(name),
  );
  const gym = await openRacingGym(t);
  const { db, away, addMember, addCoach, meanwhile } = gym;
  assert.ok(writes.length >= 9);
  for (const route of writes) {
    const call = (await sampleCalls(gym, await addMember()))[route.name];
    for (const change of [removeStaff, addStaff]) {
      const coach = await addCoach();
      meanwhile(() => change(db, coach.email, away.name));
      assert.equal((await callRoute(coach, route, call)).body.code, 'not_staff', route.name);
    }
  }
});

test('a right cannot be taken away in the middle of the write that uses it', async (t) => {
  const { db, home, away, addCoach, addMember } = await openGym(t);
  for (const takeAway of [
    (coach) => removeStaff(db, coach.email),
    (coach, member) => askToJoin(member, away),
  ]) {
    const [coach, member] = [await addCoach(), await addMember()];
    const asCoach = (work) => asStaffOf(db, { id: coach.id, facilityId: home.id }, member.id, work);
    const order = [];
    let taking;
    await asCoach(async () => {
      taking = takeAway(coach, member).then(() => order.push('taken away'));
      await sleep(100);
      order.push('written');
    });
    await taking;
    assert.deepEqual(order, ['written', 'taken away']);
    await assert.rejects(asCoach(assert.fail), { name: 'RefusalError' });
  }
});

test('a late-entry grant that races a change of facility does not follow the member', async (t) => {
  const { db, away, addCoach, addMember, meanwhile } = await openRacingGym(t);
  const coach = await addCoach();
  const grants = [
    ({ id }) => coach.post('/staff/late-entries', { userId: id, cycleId: Q1 }),
    () => coach.post('/staff/late-entries/missed', { cycleId: Q1 }),
  ];
  for (const grant of grants) {
    const early = await addMember();
    meanwhile(() => askToJoin(early, away));
    await grant(early);
    for (let round = 0; round < 15; round += 1) {
      const member = await addMember();
      await Promise.all([grant(member), sleep(round % 3).then(() => askToJoin(member, away))]);
    }
  }
  assert.deepEqual(await db.selectFrom('lateEntries').select('userId').execute(), [
    { userId: coach.id },
  ]);
});
