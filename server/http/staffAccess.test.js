import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callRoute } from '../testing/callRoute.js';
import { accepted, LAST_Q4, openGym } from '../testing/gym.js';
import { registeredRoutes } from '../testing/routes.js';
import { sampleCall } from '../testing/sampleCalls.js';

// Every staff route, called about a member whose figures occur nowhere else.

const routes = (await registeredRoutes()).filter(({ access }) => access === 'staff');

const RESULT = { value: 113, loadKg: 77.25 };
// The reps, and the load in kg or lb, however it is rounded.
const FIGURE = /(?<![\w.-])(113|77|170)(?![\w-])/;

const requiredOf = (schema, part) =>
  part && Object.fromEntries((schema.required ?? []).map((name) => [name, part[name]]));

/** The sample with nothing optional (so no filter, and no `replace`), and then whole. */
const textsFor = async (coach, route, call = {}) => {
  const { querystring, body } = route.schema;
  const bare = {
    ...call,
    query: requiredOf(querystring, call.query),
    body: requiredOf(body, call.body),
  };
  const texts = [];
  for (const each of [bare, call]) texts.push((await callRoute(coach, route, each)).text);
  return texts.join('\n');
};

/** A member with that result in this quarter and the last, and the route's call about them. */
const addAthlete = async (gym, coach, route) => {
  const owner = await gym.addMember();
  const call = await sampleCall(gym, owner, route.name);
  accepted(await coach.post('/staff/late-entries', { userId: owner.id, cycleId: LAST_Q4 }));
  const scores = [];
  for (const when of [{ cycleId: LAST_Q4 }, { replace: true }]) {
    scores.push(accepted(await owner.log(RESULT.value, { ...RESULT, ...when })).score);
  }
  return { owner, call, scores };
};

test('no answer to staff holds the figure of a hidden score', async (t) => {
  const gym = await openGym(t);
  const coach = await gym.addCoach();
  const showingVisible = [];
  for (const route of routes) {
    const { owner, call, scores } = await addAthlete(gym, coach, route);
    if (route.method === 'GET' && FIGURE.test(await textsFor(coach, route, call))) {
      showingVisible.push(route.name);
    }
    for (const { id } of scores) accepted(await owner.patch(`/scores/${id}`, { hidden: true }));
    assert.doesNotMatch(await textsFor(coach, route, call), FIGURE, route.name);
  }
  for (const name of [
    'GET /staff/roster',
    'GET /staff/roster/:id',
    'GET /staff/exports/:cycleId',
  ]) {
    assert.ok(showingVisible.includes(name), `${name} shows a figure that is not hidden.`);
  }
});

test('after a move the old gym sees and changes nothing, and the new one no score yet', async (t) => {
  const gym = await openGym(t);
  const [oldCoach, newCoach] = [
    await gym.addCoach(),
    await gym.addCoach({ facilityId: gym.away.id }),
  ];
  for (const route of routes) {
    const { owner, call } = await addAthlete(gym, oldCoach, route);
    const request = { facilityId: gym.away.id, membershipNumber: `H${owner.phone}` };
    accepted(await owner.post('/membership-requests', request));
    const assertOldGymIsShutOut = async () => {
      const before = await owner.me();
      // An answer may repeat the id that it was sent.
      const isSentId = JSON.stringify(call ?? '').includes(owner.id);
      const traces = [FIGURE.source, owner.email, ...(isSentId ? [] : [owner.id])].join('|');
      assert.doesNotMatch(await textsFor(oldCoach, route, call), RegExp(traces), route.name);
      assert.deepEqual(await owner.me(), before, route.name);
    };

    await assertOldGymIsShutOut();
    if (route.method === 'GET') {
      assert.doesNotMatch(await textsFor(newCoach, route, call), FIGURE, route.name);
    }
    accepted(await newCoach.patch(`/staff/members/${owner.id}`, { membershipStatus: 'verified' }));
    await assertOldGymIsShutOut();
    accepted(await owner.delete('/me'));
  }
});
