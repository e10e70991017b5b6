import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { callRoute } from '../testing/callRoute.js';
import { openGym } from '../testing/gym.js';
import { registeredRoutes } from '../testing/routes.js';
import { sampleCalls } from '../testing/sampleCalls.js';

const mixes = fc.array(fc.constantFrom(...(await registeredRoutes())), {
  minLength: 40,
  maxLength: 40,
});

test("no mix of simultaneous calls about one member's records gives a 5xx", async (t) => {
  const gym = await openGym(t);
  const coach = await gym.addCoach();
  for (const mix of fc.sample(mixes, { seed: 2027, numRuns: 15 })) {
    const member = await gym.addMember();
    const calls = await sampleCalls(gym, member);
    const answers = await Promise.all(
      mix.map((route) =>
        callRoute(route.access === 'staff' ? coach : member, route, calls[route.name]),
      ),
    );
    assert.deepEqual(
      mix.filter((_, index) => answers[index].status >= 500).map(({ name }) => name),
      [],
      gym.log.filter((line) => line.includes('request failed')).join(''),
    );
  }
});
