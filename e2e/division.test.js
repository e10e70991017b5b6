import assert from 'node:assert/strict';
import { NEWCOMER } from './support/gym.js';
import { scene } from './support/scene.js';

scene(
  'check 4: Pro is locked until the cycle ends, and the picker is disabled',
  async ({ gym, open }) => {
    const phone = await open(NEWCOMER);
    await phone.tap('Decide later');
    await phone.sees('Deadlift, No score yet, Pick a division', 'img');
    await phone.relaunch();
    await phone.tap('Choose Pro Athlete');
    await phone.sees('locked until this cycle ends on Mar 26, 2027');
    await phone.tap('Confirm');
    await phone.isOn('Dashboard');

    await phone.tab('Profile');
    await phone.tap('Pro Athlete Locked until Mar 26, 2027');
    await phone.isOn('Your division');
    for (const name of ['Athlete', 'Pro Athlete', 'Elite Athlete']) {
      assert.ok(await phone.find('button', `Choose ${name}`).isDisabled());
    }
    await phone.tap('Done');

    await gym.set({ now: '2027-03-26T18:00:00Z' });
    await phone.foreground();
    await phone.tap('Choose Elite Athlete');
    await phone.sees('ends on Jun 24, 2027');
  },
);
