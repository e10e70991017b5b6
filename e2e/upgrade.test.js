import assert from 'node:assert/strict';
import { restoreDatabase, storedJson } from '../server/testing/released/stored.js';
import { MEMBER } from './support/gym.js';
import { scene } from './support/scene.js';
import { openMovement } from './support/steps.js';

const { url: databaseUrl } = await restoreDatabase('1');

scene(
  'a phone of format 1 opens whole with no signal, and then delivers its queue',
  async ({ gym, open }) => {
    const phone = await open(null, { stored: storedJson('1', 'phone.json'), hasSignal: false });
    await phone.sees('Offline');
    await phone.sees('1 change refused');
    await phone.sees(/\+3 reps over 38/);
    await phone.isTicked('Stretching');
    await phone.sees(/^1,250 ml/);
    await phone.tap(/^Challenge/);
    for (const type of ['Strength', 'Class', 'Run'])
      await phone.sees(new RegExp(`^Delete ${type}`), 'button');
    await phone.seesNo(/^Delete Mobility/, 'button');
    await phone.tap('Back');
    await openMovement(phone, 'Floor press');
    await phone.sees(/35 lb/);
    await phone.tap('Back');
    await phone.tab('Learn');
    await phone.tap(/^Deadlift/);
    await phone.sees('Brace first, then pull.');
    await phone.tap('Back');
    await phone.tab('Dashboard');

    await phone.regainSignal();
    await phone.seesNo('Offline');
    await phone.tap('Try again');
    await phone.seesNo('1 change refused');
    await phone.seesNo('Waiting to sync');
    const { habitDays, cycleSessions, settings } = await (await gym.as(MEMBER))('GET', '/me');
    const { waterMl, steps, stretching, nutrition } = habitDays.at(-1);
    assert.deepEqual([waterMl, steps, stretching, nutrition], [1250, 4200, true, true]);
    assert.deepEqual(cycleSessions.map(({ type }) => type).sort(), ['Class', 'Strength']);
    assert.equal(settings.loadUnit, 'lb');
  },
  { databaseUrl, now: '2027-01-06T18:05:00Z' },
);
